import type { Knex } from 'knex';

const SILO_ID_TYPE = 'varchar(64) character set ascii collate ascii_bin';

export async function up(knex: Knex): Promise<void> {
  await knex.schema.createTable('quotes', (table) => {
    table.charset('utf8mb4');
    table.string('commodity', 20).notNullable();
    table.string('contract_month', 7).notNullable();
    table.decimal('price', 7, 2).notNullable();
    table.datetime('source_timestamp', { precision: 3 }).notNullable();
    table.boolean('is_sample').notNullable();
    table.primary(['commodity', 'contract_month']);
  });

  await knex.schema.createTable('silos', (table) => {
    table.charset('utf8mb4');
    table.specificType('id', SILO_ID_TYPE).notNullable().primary();
    table.string('name', 100).notNullable();
    table.string('region', 100).notNullable();
  });

  await knex.schema.createTable('silo_basis', (table) => {
    table.charset('utf8mb4');
    table.specificType('silo_id', SILO_ID_TYPE).notNullable().references('silos.id').onDelete('CASCADE');
    table.string('commodity', 20).notNullable();
    table.date('effective_date').notNullable();
    table.decimal('basis', 7, 2).notNullable();
    table.primary(['silo_id', 'commodity', 'effective_date']);
  });

  await knex.schema.createTable('market_state', (table) => {
    table.charset('utf8mb4');
    table.comment('One row, locked by every market data writer');
    table.tinyint('id').notNullable().primary();
    table.datetime('feed_polled_at', { precision: 3 }).notNullable();
  });
  await knex('market_state').insert({ id: 1, feed_polled_at: new Date(0) });
}

export async function down(knex: Knex): Promise<void> {
  await knex.schema.dropTable('market_state').dropTable('silo_basis').dropTable('silos').dropTable('quotes');
}
