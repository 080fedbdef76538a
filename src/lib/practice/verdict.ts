/** What a mode reports of the user's playing. */
import type { Chord } from '../timeline/chords';
import type { PlayedNote } from '../timeline/playedNotes';

export interface Tally {
  hits: number;
  misses: number;
}

/** A `stop` kept the music waiting for a beat or more. */
export type Timing = 'onTime' | 'early' | 'late' | 'stop';

export interface NoteVerdict {
  /** `wrong` and `missed` are faults. A microphone cannot tell whether an `unheard` note was played. */
  verdict: 'right' | 'wrong' | 'missed' | 'unheard';
  midi: number;
  /** When it was played or was due, on the output's clock. */
  atMs: number;
  /** The written note that it is, or that a wrong key took the place of. */
  written?: PlayedNote;
}

/** By the judge's word for a written note. */
export const WRITTEN_VERDICTS = { played: 'right', missed: 'missed', unheard: 'unheard' } as const;

/** Notes that were played at one chord, or left out of it. */
export interface Verdict {
  /** For a wrong key, the nearest in time. There is none where the chosen hands only rest. */
  chord: Chord | undefined;
  lap: number;
  notes: NoteVerdict[];
  /** Every key of the chord is accounted for. */
  isFinished: boolean;
  /** Undefined where the chord was not timed. */
  timing?: Timing;
}

export function tallyOf(verdicts: readonly Pick<Verdict, 'notes'>[]): Tally {
  const tally = { hits: 0, misses: 0 };
  for (const { notes } of verdicts) {
    for (const { verdict } of notes) {
      if (verdict === 'right') tally.hits++;
      else if (verdict !== 'unheard') tally.misses++;
    }
  }
  return tally;
}

export const sumOf = (a: Tally, b: Tally): Tally => ({ hits: a.hits + b.hits, misses: a.misses + b.misses });

/** When the first of its right notes was played. */
export function playedAt({ notes }: Pick<Verdict, 'notes'>): number | undefined {
  const times = notes.filter(({ verdict }) => verdict === 'right').map(({ atMs }) => atMs);
  return times.length > 0 ? Math.min(...times) : undefined;
}

export const hasFault = (verdict: Pick<Verdict, 'notes' | 'timing'>) =>
  verdict.timing === 'stop' || tallyOf([verdict]).misses > 0;
