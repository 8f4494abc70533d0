import 'react-native-get-random-values';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { v4 as generateUuid } from 'uuid';
import type { DeviceServices } from '../device/device-services';
import { backgroundFetch } from './background-fetch';
import { biometrics } from './biometrics';
import { documentPicker } from './document-picker';
import { fileSharing } from './file-sharing';
import { geolocation } from './geolocation';
import { LinearGradient } from './LinearGradient';
import { maps } from './maps';
import { createNetwork } from './network';
import { notifications } from './notifications';
import { secureStorage } from './secure-storage';

export function createDeviceServices(apiUrl: string): DeviceServices {
  return {
    storage: createAsyncStorage('frostcall'),
    secureStorage,
    network: createNetwork(apiUrl),
    generateUuid,
    initialSafeAreaMetrics: initialWindowMetrics,
    LinearGradient,
    backgroundFetch,
    biometrics,
    documentPicker,
    fileSharing,
    geolocation,
    maps,
    notifications,
  };
}
