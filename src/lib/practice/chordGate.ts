import { CHORD_WINDOW_MS, EARLY_MS, LATE_MS, ON_TIME_MS, STOP_MS } from '../../constants/playback';
import type { Clock } from '../audio/output';
import { NO_COUNT_IN, oneBarCountIn } from '../timeline/beats';
import type { Chord } from '../timeline/chords';
import { Cursor, type Entry } from '../timeline/cursor';
import { notesAt, plays, pulseOn } from '../timeline/timeline';
import type { ModeContext, TransportControl } from './mode';
import { Tolerance } from './tolerance';
import type { NoteVerdict, Timing, Verdict } from './verdict';

/** A verdict, with its chord's position in place of a lap. */
export type Judgement = Omit<Verdict, 'chord' | 'lap'> & { chord: Entry<Chord> | undefined };

/** Holds the music at each chord until its keys are played, from where the transport stood when this was made. */
export class ChordGate {
  private readonly clock: Clock;
  private readonly transport: TransportControl;
  private readonly cursor: Cursor<Chord>;
  private tolerance: Tolerance;
  private lastPlayed?: Entry<Chord> & { clockMs: number; countsIn: boolean };
  /** When each key of the awaited chord was last struck while it was open. */
  private readonly struckAt = new Map<number, number>();

  constructor(private readonly context: ModeContext) {
    const { clock, transport, chords } = context;
    const { timeline, positionMs } = transport;
    this.clock = clock;
    this.transport = transport;
    this.cursor = new Cursor(timeline, chords, positionMs);
    this.tolerance = new Tolerance(new Cursor(timeline, chords, positionMs));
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

  /** Whether every key of the awaited chord has been played, though too far apart to count. */
  get isSpread(): boolean {
    return this.struckAt.size === this.awaited?.item.keys.size;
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

  awaits(midi: number): boolean {
    return this.awaited?.item.keys.has(midi) ?? false;
  }

  /** Not wrong are a right key out of turn, an optional note nearby, and a note of this hand that still sounds. */
  isWrong(midi: number): boolean {
    if (this.awaits(midi) || this.tolerance.allows(midi) || this.lastPlayed?.item.optional.has(midi)) return false;
    const sounding = notesAt(this.transport.timeline, this.reachedMs);
    return !sounding.some((note) => note.midi === midi && plays(this.context.settings.hands, note));
  }

  /** Gives no judgement on a key that is neither wrong nor the last of its chord. */
  press(midi: number, atMs: number): Judgement | undefined {
    const { awaited, tolerance } = this;
    if (this.isWrong(midi)) {
      return { chord: this.nearestChord(atMs), notes: [{ verdict: 'wrong', midi, atMs }], isFinished: false };
    }
    if (!awaited?.item.keys.has(midi)) {
      tolerance.struck(midi, true);
      return undefined;
    }

    const { keys } = awaited.item;
    tolerance.struck(midi, this.open && !this.struckAt.has(midi));
    if (this.open) this.struckAt.set(midi, atMs);
    if (this.takenAt(atMs).length < keys.size) return undefined;

    const timing = this.timing();
    const notes = this.struckNotes(awaited.item);
    tolerance.finished(awaited);
    this.goOnFrom(awaited, atMs);
    return { chord: awaited, notes, isFinished: true, timing };
  }

  /** Goes on with a pianist who has played past this many chords. Their judgements hold only the keys that were taken. */
  pass(count: number, clockMs: number): Judgement[] {
    const passed: Judgement[] = [];
    for (let chord = this.awaited; chord && passed.length < count; chord = this.awaited) {
      passed.push({ chord, notes: this.struckNotes(chord.item), isFinished: true });
      this.lastPlayed = { ...chord, clockMs, countsIn: false };
      this.cursor.advance();
      this.awaitNext();
    }
    const { context, transport } = this;
    const atMs = this.lastPlayed?.atMs ?? transport.positionMs;
    this.tolerance = new Tolerance(new Cursor(transport.timeline, context.chords, atMs + 1));
    transport.resume(atMs, 0);
    context.metronome.start(atMs, NO_COUNT_IN);
    return passed;
  }

  private struckNotes({ keys }: Chord): NoteVerdict[] {
    return [...this.struckAt].map(([midi, atMs]) => ({ verdict: 'right', midi, atMs, written: keys.get(midi) }));
  }

  /** The last chord played or the awaited one, which is expected its written distance after the last. */
  private nearestChord(clockMs: number): Entry<Chord> | undefined {
    const { awaited, lastPlayed, transport } = this;
    if (!awaited || !lastPlayed) return awaited ?? lastPlayed;
    const gapMs = (awaited.atMs - lastPlayed.atMs) / transport.rate;
    return this.struckAt.size === 0 && clockMs - lastPlayed.clockMs < gapMs / 2 ? lastPlayed : awaited;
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

  /** Whether the hand has less than a bar's rest before this chord, so that jumping to it skips little. */
  private comesNext({ atMs }: Entry<Chord>): boolean {
    const { timeline, positionMs } = this.transport;
    const { beatMs, perBar } = pulseOn(timeline, positionMs);
    const isOwn = notesAt(timeline, Math.max(positionMs, atMs - beatMs * perBar)).some((note) =>
      plays(this.context.settings.hands, note),
    );
    return atMs - positionMs < beatMs * perBar || isOwn;
  }

  /** A player who rushes gets ever further ahead, so "too early" is also measured from their own last chord. */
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

  private goOnFrom(chord: Entry<Chord>, clockMs: number): void {
    const { transport, holding, heldForABeat } = this;
    const { metronome, settings } = this.context;
    // The music jumps to a player who is well ahead of it, or who cuts a count-in short.
    const catchesUp = this.heldMs < -EARLY_MS;
    this.cursor.advance();
    this.awaitNext();

    const countsIn = heldForABeat && settings.metronome && this.awaited !== undefined;
    this.lastPlayed = { ...chord, clockMs, countsIn };
    const countIn = countsIn ? oneBarCountIn(pulseOn(transport.timeline, chord.atMs), chord.atMs) : NO_COUNT_IN;
    if (holding || catchesUp) transport.resume(chord.atMs, countIn.lengthMs);
    if (countsIn || catchesUp) metronome.start(chord.atMs, countIn);
  }

  private awaitNext(): void {
    this.struckAt.clear();
    this.transport.holdAtMs = this.awaited?.atMs ?? Infinity;
  }
}
