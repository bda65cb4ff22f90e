import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';

import type { SecretStore } from './services';

export const expoSecretStore: SecretStore = {
  getSecret: (name) => getItemAsync(name),
  setSecret: (name, value) =>
    setItemAsync(name, value, { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY }),
  deleteSecret: (name) => deleteItemAsync(name),
};
