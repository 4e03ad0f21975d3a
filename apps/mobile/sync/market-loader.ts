import { getErrorCode } from '@/api/api-error';
import type { MarketResource } from '@/api/types';
import type { UserApi } from '@/api/user-api';
import { marketRequestFailed, marketRequestStarted, marketRequestSucceeded } from '@/store/market-slice';
import type { AppStore } from '@/store/root-reducer';

const REFERENCE_RESOURCES = ['silos', 'basis'] as const;
const MAX_REFERENCE_AGE_MS = 60 * 60_000;

/** Keeps `state.market` current. No function rejects: a failure sets the request's status and keeps the cache. */
export function createMarketLoader(store: AppStore, api: Pick<UserApi, 'fetchMarketResource'>) {
  const pendingRequests: Partial<Record<MarketResource, Promise<void>>> = {};

  async function fetchResource(resource: MarketResource): Promise<void> {
    store.dispatch(marketRequestStarted(resource));
    try {
      const response = await api.fetchMarketResource(resource, store.getState().market[resource].etag);
      store.dispatch(marketRequestSucceeded({ resource, response, fetchedAt: new Date().toISOString() }));
    } catch (error) {
      store.dispatch(marketRequestFailed({ resource, errorCode: getErrorCode(error) }));
    }
  }

  function refreshResource(resource: MarketResource): Promise<void> {
    pendingRequests[resource] ??= fetchResource(resource).finally(() => delete pendingRequests[resource]);
    return pendingRequests[resource];
  }

  function isStale(resource: MarketResource): boolean {
    const { fetchedAt } = store.getState().market[resource];
    return fetchedAt === null || Math.abs(Date.now() - Date.parse(fetchedAt)) > MAX_REFERENCE_AGE_MS;
  }

  return {
    async refreshMarket(): Promise<void> {
      await Promise.all([refreshResource('quotes'), ...REFERENCE_RESOURCES.map(refreshResource)]);
    },
    async refreshStaleReferenceData(): Promise<void> {
      await Promise.all(REFERENCE_RESOURCES.filter(isStale).map(refreshResource));
    },
  };
}
