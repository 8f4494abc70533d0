import { randomUUID } from 'node:crypto';
import { INVITE_LIFETIME_DAYS } from '@frostcall/contract';
import { TEST_PASSWORD } from '@frostcall/dev/seed/factories';
import { waitForEmailedLink } from '@frostcall/dev/testing/emailed-link';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { setUpServer } from '../../../test/setup-server';
import { organizations } from '../organizations/schema';

const NEW_PASSWORD = 'a-new-password';
const server = await setUpServer();

async function createInvite(email = `${randomUUID()}@example.com`) {
  const { lead, site, organization } = await server.createOrganization();
  const person = await lead.invitePerson({ body: { email, role: 'employee', siteIds: [site.id] } });
  return { lead, site, organization, person, ...(await waitForEmailedLink(server.smtp, email)) };
}

function acceptInvite(token: string, password = NEW_PASSWORD) {
  return server.anonymous.acceptInvite({ body: { token, displayName: 'Sam Reyes', password } });
}

test('accepting an invite activates the membership and sets the password', async () => {
  const { token, person, site } = await createInvite();

  await acceptInvite(token);

  expect(
    await server.anonymous.logIn({ body: { email: person.email, password: NEW_PASSWORD } }),
  ).toMatchObject({
    user: { displayName: 'Sam Reyes' },
    membership: { status: 'active', role: 'employee', siteIds: [site.id] },
  });
});

test('an open invite tells its email, role and organization, and nothing else', async () => {
  const { token, person, organization } = await createInvite();

  expect(await server.anonymous.getInvite({ params: { token } })).toEqual({
    email: person.email,
    role: 'employee',
    organizationName: organization.name,
  });
});

test('a link works once', async () => {
  const { token } = await createInvite();
  await acceptInvite(token);

  await expect(acceptInvite(token)).rejects.toMatchObject({ code: 'invite_used' });
});

test('one of two simultaneous acceptances succeeds', async () => {
  const { token } = await createInvite();

  const results = await Promise.allSettled([acceptInvite(token), acceptInvite(token)]);

  expect(results.map(result => result.status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('a short password is refused and leaves the link usable', async () => {
  const { token } = await createInvite();

  await expect(acceptInvite(token, 'short')).rejects.toThrow('body.password');
  expect((await acceptInvite(token)).membership.status).toBe('active');
});

test('a link expires', async () => {
  const { token } = await createInvite();

  await server.advanceClock((INVITE_LIFETIME_DAYS * 24 + 2) * 60 * 60_000);

  await expect(acceptInvite(token)).rejects.toMatchObject({ code: 'invite_expired' });
});

test('a resent invite replaces the earlier link', async () => {
  const { token, lead, person } = await createInvite();

  await lead.resendInvite({ params: person });
  const newLink = await waitForEmailedLink(server.smtp, person.email, 1);

  await expect(acceptInvite(token)).rejects.toMatchObject({ code: 'invite_invalid' });
  expect((await acceptInvite(newLink.token)).membership.status).toBe('active');
});

test('a revoked link is invalid', async () => {
  const { token, lead, person } = await createInvite();

  await lead.revokeInvite({ params: person });

  await expect(acceptInvite(token)).rejects.toMatchObject({ code: 'invite_invalid' });
});

test('a link that was cut short is invalid', async () => {
  const { token } = await createInvite();

  await expect(acceptInvite(token.slice(0, -1))).rejects.toMatchObject({ code: 'invite_invalid' });
});

test('an invite cannot be accepted while the subscription is off', async () => {
  const { token, organization } = await createInvite();
  await server.context.db
    .update(organizations)
    .set({ subscriptionActive: false })
    .where(eq(organizations.id, organization.id));

  await expect(acceptInvite(token)).rejects.toMatchObject({ code: 'not_set_up' });
});

test("another organization's active member cannot accept, and keeps their account", async () => {
  const { employee, organization } = await server.createOrganization();
  const { token } = await createInvite(employee.email);

  await expect(acceptInvite(token)).rejects.toMatchObject({ code: 'other_membership_active' });

  expect(
    await server.anonymous.logIn({ body: { email: employee.email, password: TEST_PASSWORD } }),
  ).toMatchObject({
    user: { displayName: employee.displayName },
    organization: { id: organization.id },
  });
});

test("another organization's former member can accept", async () => {
  const { lead, employee, site } = await server.createOrganization();
  const { token, organization } = await createInvite(employee.email);
  await lead.updatePerson({
    params: { id: employee.membershipId },
    body: { role: 'employee', siteIds: [site.id], status: 'deactivated' },
  });

  expect((await acceptInvite(token)).organization.id).toBe(organization.id);
});

test('the invite page offers the app link and leaves the invite usable', async () => {
  const { token, path } = await createInvite();

  const html = await (await fetch(server.url + path)).text();

  expect(html).toContain(`href="frostcall://invite/${token}"`);
  expect((await acceptInvite(token)).membership.status).toBe('active');
});

test("the invite page shows the organization's name as text", async () => {
  const { path, organization } = await createInvite();
  await server.context.db
    .update(organizations)
    .set({ name: 'Salt & <b>Sand</b>' })
    .where(eq(organizations.id, organization.id));

  const html = await (await fetch(server.url + path)).text();

  expect(html).toContain('Salt &amp; &lt;b&gt;Sand&lt;/b&gt;');
});

test('the page of a used invite says so', async () => {
  const { token, path } = await createInvite();
  await acceptInvite(token);

  const response = await fetch(server.url + path);

  expect(response.status).toBe(410);
  expect(await response.text()).toContain('This invite was already used');
});
