import { buildNwsFeature } from '@frostcall/dev/fakes/weather/nws-features';
import { waitUntil } from '@frostcall/dev/testing/wait-until';
import { expect, test } from 'vitest';
import { CHANNEL_ADDRESS, createCluster } from './cluster';

async function startTwoProcesses() {
  const cluster = await createCluster();
  const [first, second] = await Promise.all([cluster.startProcess(), cluster.startProcess()]);
  return { ...cluster, first, second };
}

test('two processes create one draft per weather alert', async () => {
  const { weather, lead, first } = await startTwoProcesses();
  const listEvents = async () =>
    (await lead.getClient(first).listDrafts()).items.map(draft => draft.sourceEvent?.event);

  weather.nwsFeatures.push(buildNwsFeature({ event: 'Blizzard Warning' }));
  await waitUntil(async () => (await listEvents()).length > 0);
  weather.nwsFeatures.push(buildNwsFeature({ event: 'Cold Weather Advisory' }));
  await waitUntil(async () => (await listEvents()).includes('Cold Weather Advisory'));

  expect(await listEvents()).toEqual(['Cold Weather Advisory', 'Blizzard Warning']);
});

test('an alert approved on both processes is delivered once per channel', async () => {
  const { lead, first, second, webhooks, smtp, insertDraft, countActiveJobs } =
    await startTwoProcesses();
  const input = { params: await insertDraft(), body: { version: 1 } };

  await Promise.allSettled([
    lead.getClient(first).approveDraft(input),
    lead.getClient(second).approveDraft(input),
  ]);
  await waitUntil(async () => (await countActiveJobs()) === 0);

  expect(webhooks.posts).toHaveLength(1);
  expect(smtp.getEmailsTo(CHANNEL_ADDRESS)).toHaveLength(1);
});

test('an event reaches the sockets of both processes', async () => {
  const { lead, employee, first, second, insertDraft } = await startTwoProcesses();
  const sockets = await Promise.all([
    employee.connectSocket(first),
    employee.connectSocket(second),
  ]);
  const draft = await insertDraft();

  await lead.getClient(first).approveDraft({ params: draft, body: { version: 1 } });

  for (const socket of sockets) {
    expect(await socket.waitForEvent('alert:sent')).toMatchObject({ id: draft.id });
  }
});

test("deactivating a member on one process closes the member's socket on the other", async () => {
  const { lead, employee, site, first, second } = await startTwoProcesses();
  const { socket } = await employee.connectSocket(second);

  await lead.getClient(first).updatePerson({
    params: { id: employee.membershipId },
    body: { role: 'employee', siteIds: [site.id], status: 'deactivated' },
  });

  await expect.poll(() => socket.disconnected, { timeout: 20_000 }).toBe(true);
});
