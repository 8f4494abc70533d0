import { buildSentAlert, buildSite, getRelativeTime } from '@frostcall/dev/api-stub/builders';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Animated } from 'react-native';
import { renderApp } from '../../../test/render-app';
import { pressButton, renderFeed, waitForIdleQueries } from '../../../test/render-feed';
import { restoreRouteAndRetry } from '../../../test/retry-route';
import { sendOutbox } from '../../store/outbox-thunks';

test('an empty feed says that there are no alerts, below the emergency banner', async () => {
  await renderApp();

  expect(await screen.findByText('No alerts yet')).toBeOnTheScreen();
  expect(screen.getByText('Not an emergency service — call 911 in an emergency')).toBeOnTheScreen();
});

test('a failed first load offers Retry', async () => {
  const app = await renderApp({ prepare: stub => stub.failRoute('listAlerts') });

  await restoreRouteAndRetry(app, 'listAlerts');

  expect(await screen.findByText('No alerts yet')).toBeOnTheScreen();
});

test('the header counts the alerts in effect and those without a check-in', async () => {
  const endedAlert = buildSentAlert({
    title: 'Old',
    sourceEvent: null,
    sentAt: getRelativeTime(-3000),
  });

  await renderFeed([buildSentAlert(), endedAlert]);

  expect(screen.getByText('1 active · 1 needs your check-in')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: 'Got it' })).toHaveLength(1);
});

test('a sent alert appears at the top without a refetch', async () => {
  const app = await renderFeed([buildSentAlert({ title: 'Alert 1' })]);
  const requestCount = app.stub.getRequests('listAlerts').length;

  app.stub.emitEvent(
    'alert:sent',
    buildSentAlert({ title: 'Alert 2', sentAt: getRelativeTime(0) }),
  );

  await screen.findByText('Alert 2');
  await waitForIdleQueries(app);
  expect(screen.getAllByText(/^Alert \d$/)[0]).toHaveTextContent('Alert 2');
  expect(app.stub.getRequests('listAlerts')).toHaveLength(requestCount);
});

test('a sent follow-up marks the alert that it replaces', async () => {
  const alert = buildSentAlert();
  const app = await renderFeed([alert]);

  app.stub.emitEvent('alert:sent', buildSentAlert({ kind: 'update', previousAlertId: alert.id }));

  expect(await screen.findByText('Buffalo Hub · replaced by an update')).toBeOnTheScreen();
});

test('a site chip filters the feed', async () => {
  const site = buildSite({ name: 'Erie Depot' });
  await renderFeed(
    [
      buildSentAlert(),
      buildSentAlert({ title: 'Icy ramps', siteId: site.id, siteName: site.name }),
    ],
    { prepare: stub => void stub.records.sites.set(site.id, site) },
  );

  fireEvent.press(screen.getByRole('radio', { name: 'Erie Depot' }));

  await waitFor(() => expect(screen.queryByText('Blizzard Warning')).toBeNull());
  expect(screen.getByText('Icy ramps')).toBeOnTheScreen();
});

test('a check-in on the card is confirmed and announced without a refetch', async () => {
  const app = await renderFeed([buildSentAlert()]);
  const requestCount = app.stub.getRequests('listAlerts').length;

  await pressButton("I'm safe");

  expect(await screen.findByText(/^I'm safe · \d/)).toBeOnTheScreen();
  await waitForIdleQueries(app);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Checked in: I'm safe");
  expect(app.stub.getRequests('listAlerts')).toHaveLength(requestCount);
});

test.each([
  { shouldReduceMotion: false, expectedCount: 1 },
  { shouldReduceMotion: true, expectedCount: 0 },
])(
  'a confirmation runs $expectedCount animations when Reduce Motion is $shouldReduceMotion',
  async ({ shouldReduceMotion, expectedCount }) => {
    jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(shouldReduceMotion);
    const app = await renderFeed([buildSentAlert()]);
    app.stub.failRoute('putCheckIn');
    await pressButton('Got it');
    await screen.findByText(/^Got it · Queued at/);
    const startSpring = jest.spyOn(Animated, 'spring').mockClear();

    app.stub.restoreRoute('putCheckIn');
    await app.runtime.store.dispatch(sendOutbox());

    await screen.findByText(/^Got it · \d/);
    await waitFor(() => expect(startSpring).toHaveBeenCalledTimes(expectedCount));
  },
);

test('a refetch that started before a check-in does not revert it', async () => {
  const alert = buildSentAlert();
  const app = await renderFeed([alert]);
  const stalePage = {
    items: [{ ...alert }, buildSentAlert({ title: 'Other alert' })],
    nextCursor: null,
  };
  const sendResponse = await new Promise<() => void>(onRequest => {
    app.stub.handlers.listAlerts = () =>
      new Promise(resolve => onRequest(() => resolve(stalePage)));
    app.stub.emitEvent('resync');
  });
  await pressButton("I'm safe");
  await screen.findByText(/^I'm safe · \d/);

  sendResponse();

  await screen.findByText('Other alert');
  expect(screen.getByText(/^I'm safe · \d/)).toBeOnTheScreen();
});

test('an employee has no way to the check-ins', async () => {
  await renderFeed([buildSentAlert()]);

  expect(screen.queryByText('View check-ins')).toBeNull();
});

test("a lead opens an alert's check-ins from its card", async () => {
  const alert = buildSentAlert();
  const app = await renderFeed([alert], { role: 'lead' });

  fireEvent.press(screen.getByText('View check-ins'));

  expect(app.runtime.navigationRef.getCurrentRoute()).toMatchObject({
    name: 'CheckInDashboard',
    params: { alertId: alert.id },
  });
});
