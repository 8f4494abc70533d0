import type { Page } from '@playwright/test';
import { openTab } from './support/app-page';
import { expect, test } from './support/fixtures';
import { setPositionResult, waitForMap } from './support/map-page';

async function openMap(page: Page) {
  await openTab(page, 'Map');
  await waitForMap(page);
}

test('denying location shows a toast, and the map stays on the sites', async ({
  server,
  openPhone,
}) => {
  const { employee } = await server.createOrganization();
  const phone = await openPhone(employee);
  await setPositionResult(phone, { status: 'denied' });
  await openMap(phone);
  const sitePin = phone.getByRole('button', { name: 'Buffalo Hub, site' });
  const initialPinBox = await sitePin.boundingBox();

  await phone.getByRole('button', { name: 'Center on me' }).click();

  await expect(phone.getByText("Frostcall wasn't allowed to use your location")).toBeVisible();
  await expect(sitePin).toBeInViewport();
  expect(await sitePin.boundingBox()).toEqual(initialPinBox);
});

test('a granted position is in no request and no stored value', async ({ server, openPhone }) => {
  const { employee } = await server.createOrganization();
  const phone = await openPhone(employee);
  const sentTexts: string[] = [];
  phone.on('request', request =>
    sentTexts.push(JSON.stringify([request.url(), request.headers(), request.postData()])),
  );
  phone.on('websocket', socket =>
    socket.on('framesent', ({ payload }) => sentTexts.push(String(payload))),
  );
  phone.on('console', message => sentTexts.push(message.text()));
  // The reload opens a new socket, whose frames are then recorded.
  await phone.reload();
  await setPositionResult(phone, {
    status: 'success',
    coordinate: { lat: 35.4676, lon: -97.5164 },
  });
  await openMap(phone);

  await phone.getByRole('button', { name: 'Center on me' }).click();
  await expect(phone.getByRole('img', { name: 'Your location' })).toBeInViewport();
  // Changing the style writes the state to storage after the position was read.
  await phone.getByRole('radio', { name: 'Dark' }).click();
  const getStoredText = () => phone.evaluate(() => JSON.stringify([sessionStorage, localStorage]));
  await expect.poll(getStoredText).toMatch(/mapStyle\W+dark/);

  expect(sentTexts.join()).toContain('/map');
  expect(sentTexts.join() + (await getStoredText())).not.toMatch(/\b35\.4[67]|-97\.5[12]/);
});
