import { getVisibleText } from './support/app-page';
import { approveOpenDraft, insertWeatherDraft, openFirstDraft } from './support/draft-review';
import { expect, test } from './support/fixtures';

test('a held draft is not delivered until it is approved', async ({ server, openPhone }) => {
  const { lead, employee, site } = await server.createOrganization();
  await insertWeatherDraft(server, site);
  const employeePhone = await openPhone(employee);
  const leadPhone = await openPhone(lead);
  await openFirstDraft(leadPhone);
  await leadPhone.getByLabel('Title').fill('Edited before the hold');

  await leadPhone.getByRole('button', { name: 'Hold', exact: true }).click();

  await expect(
    leadPhone.getByRole('button', { name: /^Winter Storm Warning.*Held/ }),
  ).toBeVisible();
  await server.waitForIdleJobs();
  await expect(getVisibleText(employeePhone, 'No alerts yet')).toBeVisible();
  expect(server.pushes).toEqual([]);

  await openFirstDraft(leadPhone);
  await approveOpenDraft(leadPhone);

  await expect(getVisibleText(employeePhone, 'Edited before the hold')).toBeVisible();
  await expect.poll(() => server.pushes).toHaveLength(1);
});
