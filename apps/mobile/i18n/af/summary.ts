import type { Translations } from '../translations';

export const summary: Translations['summary'] = {
  filters: { farmIds: 'Plase', fieldKeys: 'Lande', seasonIds: 'Seisoene' },
  total: 'Totaal',
  planCount_one: '{{count}} plan',
  planCount_other: '{{count}} planne',
  cost: 'Koste',
  incomplete: 'Onvolledig',
  countedPlans: '{{completeCount}} van {{planCount}} planne',
  profitNote: 'Wins is voor oorhoofse koste.',
  partialProfitNote_one: 'Wins is voor oorhoofse koste en sluit {{count}} onvolledige plan uit.',
  partialProfitNote_other: 'Wins is voor oorhoofse koste en sluit {{count}} onvolledige planne uit.',
  unlinkedNote: 'Die {{tonnes}} wat in geen plan is nie, tel nie hier as bemark nie.',
  selectionTitle: '{{selectedCount}} van {{planCount}} gemerk',
  selectAll: 'Merk alles',
  selectNone: 'Merk niks',
  noSelection: 'Merk die planne hieronder wat jy wil vergelyk.',
  noResults: { title: 'Geen planne pas nie', message: 'Kies ander plase, lande of seisoene.' },
  empty: {
    title: 'Nog niks om te vergelyk nie',
    message: 'Jou gewasplanne sal hier langs mekaar staan, met hul totale.',
  },
};
