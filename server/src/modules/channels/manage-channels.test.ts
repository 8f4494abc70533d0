import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { setUpServer } from '../../../test/setup-server';

const server = await setUpServer();

async function createSlackChannel() {
  const { lead, site } = await server.createOrganization();
  const url = `https://hooks.slack.example/services/${randomUUID()}x9Qe`;
  const channel = await lead.createChannel({ params: site, body: { type: 'slack', target: url } });
  return { lead, site, url, channel };
}

test('a webhook URL is masked in responses', async () => {
  const { lead, site, channel } = await createSlackChannel();

  expect(channel.target).toBe('hooks.slack.example/…/x9Qe');
  expect((await lead.listChannels({ params: site })).items).toEqual([channel]);
});

test.each([
  [
    'https://a1.b2.environment.api.workflows.example:443/invoke?sig=0123456789ab7fA2',
    '…workflows.example/…/7fA2',
  ],
  ['https://user:password@chat.example/short', 'chat.example/…'],
])('%s is masked as %s', async (target, expectedMask) => {
  const { lead, site } = await server.createOrganization();

  const channel = await lead.createChannel({ params: site, body: { type: 'teams', target } });

  expect(channel.target).toBe(expectedMask);
});

test.each([
  { target: 'Amir@lakeside.example;\njune@lakeside.example' },
  { target: ['amir@lakeside.example', 'June@lakeside.example'] },
])('email target $target is normalized', async ({ target }) => {
  const { lead, site } = await server.createOrganization();

  const channel = await lead.createChannel({ params: site, body: { type: 'email', target } });

  expect(channel.target).toBe('amir@lakeside.example, june@lakeside.example');
});

test.each([
  ['slack', 'http://hooks.slack.example/services/T1', 'invalid_request'],
  ['email', 'amir@lakeside', 'invalid_request'],
  ['teams', 'https://10.1.2.3/hook', 'webhook_not_public'],
] as const)('%s target %s is refused with %s', async (type, target, code) => {
  const { lead, site } = await server.createOrganization();

  const creation = lead.createChannel({ params: site, body: { type, target } });

  await expect(creation).rejects.toMatchObject({ status: 400, code });
});

test.each([undefined, 'hooks.slack.example/…/x9Qe'])(
  'an update with target %s keeps the stored URL',
  async target => {
    const { lead, url, channel } = await createSlackChannel();

    await lead.updateChannel({ params: channel, body: { type: 'slack', target } });
    await lead.testChannel({ params: channel });

    expect(server.webhooks.getPostsTo(url)).toHaveLength(1);
  },
);

test('a webhook cannot become an email channel that displays its URL', async () => {
  const { lead, channel } = await createSlackChannel();

  const update = lead.updateChannel({ params: channel, body: { type: 'email' } });

  await expect(update).rejects.toMatchObject({ code: 'invalid_request' });
});

test('a new target clears the test result', async () => {
  const { lead, url, channel } = await createSlackChannel();
  await lead.testChannel({ params: channel });

  const updatedChannel = await lead.updateChannel({ params: channel, body: { target: `${url}2` } });

  expect(updatedChannel).toMatchObject({ lastTestAt: null, lastTestResult: null });
});

test('a deleted channel is absent from the list', async () => {
  const { lead, site, channel } = await createSlackChannel();

  await lead.deleteChannel({ params: channel });

  expect((await lead.listChannels({ params: site })).items).toEqual([]);
});

test('the next page continues after the cursor', async () => {
  const { lead, site } = await createSlackChannel();
  const secondChannel = await lead.createChannel({
    params: site,
    body: { type: 'email', target: 'amir@lakeside.example' },
  });
  const { nextCursor } = await lead.listChannels({ params: site, query: { limit: 1 } });

  const page = await lead.listChannels({ params: site, query: { cursor: nextCursor! } });

  expect(page).toEqual({ items: [secondChannel], nextCursor: null });
});

test.each([
  [404, 'no_service', 'webhook_not_found'],
  [410, 'channel_is_archived', 'channel_archived'],
  [403, 'action_prohibited', 'webhook_forbidden'],
  [400, 'invalid_payload', 'message_rejected'],
  [302, '', 'webhook_redirected'],
  [429, '', 'rate_limited'],
  [503, '', 'service_error'],
])('a test answered with %i %s fails with cause %s', async (status, body, cause) => {
  const { lead, url, channel } = await createSlackChannel();
  server.webhooks.queueReplies(url, [{ status, body }]);

  expect(await lead.testChannel({ params: channel })).toMatchObject({
    lastTestAt: expect.any(String),
    lastTestResult: 'failed',
    lastTestFailureCause: cause,
  });
});

test('a test names the refused address and still reaches the others', async () => {
  const { lead, site } = await server.createOrganization();
  const channel = await lead.createChannel({
    params: site,
    body: { type: 'email', target: 'typo@lakeside.invalid, rosa@lakeside.example' },
  });

  expect(await lead.testChannel({ params: channel })).toMatchObject({
    lastTestResult: 'failed',
    lastTestFailedAddresses: ['typo@lakeside.invalid'],
  });
  expect(server.smtp.getEmailsTo('rosa@lakeside.example')).toMatchObject([
    { subject: 'This is a test from Frostcall · Buffalo Hub' },
  ]);
});
