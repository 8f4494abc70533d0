import { getVisibleText, openTab } from './support/app-page';
import { insertWeatherDraft } from './support/draft-review';
import { expect, test } from './support/fixtures';

test('a pending draft is absent from the employee feed and sends no push', async ({
  server,
  openPhone,
}) => {
  const { lead, employee, site } = await server.createOrganization();
  const draft = await insertWeatherDraft(server, site);
  const leadPhone = await openPhone(lead);
  await openTab(leadPhone, 'Drafts');
  await expect(getVisibleText(leadPhone, draft.title)).toBeVisible();
  await server.waitForIdleJobs();

  const employeePhone = await openPhone(employee);

  await expect(employeePhone.getByText('No alerts yet')).toBeVisible();
  await expect(employeePhone.getByRole('tab', { name: 'Drafts' })).toHaveCount(0);
  expect(server.pushes).toEqual([]);
});
