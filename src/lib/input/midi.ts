import { KEYBOARD_SIZES, LOWEST_KEY_OF, type KeyboardSize } from '../../constants/input';
import { HIGHEST_KEY, LOWEST_KEY } from '../../constants/piano';
import type { KeyRange, NoteInput } from '../keyboard/noteInput';

/** A message and how long ago it arrived, or the names of the keyboards whenever they change. */
export type MidiEvent = { message: ArrayLike<number>; ageMs: number } | { keyboards: string[] };

type Key = Pick<NoteInput, 'midi' | 'down' | 'velocity'>;

const STATUS = { noteOff: 0x80, noteOn: 0x90, control: 0xb0 };
const SUSTAIN = { control: 64, downFrom: 64 };
/** Drum pads, and the rhythms that a home keyboard plays by itself. */
const DRUM_CHANNEL = 9;

/** Reads MIDI messages as keys. The sustain pedal is no key, and only puts their release off. */
export class MidiKeys {
  private readonly held = new Set<number>();
  private readonly sounding = new Set<number>();
  private pedal = false;

  read(message: ArrayLike<number>): Key[] {
    const [status = 0, number = 0, value = 0] = Array.from(message);
    const kind = status & 0xf0;
    if ((status & 0x0f) === DRUM_CHANNEL) return [];
    if (kind === STATUS.noteOn && value > 0 && number >= LOWEST_KEY && number <= HIGHEST_KEY) {
      // A piano that layers two voices sends each key on two channels.
      if (this.held.has(number)) return [];
      this.held.add(number);
      this.sounding.add(number);
      return [{ midi: number, down: true, velocity: value }];
    }
    if (kind === STATUS.noteOn || kind === STATUS.noteOff) this.held.delete(number);
    if (kind === STATUS.control && number === SUSTAIN.control) this.pedal = value >= SUSTAIN.downFrom;
    return this.pedal ? [] : this.damp();
  }

  /** For a keyboard that was unplugged, which sends no more releases. */
  releaseAll(): Key[] {
    this.held.clear();
    this.pedal = false;
    return this.damp();
  }

  private damp(): Key[] {
    const released = [...this.sounding].filter((midi) => !this.held.has(midi));
    for (const midi of released) this.sounding.delete(midi);
    return released.map((midi) => ({ midi, down: false }));
  }
}

/** MIDI does not tell a keyboard's size, but most small ones have it in their name, as "Keystation 49" does. */
export function sizeByName(names: readonly string[]): KeyboardSize {
  const numbers = names.flatMap((name) => name.match(/(?<![\d:-])\d+(?![\d:])/g) ?? []).map(Number);
  return KEYBOARD_SIZES.findLast((size) => numbers.includes(size)) ?? 88;
}

/** `octaves` is how far its octave buttons have shifted it. */
export function rangeOf(size: KeyboardSize, octaves: number): KeyRange {
  const lowest = LOWEST_KEY_OF[size] + 12 * octaves;
  return { lowest, highest: lowest + size - 1 };
}

/** The shift of the octave buttons that a key gives away by lying beyond the range. */
export function shiftToHold(midi: number, size: KeyboardSize, octaves: number): number {
  const { lowest, highest } = rangeOf(size, octaves);
  return octaves + Math.ceil(Math.max(0, midi - highest) / 12) - Math.ceil(Math.max(0, lowest - midi) / 12);
}
