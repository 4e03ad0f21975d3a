import { createFakeAccounts, type FakeAccounts } from './fake-accounts';
import { buildErrorReply, getRoute, settleRequest, type FakeReply, type FakeRequest } from './fake-http';
import { createFakeMarket, type FakeMarket } from './fake-market';
import { createFakeNetwork, type FakeNetwork } from './fake-network';
import { createFakeSync, type FakeSync } from './fake-sync';

export interface FakeApi extends FakeAccounts, FakeSync, FakeNetwork {
  apiBaseUrl: string;
  market: FakeMarket;
}

/** An in-memory API behind an axios adapter. The tests in test/integration use the real one. */
export function createFakeApi(): FakeApi {
  const { accounts, findAuthenticatedUserId, publicRoutes, userRoutes: accountRoutes } = createFakeAccounts();
  const { sync, routes: syncRoutes } = createFakeSync();
  const { market, routes: marketRoutes } = createFakeMarket();
  const userRoutes = { ...accountRoutes, ...syncRoutes, ...marketRoutes };

  function handleRequest(request: FakeRequest): FakeReply {
    const route = getRoute(request);
    const handlePublicRequest = publicRoutes[route];
    if (handlePublicRequest) return handlePublicRequest(request);

    const userId = findAuthenticatedUserId(request);
    if (!userId) return buildErrorReply(401, 'unauthorized');
    return userRoutes[route]?.(request, userId) ?? buildErrorReply(404, 'not_found');
  }

  const network = createFakeNetwork(async (request) => settleRequest(request, handleRequest(request)));
  return { ...accounts, ...sync, ...network, market, apiBaseUrl: 'https://api.invalid' };
}
