import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Edit } from '../device/rowStorage';

/** On phones, version 2 spread a space's rows over 64 entries, one row to a line. */
const entriesOf = (space: string) => Array.from({ length: 64 }, (_, at) => `library:${space}:${at}`);

/** Where earlier releases kept the Library. A browser has only version 1 here. */
export const olderStorage = {
  readVersion1: () => AsyncStorage.getItem('persist:saved'),
  async readVersion2(space: string): Promise<Edit[]> {
    const entries = await AsyncStorage.multiGet(entriesOf(space));
    const lines = entries.flatMap(([, entry]) => (entry ? entry.split('\n') : []));
    return lines.map((line) => {
      const [key = '', text = ''] = line.split('\t');
      return [key, text];
    });
  },
  async removeVersion2(space: string): Promise<void> {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(`library:${space}:`));
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};
