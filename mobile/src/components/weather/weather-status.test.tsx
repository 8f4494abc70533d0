import type { ApiStub } from '@frostcall/dev/api-stub/api-stub';
import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/render-app';

const MINUTE_MS = 60_000;
const NWS_OUTAGE_TITLE = "The weather service isn't answering.";

async function openDraftsQueue(prepare?: (stub: ApiStub) => void) {
  const app = await renderApp({ role: 'lead', prepare });
  await app.navigate('Tabs', { screen: 'Drafts' });
  return app;
}

test('a healthy feed shows when it was checked, and no warning', async () => {
  await openDraftsQueue();

  expect(await screen.findByText(/^Weather service checked \d+ sec ago$/)).toBeOnTheScreen();
  expect(screen.queryByText(NWS_OUTAGE_TITLE)).toBeNull();
});

test('an empty queue warns of a stale feed', async () => {
  await openDraftsQueue(({ records }) => {
    records.weatherFeeds[0] = { source: 'nws', ageMs: 7 * MINUTE_MS, isStale: true };
  });

  expect(await screen.findByText(NWS_OUTAGE_TITLE)).toBeOnTheScreen();
  expect(screen.getByText('Weather service answered 7 min ago')).toBeOnTheScreen();
});

test('each source has its own status', async () => {
  await openDraftsQueue(({ records }) => {
    records.weatherFeeds.push({ source: 'ipaws', ageMs: null, isStale: true });
  });

  expect(await screen.findByText('Public alerts: no answer yet')).toBeOnTheScreen();
  expect(await screen.findByText("The public alert system isn't answering.")).toBeOnTheScreen();
  expect(screen.queryByText(NWS_OUTAGE_TITLE)).toBeNull();
});

test('a failed refresh replaces the healthy status', async () => {
  const app = await openDraftsQueue();
  await screen.findByText(/^Weather service checked/);
  await app.waitForSocket();

  app.stub.failRoute('getWeatherStatus');
  app.stub.emitEvent('resync');

  expect(await screen.findByText("Can't check the weather service")).toBeOnTheScreen();
  expect(screen.queryByText(/^Weather service checked/)).toBeNull();
});

test('a site outside coverage is named', async () => {
  await openDraftsQueue(({ records }) => records.uncoveredSiteNames.push('Toronto Depot'));

  expect(
    await screen.findByText("Toronto Depot is outside the weather service's area."),
  ).toBeOnTheScreen();
});
