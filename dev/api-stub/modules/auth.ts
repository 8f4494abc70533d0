import type { authRoutes } from '@frostcall/contract';
import type { SharedRecords, StubModule } from '../stub-module';

export const STUB_TOKENS = {
  sessionToken: 'stub-session-token',
  refreshToken: 'stub-refresh-token',
};

export function createAuthStub(records: SharedRecords): StubModule<typeof authRoutes> {
  return {
    records: {},
    handlers: {
      logIn: () => ({ ...records.account, ...STUB_TOKENS }),
      refreshSession: () => STUB_TOKENS,
      logOut: () => undefined,
    },
  };
}
