/** A real Player whose tries go into a real TakeStore, on storage in memory. */
import { TakeRecorder } from '../../src/lib/takes/takeRecorder';
import { rig } from './playerRig';
import { memoryStorage, storeOn } from './takesInMemory';

export const SCORE_ID = 'piece';
let made = 0;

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
