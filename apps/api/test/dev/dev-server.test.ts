import { createHash, randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { buildDemoChanges } from '../../dev/demo/build-demo-changes.js';
import { MemoryPersistenceModule } from '../../dev/memory/memory-persistence.module.js';
import { prepareDatabase } from '../../dev/prepare-database.js';
import { parseDevEnvironment, startDevServer } from '../../dev/start-dev-server.js';
import { recordSchemas } from '../../src/sync/record.schemas.js';
import { DatabaseProxy } from '../support/database-proxy.js';
import { findFreePort } from '../support/listen.js';
import { pullChanges } from '../support/sync-requests.js';
import { ApiClient } from '../support/test-api.js';

// Silences the startup banner and oidc-provider's development warnings.
vi.spyOn(console, 'log').mockReturnValue();
vi.spyOn(console, 'warn').mockReturnValue();

const port = await findFreePort();
const app = await startDevServer({
  environment: { ...parseDevEnvironment(), HOST: '127.0.0.1', PORT: port, LOG_LEVEL: 'silent' },
  persistenceModule: MemoryPersistenceModule,
});
const api = new ApiClient(`http://127.0.0.1:${port}`);

afterAll(() => app.close());

/** Runs the authorization code flow with PKCE as the app does, and returns the account's email. */
async function signInThroughProvider(email: string, redirectUri: string): Promise<string> {
  const browser = supertest.agent(api.url);
  const [nonce, codeVerifier] = [randomUUID(), randomUUID() + randomUUID()];
  const client = { client_id: 'siloplan-dev', redirect_uri: redirectUri };
  const authorization = await browser.get('/dev-provider/auth').query({
    ...client,
    response_type: 'code',
    scope: 'openid email',
    nonce: createHash('sha256').update(nonce).digest('hex'),
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    code_challenge_method: 'S256',
  });
  const login = await browser.post(new URL(authorization.headers.location).pathname).type('form').send({ email });
  const callback = await browser.get(new URL(login.headers.location).pathname).expect(303);
  const code = new URL(callback.headers.location).searchParams.get('code');
  const tokenRequest = { ...client, grant_type: 'authorization_code', code, code_verifier: codeVerifier };
  const { body: tokens } = await api.http.post('/dev-provider/token').type('form').send(tokenRequest).expect(200);

  const signInRequest = { providerId: 'oidc', idToken: tokens.id_token, nonce };
  const { body: session } = await api.http.post('/auth/provider').send(signInRequest).expect(200);
  const { body: account } = await api.createAgent(session.accessToken).get('/account');
  return account.email;
}

describe('local identity provider', () => {
  it.each([
    'siloplan://provider-callback',
    'exp://127.0.0.1:8081/--/provider-callback',
    'http://localhost:19006/provider-callback',
  ])('signs in with the redirect URI %s', async (redirectUri) => {
    expect(await signInThroughProvider('farmer@example.com', redirectUri)).toBe('farmer@example.com');
  });
});

describe('dev server', () => {
  it('exposes ETag to the browser preview', async () => {
    const { headers } = await api.http.get('/health').set('Origin', 'http://localhost:8081');

    expect(headers).toMatchObject({ 'access-control-allow-origin': '*', 'access-control-expose-headers': 'ETag' });
  });

  it('names the host and the hint when MySQL is unreachable', async () => {
    const proxy = await DatabaseProxy.start();
    proxy.goOffline();

    await expect(prepareDatabase(proxy.databaseUrl, 'Set DATABASE_URL.')).rejects.toThrow(
      /^Cannot connect to MySQL at 127\.0\.0\.1:\d+ \(ECONNREFUSED\)\. Set DATABASE_URL\.$/,
    );
  });
});

describe('demo account', () => {
  it('signs in and has eight plans', async () => {
    const changes = await pullChanges(await api.signIn('demo@example.com', 'siloplan-demo'));

    expect(changes.filter(({ recordType }) => recordType === 'cropPlan')).toHaveLength(8);
  });

  it('has only valid records', () => {
    const changes = buildDemoChanges('2026-08-31');

    expect(changes.filter(({ recordType, record }) => !recordSchemas[recordType].safeParse(record).success)).toEqual(
      [],
    );
  });

  it.each([
    ['2026-08-31', ['2024/25', '2025/26']],
    ['2026-09-01', ['2025/26', '2026/27']],
  ])('has, on %s, the seasons %j', (today, expectedLabels) => {
    const seasons = buildDemoChanges(today).filter(({ recordType }) => recordType === 'season');

    expect(seasons.map(({ record }) => record.label)).toEqual(expectedLabels);
  });
});
