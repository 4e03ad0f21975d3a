import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiErrorCode } from '@/api/api-error';

export interface SyncStatusState {
  isSyncing: boolean;
  /** Why the last sync failed; null if it succeeded. */
  errorCode: ApiErrorCode | null;
  isSignInRequired: boolean;
  hasStorageWriteError: boolean;
  /** Records downloaded by the first pull since the app started. */
  firstPullRecordCount: number;
  /** The outbox holds changes that outlived a failed sync or a restart. */
  hasOfflineChanges: boolean;
  /** Increments each time offline changes reach the server. */
  offlineSyncCount: number;
}

const initialState: SyncStatusState = {
  isSyncing: false,
  errorCode: null,
  isSignInRequired: false,
  hasStorageWriteError: false,
  firstPullRecordCount: 0,
  hasOfflineChanges: false,
  offlineSyncCount: 0,
};

export const syncStatusSlice = createSlice({
  name: 'syncStatus',
  initialState,
  reducers: {
    syncStarted(state) {
      state.isSyncing = true;
    },
    syncSucceeded(state, { payload }: PayloadAction<{ syncedAt: string; hasNewUnresolvedEdits: boolean }>) {
      if (state.hasOfflineChanges && !payload.hasNewUnresolvedEdits) state.offlineSyncCount += 1;
      state.hasOfflineChanges = false;
      state.isSyncing = false;
      state.errorCode = null;
    },
    syncFailed(state, { payload: errorCode }: PayloadAction<ApiErrorCode>) {
      state.isSyncing = false;
      state.errorCode = errorCode;
    },
    offlineChangesDetected(state) {
      state.hasOfflineChanges = true;
    },
    firstPullPageReceived(state, { payload: recordCount }: PayloadAction<number>) {
      state.firstPullRecordCount += recordCount;
    },
    signInRequirementChanged(state, { payload: isSignInRequired }: PayloadAction<boolean>) {
      state.isSignInRequired = isSignInRequired;
      state.errorCode = null;
    },
    storageWriteSettled(state, { payload }: PayloadAction<{ hasFailed: boolean }>) {
      state.hasStorageWriteError = payload.hasFailed;
    },
  },
});

export const {
  syncStarted,
  syncSucceeded,
  syncFailed,
  offlineChangesDetected,
  firstPullPageReceived,
  signInRequirementChanged,
  storageWriteSettled,
} = syncStatusSlice.actions;
