import { createAction } from '@reduxjs/toolkit';
import type { RecordChange, RecordReference } from '@/api/records';
import type { PushResult } from '@/api/types';

export const recordsSaved = createAction<{ changes: RecordChange[]; deviceTimeMs: number }>('data/recordsSaved');

export interface PushOutcome {
  sentChanges: RecordChange[];
  results: PushResult[];
  serverTime: string;
}
export const pushResultsReceived = createAction<PushOutcome>('data/pushResultsReceived');

export interface PullOutcome {
  changes: RecordChange[];
  /** The cursor from which the pull started. */
  since: string | null;
  nextCursor: string;
  hasMore: boolean;
}
export const changesPulled = createAction<PullOutcome>('data/changesPulled');

export const epochReceived = createAction<string>('data/epochReceived');

export interface ClockSample {
  serverTime: string;
  sentAtDeviceTimeMs: number;
  receivedAtDeviceTimeMs: number;
}
export const serverTimeReceived = createAction<ClockSample>('data/serverTimeReceived');

export const rejectedEditDiscarded = createAction<RecordReference>('data/rejectedEditDiscarded');
export const rejectedEditRetried = createAction<RecordReference>('data/rejectedEditRetried');
export const replacedEditRemoved = createAction<RecordReference>('data/replacedEditRemoved');
