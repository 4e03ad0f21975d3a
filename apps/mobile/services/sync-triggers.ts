import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

/** Reports the moments at which a sync is due. It has no "offline" state, so it can never veto one. */
export interface SyncTriggers {
  /** Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}

const POLL_INTERVAL_MS = 60_000;

/** Fires on foreground, on reconnect, and every minute while the app is open. */
export function createNativeSyncTriggers(apiBaseUrl: string): SyncTriggers {
  // NetInfo's default reachability URL belongs to a third party.
  NetInfo.configure({
    reachabilityUrl: `${apiBaseUrl}/health`,
    reachabilityTest: async (response) => response.ok,
  });

  return {
    subscribe(listener) {
      let wasReachable = true;
      const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
        const isReachable = isConnected !== false && isInternetReachable !== false;
        if (isReachable && !wasReachable) listener();
        wasReachable = isReachable;
      });
      const appStateSubscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') listener();
      });
      const pollTimer = setInterval(() => {
        if (AppState.currentState === 'active') listener();
      }, POLL_INTERVAL_MS);

      return () => {
        unsubscribeFromNetInfo();
        appStateSubscription.remove();
        clearInterval(pollTimer);
      };
    },
  };
}
