import { ApiError } from './api-error';
import { createAuthApi } from './auth-api';
import type { SendRequest } from './http-client';
import type { SessionTokens } from './types';

export interface TokenHolder {
  /** Returns null when the user must sign in again. */
  getTokens(): SessionTokens | null;
  setTokens(tokens: SessionTokens | null): Promise<void>;
}

function isUnauthorized(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}

/** Adds the bearer token to each request. After a 401 it refreshes the token and retries the request once. */
export function createAuthenticatedClient(sendRequest: SendRequest, tokenHolder: TokenHolder): SendRequest {
  const authApi = createAuthApi(sendRequest);
  let pendingRefresh: Promise<void> | null = null;

  function requireTokens(): SessionTokens {
    const tokens = tokenHolder.getTokens();
    if (!tokens) throw new ApiError('sign_in_required');
    return tokens;
  }

  async function refreshTokens(expiredTokens: SessionTokens): Promise<void> {
    const { refreshToken } = expiredTokens;
    let nextTokens: SessionTokens | null = null;
    try {
      nextTokens = { ...expiredTokens, ...(await authApi.refreshAccessToken({ refreshToken })) };
    } catch (error) {
      // Only a refusal ends the session. A timeout or a server error says nothing about the refresh token.
      if (!isUnauthorized(error)) throw error;
    }
    // The user may have signed in again during the request.
    if (tokenHolder.getTokens() === expiredTokens) await tokenHolder.setTokens(nextTokens);
  }

  return async function sendAuthenticatedRequest(config) {
    const buildConfig = ({ accessToken }: SessionTokens) => ({
      ...config,
      headers: { ...config.headers, Authorization: `Bearer ${accessToken}` },
    });

    const tokens = requireTokens();
    try {
      return await sendRequest(buildConfig(tokens));
    } catch (error) {
      if (!isUnauthorized(error)) throw error;
    }

    if (tokenHolder.getTokens() === tokens) {
      pendingRefresh ??= refreshTokens(tokens).finally(() => (pendingRefresh = null));
      await pendingRefresh;
    }
    return sendRequest(buildConfig(requireTokens()));
  };
}
