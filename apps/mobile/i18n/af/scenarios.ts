import type { Translations } from '../translations';

export const scenarios: Translations['scenarios'] = {
  profitPerHectare: 'Wins per hektaar',
  profitBeforeOverheads: 'Wins voor oorhoofse koste',
  contractedRevenue: 'Inkomste uit kontrakte',
  costsSoFar: 'Direkte koste tot dusver',
  requiredPrice: 'Jou onverkoopte {{tonnes}} moet {{price}} haal om die direkte koste te dek.',
  costCovered: 'Teen die verwagte opbrengs dek jou kontrakte reeds die direkte koste.',
  unpricedTonnes: '{{tonnes}} kort nog ’n planprys',
  incompleteTitle: 'Nog geen winssyfer nie',
  shortfall: {
    label: 'Tekort op kontrakte',
    tonnes: '{{tonnes}} tekort op kontrakte',
    briefTonnes: '{{tonnes}} tekort',
  },
  buyOut: {
    title: 'As jy nie kan lewer nie',
    profit: 'Wins ná uitkoop',
    price: 'Uitkoopprys',
    cost: 'Uitkoopkoste',
    assumption: 'Veronderstelde uitkoopprys',
    defaultRule:
      'Pryse styg in ’n droogte, dus neem ons aan jy koop die tekort uit teen {{percent}}% bo die hoogste van jou planprys en vasgestelde prys.',
    changeHint: '{{price}} vir die graan wat jy nie kan lewer nie',
    notSaved: 'Net vir dié scenario’s. Jou plan bly soos dit is.',
    apply: 'Gebruik dié prys',
    reset: 'Gebruik die voorgestelde prys',
  },
  grid: {
    title: 'Prys en opbrengs',
    needsPrice: 'Voeg ’n planprys by om te sien hoe prys en opbrengs jou wins raak.',
    step: 'Stapgrootte',
    unit: 'Wys wins as',
    profit: 'Totaal',
    profitPerHa: 'Per hektaar',
    captions: {
      profit: 'Wins in rand, volgens prys van onverkoopte graan (R/t)',
      profitPerHa: 'Wins in R/ha, volgens prys van onverkoopte graan (R/t)',
    },
    cell: '{{yieldPerHa}} teen {{price}}',
    lockedTonnes: '{{tonnes}} bly in elke blokkie teen jou vasgestelde {{price}}.',
  },
};
