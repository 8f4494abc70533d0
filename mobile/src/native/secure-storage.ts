import * as Keychain from 'react-native-keychain';
import type { KeyValueStorage } from '../device/store-services';

/**
 * The library documents these as not fixable by a retry, so the user has to sign in again. When
 * Android has lost the keystore key, it decrypts with a new key and reports INTERNAL_ERROR.
 */
const PERMANENT_READ_ERRORS = [
  Keychain.ERROR_CODE.AUTH_INVALIDATED,
  Keychain.ERROR_CODE.INTERNAL_ERROR,
  Keychain.ERROR_CODE.STORAGE_ACCESS_ERROR,
];

export const secureStorage: KeyValueStorage = {
  async getItem(key) {
    const credentials = await Keychain.getGenericPassword({ service: key }).catch(
      (error: Error & { code?: Keychain.ERROR_CODE }) => {
        if (error.code && PERMANENT_READ_ERRORS.includes(error.code)) return null;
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
