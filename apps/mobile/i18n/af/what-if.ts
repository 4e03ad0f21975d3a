import type { Translations } from '../translations';

export const whatIf: Translations['whatIf'] = {
  title: 'Sê nou',
  notSaved: 'net ’n toets',
  reset: 'Terug na die plan',
  sameAsPlan: 'Dieselfde as jou plan',
  abovePlan: '{{difference}} meer as jou plan',
  belowPlan: '{{difference}} minder as jou plan',
  planProfit: 'Plan: {{profit}}',
  byCrop: 'Wins per gewas',
  buyOutRule:
    'Ons neem aan jy koop die tekort uit teen {{percent}}% bo jou planprys of vasgestelde prys, en nooit onder die prys wat jy hier stel nie.',
  factors: { yieldPercent: 'Opbrengs', pricePercent: 'Prys van onverkoopte graan', costPercent: 'Insetkoste' },
  decrease: 'Verlaag: {{name}}',
  increase: 'Verhoog: {{name}}',
  empty: {
    title: 'Nog niks om te toets nie',
    message: 'Sodra ’n gewasplan ’n begroting en ’n prys het, kan jy sien wat ’n droogte of duurder insette sou doen.',
    openPlans: 'Gaan na jou planne',
  },
};
