import { DOUBLE_TAP_MS } from '../../constants/playback';
import { Scorecard, type Result } from '../practice/scorecard';
import { sumOf, tallyOf, type Tally, type Verdict } from '../practice/verdict';
import { WeakMeasures, type WeakHands } from '../practice/weakMeasures';
import { traitsOf } from './modes';
import type { Sequencer } from './sequencer';

export interface MarkingEvents {
  /** The music has started, and is not going on from a pause. */
  tryStart: undefined;
  /** How the try has gone so far: at each pause, at its end, and before it is dropped. */
  result: Result;
}

/** Turns the mode's verdicts into the result of the try that is under way, and each measure's latest result. */
export class Marking {
  weak: WeakMeasures;
  summary?: Result;
  /** Set by a pause; cleared by a seek. */
  paused = false;
  /** Set by a pause; cleared by a seek or a start. */
  pausedResult?: Result;

  private scorecard = new Scorecard();
  private hasBegun = false;
  private ignoresKeysUntilMs = -Infinity;

  constructor(
    private readonly sequencer: Sequencer,
    private readonly events: { emit<Name extends keyof MarkingEvents>(name: Name, event: MarkingEvents[Name]): void },
    weakHands: WeakHands,
  ) {
    this.weak = new WeakMeasures(weakHands);
  }

  /** Keys count for nothing under the summary, or just after one of its buttons was tapped. */
  get takesKeys(): boolean {
    return !this.summary && this.sequencer.clock.now() >= this.ignoresKeysUntilMs;
  }

  /** Includes what the mode has yet to report. */
  get tally(): Tally {
    return sumOf(this.scorecard.total, this.sequencer.mode.pending ?? tallyOf([]));
  }

  closeSummary(): void {
    if (this.summary) this.ignoresKeysUntilMs = this.sequencer.clock.now() + DOUBLE_TAP_MS;
    this.summary = undefined;
  }

  start(): void {
    this.pausedResult = undefined;
    if (this.hasBegun || !traitsOf(this.sequencer.settings.mode).takesNotes) return;
    this.hasBegun = true;
    this.events.emit('tryStart', undefined);
  }

  record(verdict: Verdict): void {
    const { route, chords, settings } = this.sequencer;
    const { scorecard, weak } = this;
    const { chord } = verdict;
    const step = route.wholeIndex(chord?.step ?? 0);
    scorecard.add(verdict, step);
    if (!chord) return;
    const faults = weak.add(verdict, chord, chords, settings.hands);
    if (faults > 0) scorecard.setWeak({ step, measure: chord.measure, faults });
    else if (!weak.hands[chord.measure]) scorecard.setMended(chord.measure);
  }

  /** Takes the mode's last verdicts, while the route and the chords are still those that they are about. */
  settle(): void {
    this.sequencer.mode.settle?.();
    this.scorecard.byNote.interrupt();
  }

  pause(): void {
    this.paused = true;
    this.pausedResult = this.announce(false);
  }

  /** The try goes on from another place. */
  seek(): void {
    this.settle();
    this.paused = false;
    this.pausedResult = undefined;
  }

  /** Ends the try. It has a result if its mode took notes. */
  end(reachedEnd: boolean): Result | undefined {
    this.seek();
    const result = this.announce(reachedEnd);
    this.scorecard = new Scorecard();
    this.hasBegun = false;
    return result;
  }

  private announce(ended: boolean): Result | undefined {
    if (!this.hasBegun) return undefined;
    const { chords, route, settings } = this.sequencer;
    const { source, hands } = settings;
    const mode = traitsOf(settings.mode).follows ? 'follow' : 'playAlong';
    const result = this.scorecard.result(chords, route.score.playOrder, { mode, source, hands, ended });
    this.events.emit('result', result);
    return result;
  }
}
