import type { Translations } from '../translations';

export const farms: Translations['farms'] = {
  field: {
    newTitle: 'Nuwe land',
    editTitle: 'Wysig land',
    name: 'Naam van land',
    saved: 'Land gestoor',
    delete: 'Skrap land',
    deleteTitle: 'Skrap {{name}}?',
    deleteMessage_zero: 'Geen gewasplan gebruik hierdie land nie.',
    deleteMessage_one: 'Sy gewasplan bly, onder hierdie land se naam.',
    deleteMessage_other: 'Sy {{count}} gewasplanne bly, onder hierdie land se naam.',
    deleted: 'Land geskrap',
  },
};
