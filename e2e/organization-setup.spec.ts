import { insertOrganization } from '@frostcall/dev/seed/factories';
import { getVisibleText } from './support/app-page';
import { expect, test } from './support/fixtures';

const STAFF_FILE = 'Email;Site\nana@example.com;cañon city depot\nben@example.com;Pueblo Yard';

test('the checklist leads from an empty organization to a site with invited people', async ({
  server,
  openPhone,
}) => {
  const organization = await insertOrganization(server.context);
  const lead = await server.createMember(organization.id, { role: 'lead', siteIds: [] });
  const phone = await openPhone(lead);

  await phone.getByRole('button', { name: /^Add a site/ }).click();
  await phone.getByLabel('Name').fill('Cañon City Depot');
  await phone.getByLabel('Latitude').fill('38.44, -105.24');
  await phone.getByRole('button', { name: 'Save site' }).click();
  await expect(getVisibleText(phone, '1 of 3 steps done')).toBeVisible();

  await phone.getByRole('button', { name: /^Invite people/ }).click();
  await phone.getByRole('button', { name: 'Import' }).click();
  await phone.evaluate(
    `fakeDevice.documentPicker.setTextFile('staff.csv', ${JSON.stringify(STAFF_FILE)})`,
  );
  await phone.getByRole('button', { name: 'Choose file' }).click();
  await expect(phone.getByText('“Pueblo Yard” isn’t one of your sites.')).toBeVisible();
  await phone.getByRole('button', { name: 'Import 1 person' }).click();
  await expect(phone.getByText('The invite email was sent')).toBeVisible();
  await phone.getByRole('button', { name: 'Done' }).click();

  await expect(phone.getByRole('button', { name: /ana@example\.com.*Invited/ })).toBeVisible();
  expect(server.smtp.getEmailsTo('ana@example.com')).toHaveLength(1);
});
