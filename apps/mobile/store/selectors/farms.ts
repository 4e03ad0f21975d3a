import { createSelector } from '@reduxjs/toolkit';
import type { Farm, Field, Rainfall } from '@/api/records';
import { groupBy, sortByKey } from '@/domain/collections';
import {
  createListSelector,
  createTableSelector,
  findLiveRecord,
  joinSortKeys,
  listLiveRecords,
  sortByName,
  type OptionalId,
  type RecordsState,
} from './record-tables';

/** By name. */
export const selectFarms = createListSelector([createTableSelector('farm')], (farms) =>
  sortByName(listLiveRecords(farms)),
);

export function selectFarmById(state: RecordsState, farmId: OptionalId): Farm | undefined {
  return findLiveRecord(state.data.records.farm, farmId);
}

function selectLiveFarmId(state: RecordsState, farmId: OptionalId): string | undefined {
  return selectFarmById(state, farmId)?.id;
}

/** The fields of all farms, by name. */
export const selectFields = createListSelector(
  [createTableSelector('field'), createTableSelector('farm')],
  (fields, farms) => sortByName(listLiveRecords(fields).filter(({ farmId }) => findLiveRecord(farms, farmId))),
);

export const selectFieldsByFarm = createListSelector([selectFields, selectLiveFarmId], (fields, farmId) =>
  fields.filter((field) => field.farmId === farmId),
);

export function selectFieldById(state: RecordsState, fieldId: OptionalId): Field | undefined {
  const field = findLiveRecord(state.data.records.field, fieldId);
  return selectFarmById(state, field?.farmId) && field;
}

const selectRainfallGroups = createSelector([createTableSelector('rainfall')], (rainfall) =>
  groupBy(listLiveRecords(rainfall), ({ farmId }): OptionalId => farmId),
);

/** For totals, which would otherwise sort every farm's whole history. */
export const selectUnsortedRainfallByFarm = createListSelector(
  [selectRainfallGroups, selectLiveFarmId],
  (observationsByFarmId, farmId) => observationsByFarmId.get(farmId) ?? [],
);

/** Newest first. */
export const selectRainfallByFarm = createListSelector([selectUnsortedRainfallByFarm], (observations) =>
  sortByKey(observations, ({ date, createdAt, id }) => joinSortKeys(date, createdAt, id)).reverse(),
);

export function selectRainfallById(state: RecordsState, rainfallId: OptionalId): Rainfall | undefined {
  const observation = findLiveRecord(state.data.records.rainfall, rainfallId);
  return selectFarmById(state, observation?.farmId) && observation;
}
