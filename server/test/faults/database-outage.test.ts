import type { ResponseError } from '@frostcall/dev/testing/api-client';
import { waitUntil } from '@frostcall/dev/testing/wait-until';
import { expect, test } from 'vitest';
import { createCluster } from './cluster';
import { startDatabaseProxy } from './database-proxy';
import { lockTable, waitForBlockedQuery } from './table-locks';

const DROP_COUNT = 20;
const CONCURRENT_REQUEST_COUNT = 12;

async function startProcessBehindProxy() {
  const cluster = await createCluster();
  const proxy = await startDatabaseProxy(cluster.database.url);
  return { ...cluster, proxy, server: await cluster.startProcess(proxy.url) };
}

function getStatus(request: Promise<unknown>) {
  return request.then(
    () => 200,
    (error: ResponseError) => error.status,
  );
}

test('requests get 503 while the database is unreachable', async () => {
  const { proxy, server, employee } = await startProcessBehindProxy();

  proxy.startOutage();

  await expect(employee.getClient(server).listAlerts()).rejects.toMatchObject({
    status: 503,
    code: 'service_unavailable',
  });
  expect((await fetch(`${server.url}/health`)).status).toBe(503);
});

test(
  'the server works as before after its connections drop 20 times under load',
  { timeout: 180_000 },
  async () => {
    const { proxy, server, lead, employee, insertDraft } = await startProcessBehindProxy();
    const client = lead.getClient(server);
    const recording = await employee.connectSocket(server);
    const statuses = new Set<number>();

    for (let dropIndex = 0; dropIndex < DROP_COUNT; dropIndex += 1) {
      const drafts = await Promise.all(
        Array.from({ length: CONCURRENT_REQUEST_COUNT }, insertDraft),
      );
      const requests = drafts.map(draft => getStatus(client.holdDraft({ params: draft })));
      await Promise.race(requests);
      recording.events.length = 0;
      proxy.dropConnections();
      (await Promise.all(requests)).forEach(status => statuses.add(status));
      // The socket adapter has reconnected, so the next drop hits it again.
      await recording.waitForEvent('resync');
    }
    const draft = await insertDraft();
    await client.approveDraft({ params: draft, body: { version: 1 } });

    expect([...statuses].sort()).toEqual([200, 503]);
    expect(await recording.waitForEvent('alert:sent')).toMatchObject({ id: draft.id });
    // Closing a pool waits for every checked-out connection, so a leaked slot prevents a clean exit.
    expect(await server.stop('SIGTERM')).toBe(0);
  },
);

test('an app that missed an alert during an outage is told to refetch', async () => {
  const { proxy, server, lead, employee, insertDraft, startProcess, webhooks } =
    await startProcessBehindProxy();
  const healthyServer = await startProcess();
  const recording = await employee.connectSocket(server);
  const draft = await insertDraft();

  proxy.startOutage();
  await lead.getClient(healthyServer).approveDraft({ params: draft, body: { version: 1 } });
  await waitUntil(() => webhooks.posts.length > 0);
  proxy.endOutage();
  await recording.waitForEvent('resync');

  expect((await employee.getClient(server).listAlerts()).items).toMatchObject([{ id: draft.id }]);
});

test('a member who was deactivated during an outage is disconnected after it', async () => {
  const { proxy, server, employee, db } = await startProcessBehindProxy();
  const { socket } = await employee.connectSocket(server);

  proxy.startOutage();
  await db.$client.query("update memberships set status = 'deactivated' where id = $1", [
    employee.membershipId,
  ]);
  proxy.endOutage();

  await expect.poll(() => socket.disconnected, { timeout: 30_000 }).toBe(true);
});

test(
  'a job that was running when the connections dropped is completed',
  { timeout: 120_000 },
  async () => {
    const { proxy, server, lead, db, insertDraft, webhooks, countActiveJobs } =
      await startProcessBehindProxy();
    const unlockTable = await lockTable(db, 'deliveries');
    await lead
      .getClient(server)
      .approveDraft({ params: await insertDraft(), body: { version: 1 } });
    await waitForBlockedQuery(db);

    proxy.startOutage();
    await unlockTable();
    await waitUntil(async () => (await getStatus(lead.getClient(server).listAlerts())) === 503);
    proxy.endOutage();
    await waitUntil(
      async () => webhooks.posts.length > 0 && (await countActiveJobs()) === 0,
      60_000,
    );

    expect(webhooks.posts).toHaveLength(1);
  },
);
