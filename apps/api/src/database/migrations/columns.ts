import type { Knex } from 'knex';

// Released migrations call these functions, so their output must never change.

export function addIdColumn(table: Knex.CreateTableBuilder, columnName: string): Knex.ColumnBuilder {
  return table.specificType(columnName, 'char(36) character set ascii collate ascii_bin');
}

/** The cascade is what removes a table's rows when their account is deleted. */
export function addOwnerColumn(table: Knex.CreateTableBuilder): void {
  addIdColumn(table, 'owner_id').notNullable().references('users.id').onDelete('CASCADE');
}

/** Creates the table of a synced record type. Its upsert fires on any unique key, so `addColumns` must add none. */
export async function createRecordTable(
  knex: Knex,
  tableName: string,
  addColumns: (table: Knex.CreateTableBuilder) => void,
): Promise<void> {
  await knex.schema.createTable(tableName, (table) => {
    table.charset('utf8mb4');
    addOwnerColumn(table);
    addIdColumn(table, 'id').notNullable();
    table.datetime('created_at', { precision: 3 }).notNullable();
    table.datetime('updated_at', { precision: 3 }).notNullable();
    table.boolean('deleted').notNullable();
    table.bigInteger('synced_at').notNullable().comment('Unix time in microseconds');
    addColumns(table);
    table.primary(['owner_id', 'id']);
    table.index(['owner_id', 'synced_at'], 'owner_synced_at');
  });
}
