export const scenarios = {
  profitPerHectare: 'Profit per hectare',
  cost: 'Cost',
  contractedRevenue: 'Revenue from contracts',
  requiredPrice: 'Your unsold {{tonnes}} must fetch {{price}} to cover direct costs.',
  costCovered: 'At the expected yield, your contracts already cover the direct costs.',
  unpricedTonnes: '{{tonnes}} still needs a plan price',
  incompleteTitle: 'No profit to show yet',
  shortfall: {
    label: 'Short on contracts',
    tonnes: '{{tonnes}} short on contracts',
    afterBuyOut: '{{profit}} after buy-out',
  },
  buyOut: {
    profit: 'Profit after buy-out',
    price: 'Buy-out price',
    assumption: 'Assumed buy-out price: {{price}}',
    defaultRule:
      'Prices rise in a drought, so we assume you buy out missing tonnes at {{percent}}% above your plan or locked price, whichever is higher.',
    changeHint: 'What you would pay for the tonnes you cannot deliver. Tap to change it.',
    notSaved: 'Only for these scenarios. Your plan stays as it is.',
    apply: 'Use this price',
    reset: 'Use the suggested price',
  },
  grid: {
    title: 'Price and yield',
    step: 'Step size',
    unit: 'Show profit as',
    total: 'Total',
    perHectare: 'Per hectare',
    captions: {
      total: 'Profit in rand, by price of unsold grain (R/t)',
      perHectare: 'Profit in R/ha, by price of unsold grain (R/t)',
    },
    cell: '{{yieldPerHa}} at {{price}}',
    lockedTonnes: '{{tonnes}} stay at your locked {{price}} in every cell.',
  },
} as const;
