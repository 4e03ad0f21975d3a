import { describe, expect } from 'vitest';
import { hashRecoveryCode } from '../../src/auth/secrets.js';
import { getError, it } from '../support/fixtures.js';
import { type ApiClient, createUniqueEmail, PASSWORD, runCommand, type TestUser } from '../support/test-api.js';

async function createRecoveryCode(user: TestUser): Promise<string> {
  const { body } = await user.http.post('/account/recovery-code').send({ currentPassword: PASSWORD }).expect(201);
  return body.recoveryCode;
}

function recoverAccount(api: ApiClient, email: string, recoveryCode: string) {
  return api.http.post('/auth/recover').send({ email, recoveryCode, newPassword: 'new-password' });
}

describe('POST /account/recovery-code', () => {
  it('returns four groups of four characters', async ({ user }) => {
    expect(await createRecoveryCode(user)).toMatch(/^[0-9A-Z]{4}(-[0-9A-Z]{4}){3}$/);
  });

  it('sets hasRecoveryCode', async ({ user }) => {
    await createRecoveryCode(user);

    await user.http.get('/account').expect(200, { email: user.email, hasPassword: true, hasRecoveryCode: true });
  });

  it('requires the current password', async ({ user }) => {
    const request = user.http.post('/account/recovery-code').send({ currentPassword: 'wrong-password' });

    expect(await getError(request)).toBe('403 wrong_password');
  });

  it('invalidates the previous code', async ({ api, user }) => {
    const previousCode = await createRecoveryCode(user);
    await createRecoveryCode(user);

    expect(await getError(recoverAccount(api, user.email, previousCode))).toBe('401 invalid_recovery_code');
  });
});

describe('POST /auth/recover', () => {
  it('returns a session of the account', async ({ api, user }) => {
    const { body } = await recoverAccount(api, user.email, await createRecoveryCode(user));

    const { body: account } = await api.createAgent(body.accessToken).get('/account');

    expect(account).toEqual({ email: user.email, hasPassword: true, hasRecoveryCode: false });
  });

  it('replaces the password', async ({ api, user }) => {
    await recoverAccount(api, user.email, await createRecoveryCode(user));

    await api.postLogin(user.email, PASSWORD).expect(401);
    await api.postLogin(user.email, 'new-password').expect(200);
  });

  it('revokes the earlier sessions', async ({ api, user }) => {
    await recoverAccount(api, user.email, await createRecoveryCode(user));

    expect(await getError(api.postRefresh(user.refreshToken))).toBe('401 session_expired');
  });

  it('accepts a code once, even from concurrent requests', async ({ api, user }) => {
    const recoveryCode = await createRecoveryCode(user);

    const responses = await Promise.all([1, 2].map(() => recoverAccount(api, user.email, recoveryCode)));

    expect(responses.map(({ status }) => String(status)).sort()).toEqual(['200', '401']);
  });

  it('accepts a code typed in lower case, with spaces, and with letters for 0 and 1', async ({ api, user }) => {
    await api
      .knex('users')
      .where({ id: user.userId })
      .update('recovery_code_hash', hashRecoveryCode('0A1B-1C2D-3E4F-5G6H'));

    await recoverAccount(api, user.email, ' oalb Ic2d 3e4f5g6h ').expect(200);
  });

  it('unlocks an account that reached the failed attempt limit', async ({ api, user }) => {
    const recoveryCode = await createRecoveryCode(user);
    await Promise.all(Array.from({ length: 10 }, () => api.postLogin(user.email, 'wrong-password')));

    await recoverAccount(api, user.email, recoveryCode).expect(200);

    await api.postLogin(user.email, 'new-password').expect(200);
  });

  it("refuses another account's code", async ({ api, user }) => {
    const otherCode = await createRecoveryCode(await api.signUp());

    expect(await getError(recoverAccount(api, user.email, otherCode))).toBe('401 invalid_recovery_code');
  });

  it('refuses an unknown email', async ({ api }) => {
    expect(await getError(recoverAccount(api, createUniqueEmail(), '-'))).toBe('401 invalid_recovery_code');
  });
});

describe('create-recovery-code command', () => {
  it('prints a code that recovers the account', async ({ api, user }) => {
    const recoveryCode = await runCommand('create-recovery-code', user.email.toUpperCase());

    await recoverAccount(api, user.email, recoveryCode).expect(200);
  });

  it('names an unknown email', async () => {
    await expect(runCommand('create-recovery-code', 'unknown@example.com')).rejects.toThrow(
      'No account has the email unknown@example.com',
    );
  });

  it('prints the usage when the email is missing', async () => {
    await expect(runCommand('create-recovery-code')).rejects.toThrow('create-recovery-code <email>');
  });
});
