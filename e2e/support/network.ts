import type { Page } from '@playwright/test';

const OFFLINE_KEY = 'test:is-offline';

interface NetworkWindow {
  fakeDevice: { network: { setOnline(isOnline: boolean): void } };
}

function setDeviceOnline(page: Page, isOnline: boolean) {
  return page.evaluate(
    ([key, value]) => {
      sessionStorage.setItem(key, String(!value));
      (window as unknown as NetworkWindow).fakeDevice.network.setOnline(value);
    },
    [OFFLINE_KEY, isOnline] as const,
  );
}

/**
 * Takes the phone offline, also across a reload, and returns the function that reconnects it.
 * Only the API is blocked: the preview's own files stand for the installed app.
 */
export async function cutConnection(page: Page, apiUrl: string) {
  const urlPattern = `${apiUrl}/**`;
  await page.route(urlPattern, route => route.abort('internetdisconnected'));
  await page.addInitScript(
    key =>
      Object.defineProperty(navigator, 'onLine', {
        get: () => sessionStorage.getItem(key) !== 'true',
      }),
    OFFLINE_KEY,
  );
  await setDeviceOnline(page, false);
  return async () => {
    await page.unroute(urlPattern);
    await setDeviceOnline(page, true);
  };
}
