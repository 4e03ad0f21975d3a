import type { Knex } from 'knex';
import { addIdColumn, addOwnerColumn } from './columns.js';

const SHA256_HEX_TYPE = 'char(64) character set ascii collate ascii_bin';

export async function up(knex: Knex): Promise<void> {
  await knex.schema.createTable('users', (table) => {
    table.charset('utf8mb4');
    // OpenID Connect subjects are compared byte for byte.
    table.collate('utf8mb4_0900_bin');
    addIdColumn(table, 'id').notNullable().primary();
    table.string('email', 254).unique();
    table.string('password_hash', 255);
    table.specificType('recovery_code_hash', SHA256_HEX_TYPE);
    table.string('provider_issuer', 255);
    table.string('provider_subject', 255);
    table.integer('failed_attempt_count').notNullable();
    table.datetime('failed_attempts_expire_at', { precision: 3 });
    table.json('last_synced_at_by_type').notNullable().defaultTo({}).comment('Unix times in microseconds');
    table.datetime('created_at', { precision: 3 }).notNullable().defaultTo(knex.fn.now(3));
    table.unique(['provider_issuer', 'provider_subject']);
  });

  await knex.schema.createTable('sessions', (table) => {
    table.charset('utf8mb4');
    addIdColumn(table, 'id').notNullable().primary();
    addOwnerColumn(table);
    table.specificType('refresh_token_hash', SHA256_HEX_TYPE).notNullable().unique();
    table.datetime('expires_at', { precision: 3 }).notNullable().index();
  });

  await knex.schema.createTable('access_tokens', (table) => {
    table.charset('utf8mb4');
    table.specificType('token_hash', SHA256_HEX_TYPE).notNullable().primary();
    addOwnerColumn(table);
    addIdColumn(table, 'session_id').notNullable().references('sessions.id').onDelete('CASCADE');
    table.datetime('expires_at', { precision: 3 }).notNullable().index();
  });

  await knex.schema.createTable('used_nonces', (table) => {
    table.charset('utf8mb4');
    table.specificType('nonce_hash', SHA256_HEX_TYPE).notNullable().primary();
    table.datetime('expires_at', { precision: 3 }).notNullable().index();
  });
}

export async function down(knex: Knex): Promise<void> {
  await knex.schema.dropTable('used_nonces').dropTable('access_tokens').dropTable('sessions').dropTable('users');
}
