import { inOptions } from './playerPage';

/** Chromium has no fake MIDI device, so this stands in for Web MIDI itself. */
export function fakeMidi() {
  const access = { inputs: new Map() };
  navigator.requestMIDIAccess = async () => access;
  window.plug = (name, state = 'connected') => {
    access.inputs.set(name, { name, state, close: async () => undefined });
    access.onstatechange?.();
  };
  window.isHeard = () => [...access.inputs.values()].some((input) => input.onmidimessage);
  window.sendAt = (timeStamp, data) => access.inputs.forEach((input) => input.onmidimessage?.({ data, timeStamp }));
  window.send = (...data) => window.sendAt(performance.now(), data);
}

export const withMidi = { prepare: (page) => page.addInitScript(fakeMidi) };

export async function plugIn(page) {
  await page.evaluate(() => window.plug('Stage piano'));
  await inOptions(page, 'input-midi');
  await page.waitForFunction(() => window.isHeard());
}

/**
 * Sends `{midi, atMs, durMs, velocity}` in real time, stamped as a keyboard's driver would.
 * Answers the measures that were on screen as each went down.
 */
export const sendNotes = (page, notes) =>
  page.evaluate(
    async (all) => {
      const startMs = performance.now();
      const messages = all.flatMap(({ midi, atMs, durMs, velocity }, index) => [
        { atMs, index, data: [0x90, midi, velocity] },
        { atMs: atMs + Math.max(1, durMs), data: [0x80, midi, 0] },
      ]);
      const shown = [];
      for (const { atMs, index, data } of messages.sort((a, b) => a.atMs - b.atMs)) {
        const waitMs = startMs + atMs - performance.now();
        if (waitMs > 0) await new Promise((done) => setTimeout(done, waitMs));
        if (index !== undefined) {
          const zones = document.querySelectorAll('[data-testid^="measure-"], [data-testid^="continued-"]');
          shown[index] = [...zones].map((zone) => Number(zone.dataset.testid.split('-')[1]));
        }
        window.sendAt(startMs + atMs, data);
      }
      return shown;
    },
    notes.map(({ midi, atMs, durMs, velocity }) => ({ midi, atMs, durMs, velocity })),
  );
