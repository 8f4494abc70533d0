import { insertSentAlert } from '@frostcall/dev/seed/factories';
import { getVisibleText } from './support/app-page';
import {
  approveDuringChange,
  approveOpenDraft,
  insertWeatherDraft,
  openFirstDraft,
} from './support/draft-review';
import { expect, test } from './support/fixtures';

test('an edited and approved draft tops the employee feed and is pushed', async ({
  server,
  openPhone,
}) => {
  const { lead, employee, site } = await server.createOrganization();
  await insertSentAlert(server.context, site, { title: 'Earlier alert' });
  await insertWeatherDraft(server, site);
  const employeePhone = await openPhone(employee);
  await expect(getVisibleText(employeePhone, 'Earlier alert')).toBeVisible();
  const leadPhone = await openPhone(lead);

  await openFirstDraft(leadPhone);
  await leadPhone.getByLabel('Title').fill('Second shift is cancelled');
  await approveOpenDraft(leadPhone);

  await expect(getVisibleText(leadPhone, 'No drafts waiting')).toBeVisible();
  await expect(
    getVisibleText(employeePhone, /^(Second shift is cancelled|Earlier alert)$/),
  ).toHaveText(['Second shift is cancelled', 'Earlier alert']);
  await expect
    .poll(() => server.pushes)
    .toMatchObject([
      {
        userIds: expect.arrayContaining([employee.userId]),
        payload: { title: 'Second shift is cancelled' },
      },
    ]);
});

test('approving a version that another lead has edited is a 409 and shows the new text', async ({
  server,
  openPhone,
}) => {
  const { organization, lead, site } = await server.createOrganization();
  const otherLead = await server.createMember(organization.id, {
    role: 'lead',
    siteIds: [site.id],
  });
  const draft = await insertWeatherDraft(server, site);
  const phone = await openPhone(lead);
  await openFirstDraft(phone);
  await phone.getByLabel('Title').fill('My title');

  const status = await approveDuringChange(phone, () =>
    otherLead.editDraft({ params: draft, body: { ...draft, title: 'Their title' } }),
  );

  expect(status).toBe(409);
  await expect(phone.getByLabel('Title')).toHaveValue('Their title');
  await expect(getVisibleText(phone, /^Read the new text before you approve/)).toHaveCount(1);
  expect(server.pushes).toEqual([]);
  await phone.getByRole('button', { name: 'Use my text' }).click();
  await expect(phone.getByLabel('Title')).toHaveValue('My title');
});
