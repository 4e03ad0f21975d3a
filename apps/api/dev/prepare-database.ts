import { createConnection } from 'mysql2/promise';
import { createKnex, getConnectionOptions } from '../src/database/knex.js';
import { migrateDatabase } from '../src/database/migration-source.js';

/** Creates the database of `databaseUrl` if it is missing, and migrates it. `hint` ends the connection error. */
export async function prepareDatabase(databaseUrl: string, hint: string): Promise<void> {
  const serverUrl = new URL(databaseUrl);
  const databaseName = decodeURIComponent(serverUrl.pathname.slice(1));
  serverUrl.pathname = '';

  const serverOptions = getConnectionOptions(serverUrl.href);
  const connection = await createConnection(serverOptions).catch((error: NodeJS.ErrnoException) => {
    throw new Error(`Cannot connect to MySQL at ${serverUrl.host} (${error.code}). ${hint}`);
  });
  const knex = createKnex(databaseUrl);
  try {
    await connection.query('create database if not exists ?? character set utf8mb4', [databaseName]);
    await migrateDatabase(knex);
  } finally {
    await Promise.all([connection.end(), knex.destroy()]);
  }
}
