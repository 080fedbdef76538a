import type { ModeContext } from './mode';
import { playingsOf, type Playing } from './playings';
import type { Tracker } from './tracker';
import { hasFault, tallyOf, type Tally } from './verdict';

/** The live tally is brought up to date this often, by judging this many of the latest chords again. */
const LIVE = { everyMs: 300, chords: 8 };
/** A lap is over once this many chords of the next have been played. */
const INTO_NEXT_LAP = 3;

const goesBack = (playings: readonly Playing[], at: number) =>
  (playings[at] as Playing).chord.atMs <= (playings[at - 1]?.chord.atMs ?? -Infinity);

/** Marks Follow me. Later notes can change a verdict, so it is reported only when its lap or the playing ends. */
export class Hindsight {
  /** Of what has not been reported yet. */
  pending: Tally = tallyOf([]);
  private unreported: Playing[] = [];
  private reportedUntilMs = -Infinity;
  private judged = { strikes: 0, atMs: -Infinity };

  constructor(
    private readonly context: ModeContext,
    private readonly tracker: Tracker,
  ) {}

  pump(): void {
    const { context, judged, unreported } = this;
    const now = context.clock.now();
    const strikes = this.tracker.follower.strikes.length;
    if (strikes === judged.strikes || now - judged.atMs < LIVE.everyMs) return;
    this.judged = { strikes, atMs: now };

    const kept = Math.max(0, unreported.length - LIVE.chords);
    const fresh = this.playingsSince(kept > 0 ? this.before(unreported, kept) : this.reportedUntilMs);
    const [was, is] = [tallyOf(unreported.splice(kept, Infinity, ...fresh)), tallyOf(fresh)];
    const { hits, misses } = this.pending;
    this.pending = { hits: hits + is.hits - was.hits, misses: misses + is.misses - was.misses };
    if (context.transport.timeline.cyclic && this.lastLapStart(unreported) > 0) this.settleLaps();
  }

  /** Reports all that was played. */
  settle(): void {
    const playings = this.playingsSince(this.reportedUntilMs);
    this.report(playings, playings.length);
    this.reportedUntilMs = -Infinity;
    this.tracker.forget();
  }

  private settleLaps(): void {
    const playings = this.playingsSince(this.reportedUntilMs);
    const start = this.lastLapStart(playings);
    this.report(playings, start);
    if (start === 0) return;
    this.reportedUntilMs = this.before(playings, start);
    this.context.newLap();
  }

  private lastLapStart(playings: readonly Playing[]): number {
    let start = playings.length - Math.min(INTO_NEXT_LAP, this.context.chords.length);
    while (start > 0 && !goesBack(playings, start)) start--;
    return Math.max(0, start);
  }

  /** Halfway from the playing before, as the judge may date either a little differently next time. */
  private before(playings: readonly Playing[], at: number): number {
    return ((playings[at - 1] as Playing).atMs + (playings[at] as Playing).atMs) / 2;
  }

  private playingsSince(clockMs: number): Playing[] {
    return playingsOf(this.tracker.judgeSince(clockMs), this.context.chords).filter(({ atMs }) => atMs >= clockMs);
  }

  /** Reports the first `count`, and leaves the others pending. */
  private report(playings: Playing[], count: number): void {
    const { context } = this;
    this.unreported = playings.slice(count);
    this.pending = tallyOf(this.unreported);
    let cleanChords = 0;
    playings.slice(0, count).forEach((playing, at) => {
      const { chord, notes, keys, timing } = playing;
      if (goesBack(playings, at)) {
        context.newLap();
        cleanChords = 0;
      }
      const isFinished = keys.size === chord.keys.size;
      context.report({ chord, lap: context.lapAt(0), notes, isFinished, timing });
      if (isFinished && !hasFault(playing) && ++cleanChords === context.chords.length) context.speedUp();
    });
  }
}
