import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { KeyValueStorage } from '../device';

// By default the keychain closes when the phone locks, which would stop a driver's pings.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The iOS keychain outlives an uninstall. This mark, in ordinary storage, does not. */
function markFor(key: string): string {
  return `written-by-this-install.${key}`;
}

export const secureStorage: KeyValueStorage = {
  async getItem(key) {
    if (await AsyncStorage.getItem(markFor(key))) return SecureStore.getItemAsync(key, OPTIONS);
    await SecureStore.deleteItemAsync(key, OPTIONS);
    return null;
  },

  async setItem(key, value) {
    await SecureStore.setItemAsync(key, value, OPTIONS);
    await AsyncStorage.setItem(markFor(key), 'yes');
  },

  async removeItem(key) {
    await AsyncStorage.removeItem(markFor(key));
    await SecureStore.deleteItemAsync(key, OPTIONS);
  },
};
