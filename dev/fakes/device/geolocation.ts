import type { Geolocation, PositionResult } from '@frostcall/mobile/src/device/geolocation';

export interface FakeGeolocation extends Geolocation {
  /** What the next read returns. */
  result: PositionResult;
  readCount: number;
}

export function createFakeGeolocation(): FakeGeolocation {
  const geolocation: FakeGeolocation = {
    result: { status: 'success', coordinate: { lat: 42.71593, lon: -78.82948 } },
    readCount: 0,
    getCurrentPosition() {
      geolocation.readCount += 1;
      return Promise.resolve(geolocation.result);
    },
  };
  return geolocation;
}
