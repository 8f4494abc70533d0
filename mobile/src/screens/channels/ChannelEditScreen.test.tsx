import type { Channel } from '@frostcall/contract';
import { STUB_SITE_ID } from '@frostcall/dev/api-stub/builders';
import { buildChannel } from '@frostcall/dev/api-stub/modules/channels';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../../../test/render-app';

const WEBHOOK_URL = 'https://hooks.slack.example/services/T1/B2/x9Qe';

async function openForm(channel?: Channel) {
  const app = await renderApp({
    role: 'lead',
    prepare: stub => channel && stub.records.channels.set(channel.id, channel),
  });
  await app.navigate('Channels', { siteId: STUB_SITE_ID });
  await app.navigate('ChannelEdit', { siteId: STUB_SITE_ID, channelId: channel?.id });
  return app;
}

async function saveTarget(label: string, target: string) {
  fireEvent.changeText(await screen.findByLabelText(label), target);
  fireEvent.press(screen.getByRole('button', { name: 'Save channel' }));
}

test('a saved email channel appears in the list', async () => {
  await openForm();

  fireEvent.press(await screen.findByRole('radio', { name: 'Email' }));
  await saveTarget('Email addresses', 'amir@lakeside.example;\njune@lakeside.example');

  expect(await screen.findByText('amir@lakeside.example and 1 more')).toBeOnTheScreen();
});

test('an invalid address is named beside the field', async () => {
  await openForm(buildChannel({ type: 'email', target: 'amir@lakeside.example' }));

  await saveTarget('Email addresses', 'amir@lakeside.example, june@lakeside');

  expect(await screen.findByText(`"june@lakeside" isn't an email address.`)).toBeOnTheScreen();
});

test('a link without https is refused before any request', async () => {
  const app = await openForm();

  await saveTarget('Webhook link', 'http://hooks.slack.example/services/T1');

  expect(await screen.findByText(/^Paste the whole link/)).toBeOnTheScreen();
  expect(app.stub.getRequests('createChannel')).toEqual([]);
});

test.each([
  ['internal_error', /^Frostcall had a problem/],
  ['webhook_not_public', /private network/],
] as const)('a save that fails with %s explains it and keeps the input', async (code, message) => {
  const app = await openForm();
  app.stub.failRoute('createChannel', code);

  await saveTarget('Webhook link', WEBHOOK_URL);

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(WEBHOOK_URL)).toBeOnTheScreen();
});

test('saving a webhook with no new link leaves it unchanged', async () => {
  const app = await openForm(buildChannel());

  await saveTarget('New link', '');

  await waitFor(() => expect(app.runtime.navigationRef.getCurrentRoute()?.name).toBe('Channels'));
  expect(app.stub.getRequests('updateChannel')).toEqual([]);
});

test('a new link replaces the saved one', async () => {
  const app = await openForm(buildChannel());

  await saveTarget('New link', WEBHOOK_URL);

  await screen.findByText(/^Channel saved/);
  expect(app.stub.getRequests('updateChannel')).toMatchObject([{ body: { target: WEBHOOK_URL } }]);
});
