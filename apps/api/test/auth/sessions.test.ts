import { createHash } from 'node:crypto';
import { describe, expect } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../src/common/durations.js';
import { advanceClock } from '../support/clock.js';
import { getError, it } from '../support/fixtures.js';

describe('access token', () => {
  it('is valid after 59 minutes', async ({ user }) => {
    advanceClock(59 * MINUTE_MS);

    await user.http.get('/account').expect(200);
  });

  it('expires after 60 minutes', async ({ user }) => {
    advanceClock(60 * MINUTE_MS);

    expect(await getError(user.http.get('/account'))).toBe('401 unauthorized');
  });

  it('cannot be replaced by the refresh token', async ({ api, user }) => {
    expect(await getError(api.createAgent(user.refreshToken).get('/account'))).toBe('401 unauthorized');
  });
});

describe('token storage', () => {
  it.for([
    ['accessToken', 'access_tokens', 'token_hash'],
    ['refreshToken', 'sessions', 'refresh_token_hash'],
  ] as const)('holds the SHA-256 hash of %s', async ([tokenName, tableName, columnName], { api, user }) => {
    const storedValues = await api.knex(tableName).where({ owner_id: user.userId }).pluck(columnName);

    expect(storedValues).toEqual([createHash('sha256').update(user[tokenName]).digest('hex')]);
  });
});

describe('POST /auth/refresh', () => {
  it("returns an access token for the refresh token's owner", async ({ api, user }) => {
    const { body } = await api.postRefresh(user.refreshToken);

    const { body: account } = await api.createAgent(body.accessToken).get('/account');

    expect(account.email).toBe(user.email);
  });

  it('keeps the first access token valid when it is repeated', async ({ api, user }) => {
    const { body } = await api.postRefresh(user.refreshToken).expect(200);
    await api.postRefresh(user.refreshToken).expect(200);

    await api.createAgent(body.accessToken).get('/account').expect(200);
  });

  it('refuses a token that was unused for 180 days', async ({ api, user }) => {
    advanceClock(180 * DAY_MS);

    expect(await getError(api.postRefresh(user.refreshToken))).toBe('401 session_expired');
  });

  it('counts the 180 days from the last use', async ({ api, user }) => {
    advanceClock(179 * DAY_MS);
    await api.postRefresh(user.refreshToken).expect(200);
    advanceClock(179 * DAY_MS);

    await api.postRefresh(user.refreshToken).expect(200);
  });
});

describe('POST /auth/logout', () => {
  it('revokes both tokens of the session', async ({ api, user }) => {
    await api.http.post('/auth/logout').send({ refreshToken: user.refreshToken }).expect(204);

    expect(await getError(user.http.get('/account'))).toBe('401 unauthorized');
    expect(await getError(api.postRefresh(user.refreshToken))).toBe('401 session_expired');
  });

  it("keeps the account's other sessions", async ({ api, user }) => {
    const otherSession = await api.signIn(user.email);

    await api.http.post('/auth/logout').send({ refreshToken: user.refreshToken }).expect(204);

    await otherSession.http.get('/account').expect(200);
  });

  it('succeeds for an unknown token, so that it can be retried', async ({ api }) => {
    await api.http.post('/auth/logout').send({ refreshToken: 'unknown' }).expect(204);
  });
});
