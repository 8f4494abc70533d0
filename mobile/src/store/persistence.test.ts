import type { ApiStub } from '@frostcall/dev/api-stub/api-stub';
import { buildSentAlert, getRelativeTime } from '@frostcall/dev/api-stub/builders';
import { STUB_TOKENS } from '@frostcall/dev/api-stub/modules/auth';
import { addSites, buildScatteredSites } from '@frostcall/dev/api-stub/map-builders';
import { screen, waitFor } from '@testing-library/react-native';
import { renderApp, type TestApp } from '../../test/render-app';
import { openAlert, pressButton, renderFeed } from '../../test/render-feed';
import { VERSION_1_SNAPSHOT } from '../../test/storage-version-1';
import { mapApi } from '../api/map';
import { MAX_CACHED_ALERT_COUNT } from './offline-cache-slice';
import { signOut } from './session-thunks';

const STALLED_ROUTES = ['getAccount', 'listAlerts', 'getAlert', 'listSites', 'putCheckIn'] as const;

function stallServer(stub: ApiStub) {
  STALLED_ROUTES.forEach(name => stub.stallRoute(name));
}

function fetchMap({ runtime }: TestApp) {
  const options = { subscribe: false, forceRefetch: true };
  return runtime.store.dispatch(mapApi.endpoints.getMap.initiate(undefined, options)).unwrap();
}

function getOfflineCache({ runtime }: TestApp) {
  return runtime.store.getState().offlineCache;
}

async function relaunchOffline(app: TestApp) {
  stallServer(app.stub);
  app.device.network.setOnline(false);
  await app.relaunch();
}

/** Launches on storage that holds the version 1 snapshot, with `values` in place of its keys. */
function renderSnapshot(values: Record<string, string> = {}) {
  return renderApp({
    isSignedIn: false,
    prepare(stub, device) {
      stallServer(stub);
      device.secureStorage.values.set('session-tokens', JSON.stringify(STUB_TOKENS));
      for (const [key, value] of Object.entries({ ...VERSION_1_SNAPSHOT, ...values })) {
        device.storage.values.set(key, value);
      }
    },
  });
}

test('the cached feed opens offline with the time of its last update', async () => {
  const app = await renderFeed([buildSentAlert()]);

  await relaunchOffline(app);

  expect(await screen.findByText('Blizzard Warning')).toBeOnTheScreen();
  expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
});

test('a listed alert that was never opened opens offline', async () => {
  const alert = buildSentAlert();
  const app = await renderFeed([alert]);
  await relaunchOffline(app);

  await openAlert(alert);

  expect(screen.getByText('Northern Erie and Genesee counties.')).toBeOnTheScreen();
});

test('an official text that was loaded opens offline', async () => {
  const alert = buildSentAlert();
  const app = await renderFeed([alert]);
  await openAlert(alert);
  await screen.findByText('Read the official text');
  await relaunchOffline(app);
  await openAlert(alert);

  await pressButton('Read the official text');

  expect(await screen.findByText('Blizzard Warning issued by NWS Buffalo NY')).toBeOnTheScreen();
});

test('the cached feed is refetched after a launch', async () => {
  const alert = buildSentAlert();
  const app = await renderFeed([alert]);
  alert.title = 'Newer title';

  await app.relaunch();

  expect(await screen.findByText('Newer title')).toBeOnTheScreen();
});

test('a server error keeps the cached feed and offers Retry', async () => {
  const app = await renderFeed([buildSentAlert()]);
  app.stub.failRoute('listAlerts');

  await app.relaunch();

  expect(await screen.findByText("Couldn't refresh.")).toBeOnTheScreen();
  expect(screen.getByText('Blizzard Warning')).toBeOnTheScreen();
});

test('the cache keeps only the newest alerts', async () => {
  const app = await renderFeed([buildSentAlert({ sentAt: getRelativeTime(-500) })]);
  const getTitles = () =>
    app.runtime.store.getState().offlineCache.feed!.data.map(({ title }) => title);

  for (let count = 1; count <= MAX_CACHED_ALERT_COUNT; count += 1) {
    const sentAt = getRelativeTime(count - 100);
    app.stub.emitEvent('alert:sent', buildSentAlert({ title: `Alert ${count}`, sentAt }));
  }

  await waitFor(() => expect(getTitles()[0]).toBe(`Alert ${MAX_CACHED_ALERT_COUNT}`));
  expect(getTitles()).toHaveLength(MAX_CACHED_ALERT_COUNT);
});

test('the sites and the map survive an offline relaunch', async () => {
  const app = await renderFeed([buildSentAlert()]);
  await fetchMap(app);

  await relaunchOffline(app);

  expect(getOfflineCache(app)).toMatchObject({
    sites: { data: [{ name: 'Buffalo Hub' }] },
    map: { data: { alerts: [{ title: 'Blizzard Warning' }] } },
  });
});

test('sites over the size limit are not cached', async () => {
  const app = await renderFeed([buildSentAlert()]);
  expect(getOfflineCache(app).sites).not.toBeNull();
  addSites(app.stub, buildScatteredSites(1500));

  app.stub.emitEvent('resync');

  await waitFor(() => expect(getOfflineCache(app).sites).toBeNull());
});

test('a map over the size limit is not cached, and its outdated copy is dropped', async () => {
  const app = await renderFeed([buildSentAlert()]);
  await fetchMap(app);
  const alerts = Array.from({ length: 1000 }, () => buildSentAlert());
  app.stub.handlers.getMap = () => ({ alerts, areas: [] });

  await fetchMap(app);

  expect(getOfflineCache(app).map).toBeNull();
});

test('a response that arrives after a sign-out is not cached', async () => {
  const app = await renderFeed([buildSentAlert()]);
  const { handlers } = app.stub;
  const { getMap } = handlers;
  handlers.getMap = async input => {
    await app.runtime.store.dispatch(signOut());
    return getMap(input);
  };
  const sendRequest = jest.spyOn(app.runtime.apiClient, 'sendRequest');

  await Promise.allSettled([fetchMap(app)]);
  await Promise.all(sendRequest.mock.results.map(({ value }) => value as Promise<unknown>));
  await screen.findByLabelText('Work email');

  expect(JSON.stringify(app.runtime.store.getState())).not.toContain('Blizzard Warning');
});

test('signing out removes the cached data from storage', async () => {
  const app = await renderFeed([buildSentAlert()]);
  const readStorage = () => [...app.device.storage.values.values()].join();
  await waitFor(() => expect(readStorage()).toContain('Blizzard Warning'));

  await app.runtime.store.dispatch(signOut());

  expect(readStorage()).not.toMatch(/Blizzard Warning|Buffalo Hub|Maya Ortiz/);
});

test('a version 1 snapshot opens with its account, feed and outbox', async () => {
  await renderSnapshot();

  expect(await screen.findByText('Plant closes at noon')).toBeOnTheScreen();
  expect(screen.getByText(/^I need help · Queued at/)).toBeOnTheScreen();
});

test.each([
  ['truncated JSON', '{"feed":"{\\"data\\":[{'],
  ['the wrong shape', '{"feed":"{\\"data\\":[{\\"id\\":7}]}"}'],
])('a cache with %s is dropped, and the outbox is kept', async (_name, value) => {
  const app = await renderSnapshot({ 'persist:offline-cache': value });

  expect(await screen.findByText('Not sent yet')).toBeOnTheScreen();
  expect(app.runtime.store.getState().offlineCache.feed).toBeNull();
});

test('a corrupt outbox item loses no other item', async () => {
  const value = VERSION_1_SNAPSHOT['persist:outbox'].replace('"items":"[', '"items":"[7,');

  const app = await renderSnapshot({ 'persist:outbox': value });

  expect(app.runtime.store.getState().outbox.items).toMatchObject([{ kind: 'check_in' }]);
});
