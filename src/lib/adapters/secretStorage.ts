import * as SecureStore from 'expo-secure-store';
import type { KeyValueStorage } from '../account/savedAccount';

// Readable while music plays on a locked phone, and left out of backups.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The Keychain on iOS, and values encrypted with the Keystore on Android. */
export const secretStorage: KeyValueStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, options),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, options),
  removeItem: (key) => SecureStore.deleteItemAsync(key, options),
};
