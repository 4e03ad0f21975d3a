import type { RecordEdit, RecordType } from '@/api/records';
import { recordsSaved, rejectedEditDiscarded, rejectedEditRetried, replacedEditRemoved } from '@/store/data-actions';
import { getRecordKey } from '@/store/data-state';
import type { AppStore } from '@/store/root-reducer';
import { createRecordStamper } from './record-stamper';

/**
 * Each method updates the store synchronously and resolves once the change is stored on the phone. After a failed write
 * it rejects with a `StorageError`; the change stays in memory, still syncs, and is stored by the next write.
 */
export interface RecordEditor {
  /** Saves all `edits` atomically. Each edit replaces the whole record. */
  saveRecords(edits: RecordEdit[]): Promise<void>;
  /** Writes the tombstone of this record only. The selectors hide its descendants. */
  deleteRecord(recordType: RecordType, id: string): Promise<void>;
  restoreRecord(recordType: RecordType, id: string): Promise<void>;
  retryRejectedEdit(recordType: RecordType, id: string): Promise<void>;
  /** Removes the local copy. The next pull brings back the server's version, if there is one. */
  discardRejectedEdit(recordType: RecordType, id: string): Promise<void>;
  /** Saves this phone's losing version as a new edit. */
  restoreReplacedEdit(recordType: RecordType, id: string): Promise<void>;
  dismissReplacedEdit(recordType: RecordType, id: string): Promise<void>;
}

interface RecordEditorOptions {
  userId: string;
  store: AppStore;
  getDeviceTimeMs(): number;
  /** Stores the current state and requests a sync. */
  commitState(): Promise<void>;
}

export function createRecordEditor({ userId, store, getDeviceTimeMs, commitState }: RecordEditorOptions): RecordEditor {
  const stampEdits = createRecordStamper(userId);

  async function saveRecords(edits: RecordEdit[]): Promise<void> {
    const deviceTimeMs = getDeviceTimeMs();
    store.dispatch(recordsSaved({ changes: stampEdits(edits, store.getState().data, deviceTimeMs), deviceTimeMs }));
    await commitState();
  }

  async function setDeleted(recordType: RecordType, id: string, deleted: boolean): Promise<void> {
    const record = store.getState().data.records[recordType][id];
    if (!record) throw new Error(`No ${recordType} record has id ${id}`);
    await saveRecords([{ recordType, record: { ...record, deleted } } as RecordEdit]);
  }

  return {
    saveRecords,
    deleteRecord: (recordType, id) => setDeleted(recordType, id, true),
    restoreRecord: (recordType, id) => setDeleted(recordType, id, false),
    retryRejectedEdit(recordType, id) {
      store.dispatch(rejectedEditRetried({ recordType, id }));
      return commitState();
    },
    discardRejectedEdit(recordType, id) {
      store.dispatch(rejectedEditDiscarded({ recordType, id }));
      return commitState();
    },
    restoreReplacedEdit(recordType, id) {
      const replacedEdit = store.getState().data.replacedEdits[getRecordKey(recordType, id)];
      store.dispatch(replacedEditRemoved({ recordType, id }));
      return saveRecords(replacedEdit ? [replacedEdit] : []);
    },
    dismissReplacedEdit(recordType, id) {
      store.dispatch(replacedEditRemoved({ recordType, id }));
      return commitState();
    },
  };
}
