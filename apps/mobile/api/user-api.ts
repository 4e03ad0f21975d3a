import { HttpStatusCode } from 'axios';
import { fetchBody, type SendRequest } from './http-client';
import type {
  Account,
  ChangePasswordRequest,
  CreateRecoveryCodeRequest,
  MarketResource,
  MarketResponse,
  PullResponse,
  PushRequest,
  PushResponse,
  RecoveryCodeResponse,
} from './types';

/** On a 2G connection a full batch takes longer than the default timeout, and would never get through. */
const SYNC_TIMEOUT_MS = 90_000;

const urlByMarketResource: Record<MarketResource, string> = {
  quotes: '/market/quotes',
  silos: '/silos',
  basis: '/silos/basis',
};

/** The calls of a signed-in user. Each rejects with an `ApiError`. */
export function createUserApi(sendRequest: SendRequest) {
  return {
    pushChanges: (data: PushRequest) =>
      fetchBody<PushResponse>(sendRequest, { method: 'POST', url: '/sync/push', data, timeout: SYNC_TIMEOUT_MS }),
    pullChanges: (since: string | null) =>
      fetchBody<PullResponse>(sendRequest, { url: '/sync/pull', params: { since }, timeout: SYNC_TIMEOUT_MS }),

    fetchAccount: () => fetchBody<Account>(sendRequest, { url: '/account' }),
    changePassword: (data: ChangePasswordRequest) =>
      fetchBody<void>(sendRequest, { method: 'POST', url: '/account/password', data }),
    createRecoveryCode: (data: CreateRecoveryCodeRequest) =>
      fetchBody<RecoveryCodeResponse>(sendRequest, { method: 'POST', url: '/account/recovery-code', data }),
    deleteAccount: () => fetchBody<void>(sendRequest, { method: 'DELETE', url: '/account' }),

    /** Resolves to null when the resource still matches `etag`. */
    async fetchMarketResource<Resource extends MarketResource>(
      resource: Resource,
      etag: string | null,
    ): Promise<MarketResponse<Resource> | null> {
      const { status, data, headers } = await sendRequest<MarketResponse<Resource>['items']>({
        url: urlByMarketResource[resource],
        headers: { 'If-None-Match': etag },
        validateStatus: (status) => status === HttpStatusCode.Ok || status === HttpStatusCode.NotModified,
      });
      return status === HttpStatusCode.NotModified ? null : { items: data, etag: headers.etag ?? null };
    },
  };
}

export type UserApi = ReturnType<typeof createUserApi>;
