import { randomUUID } from 'node:crypto';
import { INVITE_LIFETIME_DAYS } from '@frostcall/contract';
import { waitForEmailedLink } from '@frostcall/dev/testing/emailed-link';
import { describe, expect, test } from 'vitest';
import { setUpServer } from '../../../test/setup-server';
import { createTwoSiteOrganization } from '../../../test/two-site-organization';

const server = await setUpServer();

async function createInvitee() {
  const { lead, site } = await server.createOrganization();
  const body = {
    email: `${randomUUID()}@example.com`,
    role: 'employee' as const,
    siteIds: [site.id],
  };
  const invitee = await lead.invitePerson({ body });
  await server.waitForIdleJobs();
  return { lead, invitee, body };
}

/** Accepts the link in the `emailIndex`th email to `email`. */
async function acceptInvite(email: string, emailIndex: number) {
  const { token } = await waitForEmailedLink(server.smtp, email, emailIndex);
  return server.anonymous.acceptInvite({
    body: { token, displayName: 'Ana Diaz', password: 'long-enough-password' },
  });
}

test('an accepted invite makes an active member with the invited sites', async () => {
  const { lead, invitee, body } = await createInvitee();

  await acceptInvite(invitee.email, 0);

  expect(await lead.getPerson({ params: invitee })).toMatchObject({
    ...body,
    displayName: 'Ana Diaz',
    status: 'active',
    inviteExpiresAt: null,
  });
});

test('an open invite reports when it expires', async () => {
  const { invitee } = await createInvitee();

  const lifetimeMs = Date.parse(invitee.inviteExpiresAt!) - Date.parse(invitee.invitedAt);

  expect(lifetimeMs).toBe(INVITE_LIFETIME_DAYS * 24 * 60 * 60 * 1000);
});

test('resending replaces the link', async () => {
  const { lead, invitee } = await createInvitee();

  await lead.resendInvite({ params: invitee });

  await expect(acceptInvite(invitee.email, 0)).rejects.toMatchObject({ code: 'invite_invalid' });
  expect((await acceptInvite(invitee.email, 1)).membership.id).toBe(invitee.id);
});

test('revoking ends the link and removes the person', async () => {
  const { lead, invitee } = await createInvitee();

  await lead.revokeInvite({ params: invitee });

  await expect(acceptInvite(invitee.email, 0)).rejects.toMatchObject({ code: 'invite_invalid' });
  await expect(lead.getPerson({ params: invitee })).rejects.toMatchObject({ status: 404 });
});

test.each(['resendInvite', 'revokeInvite'] as const)(
  '%s refuses an active member',
  async routeName => {
    const { lead, employee } = await server.createOrganization();

    const request = lead[routeName]({ params: { id: employee.membershipId } });

    await expect(request).rejects.toMatchObject({ status: 409, code: 'invite_not_pending' });
  },
);

test('a reactivated invitee is invited again, with a new link', async () => {
  const { lead, invitee } = await createInvitee();
  await lead.updatePerson({ params: invitee, body: { status: 'deactivated' } });

  const person = await lead.updatePerson({ params: invitee, body: { status: 'active' } });

  expect(person.status).toBe('invited');
  expect((await acceptInvite(invitee.email, 1)).membership.status).toBe('active');
});

test("inviting another organization's member answers like any invite", async () => {
  const { lead, invitee, body } = await createInvitee();
  const { employee: outsider } = await server.createOrganization();

  const person = await lead.invitePerson({ body: { ...body, email: outsider.email } });

  expect(person).toEqual({
    ...invitee,
    email: outsider.email,
    id: expect.any(String),
    invitedAt: expect.any(String),
    inviteExpiresAt: expect.any(String),
  });
});

test("an archived site in the lead's own sites does not block an invite", async () => {
  const { seniorLead, site, otherSite } = await createTwoSiteOrganization(server);
  await seniorLead.archiveSite({ params: otherSite });

  const person = await seniorLead.invitePerson({
    body: { email: 'ana@example.com', role: 'employee', siteIds: seniorLead.siteIds },
  });

  expect(person.siteIds).toEqual([site.id]);
});

describe('a repeated invite', () => {
  test('sends an invitee a new link and adds no second person', async () => {
    const { lead, invitee, body } = await createInvitee();

    const person = await lead.invitePerson({ body: { ...body, email: body.email.toUpperCase() } });

    expect(person.id).toBe(invitee.id);
    expect((await acceptInvite(invitee.email, 1)).membership.id).toBe(invitee.id);
  });

  test('adds the site to an active lead, and does not demote them', async () => {
    const { lead, seniorLead, site, otherSite } = await createTwoSiteOrganization(server);

    const person = await seniorLead.invitePerson({
      body: { email: lead.email, role: 'employee', siteIds: [otherSite.id] },
    });

    expect(person).toMatchObject({
      role: 'lead',
      status: 'active',
      siteIds: [site.id, otherSite.id],
    });
  });

  test("cannot promote without all of the member's sites", async () => {
    const { lead, sharedEmployee, site } = await createTwoSiteOrganization(server);

    const invite = lead.invitePerson({
      body: { email: sharedEmployee.email, role: 'lead', siteIds: [site.id] },
    });

    await expect(invite).rejects.toMatchObject({ code: 'sites_not_held' });
  });

  test("cannot reactivate without all of the member's sites", async () => {
    const { lead, seniorLead, sharedEmployee, site } = await createTwoSiteOrganization(server);
    await seniorLead.updatePerson({
      params: { id: sharedEmployee.membershipId },
      body: { status: 'deactivated' },
    });

    const invite = lead.invitePerson({
      body: { email: sharedEmployee.email, role: 'employee', siteIds: [site.id] },
    });

    await expect(invite).rejects.toMatchObject({ code: 'sites_not_held' });
  });
});
