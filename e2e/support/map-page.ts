import type { Page } from '@playwright/test';

interface PositionResult {
  status: string;
  coordinate?: { lat: number; lon: number };
}

/** Sets what the fake device answers to "Center on me". */
export function setPositionResult(page: Page, result: PositionResult) {
  return page.evaluate(value => {
    const { fakeDevice } = window as unknown as { fakeDevice: { geolocation: object } };
    Object.assign(fakeDevice.geolocation, { result: value });
  }, result);
}

/** Resolves when the globe intro has ended and the outlines are drawn. */
export async function waitForMap(page: Page) {
  await page.getByTestId('base-map').waitFor({ state: 'attached' });
  await page.getByRole('button', { name: 'Skip the intro' }).waitFor({ state: 'detached' });
}
