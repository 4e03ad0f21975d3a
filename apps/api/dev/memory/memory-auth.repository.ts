import { Injectable } from '@nestjs/common';
import type {
  AuthRepository,
  StoredAccessToken,
  StoredSession,
  User,
  UserKey,
  UserTransactionCallback,
} from '../../src/auth/auth.repository.js';
import { MemoryDatabase } from './memory-database.js';

@Injectable()
export class MemoryAuthRepository implements AuthRepository {
  private readonly state: MemoryDatabase['state'];

  constructor(private readonly database: MemoryDatabase) {
    this.state = database.state;
  }

  runInUserTransaction<Result>(key: UserKey, callback: UserTransactionCallback<Result>): Promise<Result> {
    return this.database.runInTransaction((transaction) =>
      callback(new MemoryAuthRepository(transaction), this.matchUser(key)),
    );
  }

  async insertUser(user: User): Promise<boolean> {
    const { id, email, providerIssuer, providerSubject } = user;
    if ([{ id }, { email }, { providerIssuer, providerSubject }].some((key) => this.matchUser(key))) return false;
    this.database.setRow(this.state.users, id, user);
    return true;
  }

  async findUser(key: UserKey): Promise<User | undefined> {
    return this.matchUser(key);
  }

  async updateUser(userId: string, changes: Partial<User>): Promise<void> {
    const user = this.state.users.get(userId);
    if (user) this.database.setRow(this.state.users, userId, { ...user, ...changes });
  }

  async deleteUser(userId: string): Promise<void> {
    this.database.deleteRows(this.state.users, ({ id }) => id === userId);
    this.database.deleteRows(this.state.lastSyncedAtByOwnerId, (_lastSyncedAt, ownerId) => ownerId === userId);
    this.database.deleteRows(this.state.records, ({ ownerId }) => ownerId === userId);
    this.deleteSessions(({ ownerId }) => ownerId === userId);
  }

  async insertSession(session: StoredSession): Promise<void> {
    this.database.setRow(this.state.sessions, session.id, session);
  }

  async findSession(refreshTokenHash: string): Promise<StoredSession | undefined> {
    return [...this.state.sessions.values()].find((session) => session.refreshTokenHash === refreshTokenHash);
  }

  async updateSessionExpiry(sessionId: string, expiresAt: Date): Promise<boolean> {
    const session = this.state.sessions.get(sessionId);
    if (session) this.database.setRow(this.state.sessions, sessionId, { ...session, expiresAt });
    return session !== undefined;
  }

  async deleteSession(refreshTokenHash: string): Promise<void> {
    this.deleteSessions((session) => session.refreshTokenHash === refreshTokenHash);
  }

  async deleteUserSessions(userId: string, exceptSessionId?: string): Promise<void> {
    this.deleteSessions(({ id, ownerId }) => ownerId === userId && id !== exceptSessionId);
  }

  async deleteAllSessions(): Promise<void> {
    this.deleteSessions(() => true);
  }

  async insertAccessToken(accessToken: StoredAccessToken): Promise<void> {
    this.database.setRow(this.state.accessTokens, accessToken.tokenHash, accessToken);
  }

  async findAccessToken(tokenHash: string): Promise<StoredAccessToken | undefined> {
    return this.state.accessTokens.get(tokenHash);
  }

  async insertUsedNonce(nonceHash: string, expiresAt: Date): Promise<boolean> {
    if (this.state.usedNonces.has(nonceHash)) return false;
    this.database.setRow(this.state.usedNonces, nonceHash, { expiresAt });
    return true;
  }

  async deleteExpiredRows(now: Date): Promise<void> {
    const isExpired = ({ expiresAt }: { expiresAt: Date }) => expiresAt <= now;
    this.deleteSessions(isExpired);
    this.database.deleteRows(this.state.accessTokens, isExpired);
    this.database.deleteRows(this.state.usedNonces, isExpired);
  }

  /** As in SQL, null matches nothing. */
  private matchUser(fields: Partial<User>): User | undefined {
    const fieldNames = Object.keys(fields) as (keyof User)[];
    return [...this.state.users.values()].find((user) =>
      fieldNames.every((name) => user[name] !== null && user[name] === fields[name]),
    );
  }

  private deleteSessions(isMatch: (session: StoredSession) => boolean): void {
    this.database.deleteRows(this.state.sessions, isMatch);
    this.database.deleteRows(this.state.accessTokens, ({ sessionId }) => !this.state.sessions.has(sessionId));
  }
}
