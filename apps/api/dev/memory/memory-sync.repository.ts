import { Injectable } from '@nestjs/common';
import type { RecordType, SyncRecord } from '../../src/sync/record.schemas.js';
import type {
  ChangePage,
  OwnerTransactionCallback,
  PageQuery,
  RecordWrite,
  SyncedAtByType,
  SyncRepository,
  SyncState,
} from '../../src/sync/sync.repository.js';
import { MemoryDatabase } from './memory-database.js';

function getRecordKey(ownerId: string, recordType: RecordType, id: string): string {
  return `${ownerId}/${recordType}/${id}`;
}

function omitNullFields(record: SyncRecord): SyncRecord {
  return Object.fromEntries(Object.entries(record).filter(([, value]) => value !== null)) as SyncRecord;
}

@Injectable()
export class MemorySyncRepository implements SyncRepository {
  constructor(private readonly database: MemoryDatabase) {}

  runInOwnerTransaction<Result>(ownerId: string, callback: OwnerTransactionCallback<Result>): Promise<Result> {
    return this.database.runInTransaction(async (transaction) =>
      callback(new MemorySyncRepository(transaction), await this.findSyncState(ownerId)),
    );
  }

  async findSyncState(ownerId: string): Promise<SyncState | undefined> {
    const { epoch, users, lastSyncedAtByOwnerId } = this.database.state;
    return users.has(ownerId) ? { epoch, lastSyncedAtByType: lastSyncedAtByOwnerId.get(ownerId) ?? {} } : undefined;
  }

  async updateLastSyncedAt(ownerId: string, lastSyncedAtByType: SyncedAtByType): Promise<void> {
    this.database.setRow(this.database.state.lastSyncedAtByOwnerId, ownerId, lastSyncedAtByType);
  }

  async findRecords(ownerId: string, recordType: RecordType, ids: string[]): Promise<SyncRecord[]> {
    return ids.flatMap((id) => this.database.state.records.get(getRecordKey(ownerId, recordType, id))?.record ?? []);
  }

  async insertRecords(ownerId: string, recordType: RecordType, writes: RecordWrite[]): Promise<boolean> {
    const ids = writes.map(({ record }) => record.id);
    const storedRecords = await this.findRecords(ownerId, recordType, ids);
    if (storedRecords.length > 0 || new Set(ids).size < ids.length) return false;
    await this.upsertRecords(ownerId, recordType, writes);
    return true;
  }

  async upsertRecords(ownerId: string, recordType: RecordType, writes: RecordWrite[]): Promise<void> {
    for (const { record, syncedAt } of writes) {
      const row = { ownerId, recordType, record: omitNullFields(record), syncedAt };
      this.database.setRow(this.database.state.records, getRecordKey(ownerId, recordType, record.id), row);
    }
  }

  async readChangePage(ownerId: string, { recordTypes, since, limitPerType }: PageQuery): Promise<ChangePage> {
    const newRows = [...this.database.state.records.values()]
      .filter((row) => row.ownerId === ownerId && recordTypes.includes(row.recordType) && row.syncedAt > since)
      .sort((first, second) => first.syncedAt - second.syncedAt);
    const limitRows = recordTypes.flatMap(
      (type) => newRows.filter((row) => row.recordType === type).at(limitPerType - 1) ?? [],
    );
    const rows = newRows.filter((row) => limitRows.every(({ syncedAt }) => row.syncedAt <= syncedAt));
    const changes = recordTypes.flatMap((recordType) =>
      rows.filter((row) => row.recordType === recordType).map(({ record }) => ({ recordType, record })),
    );
    return { changes, maxSyncedAt: rows.at(-1)?.syncedAt ?? since };
  }

  async getEpoch(): Promise<string> {
    return this.database.state.epoch;
  }

  async updateEpoch(epoch: string): Promise<void> {
    this.database.state.epoch = epoch;
  }
}
