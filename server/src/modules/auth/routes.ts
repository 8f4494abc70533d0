import type { authRoutes } from '@frostcall/contract';
import type { Context } from '../../context';
import { createJobHandler } from '../../infrastructure/jobs/job';
import type { ServerModule } from '../module';
import { sendInviteEmail, sendInviteJob } from './invites';
import { logIn } from './log-in';
import { refreshSession, revokeSession } from './sessions';

export function createAuthModule(context: Context): ServerModule<typeof authRoutes> {
  return {
    handlers: {
      logIn: ({ body }) => logIn(context, body),
      refreshSession: ({ body }) => refreshSession(context, body.refreshToken),
      logOut: ({ caller }) => revokeSession(context, caller),
    },
    jobHandlers: [
      createJobHandler(sendInviteJob, ({ inviteId }) => sendInviteEmail(context, inviteId)),
    ],
  };
}
