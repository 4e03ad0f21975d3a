import type { Translations } from '../translations';

export const overheads: Translations['overheads'] = {
  title: 'Oorhoofse koste',
  add: 'Voeg koste by',
  noCompletePlan: 'Verskyn sodra ’n gewasplan ’n begroting en ’n prys het',
  excludedPlans_one: 'Sonder {{count}} onvolledige plan',
  excludedPlans_other: 'Sonder {{count}} onvolledige planne',
  emptyTitle: 'Geen oorhoofse koste nie',
  emptyMessage:
    'Voeg huur, salarisse, paaiemente en ander koste by wat aan geen gewas behoort nie, en sien wat van die seisoen se wins oorbly.',
  noSeasonMessage: 'Oorhoofse koste word per seisoen gehou. Voeg eers ’n seisoen by.',
  suggestions: {
    rent: 'Huur',
    salaries: 'Salarisse',
    instalments: 'Paaiemente',
    insurance: 'Versekering',
    electricity: 'Elektrisiteit',
  },
  editor: {
    newTitle: 'Nuwe oorhoofse koste',
    editTitle: 'Wysig oorhoofse koste',
    label: 'Waarvoor is dit?',
    amount: 'Bedrag vir die seisoen',
    amountHint: 'Vir al jou plase, sonder BTW.',
    saved: 'Oorhoofse koste gestoor',
    delete: 'Skrap oorhoofse koste',
    deleteTitle: 'Skrap {{label}}?',
    deleteMessage: '{{amount}} word van hierdie seisoen se oorhoofse koste afgetrek.',
    deleted: 'Oorhoofse koste geskrap',
  },
};
