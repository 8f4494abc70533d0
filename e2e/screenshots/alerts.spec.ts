import type { CheckIn, SentAlertDetail } from '@frostcall/contract';
import type { ApiStub } from '@frostcall/dev/api-stub/api-stub';
import {
  buildSentAlert,
  buildSite,
  getRelativeTime,
  STUB_USER_ID,
} from '@frostcall/dev/api-stub/builders';
import type { Page } from '@playwright/test';
import { getVisibleText, navigateTo } from '../support/app-page';
import { cutConnection } from '../support/network';
import { captureScene } from './capture';

const TITLE = 'Blizzard Warning: second shift is cancelled';
const LONG_VALUES = {
  title:
    'Lake Effect Snow Warning: second and third shifts are cancelled, and the north entrance and both loading docks are shut',
  body: 'Stay inside until your supervisor clears you to leave. '.repeat(36).trim(),
  siteName: 'Western New York Regional Cold Storage and Distribution Center, Building 12',
};

function addAlert(stub: ApiStub, values: Partial<SentAlertDetail>, checkIn?: Partial<CheckIn>) {
  const alert = buildSentAlert(values);
  if (checkIn) {
    alert.checkIn = {
      id: `${alert.id}_${STUB_USER_ID}`,
      alertId: alert.id,
      userId: STUB_USER_ID,
      response: 'safe',
      note: null,
      updatedAt: getRelativeTime(-2),
      helpRequest: null,
      ...checkIn,
    };
  }
  stub.records.alerts.set(alert.id, alert);
  return alert;
}

function addStormAlerts(stub: ApiStub) {
  const site = buildSite({ name: 'Erie Depot' });
  stub.records.sites.set(site.id, site);
  const warning = addAlert(stub, {
    title: TITLE,
    body: `Second shift is cancelled. If you are on site, stay inside until your supervisor clears you to leave.\n\n${buildSentAlert().body}`,
    attribution: `Edited by your safety team. ${buildSentAlert().attribution}`,
  });
  addAlert(
    stub,
    {
      title: 'Winter Weather Advisory: icy lots and ramps',
      severity: 'Moderate',
      siteId: site.id,
      siteName: site.name,
      sentAt: getRelativeTime(-130),
    },
    { response: 'safe' },
  );
  addAlert(
    stub,
    {
      title: 'Winter Storm Watch',
      severity: 'Severe',
      sentAt: getRelativeTime(-1500),
      replacedByAlertId: warning.id,
    },
    { response: 'got_it' },
  );
}

const waitForText = (page: Page, text: string | RegExp) =>
  getVisibleText(page, text).first().waitFor();
const pressButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).filter({ visible: true }).click();

async function openAlert(page: Page, title: string) {
  await page.getByText(title).click();
  await page.getByRole('heading', { name: title }).waitFor();
}

async function requestHelp(page: Page) {
  await pressButton(page, 'I need help');
  await page.getByLabel('Note (optional)').fill('Car is stuck on Route 5 by the north entrance.');
  await pressButton(page, 'Send help request');
}

function captureStormScene(name: string, show: Parameters<typeof captureScene>[1]['show']) {
  captureScene(name, {
    prepare: addStormAlerts,
    async show(page, stub) {
      await waitForText(page, TITLE);
      await show(page, stub);
    },
  });
}

captureScene('feed-loading', {
  prepare: stub => stub.stallRoute('listAlerts'),
  show: page => page.getByRole('progressbar').waitFor(),
});
captureScene('feed-empty', { show: page => waitForText(page, 'No alerts yet') });
captureScene('feed-error', {
  prepare: stub => stub.failRoute('listAlerts'),
  show: page => waitForText(page, 'Retry'),
});
captureStormScene('feed-content', page => waitForText(page, 'All sites'));
captureScene('feed-lead', {
  role: 'lead',
  prepare: addStormAlerts,
  show: page => waitForText(page, TITLE),
});
captureStormScene('feed-offline-queued', async (page, stub) => {
  await cutConnection(page, stub.url);
  await pressButton(page, "I'm safe");
  await waitForText(page, /Queued at/);
});
captureStormScene('feed-help-unsent', async (page, stub) => {
  await cutConnection(page, stub.url);
  await requestHelp(page);
  await waitForText(page, 'Not sent yet');
});
captureStormScene('feed-help-rejected', async (page, stub) => {
  stub.failRoute('putCheckIn', 'not_found');
  await requestHelp(page);
  await waitForText(page, "Your help request wasn't delivered");
});
captureScene('feed-help-statuses', {
  prepare(stub) {
    const helpRequests = [
      { status: 'acknowledged', leadName: 'Dana Whitfield', hasRecipients: true },
      { status: 'open', leadName: null, hasRecipients: false },
    ] as const;
    helpRequests.forEach((helpRequest, index) =>
      addAlert(
        stub,
        { sentAt: getRelativeTime(-5 - index) },
        { response: 'need_help', helpRequest },
      ),
    );
  },
  show: page => waitForText(page, /is handling your request/),
});
captureScene('feed-long-text', {
  prepare: stub => void addAlert(stub, LONG_VALUES),
  show: page => waitForText(page, LONG_VALUES.title),
});

captureStormScene('detail-content', page => openAlert(page, TITLE));
captureStormScene('detail-replaced', page => openAlert(page, 'Winter Storm Watch'));
captureStormScene('detail-official-text', async page => {
  await openAlert(page, TITLE);
  await pressButton(page, 'Read the official text');
});
captureStormScene('detail-help-sheet', async page => {
  await openAlert(page, TITLE);
  await pressButton(page, 'I need help');
  await page.getByLabel('Note (optional)').fill('Car is stuck on Route 5 by the north entrance.');
});
captureStormScene('detail-help-sent', async page => {
  await openAlert(page, TITLE);
  await requestHelp(page);
  await waitForText(page, 'Sent to your safety team');
});
captureStormScene('detail-help-unsent', async (page, stub) => {
  await cutConnection(page, stub.url);
  await openAlert(page, TITLE);
  await requestHelp(page);
  await waitForText(page, 'Not sent yet');
});
captureStormScene('detail-unavailable', async page => {
  await navigateTo(page, 'AlertDetail', { alertId: crypto.randomUUID() });
  await waitForText(page, 'Alert not available');
});
captureStormScene('detail-loading', async (page, stub) => {
  stub.stallRoute('getAlert');
  await navigateTo(page, 'AlertDetail', { alertId: crypto.randomUUID() });
  await page.getByRole('progressbar').waitFor();
});
captureScene('detail-long-text', {
  prepare: stub => void addAlert(stub, LONG_VALUES),
  show: page => openAlert(page, LONG_VALUES.title),
});
captureScene('detail-lead-source', {
  role: 'lead',
  prepare: addStormAlerts,
  async show(page) {
    await openAlert(page, TITLE);
    await page.getByText('Expires').scrollIntoViewIfNeeded();
  },
});

async function fillReport(page: Page) {
  await navigateTo(page, 'ReportIssue');
  await page.getByLabel('What happened?').fill('The map stays blank after the globe intro.');
  await page.getByRole('radio', { name: 'Map' }).click();
}

captureScene('report-form', { show: fillReport });
captureScene('report-discard', {
  async show(page) {
    await fillReport(page);
    await page.getByLabel(/back/i).click();
    await waitForText(page, 'Discard your changes?');
  },
});
captureScene('report-sent', {
  async show(page) {
    await fillReport(page);
    await pressButton(page, 'Send report');
    await waitForText(page, 'Report sent');
  },
});
captureScene('report-queued', {
  async show(page, stub) {
    await fillReport(page);
    await cutConnection(page, stub.url);
    await pressButton(page, 'Send report');
    await waitForText(page, 'Report queued');
  },
});
