import { z } from 'zod';
import { emailSchema, idParamsSchema, idSchema, timestampSchema } from './fields';
import { LIMITS } from './limits';
import { createPageSchema, pageQuerySchema } from './pagination';
import type { RouteTable } from './route';

export const channelTypeSchema = z.enum(['slack', 'teams', 'email']);
export type ChannelType = z.infer<typeof channelTypeSchema>;

/** The ways in which an alert can be delivered. */
export const deliveryTypeSchema = z.enum(['push', ...channelTypeSchema.options]);
export type DeliveryType = z.infer<typeof deliveryTypeSchema>;

/** Why a message did not reach a channel. */
export const failureCauseSchema = z.enum([
  'webhook_not_found',
  'webhook_forbidden',
  'webhook_redirected',
  'webhook_blocked',
  'channel_archived',
  'channel_deleted',
  'message_rejected',
  'rate_limited',
  'service_error',
  'timeout',
  'unreachable',
  'recipient_rejected',
  'mail_server_error',
]);
export type FailureCause = z.infer<typeof failureCauseSchema>;

const channelSchema = z.object({
  id: idSchema,
  siteId: idSchema,
  type: channelTypeSchema,
  /** Email addresses joined with ", ", or a masked webhook URL. */
  target: z.string(),
  lastTestAt: timestampSchema.nullable(),
  lastTestResult: z.enum(['ok', 'failed']).nullable(),
  lastTestFailureCause: failureCauseSchema.nullable(),
  lastTestFailedAddresses: z.array(z.string()),
});
export type Channel = z.infer<typeof channelSchema>;

/** A test older than this no longer shows that the channel works. */
export const CHANNEL_TEST_VALIDITY_DAYS = 60;

const MAX_WEBHOOK_URL_LENGTH = 2000;
const MAX_TARGET_LENGTH = 10_000;
const webhookUrlSchema = z
  .string()
  .max(MAX_WEBHOOK_URL_LENGTH)
  .regex(/^https:\/\/[!-~]+$/i)
  .pipe(z.url());

/** The `Name <address>` form, in which mail programs copy their recipients. */
const NAMED_ADDRESS = /(?:^|[,;\n]) *(?:"[^"]*" ?|[^,;\n<>@"]{0,100})<([^<>]*)>/g;

/** Splits typed or pasted text into distinct lower-case entries, which may still be invalid. */
export function splitAddresses(text: string): string[] {
  const entries = text
    .replace(NAMED_ADDRESS, ' $1 ')
    .toLowerCase()
    .split(/[\s,;]+/);
  return [...new Set(entries.filter(Boolean))];
}

export function joinAddresses(addresses: string[]): string {
  return addresses.join(', ');
}

export type TargetProblem =
  | { code: 'invalid_url' | 'no_address' | 'too_many_addresses' }
  | { code: 'invalid_address'; address: string };

/** The rules for a channel's target, shared by the form and the server. */
export function findTargetProblem(type: ChannelType, target: string): TargetProblem | undefined {
  if (type !== 'email') {
    return webhookUrlSchema.safeParse(target.trim()).success ? undefined : { code: 'invalid_url' };
  }
  if (target.length > MAX_TARGET_LENGTH) return { code: 'too_many_addresses' };

  const addresses = splitAddresses(target);
  if (addresses.length === 0) return { code: 'no_address' };
  const address = addresses.find(entry => !emailSchema.safeParse(entry).success);
  if (address) return { code: 'invalid_address', address };
  return addresses.length > LIMITS.emailChannelAddressCount
    ? { code: 'too_many_addresses' }
    : undefined;
}

const channelInputSchema = z.object({
  type: channelTypeSchema,
  /** An https URL, or email addresses as an array or separated by commas, semicolons or line breaks. */
  target: z.union([
    z.string().max(MAX_TARGET_LENGTH),
    z.array(z.string().max(LIMITS.emailLength)).max(LIMITS.emailChannelAddressCount),
  ]),
});
export type ChannelInput = z.infer<typeof channelInputSchema>;

/** A `target` that is absent, or equal to the masked one, keeps the stored target. */
const channelUpdateSchema = channelInputSchema.partial();
export type ChannelUpdate = z.infer<typeof channelUpdateSchema>;

export const channelErrorStatuses = { webhook_not_public: 400 } as const;

export const channelRoutes = {
  listChannels: {
    method: 'GET',
    path: '/sites/:id/channels',
    access: 'lead',
    summary: "List a site's channels, oldest first",
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(channelSchema),
  },
  createChannel: {
    method: 'POST',
    path: '/sites/:id/channels',
    access: 'lead',
    summary: 'Add a channel to a site',
    params: idParamsSchema,
    body: channelInputSchema,
    response: channelSchema,
  },
  updateChannel: {
    method: 'PUT',
    path: '/channels/:id',
    access: 'lead',
    summary: "Change a channel's target. An absent or masked target keeps the stored one",
    params: idParamsSchema,
    body: channelUpdateSchema,
    response: channelSchema,
  },
  deleteChannel: {
    method: 'DELETE',
    path: '/channels/:id',
    access: 'lead',
    summary: 'Delete a channel',
    params: idParamsSchema,
  },
  testChannel: {
    method: 'POST',
    path: '/channels/:id/test',
    access: 'lead',
    summary: 'Send a test message and record its result',
    params: idParamsSchema,
    response: channelSchema,
  },
} satisfies RouteTable;
