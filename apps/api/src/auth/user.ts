import { randomUUID } from 'node:crypto';
import { ApiError } from '../common/api-error.js';
import type { User } from './auth.repository.js';

export const NO_FAILED_ATTEMPTS = { failedAttemptCount: 0, failedAttemptsExpireAt: null };

export function buildUser(fields: Partial<User>): User {
  return {
    id: randomUUID(),
    email: null,
    passwordHash: null,
    recoveryCodeHash: null,
    providerIssuer: null,
    providerSubject: null,
    ...NO_FAILED_ATTEMPTS,
    ...fields,
  };
}

/** For a request that was authenticated just before another request deleted its account. */
export function createDeletedUserError(): ApiError {
  return new ApiError('unauthorized', 'The account of accessToken has been deleted');
}

export function createEmailTakenError(): ApiError {
  return new ApiError('email_taken', 'email belongs to an existing account');
}
