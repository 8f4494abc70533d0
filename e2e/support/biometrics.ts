import type { Page } from '@playwright/test';
import { expect } from '@playwright/test';
import { openTab } from './app-page';

export async function enableBiometrics(page: Page) {
  await openTab(page, 'Account');
  const toggle = page.getByRole('switch', { name: 'Unlock with Face ID' });
  await toggle.click();
  await expect(toggle).toBeChecked();
  // The setting must be in storage before a relaunch.
  await page.waitForFunction(() =>
    /biometricUserIds\W+[0-9a-f]{8}-/.test(JSON.stringify(sessionStorage)),
  );
}

/** Relaunches the app at `path`, with a sensor that gives `promptResult` to every prompt. */
export async function relaunchWithPromptResult(
  page: Page,
  promptResult: 'succeeded' | 'cancelled' | 'failed',
  path = '/',
) {
  await page.addInitScript(result => {
    Object.assign(window, {
      configureDevice: (device: { biometrics: object }) =>
        Object.assign(device.biometrics, { promptResult: result }),
    });
  }, promptResult);
  await page.goto(`${process.env.PREVIEW_URL}${path}`);
}
