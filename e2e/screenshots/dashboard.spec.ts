import type { DashboardRow, HelpRequest } from '@frostcall/contract';
import type { ApiStub } from '@frostcall/dev/api-stub/api-stub';
import { buildSentAlert, getRelativeTime, STUB_USER_ID } from '@frostcall/dev/api-stub/builders';
import {
  buildAuditEvent,
  buildDashboardRow,
  buildHelpRequest,
  buildHelpRow,
} from '@frostcall/dev/api-stub/check-in-builders';
import { buildDelivery } from '@frostcall/dev/api-stub/modules/delivery';
import type { Page } from '@playwright/test';
import { getVisibleText, navigateTo } from '../support/app-page';
import { captureScene } from './capture';

const LONG_NAME = 'Maximiliana Wojciechowska-Featherstonehaugh de la Cruz';
const LONG_TEXT = 'Second shift is cancelled and every loading dock stays closed until morning. ';
const alert = buildSentAlert();

function buildRows(rowCount: number, values: Partial<DashboardRow>) {
  return Array.from({ length: rowCount }, () =>
    buildDashboardRow({ displayName: 'Sam Walker', ...values }),
  );
}

function addHelpRequests({ records }: ApiStub, requests: HelpRequest[]) {
  requests.forEach(request => records.helpRequests.set(request.id, request));
  records.dashboard.rows.unshift(...requests.map(buildHelpRow));
}

function prepareStorm(stub: ApiStub) {
  const delivery = buildDelivery(alert.id);
  stub.records.deliveries.set(delivery.id, delivery);
  stub.records.alerts.set(alert.id, alert);
  stub.records.dashboard.rows = [
    buildDashboardRow({ displayName: 'Amir Khan', emailedAt: getRelativeTime(-2) }),
    buildDashboardRow({ displayName: 'June Lee', response: 'safe' }),
    buildDashboardRow({ displayName: 'Noor Haddad', receivedAt: getRelativeTime(-4) }),
    buildDashboardRow({ displayName: 'Owen Price' }),
    buildDashboardRow({ displayName: 'Rosa Silva', response: 'got_it' }),
    ...buildRows(130, { response: 'safe' }),
    ...buildRows(51, { response: 'got_it' }),
    ...buildRows(26, {}),
  ];
  addHelpRequests(stub, [
    buildHelpRequest({ displayName: 'Lena Fischer' }),
    buildHelpRequest({
      note: null,
      status: 'acknowledged',
      handledBy: STUB_USER_ID,
      handledAt: getRelativeTime(-1),
    }),
  ]);
}

function prepareLongText(stub: ApiStub) {
  const title = LONG_TEXT.repeat(2).slice(0, 120);
  stub.records.alerts.set(alert.id, { ...alert, title });
  stub.records.dashboard.invitedCount = 1200;
  stub.records.dashboard.nextReminderAt = getRelativeTime(8);
  stub.records.dashboard.rows = [
    buildHelpRow(buildHelpRequest({ status: 'resolved', leadName: LONG_NAME })),
    buildDashboardRow({ displayName: LONG_NAME, response: 'safe', isSiteMember: false }),
    buildDashboardRow({ displayName: LONG_NAME }),
    ...buildRows(10_000, { response: 'safe' }),
  ];
  addHelpRequests(stub, [
    buildHelpRequest({
      displayName: LONG_NAME,
      alertTitle: title,
      note: LONG_TEXT.repeat(4).slice(0, 280),
      response: 'got_it',
    }),
  ]);
}

function prepareRecord(stub: ApiStub) {
  const lead = { displayName: 'Dana Whitfield' };
  const member = { displayName: 'Lena Fischer' };
  const deviceTime = getRelativeTime(-9);
  stub.records.alertRecord.events = [
    buildAuditEvent(),
    buildAuditEvent({ type: 'approved', actor: lead }),
    buildAuditEvent({ type: 'sent' }),
    buildAuditEvent({ type: 'delivery_failed', details: { channelType: 'teams' } }),
    buildAuditEvent({
      type: 'responded',
      actor: { displayName: null },
      details: { response: 'safe', deviceTime },
    }),
    buildAuditEvent({
      type: 'responded',
      actor: member,
      details: { response: 'need_help', deviceTime },
    }),
    buildAuditEvent({
      type: 'help_acknowledged',
      actor: lead,
      subject: { displayName: LONG_NAME },
    }),
    buildAuditEvent({ type: 'reminded', actor: lead, details: { recipientCount: 29 } }),
  ];
}

function setOffline(page: Page) {
  return page.evaluate('window.fakeDevice.network.setOnline(false)');
}

/** Opens `screenName` as a lead, waits for `text`, then runs `interact`. */
function captureScreen(
  name: string,
  screenName: 'CheckInDashboard' | 'AlertRecord',
  prepare: (stub: ApiStub) => void,
  text: string | RegExp,
  interact?: (page: Page) => Promise<unknown>,
) {
  captureScene(name, {
    role: 'lead',
    prepare,
    async show(page) {
      await navigateTo(page, screenName, { alertId: alert.id });
      await getVisibleText(page, text).first().waitFor();
      await interact?.(page);
    },
  });
}

function captureDashboard(
  state: string,
  prepare: (stub: ApiStub) => void,
  interact?: (page: Page) => Promise<unknown>,
) {
  captureScreen(`dashboard-${state}`, 'CheckInDashboard', prepare, 'responded', interact);
}

async function searchFor(page: Page, text: string) {
  await page.getByRole('button', { name: 'Search people' }).click();
  await page.getByLabel('Search by name').fill(text);
}

captureDashboard('content', prepareStorm);
captureDashboard('offline', prepareStorm, setOffline);
captureDashboard('members', prepareStorm, page =>
  page.getByText('Rosa Silva').scrollIntoViewIfNeeded(),
);
captureDashboard('long-text', prepareLongText);
captureDashboard('long-text-rows', prepareLongText, page =>
  page.getByText('Not reached yet').scrollIntoViewIfNeeded(),
);
captureDashboard('no-response', prepareStorm, async page => {
  await page.getByRole('radio', { name: 'No response' }).click();
  await page.getByText('June Lee').waitFor({ state: 'detached' });
  await page.getByText('Amir Khan').waitFor();
});
captureDashboard('search-empty', prepareStorm, async page => {
  await searchFor(page, 'Zed');
  await page.getByText('No one found').waitFor();
});
captureDashboard('resolve', prepareStorm, page =>
  page.getByRole('button', { name: /^Resolve/ }).click(),
);
captureScreen(
  'dashboard-loading',
  'CheckInDashboard',
  stub => stub.stallRoute('listCheckIns'),
  'Check-ins',
);
captureScreen(
  'dashboard-error',
  'CheckInDashboard',
  stub => stub.failRoute('listCheckIns'),
  "Couldn't load this",
);

captureScreen('record-content', 'AlertRecord', prepareRecord, 'Approved');
captureScreen('record-offline', 'AlertRecord', prepareRecord, 'Approved', setOffline);
captureScreen(
  'record-loading',
  'AlertRecord',
  stub => stub.stallRoute('listAuditEvents'),
  /^Record$/,
);
captureScreen(
  'record-error',
  'AlertRecord',
  stub => stub.failRoute('listAuditEvents'),
  "Couldn't load this",
);
captureScreen('record-empty', 'AlertRecord', () => undefined, 'Nothing here yet');

captureScene('feed-help-requests', {
  role: 'lead',
  prepare: prepareStorm,
  show: page => page.getByText('2 open help requests').waitFor(),
});
