import type { Channel } from '@frostcall/contract';
import type { ApiStub } from '@frostcall/dev/api-stub/api-stub';
import { buildSite, getRelativeTime, STUB_SITE_ID } from '@frostcall/dev/api-stub/builders';
import { buildChannel } from '@frostcall/dev/api-stub/modules/channels';
import type { Page } from '@playwright/test';
import { getVisibleText, navigateTo } from '../support/app-page';
import { captureScene } from './capture';

const LONG_SITE_NAME = 'Northern Chautauqua County Regional Cold Storage and Distribution Center';
const LONG_ADDRESS = 'second-shift-supervisors.distribution@northern-lakeside-logistics.example';

const CHANNELS = [
  buildChannel({ lastTestAt: getRelativeTime(-30), lastTestResult: 'ok' }),
  buildChannel({
    type: 'teams',
    target: '…powerplatform.com/…/7fA2',
    lastTestAt: getRelativeTime(-29),
    lastTestResult: 'failed',
    lastTestFailureCause: 'webhook_not_found',
  }),
  buildChannel({
    type: 'email',
    target: 'dispatch@lakeside.example, a@lakeside.example, b@lakeside.example, c@lakeside.example',
  }),
];

function addChannels(stub: ApiStub, channels: Channel[] = CHANNELS) {
  for (const channel of channels) stub.records.channels.set(channel.id, channel);
}

function captureChannels(
  name: string,
  prepare: (stub: ApiStub) => void,
  show: (page: Page) => Promise<unknown>,
) {
  captureScene(`channels-${name}`, {
    role: 'lead',
    prepare: stub => prepare(stub),
    async show(page) {
      await navigateTo(page, 'ChannelSites');
      await show(page);
    },
  });
}

const waitForText = (text: string) => (page: Page) => getVisibleText(page, text).first().waitFor();
const pressButton = (page: Page, name: string) => page.getByRole('button', { name }).click();

captureChannels('content', addChannels, waitForText('Not tested yet'));
captureChannels('empty', () => undefined, waitForText('No channels yet'));
captureChannels('loading', stub => stub.stallRoute('listChannels'), waitForText('Approved alerts'));
captureChannels('error', stub => stub.failRoute('listChannels'), waitForText("Couldn't load this"));

captureChannels('offline', addChannels, async page => {
  await waitForText('Not tested yet')(page);
  await page.context().setOffline(true);
});

captureChannels(
  'long-text',
  stub => {
    stub.records.sites.get(STUB_SITE_ID)!.name = LONG_SITE_NAME;
    addChannels(stub, [
      buildChannel({ lastTestAt: getRelativeTime(-190 * 24 * 60), lastTestResult: 'ok' }),
      buildChannel({
        type: 'email',
        target: `${LONG_ADDRESS}, dispatch@lakeside.example`,
        lastTestAt: getRelativeTime(-20 * 24 * 60),
        lastTestResult: 'failed',
        lastTestFailureCause: 'recipient_rejected',
        lastTestFailedAddresses: [LONG_ADDRESS],
      }),
    ]);
  },
  waitForText('Not tested for'),
);

captureChannels(
  'sites',
  stub => {
    const names = [
      'Batavia Yard',
      'Erie Depot',
      LONG_SITE_NAME,
      'Olean',
      'Rochester',
      'Syracuse',
      'Utica',
    ];
    for (const site of names.map(name => buildSite({ name, isHub: false }))) {
      stub.records.sites.set(site.id, site);
    }
  },
  waitForText('Batavia Yard'),
);

captureChannels('no-sites', stub => stub.records.sites.clear(), waitForText('No sites yet'));
captureChannels('menu', addChannels, page => pressButton(page, 'Options for Slack'));

captureChannels('delete', addChannels, async page => {
  await pressButton(page, 'Options for Slack');
  await pressButton(page, 'Delete channel');
  await waitForText('Delete this channel?')(page);
});

captureChannels('add', addChannels, page => pressButton(page, 'Add channel'));

captureChannels('add-invalid', addChannels, async page => {
  await pressButton(page, 'Add channel');
  await page.getByRole('radio', { name: 'Email' }).click();
  await page.getByLabel('Email addresses').fill('dispatch@lakeside.example; nights@lakeside');
  await pressButton(page, 'Save channel');
  await waitForText("isn't an email address")(page);
});

captureChannels('edit', addChannels, async page => {
  await pressButton(page, 'Options for Slack');
  await pressButton(page, 'Edit channel');
  await page.getByLabel('New link').waitFor();
});
