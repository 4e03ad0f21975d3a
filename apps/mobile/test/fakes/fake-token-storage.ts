import type { SessionTokens } from '@/api/types';
import type { TokenStorage } from '@/services/token-storage';

export interface FakeTokenStorage extends TokenStorage {
  /** Makes every operation reject, as a locked or corrupt keychain does. */
  setFailing(isFailing: boolean): void;
}

export function createFakeTokenStorage(initialTokens: SessionTokens | null = null): FakeTokenStorage {
  let storedTokens = initialTokens;
  let isFailing = false;

  function assertAvailable(): void {
    if (isFailing) throw new Error('Secure store is unavailable');
  }

  return {
    async readTokens() {
      assertAvailable();
      return storedTokens && { ...storedTokens };
    },
    async writeTokens(tokens) {
      assertAvailable();
      storedTokens = tokens;
    },
    async clearTokens() {
      assertAvailable();
      storedTokens = null;
    },
    setFailing(nextIsFailing) {
      isFailing = nextIsFailing;
    },
  };
}
