import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import { secureStorage } from './secure-storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock',
    getItemAsync: jest.fn(async (key) => keychain.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => keychain.set(key, value)),
    deleteItemAsync: async (key) => keychain.delete(key),
  };
});

beforeEach(() => secureStorage.setItem('token', 'secret'));

it('reads back what was written', async () => {
  expect(await secureStorage.getItem('token')).toBe('secret');
});

it('keeps the secret out of ordinary storage', async () => {
  const everything = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  expect(JSON.stringify(everything)).not.toContain('secret');
});

it('writes so that a locked phone can still read', () => {
  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('token', 'secret', {
    keychainAccessible: 'after first unlock',
  });
});

it('ignores a token left behind by an earlier install', async () => {
  await AsyncStorage.clear();

  expect(await secureStorage.getItem('token')).toBeNull();
});

it('rejects when the keychain is closed, rather than answering that there is no token', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('Keychain locked'));

  await expect(secureStorage.getItem('token')).rejects.toThrow('Keychain locked');
});

it('removes the token from the keychain', async () => {
  await secureStorage.removeItem('token');

  expect(await SecureStore.getItemAsync('token')).toBeNull();
});
