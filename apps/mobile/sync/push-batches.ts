import type { RecordChange } from '@/api/records';
import { findChange, type DataState } from '@/store/data-state';

const MAX_BATCH_CHANGE_COUNT = 500;

/** A UTF-16 code unit takes at most 3 bytes in UTF-8, so a batch stays below the server's 2 MB limit. */
const MAX_BATCH_JSON_LENGTH = 300_000;

/** Lists the outbox's records in the order of their first edit, without the rejected ones. */
export function listPendingChanges({ outbox, records }: DataState): RecordChange[] {
  return Object.values(outbox).flatMap((entry) => (entry.errors ? [] : (findChange(records, entry) ?? [])));
}

/** Lazy, so that an offline attempt with a large outbox measures only its first batch. */
export function* splitIntoBatches(changes: RecordChange[]): Generator<RecordChange[]> {
  let batch: RecordChange[] = [];
  let batchJsonLength = 0;

  for (const change of changes) {
    const jsonLength = JSON.stringify(change).length;
    const isBatchFull = batch.length === MAX_BATCH_CHANGE_COUNT || batchJsonLength + jsonLength > MAX_BATCH_JSON_LENGTH;
    if (isBatchFull && batch.length > 0) {
      yield batch;
      batch = [];
      batchJsonLength = 0;
    }
    batch.push(change);
    batchJsonLength += jsonLength;
  }
  if (batch.length > 0) yield batch;
}
