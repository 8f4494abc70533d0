import { TEST_PASSWORD } from '@frostcall/dev/seed/factories';
import { expect, test } from './support/fixtures';
import { submitSignIn } from './support/sign-in';

test('an email with no membership is blocked and opens no data', async ({ server, openPhone }) => {
  const phone = await openPhone();
  const requestedUrls: string[] = [];
  phone.on('request', request => requestedUrls.push(request.url()));

  await submitSignIn(phone, 'stranger@elsewhere.example', TEST_PASSWORD);

  await expect(phone.getByText("Your company isn't set up")).toBeVisible();
  await expect(phone.getByText('No organization account found')).toBeVisible();
  await expect(phone.getByRole('tablist')).toHaveCount(0);
  expect(requestedUrls.filter(url => url.startsWith(server.url))).toEqual([
    `${server.url}/auth/login`,
  ]);
});

test('a member signs in with the same steps', async ({ server, openPhone }) => {
  const { employee } = await server.createOrganization();
  const phone = await openPhone();

  await submitSignIn(phone, employee.email, TEST_PASSWORD);

  await expect(phone.getByText('No alerts yet')).toBeVisible();
});
