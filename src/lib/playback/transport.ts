import { LOOKAHEAD_MS, STALE_MS, START_DELAY_MS } from '../../constants/playback';
import type { AudioOutput, Voice } from '../audio/output';
import { clamp } from '../numbers';
import { Cursor, type Entry } from './cursor';
import type { PlayedNote } from './playedNotes';
import { Playhead } from './playhead';
import { inLap, stepAt, type Timeline } from './timeline';

interface Struck {
  note: PlayedNote;
  voice: Voice;
  /** On the clock. */
  startMs: number;
  endMs: number;
  /** The position at which it ends. */
  untilMs: number;
  released: boolean;
}

/** Moves through a timeline on the audio clock and schedules its notes a little ahead. */
export class Transport {
  /** The music holds here: nothing from this position on is scheduled. */
  holdAtMs = Infinity;

  private readonly playhead = new Playhead();
  /** Absent while stopped. */
  private cursor?: Cursor<PlayedNote>;
  /** The position while stopped or counting in. */
  private fromMs = 0;
  private struck: Struck[] = [];
  private audible: (note: PlayedNote) => boolean = () => true;

  constructor(
    private readonly output: AudioOutput,
    public timeline: Timeline,
  ) {}

  get running(): boolean {
    return this.cursor !== undefined;
  }

  get positionMs(): number {
    if (!this.running) return this.fromMs;
    return clamp(this.playhead.positionAt(this.output.now()), this.fromMs, this.holdAtMs);
  }

  get countingIn(): boolean {
    return this.running && this.msUntil(this.fromMs) > START_DELAY_MS + 1;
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

  /** Clock time until a position is due; negative once it is overdue. */
  msUntil(positionMs: number): number {
    return this.clockAt(positionMs) - this.output.now();
  }

  /** Stops, silences and moves. */
  stopAt(positionMs: number, timeline: Timeline): void {
    this.silence();
    this.cursor = undefined;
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
    this.playhead.anchor(this.output.now() + START_DELAY_MS, Math.min(fromMs - leadMs, graces[0]?.atMs ?? fromMs));
  }

  /** Sounds the notes at a held position now, and goes on from there after `leadMs` of count-in. */
  resume(positionMs: number, leadMs = 0): void {
    const now = this.output.now();
    // A jump forward leaves behind what has not begun, and what would have ended by then.
    this.release((struck) => struck.startMs > now || struck.untilMs <= positionMs);
    this.fromMs = positionMs;
    this.cursor = new Cursor(this.timeline, this.timeline.notes, positionMs);
    this.playhead.anchor(now, positionMs);
    this.cursor.take(
      (atMs) => atMs <= positionMs,
      (entry) => this.strike(entry),
    );
    // Notes that reach past the next hold are its accompaniment, so they last through the count-in.
    for (const struck of this.struck) if (struck.untilMs > this.holdAtMs) struck.endMs += leadMs / this.rate;
    this.playhead.anchor(now, positionMs - leadMs);
  }

  /** The new tempo begins where scheduling has reached, so nothing is cancelled and nothing jumps. */
  setRate(rate: number): void {
    const now = this.output.now();
    const changeMs = now + LOOKAHEAD_MS;
    for (const struck of this.struck) {
      if (struck.endMs > changeMs) struck.endMs = changeMs + ((struck.endMs - changeMs) * this.rate) / rate;
    }
    this.playhead.changeRate(rate, changeMs, now);
  }

  setAudible(audible: (note: PlayedNote) => boolean): void {
    this.audible = audible;
    this.release((struck) => !audible(struck.note));
  }

  silence(): void {
    this.release(() => true);
  }

  /** Schedules the starts and ends that have come within reach. */
  pump(): void {
    const { horizonMs, holdAtMs } = this;
    this.cursor?.take(
      (atMs) => atMs <= horizonMs && atMs < holdAtMs,
      (entry) => this.strike(entry),
    );
    const now = this.output.now();
    for (const struck of this.struck) {
      if (struck.released || struck.endMs > now + LOOKAHEAD_MS) continue;
      struck.voice.release(Math.max(now, struck.endMs));
      struck.released = true;
    }
    this.struck = this.struck.filter((struck) => struck.endMs > now);
  }

  private strike({ item: note, atMs }: Entry<PlayedNote>): void {
    const now = this.output.now();
    const dueMs = this.clockAt(atMs);
    if (!this.audible(note) || dueMs < now - STALE_MS) return;
    const startMs = Math.max(now, dueMs);
    const untilMs = atMs + note.soundEndMs - note.atMs;
    const endMs = Math.max(startMs, this.clockAt(untilMs));

    // Two voices on one key are one stroke, as long as the longer of them.
    const twin = this.struck.find((other) => other.note.midi === note.midi && other.startMs === startMs);
    if (twin) {
      twin.endMs = Math.max(twin.endMs, endMs);
      twin.untilMs = Math.max(twin.untilMs, untilMs);
      return;
    }
    const voice = this.output.note(note.midi, note.velocity, startMs);
    this.struck.push({ note, voice, startMs, endMs, untilMs, released: false });
  }

  private release(chosen: (struck: Struck) => boolean): void {
    const now = this.output.now();
    for (const { voice } of this.struck.filter(chosen)) voice.release(now);
    this.struck = this.struck.filter((struck) => !chosen(struck));
  }
}
