import type { ComponentType, PropsWithChildren } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Metrics } from 'react-native-safe-area-context';
import type { BackgroundFetch } from './background-fetch';
import type { DocumentPicker } from './document-picker';
import type { FileSharing } from './file-sharing';
import type { Geolocation } from './geolocation';
import type { Maps } from './maps';
import type { KeyValueStorage, StoreServices } from './store-services';

export interface Network {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

/** A gradient from top to bottom. */
export type LinearGradientProps = PropsWithChildren<{
  colors: string[];
  style?: StyleProp<ViewStyle>;
}>;

/** The native capabilities that an entry point passes to the app. */
export interface DeviceServices extends StoreServices {
  /** The keychain. */
  secureStorage: KeyValueStorage;
  network: Network;
  initialSafeAreaMetrics: Metrics | null;
  LinearGradient: ComponentType<LinearGradientProps>;
  backgroundFetch: BackgroundFetch;
  documentPicker: DocumentPicker;
  fileSharing: FileSharing;
  geolocation: Geolocation;
  maps: Maps;
}
