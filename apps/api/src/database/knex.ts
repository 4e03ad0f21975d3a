import { Logger } from '@nestjs/common';
import knex, { type Knex } from 'knex';
import type { Connection, ConnectionOptions } from 'mysql2';

/** Injection token of the `Knex` instance. */
export const KNEX = Symbol('KNEX');

// sql_mode is explicit because a server-wide NO_BACKSLASH_ESCAPES would defeat the driver's escaping.
const SESSION_SETUP_SQL =
  "SET time_zone = '+00:00', sql_mode = 'TRADITIONAL,ONLY_FULL_GROUP_BY', transaction_isolation = 'READ-COMMITTED'";

export function createKnex(databaseUrl: string): Knex {
  const logger = new Logger('Knex');
  const connectionOptions: ConnectionOptions = {
    uri: databaseUrl,
    charset: 'utf8mb4',
    timezone: 'Z',
    dateStrings: ['DATE'],
    decimalNumbers: true,
    connectTimeout: 5000,
  };
  return knex({
    client: 'mysql2',
    // Knex's declaration lacks the array form of dateStrings.
    connection: connectionOptions as Knex.MySql2ConnectionConfig,
    pool: {
      min: 0,
      max: 10,
      afterCreate: (connection: Connection, done: (error: Error | null) => void) =>
        connection.query(SESSION_SETUP_SQL, done),
    },
    // Shorter than the app's 15 s request timeout, so that an overloaded API still answers 503.
    acquireConnectionTimeout: 10_000,
    // Keeps bound values out of error messages.
    compileSqlOnError: false,
    log: { warn: (message) => logger.warn(message), error: (message) => logger.error(message) },
  });
}
