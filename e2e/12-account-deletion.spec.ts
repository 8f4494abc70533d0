import { TEST_PASSWORD } from '@frostcall/dev/seed/factories';
import { openTab } from './support/app-page';
import { expect, test } from './support/fixtures';
import { submitSignIn } from './support/sign-in';

test('typing DELETE signs the user out, and the same credentials then fail', async ({
  server,
  openPhone,
}) => {
  const { employee } = await server.createOrganization();
  const phone = await openPhone();
  await submitSignIn(phone, employee.email, TEST_PASSWORD);

  await openTab(phone, 'Account');
  await phone.getByRole('button', { name: 'Delete Account' }).click();
  await phone.getByLabel('Type DELETE to confirm').fill('DELETE');
  await phone.getByRole('button', { name: 'Delete my account' }).click();

  await expect(phone.getByText('Your account has been deleted.')).toBeVisible();
  await submitSignIn(phone, employee.email, TEST_PASSWORD);
  await expect(phone.getByText("Your company isn't set up")).toBeVisible();
});
