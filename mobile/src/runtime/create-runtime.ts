import { createNavigationContainerRef } from '@react-navigation/native';
import { api } from '../api/api';
import { createApiClient } from '../api/api-client';
import { createSocketClient } from '../api/socket-client';
import { createTokenStore } from '../api/token-store';
import type { DeviceServices } from '../device/device-services';
import type { RootStackParamList } from '../navigation/types';
import { createStore } from '../store/create-store';
import { endRevokedSession } from '../store/session-thunks';
import { observeDeviceState } from './observe-device-state';
import type { Runtime } from './runtime';

export function createRuntime({
  apiUrl,
  device,
}: {
  apiUrl: string;
  device: DeviceServices;
}): Runtime {
  const tokenStore = createTokenStore(device.secureStorage);
  const apiClient = createApiClient({
    baseUrl: apiUrl,
    tokenStore,
    onUnauthorized: () => void store.dispatch(endRevokedSession()),
  });
  const { store, persistor, ready } = createStore({ apiClient, tokenStore, device });
  const stopObserving = observeDeviceState(store, device.network);

  return {
    apiUrl,
    device,
    store,
    apiClient,
    socketClient: createSocketClient(apiUrl, tokenStore, apiClient),
    navigationRef: createNavigationContainerRef<RootStackParamList>(),
    ready,
    async dispose() {
      stopObserving();
      await persistor.flush();
      persistor.pause();
      store.dispatch(api.util.resetApiState());
    },
  };
}
