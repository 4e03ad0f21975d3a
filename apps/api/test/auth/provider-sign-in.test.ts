import { randomUUID } from 'node:crypto';
import { decodeJwt, generateKeyPair, UnsecuredJWT } from 'jose';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { startFakeIssuer } from '../support/fake-issuer.js';
import { getError, startApiForTest } from '../support/fixtures.js';
import { createUniqueEmail, PASSWORD, runCommand, startTestApi } from '../support/test-api.js';

const issuer = await startFakeIssuer();
const api = await startTestApi({ environment: issuer.environment });
const nowSeconds = Math.floor(Date.now() / 1000);

afterAll(async () => {
  await api.close();
  issuer.server.close();
});

function postProviderSignIn(body: object, targetApi = api) {
  return targetApi.http.post('/auth/provider').send(body);
}

async function signInWithClaims(claims: Record<string, unknown>) {
  const { body } = await postProviderSignIn(await issuer.buildSignInRequest(claims)).expect(200);
  return { userId: body.userId, http: api.createAgent(body.accessToken) };
}

describe('GET /auth/providers', () => {
  it('lists the configured provider', async () => {
    const { body } = await api.http.get('/auth/providers');

    expect(body).toEqual([{ id: 'oidc', name: 'Test ID', issuer: issuer.url, clientId: 'siloplan-test' }]);
  });

  it('is empty by default', async () => {
    const defaultApi = await startApiForTest({});

    await defaultApi.http.get('/auth/providers').expect(200, []);
  });
});

describe('POST /auth/provider', () => {
  it('creates an account without a password', async () => {
    const email = createUniqueEmail();

    const user = await signInWithClaims({ email });

    await user.http.get('/account').expect(200, { email, hasPassword: false, hasRecoveryCode: false });
  });

  it('creates an account for a token without an email', async () => {
    const user = await signInWithClaims({});

    await user.http.get('/account').expect(200, { email: null, hasPassword: false, hasRecoveryCode: false });
  });

  it("returns the same account after the subject's email changed", async () => {
    const sub = randomUUID();
    const firstSession = await signInWithClaims({ sub, email: createUniqueEmail() });

    const secondSession = await signInWithClaims({ sub, email: createUniqueEmail() });

    expect(secondSession.userId).toBe(firstSession.userId);
  });

  it('distinguishes subjects that differ only in case or a trailing space', async () => {
    const prefix = randomUUID();

    const sessions = await Promise.all(['a', 'A', 'a '].map((suffix) => signInWithClaims({ sub: prefix + suffix })));

    expect(new Set(sessions.map(({ userId }) => userId)).size).toBe(3);
  });

  it('refuses the identity of an account that has been recovered', async () => {
    const claims = { sub: randomUUID(), email: createUniqueEmail() };
    await signInWithClaims(claims);
    const recoveryCode = await runCommand('create-recovery-code', claims.email);
    await api.http.post('/auth/recover').send({ email: claims.email, recoveryCode, newPassword: PASSWORD }).expect(200);

    const body = await issuer.buildSignInRequest(claims);

    expect(await getError(postProviderSignIn(body))).toBe('409 email_taken');
  });

  it('never joins a password account with the same email', async () => {
    const { email } = await api.signUp();
    const body = await issuer.buildSignInRequest({ email, email_verified: true });

    expect(await getError(postProviderSignIn(body))).toBe('409 email_taken');
  });

  it.each([
    ['another issuer', { iss: 'https://other.example' }],
    ['another audience', { aud: 'other-client' }],
    ['another authorized party', { aud: ['siloplan-test', 'other-client'], azp: 'other-client' }],
    ['a past expiry', { exp: nowSeconds - 120 }],
    ['no expiry', { exp: undefined }],
    ['an age of 12 minutes', { iat: nowSeconds - 720 }],
    ['another nonce', { nonce: 'other-nonce' }],
    ['no nonce', { nonce: undefined }],
    ['no subject', { sub: undefined }],
    ['a subject of 256 characters', { sub: 'a'.repeat(256) }],
  ])('refuses a token with %s', async (_description, claims) => {
    const body = await issuer.buildSignInRequest(claims);

    expect(await getError(postProviderSignIn(body))).toBe('401 invalid_provider_token');
  });

  it('refuses a token signed with another key', async () => {
    const { privateKey } = await generateKeyPair('ES256');
    const body = await issuer.buildSignInRequest({}, privateKey);

    expect(await getError(postProviderSignIn(body))).toBe('401 invalid_provider_token');
  });

  it('refuses an unsigned token', async () => {
    const body = await issuer.buildSignInRequest();
    const idToken = new UnsecuredJWT(decodeJwt(body.idToken)).encode();

    expect(await getError(postProviderSignIn({ ...body, idToken }))).toBe('401 invalid_provider_token');
  });

  it('refuses text that is not a token', async () => {
    const body = { ...(await issuer.buildSignInRequest()), idToken: 'a.b.c' };

    expect(await getError(postProviderSignIn(body))).toBe('401 invalid_provider_token');
  });

  it('refuses a replayed request', async () => {
    const body = await issuer.buildSignInRequest();
    await postProviderSignIn(body).expect(200);

    expect(await getError(postProviderSignIn(body))).toBe('401 invalid_provider_token');
  });

  it('refuses a nonce copied from the token', async () => {
    const body = await issuer.buildSignInRequest();
    const { nonce } = decodeJwt(body.idToken);

    expect(await getError(postProviderSignIn({ ...body, nonce }))).toBe('401 invalid_provider_token');
  });

  it('refuses an unknown providerId', async () => {
    const body = { ...(await issuer.buildSignInRequest()), providerId: 'other' };

    expect(await getError(postProviderSignIn(body))).toBe('400 unknown_provider');
  });

  it('answers 503 only while the provider is unavailable', async () => {
    const apiWithoutCachedKeys = await startApiForTest({ environment: issuer.environment });
    const body = await issuer.buildSignInRequest();
    onTestFinished(() => void (issuer.state.isAvailable = true));

    issuer.state.isAvailable = false;
    expect(await getError(postProviderSignIn(body, apiWithoutCachedKeys))).toBe('503 provider_unavailable');

    issuer.state.isAvailable = true;
    await postProviderSignIn(body, apiWithoutCachedKeys).expect(200);
  });
});

describe('a provider account', () => {
  it('cannot sign in with a password', async () => {
    const email = createUniqueEmail();
    await signInWithClaims({ email });

    expect(await getError(api.postLogin(email))).toBe('401 invalid_credentials');
  });

  it('has no password to change', async () => {
    const user = await signInWithClaims({});

    const request = user.http.post('/account/password').send({ currentPassword: PASSWORD, newPassword: PASSWORD });

    expect(await getError(request)).toBe('409 password_not_set');
  });
});
