import { NativeDatePicker } from './date-picker';
import { nativeDocuments } from './documents';
import { asyncKeyValueStorage } from './key-value-storage';
import { authorizeWithProvider } from './provider-authorization';
import type { Services } from './services';
import { createNativeSyncTriggers } from './sync-triggers';
import { secureTokenStorage } from './token-storage';

export function createNativeServices(apiBaseUrl: string): Services {
  return {
    apiBaseUrl,
    tokenStorage: secureTokenStorage,
    keyValueStorage: asyncKeyValueStorage,
    syncTriggers: createNativeSyncTriggers(apiBaseUrl),
    authorizeWithProvider,
    DatePicker: NativeDatePicker,
    documents: nativeDocuments,
  };
}
