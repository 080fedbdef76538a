/** A real Player whose tries go into a real TakeStore, on storage in memory. */
import { TakeRecorder } from '../../src/lib/takes/takeRecorder';
import { TakeStore } from '../../src/lib/takes/takeStore';
import { rig } from './playerRig';

export const SCORE_ID = 'piece';
let made = 0;

/** Set `isFull` to make writes fail. `reads` holds every prefix that was read. */
export function memoryStorage(rows = new Map()) {
  const storage = {
    rows,
    isFull: false,
    reads: [],
    async read(prefix) {
      storage.reads.push(prefix);
      return [...rows].filter(([key]) => key.startsWith(prefix)).sort(([a], [b]) => (a < b ? -1 : 1));
    },
    async write(entries, removed = []) {
      if (storage.isFull) throw new Error('The disk is full.');
      for (const key of rows.keys()) if (removed.some((prefix) => key.startsWith(prefix))) rows.delete(key);
      for (const [key, value] of entries) rows.set(key, value);
    },
  };
  return storage;
}

export const storeOn = (storage) => new TakeStore({ storage, removeSharedFiles: async () => undefined });

export function takesRig(file, setup = {}, storage = memoryStorage()) {
  const playing = rig(file, { mode: 'follow', source: 'midi', ...setup });
  const store = storeOn(storage);
  const context = { store, scoreId: SCORE_ID, newId: () => `take-${++made}`, now: () => 1000 * made };
  const recorder = new TakeRecorder(playing.player, context);
  const leave = recorder.watch();
  const takes = () => store.list(SCORE_ID);
  async function latest() {
    const [take] = await takes();
    return { take, ...(await store.content(take)) };
  }
  return { ...playing, storage, store, recorder, leave, takes, latest };
}
