/** What a learner is asked for, and what they play. */
import type { Note } from './pianos';
import type { Random } from './random';

export const FAULTS = ['semitone', 'octave', 'lacking', 'other', 'nothing'] as const;
export type Fault = (typeof FAULTS)[number];

export interface Trial {
  awaited: number[];
  notes: Note[];
  /** Of the first and the last strike. */
  atMs: number;
  lastMs: number;
  fault?: Fault;
}

export interface Exercise {
  seconds: number;
  /** To draw from: the number of keys in a chord, and what goes wrong. */
  sizes: number[];
  faults: (Fault | undefined)[];
  lowest: number;
  highest: number;
  gapMs: [number, number];
  pedal: boolean;
  /** The share of chords that are the last one again, besides those that the walk repeats by chance. */
  repeats?: number;
}

const TRIADS = [[0, 4, 7], [0, 3, 7], [0, 3, 8], [0, 4, 9], [0, 5, 9], [0, 5, 8], [0, 3, 6]]; // prettier-ignore
const SEVENTHS = [[0, 4, 7, 10], [0, 3, 7, 10], [0, 4, 7, 11], [0, 3, 6, 8], [0, 3, 6, 9], [0, 3, 5, 9]]; // prettier-ignore
const INTERVALS = [2, 3, 3, 4, 4, 5, 6, 7, 7, 8, 9, 10, 12];
const STEPS = [0, 0, 1, 2, 2, 3, 4, 5, 7, 12];
/** Close chords are not written below this. */
const LOWEST_CLOSE_CHORD = 43;
/** The keys of a chord come down within this time. */
const SPREAD_MS = 40;

/** Semitones above the lowest key: in one hand, or over a bass in the other, which often doubles one of them. */
function shapeOf(size: number, random: Random, inOneHand: boolean): number[] {
  if (size === 1) return [0];
  if (size > 4) {
    const tones = random.pick([...TRIADS, ...SEVENTHS]);
    const above = [0, 12, 24, 36]
      .flatMap((octave) => tones.map((step) => octave + step))
      .filter((step) => step >= 7 && step <= 40);
    while (above.length >= size) above.splice(random.integer(0, above.length - 1), 1);
    return [0, ...above];
  }
  if (!inOneHand && random.chance(0.35)) {
    const upper = shapeOf(size - 1, random, true);
    const distance = random.pick([12, 12, 24]) - random.pick(size === 2 ? [0, -4, -3, -7, -2, -9, -5] : upper);
    return [0, ...upper.map((step) => step + (distance < 5 ? distance + 12 : distance))];
  }
  if (size === 2) return [0, random.pick(INTERVALS)];
  if (size === 3) return random.pick(TRIADS);
  return random.chance(0.5) ? random.pick(SEVENTHS) : [...random.pick(TRIADS), 12];
}

function spoil(keys: number[], fault: Fault | undefined, random: Random): number[] {
  const wrong = random.pick(keys);
  if (!fault) return keys;
  if (fault === 'nothing') return [];
  if (fault === 'lacking') return keys.filter((key) => key !== wrong);
  const by = random.pick([-1, 1]) * { semitone: 1, octave: 12, other: random.pick([2, 2, 3, 4, 5, 7, 19, 24]) }[fault];
  const all = random.chance(0.25);
  return [...new Set(keys.map((key) => (all || key === wrong ? key + by : key)))].filter(
    (key) => key >= 21 && key <= 108,
  );
}

/** A walk over the keyboard with steps, repeats and leaps, played with uneven time and touch. */
export function makeTrials(
  { seconds, sizes, faults, lowest, highest, gapMs, pedal, repeats }: Exercise,
  random: Random,
): Trial[] {
  const trials: Trial[] = [];
  const touch = random.between(50, 95);
  let [root, shape] = [random.integer(lowest, highest), [0]];
  for (let atMs = 600; atMs < seconds * 1000 - 600;) {
    const fault = random.pick(faults);
    const size = random.pick(sizes);
    if (size !== shape.length || fault === 'lacking' || random.chance(0.7)) {
      shape = shapeOf(size, random, fault === 'lacking' && random.chance(0.65));
    }
    root += random.pick([-1, 1]) * random.pick(STEPS);
    const [low, high] = [
      (shape[1] ?? 12) < 7 ? Math.max(lowest, LOWEST_CLOSE_CHORD) : lowest,
      highest - Math.max(...shape),
    ];
    if (root < low || root > high || random.chance(0.2)) root = random.integer(low, high);

    const last = trials.at(-1)?.awaited;
    const awaited = last && repeats && random.chance(repeats) ? last : shape.map((step) => root + step);
    const gap = random.between(...gapMs);
    const endMs = atMs + (pedal ? random.between(1, 4) : random.between(0.5, 1.15)) * gap;
    const velocity = touch + 7 * random.normal();
    const notes = spoil(awaited, fault, random).map((midi) => ({
      midi,
      velocity: Math.round(Math.min(127, velocity + 6 * random.normal())),
      atMs: atMs + random.between(0, SPREAD_MS),
      endMs,
    }));
    const times = notes.length > 0 ? notes.map((note) => note.atMs) : [atMs];
    trials.push({ awaited, notes, fault, atMs: Math.min(...times), lastMs: Math.max(...times) });
    atMs += gap;
  }
  return trials;
}

/** Music as a row of chords to await. With `random`, some are awaited otherwise than they were played. */
export function trialsOf(notes: readonly Note[], random?: Random): Trial[] {
  const chords: Note[][] = [];
  for (const note of notes) {
    const last = chords.at(-1);
    if (last?.[0] && note.atMs - last[0].atMs <= SPREAD_MS) last.push(note);
    else chords.push([note]);
  }
  return chords.map((chord) => {
    const keys = [...new Set(chord.map(({ midi }) => midi))];
    const fault = random?.chance(0.3) ? random.pick<Fault>(['semitone', 'octave', 'other', 'lacking']) : undefined;
    const spoilt = random ? spoil(keys, fault === 'lacking' ? 'other' : fault, random) : keys;
    const times = chord.map(({ atMs }) => atMs);
    const awaited = fault === 'lacking' ? [...new Set([...keys, ...spoilt])] : spoilt;
    return { awaited, notes: chord, fault, atMs: Math.min(...times), lastMs: Math.max(...times) };
  });
}
