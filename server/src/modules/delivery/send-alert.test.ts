import { randomUUID } from 'node:crypto';
import { insertDraft } from '@frostcall/dev/seed/factories';
import { waitUntil } from '@frostcall/dev/testing/wait-until';
import { expect, onTestFinished, test } from 'vitest';
import {
  addChannel,
  ALL_DELIVERY_TYPES,
  approveAlert,
  getAlertEmails,
} from '../../../test/delivery-fixtures';
import { setUpServer } from '../../../test/setup-server';
import { enqueueReminderEmails } from './member-emails';
import { sendAlert } from './send-alert';

const server = await setUpServer({ webhookTimeoutMs: 120_000 });

async function createSiteWithChannels() {
  const records = await server.createOrganization();
  const slack = await addChannel(records, 'slack');
  const teams = await addChannel(records, 'teams');
  const email = await addChannel(records, 'email');
  return { ...records, slack, teams, email };
}

test('an approved alert reaches every channel once, also when its job runs again', async () => {
  const records = await createSiteWithChannels();
  const alert = await approveAlert(server, records);
  await server.waitForIdleJobs();

  await sendAlert(server.context, alert.id);
  await server.waitForIdleJobs();

  expect(server.webhooks.getPostsTo(records.slack.target)).toHaveLength(1);
  expect(server.webhooks.getPostsTo(records.teams.target)).toHaveLength(1);
  expect(getAlertEmails(server, records.email.target, alert)).toHaveLength(1);
  expect(getAlertEmails(server, records.employee.email, alert)).toHaveLength(1);
});

test('a stalled channel delays no other channel and no push', async () => {
  const records = await createSiteWithChannels();
  server.webhooks.queueReplies(records.slack.target, ['stall']);
  onTestFinished(() => server.webhooks.releaseStalledPosts());

  const alert = await approveAlert(server, records);
  await waitUntil(() => server.webhooks.getPostsTo(records.slack.target).length === 1);
  await waitUntil(() => server.webhooks.getPostsTo(records.teams.target).length === 1);
  await waitUntil(() => getAlertEmails(server, records.email.target, alert).length === 1);
  await waitUntil(() => server.pushes.some(push => push.payload.id === alert.id));

  expect((await records.lead.listDeliveries({ params: alert })).items).toContainEqual(
    expect.objectContaining({ channelType: 'slack', status: 'pending' }),
  );
});

test('only the chosen delivery types are used', async () => {
  const records = await createSiteWithChannels();

  const alert = await approveAlert(server, records, { channels: ['teams'] });
  await server.waitForIdleJobs();

  expect((await records.lead.listDeliveries({ params: alert })).items).toMatchObject([
    { channelType: 'teams', status: 'delivered' },
  ]);
  expect(JSON.stringify([server.pushes, server.smtp.emails])).not.toContain(alert.title);
});

test.each(['pending', 'held', 'discarded', 'expired'] as const)(
  'a draft with status %s produces no push, webhook post or email',
  async status => {
    const { site, employee } = await createSiteWithChannels();
    const text = randomUUID();
    const draft = await insertDraft(server.context, site, {
      status,
      title: text,
      body: text,
      channels: ALL_DELIVERY_TYPES,
    });

    await sendAlert(server.context, draft.id);
    await enqueueReminderEmails(server.context.db, draft.id, [employee.userId]);
    await server.advanceClock(20 * 60_000);

    const outputs = JSON.stringify([server.pushes, server.webhooks.posts, server.smtp.emails]);
    expect(outputs).not.toContain(text);
    expect(outputs).not.toContain(draft.id);
  },
);

test("the site's leads are told when a delivery ends", async () => {
  const records = await createSiteWithChannels();
  const recording = await records.lead.connectSocket();

  const alert = await approveAlert(server, records, { channels: ['slack'] });

  expect(await recording.waitForEvent('delivery:updated')).toEqual({ alertId: alert.id });
  recording.socket.close();
});
