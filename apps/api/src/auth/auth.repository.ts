export interface User {
  id: string;
  email: string | null;
  passwordHash: string | null;
  recoveryCodeHash: string | null;
  providerIssuer: string | null;
  providerSubject: string | null;
  failedAttemptCount: number;
  failedAttemptsExpireAt: Date | null;
}

export type UserKey = { id: string } | { email: string } | { providerIssuer: string; providerSubject: string };

export interface StoredSession {
  id: string;
  ownerId: string;
  refreshTokenHash: string;
  expiresAt: Date;
}

export interface StoredAccessToken {
  tokenHash: string;
  ownerId: string;
  sessionId: string;
  expiresAt: Date;
}

export type UserTransactionCallback<Result> = (transaction: AuthRepository, user: User | undefined) => Promise<Result>;

export abstract class AuthRepository {
  /** Locks the user's row, and commits the writes made through `transaction` unless `callback` throws. */
  abstract runInUserTransaction<Result>(key: UserKey, callback: UserTransactionCallback<Result>): Promise<Result>;

  /** Resolves to false when the id, email or provider identity exists. */
  abstract insertUser(user: User): Promise<boolean>;
  abstract findUser(key: UserKey): Promise<User | undefined>;
  abstract updateUser(userId: string, changes: Partial<User>): Promise<void>;
  /** Also deletes every row that the user owns. */
  abstract deleteUser(userId: string): Promise<void>;

  abstract insertSession(session: StoredSession): Promise<void>;
  abstract findSession(refreshTokenHash: string): Promise<StoredSession | undefined>;
  /** Resolves to false when the session does not exist. */
  abstract updateSessionExpiry(sessionId: string, expiresAt: Date): Promise<boolean>;
  /** Deleting a session, by any of these methods, also deletes its access tokens. */
  abstract deleteSession(refreshTokenHash: string): Promise<void>;
  abstract deleteUserSessions(userId: string, exceptSessionId?: string): Promise<void>;
  abstract deleteAllSessions(): Promise<void>;

  abstract insertAccessToken(accessToken: StoredAccessToken): Promise<void>;
  abstract findAccessToken(tokenHash: string): Promise<StoredAccessToken | undefined>;

  /** Resolves to false when `nonceHash` exists. */
  abstract insertUsedNonce(nonceHash: string, expiresAt: Date): Promise<boolean>;

  /** Deletes the sessions, access tokens and used nonces with `expiresAt <= now`. */
  abstract deleteExpiredRows(now: Date): Promise<void>;
}
