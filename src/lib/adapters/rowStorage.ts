import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Edit, RowStorage } from '../device/rowStorage';

/**
 * Android cannot read an entry over 2 MB, and iOS rewrites one file of all the small entries on each write. So rows are
 * spread over this many entries, one row to a line.
 */
const BUCKETS = 64;

function bucketOf(key: string): number {
  let hash = 0;
  for (let at = 0; at < key.length; at++) hash = (Math.imul(hash, 31) + key.charCodeAt(at)) >>> 0;
  return (hash >>> 3) % BUCKETS;
}

function rowsOf(entry: string | null): [string, string][] {
  return (entry ? entry.split('\n') : []).map((line) => {
    const [key = '', text = ''] = line.split('\t');
    return [key, text];
  });
}

/** One writer for each space is assumed, as an app has one process. */
export function openRowStorage(space: string): RowStorage {
  const entryKey = (bucket: number) => `library:${space}:${bucket}`;

  async function edit(edits: readonly Edit[]) {
    if (edits.length === 0) return;
    const entries = await AsyncStorage.multiGet([...new Set(edits.map(([key]) => entryKey(bucketOf(key))))]);
    const buckets = new Map(entries.map(([name, entry]) => [name, new Map(rowsOf(entry))]));
    for (const [key, text] of edits) {
      const rows = buckets.get(entryKey(bucketOf(key)));
      if (text === null) rows?.delete(key);
      else rows?.set(key, text);
    }
    await AsyncStorage.multiSet(
      [...buckets].map(([name, rows]) => [name, [...rows].map((row) => row.join('\t')).join('\n')]),
    );
  }

  return {
    async read() {
      const entries = await AsyncStorage.multiGet(Array.from({ length: BUCKETS }, (_, bucket) => entryKey(bucket)));
      return entries.flatMap(([, entry]) => rowsOf(entry));
    },
    // iOS writes several entries one by one, so the deletions go last.
    async write(edits) {
      await edit(edits.filter(([, text]) => text !== null));
      await edit(edits.filter(([, text]) => text === null));
    },
    watch: () => undefined,
  };
}
