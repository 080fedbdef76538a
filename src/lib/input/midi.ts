import { DRUM_SILENCE_MS } from '../../constants/input';
import { HIGHEST_KEY, LOWEST_KEY } from '../../constants/piano';

/** A message and how long ago it was played, or the names of the keyboards whenever they may have changed. */
export type MidiEvent = { message: ArrayLike<number>; ageMs: number } | { keyboards: string[] };

export interface KeyAction {
  midi: number;
  down: boolean;
  /** Only of a key that goes down. */
  velocity?: number;
}

/** A key or the sustain pedal, as played: the pedal does not delay a key's release. */
export type MidiAction = KeyAction | { pedal: boolean };

const STATUS = { noteOff: 0x80, noteOn: 0x90, control: 0xb0, reset: 0xff };
/** The mode messages, which follow All Notes Off, imply it. */
const CONTROL = { sustain: 64, allSoundOff: 120, resetControllers: 121, allNotesOff: 123 };
const PEDAL_DOWN_FROM = 64;
/** Channel 10, which carries drum pads and a home keyboard's rhythms, but is also some pianos' only channel. */
const DRUM_CHANNEL = 9;

/** Reads MIDI messages as what the pianist did. */
export class MidiDecoder {
  /** The channel that each held key came on. */
  private readonly held = new Map<number, number>();
  private pedal = false;
  private hasDrums = false;
  private lastNoteMs = -Infinity;

  /** `semitones` is how far above the written pitch the keyboard sends. */
  constructor(private readonly semitones = 0) {}

  read(message: ArrayLike<number>, atMs: number): MidiAction[] {
    const [status = 0, number = 0, value] = Array.from(message);
    if (status === STATUS.reset) return this.releaseAll();
    if (value === undefined) return [];
    const [kind, channel] = [status & 0xf0, status & 0x0f];
    const midi = number - this.semitones;
    if (kind === STATUS.noteOn && value > 0) {
      return this.isDrum(channel, atMs) ? [] : this.press(midi, value, channel);
    }
    if (kind === STATUS.noteOn || kind === STATUS.noteOff) return this.release(channel, [midi]);
    if (kind !== STATUS.control) return [];
    if (number === CONTROL.allSoundOff || number >= CONTROL.allNotesOff) return this.release(channel);
    if (number === CONTROL.resetControllers) return this.setPedal(false);
    return number === CONTROL.sustain ? this.setPedal(value >= PEDAL_DOWN_FROM) : [];
  }

  /** For a keyboard that was unplugged, which sends no more releases. */
  releaseAll(): MidiAction[] {
    const keys = [...this.held.keys()].map((midi) => ({ midi, down: false }));
    this.held.clear();
    this.hasDrums = false;
    return [...keys, ...this.setPedal(false)];
  }

  /** Channel 10 is drums once keys come on another, until a silence in which the channel may have been changed. */
  private isDrum(channel: number, atMs: number): boolean {
    this.hasDrums = channel !== DRUM_CHANNEL || (this.hasDrums && atMs - this.lastNoteMs < DRUM_SILENCE_MS);
    this.lastNoteMs = atMs;
    return this.hasDrums && channel === DRUM_CHANNEL;
  }

  private press(midi: number, velocity: number, channel: number): MidiAction[] {
    // A piano that layers two voices sends each key on two channels.
    const isLayer = (this.held.get(midi) ?? channel) !== channel;
    if (isLayer || midi < LOWEST_KEY || midi > HIGHEST_KEY) return [];
    // A piano with three sensors a key repeats a note without releasing it.
    const released = this.release(channel, [midi]);
    this.held.set(midi, channel);
    return [...released, { midi, down: true, velocity }];
  }

  private release(channel: number, keys = [...this.held.keys()]): MidiAction[] {
    const released = keys.filter((midi) => this.held.get(midi) === channel);
    for (const midi of released) this.held.delete(midi);
    return released.map((midi) => ({ midi, down: false }));
  }

  private setPedal(pedal: boolean): MidiAction[] {
    if (pedal === this.pedal) return [];
    this.pedal = pedal;
    return [{ pedal }];
  }
}
