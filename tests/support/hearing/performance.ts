/** A pianist's keystrokes as a microphone hears them. */
import type { Chunk } from '../../../src/lib/input/noteTarget';
import type { Keystroke } from '../pianist';
import { madeUpRecordings, sampledPiano, type Piano } from './pianos';
import { Random } from './random';
import { throughRoom, type Room } from './room';

export const LIVING_ROOM: Room = { reverbSec: 0.4, reverbDb: -8, noiseDb: -20, bassHertz: 150, peakDb: -12 };
/** The training did not use this seed. */
export const testPiano = sampledPiano(madeUpRecordings(101));

export interface Circumstances extends Partial<Room> {
  piano?: Piano;
  sampleRate?: number;
  cents?: number;
  /** Every note rings for at least this long, as under the pedal. */
  ringMs?: number;
}

export function recordStrokes(
  strokes: readonly Pick<Keystroke, 'midi' | 'velocity' | 'atMs' | 'durMs'>[],
  { piano = testPiano, sampleRate = 16_000, cents = 0, ringMs = 0, ...room }: Circumstances = {},
): Chunk {
  const notes = strokes.map(({ midi, velocity, atMs, durMs }) => ({
    midi,
    velocity,
    atMs,
    endMs: atMs + Math.max(durMs, ringMs),
  }));
  const seconds = Math.ceil((notes.at(-1)?.atMs ?? 0) / 1000) + 2;
  const dry = piano(notes, { seconds, rate: sampleRate, cents });
  return { samples: throughRoom(dry, sampleRate, { ...LIVING_ROOM, ...room }, new Random(1)), sampleRate };
}
