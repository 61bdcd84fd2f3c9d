import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { SecureStorage } from '../storage';

export const secureStorage: SecureStorage = {
  getItem: getItemAsync,
  // By default, iOS refuses a token renewal that ends after the phone is locked, and backs it up.
  setItem: (key, value) =>
    setItemAsync(key, value, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
  removeItem: deleteItemAsync,
};
