import { LEAST_HELD_MS, LOOKAHEAD_MS, STALE_MS, START_DELAY_MS } from '../../constants/playback';
import type { AudioOutput } from '../audio/output';
import { clamp } from '../numbers';
import { Cursor, type Entry } from '../timeline/cursor';
import type { PlayedNote } from '../timeline/playedNotes';
import { bendOf, Playhead } from './playhead';
import type { Place } from '../timeline/route';
import { Strokes } from './strokes';
import { inLap, notesAt, stepAt, type Timeline } from '../timeline/timeline';

/** Moves through a timeline on the audio clock and schedules its notes a little ahead. */
export class Transport {
  /** The music holds here: nothing from this position on is scheduled. */
  holdAtMs = Infinity;
  /** How long after its time on the clock a sound is heard. */
  delayMs = 0;
  /** Where the music was last moved to, which is the position while stopped or counting in. */
  fromMs = 0;

  private readonly playhead = new Playhead();
  private readonly strokes: Strokes;
  /** Absent while stopped. */
  private cursor?: Cursor<PlayedNote>;
  private hasCountIn = false;
  /** Set when playback starts mid-note; cleared once the notes held across this position are struck. */
  private joinedAtMs?: number;
  private volumeOf: (note: PlayedNote) => number = () => 1;

  constructor(
    private readonly output: AudioOutput,
    public timeline: Timeline,
  ) {
    this.strokes = new Strokes(output);
  }

  get running(): boolean {
    return this.cursor !== undefined;
  }

  /** The position that is being heard. */
  get positionMs(): number {
    return this.running ? this.positionAt(this.output.now() - this.delayMs) : this.fromMs;
  }

  get countingIn(): boolean {
    return this.running && this.hasCountIn && this.msUntil(this.fromMs) > 1;
  }

  get ended(): boolean {
    return this.running && !this.timeline.cyclic && this.positionMs >= this.timeline.durationMs;
  }

  /** Sound up to this position is due to be scheduled. */
  get horizonMs(): number {
    return Math.min(this.holdAtMs, this.playhead.positionAt(this.output.now() + LOOKAHEAD_MS));
  }

  get rate(): number {
    return this.playhead.rate;
  }

  clockAt(positionMs: number): number {
    return this.playhead.clockAt(positionMs);
  }

  /** Clock time until a position is heard; negative once it is overdue. */
  msUntil(positionMs: number): number {
    return this.clockAt(positionMs) + this.delayMs - this.output.now();
  }

  /** Stops, silences and moves. */
  stopAt({ timeline, positionMs }: Place): void {
    this.silence();
    this.cursor = undefined;
    this.holdAtMs = Infinity;
    this.timeline = timeline;
    this.fromMs = inLap(timeline, positionMs);
  }

  /** Runs from where it stands, after `leadMs` of count-in and any grace notes that precede the measure. */
  start(leadMs = 0): void {
    const { timeline, fromMs } = this;
    const step = stepAt(timeline, fromMs);
    const graces = timeline.notes.filter(
      (note) => fromMs === step.startMs && note.step === step.index && note.atMs < fromMs,
    );
    this.cursor = new Cursor(timeline, timeline.notes, fromMs, graces);
    this.joinedAtMs = fromMs;
    this.hasCountIn = leadMs > 0;
    this.anchor(this.output.now() + START_DELAY_MS, Math.min(fromMs - leadMs, graces[0]?.atMs ?? fromMs));
  }

  /** Sounds the notes at a held position now, and goes on from there after `leadMs` of count-in. */
  resume(positionMs: number, leadMs = 0): void {
    const now = this.output.now();
    // A jump forward leaves behind what has not begun, and what would have ended by then.
    this.strokes.release((stroke) => stroke.startMs > now || stroke.untilMs <= positionMs);
    this.fromMs = positionMs;
    this.hasCountIn = leadMs > 0;
    this.cursor = new Cursor(this.timeline, this.timeline.notes, positionMs);
    this.anchor(now, positionMs);
    if (this.joinedAtMs !== undefined) this.joinedAtMs = positionMs;
    this.strikeWhile((atMs) => atMs <= positionMs);
    // Notes that reach past the next hold are its accompaniment, so they last through the count-in.
    for (const stroke of this.strokes.all) if (stroke.untilMs > this.holdAtMs) stroke.endMs += leadMs / this.rate;
    this.anchor(now, positionMs - leadMs);
  }

  /** Goes on without a break from the same moment of another timeline. Returns where scheduling goes on from. */
  carryOn({ timeline, positionMs }: Place): number {
    const now = this.output.now();
    const unheardMs = this.playhead.positionAt(now) - this.positionMs;
    this.timeline = timeline;
    this.fromMs = positionMs;
    this.hasCountIn = false;
    this.anchor(now, positionMs + unheardMs);
    for (const stroke of this.strokes.all) stroke.carriedOver = true;
    return this.reschedule();
  }

  /** The new tempo begins where scheduling has reached, or at a position not yet scheduled, so nothing jumps. */
  setRate(rate: number, fromPositionMs?: number): void {
    const now = this.output.now();
    const wantedMs = fromPositionMs === undefined ? now + LOOKAHEAD_MS : this.clockAt(fromPositionMs);
    const changeMs = Math.max(now, wantedMs, this.playhead.rateSinceMs);
    for (const stroke of this.strokes.all) {
      if (stroke.endMs > changeMs) stroke.endMs = changeMs + ((stroke.endMs - changeMs) * this.rate) / rate;
    }
    this.playhead.changeRate(rate, changeMs, now - this.delayMs);
  }

  /** From 0 to 1. Notes that fall silent end at once, and those that become audible join in. */
  setVolumes(volumeOf: (note: PlayedNote) => number): void {
    const before = this.volumeOf;
    this.volumeOf = volumeOf;
    this.strokes.release(({ note }) => volumeOf(note) === 0);
    if (this.running && this.timeline.notes.some((note) => before(note) === 0 && volumeOf(note) > 0)) this.reschedule();
  }

  silence(): void {
    this.strokes.release(() => true);
  }

  /** Schedules the starts and ends that are within the look-ahead. */
  pump(): void {
    const { horizonMs, holdAtMs } = this;
    this.strikeWhile((atMs) => atMs <= horizonMs && atMs < holdAtMs);
    this.strokes.pump();
  }

  private positionAt(clockMs: number): number {
    return clamp(this.playhead.positionAt(clockMs), this.fromMs, this.holdAtMs);
  }

  private anchor(clockMs: number, positionMs: number): void {
    this.playhead.anchor(clockMs, positionMs, bendOf(this.timeline, this.fromMs));
  }

  private reschedule(): number {
    const now = this.output.now();
    const positionMs = this.positionAt(now);
    this.strokes.release((stroke) => stroke.startMs > now);
    this.cursor = new Cursor(this.timeline, this.timeline.notes, positionMs);
    return (this.joinedAtMs = positionMs);
  }

  private strikeWhile(passes: (atMs: number) => boolean): void {
    const { timeline, joinedAtMs } = this;
    if (joinedAtMs !== undefined && passes(joinedAtMs)) {
      const ms = inLap(timeline, joinedAtMs);
      this.joinedAtMs = undefined;
      for (const item of notesAt(timeline, joinedAtMs)) {
        const isHeld = item.atMs < ms && Math.min(item.endMs, item.soundEndMs) - ms >= LEAST_HELD_MS;
        if (isHeld) this.strike({ item, atMs: joinedAtMs }, ms - item.atMs);
      }
    }
    this.cursor?.take(passes, (entry) => this.strike(entry));
  }

  /** `goneMs` is how much of the note has passed by `atMs`. */
  private strike({ item: note, atMs }: Entry<PlayedNote>, goneMs = 0): void {
    const now = this.output.now();
    const volume = this.volumeOf(note);
    if (volume === 0 || this.msUntil(atMs) < -STALE_MS) return;
    const startMs = Math.max(now, this.clockAt(atMs));
    const untilMs = atMs + note.soundEndMs - note.atMs - goneMs;
    const stroke = { note, startMs, untilMs, endMs: Math.max(startMs, this.clockAt(untilMs)) };
    if (goneMs > 0) this.strokes.sustain(stroke, volume);
    else this.strokes.strike(stroke, volume);
  }
}
