import type { Season } from '@/api/records';
import { CROPS, type CropIdentity } from '@/domain/crop';
import { groupPlansByCrop } from '@/domain/crop-changes';
import { findPreviousSeason } from '@/domain/season';
import { selectPlans } from '@/store/selectors/plans';
import { createListSelector, type RecordsState } from '@/store/selectors/record-tables';
import { selectActiveSeason, selectSeasons } from '@/store/selectors/seasons';

/** The seasons that have a plan, newest first. */
export const selectPlannedSeasons = createListSelector([selectSeasons, selectPlans], (seasons, plans) =>
  seasons.filter(({ id }) => plans.some(({ seasonId }) => seasonId === id)),
);

/** The active season if it has plans, else the planned season before it, else the newest planned one. */
export function selectDefaultSourceSeason(state: RecordsState): Season | undefined {
  const plannedSeasons = selectPlannedSeasons(state);
  const activeSeason = selectActiveSeason(state);
  if (!activeSeason || plannedSeasons.includes(activeSeason)) return activeSeason;
  return findPreviousSeason(plannedSeasons, activeSeason) ?? plannedSeasons[0];
}

/** The standard crops, followed by those that any plan names under `other`. */
export const selectKnownCrops = createListSelector([selectPlans], (plans): CropIdentity[] => [
  ...CROPS.filter((crop) => crop !== 'other').map((crop) => ({ crop })),
  ...groupPlansByCrop(plans.filter(({ crop }) => crop === 'other')).map(({ crop, cropLabel }) => ({ crop, cropLabel })),
]);
