import { fetchBody, type SendRequest } from './http-client';
import type {
  AuthProvider,
  Credentials,
  ProviderCredentials,
  RecoveryCredentials,
  RefreshRequest,
  RefreshResponse,
  SessionTokens,
} from './types';

/** The calls that need no access token. */
export function createAuthApi(sendRequest: SendRequest) {
  const postJson = <Body>(url: string, data: object) => fetchBody<Body>(sendRequest, { method: 'POST', url, data });

  return {
    signUp: (body: Credentials) => postJson<SessionTokens>('/auth/signup', body),
    signIn: (body: Credentials) => postJson<SessionTokens>('/auth/login', body),
    signInWithProvider: (body: ProviderCredentials) => postJson<SessionTokens>('/auth/provider', body),
    recoverAccount: (body: RecoveryCredentials) => postJson<SessionTokens>('/auth/recover', body),
    refreshAccessToken: (body: RefreshRequest) => postJson<RefreshResponse>('/auth/refresh', body),
    signOut: (body: RefreshRequest) => postJson<void>('/auth/logout', body),
    fetchProviders: () => fetchBody<AuthProvider[]>(sendRequest, { url: '/auth/providers' }),
  };
}
