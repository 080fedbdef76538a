import { DOUBLE_TAP_MS } from '../../constants/playback';
import type { Clock } from '../audio/output';
import type { Chord } from '../timeline/chords';
import type { Loop } from '../timeline/passes';
import { Scorecard, type Result } from './scorecard';

/** The try that is under way in play-along, and what the last one left behind. */
export class Attempt {
  scorecard = new Scorecard();
  summary?: Result;
  weakMeasures: readonly number[] = [];
  /** Any key starts a try, but only an awaited key takes up a paused one. */
  paused = false;
  private deafUntilMs = -Infinity;

  constructor(private readonly clock: Clock) {}

  /** Keys count for nothing under the summary, or just after one of its buttons was tapped. */
  get takesKeys(): boolean {
    return !this.summary && this.clock.now() >= this.deafUntilMs;
  }

  begin(): void {
    if (this.summary) this.deafUntilMs = this.clock.now() + DOUBLE_TAP_MS;
    this.summary = undefined;
  }

  reset(): void {
    this.scorecard = new Scorecard();
    this.paused = false;
  }

  finish(chords: readonly Chord[]): Result {
    this.summary = this.scorecard.result(chords);
    this.weakMeasures = this.summary.weakMeasures;
    return this.summary;
  }

  mend({ from, to }: Loop): void {
    const left = this.weakMeasures.filter((number) => number < from || number > to);
    if (left.length < this.weakMeasures.length) this.weakMeasures = left;
  }
}
