import { createRequire } from 'node:module';
import path from 'node:path';

export const API_DIRECTORY = path.resolve(__dirname, '../../../api');

/** Appends `nameSuffix` to the database of TEST_DATABASE_URL, in which the server's tests revoke every session. */
export function getTestDatabaseUrl(nameSuffix: string): string {
  const url = new URL(process.env.TEST_DATABASE_URL || 'mysql://root@127.0.0.1:3306/siloplan_test');
  url.pathname += nameSuffix;
  return url.href;
}

interface Connection {
  query<Row>(sql: string, values?: unknown[]): Promise<[Row[]]>;
  end(): Promise<void>;
}

// The driver is a dependency of the server only.
const mysql: { createConnection(url: string): Promise<Connection> } = createRequire(
  path.join(API_DIRECTORY, 'package.json'),
)('mysql2/promise');

/** Runs `task` in the database of `databaseUrl`, which is created if it is missing. */
async function runInDatabase<Result>(databaseUrl: string, task: (connection: Connection) => Promise<Result>) {
  const serverUrl = new URL(databaseUrl);
  const databaseName = decodeURIComponent(serverUrl.pathname.slice(1));
  serverUrl.pathname = '';
  // A backup holds values in the form that a restore inserts.
  serverUrl.searchParams.set('dateStrings', 'true');
  serverUrl.searchParams.set('jsonStrings', 'true');

  const connection = await mysql.createConnection(serverUrl.href).catch((cause: unknown) => {
    throw new Error(`Cannot connect to MySQL at ${serverUrl.host}. Start it, or set TEST_DATABASE_URL.`, { cause });
  });
  try {
    await connection.query('create database if not exists ?? character set utf8mb4', [databaseName]);
    await connection.query('use ??', [databaseName]);
    return await task(connection);
  } finally {
    await connection.end();
  }
}

export function createDatabase(databaseUrl: string): Promise<void> {
  return runInDatabase(databaseUrl, async () => undefined);
}

type Backup = Map<string, object[]>;

export function backUpDatabase(databaseUrl: string): Promise<Backup> {
  return runInDatabase(databaseUrl, async (connection) => {
    const [tables] = await connection.query<Record<string, string>>('show tables');
    const backup: Backup = new Map();
    for (const tableName of tables.flatMap((table) => Object.values(table))) {
      const [rows] = await connection.query<object>('select * from ??', [tableName]);
      backup.set(tableName, rows);
    }
    return backup;
  });
}

export function restoreDatabase(databaseUrl: string, backup: Backup): Promise<void> {
  return runInDatabase(databaseUrl, async (connection) => {
    await connection.query('set foreign_key_checks = 0');
    for (const [tableName, rows] of backup) {
      await connection.query('delete from ??', [tableName]);
      for (const row of rows) await connection.query('insert into ?? set ?', [tableName, row]);
    }
  });
}
