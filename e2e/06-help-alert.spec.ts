import { insertSentAlert } from '@frostcall/dev/seed/factories';
import { getVisibleText } from './support/app-page';
import { expect, test } from './support/fixtures';

const DANGER_TEXT_COLOR = 'rgb(185, 28, 28)';

test('"I need help" pins the employee in red and pushes the leads, who can resolve it', async ({
  server,
  openPhone,
}) => {
  const { organization, site, lead } = await server.createOrganization();
  const addMember = (displayName: string) =>
    server.createMember(organization.id, { siteIds: [site.id], displayName });
  await addMember('Amir Khan');
  const employee = await addMember('Zoe Young');
  await insertSentAlert(server.context, site);
  const leadPhone = await openPhone(lead);
  await leadPhone.getByRole('button', { name: 'View check-ins' }).click();
  await expect(leadPhone.getByLabel('No response: 4')).toBeVisible();
  const employeePhone = await openPhone(employee);

  await employeePhone.getByRole('button', { name: 'I need help' }).click();
  await employeePhone.getByLabel('Note (optional)').fill('Car is stuck on Route 5');
  await employeePhone.getByRole('button', { name: 'Send help request' }).click();

  await expect(leadPhone.getByLabel('Need help: 1')).toBeVisible();
  const topRow = getVisibleText(leadPhone, /^(Amir Khan|Zoe Young)/).first();
  await expect(topRow).toHaveText('Zoe Young needs help');
  await expect(topRow).toHaveCSS('color', DANGER_TEXT_COLOR);
  await expect(getVisibleText(leadPhone, /^Car is stuck on Route 5/)).toBeVisible();
  await expect
    .poll(() => server.pushes)
    .toMatchObject([{ userIds: [lead.userId], payload: { kind: 'help_request' } }]);

  await leadPhone.getByRole('button', { name: /^I'm on it/ }).click();
  await expect(
    getVisibleText(employeePhone, `${lead.displayName} is handling your request`),
  ).toBeVisible();

  await leadPhone.getByRole('button', { name: /^Resolve/ }).click();
  await leadPhone.getByRole('button', { name: 'Mark as resolved' }).click();
  await expect(getVisibleText(leadPhone, `Resolved by ${lead.displayName}`)).toBeVisible();
});
