import * as SecureStore from 'expo-secure-store';
import type { SessionTokens } from '@/api/types';

export interface TokenStorage {
  readTokens(): Promise<SessionTokens | null>;
  writeTokens(tokens: SessionTokens): Promise<void>;
  clearTokens(): Promise<void>;
}

const TOKENS_KEY = 'siloplan.session-tokens';

// A sync that finishes after the screen locks still needs the keychain. Tokens must not reach another phone in a backup.
const secureStoreOptions = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStorage: TokenStorage = {
  async readTokens() {
    const json = await SecureStore.getItemAsync(TOKENS_KEY, secureStoreOptions);
    return json === null ? null : (JSON.parse(json) as SessionTokens);
  },
  writeTokens: (tokens) => SecureStore.setItemAsync(TOKENS_KEY, JSON.stringify(tokens), secureStoreOptions),
  clearTokens: () => SecureStore.deleteItemAsync(TOKENS_KEY, secureStoreOptions),
};
