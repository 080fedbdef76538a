/** A try note by note and measure by measure, in the order of playing. A place that was played twice stands twice. */
import type { Chord } from '../timeline/chords';
import { playedAt, type NoteVerdict, type Verdict } from './verdict';

interface MeasurePlace {
  /** Of the whole piece's played order. */
  step: number;
  measure: number;
}

export interface NoteResult extends NoteVerdict, MeasurePlace {
  /** Of its chord, in quarter notes into the measure. */
  beat: number;
}

/** One playing of a measure. */
export interface MeasureResult extends MeasurePlace {
  /** When it was reached, on the output's clock. */
  atMs: number;
  right: number;
  wrong: number;
  missed: number;
  stops: number;
  /** 1 is the written tempo. Stops and pauses do not count. Undefined where too little was played to tell. */
  tempo: number | undefined;
}

interface Visit {
  lap: number;
  result: MeasureResult;
  writtenMs: number;
  takenMs: number;
}

export class NoteResults {
  readonly notes: NoteResult[] = [];
  private readonly visits: Visit[] = [];
  /** The last chord from which the tempo can be measured. */
  private last?: { visit: Visit; chord: Chord; atMs: number };

  get measures(): MeasureResult[] {
    return this.visits.map(({ result, writtenMs, takenMs }) => ({
      ...result,
      tempo: takenMs > 0 ? writtenMs / takenMs : undefined,
    }));
  }

  add(verdict: Verdict, chord: Chord, step: number): void {
    const { measure } = chord;
    const beat = [...chord.keys.values()][0]?.beat ?? 0;
    const visit = this.visitOf(verdict, { step, measure });
    for (const note of verdict.notes) {
      this.notes.push({ ...note, step, measure, beat });
      if (note.verdict !== 'unheard') visit.result[note.verdict]++;
    }

    const { last } = this;
    const atMs = playedAt(verdict);
    if (verdict.timing === 'stop') {
      // A count-in may follow a stop, so the gap after it says nothing either.
      visit.result.stops++;
      this.interrupt();
    } else if (atMs !== undefined) {
      if (last?.visit.lap === verdict.lap && chord.atMs > last.chord.atMs) {
        last.visit.writtenMs += chord.atMs - last.chord.atMs;
        last.visit.takenMs += atMs - last.atMs;
      }
      this.last = { visit, chord, atMs };
    }
  }

  /** The music was paused or moved, so the time until the next chord is no part of the tempo. */
  interrupt(): void {
    this.last = undefined;
  }

  private visitOf({ lap, notes }: Verdict, place: MeasurePlace): Visit {
    const latest = this.visits.at(-1);
    if (latest?.lap === lap && latest.result.step === place.step) return latest;
    const atMs = notes[0]?.atMs ?? latest?.result.atMs ?? 0;
    const result = { ...place, atMs, right: 0, wrong: 0, missed: 0, stops: 0, tempo: undefined };
    const visit = { lap, result, writtenMs: 0, takenMs: 0 };
    this.visits.push(visit);
    return visit;
  }
}
