import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../account/account';

/** A browser has no secure store, so this is the origin's local storage. */
export const secretStorage: KeyValueStorage = AsyncStorage;
