import { buildAlertPush, type PushPayload, type SentAlertDetail } from '@frostcall/contract';
import { buildSentAlert, getRelativeTime, STUB_USER_ID } from '@frostcall/dev/api-stub/builders';
import { act, screen, waitFor } from '@testing-library/react-native';
import { renderApp, type TestApp } from '../../test/render-app';
import { biometricSettingChanged } from '../store/session-slice';
import { signOut } from '../store/session-thunks';
import { registerBackgroundTasks } from './background-tasks';

async function renderConnectedApp(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  registerBackgroundTasks(app.runtime);
  await app.waitForSocket();
  return app;
}

function addAlert(app: TestApp, values: Partial<SentAlertDetail> = {}) {
  const alert = buildSentAlert({ sentAt: getRelativeTime(1), ...values });
  app.stub.records.alerts.set(alert.id, alert);
  return alert;
}

/** Resolves once the app has received the push. */
async function emitPush({ stub, runtime }: TestApp, push: PushPayload) {
  const delivery = new Promise(resolve => runtime.socketClient.socket.once('push', resolve));
  stub.emitEvent('push', push);
  await delivery;
}

/** The feed is not visible, so only a notification can earn a receipt. */
async function renderBackgroundApp(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderConnectedApp(options);
  app.setAppState('background');
  return app;
}

async function pushAlert(app: TestApp, values: Partial<SentAlertDetail> = {}) {
  const alert = addAlert(app, values);
  await emitPush(app, buildAlertPush(alert));
  return alert;
}

function waitForRoute({ runtime }: TestApp, route: object) {
  return waitFor(() => expect(runtime.navigationRef.getCurrentRoute()).toMatchObject(route));
}

function waitForReceipt({ stub }: TestApp, alertId: string) {
  return waitFor(() => expect(stub.records.receivedAlertIds).toContain(alertId));
}

describe('a push', () => {
  test.each([
    ['Extreme', 'urgent'],
    ['Unknown', 'urgent'],
    ['Moderate', 'standard'],
  ] as const)('of severity %s is displayed as %s and confirmed', async (severity, urgency) => {
    const app = await renderBackgroundApp();

    const alert = await pushAlert(app, { severity });

    await waitForReceipt(app, alert.id);
    expect(app.device.notifications.displayed).toMatchObject([{ title: alert.title, urgency }]);
  });

  test('is displayed once, also when it is repeated after a relaunch', async () => {
    const app = await renderConnectedApp();
    const alert = await pushAlert(app);

    await app.relaunch();
    await app.waitForSocket();
    await emitPush(app, buildAlertPush(alert));

    expect(app.device.notifications.displayed).toHaveLength(1);
  });

  test('earns no receipt when the system blocks it', async () => {
    const app = await renderBackgroundApp();
    app.device.notifications.isPermitted = false;

    await pushAlert(app);
    await app.device.backgroundFetch.runTask();

    expect(app.stub.getRequests('confirmReceipts')).toEqual([]);
  });

  test('is dismissed on sign-out', async () => {
    const app = await renderConnectedApp();
    await pushAlert(app);

    await app.runtime.store.dispatch(signOut());

    await waitFor(() => expect(app.device.notifications.visibleIds.size).toBe(0));
  });
});

describe('a tap', () => {
  test('on an alert opens it', async () => {
    const app = await renderConnectedApp();
    const alert = await pushAlert(app);

    await app.device.notifications.press();

    await waitForRoute(app, { name: 'AlertDetail', params: { alertId: alert.id } });
  });

  test('opens the alert from a cold start', async () => {
    const app = await renderConnectedApp();
    const alert = await pushAlert(app);

    app.device.notifications.launchTarget = { screen: 'AlertDetail', alertId: alert.id };
    await app.relaunch();

    await waitForRoute(app, { name: 'AlertDetail', params: { alertId: alert.id } });
  });

  test('on a help request opens the Alerts tab', async () => {
    const app = await renderConnectedApp({ role: 'lead' });
    await app.navigate('ChannelSites');
    await emitPush(app, { ...buildAlertPush(addAlert(app)), id: 'help-1', kind: 'help_request' });

    await app.device.notifications.press();

    await waitForRoute(app, { name: 'Alerts' });
  });
});

describe('the "Got it" button', () => {
  test('checks in and dismisses the notification', async () => {
    const app = await renderBackgroundApp();
    const alert = await pushAlert(app);

    await app.device.notifications.press('got_it');

    expect(app.stub.getRequests('putCheckIn')).toMatchObject([
      { params: { id: alert.id }, body: { response: 'got_it' } },
    ]);
    expect(app.device.notifications.visibleIds.size).toBe(0);
  });

  test('is absent and has no effect with biometric unlock on', async () => {
    const app = await renderConnectedApp();
    app.runtime.store.dispatch(biometricSettingChanged({ userId: STUB_USER_ID, isEnabled: true }));
    await pushAlert(app);

    await app.device.notifications.press('got_it');

    expect(app.device.notifications.displayed).toMatchObject([{ hasGotItButton: false }]);
    expect(app.stub.getRequests('putCheckIn')).toEqual([]);
  });
});

describe('a background fetch', () => {
  test('displays a missed alert once and confirms it', async () => {
    const app = await renderBackgroundApp();
    const alert = addAlert(app);

    await app.device.backgroundFetch.runTask();
    await app.device.backgroundFetch.runTask();

    expect(app.device.notifications.displayed).toMatchObject([{ id: alert.id }]);
    expect(app.stub.records.receivedAlertIds).toContain(alert.id);
  });

  test('skips alerts from before the sign-in, replaced ones and those sent without push', async () => {
    const app = await renderBackgroundApp();
    const { id } = addAlert(app, { sentAt: getRelativeTime(-5) });
    addAlert(app, { replacedByAlertId: id });
    addAlert(app, { channels: ['slack'] });

    await app.device.backgroundFetch.runTask();

    expect(app.device.notifications.displayed).toEqual([]);
  });

  test('with no screen mounted dismisses the notifications of a revoked session', async () => {
    const app = await renderBackgroundApp();
    await waitForReceipt(app, (await pushAlert(app)).id);
    screen.unmount();
    app.stub.failRoute('listAlerts', 'unauthorized');
    app.stub.failRoute('refreshSession', 'unauthorized');

    await app.device.backgroundFetch.runTask();

    expect(app.device.notifications.visibleIds.size).toBe(0);
  });

  test('sends a queued check-in', async () => {
    const app = await renderBackgroundApp();
    const alert = await pushAlert(app);
    app.stub.failRoute('putCheckIn', 'service_unavailable');
    await app.device.notifications.press('got_it');

    app.stub.restoreRoute('putCheckIn');
    await app.device.backgroundFetch.runTask();

    expect(alert.checkIn).toMatchObject({ response: 'got_it' });
  });
});

describe('a receipt', () => {
  test('is confirmed when the feed shows the alert, with no permission', async () => {
    const app = await renderConnectedApp();
    app.device.notifications.isPermitted = false;
    const alert = addAlert(app);

    app.stub.emitEvent('alert:sent', alert);

    await screen.findByText(alert.title);
    await waitForReceipt(app, alert.id);
  });

  test('that failed is sent again on reconnect', async () => {
    const app = await renderBackgroundApp();
    app.stub.failRoute('confirmReceipts');
    const alert = await pushAlert(app);
    await waitFor(() => expect(app.stub.getRequests('confirmReceipts')).not.toEqual([]));

    act(() => app.device.network.setOnline(false));
    app.stub.restoreRoute('confirmReceipts');
    act(() => app.device.network.setOnline(true));

    await waitForReceipt(app, alert.id);
  });
});
