export const summary = {
  filters: { farmIds: 'Farms', fieldKeys: 'Fields', seasonIds: 'Seasons' },
  total: 'Total',
  planCount_one: '{{count}} plan',
  planCount_other: '{{count}} plans',
  cost: 'Cost',
  incomplete: 'Incomplete',
  profitNote: 'Profit is before overheads.',
  unlinkedNote: 'Marketed excludes {{tonnes}} that is in no plan.',
  selectionTitle: '{{selectedCount}} of {{planCount}} ticked',
  selectAll: 'Tick all',
  selectNone: 'Tick none',
  noSelection: 'Tick the plans below that you want to compare.',
  noResults: { title: 'No plans match', message: 'Choose other farms, fields or seasons.' },
  empty: {
    title: 'Nothing to compare yet',
    message: 'Your crop plans will stand side by side here, with their totals.',
  },
} as const;
