import type { RecordByType, RecordChange, RecordReference, RecordType } from '@/api/records';
import type { FieldError } from '@/api/types';

export type RecordTables = { [Type in RecordType]: Record<string, RecordByType[Type]> };

/** Marks a record as unsynced. The version to push is the one in the record table. */
export interface OutboxEntry extends RecordReference {
  /** The uncorrected device clock at the edit; null for a synced record that a new epoch queued again. */
  editedAtDeviceTimeMs: number | null;
  /** The `updatedAt` of each local version that the edit supersedes. A restamped edit must stay later than these. */
  supersededTimesMs: number[];
  /** Set when the server rejected the record, which is then not sent until it is edited or retried. */
  errors?: FieldError[];
}

export interface DataState {
  records: RecordTables;
  /** Keyed by `getRecordKey`. */
  outbox: Record<string, OutboxEntry>;
  /** Local edits that lost to a later edit with different content, keyed by `getRecordKey`. */
  replacedEdits: Record<string, RecordChange>;
  cursor: string | null;
  epoch: string | null;
  /** Server clock minus device clock. */
  clockOffsetMs: number;
  isFirstPullComplete: boolean;
}

export const initialDataState: DataState = {
  records: {
    settings: {},
    farm: {},
    season: {},
    field: {},
    farmInputPrice: {},
    overheadCost: {},
    cropPlan: {},
    budget: {},
    costLine: {},
    contract: {},
    customSiloBasis: {},
    rainfall: {},
  },
  outbox: {},
  replacedEdits: {},
  cursor: null,
  epoch: null,
  clockOffsetMs: 0,
  isFirstPullComplete: false,
};

export const recordTypes = Object.keys(initialDataState.records) as RecordType[];

/** An id alone is not unique: a budget shares its plan's id. */
export function getRecordKey(recordType: string, id: string): string {
  return `${recordType}:${id}`;
}

export function findChange(records: RecordTables, { recordType, id }: RecordReference): RecordChange | undefined {
  const record = records[recordType][id];
  return record && ({ recordType, record } as RecordChange);
}
