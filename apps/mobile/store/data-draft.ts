import type { RecordChange, RecordReference, RecordType, SyncedRecord } from '@/api/records';
import { deriveCostLineIndex } from './cost-line-index';
import { getRecordKey, type DataState, type OutboxEntry } from './data-state';

/**
 * A copy-on-write view of `DataState` for one action. Each map is copied at most once, and untouched maps keep their
 * identity. Immer is not used, because it would proxy and freeze every record of a large batch.
 */
export class DataDraft {
  state: DataState;
  private readonly changedCostLineIds = new Set<string>();

  constructor(private readonly baseState: DataState) {
    this.state = baseState;
  }

  /** Ends the draft, and returns its state. */
  finishDraft(): DataState {
    deriveCostLineIndex(this.baseState.records.costLine, this.state.records.costLine, this.changedCostLineIds);
    return this.state;
  }

  setField<Key extends keyof DataState>(key: Key, value: DataState[Key]): void {
    if (this.state[key] !== value) this.state = { ...this.state, [key]: value };
  }

  getRecord({ recordType, id }: RecordReference): SyncedRecord | undefined {
    return this.state.records[recordType][id];
  }

  setRecord(recordType: RecordType, record: SyncedRecord): void {
    this.getMutableTable(recordType, record.id)[record.id] = record;
  }

  removeRecord({ recordType, id }: RecordReference): void {
    delete this.getMutableTable(recordType, id)[id];
  }

  getOutboxEntry({ recordType, id }: RecordReference): OutboxEntry | undefined {
    return this.state.outbox[getRecordKey(recordType, id)];
  }

  setOutboxEntry(entry: OutboxEntry): void {
    this.getMutableMap('outbox')[getRecordKey(entry.recordType, entry.id)] = entry;
  }

  removeOutboxEntry({ recordType, id }: RecordReference): void {
    delete this.getMutableMap('outbox')[getRecordKey(recordType, id)];
  }

  setReplacedEdit(recordType: RecordType, record: SyncedRecord): void {
    this.getMutableMap('replacedEdits')[getRecordKey(recordType, record.id)] = { recordType, record } as RecordChange;
  }

  removeReplacedEdit({ recordType, id }: RecordReference): void {
    delete this.getMutableMap('replacedEdits')[getRecordKey(recordType, id)];
  }

  private getMutableMap<Key extends 'records' | 'outbox' | 'replacedEdits'>(key: Key): DataState[Key] {
    if (this.state[key] === this.baseState[key]) this.setField(key, { ...this.baseState[key] });
    return this.state[key];
  }

  private getMutableTable(recordType: RecordType, changedId: string): Record<string, SyncedRecord> {
    if (recordType === 'costLine') this.changedCostLineIds.add(changedId);
    const tables: Record<RecordType, Record<string, SyncedRecord>> = this.getMutableMap('records');
    if (tables[recordType] === this.baseState.records[recordType]) tables[recordType] = { ...tables[recordType] };
    return tables[recordType];
  }
}
