import { buildId, buildRainfall, buildSeason } from '@/test/factories';
import { compareSeasonRainfall } from './rainfall-comparison';

const TODAY = '2027-01-09';
const season = buildSeason();

it('pairs calendar months when the previous season started a month later', () => {
  const previousSeason = buildSeason({ id: buildId(1), startDate: '2025-10-01', endDate: '2026-08-31' });
  const observations = [buildRainfall({ date: '2026-10-05', mm: 46 }), buildRainfall({ date: '2025-10-18', mm: 31 })];

  const { months } = compareSeasonRainfall(observations, season, [season, previousSeason], TODAY);

  expect(months[1]).toEqual({ month: '2026-10', mm: 46, previousMm: 31 });
});

it('compares a summer season with the year before, not with a winter season', () => {
  const winterSeason = buildSeason({ id: buildId(1), startDate: '2026-04-01', endDate: '2027-03-31' });
  const observations = [buildRainfall({ date: '2025-09-24', mm: 14 })];

  const { months, previousSeason } = compareSeasonRainfall(observations, season, [season, winterSeason], TODAY);

  expect(previousSeason).toBeUndefined();
  expect(months[0]).toEqual({ month: '2026-09', mm: 0, previousMm: 14 });
});

it.each([
  ['the sixth month', '2026-09-10', '2025-09-04', '2027-02'],
  ['the last wet month of the year before', TODAY, '2026-04-04', '2027-04'],
  ['the current month', '2027-06-15', '2026-04-04', '2027-06'],
])('ends at %s when that is latest', (_description, today, rainDate, expected) => {
  const { months } = compareSeasonRainfall([buildRainfall({ date: rainDate })], season, [season], today);

  expect(months.at(-1)?.month).toBe(expected);
});
