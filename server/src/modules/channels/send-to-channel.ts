import { createHash } from 'node:crypto';
import { splitAddresses } from '@frostcall/contract';
import type { Context } from '../../context';
import { getRejectionKind } from '../../infrastructure/mail/mailer';
import { buildEmailContent } from './messages/email-content';
import type { ChannelMessage } from './messages/message';
import { buildSlackPayload } from './messages/slack-payload';
import { buildTeamsPayload } from './messages/teams-payload';
import type { ChannelRow } from './schema';
import {
  getRequestFailureCause,
  getResponseFailureCause,
  parseRetryAfter,
  type SendFailure,
} from './send-failure';

/** These apply to email channels only. */
interface SendOptions {
  /** Constant across the attempts of one message, as the Message-IDs derive from it. */
  messageKey: string;
  skippedAddresses?: string[];
  onAddressDelivered?: (address: string) => Promise<void>;
}

/** The error is reduced to a cause and never logged, because its message can hold the URL. */
async function postToWebhook(
  { webhookClient, clock }: Context,
  url: string,
  payload: object,
): Promise<SendFailure | undefined> {
  try {
    const response = await webhookClient.post(url, payload);
    const cause = getResponseFailureCause(response);
    return cause && { cause, retryAfterMs: parseRetryAfter(response.retryAfter, clock.now()) };
  } catch (error) {
    return { cause: getRequestFailureCause(error) };
  }
}

async function emailAddresses(
  { mailer, logger }: Context,
  target: string,
  message: ChannelMessage,
  { messageKey, skippedAddresses = [], onAddressDelivered }: SendOptions,
): Promise<SendFailure | undefined> {
  const addresses = splitAddresses(target).filter(address => !skippedAddresses.includes(address));
  const content = buildEmailContent(message);
  const errorsByAddress = new Map<string, unknown>();

  await Promise.all(
    addresses.map(to => {
      const addressKey = createHash('sha256').update(to).digest('hex').slice(0, 12);
      return mailer.send({ ...content, to, messageKey: `${messageKey}.${addressKey}` }).then(
        () => onAddressDelivered?.(to),
        (error: unknown) => void errorsByAddress.set(to, error),
      );
    }),
  );
  if (errorsByAddress.size === 0) return undefined;

  const serverError = [...errorsByAddress.values()].find(
    error => getRejectionKind(error) !== 'permanent',
  );
  if (serverError) logger.warn({ err: serverError }, 'The mail server did not accept an email');
  return {
    cause: serverError ? 'mail_server_error' : 'recipient_rejected',
    failedAddresses: addresses.filter(address => errorsByAddress.has(address)),
  };
}

/** Makes one attempt. Resolves with undefined when the whole channel accepted the message. */
export async function sendToChannel(
  context: Context,
  { id, type, target }: ChannelRow,
  message: ChannelMessage,
  options: SendOptions,
): Promise<SendFailure | undefined> {
  const buildPayload = type === 'slack' ? buildSlackPayload : buildTeamsPayload;
  const failure = await (type === 'email'
    ? emailAddresses(context, target, message, options)
    : postToWebhook(context, target, buildPayload(message)));
  if (failure) {
    context.logger.warn({ channelId: id, type, cause: failure.cause }, 'Channel send failed');
  }
  return failure;
}
