import type { NoteInput } from '../keyboard/noteInput';
import type { SoundLog } from '../playback/soundLog';

/** A piece of mono sound from the microphone. */
export interface Chunk {
  samples: Float32Array;
  sampleRate: number;
}

/** The practice that an instrument plays into. */
export interface NoteTarget {
  /** The clock, and the sounds that the app itself makes. */
  output: SoundLog;
  awaited(): readonly number[];
  /** How late the app's sound leaves the speaker, as over Bluetooth. */
  soundDelayMs?(): number;
  onNote(note: NoteInput): void;
}
