import { insertDraft } from '@frostcall/dev/seed/factories';
import { waitUntil } from '@frostcall/dev/testing/wait-until';
import { expect, test } from './support/fixtures';

test('a member whose app is closed asks for help from the email', async ({ server, page }) => {
  const { lead, employee, site } = await server.createOrganization();
  const draft = await insertDraft(server.context, site);
  await lead.approveDraft({ params: draft, body: { version: 1 } });
  const email = await waitUntil(() => server.smtp.getEmailsTo(employee.email)[0]);

  await page.setContent(email.html.replace(server.context.config.PUBLIC_URL, server.url));
  await page.getByRole('link', { name: 'Check in' }).click();
  await page.getByText('I need help').click();
  await page.getByLabel('Where are you').fill('Stuck on Route 5');
  await page.getByRole('button', { name: 'Send help request' }).click();

  await expect(page.getByText('Help request sent to your safety team')).toBeVisible();
  await expect(page.getByRole('link', { name: 'Call 911' })).toBeVisible();
  expect((await employee.getAlert({ params: draft })).checkIn).toMatchObject({
    response: 'need_help',
    note: 'Stuck on Route 5',
  });
});
