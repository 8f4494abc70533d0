import type { Geolocation } from '@frostcall/mobile/src/device/geolocation';

export function createFakeGeolocation(): Geolocation {
  return {};
}
