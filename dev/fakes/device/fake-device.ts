import type { DeviceServices } from '@frostcall/mobile/src/device/device-services';
import type { KeyValueStorage } from '@frostcall/mobile/src/device/store-services';
import { createFakeBackgroundFetch } from './background-fetch';
import { createFakeBiometrics } from './biometrics';
import { createFakeDocumentPicker } from './document-picker';
import { FakeLinearGradient } from './FakeLinearGradient';
import { createFakeFileSharing } from './file-sharing';
import { createFakeGeolocation } from './geolocation';
import { createFakeMaps } from './maps';
import { createFakeNetwork } from './network';
import { createFakeNotifications } from './notifications';

export interface MemoryStorage extends KeyValueStorage {
  values: Map<string, string>;
}

function createMemoryStorage(): MemoryStorage {
  const values = new Map<string, string>();
  return {
    values,
    getItem: key => Promise.resolve(values.get(key) ?? null),
    setItem: (key, value) => Promise.resolve(void values.set(key, value)),
    removeItem: key => Promise.resolve(void values.delete(key)),
  };
}

/** Fakes for every native capability, with extra members through which tests control them. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- FakeDevice is inferred from it.
export function createFakeDevice() {
  return {
    storage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    network: createFakeNetwork(),
    generateUuid: (): string => crypto.randomUUID(),
    initialSafeAreaMetrics: {
      frame: { x: 0, y: 0, width: 390, height: 844 },
      insets: { top: 47, bottom: 34, left: 0, right: 0 },
    },
    LinearGradient: FakeLinearGradient,
    backgroundFetch: createFakeBackgroundFetch(),
    biometrics: createFakeBiometrics(),
    documentPicker: createFakeDocumentPicker(),
    fileSharing: createFakeFileSharing(),
    geolocation: createFakeGeolocation(),
    maps: createFakeMaps(),
    notifications: createFakeNotifications(),
  } satisfies DeviceServices;
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
