import type { authRoutes, LoginResult } from '@frostcall/contract';
import type { SharedRecords, StubModule } from '../stub-module';

export const STUB_TOKENS = {
  sessionToken: 'stub-session-token',
  refreshToken: 'stub-refresh-token',
};

export function createAuthStub(records: SharedRecords): StubModule<typeof authRoutes> {
  const getLoginResult = (): LoginResult => ({ ...records.account, ...STUB_TOKENS });
  return {
    records: {},
    handlers: {
      logIn: getLoginResult,
      refreshSession: () => STUB_TOKENS,
      logOut: () => undefined,
      verifyPassword: () => undefined,
      getInvite: () => ({
        email: records.account.user.email,
        role: records.account.membership.role,
        organizationName: records.account.organization.name,
      }),
      acceptInvite: getLoginResult,
      requestPasswordReset: () => undefined,
      resetPassword: getLoginResult,
    },
  };
}
