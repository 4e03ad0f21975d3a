import { createSelector } from '@reduxjs/toolkit';
import type { Farm, Rainfall } from '@/api/records';
import { selectFarmById, selectFarms, selectRainfallByFarm } from '@/store/selectors/farms';
import {
  createListSelector,
  createTableSelector,
  listLiveRecords,
  type OptionalId,
  type RecordsState,
} from '@/store/selectors/record-tables';

const selectLastUsedFarm = createSelector([createTableSelector('rainfall'), selectFarms], (rainfall, farms) => {
  const farmById = new Map(farms.map((farm) => [farm.id, farm]));
  let latest: Rainfall | undefined;
  for (const observation of listLiveRecords(rainfall)) {
    if (farmById.has(observation.farmId) && (!latest || observation.createdAt > latest.createdAt)) latest = observation;
  }
  return latest ? farmById.get(latest.farmId) : farms[0];
});

/** Without `farmId`, returns the farm of the most recently created observation, or else the first farm. */
export function selectRainfallFarm(state: RecordsState, farmId: OptionalId): Farm | undefined {
  return farmId ? selectFarmById(state, farmId) : selectLastUsedFarm(state);
}

/** The observations of a farm on `date`, apart from `excludedId`. */
export const selectOtherRainfallOnDate = createListSelector(
  [
    selectRainfallByFarm,
    (_state: RecordsState, _farmId: OptionalId, date: string) => date,
    (_state: RecordsState, _farmId: OptionalId, _date: string, excludedId: string) => excludedId,
  ],
  (observations, date, excludedId) =>
    observations.filter((observation) => observation.date === date && observation.id !== excludedId),
);
