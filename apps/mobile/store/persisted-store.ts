import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore, type PersistedState, type Persistor } from 'redux-persist';
import type { KeyValueStorage } from '@/services/key-value-storage';
import { createChunkedStorage, type ChunkedStorage } from './chunked-storage';
import { DATA_VERSION, migrateDataState } from './migrations';
import { sliceReducers, type AppStore } from './root-reducer';
import { throwStorageError } from './storage-error';
import { storageWriteSettled } from './sync-status-slice';

export interface PersistedStore {
  store: AppStore;
  /** Resolves once the records, outbox and cursor are stored. Rejects with a `StorageError` otherwise. */
  flushState(): Promise<void>;
  /** Resolves when the last write has settled, after which another store may open the same keys. */
  stopPersisting(): Promise<void>;
  removeStoredState(): Promise<void>;
}

const CACHE_VERSION = 1;

/** A cache that is unreadable or has another version is dropped and fetched again. */
async function readCache(storage: ChunkedStorage): Promise<PersistedState> {
  const state = (await storage.readState().catch(() => undefined)) as PersistedState;
  return state?._persist?.version === CACHE_VERSION ? state : undefined;
}

function createPersistConfig(key: string, version: number, storage: ChunkedStorage, storedState: PersistedState) {
  return {
    key,
    version,
    timeout: 0,
    // The chunked storage serialises each field once; redux-persist's default would serialise it twice.
    serialize: false,
    getStoredState: async () => storedState,
    storage: {
      getItem: storage.readState,
      removeItem: storage.removeState,
      // flushState reports a failed write.
      setItem: (_key: string, state: object) => storage.writeState(state).catch(() => undefined),
    },
  };
}

/**
 * Opens the store of `userId`, or rejects with a `StorageError`. The state is read and migrated before the store
 * exists, because redux-persist would overwrite storage with the empty state after a failed read or migration.
 */
export async function openPersistedStore(keyValueStorage: KeyValueStorage, userId: string): Promise<PersistedStore> {
  const dataStorage = createChunkedStorage(keyValueStorage, `user:${userId}:data`);
  const marketStorage = createChunkedStorage(keyValueStorage, `user:${userId}:market`);
  const accountStorage = createChunkedStorage(keyValueStorage, `user:${userId}:account`);
  const storages = [dataStorage, marketStorage, accountStorage];

  const [dataState, marketState, accountState] = await Promise.all([
    dataStorage.readState().then((state) => migrateDataState(state as PersistedState)),
    readCache(marketStorage),
    readCache(accountStorage),
  ]).catch(throwStorageError);

  const dataConfig = createPersistConfig('data', DATA_VERSION, dataStorage, dataState);
  const marketConfig = createPersistConfig('market', CACHE_VERSION, marketStorage, marketState);
  const accountConfig = createPersistConfig('account', CACHE_VERSION, accountStorage, accountState);
  const reducer = combineReducers({
    ...sliceReducers,
    data: persistReducer(dataConfig, sliceReducers.data),
    market: persistReducer({ ...marketConfig, blacklist: ['requests'] }, sliceReducers.market),
    account: persistReducer(accountConfig, sliceReducers.account),
  });
  const store = configureStore({
    reducer,
    // Both development checks walk every record on every action.
    middleware: (getDefaultMiddleware) => getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
  const persistor = await new Promise<Persistor>((resolve) => {
    const rehydratingPersistor: Persistor = persistStore(store, null, () => resolve(rehydratingPersistor));
  });

  return {
    store,
    async flushState() {
      try {
        // redux-persist's flush resolves after a failed write. The direct write retries it, or else does nothing.
        await Promise.all([persistor.flush(), dataStorage.writeState(store.getState().data)]);
        store.dispatch(storageWriteSettled({ hasFailed: false }));
      } catch (error) {
        store.dispatch(storageWriteSettled({ hasFailed: true }));
        throwStorageError(error);
      }
    },
    async stopPersisting() {
      // Pausing alone would leave the fields that are already queued to a later timer.
      void persistor.flush();
      persistor.pause();
      await Promise.all(storages.map((storage) => storage.waitForWrites()));
    },
    async removeStoredState() {
      await Promise.all(storages.map((storage) => storage.removeState())).catch(throwStorageError);
    },
  };
}
