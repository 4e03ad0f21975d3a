import { addYears } from 'date-fns/addYears';
import type { RecordDraft, Season } from '@/api/records';
import { parseCalendarDate, toCalendarDate } from './calendar-date';
import { proposeSeason, type SeasonKind } from './season';

export interface SeasonTarget {
  season: RecordDraft<'season'>;
  /** `null` for a season that already exists. */
  proposedKind: SeasonKind | null;
}

/**
 * Returns the seasons that can start from `source`: the later ones that are not in `plannedSeasons`, and a proposed
 * summer and winter. The one that starts nearest to a year after `source` is first.
 */
export function listSeasonTargets(
  source: Season,
  seasons: readonly Season[],
  plannedSeasons: readonly Season[],
  getRecordId: (key: string) => string,
): SeasonTarget[] {
  const nextStartDate = addYears(parseCalendarDate(source.startDate), 1);
  const existingTargets = seasons
    .filter((season) => season.startDate > source.startDate && !plannedSeasons.includes(season))
    .map((season) => ({ season, proposedKind: null }));
  const proposedTargets = (['summer', 'winter'] as const).map((proposedKind) => {
    const proposal = proposeSeason(toCalendarDate(nextStartDate), proposedKind, seasons);
    return { season: { ...proposal, id: getRecordId(`season ${proposal.startDate}`) }, proposedKind };
  });

  const getDistance = ({ season }: SeasonTarget) =>
    Math.abs(parseCalendarDate(season.startDate).getTime() - nextStartDate.getTime());
  return [...existingTargets, ...proposedTargets].sort((left, right) => getDistance(left) - getDistance(right));
}
