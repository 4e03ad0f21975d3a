import { subYears } from 'date-fns/subYears';
import type { Season } from '@/api/records';
import { parseCalendarDate } from './calendar-date';
import { sortByKey } from './collections';

export type SeasonKind = 'summer' | 'winter';
export type DateRange = Pick<Season, 'startDate' | 'endDate'>;
export type SeasonProposal = Pick<Season, 'label' | 'startDate' | 'endDate'>;

/** From May, farmers plan the coming summer rather than the one being harvested. */
const SUMMER_PLANNING_MONTH = 5;

function buildProposal(kind: SeasonKind, startYear: number): SeasonProposal {
  const endYear = startYear + 1;
  return kind === 'summer'
    ? {
        label: `${startYear}/${String(endYear).slice(2)}`,
        startDate: `${startYear}-09-01`,
        endDate: `${endYear}-08-31`,
      }
    : { label: String(startYear), startDate: `${startYear}-04-01`, endDate: `${endYear}-03-31` };
}

/** Proposes the season to plan on `today`, or the first later one whose label and start are not in `existingSeasons`. */
export function proposeSeason(
  today: string,
  kind: SeasonKind = 'summer',
  existingSeasons: readonly SeasonProposal[] = [],
): SeasonProposal {
  const isExisting = ({ label, startDate }: SeasonProposal) =>
    existingSeasons.some((season) => season.label === label || season.startDate === startDate);

  const date = parseCalendarDate(today);
  const hasStartedLastYear = kind === 'summer' && date.getMonth() + 1 < SUMMER_PLANNING_MONTH;
  let startYear = date.getFullYear() - (hasStartedLastYear ? 1 : 0);
  while (isExisting(buildProposal(kind, startYear))) startYear += 1;
  return buildProposal(kind, startYear);
}

/** Both bounds are inclusive. */
export function isDateInSeason(date: string, season: DateRange): boolean {
  return season.startDate <= date && date <= season.endDate;
}

/** Returns the latest season that contains `today`, or else the latest of all. */
export function findCurrentSeason(seasons: readonly Season[], today: string): Season | undefined {
  const currentSeasons = seasons.filter((season) => isDateInSeason(today, season));
  return sortByKey(currentSeasons.length > 0 ? currentSeasons : seasons, ({ startDate }) => startDate).pop();
}

/** Returns the earlier season that starts nearest to a year before `season`, so summer is compared with summer. */
export function findPreviousSeason(seasons: readonly Season[], season: DateRange): Season | undefined {
  const targetTime = subYears(parseCalendarDate(season.startDate), 1).getTime();
  const getDistance = ({ startDate }: Season) => Math.abs(parseCalendarDate(startDate).getTime() - targetTime);
  return seasons
    .filter(({ startDate }) => startDate < season.startDate)
    .sort((left, right) => getDistance(left) - getDistance(right))[0];
}
