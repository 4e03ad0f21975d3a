import { createSelector } from '@reduxjs/toolkit';
import type { Contract, Rainfall } from '@/api/records';
import { groupBy } from '@/domain/collections';
import { groupDuplicateReferences } from '@/domain/contract';
import { findDatesOverLimit } from '@/domain/rainfall';
import type { RootState } from '@/store/root-reducer';
import { createTableSelector, findLiveRecord, listLiveRecords } from '@/store/selectors/record-tables';
import { selectSyncIndicator, type SyncIndicator } from '@/store/sync-selectors';

export type SyncStatus = SyncIndicator['status'];

// Every tab's header reads these, so they scan the unsorted tables, and only after an edit to those tables.

/** Each group shares a reference within one season. */
export const selectDuplicateContractGroups = createSelector(
  [createTableSelector('contract'), createTableSelector('season')],
  (contracts, seasons): Contract[][] =>
    groupDuplicateReferences(listLiveRecords(contracts).filter(({ seasonId }) => findLiveRecord(seasons, seasonId))),
);

/** Each group is one farm's observations on a date whose total exceeds the daily limit. */
export const selectExcessiveRainfallGroups = createSelector(
  [createTableSelector('rainfall'), createTableSelector('farm')],
  (rainfall, farms): Rainfall[][] =>
    [...groupBy(listLiveRecords(rainfall), ({ farmId }) => farmId)]
      .filter(([farmId]) => findLiveRecord(farms, farmId))
      .flatMap(([, observations]) =>
        [...findDatesOverLimit(observations)].map((date) => observations.filter((item) => item.date === date)),
      ),
);

export function selectSyncStatus(state: RootState): SyncStatus {
  const duplicateCount = selectDuplicateContractGroups(state).length + selectExcessiveRainfallGroups(state).length;
  return duplicateCount > 0 ? 'needsAttention' : selectSyncIndicator(state).status;
}
