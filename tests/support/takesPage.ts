/** Plays a pianist's strokes into a page, through a stand-in for Web MIDI. */
import { tap } from './app';

/** For `prepare`: a keyboard is plugged in. */
export const withMidi = (page) =>
  page.addInitScript(() => {
    window.keyboard = { name: 'Piano', state: 'connected', close: async () => undefined };
    navigator.requestMIDIAccess = async () => ({ inputs: new Map([['piano', window.keyboard]]) });
  });

export async function chooseMidi(page) {
  await tap(page, 'player-options', 'input-midi');
  await page.getByText('Connected: Piano').waitFor();
  await tap(page, 'player-options-done');
}

/** In real time. Each message bears the time at which it was due, however busy the page is. */
export async function playMidi(page, strokes) {
  const messages = strokes.flatMap(({ midi, atMs, durMs, velocity }) => [
    [atMs, midi, velocity],
    [atMs + durMs, midi, 0],
  ]);
  await page.waitForFunction(() => window.keyboard.onmidimessage);
  await page.evaluate(
    async (all) => {
      const startMs = performance.now();
      for (const [atMs, ...data] of all) {
        await new Promise((resolve) => setTimeout(resolve, startMs + atMs - performance.now()));
        window.keyboard.onmidimessage({ data: [0x90, ...data], timeStamp: startMs + atMs });
      }
    },
    messages.sort(([a], [b]) => a - b),
  );
}
