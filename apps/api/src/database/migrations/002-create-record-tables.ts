import { randomUUID } from 'node:crypto';
import type { Knex } from 'knex';
import { addIdColumn, createRecordTable } from './columns.js';

function addSiloColumns(table: Knex.CreateTableBuilder): void {
  table.string('silo_id', 64);
  table.string('silo_text', 100);
}

const columnBuildersByTableName: Record<string, (table: Knex.CreateTableBuilder) => void> = {
  settings_records: (table) => {
    table.string('language', 8).notNullable();
    addIdColumn(table, 'active_season_id');
  },
  farm_records: (table) => {
    table.string('name', 100).notNullable();
    table.string('province', 100);
    table.string('notes', 2000);
  },
  season_records: (table) => {
    table.string('label', 40).notNullable();
    table.date('start_date').notNullable();
    table.date('end_date').notNullable();
  },
  field_records: (table) => {
    addIdColumn(table, 'farm_id').notNullable();
    table.string('name', 100).notNullable();
    table.decimal('hectares', 10, 4).notNullable();
  },
  farm_input_price_records: (table) => {
    addIdColumn(table, 'season_id').notNullable();
    table.string('name', 100).notNullable();
    table.string('category', 32).notNullable();
    table.string('unit', 20).notNullable();
    table.decimal('pack_size', 12, 4).notNullable();
    table.decimal('price', 11, 4).notNullable();
  },
  overhead_cost_records: (table) => {
    addIdColumn(table, 'season_id').notNullable();
    table.string('label', 100).notNullable();
    table.decimal('amount', 12, 2).notNullable();
  },
  crop_plan_records: (table) => {
    addIdColumn(table, 'farm_id').notNullable();
    addIdColumn(table, 'season_id').notNullable();
    addIdColumn(table, 'field_id');
    table.string('field_name', 100).notNullable();
    table.string('crop', 32).notNullable();
    table.string('crop_label', 100);
    table.decimal('hectares', 10, 4).notNullable();
    table.decimal('yield_expected', 5, 3).notNullable();
    table.decimal('yield_pessimistic', 5, 3).notNullable();
    table.decimal('yield_optimistic', 5, 3).notNullable();
    addSiloColumns(table);
    table.decimal('plan_price', 7, 2);
    table.string('plan_price_source', 32).notNullable();
    table.datetime('plan_price_set_at', { precision: 3 });
    table.string('plan_price_contract_month', 7);
  },
  budget_records: (table) => {
    addIdColumn(table, 'crop_plan_id').notNullable();
    table.string('mode', 32).notNullable();
    table.decimal('combined_per_ha', 9, 2);
  },
  cost_line_records: (table) => {
    addIdColumn(table, 'budget_id').notNullable();
    table.string('category', 32).notNullable();
    table.string('label', 100).notNullable();
    table.string('entry', 32).notNullable();
    table.decimal('per_ha', 9, 2);
    table.decimal('qty_per_ha', 12, 4);
    table.string('unit', 20);
    table.decimal('unit_price', 11, 4);
    table.decimal('pack_size', 12, 4);
    addIdColumn(table, 'input_price_id');
    table.decimal('per_tonne', 7, 2);
    table.decimal('revenue_percent', 6, 3);
    table.decimal('annual_interest_percent', 6, 3);
    table.decimal('interest_month_count', 3, 1);
  },
  contract_records: (table) => {
    addIdColumn(table, 'season_id').notNullable();
    table.string('crop', 32).notNullable();
    table.string('crop_label', 100);
    addIdColumn(table, 'crop_plan_id');
    table.boolean('applies_to_crop');
    table.string('reference', 60).notNullable();
    table.string('buyer', 100);
    table.decimal('tonnes', 10, 3).notNullable();
    table.decimal('locked_price', 7, 2).notNullable();
    addSiloColumns(table);
    table.string('delivery_month', 7).notNullable();
  },
  custom_silo_basis_records: (table) => {
    addSiloColumns(table);
    table.string('commodity', 32).notNullable();
    table.string('crop_label', 100);
    table.decimal('basis', 7, 2);
    table.decimal('handling', 7, 2);
    table.decimal('transport', 7, 2);
  },
  rainfall_records: (table) => {
    addIdColumn(table, 'farm_id').notNullable();
    table.date('date').notNullable();
    table.decimal('mm', 4, 1).notNullable();
    table.string('note', 500);
  },
};

export async function up(knex: Knex): Promise<void> {
  for (const [tableName, addColumns] of Object.entries(columnBuildersByTableName)) {
    await createRecordTable(knex, tableName, addColumns);
  }
  await knex.schema.createTable('sync_epoch', (table) => {
    table.charset('utf8mb4');
    addIdColumn(table, 'epoch').notNullable().primary();
  });
  await knex('sync_epoch').insert({ epoch: randomUUID() });
}

export async function down(knex: Knex): Promise<void> {
  for (const tableName of ['sync_epoch', ...Object.keys(columnBuildersByTableName)]) {
    await knex.schema.dropTable(tableName);
  }
}
