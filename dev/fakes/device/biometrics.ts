import type { Biometrics } from '@frostcall/mobile/src/device/biometrics';

export function createFakeBiometrics(): Biometrics {
  return {};
}
