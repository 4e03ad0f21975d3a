import type { RecordChange, RecordEdit } from '@/api/records';
import type { DataState } from '@/store/data-state';
import { calculateUpdatedAt } from '@/store/timestamps';

/** Returns the function that adds `ownerId`, `createdAt`, `updatedAt` and `deleted` to edits. */
export function createRecordStamper(ownerId: string) {
  let lastCreatedAtMs = 0;

  /** Strictly increasing, so that sorting by `createdAt` gives the order in which records were passed in. */
  function getNextCreatedAt(correctedTimeMs: number): string {
    lastCreatedAtMs = Math.max(correctedTimeMs, lastCreatedAtMs + 1);
    return new Date(lastCreatedAtMs).toISOString();
  }

  return function stampEdits(edits: RecordEdit[], data: DataState, deviceTimeMs: number): RecordChange[] {
    const correctedTimeMs = deviceTimeMs + data.clockOffsetMs;
    const correctedTime = new Date(correctedTimeMs).toISOString();

    return edits.map(({ recordType, record: draft }) => {
      const previousRecord = data.records[recordType][draft.id];
      const record = {
        ...draft,
        ownerId,
        createdAt: previousRecord?.createdAt ?? getNextCreatedAt(correctedTimeMs),
        updatedAt: previousRecord ? calculateUpdatedAt(correctedTimeMs, previousRecord.updatedAt) : correctedTime,
        deleted: draft.deleted ?? false,
      };
      return { recordType, record } as RecordChange;
    });
  };
}
