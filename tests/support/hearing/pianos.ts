/** Pianos that need no outside program: a player of recordings, the app's own recordings, and made-up ones. */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import loadFlac from 'libflacjs';
import { Decoder } from 'libflacjs/lib/decoder';
import { rms } from '../../../scripts/signal';
import { gainOf } from '../../../src/lib/audio/loudness';
import { layerFor, recordingFor, RECORDINGS, SAMPLE_RATE } from '../../../src/lib/audio/samples';
import { hertzOf } from '../../../src/lib/hearing/partials';
import { Random } from './random';

export interface Note {
  midi: number;
  velocity: number;
  atMs: number;
  /** When the damper falls. */
  endMs: number;
}

export interface Rendering {
  seconds: number;
  rate: number;
  /** How far the piano is out of tune. */
  cents: number;
}

export type Piano = (notes: readonly Note[], session: Rendering) => Float32Array;

/** `midi` is the pitch that it has at `rate`, and may be a fraction. */
export interface Recording {
  samples: Float32Array;
  rate: number;
  midi: number;
}

export function sampledPiano(find: (note: Note) => Recording, dampingMs = 50): Piano {
  return (notes, { seconds, rate, cents }) => {
    const output = new Float32Array(Math.round(seconds * rate));
    const fade = Math.exp(-1000 / (dampingMs * rate));
    for (const note of notes) {
      const { samples, ...recorded } = find(note);
      const step = (recorded.rate / rate) * 2 ** ((note.midi + cents / 100 - recorded.midi) / 12);
      const again = notes.find(({ midi, atMs }) => midi === note.midi && atMs > note.atMs)?.atMs ?? Infinity;
      const start = Math.round((note.atMs * rate) / 1000);
      const length = Math.min(output.length - start, (samples.length - 1) / step);
      const held = Math.min(((Math.min(note.endMs, again) - note.atMs) * rate) / 1000, length - 0.25 * rate);
      for (let at = 0, gain = gainOf(note.velocity); at < length && gain > 1e-4; at++) {
        const index = Math.floor(at * step);
        const [a, b] = [samples[index] as number, samples[index + 1] as number];
        output[start + at] = (output[start + at] as number) + gain * (a + (b - a) * (at * step - index));
        if (at > held) gain *= fade;
      }
    }
    return output;
  };
}

export const fromPcm = (bytes: Uint8Array) =>
  Float32Array.from(new Int16Array(Uint8Array.from(bytes).buffer, 0, bytes.length >> 1), (value) => value / 2 ** 15);

/** The recordings that the app itself plays. */
export async function ownRecordings(): Promise<(note: Note) => Recording> {
  const flac = loadFlac();
  if (!flac.isReady()) await new Promise((resolve) => flac.on('ready', resolve));
  const decoded = new Map<string, Float32Array>();
  for (const { name } of [RECORDINGS.soft, RECORDINGS.medium, RECORDINGS.loud].flat()) {
    const decoder = new Decoder(flac, { verify: false });
    decoder.decode(readFileSync(join(__dirname, '../../../assets/piano', `${name}.flac`)));
    decoded.set(name, fromPcm(decoder.getSamples(true) as Uint8Array));
    decoder.destroy();
  }
  return ({ midi, velocity }) => {
    const { name, key, rate } = recordingFor(layerFor(velocity), midi);
    return { samples: decoded.get(name) as Float32Array, rate: SAMPLE_RATE * rate, midi: key };
  };
}

/** Stiffness makes a string's partials sharp, the more so the shorter it is. This is a usual piano's. */
const stiffnessOf = (midi: number) => Math.max(1.3e-4, 3.3e-4 * 2 ** ((midi - 60) / 8.3));

const partialHertz = (midi: number, number: number, stiffness: number) =>
  hertzOf(midi) * number * Math.sqrt((1 + stiffness * number ** 2) / (1 + stiffness));

const MADE_UP = { rate: 24_000, seconds: 2, highestHertz: 5600 };

/** A piano of stiff, beating strings and a hammer's knock. Each seed gives another tone, decay and stretch. */
export function madeUpRecordings(seed: number): (note: Note) => Recording {
  const maker = new Random(seed);
  const stiffness = 2 ** maker.between(-0.9, 1);
  const stretch = maker.between(0, 22);
  const brightHertz = 500 * 2 ** maker.between(0, 2.3);
  const slope = maker.between(0.3, 1.2);
  const decay = 2 ** maker.between(-1, 1);
  const unisonCents = maker.between(0.3, 4);
  const knock = 10 ** maker.between(-1.1, 0.1);
  const { rate, seconds, highestHertz } = MADE_UP;

  function record(midi: number): Recording {
    const random = new Random(seed * 1000 + midi);
    const samples = new Float32Array(rate * seconds);
    const ownStiffness = stiffnessOf(midi) * stiffness * 2 ** (0.2 * random.normal());
    const strikePoint = random.between(0.1, 0.14);
    for (let number = 1; number <= 40; number++) {
      const hertz = partialHertz(midi, number, ownStiffness);
      if (hertz > highestHertz) break;
      const level =
        (Math.abs(Math.sin(Math.PI * number * strikePoint)) + 0.1) *
        number ** -(slope + 0.5 + Math.max(0, midi - 60) / 24) *
        (1 / (1 + (hertz / brightHertz) ** 2)) *
        (hertz ** 2 / (hertz ** 2 + 130 ** 2)) *
        10 ** (0.2 * random.normal());
      // A quick decay and a long aftersound, on strings that are not quite in unison.
      for (const [share, slower] of [
        [1, 1],
        [0.3, 5],
      ] as const) {
        // prettier-ignore
        const turn = (2 * Math.PI * hertz * 2 ** ((unisonCents * random.normal()) / 2400)) / rate;
        const fade = Math.exp(-(1 + hertz / 350) / (0.8 * decay * slower * rate));
        const [a, b] = [2 * fade * Math.cos(turn), -fade * fade];
        for (let at = 1, last = 0, value = level * share * Math.sin(turn); at < samples.length; at++) {
          samples[at] = (samples[at] as number) + value;
          const next = a * value + b * last;
          last = value;
          value = next;
        }
      }
    }
    const scale = (0.1 * 10 ** (0.08 * random.normal())) / rms(samples.subarray(0, 0.2 * rate));
    const riseSamples = rate * (0.001 + 0.006 * 2 ** ((36 - midi) / 18));
    let thud = 0;
    for (let at = 0; at < samples.length; at++) {
      if (at < 0.2 * rate) thud += 0.12 * (random.normal() - thud);
      const hammer = 0.4 * knock * 2 ** ((midi - 72) / 24) * thud * Math.exp(-at / (0.025 * rate));
      samples[at] = (samples[at] as number) * scale * Math.min(1, at / riseSamples) + hammer;
    }
    return { samples, rate, midi: midi - (stretch * ((midi - 64) / 36) ** 3 + 2 * random.normal()) / 100 };
  }

  const made = new Map<number, Recording>();
  return ({ midi }) => {
    const key = midi - (midi % 3) + 1;
    if (!made.has(key)) made.set(key, record(key));
    return made.get(key) as Recording;
  };
}
