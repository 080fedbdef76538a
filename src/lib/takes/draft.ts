import { TOUCH_VELOCITY } from '../../constants/piano';
import { LEAD_IN_MS, LEAST_KEYS, LONGEST_REST_MS, PEDAL } from '../../constants/takes';
import { clamp } from '../numbers';
import type { Played } from '../playback/intake';
import type { Result } from '../practice/scorecard';
import { lengthMs, PcmWriter } from './pcm';
import { countsOf, reviewOf } from './review';
import type { Part, Position, Review, Take } from './take';
import { TakeClock } from './takeClock';
import type { Additions, TakeStore } from './takeStore';

const nothing = (): Additions => ({ parts: new Map(), sound: new Map() });

/** A take that is being made. It is given times on the Player's clock. */
export class Draft {
  private readonly clock = new TakeClock();
  private readonly held = new Set<number>();
  private unsaved = nothing();
  private part: Part = { events: [], positions: [] };
  private partCount = 0;
  private last: { clockMs: number; eventMs: number; position?: Position };
  /** A recording may span several tries. */
  private readonly reviews: Review[] = [];
  private tryIndex = 0;
  private hasEnded = false;
  private writer?: PcmWriter;
  /** The least that the sound has lagged behind the clock in this part, which leaves a busy thread's delays out. */
  private lagMs = Infinity;

  /** What was judged before `judgedFromMs` belongs to an earlier take of the same try. */
  constructor(
    readonly take: Take,
    startMs: number,
    private readonly judgedFromMs: number,
  ) {
    this.last = { clockMs: startMs, eventMs: 0 };
    this.clock.anchor(startMs - LEAD_IN_MS, 0);
  }

  get isWorthKeeping(): boolean {
    const { keys, sound } = this.take;
    return sound !== undefined || keys >= (this.hasEnded ? 1 : LEAST_KEYS);
  }

  get recordedMs(): number {
    return this.writer ? lengthMs(this.writer.sound) : 0;
  }

  get isFull(): boolean {
    return this.writer?.isFull ?? false;
  }

  play(played: Played): void {
    const [midi, down, velocity = TOUCH_VELOCITY] =
      'pedal' in played ? [PEDAL, played.pedal, 127] : [played.midi, played.down, played.velocity];
    if (down) this.held.add(midi);
    else if (!this.held.delete(midi)) return;
    if (down && midi !== PEDAL) Object.assign(this.take, { keys: this.take.keys + 1, counts: undefined });
    this.last.eventMs = Math.max(this.last.eventMs, this.stamp(played.atMs));
    this.part.events.push([this.last.eventMs, midi, down ? clamp(Math.round(velocity), 1, 127) : 0]);
  }

  moveTo(measure: number, beat: number, clockMs: number): void {
    const [lastMs = 0, lastMeasure, lastBeat] = this.last.position ?? [];
    if (measure === lastMeasure && beat === lastBeat) return;
    this.last.position = [Math.max(lastMs, this.stamp(clockMs)), measure, beat];
    this.part.positions.push(this.last.position);
  }

  /** `endMs` is when the last of these samples arrived. */
  hear(samples: Float32Array, sampleRate: number, endMs: number): void {
    const isFirst = !this.writer;
    this.writer ??= new PcmWriter(sampleRate, (index, bytes) => this.addSound(index, bytes));
    this.lagMs = Math.min(this.lagMs, endMs - this.recordedMs - (1000 * samples.length) / sampleRate);
    if (isFirst) this.clock.anchor(this.lagMs, 0);
    this.writer.add(samples);
  }

  endSound(): void {
    this.writer?.end();
  }

  nextTry(): void {
    this.tryIndex = this.reviews.length;
  }

  judge(result: Result): void {
    const timeOf = (clockMs: number) => (clockMs < this.judgedFromMs ? undefined : this.clock.at(clockMs));
    this.reviews[this.tryIndex] = reviewOf(result, timeOf);
    const notes = this.reviews.flatMap((review) => review.notes);
    this.unsaved.review = { notes, measures: this.reviews.flatMap((review) => review.measures) };
    this.hasEnded ||= result.ended;
    Object.assign(this.take, { counts: countsOf(notes), source: result.source, hands: result.hands });
  }

  /** What fails to be saved is tried again by the next call. */
  async save(store: TakeStore): Promise<void> {
    if (!this.isWorthKeeping) return;
    const { part, unsaved } = this;
    if (part.events.length + part.positions.length > 0) unsaved.parts.set(this.partCount++, part);
    if (unsaved.parts.size + unsaved.sound.size === 0 && !unsaved.review) return;
    [this.part, this.unsaved] = [{ events: [], positions: [] }, nothing()];
    try {
      await store.save({ ...this.take }, unsaved);
    } catch (error) {
      this.unsaved = {
        parts: new Map([...unsaved.parts, ...this.unsaved.parts]),
        sound: new Map([...unsaved.sound, ...this.unsaved.sound]),
        review: this.unsaved.review ?? unsaved.review,
      };
      throw error;
    }
  }

  private addSound(index: number, bytes: Uint8Array): void {
    const sound = { ...(this.writer as PcmWriter).sound };
    const durationMs = Math.round(lengthMs(sound));
    this.unsaved.sound.set(index, bytes);
    Object.assign(this.take, { sound, durationMs });
    // The microphone's clock drifts from the Player's, and sound may be lost.
    if (this.lagMs < Infinity) this.clock.anchor(this.lagMs + durationMs, durationMs);
    this.lagMs = Infinity;
  }

  /** The take's time for something that has just happened. */
  private stamp(clockMs: number): number {
    const { clock, last, take } = this;
    if (this.writer) return clock.at(clockMs);
    if (clockMs - last.clockMs > LONGEST_REST_MS) clock.anchor(clockMs, clock.at(last.clockMs) + LONGEST_REST_MS);
    last.clockMs = Math.max(last.clockMs, clockMs);
    take.durationMs = clock.at(last.clockMs);
    return clock.at(clockMs);
  }
}
