import type { Page } from '@playwright/test';
import { getVisibleText, openTab } from './support/app-page';
import { expect, test } from './support/fixtures';

const TEST_TITLE = 'This is a test from Frostcall';
const WEBHOOKS = [
  { name: 'Slack', label: 'Webhook link', url: 'https://hooks.slack.example/services/T1/B2/x9Qe' },
  {
    name: 'Microsoft Teams',
    label: 'Workflow link',
    url: 'https://workflows.example/triggers/manual/invoke?sig=7fA2',
  },
];

async function addAndTestChannel(phone: Page, name: string, label: string, target: string) {
  await openTab(phone, 'Manage');
  await getVisibleText(phone, /^Channels$/).click();
  await phone.getByRole('button', { name: 'Add channel' }).click();
  await phone.getByRole('radio', { name }).click();
  await phone.getByLabel(label).fill(target);
  await phone.getByRole('button', { name: 'Save channel' }).click();
  await phone.getByRole('button', { name: `Send test to ${name}` }).click();
}

test('a test reaches an email channel and shows ok with its time', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone((await server.createOrganization()).lead);

  await addAndTestChannel(phone, 'Email', 'Email addresses', 'dispatch@lakeside.example');

  await expect(phone.getByText(/^Test OK · today \d+:\d\d/)).toBeVisible();
  expect(server.smtp.getEmailsTo('dispatch@lakeside.example')).toMatchObject([
    { subject: expect.stringContaining(TEST_TITLE) },
  ]);
});

test('a test of a bad address shows failed and names it', async ({ server, openPhone }) => {
  const phone = await openPhone((await server.createOrganization()).lead);

  await addAndTestChannel(phone, 'Email', 'Email addresses', 'dispatch@lakeside.invalid');

  await expect(phone.getByText(/^Test failed · /)).toBeVisible();
  await expect(phone.getByText('The mail server refused dispatch@lakeside.invalid')).toBeVisible();
});

for (const { name, label, url } of WEBHOOKS) {
  test(`a test reaches ${name} and shows ok with its time`, async ({ server, openPhone }) => {
    const phone = await openPhone((await server.createOrganization()).lead);

    await addAndTestChannel(phone, name, label, url);

    await expect(phone.getByText(/^Test OK · today \d+:\d\d/)).toBeVisible();
    expect(JSON.stringify(server.webhooks.getPostsTo(url))).toContain(TEST_TITLE);
  });

  test(`a test of a removed ${name} link shows failed`, async ({ server, openPhone }) => {
    const phone = await openPhone((await server.createOrganization()).lead);
    server.webhooks.queueReplies(url, [{ status: 404 }]);

    await addAndTestChannel(phone, name, label, url);

    await expect(phone.getByText(/^Test failed · /)).toBeVisible();
    await expect(phone.getByText('says this link no longer works')).toBeVisible();
  });
}
