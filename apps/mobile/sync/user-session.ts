import { getErrorCode } from '@/api/api-error';
import { createAuthenticatedClient, type TokenHolder } from '@/api/authenticated-client';
import type { SendRequest } from '@/api/http-client';
import type { SessionTokens } from '@/api/types';
import { createUserApi, type UserApi } from '@/api/user-api';
import type { KeyValueStorage } from '@/services/key-value-storage';
import type { SyncTriggers } from '@/services/sync-triggers';
import type { TokenStorage } from '@/services/token-storage';
import { accountUpdated } from '@/store/account-slice';
import { openPersistedStore } from '@/store/persisted-store';
import type { AppStore } from '@/store/root-reducer';
import { StorageError } from '@/store/storage-error';
import { selectPendingCount, selectUnresolvedEditCount } from '@/store/sync-selectors';
import * as syncStatus from '@/store/sync-status-slice';
import { createMarketLoader } from './market-loader';
import { createRecordEditor, type RecordEditor } from './record-editor';
import { syncRecords } from './sync-engine';
import { createSyncScheduler } from './sync-scheduler';

/** One user's store, API client and sync. Users share none of them, so a late response cannot reach another account. */
export interface UserSession extends RecordEditor {
  userId: string;
  store: AppStore;
  api: UserApi;
  /** Never rejects. The outcome is in the store. */
  syncNow(): Promise<void>;
  /** Never rejects. The outcome is in `state.market.requests`. */
  refreshMarket(): Promise<void>;
  /** Updates the cached account. Rejects with an `ApiError`. */
  refreshAccount(): Promise<void>;
}

/** The session's lifecycle, which only the session manager controls. */
export interface UserSessionController extends TokenHolder {
  session: UserSession;
  startSync(): void;
  /** Cancels requests and timers, and stops writing to storage. */
  closeSession(): Promise<void>;
  removeStoredState(): Promise<void>;
}

export interface UserSessionDependencies {
  sendRequest: SendRequest;
  tokenStorage: TokenStorage;
  keyValueStorage: KeyValueStorage;
  syncTriggers: SyncTriggers;
  getDeviceTimeMs(): number;
}

export async function openUserSession(
  userId: string,
  initialTokens: SessionTokens | null,
  { sendRequest, tokenStorage, keyValueStorage, syncTriggers, getDeviceTimeMs }: UserSessionDependencies,
): Promise<UserSessionController> {
  const { store, flushState, stopPersisting, removeStoredState } = await openPersistedStore(keyValueStorage, userId);
  const abortController = new AbortController();
  const { signal } = abortController;
  let tokens = initialTokens;
  let isAccountCurrent = false;

  const tokenHolder: TokenHolder = {
    getTokens: () => tokens,
    async setTokens(nextTokens) {
      if (signal.aborted) return;
      tokens = nextTokens;
      store.dispatch(syncStatus.signInRequirementChanged(tokens === null));
      // With a failing secure store the session lasts until the app closes, and the next start asks to sign in.
      await (tokens ? tokenStorage.writeTokens(tokens) : tokenStorage.clearTokens()).catch(() => undefined);
    },
  };
  const api = createUserApi(createAuthenticatedClient((config) => sendRequest({ ...config, signal }), tokenHolder));
  const { refreshMarket, refreshStaleReferenceData } = createMarketLoader(store, api);
  const { requestSync, stopScheduling } = createSyncScheduler(attemptSync);

  async function refreshAccount(): Promise<void> {
    store.dispatch(accountUpdated(await api.fetchAccount()));
    isAccountCurrent = true;
  }

  function detectOfflineChanges(): void {
    if (selectPendingCount(store.getState()) > 0) store.dispatch(syncStatus.offlineChangesDetected());
  }

  async function tryFlushState(): Promise<void> {
    // flushState reports a failure in the store.
    if (!signal.aborted) await flushState().catch(() => undefined);
  }

  async function attemptSync(): Promise<{ shouldRetry: boolean }> {
    const previousUnresolvedCount = selectUnresolvedEditCount(store.getState());
    store.dispatch(syncStatus.syncStarted());
    try {
      await syncRecords({ store, api, getDeviceTimeMs, tryFlushState });
      const hasNewUnresolvedEdits = selectUnresolvedEditCount(store.getState()) > previousUnresolvedCount;
      store.dispatch(syncStatus.syncSucceeded({ syncedAt: new Date().toISOString(), hasNewUnresolvedEdits }));
      // The next successful sync repeats either request if it fails.
      void refreshStaleReferenceData();
      if (!isAccountCurrent) void refreshAccount().catch(() => undefined);
      return { shouldRetry: false };
    } catch (error) {
      store.dispatch(syncStatus.syncFailed(getErrorCode(error)));
      detectOfflineChanges();
      return { shouldRetry: tokens !== null };
    } finally {
      await tryFlushState();
    }
  }

  async function commitState(): Promise<void> {
    if (signal.aborted) throw new StorageError(`The session of user ${userId} is closed`);
    await flushState().finally(() => void requestSync());
  }

  const recordEditor = createRecordEditor({ userId, store, getDeviceTimeMs, commitState });
  return {
    ...tokenHolder,
    session: { ...recordEditor, userId, store, api, syncNow: requestSync, refreshMarket, refreshAccount },
    startSync() {
      store.dispatch(syncStatus.signInRequirementChanged(tokens === null));
      detectOfflineChanges();
      const unsubscribeFromTriggers = syncTriggers.subscribe(() => void requestSync());
      signal.addEventListener('abort', unsubscribeFromTriggers);
      void requestSync();
    },
    closeSession() {
      abortController.abort();
      stopScheduling();
      return stopPersisting();
    },
    removeStoredState,
  };
}
