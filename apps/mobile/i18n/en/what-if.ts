export const whatIf = {
  title: 'What if',
  notSaved: 'nothing is saved',
  reset: 'Back to the plan',
  sameAsPlan: 'The same as your plan',
  abovePlan: '{{difference}} more than your plan',
  belowPlan: '{{difference}} less than your plan',
  planProfit: 'Plan: {{profit}}',
  byCrop: 'Profit per crop',
  buyOutRule:
    'We assume you buy out missing tonnes at {{percent}}% above your plan or locked price, and never below the price you set here.',
  factors: { yieldPercent: 'Yield', pricePercent: 'Price of unsold grain', costPercent: 'Input costs' },
  decrease: 'Lower: {{name}}',
  increase: 'Raise: {{name}}',
  empty: {
    title: 'Nothing to try yet',
    message: 'Once a crop plan has a budget and a price, you can see what a drought or dearer inputs would do.',
    openPlans: 'Go to your plans',
  },
} as const;
