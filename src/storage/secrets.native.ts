import * as SecureStore from 'expo-secure-store';
import type { SecretStore } from './types';

const THIS_PHONE_ONLY = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets: SecretStore = {
  get: (key) => SecureStore.getItemAsync(key, THIS_PHONE_ONLY),
  set: (key, value) => SecureStore.setItemAsync(key, value, THIS_PHONE_ONLY),
  remove: (key) => SecureStore.deleteItemAsync(key, THIS_PHONE_ONLY),
};
