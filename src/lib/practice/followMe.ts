import { FOLLOW_ME, HEARD_KEY, RESTART_INTERVAL_MS } from '../../constants/playback';
import type { Certainty, Position, Strike } from '../following/follower';
import { inRange } from '../timeline/chords';
import { Cursor } from '../timeline/cursor';
import type { Loop } from '../timeline/passes';
import type { PlayedNote } from '../timeline/playedNotes';
import { pulseOn, stepAfter, stepAt } from '../timeline/timeline';
import { Hindsight } from './hindsight';
import { NO_CUE, type Cue, type Key, type Mode, type ModeContext } from './mode';
import { Tracker } from './tracker';
import type { Tally } from './verdict';

/**
 * The pianist plays, and nothing waits. The transport runs from each of their chords at their pace, and holds just
 * short of their next: so it moves the picture through long notes and rests, and plays the other hand.
 */
export class FollowMe implements Mode {
  private readonly tracker: Tracker;
  private readonly hindsight: Hindsight;
  /** The place that the transport last ran from, and when. Undefined until the pianist has played. */
  private joined?: { positionMs: number; clockMs: number };
  /** When the music was last started or moved, or a key was played. */
  private activeAtMs = 0;

  constructor(private readonly context: ModeContext) {
    this.tracker = new Tracker(context);
    this.hindsight = new Hindsight(context, this.tracker);
  }

  get positionMs(): number {
    return this.context.transport.positionMs;
  }

  /** A chord that has been played is not expected again. */
  get resumeMs(): number {
    return Math.max(this.positionMs, this.joined ? this.joined.positionMs + 1 : 0);
  }

  get ended(): boolean {
    const { chords, clock, transport } = this.context;
    if (chords.length === 0) return transport.ended;
    const hasFinished = this.isPastPreview(clock.now()) || this.tracker.follower.hasFinished(clock.now());
    return this.joined !== undefined && this.heldMs >= 0 && hasFinished;
  }

  get isIdle(): boolean {
    const { clock, transport } = this.context;
    return clock.now() - this.activeAtMs > FOLLOW_ME.idleMs && (!transport.running || this.heldMs >= 0);
  }

  get pending(): Tally {
    return this.hindsight.pending;
  }

  get cue(): Cue {
    const dueNotes = [...(this.nextChord()?.item.keys.values() ?? [])];
    return { ...NO_CUE, dueNotes, certainty: this.certainty };
  }

  expectedKeys(): readonly number[] {
    return this.tracker.follower.expectedKeys();
  }

  /** Notes that the user's instrument lacks play by themselves. */
  sounds(note: PlayedNote): boolean {
    return !inRange(this.context.settings.keyRange, note);
  }

  settle(): void {
    this.hindsight.settle();
  }

  reset(): void {
    this.tracker.reset();
    this.joined = undefined;
    this.activeAtMs = this.context.clock.now();
  }

  /** Any key starts it, but no doubtful sound. */
  startsOn({ probability = 1 }: Key): boolean {
    return probability >= HEARD_KEY.starts;
  }

  start(): void {
    this.activeAtMs = this.context.clock.now();
  }

  pump(): void {
    const { context, heldMs } = this;
    const { transport } = context;
    if (!transport.running) this.leadIn();
    context.schedule();
    context.clickSteadily();
    if (heldMs > pulseOn(transport.timeline, this.positionMs).beatMs / transport.rate) transport.silence();
    this.hindsight.pump();
  }

  press({ midi, atMs }: Strike): void {
    this.hear({ midi, atMs });
  }

  hear({ midi, atMs, probability }: Strike): void {
    if (this.isPastPreview(atMs)) return;
    const position = this.tracker.follower.play(midi, atMs, probability);
    this.activeAtMs = atMs;
    if (position.playedAtMs !== undefined && (position.certainty === 'sure' || this.leadsOn(position))) {
      this.join(position);
    }
  }

  turnTo(measures: Loop): void {
    const { follower } = this.tracker;
    const before = follower.position;
    follower.turnTo(measures);
    const { playedAtMs, positionMs } = follower.position;
    if (follower.position === before || playedAtMs !== undefined) return;
    this.joined = undefined;
    this.context.transport.stopAt({ timeline: follower.timeline, positionMs });
  }

  private get certainty(): Certainty {
    return this.tracker.follower.position.certainty;
  }

  /** Whoever knows the piece plays on after its preview's last chord, which must neither count nor keep it from ending. */
  private isPastPreview(clockMs: number): boolean {
    const { nextMs, playedAtMs = Infinity, certainty } = this.tracker.follower.position;
    const isAtEnd = this.context.isPreview && nextMs === undefined && certainty === 'sure';
    return isAtEnd && clockMs - playedAtMs > FOLLOW_ME.chordMs;
  }

  /** For how long the transport has been at its hold; negative until then. */
  private get heldMs(): number {
    const { transport } = this.context;
    return transport.running ? -transport.msUntil(transport.holdAtMs) : -Infinity;
  }

  private nextChord() {
    const { chords, transport } = this.context;
    return new Cursor(transport.timeline, chords, this.resumeMs).peek();
  }

  /** Where the chosen hand comes in later, the other hand plays up to its entry. */
  private leadIn(): void {
    const { clock, settings, chords } = this.context;
    const entryMs = this.nextChord()?.atMs ?? Infinity;
    const hasWaited = clock.now() - this.activeAtMs >= RESTART_INTERVAL_MS;
    const isAlone = settings.hands === 'both' && chords.length > 0;
    if (isAlone || !hasWaited || this.certainty !== 'sure' || entryMs <= this.positionMs + 1) return;
    this.run(this.positionMs, entryMs, settings.tempoPct / 100);
  }

  /** In doubt, the position may only go on within its measure or into the next. */
  private leadsOn({ step, certainty }: Position): boolean {
    const { timeline } = this.context.transport;
    const shown = stepAt(timeline, this.positionMs);
    return certainty === 'doubt' && (step === shown.index || step === stepAfter(timeline, shown).index);
  }

  private join({ positionMs, nextMs = Infinity, tempo }: Position): void {
    const { joined } = this;
    const { clock, transport } = this.context;
    const clockMs = clock.now();
    // Running again from a place that it has just covered would sound the other hand's notes twice.
    if (joined && positionMs < transport.holdAtMs) {
      const backMs = joined.positionMs - positionMs;
      if (backMs <= 0) return this.holdBefore(Math.max(nextMs, this.positionMs + 1));
      if (backMs < FOLLOW_ME.waverMs && clockMs - joined.clockMs < FOLLOW_ME.waverMs) return;
    }
    this.joined = { positionMs, clockMs };
    this.run(positionMs, nextMs, tempo);
  }

  private run(fromMs: number, nextMs: number, rate: number): void {
    const { transport } = this.context;
    this.holdBefore(nextMs);
    transport.setRate(rate);
    transport.resume(fromMs, 0);
  }

  private holdBefore(nextMs: number): void {
    const { transport } = this.context;
    const { cyclic, durationMs } = transport.timeline;
    transport.holdAtMs = Math.min(nextMs - 0.5, cyclic ? Infinity : durationMs);
  }
}
