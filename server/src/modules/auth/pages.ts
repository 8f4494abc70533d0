import {
  ApiError,
  LIMITS,
  PASSWORD_RESET_LIFETIME_MINUTES,
  newPasswordSchema,
  type ErrorCode,
} from '@frostcall/contract';
import type { FastifyPluginCallback, FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Context } from '../../context';
import { renderTemplate } from '../../infrastructure/templates';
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

function sendPage(reply: FastifyReply, templateName: string, data: object): FastifyReply {
  return reply
    .type('text/html; charset=utf-8')
    .header('Cache-Control', 'no-store')
    .send(renderTemplate(templateName, data));
}

/** The pages that the emailed links open when the app does not. A GET never uses up a link. */
export function createAuthPages(context: Context): FastifyPluginCallback {
  async function sendResetForm(reply: FastifyReply, token: string): Promise<FastifyReply> {
    const { email } = await getOpenReset(context, token);
    const hasError = reply.statusCode === 400;
    return sendPage(reply, 'reset-password', { email, hasError, limits: LIMITS });
  }

  return (app, _options, done) => {
    app.setErrorHandler((error, request, reply) => {
      const message = error instanceof ApiError && ERROR_MESSAGES[error.code];
      if (message) return sendPage(reply.status(error.status), 'auth-message', message);
      request.log.error({ err: error }, 'Page request failed');
      return sendPage(reply.status(500), 'auth-message', UNEXPECTED_ERROR_MESSAGE);
    });
    const options = { schema: { hide: true } };

    app.get<TokenRoute>('/invite/:token', options, async ({ params: { token } }, reply) => {
      const invite = await getOpenInvite(context, token);
      const url = `${context.config.PUBLIC_URL}/invite/${token}`;
      return sendPage(reply, 'invite', { ...invite, token, url });
    });

    app.get<TokenRoute>('/reset-password/:token', options, ({ params }, reply) =>
      sendResetForm(reply, params.token),
    );

    app.post<TokenRoute>('/reset-password/:token', options, async ({ params, body }, reply) => {
      const form = resetFormSchema.safeParse(body);
      if (!form.success) return sendResetForm(reply.status(400), params.token);
      await resetPassword(context, { token: params.token, password: form.data.password });
      return sendPage(reply, 'auth-message', {
        title: 'Your password is changed',
        message: 'Open Frostcall on your phone and sign in with your new password.',
      });
    });
    done();
  };
}
