import { DOUBLE_TAP_MS } from '../../constants/playback';
import type { Clock } from '../audio/output';
import { Scorecard, type Result } from './scorecard';

/** The try that is under way, and the summary of the last one. */
export class Attempt {
  scorecard = new Scorecard();
  summary?: Result;
  /** Set by a pause; cleared by a seek. */
  paused = false;
  private ignoresKeysUntilMs = -Infinity;

  constructor(private readonly clock: Clock) {}

  /** Keys count for nothing under the summary, or just after one of its buttons was tapped. */
  get takesKeys(): boolean {
    return !this.summary && this.clock.now() >= this.ignoresKeysUntilMs;
  }

  begin(): void {
    if (this.summary) this.ignoresKeysUntilMs = this.clock.now() + DOUBLE_TAP_MS;
    this.summary = undefined;
  }

  reset(): void {
    this.scorecard = new Scorecard();
    this.paused = false;
  }
}
