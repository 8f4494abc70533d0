import { NativeModules } from 'react-native';
import type * as SecureStorageModule from './secure-storage';

const getGenericPasswordForOptions = jest.fn();
// The library reads its native module once, on import.
NativeModules.RNKeychainManager = { getGenericPasswordForOptions };
const { secureStorage } = jest.requireActual<typeof SecureStorageModule>('./secure-storage');

test('an entry whose Android keystore key is lost reads as absent', async () => {
  getGenericPasswordForOptions.mockRejectedValue({ code: 'E_INTERNAL_ERROR' });

  await expect(secureStorage.getItem('session-tokens')).resolves.toBeNull();
});

test('a read before the first unlock of an iPhone rejects, so that it is repeated', async () => {
  const error = { code: 'E_AUTH_INTERACTION_NOT_ALLOWED' };
  getGenericPasswordForOptions.mockRejectedValue(error);

  await expect(secureStorage.getItem('session-tokens')).rejects.toBe(error);
});
