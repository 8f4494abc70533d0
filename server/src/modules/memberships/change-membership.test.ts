import type { PersonChange } from '@frostcall/contract';
import { insertDraft } from '@frostcall/dev/seed/factories';
import type { TestMember } from '@frostcall/dev/testing/test-server';
import { waitUntil } from '@frostcall/dev/testing/wait-until';
import { describe, expect, test } from 'vitest';
import { setUpServer } from '../../../test/setup-server';
import { createTwoSiteOrganization } from '../../../test/two-site-organization';
import { memberships } from './schema';

const server = await setUpServer();

const LEAD_REMOVALS: [string, PersonChange][] = [
  ['demoted', { role: 'employee' }],
  ['removed from the site', { siteIds: [] }],
  ['deactivated', { status: 'deactivated' }],
];

function changeMember(lead: TestMember, member: TestMember, body: PersonChange) {
  return lead.updatePerson({ params: { id: member.membershipId }, body });
}

describe('deactivation', () => {
  test('ends API access at once', async () => {
    const { lead, employee } = await server.createOrganization();

    await changeMember(lead, employee, { status: 'deactivated' });

    await expect(employee.listAlerts()).rejects.toMatchObject({ status: 401 });
  });

  test('ends socket access at once', async () => {
    const { lead, employee } = await server.createOrganization();
    const { socket } = await employee.connectSocket();

    await changeMember(lead, employee, { status: 'deactivated' });

    await waitUntil(() => socket.disconnected);
    await expect(employee.connectSocket()).rejects.toThrow('unauthorized');
  });

  test('revokes the sessions for good', async () => {
    const { lead, employee } = await server.createOrganization();
    await changeMember(lead, employee, { status: 'deactivated' });

    const person = await changeMember(lead, employee, { status: 'active' });

    expect(person.status).toBe('active');
    const refresh = server.anonymous.refreshSession({
      body: { refreshToken: employee.refreshToken },
    });
    await expect(refresh).rejects.toMatchObject({ status: 401 });
  });

  test('cannot be undone while the user is active in another organization', async () => {
    const { lead, employee } = await server.createOrganization();
    const { organization, site } = await server.createOrganization();
    await changeMember(lead, employee, { status: 'deactivated' });
    await server.context.db
      .insert(memberships)
      .values({ ...employee, orgId: organization.id, siteIds: [site.id], status: 'active' });

    const reactivation = changeMember(lead, employee, { status: 'active' });

    await expect(reactivation).rejects.toMatchObject({ status: 409, code: 'active_elsewhere' });
  });
});

test.each(LEAD_REMOVALS.slice(0, 2))(
  'a lead who is %s gets no further lead events',
  async (_label, change) => {
    const { lead, seniorLead, site } = await createTwoSiteOrganization(server);
    const draft = await insertDraft(server.context, site);
    const earlierRecording = await lead.connectSocket();

    await changeMember(seniorLead, lead, change);
    await waitUntil(() => earlierRecording.socket.disconnected);
    const recording = await lead.connectSocket();
    await seniorLead.holdDraft({ params: draft });

    // Events arrive in order, so a draft event would precede this one.
    server.context.realtime.emitToUsers([lead.userId], 'resync');
    await recording.waitForEvent('resync');
    expect([...earlierRecording.events, ...recording.events].map(event => event.name)).toEqual([
      'resync',
    ]);
    recording.socket.close();
  },
);

describe("a site's last lead", () => {
  test.each(LEAD_REMOVALS)('cannot be %s', async (_label, change) => {
    const { seniorLead } = await createTwoSiteOrganization(server);

    const update = changeMember(seniorLead, seniorLead, change);

    await expect(update).rejects.toMatchObject({ status: 409, code: 'last_lead' });
  });

  test('is not replaced by a lead who has not accepted their invite', async () => {
    const { lead, site } = await server.createOrganization();
    await lead.invitePerson({
      body: { email: 'ben@example.com', role: 'lead', siteIds: [site.id] },
    });

    const update = changeMember(lead, lead, { siteIds: [] });

    await expect(update).rejects.toMatchObject({ code: 'last_lead' });
  });

  test.each(LEAD_REMOVALS)(
    'remains when all its leads are %s at the same time',
    async (_label, change) => {
      const { lead, site, organization } = await server.createOrganization();
      const otherLeads = await Promise.all(
        [1, 2, 3, 4].map(() =>
          server.createMember(organization.id, { role: 'lead', siteIds: [site.id] }),
        ),
      );

      const results = await Promise.allSettled(
        [lead, ...otherLeads].map(member => changeMember(member, member, change)),
      );

      expect(results.filter(result => result.status === 'rejected')).toMatchObject([
        { reason: { code: 'last_lead' } },
      ]);
    },
  );
});

test('the last lead of an organization with no site cannot be demoted', async () => {
  const { lead, site } = await server.createOrganization();
  await lead.archiveSite({ params: site });

  const update = changeMember(lead, lead, { role: 'employee' });

  await expect(update).rejects.toMatchObject({ code: 'last_lead' });
});

describe("a lead who holds some of a member's sites", () => {
  test.each<PersonChange>([{ role: 'lead' }, { status: 'deactivated' }])(
    'cannot set %o',
    async change => {
      const { lead, sharedEmployee } = await createTwoSiteOrganization(server);

      const update = changeMember(lead, sharedEmployee, change);

      await expect(update).rejects.toMatchObject({ status: 403, code: 'sites_not_held' });
    },
  );

  test('removes only their own site', async () => {
    const { lead, sharedEmployee, otherSite } = await createTwoSiteOrganization(server);

    const person = await changeMember(lead, sharedEmployee, {
      role: 'employee',
      siteIds: [],
      status: 'active',
    });

    expect(person.siteIds).toEqual([otherSite.id]);
  });

  test('changes the role once the other site is archived', async () => {
    const { lead, seniorLead, sharedEmployee, otherSite, site } =
      await createTwoSiteOrganization(server);
    await seniorLead.archiveSite({ params: otherSite });

    const person = await changeMember(lead, sharedEmployee, {
      role: 'lead',
      siteIds: sharedEmployee.siteIds,
    });

    expect(person).toMatchObject({ role: 'lead', siteIds: [site.id] });
  });
});

test('a lead cannot grant themselves a site', async () => {
  const { lead, site, otherSite } = await createTwoSiteOrganization(server);

  const update = changeMember(lead, lead, { siteIds: [site.id, otherSite.id] });

  await expect(update).rejects.toMatchObject({ status: 404 });
});

test('a member whose only site was archived can be given a site by any lead', async () => {
  const { lead, seniorLead, site, otherSite, organization } =
    await createTwoSiteOrganization(server);
  const member = await server.createMember(organization.id, { siteIds: [otherSite.id] });
  await seniorLead.archiveSite({ params: otherSite });

  const person = await changeMember(lead, member, { siteIds: [site.id] });

  expect(person.siteIds).toEqual([site.id]);
});
