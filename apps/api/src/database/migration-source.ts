import type { Knex } from 'knex';
import * as createAccountTables from './migrations/001-create-account-tables.js';
import * as createRecordTables from './migrations/002-create-record-tables.js';
import * as createMarketTables from './migrations/003-create-market-tables.js';
import * as insertStarterSilos from './migrations/004-insert-starter-silos.js';

/** In order of execution. Databases store these names, so a released entry is never renamed or edited. */
const migrationsByName: Record<string, Knex.Migration> = {
  '001-create-account-tables': createAccountTables,
  '002-create-record-tables': createRecordTables,
  '003-create-market-tables': createMarketTables,
  '004-insert-starter-silos': insertStarterSilos,
};

const migrationSource: Knex.MigrationSource<string> = {
  getMigrations: async () => Object.keys(migrationsByName),
  getMigrationName: (name) => name,
  getMigration: async (name) => migrationsByName[name],
};

/** Applies the pending migrations and returns their names. */
export async function migrateDatabase(knex: Knex): Promise<string[]> {
  const [, appliedNames]: [number, string[]] = await knex.migrate.latest({ migrationSource });
  return appliedNames;
}
