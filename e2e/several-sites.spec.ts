import {
  insertDraft,
  insertMembers,
  insertOrganization,
  insertSite,
  insertSourceEvent,
} from '@frostcall/dev/seed/factories';
import type { TestServer } from '@frostcall/dev/testing/test-server';
import { getVisibleText, openTab } from './support/app-page';
import { approveDuringChange, openFirstDraft } from './support/draft-review';
import { expect, test } from './support/fixtures';

const SITE_COUNT = 25;

/** One storm's draft at each site. Each site has one employee, and all share one lead. */
async function createStorm(server: TestServer) {
  const { context } = server;
  const organization = await insertOrganization(context);
  const sourceEvent = await insertSourceEvent(context);
  const drafts = [];
  for (let index = 0; index < SITE_COUNT; index += 1) {
    const site = await insertSite(context, organization.id, { name: `Depot ${index + 1}` });
    drafts.push(await insertDraft(context, site, { sourceEventId: sourceEvent.id }));
  }
  const siteIds = drafts.map(draft => draft.siteId);
  await insertMembers(
    context,
    organization.id,
    siteIds.map(siteId => ({ siteIds: [siteId] })),
  );
  return { drafts, lead: await server.createMember(organization.id, { role: 'lead', siteIds }) };
}

test('a lead approves one storm for 25 sites in four taps from the queue', async ({
  server,
  openPhone,
}) => {
  const { lead } = await createStorm(server);
  const phone = await openPhone(lead);
  await openTab(phone, 'Drafts');

  await phone
    .getByRole('button', { name: /^Winter Storm Warning/ })
    .first()
    .click();
  await phone.getByRole('switch', { name: 'Select all' }).click();
  await phone.getByRole('button', { name: 'Approve & Send · 26 people' }).click();
  await phone.getByRole('button', { name: 'Send now' }).click();

  await expect(getVisibleText(phone, 'No drafts waiting')).toBeVisible();
  await server.waitForIdleJobs();
  expect((await lead.listAlerts({ query: { limit: 200 } })).items).toHaveLength(SITE_COUNT);
});

test('no site is sent the storm when one of the drafts changed meanwhile', async ({
  server,
  openPhone,
}) => {
  const { lead, drafts } = await createStorm(server);
  const phone = await openPhone(lead);
  await openFirstDraft(phone);
  await phone.getByRole('switch', { name: 'Select all' }).click();

  const status = await approveDuringChange(phone, () => lead.holdDraft({ params: drafts[6]! }));

  expect(status).toBe(409);
  await expect(getVisibleText(phone, 'Nothing was sent, because a draft changed.')).toBeVisible();
  await expect(getVisibleText(phone, /^The draft for Depot 7 changed/)).toHaveCount(1);
  await server.waitForIdleJobs();
  expect((await lead.listAlerts()).items).toEqual([]);
});
