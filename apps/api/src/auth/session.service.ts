import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { ApiError } from '../common/api-error.js';
import { DAY_MS, getDateAfter, HOUR_MS } from '../common/durations.js';
import { AuthRepository } from './auth.repository.js';
import type { RefreshResponse, Session } from './auth.schemas.js';
import { generateToken, hashToken } from './secrets.js';

const ACCESS_TOKEN_LIFETIME_MS = HOUR_MS;
const SESSION_IDLE_TIMEOUT_MS = 180 * DAY_MS;

/** The authenticated caller of a request. */
export interface Principal {
  userId: string;
  sessionId: string;
}

function createSessionExpiredError(): ApiError {
  return new ApiError('session_expired', 'refreshToken is unknown, revoked or expired');
}

@Injectable()
export class SessionService {
  constructor(private readonly repository: AuthRepository) {}

  /** `transaction` must hold the user's lock, so that a concurrent password change cannot miss the new session. */
  async createSession(transaction: AuthRepository, userId: string): Promise<Session> {
    const sessionId = randomUUID();
    const refreshToken = generateToken();
    await transaction.insertSession({
      id: sessionId,
      ownerId: userId,
      refreshTokenHash: hashToken(refreshToken),
      expiresAt: getDateAfter(SESSION_IDLE_TIMEOUT_MS),
    });
    const accessToken = await this.createAccessToken(transaction, { userId, sessionId });
    return { userId, accessToken, refreshToken };
  }

  async authenticateToken(accessToken: string): Promise<Principal> {
    const storedToken = await this.repository.findAccessToken(hashToken(accessToken));
    if (!storedToken || storedToken.expiresAt <= new Date()) {
      throw new ApiError('unauthorized', 'accessToken is unknown, revoked or expired');
    }
    return { userId: storedToken.ownerId, sessionId: storedToken.sessionId };
  }

  /** Earlier tokens stay valid, so a lost or reordered response signs nobody out. */
  async refreshSession(refreshToken: string): Promise<RefreshResponse> {
    const session = await this.repository.findSession(hashToken(refreshToken));
    if (!session || session.expiresAt <= new Date()) throw createSessionExpiredError();

    const { id: sessionId, ownerId: userId } = session;
    return this.repository.runInUserTransaction({ id: userId }, async (transaction) => {
      const isExtended = await transaction.updateSessionExpiry(sessionId, getDateAfter(SESSION_IDLE_TIMEOUT_MS));
      if (!isExtended) throw createSessionExpiredError();
      return { accessToken: await this.createAccessToken(transaction, { userId, sessionId }) };
    });
  }

  revokeSession(refreshToken: string): Promise<void> {
    return this.repository.deleteSession(hashToken(refreshToken));
  }

  revokeAllSessions(): Promise<void> {
    return this.repository.deleteAllSessions();
  }

  @Interval(HOUR_MS)
  deleteExpiredRows(): Promise<void> {
    return this.repository.deleteExpiredRows(new Date());
  }

  private async createAccessToken(transaction: AuthRepository, { userId, sessionId }: Principal): Promise<string> {
    const accessToken = generateToken();
    await transaction.insertAccessToken({
      tokenHash: hashToken(accessToken),
      ownerId: userId,
      sessionId,
      expiresAt: getDateAfter(ACCESS_TOKEN_LIFETIME_MS),
    });
    return accessToken;
  }
}
