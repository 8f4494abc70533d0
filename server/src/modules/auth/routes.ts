import type { authRoutes } from '@frostcall/contract';
import type { Context } from '../../context';
import type { ServerModule } from '../module';
import { logIn } from './log-in';
import { refreshSession, revokeSession } from './sessions';

export function createAuthModule(context: Context): ServerModule<typeof authRoutes> {
  return {
    handlers: {
      logIn: ({ body }) => logIn(context, body),
      refreshSession: ({ body }) => refreshSession(context, body.refreshToken),
      logOut: ({ caller }) => revokeSession(context, caller),
    },
  };
}
