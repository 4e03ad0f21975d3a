import { buildSeason } from '@/test/factories';
import { findHarvestQuote, getHarvestMonth, isQuoteDelayed } from './quote';

it.each([
  ['2027-01-09T10:30:00Z', false],
  ['2027-01-09T10:30:01Z', true],
])('at %s reports a quote of 10:00 as delayed: %p', (now, expected) => {
  expect(isQuoteDelayed({ sourceTimestamp: '2027-01-09T10:00:00Z' }, new Date(now))).toBe(expected);
});

it.each([
  ['maize-white', '2026-09-01', '2027-08-31', '2027-07'],
  ['maize-yellow', '2026-07-01', '2027-06-30', '2027-07'],
  ['sorghum', '2027-01-01', '2027-12-31', '2027-07'],
  ['soybeans', '2026-09-01', '2027-08-31', '2027-05'],
  ['wheat', '2026-09-01', '2027-08-31', '2026-12'],
  ['wheat', '2027-04-01', '2028-03-31', '2027-12'],
  ['other', '2026-09-01', '2027-08-31', '2027-08'],
] as const)('harvests %s of %s to %s in %s', (crop, startDate, endDate, expected) => {
  expect(getHarvestMonth(crop, { startDate, endDate })).toBe(expected);
});

it.each([
  [['2027-09', '2027-07', '2027-03'], '2027-07'],
  [['2027-12', '2027-09', '2027-03'], '2027-09'],
  [['2027-03'], undefined],
])('picks from the maize months %j the month %s', (months, expected) => {
  const maizeQuotes = months.map((contractMonth) => ({ commodity: 'maize-white' as const, contractMonth }));
  const quotes = [{ commodity: 'soybeans' as const, contractMonth: '2027-07' }, ...maizeQuotes];

  expect(findHarvestQuote(quotes, 'maize-white', buildSeason())?.contractMonth).toBe(expected);
});
