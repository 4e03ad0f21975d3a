import { Injectable } from '@nestjs/common';
import { AuthRepository, type User } from '../auth/auth.repository.js';
import { PasswordService } from '../auth/password.service.js';
import { generateRecoveryCode, hashPassword, hashRecoveryCode } from '../auth/secrets.js';
import type { Principal } from '../auth/session.service.js';
import { createDeletedUserError } from '../auth/user.js';
import { ApiError } from '../common/api-error.js';
import type { Account, ChangePasswordRequest } from './account.schemas.js';

async function replaceRecoveryCode(repository: AuthRepository, user: User): Promise<string> {
  const recoveryCode = generateRecoveryCode();
  await repository.updateUser(user.id, { recoveryCodeHash: hashRecoveryCode(recoveryCode) });
  return recoveryCode;
}

@Injectable()
export class AccountService {
  constructor(
    private readonly repository: AuthRepository,
    private readonly passwordService: PasswordService,
  ) {}

  async getAccount(userId: string): Promise<Account> {
    const user = await this.repository.findUser({ id: userId });
    if (!user) throw createDeletedUserError();
    return {
      email: user.email,
      hasPassword: user.passwordHash !== null,
      hasRecoveryCode: user.recoveryCodeHash !== null,
    };
  }

  /** Revokes every session except the caller's. */
  changePassword({ userId, sessionId }: Principal, request: ChangePasswordRequest): Promise<void> {
    return this.runWithCurrentPassword(userId, request.currentPassword, async (transaction) => {
      await transaction.updateUser(userId, { passwordHash: await hashPassword(request.newPassword) });
      await transaction.deleteUserSessions(userId, sessionId);
    });
  }

  /** Requires the password because the code can replace it: an unlocked phone alone must not take the account over. */
  createRecoveryCode(userId: string, currentPassword: string): Promise<string> {
    return this.runWithCurrentPassword(userId, currentPassword, replaceRecoveryCode);
  }

  async createRecoveryCodeAsOperator(email: string): Promise<string> {
    const user = await this.repository.findUser({ email });
    if (!user) throw new ApiError('not_found', `No account has the email ${email}`);
    return replaceRecoveryCode(this.repository, user);
  }

  deleteAccount(userId: string): Promise<void> {
    return this.repository.deleteUser(userId);
  }

  private async runWithCurrentPassword<Result>(
    userId: string,
    password: string,
    callback: (transaction: AuthRepository, user: User) => Promise<Result>,
  ): Promise<Result> {
    const { hasPassword } = await this.getAccount(userId);
    if (!hasPassword) throw new ApiError('password_not_set', 'The account signs in through a provider');
    const mismatchError = new ApiError('wrong_password', 'currentPassword does not match');
    return this.passwordService.runWithVerifiedPassword({ userKey: { id: userId }, password, mismatchError }, callback);
  }
}
