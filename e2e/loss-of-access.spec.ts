import { updateOrganization } from '@frostcall/server/modules/organizations/manage-organizations';
import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';

/** From here on, only the socket can tell the app that something changed. */
async function waitForIdleFeed(phone: Page) {
  await phone.waitForFunction('window.runtime.socketClient.socket.connected');
  await expect(phone.getByText('No alerts yet')).toBeVisible();
}

test('a deactivated member is signed out without touching the phone', async ({
  server,
  openPhone,
}) => {
  const { lead, employee, site } = await server.createOrganization();
  const phone = await openPhone(employee);
  await waitForIdleFeed(phone);

  await lead.updatePerson({
    params: { id: employee.membershipId },
    body: { role: 'employee', siteIds: [site.id], status: 'deactivated' },
  });

  await expect(phone.getByText('You were signed out')).toBeVisible();
});

test('a member is signed out when the subscription is switched off', async ({
  server,
  openPhone,
}) => {
  const { organization, employee } = await server.createOrganization();
  const phone = await openPhone(employee);
  await waitForIdleFeed(phone);

  await updateOrganization(server.context.db, organization.id, { subscriptionActive: false });

  await expect(phone.getByText('You were signed out')).toBeVisible();
});
