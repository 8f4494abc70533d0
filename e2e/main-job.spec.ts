import { buildNwsFeature } from '@frostcall/dev/fakes/weather/nws-features';
import { waitForEmailedLink } from '@frostcall/dev/testing/emailed-link';
import { buildInviteUrl } from '@frostcall/server/modules/auth/invites';
import { createOrganization } from '@frostcall/server/modules/organizations/manage-organizations';
import type { Page } from '@playwright/test';
import { getVisibleText, openTab } from './support/app-page';
import { approveOpenDraft } from './support/draft-review';
import { expect, test } from './support/fixtures';

const LEAD_EMAIL = 'dana.whitfield@lakeside.example';
const EMPLOYEE_EMAIL = 'sam.reyes@lakeside.example';
const SLACK_URL = 'https://hooks.slack.example/services/T1/B2/x9Qe';
const EDITED_TITLE = 'Second shift is cancelled';

function pressButton(phone: Page, name: string | RegExp) {
  return phone.getByRole('button', { name, exact: true }).click();
}

function goBack(phone: Page) {
  return phone.getByLabel(/back$/i).filter({ visible: true }).click();
}

async function acceptInvite(phone: Page, displayName: string) {
  await phone.getByLabel('Your name').fill(displayName);
  await phone.getByLabel('Choose a password').fill('a-long-password');
  await pressButton(phone, 'Accept invite');
}

test('a new organization goes from its first invite to a sent alert and a check-in', async ({
  server,
  openPhone,
}) => {
  test.slow();
  const { db, clock, config } = server.context;
  // The provider creates the organization outside the app and hands its first lead the link.
  const { inviteId } = await createOrganization(
    db,
    { name: 'Lakeside Logistics', publicAlertsEnabled: false, leadEmail: LEAD_EMAIL },
    clock.now(),
  );
  const leadPhone = await openPhone(undefined, new URL(buildInviteUrl(config, inviteId!)).pathname);

  await test.step('the lead accepts the first invite', async () => {
    await acceptInvite(leadPhone, 'Dana Whitfield');
    await expect(getVisibleText(leadPhone, '0 of 3 steps done')).toBeVisible();
  });

  await test.step('the lead adds a site', async () => {
    await pressButton(leadPhone, /^Add a site/);
    await leadPhone.getByLabel('Name', { exact: true }).fill('Buffalo Hub');
    await leadPhone.getByLabel('Latitude').fill('42.8864, -78.8784');
    await pressButton(leadPhone, 'Save site');
    await expect(getVisibleText(leadPhone, '1 of 3 steps done')).toBeVisible();
  });

  await test.step('the lead invites an employee', async () => {
    await pressButton(leadPhone, /^Invite people/);
    await pressButton(leadPhone, 'Invite');
    await leadPhone.getByLabel('Email', { exact: true }).fill(EMPLOYEE_EMAIL);
    await pressButton(leadPhone, 'Send invite');
    await expect(leadPhone.getByRole('button', { name: /sam\.reyes@.*Invited/ })).toBeVisible();
    await goBack(leadPhone);
    await expect(getVisibleText(leadPhone, '2 of 3 steps done')).toBeVisible();
  });

  await test.step('the lead adds and tests a channel', async () => {
    await pressButton(leadPhone, /^Test a channel/);
    await pressButton(leadPhone, 'Add channel');
    await leadPhone.getByLabel('Webhook link').fill(SLACK_URL);
    await pressButton(leadPhone, 'Save channel');
    await pressButton(leadPhone, 'Send test to Slack');
    await expect(getVisibleText(leadPhone, /^Test OK/)).toBeVisible();
    await goBack(leadPhone);
    await expect(getVisibleText(leadPhone, 'No alerts yet')).toBeVisible();
    await expect(getVisibleText(leadPhone, 'Get ready for storm season')).toHaveCount(0);
  });

  const employeeLink = await waitForEmailedLink(server.smtp, EMPLOYEE_EMAIL);
  const employeePhone = await openPhone(undefined, employeeLink.path);

  await test.step('the employee accepts the invite', async () => {
    await acceptInvite(employeePhone, 'Sam Reyes');
    await expect(getVisibleText(employeePhone, 'No alerts yet')).toBeVisible();
  });

  await test.step('a weather alert becomes a draft that the employee does not see', async () => {
    await openTab(leadPhone, 'Drafts');
    await expect(getVisibleText(leadPhone, 'No drafts waiting')).toBeVisible();
    server.weather.nwsFeatures.push(buildNwsFeature());
    await expect(leadPhone.getByRole('button', { name: /^Winter Storm Warning/ })).toBeVisible();
    await expect(getVisibleText(employeePhone, 'No alerts yet')).toBeVisible();
  });

  await test.step('the lead edits and approves the draft', async () => {
    await pressButton(leadPhone, /^Winter Storm Warning/);
    await leadPhone.getByLabel('Title').fill(EDITED_TITLE);
    await expect(
      leadPhone.getByRole('button', { name: 'Approve & Send · 2 people' }),
    ).toBeEnabled();
    await approveOpenDraft(leadPhone);
    await expect(getVisibleText(leadPhone, 'No drafts waiting')).toBeVisible();
  });

  await test.step('the alert reaches the open feed, the push sender and Slack', async () => {
    await expect(getVisibleText(employeePhone, EDITED_TITLE)).toBeVisible();
    await expect
      .poll(() => server.pushes.filter(({ payload }) => payload.title === EDITED_TITLE))
      .toMatchObject([{ userIds: [expect.any(String), expect.any(String)] }]);
    await expect
      .poll(() => JSON.stringify(server.webhooks.getPostsTo(SLACK_URL)))
      .toContain(EDITED_TITLE);
  });

  await test.step("the employee's check-in updates the open dashboard", async () => {
    await openTab(leadPhone, 'Alerts');
    await pressButton(leadPhone, /^View check-ins/);
    await expect(leadPhone.getByLabel('No response: 2')).toBeVisible();
    await pressButton(employeePhone, "I'm safe");
    await expect(leadPhone.getByLabel("I'm safe: 1")).toBeVisible();
    await expect(leadPhone.getByLabel('No response: 1')).toBeVisible();
  });
});
