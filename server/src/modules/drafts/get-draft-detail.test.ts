import { countMembers } from '@frostcall/contract';
import { insertDraft, insertMembers, insertSourceEvent } from '@frostcall/dev/seed/factories';
import { expect, test } from 'vitest';
import { createStormFixture } from '../../../test/drafts/storm-fixture';
import { setUpServer } from '../../../test/setup-server';
import { channels } from '../channels/schema';

const server = await setUpServer();

test("a draft has its official text and its site's delivery types", async () => {
  const { lead, buffaloDraft } = await createStormFixture(server);
  const { orgId, siteId } = buffaloDraft;
  await server.context.db
    .insert(channels)
    .values({ orgId, siteId, type: 'email', target: 'dispatch@lakeside.example' });

  expect(await lead.getDraft({ params: buffaloDraft })).toMatchObject({
    officialText: { headline: 'Winter Storm Warning issued by NWS Buffalo NY' },
    availableChannels: ['push', 'email'],
    editedSource: null,
  });
});

test("related drafts are those of the lead's other sites, by site name", async () => {
  const { lead, buffaloDraft, insertSiteDraft } = await createStormFixture(server);
  await insertSiteDraft('Other Depot');

  const { relatedDrafts } = await lead.getDraft({ params: buffaloDraft });

  expect(relatedDrafts.map(draft => draft.siteName)).toEqual(['Batavia Yard', 'Erie Depot']);
});

test('an edited or held draft is not related', async () => {
  const { lead, buffaloDraft, erieDraft, bataviaDraft } = await createStormFixture(server);
  await lead.holdDraft({ params: erieDraft });
  await lead.editDraft({ params: bataviaDraft, body: { ...bataviaDraft, title: 'Stay home' } });

  expect((await lead.getDraft({ params: buffaloDraft })).relatedDrafts).toEqual([]);
});

test('a member of several sites counts once', async () => {
  const { organization, lead, buffaloDraft, erieDraft } = await createStormFixture(server);
  const siteIds = [buffaloDraft.siteId, erieDraft.siteId];
  await insertMembers(server.context, organization.id, [
    { siteIds },
    { siteIds: [erieDraft.siteId] },
  ]);

  const { memberCount, memberGroups } = await lead.getDraft({ params: buffaloDraft });

  expect(memberCount).toBe(2);
  expect(countMembers(memberGroups, siteIds)).toBe(3);
});

test("member groups name no site outside the lead's scope", async () => {
  const { organization, lead, buffaloDraft, insertSiteDraft } = await createStormFixture(server);
  const { siteId: otherSiteId } = await insertSiteDraft('Other Depot');
  await insertMembers(server.context, organization.id, [
    { siteIds: [buffaloDraft.siteId, otherSiteId] },
  ]);

  const { memberGroups } = await lead.getDraft({ params: buffaloDraft });

  expect(memberGroups.flatMap(group => group.siteIds)).not.toContain(otherSiteId);
});

test('a draft that was refreshed after an edit has the source event that the edit was based on', async () => {
  const { lead, site } = await server.createOrganization();
  const firstEvent = await insertSourceEvent(server.context, { description: 'WHAT: 4 inches.' });
  const secondEvent = await insertSourceEvent(server.context, { description: 'WHAT: 9 inches.' });
  const draft = await insertDraft(server.context, site, {
    isEdited: true,
    editedSourceEventId: firstEvent.id,
    sourceEventId: secondEvent.id,
  });

  expect(await lead.getDraft({ params: draft })).toMatchObject({
    officialText: { description: 'WHAT: 9 inches.' },
    editedSource: {
      officialText: { description: 'WHAT: 4 inches.' },
      sourceEvent: { endsAt: firstEvent.endsAt.toISOString() },
    },
  });
});

test('a draft whose hazard has ended is reported as expired', async () => {
  const { lead, site } = await server.createOrganization();
  const sourceEvent = await insertSourceEvent(server.context, {
    endsAt: server.context.clock.now(),
  });
  const draft = await insertDraft(server.context, site, { sourceEventId: sourceEvent.id });

  expect((await lead.getDraft({ params: draft })).status).toBe('expired');
});
