import { insertSentAlert } from '@frostcall/dev/seed/factories';
import { checkIns } from '@frostcall/server/modules/check-ins/schema';
import { getVisibleText } from './support/app-page';
import { expect, test } from './support/fixtures';

test('a response changed from "Got it" to "I\'m safe" is one record on the dashboard', async ({
  server,
  openPhone,
}) => {
  const { site, lead, employee } = await server.createOrganization();
  const alert = await insertSentAlert(server.context, site);
  const leadPhone = await openPhone(lead);
  await leadPhone.getByRole('button', { name: 'View check-ins' }).click();
  const employeePhone = await openPhone(employee);
  await employeePhone.getByRole('button', { name: 'Got it' }).click();
  await expect(leadPhone.getByLabel('Got it: 1')).toBeVisible();

  await getVisibleText(employeePhone, alert.title).click();
  await employeePhone.getByRole('button', { name: "I'm safe" }).click();

  await expect(leadPhone.getByLabel("I'm safe: 1")).toBeVisible();
  await expect(leadPhone.getByLabel('Got it: 0')).toBeVisible();
  await expect(getVisibleText(leadPhone, employee.displayName)).toHaveCount(1);
  expect(await server.context.db.select().from(checkIns)).toMatchObject([
    { userId: employee.userId, response: 'safe' },
  ]);
});
