import { sessionTokensSchema, type SessionTokens } from '@frostcall/contract';
import type { KeyValueStorage } from '../device/store-services';

const STORAGE_KEY = 'session-tokens';

/** Keeps the session's tokens in memory and in the keychain. They never enter the Redux store. */
export interface TokenStore {
  getTokens(): SessionTokens | null;
  /** Changes on each sign-in and sign-out, and not on a refresh. */
  getGeneration(): number;
  /** True from a call of `loadTokens` until a read succeeds or the session changes. */
  isLoadPending(): boolean;
  loadTokens(): Promise<void>;
  /** Stores the tokens of a new session. */
  saveTokens(tokens: SessionTokens): Promise<void>;
  /** Stores the refreshed tokens of the current session. */
  rotateTokens(tokens: SessionTokens): Promise<void>;
  clearTokens(): Promise<void>;
}

function parseTokens(json: string | null): SessionTokens | null {
  try {
    return sessionTokensSchema.parse(JSON.parse(json ?? ''));
  } catch {
    return null;
  }
}

export function createTokenStore(secureStorage: KeyValueStorage): TokenStore {
  let currentTokens: SessionTokens | null = null;
  let generation = 0;
  let isLoadPending = false;

  function resetTokens(): void {
    generation += 1;
    currentTokens = null;
    isLoadPending = false;
  }

  async function rotateTokens({ sessionToken, refreshToken }: SessionTokens): Promise<void> {
    const startGeneration = generation;
    // Written first: the server retires the previous refresh token once the new pair is used.
    await secureStorage.setItem(STORAGE_KEY, JSON.stringify({ sessionToken, refreshToken }));
    if (generation === startGeneration) currentTokens = { sessionToken, refreshToken };
  }

  return {
    getTokens: () => currentTokens,
    getGeneration: () => generation,
    isLoadPending: () => isLoadPending,
    async loadTokens() {
      isLoadPending = true;
      const json = await secureStorage.getItem(STORAGE_KEY);
      // Another read finished first, or the session changed.
      if (!isLoadPending) return;
      isLoadPending = false;
      currentTokens = parseTokens(json);
    },
    saveTokens(tokens) {
      resetTokens();
      return rotateTokens(tokens);
    },
    rotateTokens,
    clearTokens() {
      resetTokens();
      return secureStorage.removeItem(STORAGE_KEY);
    },
  };
}
