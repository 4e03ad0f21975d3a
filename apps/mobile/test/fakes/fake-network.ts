import { AxiosError, type AxiosAdapter } from 'axios';
import { createDeferred } from './deferred';
import { createTimeoutError, getRoute, settleRequest, type FakeReply, type FakeRequest, type Route } from './fake-http';

/** `timeout` drops the request, `lostResponse` drops the response after the server has acted, and a reply replaces it. */
export type NetworkFault = 'timeout' | 'lostResponse' | FakeReply;

export interface ResponseStall {
  /** Resolves once the server has handled the request. */
  requestHandled: Promise<void>;
  releaseResponse(): void;
}

export interface FakeNetwork {
  httpAdapter: AxiosAdapter;
  setOffline(isOffline: boolean): void;
  /** Applies `fault` to each request on `route` after the next `successCount`, until it is set to null. */
  setFault(route: Route, fault: NetworkFault | null, successCount?: number): void;
  /** Delays the next response on `route`. */
  stallResponse(route: Route): ResponseStall;
  /** Lists the requests sent on `route` while online. */
  getRequests(route: Route): FakeRequest[];
}

/** Injects network faults in front of `serverAdapter`, which may be the fake API or real HTTP. */
export function createFakeNetwork(serverAdapter: AxiosAdapter): FakeNetwork {
  const requests: FakeRequest[] = [];
  const faults = new Map<Route, { fault: NetworkFault | null; successCount: number }>();
  const stalls = new Map<Route, () => Promise<void>>();
  let isOffline = false;

  function takeFault(route: Route): NetworkFault | null {
    const rule = faults.get(route);
    if (!rule) return null;
    rule.successCount -= 1;
    return rule.successCount < 0 ? rule.fault : null;
  }

  return {
    async httpAdapter(request) {
      if (isOffline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
      requests.push(request);
      const route = getRoute(request);
      const fault = takeFault(route);
      if (fault === 'timeout') throw createTimeoutError(request);
      if (fault && fault !== 'lostResponse') return settleRequest(request, fault);

      const waitForRelease = stalls.get(route);
      stalls.delete(route);
      const response = await serverAdapter(request).finally(waitForRelease);
      if (fault === 'lostResponse') throw createTimeoutError(request);
      return response;
    },
    setOffline(nextIsOffline) {
      isOffline = nextIsOffline;
    },
    setFault(route, fault, successCount = 0) {
      faults.set(route, { fault, successCount });
    },
    stallResponse(route) {
      const handled = createDeferred();
      const released = createDeferred();
      stalls.set(route, () => {
        handled.resolve();
        return released.promise;
      });
      return { requestHandled: handled.promise, releaseResponse: released.resolve };
    },
    getRequests: (route) => requests.filter((request) => getRoute(request) === route),
  };
}
