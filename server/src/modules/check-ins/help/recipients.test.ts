import { insertSite } from '@frostcall/dev/seed/factories';
import type { TestMember } from '@frostcall/dev/testing/test-server';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createCheckInScenario, MINUTE_MS } from '../../../../test/check-in-scenario';
import { setUpServer } from '../../../../test/setup-server';
import { memberships } from '../../memberships/schema';

const server = await setUpServer();

function updateMembership(member: TestMember, values: Partial<typeof memberships.$inferSelect>) {
  return server.context.db
    .update(memberships)
    .set(values)
    .where(eq(memberships.id, member.membershipId));
}

async function createOtherSiteLead(orgId: string) {
  const site = await insertSite(server.context, orgId, { name: 'Erie Depot' });
  return server.createMember(orgId, { role: 'lead', siteIds: [site.id] });
}

async function createLeadlessScenario() {
  const scenario = await createCheckInScenario(server);
  await updateMembership(scenario.lead, { status: 'deactivated' });
  return { ...scenario, otherLead: await createOtherSiteLead(scenario.organization.id) };
}

test("a lead's request goes to the site's other leads only", async () => {
  const { organization, lead, addMember, checkIn, listPushes } =
    await createCheckInScenario(server);
  const secondLead = await addMember({ role: 'lead' });
  await createOtherSiteLead(organization.id);

  await checkIn('need_help', { member: lead });

  expect(await listPushes('help_request')).toMatchObject([{ userIds: [secondLead.userId] }]);
});

test("the request of a site's only lead goes to the organization's other leads", async () => {
  const { organization, lead, checkIn, listPushes } = await createCheckInScenario(server);
  const otherLead = await createOtherSiteLead(organization.id);

  await checkIn('need_help', { member: lead });

  expect(await listPushes('help_request')).toMatchObject([{ userIds: [otherLead.userId] }]);
  expect((await otherLead.listHelpRequests()).items).toHaveLength(1);
});

test("with no active lead at the site, another site's lead handles the request", async () => {
  const { otherLead, alert, checkIn } = await createLeadlessScenario();
  const recording = await otherLead.connectSocket();

  await checkIn('need_help');

  expect(await recording.waitForEvent('help:updated')).toEqual({ alertId: alert.id });
  const params = (await otherLead.listHelpRequests()).items[0]!;
  expect((await otherLead.acknowledgeHelpRequest({ params })).status).toBe('acknowledged');
  expect((await otherLead.resolveHelpRequest({ params })).status).toBe('resolved');
});

test.each(['getAlert', 'listCheckIns', 'listAuditEvents', 'exportAlertRecord'] as const)(
  "handling another site's request gives no access to %s",
  async routeName => {
    const { otherLead, alert, checkIn } = await createLeadlessScenario();
    await checkIn('need_help');

    await expect(otherLead[routeName]({ params: alert })).rejects.toMatchObject({ status: 404 });
  },
);

test('a request at a site with no lead is hidden from other organizations', async () => {
  const { checkIn } = await createLeadlessScenario();
  const { lead: outsider } = await server.createOrganization();

  await checkIn('need_help');

  expect((await outsider.listHelpRequests()).items).toEqual([]);
});

test('with no other lead in the organization, the request has no recipients', async () => {
  const { lead, checkIn, listPushes } = await createCheckInScenario(server);

  const result = await checkIn('need_help', { member: lead });

  expect(result.helpRequest?.hasRecipients).toBe(false);
  expect(await listPushes('help_request')).toEqual([]);
});

test('a lead who joins later gets the next repeat', async () => {
  const { lead, alert, addMember, checkIn, listPushes } = await createCheckInScenario(server);
  await checkIn('need_help', { member: lead });
  await server.waitForIdleJobs();
  const newLead = await addMember({ role: 'lead' });

  await server.advanceClock(5 * MINUTE_MS);

  expect(await listPushes('help_request')).toMatchObject([{ userIds: [newLead.userId] }]);
  expect((await lead.getCheckIn({ params: alert }))?.helpRequest?.hasRecipients).toBe(true);
});

test.each([
  ['deactivated', { status: 'deactivated' as const }],
  ['moved', { siteIds: [] }],
])('the request of a %s member stays visible and resolvable', async (_label, values) => {
  const { lead, employee, alert, checkIn, getHelpRequest } = await createCheckInScenario(server);
  await checkIn('need_help');

  await updateMembership(employee, values);

  expect((await lead.listCheckIns({ params: alert })).items[0]).toMatchObject({
    userId: employee.userId,
    isSiteMember: false,
    helpRequest: { status: 'open' },
  });
  const result = await lead.resolveHelpRequest({ params: await getHelpRequest() });
  expect(result.status).toBe('resolved');
});
