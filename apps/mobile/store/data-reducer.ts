import type { Action } from '@reduxjs/toolkit';
import type { RecordChange, RecordReference } from '@/api/records';
import {
  changesPulled,
  epochReceived,
  pushResultsReceived,
  recordsSaved,
  rejectedEditDiscarded,
  rejectedEditRetried,
  replacedEditRemoved,
  serverTimeReceived,
} from './data-actions';
import { DataDraft } from './data-draft';
import { initialDataState, type DataState } from './data-state';
import { applyEpoch, applyPulledChanges, applyPushResults } from './merge-rules';
import { calculateClockOffset } from './timestamps';

function applyLocalChanges(draft: DataDraft, changes: RecordChange[], editedAtDeviceTimeMs: number): void {
  for (const { recordType, record } of changes) {
    const reference = { recordType, id: record.id };
    const previousRecord = draft.getRecord(reference);
    const supersededTimesMs = previousRecord
      ? [...(draft.getOutboxEntry(reference)?.supersededTimesMs ?? []), Date.parse(previousRecord.updatedAt)]
      : [];
    draft.setRecord(recordType, record);
    draft.setOutboxEntry({ recordType, id: record.id, editedAtDeviceTimeMs, supersededTimesMs });
  }
}

/** Resets the cursor, so that the next pull brings back the server's version of the record. */
function discardRejectedEdit(draft: DataDraft, reference: RecordReference): void {
  if (!draft.getOutboxEntry(reference)?.errors) return;
  draft.removeRecord(reference);
  draft.removeOutboxEntry(reference);
  draft.setField('cursor', null);
}

function retryRejectedEdit(draft: DataDraft, reference: RecordReference): void {
  const entry = draft.getOutboxEntry(reference);
  if (entry) draft.setOutboxEntry({ ...entry, errors: undefined });
}

export function dataReducer(state: DataState = initialDataState, action: Action): DataState {
  const draft = new DataDraft(state);

  if (recordsSaved.match(action)) applyLocalChanges(draft, action.payload.changes, action.payload.deviceTimeMs);
  else if (pushResultsReceived.match(action)) applyPushResults(draft, action.payload);
  else if (changesPulled.match(action)) applyPulledChanges(draft, action.payload);
  else if (epochReceived.match(action)) applyEpoch(draft, action.payload);
  else if (rejectedEditDiscarded.match(action)) discardRejectedEdit(draft, action.payload);
  else if (rejectedEditRetried.match(action)) retryRejectedEdit(draft, action.payload);
  else if (replacedEditRemoved.match(action)) draft.removeReplacedEdit(action.payload);
  else if (serverTimeReceived.match(action)) {
    draft.setField('clockOffsetMs', calculateClockOffset(state.clockOffsetMs, action.payload));
  }

  return draft.finishDraft();
}
