import type { authRoutes } from '@frostcall/contract';
import type { Context } from '../../context';
import { createJobHandler, createRecurringJobHandler } from '../../infrastructure/jobs/job';
import type { ServerModule } from '../module';
import { acceptInvite, getOpenInvite } from './accept-invite';
import { disconnectUsersJob } from './disconnect-users-job';
import { sendInviteEmail, sendInviteJob } from './invites';
import { logIn, verifyPassword } from './log-in';
import { createAuthPages } from './pages';
import {
  requestPasswordReset,
  resetPassword,
  sendPasswordResetEmail,
  sendPasswordResetJob,
} from './password-reset';
import { PRUNE_INTERVAL_MS, pruneExpiredRows } from './prune-expired-rows';
import { createLoginResult, refreshSession, revokeSession } from './sessions';

export function createAuthModule(context: Context): ServerModule<typeof authRoutes> {
  return {
    handlers: {
      logIn: ({ body, request }) => logIn(context, body, request.ip),
      refreshSession: ({ body }) => refreshSession(context, body.refreshToken),
      logOut: ({ body }) => revokeSession(context, body.refreshToken),
      verifyPassword: ({ caller, body, request }) =>
        verifyPassword(context, caller, body.password, request.ip),
      getInvite: ({ params }) => getOpenInvite(context, params.token),
      acceptInvite: ({ body }) => acceptInvite(context, body),
      requestPasswordReset: ({ body }) => requestPasswordReset(context, body.email),
      resetPassword: async ({ body }) =>
        createLoginResult(context, await resetPassword(context, body)),
    },
    jobHandlers: [
      createJobHandler(sendInviteJob, ({ inviteId }) => sendInviteEmail(context, inviteId)),
      createJobHandler(sendPasswordResetJob, ({ resetId }) =>
        sendPasswordResetEmail(context, resetId),
      ),
      createJobHandler(disconnectUsersJob, ({ userIds }) =>
        Promise.resolve(context.realtime.disconnectUsers(userIds)),
      ),
      createRecurringJobHandler('prune-auth-rows', PRUNE_INTERVAL_MS, () =>
        pruneExpiredRows(context),
      ),
    ],
    pagesPlugin: createAuthPages(context),
  };
}
