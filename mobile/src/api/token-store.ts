import { sessionTokensSchema, type SessionTokens } from '@frostcall/contract';
import type { KeyValueStorage } from '../device/device-services';

const STORAGE_KEY = 'session-tokens';

/** Keeps the session's tokens in memory and in the keychain. They never enter the Redux store. */
export interface TokenStore {
  getTokens(): SessionTokens | null;
  loadTokens(): Promise<void>;
  saveTokens(tokens: SessionTokens): Promise<void>;
  clearTokens(): Promise<void>;
}

export function createTokenStore(secureStorage: KeyValueStorage): TokenStore {
  let currentTokens: SessionTokens | null = null;
  return {
    getTokens: () => currentTokens,
    async loadTokens() {
      const json = await secureStorage.getItem(STORAGE_KEY);
      currentTokens = json ? sessionTokensSchema.parse(JSON.parse(json)) : null;
    },
    async saveTokens({ sessionToken, refreshToken }) {
      // Written first: the server retires the previous refresh token once the new pair is used.
      await secureStorage.setItem(STORAGE_KEY, JSON.stringify({ sessionToken, refreshToken }));
      currentTokens = { sessionToken, refreshToken };
    },
    async clearTokens() {
      currentTokens = null;
      await secureStorage.removeItem(STORAGE_KEY);
    },
  };
}
