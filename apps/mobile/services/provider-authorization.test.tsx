import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';
import { createHash } from 'node:crypto';
import { redirectSystemPath } from '@/app/+native-intent';
import { authorizeWithProvider } from './provider-authorization';

jest.mock('expo-web-browser', () => ({ ...jest.requireActual('expo-web-browser'), openAuthSessionAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ createURL: (path: string) => `siloplan://${path}` }));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual<typeof import('node:crypto')>('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: crypto.randomUUID,
    getRandomValues: crypto.randomFillSync,
    digestStringAsync: async (_algorithm: string, text: string, options?: { encoding: 'base64' }) =>
      crypto
        .createHash('sha256')
        .update(text)
        .digest(options?.encoding ?? 'hex'),
  };
});

const ISSUER = 'https://provider.invalid';
const PROVIDER = { id: 'co-op', name: 'Co-op', issuer: `${ISSUER}/`, clientId: 'siloplan' };
const RESPONSE_BODIES: Record<string, object> = {
  [`${ISSUER}/.well-known/openid-configuration`]: {
    authorization_endpoint: `${ISSUER}/auth`,
    token_endpoint: `${ISSUER}/token`,
  },
  [`${ISSUER}/token`]: { access_token: 'access-token', id_token: 'id-token' },
};

const openAuthSession = jest.mocked(openAuthSessionAsync);
const fetchMock = jest.fn<Promise<Response>, Parameters<typeof fetch>>();

function getAuthorizationParameter(name: string): string | null {
  return new URL(openAuthSession.mock.lastCall![0]).searchParams.get(name);
}

function mockRedirect(query: string, state?: string): void {
  openAuthSession.mockImplementation(async () => ({
    type: 'success',
    url: `siloplan://provider-callback?${query}&state=${state ?? getAuthorizationParameter('state')}`,
  }));
}

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.fetch = fetchMock.mockImplementation(
    async (url) =>
      ({
        headers: new Headers({ 'content-type': 'application/json' }),
        json: async () => RESPONSE_BODIES[String(url)],
      }) as Response,
  );
  mockRedirect('code=authorization-code');
});

it('sends the digest of the nonce to the provider and returns the raw nonce', async () => {
  const credentials = await authorizeWithProvider(PROVIDER);

  expect(credentials).toMatchObject({ providerId: 'co-op', idToken: 'id-token' });
  expect(getAuthorizationParameter('nonce')).toBe(createHash('sha256').update(credentials!.nonce).digest('hex'));
});

it('exchanges the code with the verifier of its PKCE challenge', async () => {
  await authorizeWithProvider(PROVIDER);

  const verifier = new URLSearchParams(String(fetchMock.mock.lastCall![1]?.body)).get('code_verifier')!;
  expect(getAuthorizationParameter('code_challenge')).toBe(createHash('sha256').update(verifier).digest('base64url'));
});

it('resolves to null when the user closes the browser', async () => {
  openAuthSession.mockResolvedValue({ type: WebBrowserResultType.CANCEL });

  await expect(authorizeWithProvider(PROVIDER)).resolves.toBeNull();
});

it('resolves to null when the user denies consent', async () => {
  mockRedirect('error=access_denied');

  await expect(authorizeWithProvider(PROVIDER)).resolves.toBeNull();
});

it('rejects a redirect with the state of another request', async () => {
  mockRedirect('code=authorization-code', 'other-state');

  await expect(authorizeWithProvider(PROVIDER)).rejects.toMatchObject({ code: 'invalid_provider_token' });
});

it('times out after 15 s without a response from the provider', async () => {
  fetchMock.mockReturnValue(new Promise(() => undefined));

  const authorization = authorizeWithProvider(PROVIDER);
  jest.advanceTimersByTime(15_000);

  await expect(authorization).rejects.toMatchObject({ code: 'timeout' });
});

it.each([
  ['siloplan://provider-callback?code=1', false, null],
  ['exp://192.168.0.2:8081/--/provider-callback?code=1', false, null],
  ['provider-callback?code=1', false, null],
  ['siloplan://provider-callback?code=1', true, '/'],
  ['siloplan://settings?from=/provider-callback', false, 'siloplan://settings?from=/provider-callback'],
])('routes the link %s (cold start: %s) to %s', (path, initial, expectedPath) => {
  expect(redirectSystemPath({ path, initial })).toBe(expectedPath);
});
