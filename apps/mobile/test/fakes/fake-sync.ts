import { randomUUID } from 'node:crypto';
import type { RecordByType, RecordChange, RecordType } from '@/api/records';
import type { FieldError, PushRequest, PushResult } from '@/api/types';
import { getRecordKey } from '@/store/data-state';
import { OWNER_ID, type RecordLists } from '@/test/factories';
import { buildErrorReply, parseBody, type UserRoutes } from './fake-http';

const PULL_PAGE_SIZE = 2500;

export interface FakeSync {
  /** Stores records under their `ownerId`, as if another phone had pushed them. A phone adopts only later versions. */
  seedRecords(recordLists: RecordLists): void;
  /** Includes tombstones. */
  getRecords<Type extends RecordType>(recordType: Type, ownerId?: string): RecordByType[Type][];
  /** The fake validates nothing itself. It rejects each change for which `validateChange` returns errors. */
  setValidator(validateChange: (change: RecordChange) => FieldError[]): void;
}

export function createFakeSync(): { sync: FakeSync; routes: UserRoutes } {
  const rows = new Map<string, { change: RecordChange; sequenceNumber: number }>();
  const epoch = randomUUID();
  let lastSequenceNumber = 0;
  let validateChange: (change: RecordChange) => FieldError[] = () => [];

  const getRowKey = ({ recordType, record }: RecordChange) =>
    `${record.ownerId}:${getRecordKey(recordType, record.id)}`;
  const listRows = (ownerId: string) => [...rows.values()].filter(({ change }) => change.record.ownerId === ownerId);
  const buildReply = (body: object) => ({
    status: 200,
    body: { ...body, epoch, serverTime: new Date().toISOString() },
  });

  function storeChange(change: RecordChange): void {
    lastSequenceNumber += 1;
    rows.set(getRowKey(change), { change, sequenceNumber: lastSequenceNumber });
  }

  function pushChange(change: RecordChange): PushResult {
    const reference = { recordType: change.recordType, id: change.record.id };
    const errors = validateChange(change);
    if (errors.length > 0) return { ...reference, status: 'rejected', errors };

    const storedRecord = rows.get(getRowKey(change))?.change.record;
    if (storedRecord && storedRecord.updatedAt >= change.record.updatedAt) {
      return { ...reference, status: 'stale', record: storedRecord };
    }
    storeChange(change);
    return { ...reference, status: 'applied' };
  }

  return {
    sync: {
      seedRecords(recordLists) {
        for (const [recordType, records] of Object.entries(recordLists)) {
          records.forEach((record) => storeChange({ recordType, record } as RecordChange));
        }
      },
      getRecords: <Type extends RecordType>(recordType: Type, ownerId = OWNER_ID) =>
        listRows(ownerId)
          .filter(({ change }) => change.recordType === recordType)
          .map(({ change }) => change.record as RecordByType[Type]),
      setValidator(nextValidator) {
        validateChange = nextValidator;
      },
    },
    routes: {
      'POST /sync/push': (request, userId) => {
        const { changes } = parseBody<PushRequest>(request);
        if (changes.some(({ record }) => record.ownerId !== userId)) return buildErrorReply(403, 'owner_mismatch');
        return buildReply({ results: changes.map(pushChange) });
      },
      'GET /sync/pull': (request, userId) => {
        const since = Number(request.params.since ?? 0);
        const newRows = listRows(userId)
          .filter(({ sequenceNumber }) => sequenceNumber > since)
          .sort((left, right) => left.sequenceNumber - right.sequenceNumber);
        const page = newRows.slice(0, PULL_PAGE_SIZE);
        return buildReply({
          changes: page.map(({ change }) => change),
          nextCursor: String(page.at(-1)?.sequenceNumber ?? since),
          hasMore: newRows.length > page.length,
        });
      },
    },
  };
}
