import { insertSentAlert, TEST_PASSWORD } from '@frostcall/dev/seed/factories';
import { enableBiometrics, relaunchWithPromptResult } from './support/biometrics';
import { expect, test } from './support/fixtures';

test('a relaunch shows the prompt, and three failures sign the user out', async ({
  server,
  openPhone,
}) => {
  const { employee } = await server.createOrganization();
  const phone = await openPhone(employee);
  await enableBiometrics(phone);

  await relaunchWithPromptResult(phone, 'failed');

  await expect(phone.getByText('2 tries left')).toBeVisible();
  await expect(phone.getByRole('tablist')).toHaveCount(0);
  await phone.getByRole('button', { name: 'Unlock with Face ID' }).click();
  await expect(phone.getByText('1 try left')).toBeVisible();
  await phone.getByRole('button', { name: 'Unlock with Face ID' }).click();
  await expect(phone.getByText('signed out after three failed unlock attempts')).toBeVisible();
  await expect(() => expect(employee.getAccount()).rejects.toMatchObject({ status: 401 })).toPass();
});

test('a deep link opens only after the unlock', async ({ server, openPhone }) => {
  const { employee, site } = await server.createOrganization();
  const alert = await insertSentAlert(server.context, site, { title: 'Second shift is cancelled' });
  const phone = await openPhone(employee);
  await enableBiometrics(phone);
  const headingOptions = { name: alert.title };

  await relaunchWithPromptResult(phone, 'cancelled', `/alerts/${alert.id}`);

  await expect(
    phone.getByRole('heading', { ...headingOptions, includeHidden: true }).last(),
  ).toBeAttached();
  await expect(phone.getByRole('heading', headingOptions)).toHaveCount(0);
  await phone.getByRole('button', { name: 'Use password' }).click();
  await phone.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
  await phone.getByRole('button', { name: 'Unlock', exact: true }).click();
  await expect(phone.getByRole('heading', headingOptions)).toBeVisible();
});
