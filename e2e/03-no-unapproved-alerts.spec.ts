import { insertDraft } from '@frostcall/dev/seed/factories';
import { expect, test } from './support/fixtures';

test('a pending draft is absent from the employee feed and sends no push', async ({
  server,
  openPhone,
}) => {
  const { employee, site } = await server.createOrganization();
  await insertDraft(server.context, site);
  await server.waitForIdleJobs();

  const employeePhone = await openPhone(employee);

  await expect(employeePhone.getByText('No alerts yet')).toBeVisible();
  expect(server.pushes).toEqual([]);
});
