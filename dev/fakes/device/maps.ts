import type { Maps } from '@frostcall/mobile/src/device/maps';

export function createFakeMaps(): Maps {
  return {};
}
