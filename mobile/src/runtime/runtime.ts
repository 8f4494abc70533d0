import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { createContext, useContext } from 'react';
import type { ApiClient } from '../api/api-client';
import type { SocketClient } from '../api/socket-client';
import type { DeviceServices } from '../device/device-services';
import type { RootStackParamList } from '../navigation/types';
import type { AppStore } from '../store/create-store';

/** The long-lived objects of one launch, shared by the screens and the background tasks. */
export interface Runtime {
  apiUrl: string;
  device: DeviceServices;
  store: AppStore;
  apiClient: ApiClient;
  socketClient: SocketClient;
  navigationRef: NavigationContainerRefWithCurrent<RootStackParamList>;
  /** Resolves when the persisted state and the session have loaded. */
  ready: Promise<void>;
  /** Removes the device listeners and writes pending state. */
  dispose(): Promise<void>;
}

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime must be called inside <App>');
  return runtime;
}
