import type { Season } from '@/api/records';
import { buildId, buildSeason } from '@/test/factories';
import { listSeasonTargets } from './season-targets';

const SUMMER = buildSeason();
const NEXT_SUMMER = buildSeason({ id: buildId(1), label: '2027/28', startDate: '2027-09-01', endDate: '2028-08-31' });
const WINTER = buildSeason({ id: buildId(2), label: '2026', startDate: '2026-04-01', endDate: '2027-03-31' });

function describeTargets(source: Season, seasons: Season[], plannedSeasons = [source]): string[] {
  return listSeasonTargets(source, seasons, plannedSeasons, (key) => key).map(
    ({ season, proposedKind }) => `${season.label} ${proposedKind ?? 'existing'}`,
  );
}

it('proposes the next summer first after a summer, and no earlier season', () => {
  expect(describeTargets(SUMMER, [SUMMER, WINTER])).toEqual(['2027/28 summer', '2027 winter']);
});

it('proposes the next winter first after a winter', () => {
  expect(describeTargets(WINTER, [WINTER])).toEqual(['2027 winter', '2026/27 summer']);
});

it('lists an existing season without plans first', () => {
  expect(describeTargets(SUMMER, [SUMMER, NEXT_SUMMER])).toEqual(['2027/28 existing', '2027 winter', '2028/29 summer']);
});

it('excludes a season that has plans', () => {
  expect(describeTargets(SUMMER, [SUMMER, NEXT_SUMMER], [SUMMER, NEXT_SUMMER])).toEqual([
    '2027 winter',
    '2028/29 summer',
  ]);
});
