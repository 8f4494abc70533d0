import {
  ApiError,
  LIMITS,
  PASSWORD_RESET_LIFETIME_MINUTES,
  newPasswordSchema,
  type ErrorCode,
} from '@frostcall/contract';
import type { FastifyError, FastifyPluginCallback, FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Context } from '../../context';
import { PAGE_ROUTE_OPTIONS, sendPage } from '../../infrastructure/http/send-page';
import { getOpenInvite } from './accept-invite';
import { getOpenReset, resetPassword } from './password-reset';

interface Message {
  title: string;
  message: string;
}

const ERROR_MESSAGES: Partial<Record<ErrorCode, Message>> = {
  invite_invalid: {
    title: "This invite link doesn't work",
    message:
      'It may be incomplete, withdrawn or replaced by a newer one. Open your latest invite email, or ask your safety team to send a new one.',
  },
  invite_expired: {
    title: 'This invite has expired',
    message: 'Ask your safety team to send you a new one.',
  },
  invite_used: {
    title: 'This invite was already used',
    message: 'Open Frostcall on your phone and sign in with your work email and password.',
  },
  not_set_up: {
    title: "Your company isn't set up",
    message: 'No organization account found. Ask your safety team for help.',
  },
  reset_link_invalid: {
    title: 'This reset link no longer works',
    message: `A link works once and expires after ${PASSWORD_RESET_LIFETIME_MINUTES} minutes. Open Frostcall and tap "Forgot password?" to get a new one.`,
  },
};

const UNEXPECTED_ERROR_MESSAGE: Message = {
  title: 'Frostcall had a problem',
  message: 'Reload this page in a moment.',
};

const resetFormSchema = z.object({ password: newPasswordSchema });

type TokenRoute = { Params: { token: string } };

/** The pages that the emailed links open when the app does not. A GET never uses up a link. */
export function createAuthPages(context: Context): FastifyPluginCallback {
  async function sendResetForm(reply: FastifyReply, token: string): Promise<FastifyReply> {
    const { email } = await getOpenReset(context, token);
    const hasError = reply.statusCode === 400;
    return sendPage(reply, 'reset-password', { email, hasError, limits: LIMITS });
  }

  return (app, _options, done) => {
    app.setErrorHandler<FastifyError>((error, request, reply) => {
      const message = error instanceof ApiError && ERROR_MESSAGES[error.code];
      if (message) return sendPage(reply.status(error.status), 'auth-message', message);
      const status = error.statusCode ?? 500;
      if (status >= 500) request.log.error({ err: error }, 'Page request failed');
      return sendPage(reply.status(status), 'auth-message', UNEXPECTED_ERROR_MESSAGE);
    });

    app.get<TokenRoute>(
      '/invite/:token',
      PAGE_ROUTE_OPTIONS,
      async ({ params: { token } }, reply) => {
        const invite = await getOpenInvite(context, token);
        const url = `${context.config.PUBLIC_URL}/invite/${token}`;
        return sendPage(reply, 'invite', { ...invite, token, url });
      },
    );

    app.get<TokenRoute>('/reset-password/:token', PAGE_ROUTE_OPTIONS, ({ params }, reply) =>
      sendResetForm(reply, params.token),
    );

    app.post<TokenRoute>(
      '/reset-password/:token',
      PAGE_ROUTE_OPTIONS,
      async ({ params, body }, reply) => {
        const form = resetFormSchema.safeParse(body);
        if (!form.success) return sendResetForm(reply.status(400), params.token);
        await resetPassword(context, { token: params.token, password: form.data.password });
        return sendPage(reply, 'auth-message', {
          title: 'Your password is changed',
          message: 'Open Frostcall on your phone and sign in with your new password.',
        });
      },
    );
    done();
  };
}
