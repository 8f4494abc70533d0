import type { WebhookReply } from '@frostcall/dev/fakes/webhook-stub';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import {
  addChannel,
  approveAlert,
  createAddress,
  getAlertEmails,
} from '../../../test/delivery-fixtures';
import { setUpServer } from '../../../test/setup-server';
import { createLogger } from '../../infrastructure/logger';
import { auditEvents } from '../audit/schema';
import { attemptDelivery } from './attempt-delivery';

const logLines: string[] = [];
const server = await setUpServer({
  logger: createLogger('debug', { write: line => logLines.push(line) }),
  webhookTimeoutMs: 4000,
});
const LONGEST_BACKOFF_MS = 45_000;
const FOUR_FAILURES = Array<WebhookReply>(4).fill({ status: 500 });

async function approveForChannel(
  type: 'slack' | 'email',
  replies: WebhookReply[],
  target?: string,
) {
  const records = await server.createOrganization();
  const channel = await addChannel(records, type, target);
  server.webhooks.queueReplies(channel.target, replies);
  const alert = await approveAlert(server, records, { channels: [type] });
  await server.waitForIdleJobs();
  return {
    ...records,
    channel,
    alert,
    getDelivery: async () => (await records.lead.listDeliveries({ params: alert })).items[0]!,
    getPostCount: () => server.webhooks.getPostsTo(channel.target).length,
  };
}

async function runRetries() {
  for (let index = 0; index < 4; index++) await server.advanceClock(LONGEST_BACKOFF_MS);
}

test('a 500 is retried until the delivery succeeds', async () => {
  const { getDelivery, getPostCount } = await approveForChannel('slack', [{ status: 500 }]);

  await runRetries();

  expect(await getDelivery()).toMatchObject({ status: 'delivered', failureCause: null });
  expect(getPostCount()).toBe(2);
});

test('a 429 is retried only after its Retry-After', async () => {
  const { getDelivery } = await approveForChannel('slack', [
    { status: 429, headers: { 'retry-after': '300' } },
  ]);

  await server.advanceClock(200_000);
  expect(await getDelivery()).toMatchObject({ status: 'pending', failureCause: 'rate_limited' });

  await server.advanceClock(100_000);
  expect(await getDelivery()).toMatchObject({ status: 'delivered', attemptCount: 2 });
});

test('a timeout is recorded as the cause and retried', async () => {
  const failure = { status: 500 };
  const { getDelivery } = await approveForChannel('slack', ['stall', failure, failure, 'stall']);

  await runRetries();

  expect(await getDelivery()).toMatchObject({ attemptCount: 4, failureCause: 'timeout' });
});

test('four failures mark the delivery as failed for the lead', async () => {
  const { lead, alert, getPostCount } = await approveForChannel('slack', FOUR_FAILURES);

  await runRetries();

  expect(getPostCount()).toBe(4);
  expect((await lead.listFailedDeliveries()).items).toMatchObject([
    { alertId: alert.id, status: 'failed', failureCause: 'service_error' },
  ]);
});

test('two simultaneous retries by a lead post once, and each step is audited', async () => {
  const { lead, alert, getDelivery, getPostCount } = await approveForChannel(
    'slack',
    FOUR_FAILURES,
  );
  await runRetries();
  const params = await getDelivery();

  await Promise.all([lead.retryDelivery({ params }), lead.retryDelivery({ params })]);
  await server.waitForIdleJobs();

  const events = await server.context.db
    .select()
    .from(auditEvents)
    .where(eq(auditEvents.alertId, alert.id))
    .orderBy(auditEvents.id);
  expect(getPostCount()).toBe(5);
  expect(events.slice(-3)).toMatchObject([
    { type: 'delivery_failed', details: { channelType: 'slack', cause: 'service_error' } },
    { type: 'delivery_retried', actorUserId: lead.userId },
    { type: 'delivered' },
  ]);
});

test('an attempt whose result is stored sends nothing when it runs again', async () => {
  const { getDelivery, getPostCount } = await approveForChannel('slack', []);

  await attemptDelivery(server.context, { deliveryId: (await getDelivery()).id, attemptNumber: 1 });

  expect(getPostCount()).toBe(1);
});

test('one rejected address fails the delivery, and the others get one email', async () => {
  const address = createAddress();
  const target = `typo@lakeside.invalid, ${address}`;
  const { alert, getDelivery } = await approveForChannel('email', [], target);

  await runRetries();

  expect(getAlertEmails(server, address, alert)).toHaveLength(1);
  expect(await getDelivery()).toMatchObject({
    status: 'failed',
    attemptCount: 4,
    failureCause: 'recipient_rejected',
    failedAddresses: ['typo@lakeside.invalid'],
  });
});

test('a retry after a correction emails only the corrected address', async () => {
  const [address, correctedAddress] = [createAddress(), createAddress()];
  const target = `typo@lakeside.invalid, ${address}`;
  const { lead, channel, alert, getDelivery } = await approveForChannel('email', [], target);
  await runRetries();

  await lead.updateChannel({ params: channel, body: { target: [correctedAddress, address] } });
  await lead.retryDelivery({ params: await getDelivery() });
  await server.waitForIdleJobs();

  expect(getAlertEmails(server, address, alert)).toHaveLength(1);
  expect(getAlertEmails(server, correctedAddress, alert)).toHaveLength(1);
});

test('deleting a channel ends its retries', async () => {
  const { lead, channel, getDelivery } = await approveForChannel('slack', FOUR_FAILURES);

  await lead.deleteChannel({ params: channel });
  await runRetries();

  expect(await getDelivery()).toMatchObject({ status: 'failed', failureCause: 'channel_deleted' });
});

test('a failing webhook URL appears in no response, job or log line', async () => {
  const { channel, getDelivery } = await approveForChannel('slack', FOUR_FAILURES);

  const jobs = await server.context.db.$client.query('select * from graphile_worker._private_jobs');

  const outputs = JSON.stringify([await getDelivery(), jobs.rows, logLines]);
  expect(logLines.join()).toContain('Channel send failed');
  expect(outputs).not.toContain(channel.target.split('/').at(-1));
});
