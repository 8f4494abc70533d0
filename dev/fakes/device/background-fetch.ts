import type { BackgroundFetch } from '@frostcall/mobile/src/device/background-fetch';

export function createFakeBackgroundFetch(): BackgroundFetch {
  return {};
}
