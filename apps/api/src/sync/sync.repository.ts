import type { RecordType, SyncRecord } from './record.schemas.js';
import type { Change } from './sync.schemas.js';

// Every `syncedAt` is Unix time in microseconds, unique and increasing per owner.

/** The highest `syncedAt` of each type that the owner has records of. */
export type SyncedAtByType = Partial<Record<RecordType, number>>;

export interface SyncState {
  epoch: string;
  lastSyncedAtByType: SyncedAtByType;
}

export interface RecordWrite {
  record: SyncRecord;
  syncedAt: number;
}

export interface PageQuery {
  /** Must not be empty. */
  recordTypes: RecordType[];
  since: number;
  limitPerType: number;
}

export interface ChangePage {
  /** In the order of `recordTypes`, and then by `syncedAt`. */
  changes: Change[];
  /** The highest `syncedAt` in `changes`, or `since` when there are none. */
  maxSyncedAt: number;
}

export type OwnerTransactionCallback<Result> = (
  transaction: SyncRepository,
  state: SyncState | undefined,
) => Promise<Result>;

/** Returned records omit their null fields. The state of an unknown owner is undefined. */
export abstract class SyncRepository {
  /** Locks the owner's user row, and commits the writes made through `transaction` unless `callback` throws. */
  abstract runInOwnerTransaction<Result>(ownerId: string, callback: OwnerTransactionCallback<Result>): Promise<Result>;

  abstract findSyncState(ownerId: string): Promise<SyncState | undefined>;
  abstract updateLastSyncedAt(ownerId: string, lastSyncedAtByType: SyncedAtByType): Promise<void>;

  abstract findRecords(ownerId: string, recordType: RecordType, ids: string[]): Promise<SyncRecord[]>;
  /** `writes` must not be empty. Stores nothing and resolves to false when an id is stored already or repeated. */
  abstract insertRecords(ownerId: string, recordType: RecordType, writes: RecordWrite[]): Promise<boolean>;
  /** `writes` must not be empty. Of two writes with one id, the later entry is kept. */
  abstract upsertRecords(ownerId: string, recordType: RecordType, writes: RecordWrite[]): Promise<void>;
  /** Reads, from one snapshot, the records above `since` in `syncedAt` order, until one type has `limitPerType`. */
  abstract readChangePage(ownerId: string, query: PageQuery): Promise<ChangePage>;

  abstract getEpoch(): Promise<string>;
  abstract updateEpoch(epoch: string): Promise<void>;
}
