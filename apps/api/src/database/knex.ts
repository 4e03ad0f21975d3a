import { Logger } from '@nestjs/common';
import knex, { type Knex } from 'knex';
import type { Connection, ConnectionOptions } from 'mysql2';

/** Injection token of the `Knex` instance. */
export const KNEX = Symbol('KNEX');

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

const SESSION_SETTINGS = [
  "time_zone = '+00:00'",
  // A server-wide NO_BACKSLASH_ESCAPES would defeat the driver's escaping.
  "sql_mode = 'TRADITIONAL,ONLY_FULL_GROUP_BY'",
  // Writers hold their user's row lock. Gap locks would only add deadlocks between unrelated users.
  "transaction_isolation = 'READ-COMMITTED'",
  // In seconds. Releases the locks of an API host that vanished without closing its connections.
  'wait_timeout = 120',
  'innodb_lock_wait_timeout = 10',
];

export function getConnectionOptions(databaseUrl: string): ConnectionOptions {
  return {
    uri: databaseUrl,
    charset: 'utf8mb4',
    timezone: 'Z',
    dateStrings: ['DATE'],
    decimalNumbers: true,
    connectTimeout: 5000,
    // Password authentication without TLS fetches MySQL's RSA key, which is safe only when no network is in between.
    allowPublicKeyRetrieval: LOOPBACK_HOSTNAMES.includes(new URL(databaseUrl).hostname),
  };
}

export function createKnex(databaseUrl: string): Knex {
  const logger = new Logger('Knex');
  return knex({
    client: 'mysql2',
    // Knex's declaration lacks the array form of dateStrings.
    connection: getConnectionOptions(databaseUrl) as Knex.MySql2ConnectionConfig,
    pool: {
      min: 0,
      max: 10,
      afterCreate: (connection: Connection, done: (error: Error | null) => void) =>
        connection.query(`SET ${SESSION_SETTINGS.join()}`, done),
    },
    // Shorter than the app's 15 s request timeout, so that an overloaded API still answers 503.
    acquireConnectionTimeout: 10_000,
    // Keeps bound values out of error messages.
    compileSqlOnError: false,
    log: { warn: (message) => logger.warn(message), error: (message) => logger.error(message) },
  });
}
