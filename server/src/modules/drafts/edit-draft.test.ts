import { insertDraft, insertSentAlert, insertSourceEvent } from '@frostcall/dev/seed/factories';
import { expect, test } from 'vitest';
import { createStormFixture, listAuditEvents } from '../../../test/drafts/storm-fixture';
import { setUpServer } from '../../../test/setup-server';

const server = await setUpServer();

test('an edit stores the text, increments the version and credits the safety team', async () => {
  const { lead, buffaloDraft: draft } = await createStormFixture(server);

  const result = await lead.editDraft({ params: draft, body: { ...draft, title: 'Stay home' } });

  expect(result).toMatchObject({
    title: 'Stay home',
    version: 2,
    status: 'pending',
    editedBy: lead.userId,
    attribution: expect.stringContaining('Edited by your safety team'),
  });
  expect(await listAuditEvents(server, draft.id)).toEqual([
    { type: 'edited', actorUserId: lead.userId },
  ]);
});

test('a change of channels alone leaves the text unedited', async () => {
  const { lead, buffaloDraft: draft } = await createStormFixture(server);

  const result = await lead.editDraft({ params: draft, body: { ...draft, channels: ['email'] } });

  expect(result).toMatchObject({ channels: ['email'], version: 2, isEdited: false });
});

test('an edit of an older version is a conflict and changes nothing', async () => {
  const { lead, buffaloDraft: draft } = await createStormFixture(server);
  await lead.editDraft({ params: draft, body: { ...draft, title: 'First edit' } });

  const secondEdit = lead.editDraft({ params: draft, body: { ...draft, title: 'Second edit' } });

  await expect(secondEdit).rejects.toMatchObject({ status: 409, code: 'version_conflict' });
  expect((await lead.getDraft({ params: draft })).title).toBe('First edit');
});

test('a sent alert cannot be edited', async () => {
  const { lead, site } = await server.createOrganization();
  const alert = await insertSentAlert(server.context, site);

  const edit = lead.editDraft({ params: alert, body: { ...alert, title: 'Stay home' } });

  await expect(edit).rejects.toMatchObject({ status: 409, code: 'invalid_status' });
});

test.each([
  ['title', { title: 'x'.repeat(121) }],
  ['title', { title: ' ' }],
  ['body', { body: 'x'.repeat(2001) }],
  ['channels', { channels: [] }],
])('an invalid %s is a bad request that names the field (%#)', async (fieldName, values) => {
  const { lead, buffaloDraft: draft } = await createStormFixture(server);

  const edit = lead.editDraft({ params: draft, body: { ...draft, ...values } });

  await expect(edit).rejects.toMatchObject({
    status: 400,
    message: expect.stringContaining(fieldName),
  });
});

test('a line break in a title becomes a space', async () => {
  const { lead, buffaloDraft: draft } = await createStormFixture(server);

  const result = await lead.editDraft({ params: draft, body: { ...draft, title: 'Stay\r\nhome' } });

  expect(result.title).toBe('Stay home');
});

test('a new edit is based on the current source event', async () => {
  const { lead, site } = await server.createOrganization();
  const draft = await insertDraft(server.context, site, {
    isEdited: true,
    editedSourceEventId: (await insertSourceEvent(server.context)).id,
    sourceEventId: (await insertSourceEvent(server.context)).id,
  });

  await lead.editDraft({ params: draft, body: { ...draft, body: 'Now 14 inches.' } });

  expect((await lead.getDraft({ params: draft })).editedSource).toBeNull();
});

test("an edit is emitted to the site's leads", async () => {
  const { lead, buffaloDraft: draft } = await createStormFixture(server);
  const recording = await lead.connectSocket();

  await lead.editDraft({ params: draft, body: { ...draft, title: 'Stay home' } });

  expect(await recording.waitForEvent('draft:updated')).toEqual({
    draftId: draft.id,
    siteId: draft.siteId,
  });
  recording.socket.close();
});
