/** Made-up music with the textures and touch of real pieces, so that no piece has to be trained on. */
import { HIGHEST_KEY, LOWEST_KEY } from '../../../src/constants/piano';
import { louderBy } from '../../../src/lib/audio/loudness';
import { clamp } from '../../../src/lib/numbers';
import type { Note } from './pianos';
import type { Random } from './random';

const SCALES = [[0, 2, 4, 5, 7, 9, 11], [0, 2, 3, 5, 7, 8, 11], [0, 2, 3, 5, 7, 8, 10]]; // prettier-ignore
const PULSES_PER_BAR = [4, 6, 8, 8];

/** What one voice plays at a pulse, given the chord's keys from its lowest up, and the scale's. */
type Figure = (pulse: number, chord: number[], scale: number[]) => number[];

function tune(random: Random): Figure {
  const [density, leaps, repeats] = [random.pick([0.3, 0.5, 1, 1]), random.between(0, 0.6), random.pick([0.05, 0.3])];
  const doubling = random.pick(['none', 'none', 'none', 'none', 'octave', 'third', 'chord']);
  let [degree, way] = [random.integer(0, 9), 1];
  return (pulse, chord, scale) => {
    if (!random.chance(pulse === 0 ? 0.9 : density)) return [];
    if (random.chance(0.3)) way = -way;
    if (!random.chance(repeats)) degree += way * (random.chance(leaps) ? random.integer(2, 7) : 1);
    if (degree < 0 || degree > 12) [degree, way] = [clamp(degree, 0, 12), -way];
    const top = (scale[degree + 2] as number) + (random.chance(0.08) ? -1 : 0);
    if (doubling === 'octave') return [top, top - 12];
    if (doubling === 'third') return [top, scale[degree] as number];
    const below = chord.filter((midi) => midi < top - 1 && midi >= top - 12);
    return doubling === 'chord' ? [top, ...below.filter(() => random.chance(0.8))] : [top];
  };
}

function accompaniment(random: Random): Figure {
  const every = random.pick([1, 2, 2, 4]);
  const size = random.integer(2, 4);
  const pattern = random.pick([[0, 2, 1, 2], [0, 1, 2], [0, 2, 3, 4, 3, 2], [0, 2, 4, 5, 6, 7, 6, 4], [0, 3], [0, 3, 4, 3]]); // prettier-ignore
  const pick = (chord: number[], places: number[]) => places.map((place) => chord[place] as number);
  const bass = random.pick([[0], [0], [0, 3], [0, 2]]); // prettier-ignore
  return random.pick<Figure>([
    (pulse, chord) => pick(chord, [pattern[pulse % pattern.length] as number]),
    (pulse, chord) => pick(chord, [pattern[pulse % pattern.length] as number]),
    (pulse, chord) => (pulse % every === 0 ? chord.slice(2, 2 + size) : []),
    (pulse, chord) => (pulse === 0 ? pick(chord, bass) : pulse % every === 0 ? chord.slice(4, 4 + size) : []),
    (pulse, chord) => (pulse % 4 === 0 ? pick(chord, bass) : []),
    (pulse, chord) => (pulse === 0 ? chord.slice(0, size) : []),
    tune(random),
  ]);
}

export function improvise(seconds: number, random: Random): Note[] {
  const [tonic, steps] = [random.integer(0, 11), random.pick(SCALES)];
  const keysFrom = (lowest: number, degrees: number[]) =>
    Array.from({ length: 48 }, (_, at) => lowest + at).filter((midi) =>
      degrees.some((degree) => (midi - tonic) % 12 === steps[degree % 7]),
    );
  const shift = random.pick([0, 0, 0, 0, -8, 10, 20]);
  const voices = [
    { figure: tune(random), lowest: random.integer(54, 70), decibels: 0, share: 0.95 },
    { figure: accompaniment(random), lowest: random.integer(28, 52), decibels: -random.between(0, 12), share: 0.85 },
    { figure: accompaniment(random), lowest: random.integer(44, 58), decibels: -random.between(2, 14), share: 0.3 },
  ].filter(({ share }) => random.chance(share));
  const [pulseMs, pulses] = [80 * 2 ** random.between(0, 2.7), random.pick(PULSES_PER_BAR)];
  const [pedal, legato] = [random.chance(0.55), random.between(0.4, 1.3)];
  const [touch, unevenDb, spreadMs] = [random.between(40, 100), random.between(1, 4), random.between(4, 22)];

  const notes: Note[] = [];
  for (let atMs = 300, phraseDb = 0; atMs < 1000 * seconds;) {
    const root = random.pick([0, 0, 0, 1, 2, 3, 3, 4, 4, 5, 6]);
    const degrees = [0, 2, 4, ...(random.chance(0.25) ? [6] : [])].map((above) => root + above);
    const barEndMs = atMs + pulses * pulseMs;
    phraseDb = 0.7 * phraseDb + 3 * random.normal();
    for (let pulse = 0; pulse < pulses; pulse++, atMs += pulseMs * (1 + 0.06 * random.normal())) {
      const taken = new Set<number>();
      for (const { figure, lowest, decibels } of voices) {
        const handMs = atMs + spreadMs * random.normal();
        const keys = figure(pulse, keysFrom(lowest + shift, degrees), keysFrom(lowest + shift, [0, 1, 2, 3, 4, 5, 6]));
        keys.forEach((midi, at) => {
          if (taken.has(midi) || midi < LOWEST_KEY || midi > HIGHEST_KEY) return;
          taken.add(midi);
          const levelDb = phraseDb + decibels - (at > 0 ? 3 : 0) + unevenDb * random.normal();
          const struckMs = handMs + 0.4 * spreadMs * random.normal();
          const liftedMs = struckMs + Math.max(50, legato * pulseMs * random.pick([1, 1, 1, 2, 4]));
          const endMs = pedal ? Math.max(liftedMs, barEndMs + 60) : liftedMs;
          notes.push({ midi, velocity: clamp(louderBy(touch, levelDb), 8, 127), atMs: struckMs, endMs });
        });
      }
    }
    if (random.chance(0.08)) atMs += random.between(300, 1500);
  }
  return notes.filter(({ atMs }) => atMs < 1000 * seconds).sort((a, b) => a.atMs - b.atMs);
}
