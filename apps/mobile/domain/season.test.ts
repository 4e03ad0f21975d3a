import { buildSeason } from '@/test/factories';
import { findPreviousSeason, proposeSeason } from './season';

it.each([
  ['2027-04-30', 'summer', '2026/27', '2026-09-01', '2027-08-31'],
  ['2027-05-01', 'summer', '2027/28', '2027-09-01', '2028-08-31'],
  ['2027-01-09', 'winter', '2027', '2027-04-01', '2028-03-31'],
  ['2027-11-20', 'winter', '2027', '2027-04-01', '2028-03-31'],
] as const)('proposes on %s the %s season %s', (today, kind, label, startDate, endDate) => {
  expect(proposeSeason(today, kind)).toEqual({ label, startDate, endDate });
});

it('proposes the next season when the current one exists', () => {
  expect(proposeSeason('2027-01-09', 'summer', [buildSeason()]).label).toBe('2027/28');
});

it('compares a summer with the previous summer, not the winter between them', () => {
  const winter = buildSeason({ label: '2026', startDate: '2026-04-01' });
  const summer = buildSeason({ label: '2025/26', startDate: '2025-10-01' });

  expect(findPreviousSeason([buildSeason(), winter, summer], buildSeason())?.label).toBe('2025/26');
});

it('finds no season before the first', () => {
  expect(findPreviousSeason([buildSeason()], buildSeason())).toBeUndefined();
});
