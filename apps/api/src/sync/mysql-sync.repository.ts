import { Inject, Injectable } from '@nestjs/common';
import type { Knex } from 'knex';
import { KNEX } from '../database/knex.js';
import { recordTables } from './record-table.js';
import { type RecordType, recordTypes, type SyncRecord } from './record.schemas.js';
import type {
  ChangePage,
  OwnerTransactionCallback,
  RecordWrite,
  SyncRepository,
  SyncState,
} from './sync.repository.js';
import type { Change } from './sync.schemas.js';

const tableRangeQueries = recordTypes.map((recordType, typeIndex) => {
  const newRows = `${recordTables[recordType].name} where owner_id = :ownerId and synced_at > :since`;
  return `
    select ${typeIndex} as typeIndex, min(synced_at) as minSyncedAt, max(synced_at) as maxSyncedAt,
      (select synced_at from ${newRows} order by synced_at limit 1 offset :offset) as limitSyncedAt
    from ${newRows} having minSyncedAt is not null`;
});

/** Reads the indexes only. A limit over all tables would need a merge, which costs as much as reading the rows. */
const TABLE_RANGES_SQL = `${tableRangeQueries.join(' union all ')} order by typeIndex`;

/** The rows of one table that are newer than the cursor. */
interface TableRange {
  typeIndex: number;
  minSyncedAt: number;
  maxSyncedAt: number;
  /** The row at which the table reaches its limit, or null when it has fewer rows. */
  limitSyncedAt: number | null;
}

@Injectable()
export class MysqlSyncRepository implements SyncRepository {
  constructor(@Inject(KNEX) private readonly knex: Knex) {}

  runInOwnerTransaction<Result>(ownerId: string, callback: OwnerTransactionCallback<Result>): Promise<Result> {
    return this.knex.transaction(async (transaction) => {
      const repository = new MysqlSyncRepository(transaction);
      return callback(repository, await repository.selectSyncState(ownerId).forUpdate());
    });
  }

  async findSyncState(ownerId: string): Promise<SyncState | undefined> {
    return this.selectSyncState(ownerId);
  }

  async updateLastSyncedAt(ownerId: string, lastSyncedAt: number): Promise<void> {
    await this.knex('users').where({ id: ownerId }).update({ last_synced_at: lastSyncedAt });
  }

  findRecords(ownerId: string, recordType: RecordType, ids: string[]): Promise<SyncRecord[]> {
    return this.selectRecords(ownerId, recordType, (query) => query.whereIn('id', ids));
  }

  async upsertRecords(ownerId: string, recordType: RecordType, writes: RecordWrite[]): Promise<void> {
    const table = recordTables[recordType];
    const columnNames = ['synced_at', ...table.columnNames];
    const assignments = columnNames.filter((name) => name !== 'id').map((name) => `\`${name}\` = incoming.${name}`);
    // The driver expands one nested array much faster than Knex's insert builder binds each value.
    const rows = writes.map(({ record, syncedAt }) => [ownerId, syncedAt, ...table.toRow(record)]);
    await this.knex.raw(
      `insert into ?? (owner_id, ??) values ? as incoming on duplicate key update ${assignments.join()}`,
      [table.name, columnNames, rows] as Knex.RawBinding[],
    );
  }

  readChangePage(ownerId: string, since: number, limitPerType: number): Promise<ChangePage> {
    return this.knex.transaction(
      (transaction) => new MysqlSyncRepository(transaction).selectChangePage(ownerId, since, limitPerType),
      { isolationLevel: 'repeatable read' },
    );
  }

  async getEpoch(): Promise<string> {
    const { epoch } = await this.knex('sync_epoch').first<{ epoch: string }>('epoch');
    return epoch;
  }

  async updateEpoch(epoch: string): Promise<void> {
    await this.knex('sync_epoch').update({ epoch });
  }

  /** The epoch is a subquery because FOR UPDATE would lock a joined row, and so serialize all owners. */
  private selectSyncState(ownerId: string) {
    return this.knex('users')
      .where({ id: ownerId })
      .first<SyncState | undefined>(
        'last_synced_at as lastSyncedAt',
        this.knex('sync_epoch').select('epoch').as('epoch'),
      );
  }

  private async selectChangePage(ownerId: string, since: number, limitPerType: number): Promise<ChangePage> {
    const bindings = { ownerId, since, offset: limitPerType - 1 };
    const [ranges] = await this.knex.raw<[TableRange[]]>(TABLE_RANGES_SQL, bindings);
    const latestSyncedAt = Math.max(since, ...ranges.map((range) => range.maxSyncedAt));
    const maxSyncedAt = Math.min(latestSyncedAt, ...ranges.flatMap((range) => range.limitSyncedAt ?? []));

    // Queued together, so that MySQL runs the next query while the previous rows are converted.
    const changesByTable = await Promise.all(
      ranges
        .filter((range) => range.minSyncedAt <= maxSyncedAt)
        .map(async ({ typeIndex }): Promise<Change[]> => {
          const recordType = recordTypes[typeIndex];
          const records = await this.selectRecords(ownerId, recordType, (query) =>
            query.whereBetween('synced_at', [since + 1, maxSyncedAt]).orderBy('synced_at'),
          );
          return records.map((record) => ({ recordType, record }));
        }),
    );
    return { changes: changesByTable.flat(), maxSyncedAt };
  }

  private async selectRecords(
    ownerId: string,
    recordType: RecordType,
    addConditions: (query: Knex.QueryBuilder) => Knex.QueryBuilder,
  ): Promise<SyncRecord[]> {
    const table = recordTables[recordType];
    const query = this.knex(table.name).select(table.columnNames).where({ owner_id: ownerId });
    const rows: unknown[][] = await addConditions(query).options({ rowsAsArray: true, dateStrings: true });
    return rows.map((row) => table.toRecord(ownerId, row));
  }
}
