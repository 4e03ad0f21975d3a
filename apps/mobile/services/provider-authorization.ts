import { AuthRequest, exchangeCodeAsync, fetchDiscoveryAsync, makeRedirectUri } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { ApiError } from '@/api/api-error';
import { DEFAULT_TIMEOUT_MS } from '@/api/http-client';
import type { AuthProvider, ProviderCredentials } from '@/api/types';

/** Resolves to null when the user cancels. */
export type AuthorizeWithProvider = (provider: AuthProvider) => Promise<ProviderCredentials | null>;

export const PROVIDER_CALLBACK_PATH = 'provider-callback';

/** Adds the API's timeout and error type to a request of expo-auth-session, which has no timeout of its own. */
function awaitProviderResponse<Body>(response: Promise<Body>): Promise<Body> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new ApiError('timeout')), DEFAULT_TIMEOUT_MS);
    void response.then(resolve, () => reject(new ApiError('provider_unavailable'))).finally(() => clearTimeout(timer));
  });
}

/** Runs the OpenID Connect authorization code flow with PKCE in the system browser. */
export const authorizeWithProvider: AuthorizeWithProvider = async ({ id: providerId, issuer, clientId }) => {
  const discovery = await awaitProviderResponse(fetchDiscoveryAsync(issuer.replace(/\/$/, '')));
  const redirectUri = makeRedirectUri({ path: PROVIDER_CALLBACK_PATH });
  // The ID token holds only the digest, so a stolen token is useless without the raw nonce.
  const nonce = randomUUID();
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid', 'email'],
    usePKCE: true,
    extraParams: { nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce) },
  });

  const result = await request.promptAsync(discovery);
  if (result.type === 'error' && result.error?.code !== 'access_denied') throw new ApiError('invalid_provider_token');
  if (result.type !== 'success') return null;

  const { code } = result.params;
  if (!code || !request.codeVerifier) throw new ApiError('invalid_provider_token');
  const { idToken } = await awaitProviderResponse(
    exchangeCodeAsync({ clientId, redirectUri, code, extraParams: { code_verifier: request.codeVerifier } }, discovery),
  );
  if (!idToken) throw new ApiError('invalid_provider_token');
  return { providerId, idToken, nonce };
};
