import type { SentAlertDetail } from '@frostcall/contract';
import type { ApiStub } from '@frostcall/dev/api-stub/api-stub';
import { buildSentAlert, buildSite, STUB_SITE_ID } from '@frostcall/dev/api-stub/builders';
import { addSites, addStorm, buildScatteredSites } from '@frostcall/dev/api-stub/map-builders';
import { findZoneGeometry } from '@frostcall/dev/fakes/weather/zone-outlines';
import type { Page } from '@playwright/test';
import { navigateTo, openTab } from '../support/app-page';
import { setPositionResult, waitForMap } from '../support/map-page';
import { captureScene } from './capture';

const erieDepot = buildSite({ name: 'Erie Depot', lat: 42.1292, lon: -80.0851, isHub: false });

function addZoneStorm(stub: ApiStub, zoneCodes: string[], values: Partial<SentAlertDetail> = {}) {
  const entries = zoneCodes.map(zoneCode => [zoneCode, findZoneGeometry(zoneCode)!] as const);
  addStorm(stub, buildSentAlert(values), Object.fromEntries(entries));
}

function addTwoStorms(stub: ApiStub) {
  addSites(stub, [erieDepot]);
  addZoneStorm(stub, ['NYC029', 'NYZ011', 'NYZ012']);
  addZoneStorm(stub, ['PAC049', 'PAZ003'], {
    siteId: erieDepot.id,
    siteName: erieDepot.name,
    title: 'Winter Weather Advisory',
    severity: 'Moderate',
  });
}

async function openMap(page: Page) {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openTab(page, 'Map');
  await waitForMap(page);
}

function captureMapScene(
  name: string,
  prepare: (stub: ApiStub) => void,
  interact?: (page: Page) => Promise<unknown>,
) {
  captureScene(name, {
    prepare,
    async show(page) {
      await openMap(page);
      await interact?.(page);
    },
  });
}

const clickButton = (page: Page, name: string) => page.getByRole('button', { name }).click();

captureScene('map-intro', {
  async prepare(stub, page) {
    addTwoStorms(stub);
    await page.clock.install();
  },
  async show(page) {
    await page.getByRole('tab', { name: 'Map' }).waitFor();
    await page.clock.pauseAt(Date.now() + 60_000);
    await openTab(page, 'Map');
    while (!(await page.getByText('2 sites · Tap to skip').isVisible())) {
      await page.clock.runFor(20);
    }
    await page.clock.runFor(1600);
  },
});

captureScene('map-intro-loading', {
  prepare: stub => stub.stallRoute('listSites'),
  async show(page) {
    await openTab(page, 'Map');
    await page.getByText('Tap to skip').waitFor();
  },
});

captureMapScene('map-storms', addTwoStorms);
captureMapScene('map-dark-style', addTwoStorms, page =>
  page.getByRole('radio', { name: 'Dark' }).click(),
);
captureMapScene('map-pin-selected', addTwoStorms, page => clickButton(page, 'Erie Depot, site'));
captureMapScene('map-area-selected', addTwoStorms, async page => {
  await page.mouse.move(40, 200);
  await page.mouse.wheel(0, -200);
  await page.mouse.down();
  await page.mouse.move(90, 170, { steps: 4 });
  await page.mouse.up();
  const box = (await page.getByTestId('storm-area').first().boundingBox())!;
  await page.mouse.click(box.x + box.width * 0.1, box.y + box.height * 0.95);
});
captureMapScene('map-legend', addTwoStorms, page => clickButton(page, 'Open the legend'));
captureMapScene('map-centered', addTwoStorms, page => clickButton(page, 'Center on me'));
captureMapScene('map-location-blocked', addTwoStorms, async page => {
  await setPositionResult(page, { status: 'blocked' });
  await clickButton(page, 'Center on me');
});
captureMapScene('map-offline', addTwoStorms, async page => {
  await page.getByTestId('storm-area').first().waitFor();
  await page.context().setOffline(true);
});
captureMapScene('map-one-site', () => undefined);
captureMapScene('map-200-sites', stub => addSites(stub, buildScatteredSites(199)));
captureMapScene('map-alerts-failed', stub => stub.failRoute('getMap'));

captureMapScene('map-long-text', stub => {
  const name = 'Buffalo Niagara International Airport Cold Storage and Distribution Center North';
  addSites(stub, [buildSite({ id: STUB_SITE_ID, name }), erieDepot]);
  addZoneStorm(stub, ['NYZ010'], {
    siteName: name,
    title:
      'Blizzard Warning: second and third shifts are cancelled, and all loading docks stay closed until the roads are reopened.',
  });
  addZoneStorm(stub, ['NYC029', 'NYZ011'], { severity: 'Severe' });
  addZoneStorm(stub, ['NYZ019'], { severity: 'Moderate' });
  addZoneStorm(stub, ['PAZ001'], { severity: 'Minor' });
});

function captureTextScene(
  name: string,
  text: string,
  prepare: (stub: ApiStub, page: Page) => unknown,
) {
  captureScene(name, {
    role: 'lead',
    prepare: async (stub, page) => void (await prepare(stub, page)),
    async show(page) {
      await openTab(page, 'Map');
      await page.getByText(text).last().waitFor();
    },
  });
}

captureTextScene('map-no-sites', 'No sites yet', stub => stub.records.sites.clear());
captureTextScene('map-error', "Couldn't load this", stub => stub.failRoute('listSites'));
captureTextScene('map-unavailable', "The map isn't available", (stub, page) => {
  addTwoStorms(stub);
  addSites(stub, [buildSite({ name: 'Rochester Warehouse', isHub: false })]);
  return page.addInitScript('window.configureDevice = device => (device.maps.isAvailable = false)');
});

captureTextScene('crash', 'Something went wrong', (_stub, page) =>
  page.addInitScript(
    "window.configureDevice = device => (device.maps.MapView = () => { throw new Error('Render failed'); })",
  ),
);

for (const [name, lon] of Object.entries({ valid: -78.8784, 'wrong-sign': 78.8784 })) {
  captureScene(`map-site-preview-${name}`, {
    role: 'lead',
    prepare: stub => addSites(stub, [buildSite({ id: STUB_SITE_ID, lon })]),
    async show(page) {
      await navigateTo(page, 'SiteEdit', { siteId: STUB_SITE_ID });
      await page.getByTestId('base-map').waitFor({ state: 'attached' });
      await page.getByRole('img', { name: 'Map showing where' }).scrollIntoViewIfNeeded();
    },
  });
}
