import { describe, expect } from 'vitest';
import { getError, it } from '../support/fixtures.js';
import { PASSWORD, type TestUser } from '../support/test-api.js';

function changePassword(user: TestUser, currentPassword = PASSWORD) {
  return user.http.post('/account/password').send({ currentPassword, newPassword: 'new-password' });
}

describe('POST /account/password', () => {
  it('replaces the password', async ({ api, user }) => {
    await changePassword(user).expect(204);

    await api.postLogin(user.email, PASSWORD).expect(401);
    await api.postLogin(user.email, 'new-password').expect(200);
  });

  it("revokes the account's other sessions", async ({ api, user }) => {
    const otherSession = await api.signIn(user.email);

    await changePassword(user).expect(204);

    expect(await getError(otherSession.http.get('/account'))).toBe('401 unauthorized');
    expect(await getError(api.postRefresh(otherSession.refreshToken))).toBe('401 session_expired');
  });

  it("keeps the caller's session", async ({ api, user }) => {
    await changePassword(user).expect(204);

    await api.postRefresh(user.refreshToken).expect(200);
  });

  it("keeps another account's password and session", async ({ api, user }) => {
    const otherUser = await api.signUp();

    await changePassword(user).expect(204);

    await otherUser.http.get('/account').expect(200);
    await api.postLogin(otherUser.email, PASSWORD).expect(200);
  });

  it('answers a wrong current password with 403', async ({ user }) => {
    expect(await getError(changePassword(user, 'wrong-password'))).toBe('403 wrong_password');
  });

  it('applies the failed attempt limit to the current password', async ({ user }) => {
    await Promise.all(Array.from({ length: 10 }, () => changePassword(user, 'wrong-password')));

    expect(await getError(changePassword(user))).toBe('429 too_many_attempts');
  });
});
