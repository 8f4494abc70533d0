import type { Channel } from '@frostcall/contract';
import { buildSite, getRelativeTime, STUB_SITE_ID } from '@frostcall/dev/api-stub/builders';
import { buildChannel } from '@frostcall/dev/api-stub/modules/channels';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/render-app';

async function openChannels(...channels: Channel[]) {
  const app = await renderApp({
    role: 'lead',
    prepare: stub => channels.forEach(channel => stub.records.channels.set(channel.id, channel)),
  });
  await app.navigate('Channels', { siteId: STUB_SITE_ID });
  return app;
}

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

test('a site with no channels says what to add', async () => {
  await openChannels();

  expect(await screen.findByText('No channels yet')).toBeOnTheScreen();
});

test('Send test shows the result with its time', async () => {
  await openChannels(buildChannel());

  await pressButton('Send test to Slack');

  expect(await screen.findByText(/^Test OK · today \d/)).toBeOnTheScreen();
});

test('a failed test shows its cause', async () => {
  await openChannels(
    buildChannel({
      type: 'teams',
      lastTestAt: getRelativeTime(-1),
      lastTestResult: 'failed',
      lastTestFailureCause: 'webhook_not_found',
    }),
  );

  expect(await screen.findByText(/^Teams says this link no longer works/)).toBeOnTheScreen();
});

test('a test that cannot be started shows the error', async () => {
  const app = await openChannels(buildChannel());
  app.stub.failRoute('testChannel');

  await pressButton('Send test to Slack');

  expect(await screen.findByText(/^Frostcall had a problem/)).toBeOnTheScreen();
});

test('a channel that was not tested for 60 days says so', async () => {
  const lastTestAt = getRelativeTime(-60.5 * 24 * 60);
  await openChannels(buildChannel({ lastTestAt, lastTestResult: 'ok' }));

  expect(await screen.findByText('Not tested for 60 days')).toBeOnTheScreen();
});

test('actions are disabled offline', async () => {
  const app = await openChannels(buildChannel());
  await screen.findByText('Not tested yet');

  act(() => app.device.network.setOnline(false));

  expect(await screen.findByRole('button', { name: 'Send test to Slack' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Add channel' })).toBeDisabled();
});

test('a channel is deleted after a confirmation', async () => {
  await openChannels(buildChannel());

  await pressButton('Options for Slack');
  fireEvent.press(await screen.findByText('Delete channel'));
  await pressButton('Delete');

  expect(await screen.findByText('No channels yet')).toBeOnTheScreen();
});

test('a lead with several sites chooses one first', async () => {
  const site = buildSite({ name: 'Erie Depot' });
  const channel = buildChannel({ siteId: site.id });
  const app = await renderApp({
    role: 'lead',
    prepare({ records }) {
      records.sites.set(site.id, site);
      records.channels.set(channel.id, channel);
    },
  });
  await app.navigate('ChannelSites');

  fireEvent.press(await screen.findByText('Erie Depot'));

  expect(await screen.findByText(channel.target)).toBeOnTheScreen();
});
