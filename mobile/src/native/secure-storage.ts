import * as Keychain from 'react-native-keychain';
import type { KeyValueStorage } from '../device/store-services';

export const secureStorage: KeyValueStorage = {
  async getItem(key) {
    const credentials = await Keychain.getGenericPassword({ service: key }).catch(
      (error: Error & { code?: Keychain.ERROR_CODE }) => {
        // The library documents this error as permanent, so the user has to sign in again.
        if (error.code === Keychain.ERROR_CODE.STORAGE_ACCESS_ERROR) return null;
        throw error;
      },
    );
    return credentials ? credentials.password : null;
  },
  async setItem(key, value) {
    // Background fetch reads the tokens while the phone is locked.
    const accessible = Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    await Keychain.setGenericPassword(key, value, { service: key, accessible });
  },
  async removeItem(key) {
    await Keychain.resetGenericPassword({ service: key });
  },
};
