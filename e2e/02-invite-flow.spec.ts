import { insertSentAlert, insertSite } from '@frostcall/dev/seed/factories';
import { waitForEmailedLink } from '@frostcall/dev/testing/emailed-link';
import { openTab } from './support/app-page';
import { expect, test } from './support/fixtures';

const EMAIL = 'sam.reyes@lakeside.example';

test('an invited employee follows the emailed link and sees only the assigned site', async ({
  server,
  openPhone,
}) => {
  const { organization, site } = await server.createOrganization({ name: 'Buffalo Hub' });
  const otherSite = await insertSite(server.context, organization.id, { name: 'Erie Depot' });
  const lead = await server.createMember(organization.id, {
    role: 'lead',
    siteIds: [site.id, otherSite.id],
  });
  await insertSentAlert(server.context, site, { title: 'Buffalo closes at noon' });
  await insertSentAlert(server.context, otherSite, { title: 'Erie stays open' });

  const leadPhone = await openPhone(lead);
  await openTab(leadPhone, 'Manage');
  await leadPhone.getByRole('button', { name: /^People/ }).click();
  await leadPhone.getByRole('button', { name: 'Invite', exact: true }).click();
  await leadPhone.getByLabel('Email', { exact: true }).fill(EMAIL);
  await leadPhone.getByRole('checkbox', { name: 'Buffalo Hub' }).click();
  await leadPhone.getByRole('button', { name: 'Send invite' }).click();

  const link = await waitForEmailedLink(server.smtp, EMAIL);
  const employeePhone = await openPhone(undefined, link.path);
  await employeePhone.getByLabel('Your name').fill('Sam Reyes');
  await employeePhone.getByLabel('Choose a password').fill('a-long-password');
  await employeePhone.getByRole('button', { name: 'Accept invite' }).click();

  await expect(employeePhone.getByText('Buffalo closes at noon')).toBeVisible();
  await expect(employeePhone.getByText('Erie stays open')).toHaveCount(0);
  await expect(employeePhone.getByRole('tab', { name: 'Manage' })).toHaveCount(0);
  expect((await lead.listPeople()).items).toContainEqual(
    expect.objectContaining({
      email: EMAIL,
      role: 'employee',
      status: 'active',
      siteIds: [site.id],
    }),
  );
});
