import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../account/savedAccount';

/** A browser has no secure store, so this is the origin's local storage, which all its tabs share. */
export const secretStorage: KeyValueStorage = {
  getItem: AsyncStorage.getItem,
  setItem: AsyncStorage.setItem,
  removeItem: AsyncStorage.removeItem,
  watch(listener) {
    window.addEventListener('storage', listener);
    return () => window.removeEventListener('storage', listener);
  },
};
