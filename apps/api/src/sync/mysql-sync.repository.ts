import { Inject, Injectable } from '@nestjs/common';
import type { Knex } from 'knex';
import { tryInsert } from '../database/database-errors.js';
import { KNEX } from '../database/knex.js';
import { recordTables } from './record-table.js';
import type { RecordType, SyncRecord } from './record.schemas.js';
import type {
  ChangePage,
  OwnerTransactionCallback,
  PageQuery,
  RecordWrite,
  SyncedAtByType,
  SyncRepository,
  SyncState,
} from './sync.repository.js';
import type { Change } from './sync.schemas.js';

/** Reads the indexes only. A limit over all tables would need a merge, which costs as much as reading the rows. */
function buildTableRangesSql(recordTypes: RecordType[]): string {
  const rangeQueries = recordTypes.map((recordType, typeIndex) => {
    const newRows = `${recordTables[recordType].name} where owner_id = :ownerId and synced_at > :since`;
    return `
      select ${typeIndex} as typeIndex, min(synced_at) as minSyncedAt, max(synced_at) as maxSyncedAt,
        (select synced_at from ${newRows} order by synced_at limit 1 offset :offset) as limitSyncedAt
      from ${newRows} having minSyncedAt is not null`;
  });
  return `${rangeQueries.join(' union all ')} order by typeIndex`;
}

/** The rows of one table that are newer than the cursor. */
interface TableRange {
  typeIndex: number;
  minSyncedAt: number;
  maxSyncedAt: number;
  /** The row at which the table reaches its limit, or null when it has fewer rows. */
  limitSyncedAt: number | null;
}

type Row = unknown[];

function toChanges(ownerId: string, recordType: RecordType, rows: Row[]): Change[] {
  const table = recordTables[recordType];
  return rows.map((row) => ({ recordType, record: table.toRecord(ownerId, row) }));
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

  async updateLastSyncedAt(ownerId: string, lastSyncedAtByType: SyncedAtByType): Promise<void> {
    await this.knex('users')
      .where({ id: ownerId })
      .update({ last_synced_at_by_type: JSON.stringify(lastSyncedAtByType) });
  }

  async findRecords(ownerId: string, recordType: RecordType, ids: string[]): Promise<SyncRecord[]> {
    const rows: Row[] = await this.selectRows(ownerId, recordType).whereIn('id', ids);
    return rows.map((row) => recordTables[recordType].toRecord(ownerId, row));
  }

  insertRecords(ownerId: string, recordType: RecordType, writes: RecordWrite[]): Promise<boolean> {
    return tryInsert(this.insertRows(ownerId, recordType, writes));
  }

  async upsertRecords(ownerId: string, recordType: RecordType, writes: RecordWrite[]): Promise<void> {
    const assignments = ['synced_at', ...recordTables[recordType].columnNames]
      .filter((name) => name !== 'id')
      .map((name) => `\`${name}\` = incoming.${name}`);
    await this.insertRows(ownerId, recordType, writes, `as incoming on duplicate key update ${assignments.join()}`);
  }

  readChangePage(ownerId: string, query: PageQuery): Promise<ChangePage> {
    // One statement reads one snapshot without a transaction.
    if (query.recordTypes.length === 1) return this.selectSingleTypePage(ownerId, query);
    return this.knex.transaction(
      (transaction) => new MysqlSyncRepository(transaction).selectMultiTypePage(ownerId, query),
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
        'last_synced_at_by_type as lastSyncedAtByType',
        this.knex('sync_epoch').select('epoch').as('epoch'),
      );
  }

  private async selectSingleTypePage(ownerId: string, { recordTypes, since, limitPerType }: PageQuery) {
    const [recordType] = recordTypes;
    const rows: Row[] = await this.selectNewRows(ownerId, recordType, since).select('synced_at').limit(limitPerType);
    return { changes: toChanges(ownerId, recordType, rows), maxSyncedAt: Number(rows.at(-1)?.at(-1) ?? since) };
  }

  private async selectMultiTypePage(ownerId: string, { recordTypes, since, limitPerType }: PageQuery) {
    const bindings = { ownerId, since, offset: limitPerType - 1 };
    const [ranges] = await this.knex.raw<[TableRange[]]>(buildTableRangesSql(recordTypes), bindings);
    const latestSyncedAt = Math.max(since, ...ranges.map((range) => range.maxSyncedAt));
    const maxSyncedAt = Math.min(latestSyncedAt, ...ranges.flatMap((range) => range.limitSyncedAt ?? []));

    // Queued together, so that MySQL runs the next query while the previous rows are converted.
    const changesByTable = await Promise.all(
      ranges
        .filter((range) => range.minSyncedAt <= maxSyncedAt)
        .map(async ({ typeIndex }) => {
          const recordType = recordTypes[typeIndex];
          const rows: Row[] = await this.selectNewRows(ownerId, recordType, since).where(
            'synced_at',
            '<=',
            maxSyncedAt,
          );
          return toChanges(ownerId, recordType, rows);
        }),
    );
    return { changes: changesByTable.flat(), maxSyncedAt };
  }

  private selectRows(ownerId: string, recordType: RecordType) {
    const { name, columnNames } = recordTables[recordType];
    return this.knex(name)
      .select(columnNames)
      .where({ owner_id: ownerId })
      .options({ rowsAsArray: true, dateStrings: true });
  }

  private selectNewRows(ownerId: string, recordType: RecordType, since: number) {
    return this.selectRows(ownerId, recordType).where('synced_at', '>', since).orderBy('synced_at');
  }

  /** The driver expands one nested array much faster than Knex's insert builder binds each value. */
  private insertRows(ownerId: string, recordType: RecordType, writes: RecordWrite[], conflictClause = '') {
    const table = recordTables[recordType];
    const rows = writes.map(({ record, syncedAt }) => [ownerId, syncedAt, ...table.toRow(record)]);
    const bindings = [table.name, table.columnNames, rows] as Knex.RawBinding[];
    return this.knex.raw(`insert into ?? (owner_id, synced_at, ??) values ? ${conflictClause}`, bindings);
  }
}
