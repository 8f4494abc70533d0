import { waitUntil } from '@frostcall/dev/testing/wait-until';
import { expect, onTestFinished, test } from 'vitest';
import { CHANNEL_ADDRESS, createCluster, SLACK_URL, type Cluster } from './cluster';

const RECOVERY_TIMEOUT_MS = 60_000;
const TEST_TIMEOUT_MS = 180_000;

/** Blocks every write to `tableName` until the returned function is called. */
async function lockTable({ db }: Cluster, tableName: string) {
  const client = await db.$client.connect();
  onTestFinished(() => client.release(true));
  await client.query(`begin; lock table ${tableName} in share mode`);
  return () => client.query('rollback');
}

function waitForBlockedQuery({ db }: Cluster) {
  return waitUntil(async () => {
    const { rowCount } = await db.$client.query(
      "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
    );
    return rowCount;
  });
}

test(
  'an alert is delivered once after SIGKILL between approval and delivery',
  { timeout: TEST_TIMEOUT_MS },
  async () => {
    const cluster = await createCluster();
    const server = await cluster.startProcess();
    const unlockTable = await lockTable(cluster, 'deliveries');
    await cluster.lead
      .getClient(server)
      .approveDraft({ params: await cluster.insertDraft(), body: { version: 1 } });
    await waitForBlockedQuery(cluster);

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
        cluster.webhooks.posts.length > 0 && (await cluster.countActiveJobs('deliver%')) === 1,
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
  const unlockTable = await lockTable(cluster, 'audit_events');
  const response = cluster.lead.getClient(server).holdDraft({ params: draft });
  await waitForBlockedQuery(cluster);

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
  const unlockTable = await lockTable(cluster, 'deliveries');
  await cluster.lead
    .getClient(server)
    .approveDraft({ params: await cluster.insertDraft(), body: { version: 1 } });
  await waitForBlockedQuery(cluster);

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
