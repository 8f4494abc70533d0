import {
  insertDraft,
  insertMembers,
  insertSentAlert,
  insertSourceEvent,
} from '@frostcall/dev/seed/factories';
import { subMinutes } from 'date-fns/subMinutes';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createStormFixture } from '../../../test/drafts/storm-fixture';
import { setUpServer } from '../../../test/setup-server';
import { memberships } from '../memberships/schema';
import { sites } from '../sites/schema';

const server = await setUpServer();
const { context } = server;

test('the list holds pending and held drafts only, newest first', async () => {
  const { lead, site } = await server.createOrganization();
  await insertDraft(context, site, {
    title: 'Held',
    status: 'held',
    createdAt: subMinutes(context.clock.now(), 1),
  });
  await insertDraft(context, site, { title: 'Pending' });
  await insertDraft(context, site, { status: 'discarded' });
  await insertDraft(context, site, { status: 'expired' });
  await insertSentAlert(context, site);

  expect((await lead.listDrafts()).items).toMatchObject([{ title: 'Pending' }, { title: 'Held' }]);
});

test.each([
  { kind: 'initial', expectedCount: 0 },
  { kind: 'all_clear', expectedCount: 1 },
] as const)(
  '$expectedCount drafts of kind $kind are listed after the hazard has ended',
  async ({ kind, expectedCount }) => {
    const { lead, site } = await server.createOrganization();
    const sourceEvent = await insertSourceEvent(context, { endsAt: context.clock.now() });
    await insertDraft(context, site, { kind, sourceEventId: sourceEvent.id });

    expect((await lead.listDrafts()).items).toHaveLength(expectedCount);
  },
);

test("an archived site's draft is not listed", async () => {
  const { lead, site } = await server.createOrganization();
  await insertDraft(context, site);
  await context.db
    .update(sites)
    .set({ archivedAt: context.clock.now() })
    .where(eq(sites.id, site.id));

  expect((await lead.listDrafts()).items).toEqual([]);
});

test('each draft counts the active members of its own site', async () => {
  const { organization, lead, erieDraft } = await createStormFixture(server);
  const siteIds = [erieDraft.siteId];
  const [formerMember] = await insertMembers(context, organization.id, [{ siteIds }, { siteIds }]);
  await context.db
    .update(memberships)
    .set({ status: 'deactivated' })
    .where(eq(memberships.id, formerMember!.membershipId));

  const { items } = await lead.listDrafts();

  expect(Object.fromEntries(items.map(draft => [draft.siteName, draft.memberCount]))).toEqual({
    'Batavia Yard': 1,
    'Buffalo Hub': 1,
    'Erie Depot': 2,
  });
});

test('pages hold each draft once', async () => {
  const { lead, siteIds } = await createStormFixture(server);

  const firstPage = await lead.listDrafts({ query: { limit: 2 } });
  const secondPage = await lead.listDrafts({ query: { limit: 2, cursor: firstPage.nextCursor! } });

  const listedSiteIds = [...firstPage.items, ...secondPage.items].map(draft => draft.siteId);
  expect(listedSiteIds.sort()).toEqual(siteIds.sort());
  expect(secondPage.nextCursor).toBeNull();
});

test('siteId limits the list to one site', async () => {
  const { lead, erieDraft } = await createStormFixture(server);

  const { items } = await lead.listDrafts({ query: { siteId: erieDraft.siteId } });

  expect(items).toMatchObject([{ id: erieDraft.id }]);
});
