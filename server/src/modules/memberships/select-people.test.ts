import { insertMembers, insertSentAlert } from '@frostcall/dev/seed/factories';
import { expect, test } from 'vitest';
import { setUpServer } from '../../../test/setup-server';
import { createTwoSiteOrganization } from '../../../test/two-site-organization';
import { channels } from '../channels/schema';

const server = await setUpServer();

async function createPeople(displayNames: string[]) {
  const records = await server.createOrganization();
  const siteIds = [records.site.id];
  await insertMembers(
    server.context,
    records.organization.id,
    displayNames.map(displayName => ({ displayName, siteIds })),
  );
  return records;
}

test('pages list everyone once, by name in any letter case', async () => {
  const { lead } = await createPeople(['Pat Cho', 'pat Ames', 'Pat Best', 'Pat Best']);
  const query = { search: 'PAT', limit: 2 };

  const firstPage = await lead.listPeople({ query });
  const secondPage = await lead.listPeople({ query: { ...query, cursor: firstPage.nextCursor! } });

  expect([...firstPage.items, ...secondPage.items].map(person => person.displayName)).toEqual([
    'pat Ames',
    'Pat Best',
    'Pat Best',
    'Pat Cho',
  ]);
  expect(secondPage).toMatchObject({ nextCursor: null, totalCount: 4 });
});

test.each(['%', '_', '\\'])('the search text %s is literal', async search => {
  const { lead } = await createPeople([`Pat ${search} Cho`, 'Pat Ames']);

  const { items } = await lead.listPeople({ query: { search } });

  expect(items).toMatchObject([{ displayName: `Pat ${search} Cho` }]);
});

test('the search covers email addresses', async () => {
  const { lead, employee } = await server.createOrganization();

  const { items } = await lead.listPeople({ query: { search: employee.email } });

  expect(items).toMatchObject([{ id: employee.membershipId }]);
});

test('the role and status filters combine', async () => {
  const { lead, site } = await server.createOrganization();
  await lead.invitePerson({ body: { email: 'ben@example.com', role: 'lead', siteIds: [site.id] } });

  const { items } = await lead.listPeople({ query: { role: 'lead', status: 'active' } });

  expect(items).toMatchObject([{ id: lead.membershipId }]);
});

test("the list holds a member with no site, and not another site's member", async () => {
  const { lead, organization, otherSite } = await createTwoSiteOrganization(server);
  await insertMembers(server.context, organization.id, [
    { displayName: 'Pat Unassigned', siteIds: [] },
    { displayName: 'Pat Erie', siteIds: [otherSite.id] },
  ]);

  const { items } = await lead.listPeople({ query: { search: 'Pat' } });

  expect(items).toMatchObject([{ displayName: 'Pat Unassigned' }]);
});

test("the set-up status counts only the lead's sites", async () => {
  const { lead, organization, site, otherSite } = await createTwoSiteOrganization(server);
  const channel = {
    orgId: organization.id,
    type: 'email',
    target: 'dispatch@example.com',
  } as const;
  await server.context.db.insert(channels).values([
    { ...channel, siteId: site.id, lastTestResult: 'ok' },
    { ...channel, siteId: site.id, lastTestResult: 'failed', target: 'yard@example.com' },
    { ...channel, siteId: otherSite.id, lastTestResult: 'ok' },
  ]);
  await insertSentAlert(server.context, otherSite);
  await lead.invitePerson({
    body: { email: 'ana@example.com', role: 'employee', siteIds: [site.id] },
  });

  expect(await lead.getSetupStatus()).toEqual({
    siteCount: 1,
    personCount: 5,
    invitedCount: 1,
    channelCount: 2,
    testedChannelCount: 1,
    hasSentAlert: false,
  });
});
