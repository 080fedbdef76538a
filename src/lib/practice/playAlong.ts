import { CHORD_WINDOW_MS, EARLY_MS, LATE_MS, ON_TIME_MS, STOP_MS } from '../../constants/playback';
import type { Clock } from '../audio/output';
import { NO_COUNT_IN, oneBarCountIn } from '../timeline/beats';
import type { Chord } from '../timeline/chords';
import { Cursor, type Entry } from '../timeline/cursor';
import { Leeway } from './leeway';
import type { Metronome } from '../playback/metronome';
import type { Timing, Verdict } from './scorecard';
import { notesAt, plays, pulseOn, stepAt, type Hands } from '../timeline/timeline';
import type { Transport } from '../playback/transport';

/** Holds the music at each chord until its keys are played, from where the transport stood when this was made. */
export class PlayAlong {
  private readonly cursor: Cursor<Chord>;
  private readonly leeway: Leeway;
  private lastPlayed?: Entry<Chord> & { clockMs: number; countsIn: boolean };
  /** When each key of the awaited chord was last struck while it was open. */
  private readonly struckAt = new Map<number, number>();

  constructor(
    private readonly clock: Clock,
    private readonly transport: Transport,
    private readonly metronome: Metronome,
    chords: readonly Chord[],
    private readonly hands: Hands,
  ) {
    const { timeline, positionMs } = transport;
    this.cursor = new Cursor(timeline, chords, positionMs);
    this.leeway = new Leeway(new Cursor(timeline, chords, positionMs));
    this.awaitNext();
  }

  get awaited(): Entry<Chord> | undefined {
    return this.cursor.peek();
  }

  /** Whether playing the awaited chord now would count. */
  get open(): boolean {
    const { awaited, transport } = this;
    if (!awaited) return false;
    if (!transport.running) return this.comesNext(awaited);
    if (transport.countingIn && (this.lastPlayed ? this.comesNext(awaited) : awaited.atMs === transport.positionMs)) {
      return true;
    }
    return transport.msUntil(awaited.atMs) <= EARLY_MS || this.followsInStep(awaited);
  }

  /** The keys of the awaited chord that have been played, and recently enough to count. */
  get takenKeys(): number[] {
    return this.takenAt(this.clock.now());
  }

  /** The transport's position, or just past a chord that was played ahead of it. */
  get reachedMs(): number {
    return Math.max(this.transport.positionMs, this.lastPlayed ? this.lastPlayed.atMs + 1 : 0);
  }

  get holding(): boolean {
    return this.heldMs > LATE_MS;
  }

  /** Damps the other hand once a hold has lasted a beat. */
  pump(): void {
    if (this.heldForABeat) this.transport.silence();
  }

  /** Gives no verdict on a key that is neither wrong nor the last of its chord. */
  press(midi: number, atMs: number): Verdict | undefined {
    const { awaited, leeway, transport } = this;
    if (!awaited?.item.keys.has(midi)) {
      const measure = awaited?.item.measure ?? stepAt(transport.timeline, transport.positionMs).measure.number;
      if (!this.isAllowed(midi)) return { hits: 0, misses: 1, measure };
      leeway.struck(midi, true);
      return undefined;
    }

    const { keys, measure } = awaited.item;
    leeway.struck(midi, this.open && !this.struckAt.has(midi));
    if (this.open) this.struckAt.set(midi, atMs);
    if (this.takenAt(atMs).length < keys.size) return undefined;

    const timing = this.timing();
    leeway.finished(awaited);
    this.goOnFrom(awaited);
    return { hits: keys.size, misses: 0, measure, timing };
  }

  private get heldMs(): number {
    const { awaited, transport } = this;
    return awaited && transport.running ? -transport.msUntil(awaited.atMs) : 0;
  }

  private get beatMs(): number {
    const { timeline, positionMs, rate } = this.transport;
    return pulseOn(timeline, positionMs).beatMs / rate;
  }

  private get heldForABeat(): boolean {
    return this.holding && this.heldMs >= this.beatMs;
  }

  private takenAt(clockMs: number): number[] {
    return [...this.struckAt].filter(([, struckMs]) => clockMs - struckMs <= CHORD_WINDOW_MS).map(([midi]) => midi);
  }

  /** Whether the hand has less than a bar's rest before this chord, so that going there skips nothing of note. */
  private comesNext({ atMs }: Entry<Chord>): boolean {
    const { timeline, positionMs } = this.transport;
    const { beatMs, perBar } = pulseOn(timeline, positionMs);
    const isOwn = notesAt(timeline, Math.max(positionMs, atMs - beatMs * perBar)).some((note) =>
      plays(this.hands, note),
    );
    return atMs - positionMs < beatMs * perBar || isOwn;
  }

  /** A player who rushes gets ever further ahead, so early is also judged from their own last chord. */
  private followsInStep(awaited: Entry<Chord>): boolean {
    const { lastPlayed, transport } = this;
    if (!lastPlayed) return false;
    const gapMs = (awaited.atMs - lastPlayed.atMs) / transport.rate;
    const allowanceMs = Math.max(EARLY_MS, Math.min(gapMs / 2, this.beatMs));
    return this.clock.now() - lastPlayed.clockMs >= gapMs - allowanceMs;
  }

  /** A chord is timed by its first key. The learner is free to choose when to come in. */
  private timing(): Timing {
    const { lastPlayed } = this;
    if (!lastPlayed) return 'onTime';
    if (this.heldForABeat && this.heldMs >= STOP_MS) return 'stop';
    const lateMs = this.heldMs - (this.clock.now() - Math.min(...this.struckAt.values()));
    if (lateMs > ON_TIME_MS) return 'late';
    // Nobody has to sit out the count-in that follows a stop.
    return lateMs < -ON_TIME_MS && !lastPlayed.countsIn ? 'early' : 'onTime';
  }

  private goOnFrom(chord: Entry<Chord>): void {
    const { transport, metronome, holding, heldForABeat } = this;
    // The music jumps to a player who is well ahead of it, or who cuts a count-in short.
    const catchesUp = this.heldMs < -EARLY_MS;
    this.cursor.advance();
    this.awaitNext();

    const countsIn = heldForABeat && metronome.enabled && this.awaited !== undefined;
    this.lastPlayed = { ...chord, clockMs: this.clock.now(), countsIn };
    const countIn = countsIn ? oneBarCountIn(pulseOn(transport.timeline, chord.atMs), chord.atMs) : NO_COUNT_IN;
    if (holding || catchesUp) transport.resume(chord.atMs, countIn.lengthMs);
    if (countsIn || catchesUp) metronome.start(chord.atMs, countIn);
  }

  private awaitNext(): void {
    this.struckAt.clear();
    this.transport.holdAtMs = this.awaited?.atMs ?? Infinity;
  }

  /** A right key out of turn, an optional note nearby, or one of this hand's notes that is still sounding. */
  private isAllowed(midi: number): boolean {
    if (this.leeway.allows(midi) || this.lastPlayed?.item.optional.has(midi)) return true;
    const sounding = notesAt(this.transport.timeline, this.reachedMs);
    return sounding.some((note) => note.midi === midi && plays(this.hands, note));
  }
}
