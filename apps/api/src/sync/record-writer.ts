import type { RecordType, SyncRecord } from './record.schemas.js';
import type { RecordWrite, SyncedAtByType, SyncRepository } from './sync.repository.js';
import type { PushResult } from './sync.schemas.js';

/** Stores the records of one push, in the transaction that holds their owner's lock. The later `updatedAt` wins. */
export class RecordWriter {
  private syncedAt: number;
  private readonly writtenSyncedAtByType: SyncedAtByType = {};

  constructor(
    private readonly transaction: SyncRepository,
    private readonly ownerId: string,
    private readonly lastSyncedAtByType: SyncedAtByType,
  ) {
    this.syncedAt = Math.max(Date.now() * 1000, ...Object.values(lastSyncedAtByType));
  }

  /** Returns the results in the order of `records`. */
  async storeRecords(recordType: RecordType, records: SyncRecord[]): Promise<PushResult[]> {
    // One record is usually an edit. Several usually come from an import or a copy, and so are all new.
    const isInserted = records.length > 1 && (await this.insertRecords(recordType, records));
    if (!isInserted) return this.mergeRecords(recordType, records);
    return records.map(({ id }) => ({ recordType, id, status: 'applied' }));
  }

  async storeLastSyncedAt(): Promise<void> {
    if (Object.keys(this.writtenSyncedAtByType).length === 0) return;
    await this.transaction.updateLastSyncedAt(this.ownerId, {
      ...this.lastSyncedAtByType,
      ...this.writtenSyncedAtByType,
    });
  }

  /** A successful insert proves that no record is stale, which saves reading them first. */
  private async insertRecords(recordType: RecordType, records: SyncRecord[]): Promise<boolean> {
    const isInserted = await this.transaction.insertRecords(this.ownerId, recordType, this.buildWrites(records));
    if (isInserted) this.writtenSyncedAtByType[recordType] = this.syncedAt;
    return isInserted;
  }

  private async mergeRecords(recordType: RecordType, records: SyncRecord[]): Promise<PushResult[]> {
    const ids = records.map(({ id }) => id);
    const storedRecords = await this.transaction.findRecords(this.ownerId, recordType, ids);
    const latestRecordsById = new Map(storedRecords.map((record) => [record.id, record]));
    const appliedRecords: SyncRecord[] = [];
    const results = records.map((record): PushResult => {
      const latestRecord = latestRecordsById.get(record.id);
      if (latestRecord && latestRecord.updatedAt >= record.updatedAt) {
        return { recordType, id: record.id, status: 'stale', record: latestRecord };
      }
      latestRecordsById.set(record.id, record);
      appliedRecords.push(record);
      return { recordType, id: record.id, status: 'applied' };
    });

    if (appliedRecords.length > 0) {
      await this.transaction.upsertRecords(this.ownerId, recordType, this.buildWrites(appliedRecords));
      this.writtenSyncedAtByType[recordType] = this.syncedAt;
    }
    return results;
  }

  private buildWrites(records: SyncRecord[]): RecordWrite[] {
    return records.map((record) => ({ record, syncedAt: ++this.syncedAt }));
  }
}
