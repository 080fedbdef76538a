import { CHORD_WINDOW_MS, EARLY_MS, LATE_MS } from '../../constants/playback';
import type { Clock } from '../audio/output';
import { NO_COUNT_IN, oneBarCountIn } from './beats';
import { chordsOf, type Chord } from './chords';
import { Cursor, type Entry } from './cursor';
import type { Metronome } from './metronome';
import { inLap, plays, pulseOn, stepAt, type Hands } from './timeline';
import type { Transport } from './transport';

export type Verdict = 'hit' | 'wrong' | 'neutral';

/** Holds the music at each chord of the chosen hand until its keys are played. */
export class PlayAlong {
  hits = 0;
  misses = 0;

  private hands: Hands = 'both';
  private cursor?: Cursor<Chord>;
  private lastPlayed?: Entry<Chord> & { clockMs: number };
  /** When each key of the awaited chord was last struck. */
  private readonly struckAt = new Map<number, number>();

  constructor(
    private readonly clock: Clock,
    private readonly transport: Transport,
    private readonly metronome: Metronome,
  ) {}

  get awaited(): Entry<Chord> | undefined {
    return this.cursor?.peek();
  }

  /** Whether playing the awaited chord now would count. */
  get open(): boolean {
    const { awaited, transport } = this;
    if (!awaited) return false;
    if (!transport.running) return awaited.atMs - transport.positionMs <= EARLY_MS * transport.rate;
    return transport.countingIn || transport.msUntil(awaited.atMs) <= EARLY_MS || this.followsInStep(awaited);
  }

  /** The transport's position, or just past a chord that was played ahead of it. */
  get reachedMs(): number {
    return Math.max(this.transport.positionMs, this.lastPlayed ? this.lastPlayed.atMs + 1 : 0);
  }

  get holding(): boolean {
    return this.heldMs > LATE_MS;
  }

  /** Awaits the first chord from where the transport stands. */
  follow(hands: Hands): void {
    const { timeline, positionMs } = this.transport;
    this.hands = hands;
    this.lastPlayed = undefined;
    this.cursor = new Cursor(timeline, chordsOf(timeline, hands), positionMs);
    this.awaitNext();
  }

  /** Lets the music run free. */
  leave(): void {
    this.cursor = undefined;
    this.lastPlayed = undefined;
    this.awaitNext();
  }

  resetCounts(): void {
    this.hits = 0;
    this.misses = 0;
  }

  /** Damps the other hand once a hold has lasted a beat. */
  pump(): void {
    if (this.heldForABeat) this.transport.silence();
  }

  press(midi: number): Verdict {
    const { awaited } = this;
    if (!awaited?.item.keys.has(midi)) {
      if (this.isAllowed(midi)) return 'neutral';
      this.misses++;
      return 'wrong';
    }

    const now = this.clock.now();
    this.struckAt.set(midi, now);
    const isFresh = (key: number) => now - (this.struckAt.get(key) ?? -Infinity) <= CHORD_WINDOW_MS;
    if (!this.open || ![...awaited.item.keys.keys()].every(isFresh)) return 'neutral';

    this.hits += awaited.item.keys.size;
    this.goOnFrom(awaited);
    return 'hit';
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

  /** A player who rushes gets ever further ahead, so early is also judged from their own last chord. */
  private followsInStep(awaited: Entry<Chord>): boolean {
    const { lastPlayed, transport } = this;
    if (!lastPlayed) return false;
    const gapMs = (awaited.atMs - lastPlayed.atMs) / transport.rate;
    const allowanceMs = Math.max(EARLY_MS, Math.min(gapMs / 2, this.beatMs));
    return this.clock.now() - lastPlayed.clockMs >= gapMs - allowanceMs;
  }

  private goOnFrom(chord: Entry<Chord>): void {
    const { transport, metronome, holding } = this;
    // The music jumps to a player who is well ahead of it, or who cuts a count-in short.
    const catchesUp = this.heldMs < -EARLY_MS;
    const countsIn = this.heldForABeat && metronome.enabled;
    const countIn = countsIn ? oneBarCountIn(pulseOn(transport.timeline, chord.atMs), chord.atMs) : NO_COUNT_IN;

    this.lastPlayed = { ...chord, clockMs: this.clock.now() };
    this.cursor?.advance();
    this.awaitNext();
    if (holding || catchesUp) transport.resume(chord.atMs, countIn.lengthMs);
    if (countsIn || catchesUp) metronome.start(chord.atMs, countIn);
  }

  private awaitNext(): void {
    this.struckAt.clear();
    this.transport.holdAtMs = this.awaited?.atMs ?? Infinity;
  }

  /** An optional note nearby, or one of this hand's notes that is still sounding, as a tied one is. */
  private isAllowed(midi: number): boolean {
    const { awaited, lastPlayed, reachedMs } = this;
    if (awaited?.item.optional.has(midi) || lastPlayed?.item.optional.has(midi)) return true;
    const { timeline } = this.transport;
    const ms = inLap(timeline, reachedMs);
    return stepAt(timeline, reachedMs).notes.some(
      (note) => note.midi === midi && plays(this.hands, note) && note.atMs <= ms && ms < note.endMs,
    );
  }
}
