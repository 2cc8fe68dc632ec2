import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import * as Keychain from 'react-native-keychain';

import type { KeyValueStorage } from '../device';

export const keyValueStorage: KeyValueStorage = createAsyncStorage('voral');

export const secureStorage: KeyValueStorage = {
  async getItem(key) {
    const credentials = await Keychain.getGenericPassword({ service: key });
    return credentials ? credentials.password : null;
  },

  async setItem(key, value) {
    const result = await Keychain.setGenericPassword(key, value, {
      service: key,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(`keychain write failed: key=${key}`);
    }
  },

  async removeItem(key) {
    await Keychain.resetGenericPassword({ service: key });
  },
};
