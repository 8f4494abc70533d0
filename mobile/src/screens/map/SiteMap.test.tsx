import type { ApiStub } from '@frostcall/dev/api-stub/api-stub';
import { buildSentAlert, buildSite, getRelativeTime } from '@frostcall/dev/api-stub/builders';
import { addSites, addStorm } from '@frostcall/dev/api-stub/map-builders';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildAreaAround, openMap } from '../../../test/open-map';
import type { TestApp } from '../../../test/render-app';

const buffaloArea = buildAreaAround(buildSite());
const erieDepot = buildSite({ name: 'Erie Depot', lat: 42.1292, lon: -80.0851, isHub: false });
const advisory = buildSentAlert({
  siteId: erieDepot.id,
  siteName: erieDepot.name,
  title: 'Winter Weather Advisory',
  severity: 'Moderate',
});

function addTwoStorms(stub: ApiStub) {
  addSites(stub, [erieDepot]);
  addStorm(stub, buildSentAlert(), { NYZ010: buffaloArea });
  addStorm(stub, advisory, { PAZ001: buildAreaAround(erieDepot) });
}

async function openMapWithStorms() {
  const app = await openMap({ prepare: addTwoStorms });
  await screen.findByText('Blizzard Warning');
  return app;
}

const getMap = (app: TestApp) => app.device.maps.current!;
const getPolygonIds = (app: TestApp) => getMap(app).polygons.map(polygon => polygon.id);
const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

test('the most severe area is drawn last', async () => {
  const app = await openMapWithStorms();

  await waitFor(() => expect(getPolygonIds(app)).toEqual(['PAZ001', 'NYZ010']));
});

test("a pin's card leads to its alert", async () => {
  const app = await openMapWithStorms();

  pressButton('Erie Depot, site');
  expect(screen.queryByText('Blizzard Warning')).toBeNull();
  fireEvent.press(screen.getByText('Winter Weather Advisory'));

  expect(app.runtime.navigationRef.getCurrentRoute()).toMatchObject({
    name: 'AlertDetail',
    params: { alertId: advisory.id },
  });
});

test("a tap on an area shows only that area's alert", async () => {
  const app = await openMapWithStorms();
  await waitFor(() => expect(getPolygonIds(app)).toHaveLength(2));

  act(() => getMap(app).onPress?.(erieDepot));

  expect(screen.getByText('Winter Weather Advisory')).toBeOnTheScreen();
  expect(screen.queryByText('Blizzard Warning')).toBeNull();
});

test('a tap outside every area shows all alerts again', async () => {
  const app = await openMapWithStorms();
  pressButton('Erie Depot, site');

  act(() => getMap(app).onPress?.({ lat: 40, lon: -75 }));

  expect(screen.getByText('Blizzard Warning')).toBeOnTheScreen();
});

test('a tap on a group separates its sites', async () => {
  await openMap({
    prepare: stub => addSites(stub, [buildSite({ name: 'Annex', lon: -78.86, isHub: false })]),
  });

  pressButton('Buffalo Hub and 1 more site');

  expect(await screen.findByRole('button', { name: 'Annex, site' })).toBeOnTheScreen();
});

test('a sent alert appears without a refresh, and its outline when it arrives', async () => {
  const app = await openMap();
  await app.waitForSocket();
  const alert = buildSentAlert();

  addStorm(app.stub, alert, {});
  app.stub.emitEvent('alert:sent', alert);
  await screen.findByText('Blizzard Warning');
  addStorm(app.stub, alert, { NYZ010: buffaloArea });
  app.stub.emitEvent('map:updated');

  await waitFor(() => expect(getPolygonIds(app)).toEqual(['NYZ010']));
});

test('an alert that ended after it was fetched is not drawn', async () => {
  const alert = buildSentAlert();
  const sourceEvent = { ...alert.sourceEvent!, endsAt: getRelativeTime(-1) };

  const app = await openMap({
    prepare: stub => addStorm(stub, { ...alert, sourceEvent }, { NYZ010: buffaloArea }),
  });

  expect(await screen.findByText('No active alerts')).toBeOnTheScreen();
  expect(getPolygonIds(app)).toEqual([]);
});

test('the legend explains the colours and the pins', async () => {
  await openMap();

  pressButton('Open the legend');

  expect(await screen.findByText('Severe')).toBeOnTheScreen();
  expect(screen.getByText('Work site')).toBeOnTheScreen();
});

test('the position is read only on a tap, and the map then centres on it', async () => {
  const app = await openMap();
  app.device.geolocation.result = {
    status: 'success',
    coordinate: { lat: 35.4676, lon: -97.5164 },
  };
  expect(app.device.geolocation.readCount).toBe(0);

  pressButton('Center on me');

  expect(await screen.findByLabelText('Your location')).toBeOnTheScreen();
  await waitFor(() => expect(getMap(app).region.lon).toBeCloseTo(-97.5164));
  expect(app.device.geolocation.readCount).toBe(1);
  expect(JSON.stringify(app.runtime.store.getState())).not.toContain('-97.5');
});

test('the fit control returns to the sites', async () => {
  const app = await openMap();
  pressButton('Center on me');
  await waitFor(() => expect(getMap(app).region.lon).toBeCloseTo(-78.82948));

  pressButton('Show all my sites');

  await waitFor(() => expect(getMap(app).region.lon).toBeCloseTo(-78.8784));
});

test.each([
  ['denied', /wasn't allowed to use your location/],
  ['blocked', /Allow it in your phone's Settings/],
  ['timeout', /took too long/],
  ['unavailable', /location services are on/],
] as const)('a %s position has its own toast and leaves the map in place', async (status, text) => {
  const app = await openMap();
  app.device.geolocation.result = { status };

  pressButton('Center on me');

  expect(await screen.findByText(text)).toBeOnTheScreen();
  expect(getMap(app).region).toEqual(getMap(app).initialRegion);
});
