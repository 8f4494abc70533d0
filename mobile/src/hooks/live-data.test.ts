import { LIMITS } from '@frostcall/contract';
import { buildAccount, buildSentAlert, getRelativeTime } from '@frostcall/dev/api-stub/builders';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { openMap } from '../../test/open-map';
import type { TestApp } from '../../test/render-app';
import { renderFeed, waitForIdleQueries } from '../../test/render-feed';

afterEach(() => jest.spyOn(globalThis, 'setInterval').mockRestore());

function limitIntervals(maxDelayMs: number) {
  const { setInterval: startInterval } = globalThis;
  jest
    .spyOn(globalThis, 'setInterval')
    .mockImplementation((callback, delayMs = 0) =>
      startInterval(callback, Math.min(delayMs, maxDelayMs)),
    );
}

function getOfflineCache({ runtime }: TestApp) {
  return runtime.store.getState().offlineCache;
}

describe('a feed of two pages', () => {
  const ALERT_COUNT = LIMITS.defaultPageSize + 1;
  const getFeedList = () => screen.UNSAFE_getByType(FlatList);

  function renderLongFeed() {
    return renderFeed(
      Array.from({ length: ALERT_COUNT }, (_, index) =>
        buildSentAlert({ title: `Alert ${index}`, sentAt: getRelativeTime(-1 - index) }),
      ),
    );
  }

  test('loads the second page at the end of the list', async () => {
    await renderLongFeed();
    expect(getFeedList().props.data).toHaveLength(LIMITS.defaultPageSize);

    fireEvent(getFeedList(), 'endReached');

    await waitFor(() => expect(getFeedList().props.data).toHaveLength(ALERT_COUNT));
  });

  test('keeps the first page when the second fails, and loads it on Retry', async () => {
    const { stub } = await renderLongFeed();
    stub.failRoute('listAlerts');
    fireEvent(getFeedList(), 'endReached');
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    expect(screen.getByText('Alert 0')).toBeOnTheScreen();

    stub.restoreRoute('listAlerts');
    fireEvent.press(retryButton);

    await waitFor(() => expect(getFeedList().props.data).toHaveLength(ALERT_COUNT));
  });
});

test('a sent alert refetches the map', async () => {
  const app = await openMap();
  await app.waitForSocket();
  await waitForIdleQueries(app);
  const alert = buildSentAlert();
  app.stub.records.alerts.set(alert.id, alert);

  app.stub.emitEvent('alert:sent', alert);

  await waitFor(() =>
    expect(getOfflineCache(app).map?.data.alerts).toMatchObject([{ id: alert.id }]),
  );
});

test('the official text of an unopened alert is prefetched only while the alert is in effect', async () => {
  limitIntervals(500);
  const endedAlert = buildSentAlert({ sentAt: getRelativeTime(-2) });
  endedAlert.sourceEvent!.endsAt = getRelativeTime(-1);
  const activeAlert = buildSentAlert({ sentAt: getRelativeTime(-3) });

  const app = await renderFeed([endedAlert, activeAlert]);

  await waitFor(() =>
    expect(Object.keys(getOfflineCache(app).officialTexts)).toEqual([activeAlert.id]),
  );
});

test('a demoted lead leaves the lead screens', async () => {
  const app = await renderFeed([buildSentAlert()], { role: 'lead' });
  await app.navigate('People');
  app.stub.records.account = buildAccount('employee');

  app.stub.disconnectSockets();

  await waitFor(() => expect(app.runtime.navigationRef.getCurrentRoute()?.name).toBe('Alerts'));
});
