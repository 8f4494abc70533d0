import type { Delivery } from '@frostcall/contract';
import type { ApiStub } from '@frostcall/dev/api-stub/api-stub';
import { buildSentAlert } from '@frostcall/dev/api-stub/builders';
import { buildDelivery } from '@frostcall/dev/api-stub/modules/delivery';
import type { Page } from '@playwright/test';
import { getVisibleText, navigateTo, openTab } from '../support/app-page';
import { captureScene } from './capture';

const alert = buildSentAlert();
const teams = { channelType: 'teams', target: '…powerplatform.com/…/7fA2' } as const;
const email = {
  channelType: 'email',
  target: 'dispatch@lakeside.example, nihgts@lakeside.example',
} as const;

const FAILURES: Partial<Delivery>[] = [
  {},
  { ...teams, status: 'pending', failureCause: 'rate_limited' },
  {
    ...email,
    status: 'failed',
    failureCause: 'recipient_rejected',
    failedAddresses: ['nihgts@lakeside.example'],
  },
];

function addDeliveries({ records }: ApiStub, deliveries: Partial<Delivery>[]) {
  records.alerts.set(alert.id, alert);
  for (const delivery of deliveries.map(values => buildDelivery(alert.id, values))) {
    records.deliveries.set(delivery.id, delivery);
  }
}

async function showDeliveries(page: Page) {
  await navigateTo(page, 'AlertDetail', { alertId: alert.id });
  await getVisibleText(page, 'Channel delivery').evaluate(element => element.scrollIntoView());
}

function withholdPermission(page: Page) {
  return page.addInitScript(
    'window.configureDevice = device => Object.assign(device.notifications, { isPermitted: false, isPromptAccepted: false })',
  );
}

captureScene('delivery-delivered', {
  role: 'lead',
  prepare: stub => addDeliveries(stub, [{}, { ...teams, status: 'pending' }, email]),
  show: showDeliveries,
});

captureScene('delivery-failed', {
  role: 'lead',
  prepare: stub => addDeliveries(stub, FAILURES),
  show: showDeliveries,
});

captureScene('delivery-failed-notice', {
  role: 'lead',
  prepare: stub => addDeliveries(stub, FAILURES),
  show: page => page.getByText("An alert email didn't arrive").waitFor(),
});

captureScene('delivery-failed-review', {
  role: 'lead',
  prepare: stub => addDeliveries(stub, FAILURES),
  async show(page) {
    await page.getByRole('button', { name: 'Review' }).click();
    await getVisibleText(page, 'Channel delivery').waitFor();
  },
});

captureScene('notifications-prompt', {
  async prepare(stub, page) {
    addDeliveries(stub, []);
    await withholdPermission(page);
  },
  show: page => page.getByText("Don't miss an alert").waitFor(),
});

captureScene('notifications-blocked', {
  prepare: async (_stub, page) => void (await withholdPermission(page)),
  async show(page) {
    await page.getByRole('button', { name: 'Allow notifications' }).click();
    await openTab(page, 'Account');
    await page.getByText("off in this phone's settings").scrollIntoViewIfNeeded();
  },
});
