export type NoteSource = 'screen' | 'midi' | 'microphone';

/** A key going down or coming up, wherever it was played. */
export interface NoteInput {
  midi: number;
  down: boolean;
  /** When it happened, on the receiver's clock. A microphone tells of a note some time after it. */
  atMs: number;
  source: NoteSource;
  velocity?: number;
}

/** MIDI numbers, inclusive. */
export interface KeyRange {
  lowest: number;
  highest: number;
}
