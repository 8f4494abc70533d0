import { buildSentAlert, buildSite } from '@frostcall/dev/api-stub/builders';
import { addSites, addStorm } from '@frostcall/dev/api-stub/map-builders';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { openMap, openMapTab, skipIntro } from '../../../test/open-map';
import { restoreRouteAndRetry } from '../../../test/retry-route';

const queryIntro = () => screen.queryByRole('button', { name: 'Skip the intro' });

afterEach(() => jest.mocked(AccessibilityInfo).isReduceMotionEnabled.mockResolvedValue(false));

test('the intro names the organization and ends by itself', async () => {
  await openMapTab();

  expect(await screen.findByText('1 site · Tap to skip')).toBeOnTheScreen();
  expect(screen.getByText('Lakeside Logistics')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Buffalo Hub, hub' })).toBeOnTheScreen();
  expect(queryIntro()).toBeNull();
});

test('the intro does not play again in the same session', async () => {
  const app = await openMap();

  await app.navigate('Tabs', { screen: 'Alerts' });
  await app.navigate('Tabs', { screen: 'Map' });

  expect(screen.getByRole('button', { name: 'Center on me' })).toBeOnTheScreen();
  expect(queryIntro()).toBeNull();
});

test('Reduce Motion skips the intro', async () => {
  jest.mocked(AccessibilityInfo).isReduceMotionEnabled.mockResolvedValue(true);

  // With the sites pending, an intro would never end by itself.
  await openMapTab({ prepare: stub => stub.stallRoute('listSites') });

  expect(await screen.findByRole('heading', { name: 'Map' })).toBeOnTheScreen();
  expect(queryIntro()).toBeNull();
});

test('the chosen style is remembered after a relaunch', async () => {
  const app = await openMap();
  fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));

  await app.relaunch();
  await app.navigate('Tabs', { screen: 'Map' });
  await skipIntro();

  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  expect(app.device.maps.current?.mapStyle).toBe('dark');
});

test('with no storms the map says that there are no alerts', async () => {
  await openMap();

  expect(await screen.findByText('No active alerts')).toBeOnTheScreen();
});

test('a lead with no sites can add one', async () => {
  const app = await openMapTab({ role: 'lead', prepare: stub => stub.records.sites.clear() });

  fireEvent.press(await screen.findByRole('button', { name: 'Add a site' }));

  expect(app.runtime.navigationRef.getCurrentRoute()?.name).toBe('SiteEdit');
});

test('an employee with no sites is told who assigns them', async () => {
  await openMapTab({ prepare: stub => stub.records.sites.clear() });

  expect(await screen.findByText(/once your safety team assigns you/)).toBeOnTheScreen();
});

test('a failed load of the sites can be retried', async () => {
  const app = await openMapTab({ prepare: stub => stub.failRoute('listSites') });

  await restoreRouteAndRetry(app, 'listSites');

  expect(await screen.findByRole('button', { name: 'Buffalo Hub, hub' })).toBeOnTheScreen();
});

test('a failed load of the alerts is not shown as clear weather', async () => {
  await openMap({ prepare: stub => stub.failRoute('getMap') });

  expect(await screen.findByText("Couldn't load alerts")).toBeOnTheScreen();
  expect(screen.queryByText('No active alerts')).toBeNull();
});

test('offline, the cached alert shows with the time of the last update', async () => {
  const app = await openMap({ prepare: stub => addStorm(stub, buildSentAlert(), {}) });
  await screen.findByText('Blizzard Warning');

  act(() => app.device.network.setOnline(false));

  expect(await screen.findByText(/^Last updated/)).toBeOnTheScreen();
  expect(screen.getByText('Blizzard Warning')).toBeOnTheScreen();
});

test('after a relaunch with no server, the map shows the cached sites and alerts', async () => {
  const app = await openMap({ prepare: stub => addStorm(stub, buildSentAlert(), {}) });
  await screen.findByText('Blizzard Warning');
  app.stub.failRoute('listSites');
  app.stub.failRoute('getMap');

  await app.relaunch();
  await app.navigate('Tabs', { screen: 'Map' });
  await skipIntro();

  expect(screen.getByRole('button', { name: 'Buffalo Hub, hub' })).toBeOnTheScreen();
  expect(screen.getByText('Blizzard Warning')).toBeOnTheScreen();
  expect(await screen.findByText(/^Last updated/)).toBeOnTheScreen();
});

test('a build with no map provider lists the sites and their alerts', async () => {
  const app = await openMapTab({
    prepare(stub, device) {
      device.maps.isAvailable = false;
      addSites(stub, [buildSite({ name: 'Erie Depot' })]);
      addStorm(stub, buildSentAlert(), {});
    },
  });

  expect(await screen.findByText("The map isn't available in this version.")).toBeOnTheScreen();
  expect(screen.getByText('Blizzard Warning')).toBeOnTheScreen();
  expect(screen.getByText('Erie Depot')).toBeOnTheScreen();
  expect(app.device.maps.current).toBeNull();
});
