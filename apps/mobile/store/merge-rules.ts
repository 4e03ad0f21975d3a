import type { RecordType, SyncedRecord } from '@/api/records';
import type { PullOutcome, PushOutcome } from './data-actions';
import type { DataDraft } from './data-draft';
import { getRecordKey, recordTypes } from './data-state';
import { calculateRestampedTime } from './timestamps';

const STAMPED_FIELDS = new Set(['ownerId', 'createdAt', 'updatedAt']);

/** An absent optional field equals null. */
function hasSameContent(left: Record<string, unknown>, right: Record<string, unknown>): boolean {
  return Object.keys({ ...left, ...right }).every(
    (field) => STAMPED_FIELDS.has(field) || (left[field] ?? null) === (right[field] ?? null),
  );
}

/** The later `updatedAt` wins, and the server's record wins a tie. */
function mergeServerRecord(draft: DataDraft, recordType: RecordType, serverRecord: SyncedRecord): void {
  const reference = { recordType, id: serverRecord.id };
  const localRecord = draft.getRecord(reference);
  if (!localRecord) return draft.setRecord(recordType, serverRecord);

  const serverLeadMs = Date.parse(serverRecord.updatedAt) - Date.parse(localRecord.updatedAt);
  if (serverLeadMs < 0) return;

  const isSameContent = hasSameContent(localRecord, serverRecord);
  const entry = draft.getOutboxEntry(reference);
  if (entry) {
    draft.removeOutboxEntry(reference);
    const isConflict = !isSameContent && !(localRecord.deleted && serverRecord.deleted);
    if (isConflict && entry.editedAtDeviceTimeMs !== null) draft.setReplacedEdit(recordType, localRecord);
  }
  // The echo of a pushed record keeps the local object, so nothing is recalculated or stored again.
  if (serverLeadMs > 0 || !isSameContent) draft.setRecord(recordType, serverRecord);
}

export function applyPushResults(draft: DataDraft, { sentChanges, results, serverTime }: PushOutcome): void {
  const resultsByKey = new Map(results.map((result) => [getRecordKey(result.recordType, result.id), result]));

  for (const { recordType, record } of sentChanges) {
    const reference = { recordType, id: record.id };
    const result = resultsByKey.get(getRecordKey(recordType, record.id));
    const entry = draft.getOutboxEntry(reference);
    const isEditedSinceSent = draft.getRecord(reference) !== record;
    if (!result || !entry || isEditedSinceSent) continue;

    if (result.status === 'applied') {
      draft.removeOutboxEntry(reference);
    } else if (result.status === 'stale' && result.record) {
      mergeServerRecord(draft, recordType, result.record);
    } else if (result.errors?.some(({ code }) => code === 'clock_ahead')) {
      const updatedAt = calculateRestampedTime(entry, draft.state.clockOffsetMs, serverTime);
      draft.setRecord(recordType, { ...record, updatedAt });
    } else {
      draft.setOutboxEntry({ ...entry, errors: result.errors ?? [] });
    }
  }
}

export function applyPulledChanges(draft: DataDraft, { changes, since, nextCursor, hasMore }: PullOutcome): void {
  for (const { recordType, record } of changes) {
    // A newer server may hold record types that this version of the app does not have.
    if (recordType in draft.state.records) mergeServerRecord(draft, recordType, record);
  }
  // A cursor that was reset during the pull stays reset.
  if (draft.state.cursor !== since) return;
  draft.setField('cursor', nextCursor);
  if (!hasMore) draft.setField('isFirstPullComplete', true);
}

/** A changed epoch means that the database was restored from a backup, so every record is queued again unchanged. */
export function applyEpoch(draft: DataDraft, epoch: string): void {
  const previousEpoch = draft.state.epoch;
  draft.setField('epoch', epoch);
  if (previousEpoch === null || previousEpoch === epoch) return;

  draft.setField('cursor', null);
  for (const recordType of recordTypes) {
    for (const id of Object.keys(draft.state.records[recordType])) {
      if (draft.getOutboxEntry({ recordType, id })) continue;
      draft.setOutboxEntry({ recordType, id, editedAtDeviceTimeMs: null, supersededTimesMs: [] });
    }
  }
}
