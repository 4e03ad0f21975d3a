import type { TokenStorage } from '@/services/token-storage';

const TOKENS_KEY = 'session-tokens';

export const browserTokenStorage: TokenStorage = {
  readTokens: async () => JSON.parse(localStorage.getItem(TOKENS_KEY) ?? 'null'),
  writeTokens: async (tokens) => localStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
  clearTokens: async () => localStorage.removeItem(TOKENS_KEY),
};
