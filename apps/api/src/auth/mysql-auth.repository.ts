import { Inject, Injectable } from '@nestjs/common';
import type { Knex } from 'knex';
import { toColumnAliases, toRow } from '../database/column-names.js';
import { tryInsert } from '../database/database-errors.js';
import { KNEX } from '../database/knex.js';
import type {
  AuthRepository,
  StoredAccessToken,
  StoredSession,
  User,
  UserKey,
  UserTransactionCallback,
} from './auth.repository.js';

const userColumns = toColumnAliases<User>([
  'id',
  'email',
  'passwordHash',
  'recoveryCodeHash',
  'providerIssuer',
  'providerSubject',
  'failedAttemptCount',
  'failedAttemptsExpireAt',
]);
const sessionColumns = toColumnAliases<StoredSession>(['id', 'ownerId', 'refreshTokenHash', 'expiresAt']);
const accessTokenColumns = toColumnAliases<StoredAccessToken>(['tokenHash', 'ownerId', 'sessionId', 'expiresAt']);

@Injectable()
export class MysqlAuthRepository implements AuthRepository {
  constructor(@Inject(KNEX) private readonly knex: Knex) {}

  runInUserTransaction<Result>(key: UserKey, callback: UserTransactionCallback<Result>): Promise<Result> {
    return this.knex.transaction(async (transaction) => {
      const user = await transaction('users').where(toRow(key)).forUpdate().first<User | undefined>(userColumns);
      return callback(new MysqlAuthRepository(transaction), user);
    });
  }

  insertUser(user: User): Promise<boolean> {
    return tryInsert(this.knex('users').insert(toRow(user)));
  }

  async findUser(key: UserKey): Promise<User | undefined> {
    return this.knex('users').where(toRow(key)).first<User | undefined>(userColumns);
  }

  async updateUser(userId: string, changes: Partial<User>): Promise<void> {
    await this.knex('users').where({ id: userId }).update(toRow(changes));
  }

  async deleteUser(userId: string): Promise<void> {
    await this.knex('users').where({ id: userId }).delete();
  }

  async insertSession(session: StoredSession): Promise<void> {
    await this.knex('sessions').insert(toRow(session));
  }

  async findSession(refreshTokenHash: string): Promise<StoredSession | undefined> {
    return this.knex('sessions')
      .where({ refresh_token_hash: refreshTokenHash })
      .first<StoredSession | undefined>(sessionColumns);
  }

  async updateSessionExpiry(sessionId: string, expiresAt: Date): Promise<boolean> {
    const matchedRowCount = await this.knex('sessions').where({ id: sessionId }).update({ expires_at: expiresAt });
    return matchedRowCount > 0;
  }

  async deleteSession(refreshTokenHash: string): Promise<void> {
    await this.knex('sessions').where({ refresh_token_hash: refreshTokenHash }).delete();
  }

  async deleteUserSessions(userId: string, exceptSessionId = ''): Promise<void> {
    await this.knex('sessions').where({ owner_id: userId }).whereNot({ id: exceptSessionId }).delete();
  }

  async deleteAllSessions(): Promise<void> {
    await this.knex('sessions').delete();
  }

  async insertAccessToken(accessToken: StoredAccessToken): Promise<void> {
    await this.knex('access_tokens').insert(toRow(accessToken));
  }

  async findAccessToken(tokenHash: string): Promise<StoredAccessToken | undefined> {
    return this.knex('access_tokens')
      .where({ token_hash: tokenHash })
      .first<StoredAccessToken | undefined>(accessTokenColumns);
  }

  insertUsedNonce(nonceHash: string, expiresAt: Date): Promise<boolean> {
    return tryInsert(this.knex('used_nonces').insert({ nonce_hash: nonceHash, expires_at: expiresAt }));
  }

  async deleteExpiredRows(now: Date): Promise<void> {
    for (const tableName of ['access_tokens', 'sessions', 'used_nonces']) {
      await this.knex(tableName).where('expires_at', '<=', now).delete();
    }
  }
}
