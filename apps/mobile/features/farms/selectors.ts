import { createSelector } from '@reduxjs/toolkit';
import type { CropPlan, Farm } from '@/api/records';
import { groupBy } from '@/domain/collections';
import { calculateLandUse, listEarlierPlans, type LandUse } from '@/domain/land-use';
import { calculateSeasonRainfall } from '@/domain/rainfall';
import { selectFarmById, selectFarms, selectFieldsByFarm, selectUnsortedRainfallByFarm } from '@/store/selectors/farms';
import { selectPlansByFarm, selectPlansBySeason } from '@/store/selectors/plans';
import { createListSelector, selectRecordTables, type RecordsState } from '@/store/selectors/record-tables';
import { selectActiveSeason, selectSeasons } from '@/store/selectors/seasons';

/** One farm in the active season. */
export interface FarmOverview extends LandUse {
  farm: Farm;
  /** `null` without a season. */
  seasonRainfallMm: number | null;
}

function selectActiveSeasonPlans(state: RecordsState): CropPlan[] {
  return selectPlansBySeason(state, selectActiveSeason(state)?.id);
}

export const selectFarmOverview = createSelector(
  [selectFarmById, selectFieldsByFarm, selectActiveSeasonPlans, selectUnsortedRainfallByFarm, selectActiveSeason],
  (farm, fields, plans, observations, season): FarmOverview | undefined => {
    if (!farm) return undefined;
    const farmPlans = plans.filter(({ farmId }) => farmId === farm.id);
    const seasonRainfallMm = season ? calculateSeasonRainfall(observations, season) : null;
    return { farm, seasonRainfallMm, ...calculateLandUse(fields, farmPlans) };
  },
);

export const selectFarmOverviews = createListSelector([selectRecordTables, selectFarms], (records, farms) =>
  farms.flatMap(({ id }) => selectFarmOverview({ data: { records } }, id) ?? []),
);

/** The plans of a farm's earlier seasons, newest first. */
export const selectEarlierPlansByFieldId = createSelector(
  [selectPlansByFarm, selectSeasons, selectActiveSeason],
  (plans, seasons, activeSeason) =>
    new Map(
      [...groupBy(plans, ({ fieldId }) => fieldId)].map(([fieldId, fieldPlans]) => [
        fieldId,
        activeSeason && listEarlierPlans(fieldPlans, seasons, activeSeason),
      ]),
    ),
);
