import { waitUntil } from '@frostcall/dev/testing/wait-until';
import { expect, test } from 'vitest';
import { attemptDeliveryJob } from '../../src/modules/delivery/attempt-delivery';
import { CHANNEL_ADDRESS, createCluster, SLACK_URL } from './cluster';
import { lockTable, waitForBlockedQuery } from './table-locks';

const RECOVERY_TIMEOUT_MS = 60_000;
const TEST_TIMEOUT_MS = 180_000;

test(
  'an alert is delivered once after SIGKILL between approval and delivery',
  { timeout: TEST_TIMEOUT_MS },
  async () => {
    const cluster = await createCluster();
    const server = await cluster.startProcess();
    const unlockTable = await lockTable(cluster.db, 'deliveries');
    await cluster.lead
      .getClient(server)
      .approveDraft({ params: await cluster.insertDraft(), body: { version: 1 } });
    await waitForBlockedQuery(cluster.db);

    await server.stop('SIGKILL');
    await unlockTable();
    await cluster.startProcess();
    await waitUntil(async () => (await cluster.countActiveJobs()) === 0, RECOVERY_TIMEOUT_MS);

    expect(cluster.webhooks.posts).toHaveLength(1);
    expect(cluster.smtp.getEmailsTo(CHANNEL_ADDRESS)).toHaveLength(1);
  },
);

test(
  'only the attempt in flight is repeated after SIGKILL during delivery',
  { timeout: TEST_TIMEOUT_MS },
  async () => {
    const cluster = await createCluster();
    const server = await cluster.startProcess();
    cluster.webhooks.queueReplies(SLACK_URL, ['stall']);
    await cluster.lead
      .getClient(server)
      .approveDraft({ params: await cluster.insertDraft(), body: { version: 1 } });
    await waitUntil(
      async () =>
        cluster.webhooks.posts.length > 0 &&
        (await cluster.countActiveJobs(attemptDeliveryJob.name)) === 1,
    );

    await server.stop('SIGKILL');
    await cluster.startProcess();
    await waitUntil(async () => (await cluster.countActiveJobs()) === 0, RECOVERY_TIMEOUT_MS);

    expect(cluster.webhooks.posts).toHaveLength(2);
    expect(cluster.smtp.getEmailsTo(CHANNEL_ADDRESS)).toHaveLength(1);
  },
);

test('SIGTERM lets an in-flight request finish', async () => {
  const cluster = await createCluster();
  const server = await cluster.startProcess();
  const draft = await cluster.insertDraft();
  const unlockTable = await lockTable(cluster.db, 'audit_events');
  const response = cluster.lead.getClient(server).holdDraft({ params: draft });
  await waitForBlockedQuery(cluster.db);

  const exitCode = server.stop('SIGTERM');
  await waitUntil(() =>
    fetch(`${server.url}/health`).then(
      ({ ok }) => !ok,
      () => true,
    ),
  );
  await unlockTable();

  expect(await response).toMatchObject({ status: 'held' });
  expect(await exitCode).toBe(0);
});

test('SIGTERM lets an in-flight job finish', async () => {
  const cluster = await createCluster();
  const server = await cluster.startProcess();
  const unlockTable = await lockTable(cluster.db, 'deliveries');
  await cluster.lead
    .getClient(server)
    .approveDraft({ params: await cluster.insertDraft(), body: { version: 1 } });
  await waitForBlockedQuery(cluster.db);

  const exitCode = server.stop('SIGTERM');
  await waitUntil(() =>
    fetch(`${server.url}/health`).then(
      ({ ok }) => !ok,
      () => true,
    ),
  );
  await unlockTable();

  expect(await exitCode).toBe(0);
  expect((await cluster.db.$client.query('select status from alerts')).rows).toEqual([
    { status: 'sent' },
  ]);
});
