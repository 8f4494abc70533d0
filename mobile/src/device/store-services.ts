import type { Biometrics } from './biometrics';
import type { Notifications } from './notifications';

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/**
 * The device services that the store uses. They import no React Native type, whose globals conflict
 * with Node's, so the store can be type-checked and tested together with the server.
 */
export interface StoreServices {
  storage: KeyValueStorage;
  generateUuid: () => string;
  biometrics: Biometrics;
  notifications: Notifications;
}
