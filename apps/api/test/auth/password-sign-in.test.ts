import { describe, expect } from 'vitest';
import { MINUTE_MS } from '../../src/common/durations.js';
import { advanceClock } from '../support/clock.js';
import { getError, it, startApiForTest } from '../support/fixtures.js';
import { type ApiClient, createUniqueEmail, PASSWORD } from '../support/test-api.js';

function failSignIns(api: ApiClient, email: string, attemptCount: number): Promise<string[]> {
  return Promise.all(Array.from({ length: attemptCount }, () => getError(api.postLogin(email, 'wrong-password'))));
}

describe('POST /auth/signup', () => {
  it('returns a session of the new account', async ({ user }) => {
    const { body } = await user.http.get('/account');

    expect(body).toEqual({ email: user.email, hasPassword: true, hasRecoveryCode: false });
  });

  it('refuses an email that differs from an existing one only in case and outer spaces', async ({ api, user }) => {
    const request = api.http.post('/auth/signup').send({ email: ` ${user.email.toUpperCase()} `, password: PASSWORD });

    expect(await getError(request)).toBe('409 email_taken');
  });

  it('creates one account from concurrent requests with one email', async ({ api }) => {
    const body = { email: createUniqueEmail(), password: PASSWORD };

    const responses = await Promise.all([1, 2, 3].map(() => api.http.post('/auth/signup').send(body)));

    expect(responses.map(({ status }) => String(status)).sort()).toEqual(['201', '409', '409']);
  });

  it('names each invalid field', async ({ api }) => {
    const { body } = await api.http.post('/auth/signup').send({ email: 'farmer', password: '1234567' }).expect(400);

    expect(body.errors).toMatchObject([
      { field: 'email', code: 'invalid' },
      { field: 'password', code: 'too_small' },
    ]);
  });

  it('stores the password as an Argon2id hash', async ({ api, user }) => {
    const row = await api.knex('users').where({ id: user.userId }).first();

    expect(row.password_hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  });
});

describe('POST /auth/login', () => {
  it('ignores case and outer spaces in the email', async ({ api, user }) => {
    const session = await api.signIn(` ${user.email.toUpperCase()} `);

    expect(session.userId).toBe(user.userId);
  });

  it('accepts a password whose accents are encoded differently', async ({ api }) => {
    const user = await api.signUp(createUniqueEmail(), 're\u00ebnmeter-1');

    const session = await api.signIn(user.email, 'ree\u0308nmeter-1');

    expect(session.userId).toBe(user.userId);
  });

  it('refuses a wrong password', async ({ api, user }) => {
    expect(await getError(api.postLogin(user.email, 'wrong-password'))).toBe('401 invalid_credentials');
  });

  it('refuses an unknown email with the same error', async ({ api }) => {
    expect(await getError(api.postLogin(createUniqueEmail()))).toBe('401 invalid_credentials');
  });
});

describe('failed attempt limit', () => {
  it('verifies only 10 of 12 concurrent guesses', async ({ api, user }) => {
    const errors = await failSignIns(api, user.email, 12);

    expect(errors.filter((error) => error === '401 invalid_credentials')).toHaveLength(10);
  });

  it('refuses the correct password 14 minutes after the tenth failure', async ({ api, user }) => {
    await failSignIns(api, user.email, 10);
    advanceClock(14 * MINUTE_MS);

    expect(await getError(api.postLogin(user.email))).toBe('429 too_many_attempts');
  });

  it('accepts the correct password 15 minutes after the tenth failure', async ({ api, user }) => {
    await failSignIns(api, user.email, 10);
    advanceClock(15 * MINUTE_MS);

    await api.postLogin(user.email).expect(200);
  });

  it('restarts the count after a successful sign-in', async ({ api, user }) => {
    await failSignIns(api, user.email, 9);
    await api.signIn(user.email);
    await failSignIns(api, user.email, 1);

    await api.postLogin(user.email).expect(200);
  });

  it('leaves another account at the same address unaffected', async ({ api, user }) => {
    const otherUser = await api.signUp();
    await failSignIns(api, user.email, 10);

    await api.postLogin(otherUser.email).expect(200);
  });
});

describe('address limit', () => {
  async function getErrorsByForwardedAddress(trustedProxies: string[] | undefined, forwardedForHeaders: string[]) {
    const api = await startApiForTest({
      environment: { AUTH_REQUESTS_PER_MINUTE: 1, TRUSTED_PROXIES: trustedProxies },
    });
    const errors: string[] = [];
    for (const header of forwardedForHeaders) {
      errors.push(await getError(api.postLogin(createUniqueEmail()).set('X-Forwarded-For', header)));
    }
    return errors;
  }

  it('ignores X-Forwarded-For without a trusted proxy', async () => {
    const errors = await getErrorsByForwardedAddress(undefined, ['203.0.113.1', '203.0.113.2']);

    expect(errors).toEqual(['401 invalid_credentials', '429 rate_limited']);
  });

  it('ignores X-Forwarded-For from a client that bypasses the trusted proxy', async () => {
    const errors = await getErrorsByForwardedAddress(['192.0.2.1'], ['203.0.113.1', '203.0.113.2']);

    expect(errors).toEqual(['401 invalid_credentials', '429 rate_limited']);
  });

  it('counts each client of a trusted proxy separately', async () => {
    const errors = await getErrorsByForwardedAddress(['127.0.0.1'], ['203.0.113.1', '203.0.113.2']);

    expect(errors).toEqual(['401 invalid_credentials', '401 invalid_credentials']);
  });

  it('uses only the address that the trusted proxy appended', async () => {
    const errors = await getErrorsByForwardedAddress(['127.0.0.1'], ['203.0.113.1', '203.0.113.2, 203.0.113.1']);

    expect(errors).toEqual(['401 invalid_credentials', '429 rate_limited']);
  });
});
