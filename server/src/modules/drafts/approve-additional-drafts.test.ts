import { insertSourceEvent } from '@frostcall/dev/seed/factories';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createStormFixture, listAuditEvents } from '../../../test/drafts/storm-fixture';
import { setUpServer } from '../../../test/setup-server';
import { alerts, type AlertRow } from '../alerts/schema';
import { channels } from '../channels/schema';

const server = await setUpServer();
const { db } = server.context;

function updateDraft(draft: AlertRow, values: Partial<AlertRow>) {
  return db.update(alerts).set(values).where(eq(alerts.id, draft.id));
}

function insertChannel({ orgId, siteId }: AlertRow, type: 'slack' | 'teams') {
  return db
    .insert(channels)
    .values({ orgId, siteId, type, target: `https://${type}.example/hook` });
}

test('every chosen site gets the edited text and its attribution, and no other site does', async () => {
  const { lead, buffaloDraft, erieDraft } = await createStormFixture(server);

  await lead.approveDraft({
    params: buffaloDraft,
    body: {
      version: 1,
      title: 'Stay home',
      body: 'No shifts today.',
      additionalDrafts: [erieDraft],
    },
  });
  await server.waitForIdleJobs();

  const { items } = await lead.listAlerts();
  const expectedAlert = {
    title: 'Stay home',
    body: 'No shifts today.',
    attribution: expect.stringContaining('Edited by your safety team'),
    editedBy: lead.userId,
    approvedBy: lead.userId,
  };
  expect(items).toMatchObject([expectedAlert, expectedAlert]);
  expect(items.map(alert => alert.siteName).sort()).toEqual(['Buffalo Hub', 'Erie Depot']);
});

test("a chosen site gets the reviewed draft's unedited text in place of its own", async () => {
  const { lead, buffaloDraft, erieDraft } = await createStormFixture(server);
  await updateDraft(erieDraft, { title: 'A title that the lead never read' });

  await lead.approveDraft({
    params: buffaloDraft,
    body: { version: 1, additionalDrafts: [erieDraft] },
  });

  expect(await lead.getDraft({ params: erieDraft })).toMatchObject({
    title: buffaloDraft.title,
    isEdited: false,
  });
});

test("a chosen site's audit log records an edit that was saved earlier, then the approval", async () => {
  const { lead, buffaloDraft, erieDraft } = await createStormFixture(server);
  await lead.editDraft({ params: buffaloDraft, body: { ...buffaloDraft, title: 'Stay home' } });

  await lead.approveDraft({
    params: buffaloDraft,
    body: { version: 2, additionalDrafts: [erieDraft] },
  });

  expect((await listAuditEvents(server, erieDraft.id)).slice(0, 2)).toEqual([
    { type: 'edited', actorUserId: lead.userId },
    { type: 'approved', actorUserId: lead.userId },
  ]);
});

test('each site gets those of the chosen channels that it has', async () => {
  const { lead, buffaloDraft, erieDraft } = await createStormFixture(server);
  await insertChannel(buffaloDraft, 'slack');
  await insertChannel(erieDraft, 'teams');

  await lead.approveDraft({
    params: buffaloDraft,
    body: { version: 1, channels: ['push', 'slack', 'teams'], additionalDrafts: [erieDraft] },
  });

  expect((await lead.getDraft({ params: buffaloDraft })).channels).toEqual(['push', 'slack']);
  expect((await lead.getDraft({ params: erieDraft })).channels).toEqual(['push', 'teams']);
});

test('nothing is approved when a chosen site has none of the chosen channels', async () => {
  const { lead, buffaloDraft, erieDraft } = await createStormFixture(server);
  await insertChannel(buffaloDraft, 'slack');

  const approval = lead.approveDraft({
    params: buffaloDraft,
    body: { version: 1, title: 'Stay home', channels: ['slack'], additionalDrafts: [erieDraft] },
  });

  await expect(approval).rejects.toMatchObject({ status: 409, code: 'no_available_channel' });
  expect(await lead.getDraft({ params: buffaloDraft })).toMatchObject({
    status: 'pending',
    title: buffaloDraft.title,
  });
});

test.each<[string, () => Partial<AlertRow> | Promise<Partial<AlertRow>>]>([
  ['has a newer version', () => ({ version: 2 })],
  ['is edited', () => ({ isEdited: true })],
  ['is held', () => ({ status: 'held' })],
  ['is discarded', () => ({ status: 'discarded' })],
  ['is an all-clear', () => ({ kind: 'all_clear' })],
  [
    'has another source event',
    async () => ({ sourceEventId: (await insertSourceEvent(server.context)).id }),
  ],
])('nothing is sent when one chosen draft %s', async (_label, createValues) => {
  const { lead, buffaloDraft, erieDraft, bataviaDraft } = await createStormFixture(server);
  await updateDraft(bataviaDraft, await createValues());

  const approval = lead.approveDraft({
    params: buffaloDraft,
    body: { version: 1, additionalDrafts: [erieDraft, bataviaDraft] },
  });

  await expect(approval).rejects.toMatchObject({ status: 409, code: 'version_conflict' });
  await server.waitForIdleJobs();
  expect((await lead.listAlerts()).items).toEqual([]);
});

test("a chosen draft outside the lead's sites is not found", async () => {
  const { lead, buffaloDraft, insertSiteDraft } = await createStormFixture(server);
  const otherSiteDraft = await insertSiteDraft('Other Depot');

  const approval = lead.approveDraft({
    params: buffaloDraft,
    body: { version: 1, additionalDrafts: [otherSiteDraft] },
  });

  await expect(approval).rejects.toMatchObject({ status: 404 });
});

test('a repeated draft id is a bad request', async () => {
  const { lead, buffaloDraft } = await createStormFixture(server);

  const approval = lead.approveDraft({
    params: buffaloDraft,
    body: { version: 1, additionalDrafts: [buffaloDraft] },
  });

  await expect(approval).rejects.toMatchObject({
    status: 400,
    message: expect.stringContaining('additionalDrafts'),
  });
});

test('simultaneous approvals that name the same drafts in opposite order send each once', async () => {
  const { lead, buffaloDraft, erieDraft } = await createStormFixture(server);
  const approveDrafts = (draft: AlertRow, additionalDraft: AlertRow) =>
    lead
      .approveDraft({ params: draft, body: { version: 1, additionalDrafts: [additionalDraft] } })
      .then(
        () => 200,
        (error: { status: number }) => error.status,
      );

  const statuses = await Promise.all([
    approveDrafts(buffaloDraft, erieDraft),
    approveDrafts(erieDraft, buffaloDraft),
  ]);
  await server.waitForIdleJobs();

  expect(statuses.sort()).toEqual([200, 409]);
  for (const { id } of [buffaloDraft, erieDraft]) {
    expect(server.pushes.filter(push => push.payload.alertId === id)).toHaveLength(1);
  }
});

test('a lead of a chosen site is told that its draft changed', async () => {
  const { organization, lead, buffaloDraft, erieDraft } = await createStormFixture(server);
  const erieLead = await server.createMember(organization.id, {
    role: 'lead',
    siteIds: [erieDraft.siteId],
  });
  const recording = await erieLead.connectSocket();

  await lead.approveDraft({
    params: buffaloDraft,
    body: { version: 1, additionalDrafts: [erieDraft] },
  });

  expect(await recording.waitForEvent('draft:updated')).toEqual({
    draftId: erieDraft.id,
    siteId: erieDraft.siteId,
  });
  recording.socket.close();
});
