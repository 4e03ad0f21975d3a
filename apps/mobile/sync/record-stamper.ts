import { recordFieldNames } from '@/api/generated/record-fields';
import type { RecordChange, RecordEdit, RecordType } from '@/api/records';
import type { DataState } from '@/store/data-state';
import { calculateUpdatedAt } from '@/store/timestamps';

/** Returns the fields that a later release added. An edit replaces the whole record, and must not drop them. */
function pickUnknownFields(recordType: RecordType, record: object): object {
  const knownNames: readonly string[] = recordFieldNames[recordType];
  return Object.fromEntries(Object.entries(record).filter(([name]) => !knownNames.includes(name)));
}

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
        ...(previousRecord && pickUnknownFields(recordType, previousRecord)),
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
