import type { AxiosAdapter } from 'axios';
import type { RecordByType, RecordEdit, RecordType } from '@/api/records';
import type { Credentials } from '@/api/types';
import { createSessionManager, type SessionManager } from '@/sync/session-manager';
import type { UserSession } from '@/sync/user-session';
import type { RecordLists } from '@/test/factories';
import { OWNER_CREDENTIALS } from './fake-accounts';
import { createFakeKeyValueStorage } from './fake-key-value-storage';
import { createFakeNetwork } from './fake-network';
import { createFakeSyncTriggers } from './fake-sync-triggers';
import { createFakeTokenStorage } from './fake-token-storage';

const activeManagers = new Set<SessionManager>();

/** Cancels the requests and retry timers of every phone. Call it in `afterEach`. */
export async function disposePhones(): Promise<void> {
  await Promise.all([...activeManagers].map((manager) => manager.dispose()));
  activeManagers.clear();
}

/** The app's real session, store and sync code on fake device services, with a network connection of its own. */
export function createFakePhone(
  server: { apiBaseUrl: string; httpAdapter: AxiosAdapter },
  { tokenStorage = createFakeTokenStorage(), keyValueStorage = createFakeKeyValueStorage() } = {},
) {
  const network = createFakeNetwork(server.httpAdapter);
  const syncTriggers = createFakeSyncTriggers();
  let clockSkewMs = 0;
  let manager = createManager();

  function createManager(): SessionManager {
    const nextManager = createSessionManager({
      apiBaseUrl: server.apiBaseUrl,
      httpAdapter: network.httpAdapter,
      tokenStorage,
      keyValueStorage,
      syncTriggers,
      getDeviceTimeMs: () => Date.now() + clockSkewMs,
    });
    activeManagers.add(nextManager);
    return nextManager;
  }

  function getSession(): UserSession {
    const state = manager.getState();
    if (state.status !== 'signedIn') throw new Error(`Expected status signedIn, received ${state.status}`);
    return state.session;
  }

  const getState = () => getSession().store.getState();
  const syncNow = () => getSession().syncNow();

  return {
    tokenStorage,
    keyValueStorage,
    syncTriggers,
    network,
    getManager: () => manager,
    getSession,
    getState,
    syncNow,
    /** Includes tombstones. */
    getRecords: <Type extends RecordType>(recordType: Type): RecordByType[Type][] =>
      Object.values(getState().data.records[recordType]),
    setClockSkew(skewMs: number): void {
      clockSkewMs = skewMs;
    },
    async signInAndSync(credentials: Credentials = OWNER_CREDENTIALS): Promise<void> {
      await manager.signIn(credentials);
      await syncNow();
    },
    /** Saves `recordLists` and waits for the sync attempt that follows, which may fail. */
    async saveAndSync(recordLists: RecordLists): Promise<void> {
      const edits = Object.entries(recordLists).flatMap(([recordType, records]) =>
        records.map((record) => ({ recordType, record }) as RecordEdit),
      );
      await getSession().saveRecords(edits);
      await syncNow();
    },
    async restartApp(): Promise<void> {
      await manager.dispose();
      manager = createManager();
      await manager.restoreSession();
    },
  };
}

export type FakePhone = ReturnType<typeof createFakePhone>;
