import { buildRecordsState, buildSeason, buildSettings } from '@/test/factories';
import { selectActiveSeason } from './seasons';

const SEASONS = [
  buildSeason({ id: 'deleted', deleted: true }),
  buildSeason({ id: '2025/26', startDate: '2025-09-01', endDate: '2026-08-31' }),
  buildSeason({ id: '2027/28', startDate: '2027-09-01', endDate: '2028-08-31' }),
  buildSeason({ id: '2026/27' }),
];

afterEach(() => jest.useRealTimers());

it.each([
  { activeSeasonId: '2025/26', year: 2027, expected: '2025/26' },
  { activeSeasonId: 'deleted', year: 2027, expected: '2026/27' },
  { activeSeasonId: null, year: 2027, expected: '2026/27' },
  { activeSeasonId: null, year: 2030, expected: '2027/28' },
])('selects $expected in January $year when $activeSeasonId is stored', ({ activeSeasonId, year, expected }) => {
  jest.useFakeTimers({ now: new Date(year, 0, 9) });
  const state = buildRecordsState({ season: SEASONS, settings: [buildSettings({ activeSeasonId })] });

  expect(selectActiveSeason(state)?.id).toBe(expected);
});

it('selects no season for a new account', () => {
  expect(selectActiveSeason(buildRecordsState({ season: [] }))).toBeUndefined();
});
