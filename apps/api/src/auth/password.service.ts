import { Injectable } from '@nestjs/common';
import { ApiError } from '../common/api-error.js';
import { getDateAfter, MINUTE_MS } from '../common/durations.js';
import { AuthRepository, type User, type UserKey } from './auth.repository.js';
import type { Credentials, RecoverRequest, Session } from './auth.schemas.js';
import { hashPassword, hashRecoveryCode, verifyPassword } from './secrets.js';
import { SessionService } from './session.service.js';
import { buildUser, createEmailTakenError, NO_FAILED_ATTEMPTS } from './user.js';

const MAX_FAILED_ATTEMPT_COUNT = 10;
const FAILED_ATTEMPT_LIFETIME_MS = 15 * MINUTE_MS;

interface PasswordAttempt {
  userKey: UserKey;
  password: string;
  mismatchError: ApiError;
}

function countRecentFailures({ failedAttemptCount, failedAttemptsExpireAt }: User): number {
  return failedAttemptsExpireAt && failedAttemptsExpireAt > new Date() ? failedAttemptCount : 0;
}

@Injectable()
export class PasswordService {
  constructor(
    private readonly repository: AuthRepository,
    private readonly sessionService: SessionService,
  ) {}

  async signUp({ email, password }: Credentials): Promise<Session> {
    const user = buildUser({ email, passwordHash: await hashPassword(password) });
    return this.repository.runInUserTransaction({ id: user.id }, async (transaction) => {
      if (!(await transaction.insertUser(user))) throw createEmailTakenError();
      return this.sessionService.createSession(transaction, user.id);
    });
  }

  signIn({ email, password }: Credentials): Promise<Session> {
    const mismatchError = new ApiError('invalid_credentials', 'email and password match no account');
    return this.runWithVerifiedPassword({ userKey: { email }, password, mismatchError }, (transaction, user) =>
      this.sessionService.createSession(transaction, user.id),
    );
  }

  /** Exempt from the failed-attempt limit: the code is unguessable, and a locked-out farmer needs it most. */
  recoverAccount({ email, recoveryCode, newPassword }: RecoverRequest): Promise<Session> {
    return this.repository.runInUserTransaction({ email }, async (transaction, user) => {
      if (user?.recoveryCodeHash !== hashRecoveryCode(recoveryCode)) {
        throw new ApiError('invalid_recovery_code', 'email and recoveryCode match no account');
      }
      await transaction.updateUser(user.id, {
        passwordHash: await hashPassword(newPassword),
        recoveryCodeHash: null,
        // The provider identity may be compromised, or may have claimed an email that it does not own.
        providerIssuer: null,
        providerSubject: null,
        ...NO_FAILED_ATTEMPTS,
      });
      await transaction.deleteUserSessions(user.id);
      return this.sessionService.createSession(transaction, user.id);
    });
  }

  /** Verifies the password and runs `callback` under the user's lock, so parallel guesses cannot exceed the limit. */
  async runWithVerifiedPassword<Result>(
    { userKey, password, mismatchError }: PasswordAttempt,
    callback: (transaction: AuthRepository, user: User) => Promise<Result>,
  ): Promise<Result> {
    const success = await this.repository.runInUserTransaction(userKey, async (transaction, user) => {
      const isVerified = user && (await this.verifyAttempt(transaction, user, password));
      return isVerified ? { result: await callback(transaction, user) } : undefined;
    });
    // Thrown after the commit, because a rollback would discard the incremented failedAttemptCount.
    if (!success) throw mismatchError;
    return success.result;
  }

  private async verifyAttempt(transaction: AuthRepository, user: User, password: string): Promise<boolean> {
    const failureCount = countRecentFailures(user);
    if (failureCount >= MAX_FAILED_ATTEMPT_COUNT) {
      throw new ApiError('too_many_attempts', `The account has ${failureCount} recent failed password attempts`);
    }
    const isMatch = user.passwordHash !== null && (await verifyPassword(user.passwordHash, password));
    await transaction.updateUser(
      user.id,
      isMatch
        ? NO_FAILED_ATTEMPTS
        : { failedAttemptCount: failureCount + 1, failedAttemptsExpireAt: getDateAfter(FAILED_ATTEMPT_LIFETIME_MS) },
    );
    return isMatch;
  }
}
