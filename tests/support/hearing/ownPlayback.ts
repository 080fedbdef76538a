import { rms } from '../../../scripts/signal';
import { METRONOME_SOUNDS } from '../../../src/constants/piano';
import { tickSamples } from '../../../src/lib/audio/ticks';
import type { OwnSound } from '../../../src/lib/playback/soundLog';
import type { Trial } from './exercises';
import type { Note, Piano, Rendering } from './pianos';
import type { Random } from './random';
import { mix, throughSpeaker } from './room';

/** Below the awaited key: mostly those whose partials it shares. */
const ACCOMPANYING = [0, 3, 4, 5, 7, 8, 9, 12, 12, 15, 16, 17, 19, 19, 20, 21, 24, 24, 28, 31, -4, -7, -12, -16];

/** The app's other hand and metronome as they come back from the speaker, at a level of 1, and its log of them. */
export function ownPlayback(trials: Trial[], piano: Piano, rendering: Rendering, random: Random) {
  const { rate } = rendering;
  const lateMs = random.between(15, 180);
  const notes: Note[] = trials.flatMap(({ awaited, atMs }) => {
    const startMs = atMs + random.pick([0, 90, random.between(-250, 250)]);
    const keys = Array.from(
      { length: random.pick([0, 1, 1, 1, 2, 3]) },
      () => random.pick(awaited) - random.pick(ACCOMPANYING),
    );
    return [...new Set(keys)]
      .filter((midi) => midi >= 28 && midi <= 100)
      .map((midi) => ({
        midi,
        velocity: random.integer(45, 100),
        atMs: startMs,
        endMs: startMs + random.between(150, 900),
      }));
  });
  const own: OwnSound[] = notes.map(({ midi, atMs, endMs }) => ({ midi, startMs: atMs, endMs }));
  const sound = piano(notes, { ...rendering, cents: 0 });
  if (random.chance(0.5)) {
    const [kind, beatMs, volume] = [random.pick(METRONOME_SOUNDS), random.between(350, 1000), random.between(0.1, 0.5)];
    for (let beat = 1; beat * beatMs < rendering.seconds * 1000; beat++) {
      mix(sound, tickSamples(kind, beat % 4 === 1, rate), volume, Math.round((beat * beatMs * rate) / 1000));
      own.push({ startMs: beat * beatMs, endMs: beat * beatMs });
    }
  }
  const heard = throughSpeaker(sound, rate, random);
  return {
    own,
    sound: mix(new Float32Array(sound.length), heard, 1 / (rms(heard) || 1), Math.round((lateMs * rate) / 1000)),
  };
}
