import type { Strike } from '../following/follower';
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
  /** The keys that a follower expects soon. They tell a piano that is 50 cents flat from one that is as sharp. */
  expected?(): readonly number[];
  /** How late the app's sound leaves the speaker, as over Bluetooth. */
  soundDelayMs?(): number;
  /** A microphone tells keys only while some are awaited: those, and others that it is sure of. */
  onNote(note: NoteInput): void;
  /** For a follower: every key that a microphone may have heard, whatever is awaited. */
  onLikelyStrike?(strike: Required<Strike>): void;
}
