import type { SecureStorage } from '@waxwing/client';
import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

/** The library requires a user name with each secret. */
const USER_NAME = 'waxwing';

/** Stores each key as one Keychain service or Keystore alias. */
export const secureStorage: SecureStorage = {
  async getItem(key) {
    // The library resolves to false only for an absent item, and rejects on any other failure.
    const credentials = await getGenericPassword({ service: key });
    return credentials === false ? null : credentials.password;
  },

  async setItem(key, value) {
    const result = await setGenericPassword(USER_NAME, value, {
      service: key,
      // A wake must be able to decrypt while the phone is locked. Items never leave the device.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (result === false) throw new Error(`The keychain did not store key=${key}`);
  },

  async removeItem(key) {
    await resetGenericPassword({ service: key });
  },

  listKeys: () => getAllGenericPasswordServices(),
};
