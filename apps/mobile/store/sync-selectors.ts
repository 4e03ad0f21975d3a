import { createSelector } from '@reduxjs/toolkit';
import type { RecordByType, RecordChange, RecordType } from '@/api/records';
import type { FieldError } from '@/api/types';
import { findChange } from './data-state';
import type { RootState } from './root-reducer';

export type RejectedEdit = RecordChange & { errors: FieldError[] };

/** `record` is this phone's losing version, and `currentRecord` is the version in force. */
export type ReplacedEdit = {
  [Type in RecordType]: { recordType: Type; record: RecordByType[Type]; currentRecord: RecordByType[Type] | undefined };
}[RecordType];

export interface SyncIndicator {
  status: 'synced' | 'syncing' | 'offline' | 'needsAttention';
  unsyncedCount: number;
}

const selectRecordTables = (state: RootState) => state.data.records;
const selectOutboxEntries = createSelector([(state: RootState) => state.data.outbox], (outbox) =>
  Object.values(outbox),
);
const selectRejectedEntries = createSelector([selectOutboxEntries], (entries) =>
  entries.filter((entry) => entry.errors),
);
const selectReplacedChanges = createSelector([(state: RootState) => state.data.replacedEdits], (replacedEdits) =>
  Object.values(replacedEdits),
);

/** Includes rejected records. */
export const selectUnsyncedCount = (state: RootState) => selectOutboxEntries(state).length;

/** Counts the changes that the next push would send. */
export const selectPendingCount = (state: RootState) =>
  selectUnsyncedCount(state) - selectRejectedEntries(state).length;

/** Counts rejected and replaced edits. */
export const selectUnresolvedEditCount = (state: RootState) =>
  selectRejectedEntries(state).length + selectReplacedChanges(state).length;

export const selectIsFirstPullComplete = (state: RootState) => state.data.isFirstPullComplete;

/** The number of records downloaded so far. The server reports no total. */
export const selectFirstPullProgress = (state: RootState) => state.syncStatus.firstPullRecordCount;

export const selectIsSyncing = (state: RootState) => state.syncStatus.isSyncing;
export const selectSyncErrorCode = (state: RootState) => state.syncStatus.errorCode;
export const selectIsSignInRequired = (state: RootState) => state.syncStatus.isSignInRequired;
export const selectHasStorageWriteError = (state: RootState) => state.syncStatus.hasStorageWriteError;
export const selectLastSyncedAt = (state: RootState) => state.account.lastSyncedAt;

/** Starts at 0 and increments each time changes made offline have reached the server. Routine syncs leave it alone. */
export const selectOfflineSyncCount = (state: RootState) => state.syncStatus.offlineSyncCount;

function selectIndicatorStatus(state: RootState): SyncIndicator['status'] {
  const { isSignInRequired, hasStorageWriteError, errorCode, isSyncing } = state.syncStatus;
  if (isSignInRequired || hasStorageWriteError || selectUnresolvedEditCount(state) > 0) return 'needsAttention';
  // Stays offline during retries, so that the indicator does not flicker.
  if (errorCode !== null) return 'offline';
  return isSyncing || selectUnsyncedCount(state) > 0 ? 'syncing' : 'synced';
}

export const selectSyncIndicator = createSelector(
  [selectIndicatorStatus, selectUnsyncedCount],
  (status, unsyncedCount): SyncIndicator => ({ status, unsyncedCount }),
);

export const selectRejectedEdits = createSelector(
  [selectRejectedEntries, selectRecordTables],
  (entries, records): RejectedEdit[] =>
    entries.flatMap((entry) => {
      const change = findChange(records, entry);
      return change ? [{ ...change, errors: entry.errors ?? [] }] : [];
    }),
);

export const selectReplacedEdits = createSelector([selectReplacedChanges, selectRecordTables], (changes, records) =>
  changes.map((change) => ({ ...change, currentRecord: records[change.recordType][change.record.id] }) as ReplacedEdit),
);
