import { createAuthApi } from '@/api/auth-api';
import { createHttpClient, type HttpClientOptions } from '@/api/http-client';
import type { AuthProvider, Credentials, ProviderCredentials, RecoveryCredentials, SessionTokens } from '@/api/types';
import type { KeyValueStorage } from '@/services/key-value-storage';
import type { SyncTriggers } from '@/services/sync-triggers';
import type { TokenStorage } from '@/services/token-storage';
import { accountUpdated } from '@/store/account-slice';
import { throwStorageError } from '@/store/storage-error';
import { selectUnsyncedCount } from '@/store/sync-selectors';
import { createTaskQueue } from '@/store/task-queue';
import { openUserSession, type UserSession, type UserSessionController } from './user-session';

export interface SessionDependencies extends HttpClientOptions {
  tokenStorage: TokenStorage;
  keyValueStorage: KeyValueStorage;
  syncTriggers: SyncTriggers;
  /** The clock that stamps edits. Defaults to `Date.now`. */
  getDeviceTimeMs?: () => number;
}

export type SessionState =
  | { status: 'loading' }
  | { status: 'signedOut' }
  | { status: 'storageError' }
  | { status: 'signedIn'; session: UserSession };

/** The methods that sign in reject with an `ApiError` or a `StorageError`, and then leave the state unchanged. */
export interface SessionManager {
  getState(): SessionState;
  subscribe(listener: () => void): () => void;
  /** Opens the stored session without the network. Never rejects; call it again to retry after `storageError`. */
  restoreSession(): Promise<void>;
  signUp(credentials: Credentials): Promise<void>;
  signIn(credentials: Credentials): Promise<void>;
  signInWithProvider(credentials: ProviderCredentials): Promise<void>;
  recoverAccount(credentials: RecoveryCredentials): Promise<void>;
  fetchProviders(): Promise<AuthProvider[]>;
  /** Works offline. Removes the user's stored state unless the server may lack some of it. */
  signOut(): Promise<void>;
  /** Deletes the account on the server, then everything stored for it on the phone. */
  deleteAccount(): Promise<void>;
  /** Cancels requests and timers and returns to `loading`. Storage is kept. */
  dispose(): Promise<void>;
}

/** Unlike the secure store, this key does not survive a reinstall, and it stays readable when the keychain fails. */
const ACTIVE_USER_KEY = 'active-user-id';

export function createSessionManager(dependencies: SessionDependencies): SessionManager {
  const { tokenStorage, keyValueStorage, getDeviceTimeMs = () => Date.now() } = dependencies;
  const sendRequest = createHttpClient(dependencies);
  const sessionDependencies = { ...dependencies, sendRequest, getDeviceTimeMs };
  const authApi = createAuthApi(sendRequest);
  const listeners = new Set<() => void>();
  // Transitions run one at a time, so two stores never write the same user's keys.
  const enqueueTransition = createTaskQueue();
  let state: SessionState = { status: 'loading' };
  let controller: UserSessionController | null = null;

  function setState(nextState: SessionState): void {
    state = nextState;
    listeners.forEach((listener) => listener());
  }

  function activateSession(nextController: UserSessionController): void {
    controller = nextController;
    controller.startSync();
    setState({ status: 'signedIn', session: controller.session });
  }

  async function endSession({ isAccountDeleted }: { isAccountDeleted: boolean }): Promise<void> {
    if (!controller) return;
    const { session, getTokens, closeSession, removeStoredState } = controller;
    controller = null;
    await closeSession();

    const tokens = getTokens();
    // Offline, the server's session expires unused: the phone no longer holds its tokens.
    if (tokens && !isAccountDeleted) void authApi.signOut({ refreshToken: tokens.refreshToken }).catch(() => undefined);
    // A database restore ends every session, so without tokens the phone may hold the only copy of a synced record.
    const isStateOnServer = tokens !== null && selectUnsyncedCount(session.store.getState()) === 0;
    if (isAccountDeleted || isStateOnServer) await removeStoredState();
  }

  async function clearTokens(): Promise<void> {
    // Tokens that remain are ignored once ACTIVE_USER_KEY is gone, and the next start clears them again.
    await tokenStorage.clearTokens().catch(() => undefined);
  }

  async function restoreSession(): Promise<void> {
    if (controller) return;
    if (state.status === 'storageError') setState({ status: 'loading' });
    try {
      const userId = await keyValueStorage.getItem(ACTIVE_USER_KEY);
      if (userId === null) {
        await clearTokens();
        return setState({ status: 'signedOut' });
      }
      const tokens = await tokenStorage.readTokens().catch(() => null);
      activateSession(await openUserSession(userId, tokens?.userId === userId ? tokens : null, sessionDependencies));
    } catch {
      setState({ status: 'storageError' });
    }
  }

  async function applyTokens(tokens: SessionTokens): Promise<UserSession> {
    if (controller?.session.userId === tokens.userId) {
      await controller.setTokens(tokens);
      void controller.session.syncNow();
      return controller.session;
    }
    const nextController = await openUserSession(tokens.userId, tokens, sessionDependencies);
    await keyValueStorage.setItem(ACTIVE_USER_KEY, tokens.userId).catch(async (error: unknown) => {
      await nextController.closeSession();
      throwStorageError(error);
    });
    // State that cannot be removed stays under its own user's keys, which the next user never reads.
    await endSession({ isAccountDeleted: false }).catch(() => undefined);
    await nextController.setTokens(tokens);
    activateSession(nextController);
    return nextController.session;
  }

  async function completeSignIn(tokens: SessionTokens, email?: string): Promise<void> {
    const session = await enqueueTransition(() => applyTokens(tokens));
    if (email) session.store.dispatch(accountUpdated({ email: email.trim().toLowerCase() }));
  }

  async function signOut(options: { isAccountDeleted: boolean }): Promise<void> {
    await keyValueStorage.removeItem(ACTIVE_USER_KEY).catch(throwStorageError);
    try {
      await endSession(options);
    } finally {
      await clearTokens();
      setState({ status: 'signedOut' });
    }
  }

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    restoreSession: () => enqueueTransition(restoreSession),
    signUp: async (credentials) => completeSignIn(await authApi.signUp(credentials), credentials.email),
    signIn: async (credentials) => completeSignIn(await authApi.signIn(credentials), credentials.email),
    signInWithProvider: async (credentials) => completeSignIn(await authApi.signInWithProvider(credentials)),
    recoverAccount: async (credentials) => completeSignIn(await authApi.recoverAccount(credentials), credentials.email),
    fetchProviders: authApi.fetchProviders,
    signOut: () => enqueueTransition(() => signOut({ isAccountDeleted: false })),
    deleteAccount: () =>
      enqueueTransition(async () => {
        if (!controller) throw new Error('deleteAccount requires a signed-in session');
        await controller.session.api.deleteAccount();
        await signOut({ isAccountDeleted: true });
      }),
    dispose() {
      // The first call aborts a request that holds up the queue; the second closes a session that was still opening.
      void controller?.closeSession();
      return enqueueTransition(async () => {
        await controller?.closeSession();
        controller = null;
        state = { status: 'loading' };
      });
    },
  };
}
