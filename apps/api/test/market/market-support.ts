import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Knex } from 'knex';
import { afterAll, beforeEach, onTestFinished } from 'vitest';
import { createKnex } from '../../src/database/knex.js';
import * as insertStarterSilos from '../../src/database/migrations/004-insert-starter-silos.js';
import type { Quote, SiloBasis } from '../../src/market/market.schemas.js';
import { MysqlMarketRepository } from '../../src/market/mysql-market.repository.js';
import { setClock } from '../support/clock.js';
import { TEST_DATABASE_URL } from '../support/test-database.js';

export const NOW = '2026-11-02T10:00:00.000Z';

export function buildQuote(fields: Partial<Quote> = {}): Quote {
  return {
    commodity: 'maize-white',
    contractMonth: '2027-07',
    price: 4150,
    sourceTimestamp: '2026-11-02T09:42:00.000Z',
    ...fields,
  };
}

export function buildSiloBasis(fields: Partial<SiloBasis> = {}): SiloBasis {
  return { siloId: 'bothaville', commodity: 'maize-white', basis: 300, effectiveDate: '2026-10-03', ...fields };
}

async function resetMarketTables(knex: Knex): Promise<void> {
  await knex.transaction(async (transaction) => {
    await transaction('quotes').delete();
    await transaction('silos').delete();
    await transaction('market_state').update({ feed_polled_at: new Date(0) });
    await insertStarterSilos.up(transaction);
  });
}

/** Starts each test of the file at `NOW`, with the market tables as the migrations leave them. */
export function setUpMarketDatabase(): MysqlMarketRepository {
  const knex = createKnex(TEST_DATABASE_URL);
  beforeEach(async () => {
    setClock(NOW);
    await resetMarketTables(knex);
  });
  afterAll(async () => {
    await resetMarketTables(knex);
    await knex.destroy();
  });
  return new MysqlMarketRepository(knex);
}

/** Returns the path of a file that is deleted when the current test ends. */
export async function writeTemporaryFile(content: string | Buffer): Promise<string> {
  const directory = await mkdtemp(join(tmpdir(), 'siloplan-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const filePath = join(directory, 'import.csv');
  await writeFile(filePath, content);
  return filePath;
}

export function writeCsvFile(...lines: string[]): Promise<string> {
  return writeTemporaryFile(lines.join('\n'));
}
