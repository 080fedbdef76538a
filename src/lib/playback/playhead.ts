import { toFreeMs, toStrictMs } from '../score/expression';
import type { Timeline } from '../timeline/timeline';

/** Converts between a position in strict time and the time that rubato takes to reach it at 100% tempo. */
export interface Bend {
  toFree(positionMs: number): number;
  toStrict(freeMs: number): number;
}

const UNBENT: Bend = { toFree: (ms) => ms, toStrict: (ms) => ms };

/** A timeline's rubato, lap after lap. Time before `fromMs` stays strict, so that a count-in is even. */
export function bendOf({ rubato, cyclic, durationMs }: Timeline, fromMs: number): Bend {
  if (rubato.length === 0) return UNBENT;
  const freeLapMs = toFreeMs(rubato, durationMs);
  function across(convert: typeof toFreeMs, ms: number, lapMs: number, convertedLapMs: number) {
    const laps = cyclic ? Math.floor(ms / lapMs) : 0;
    return laps * convertedLapMs + convert(rubato, ms - laps * lapMs);
  }
  const freeFromMs = across(toFreeMs, fromMs, durationMs, freeLapMs);
  return {
    toFree: (ms) => (ms <= fromMs ? ms - fromMs + freeFromMs : across(toFreeMs, ms, durationMs, freeLapMs)),
    toStrict: (ms) => (ms <= freeFromMs ? ms - freeFromMs + fromMs : across(toStrictMs, ms, freeLapMs, durationMs)),
  };
}

interface Segment {
  clockMs: number;
  freeMs: number;
  rate: number;
}

/** Converts between the audio clock and a position in the music. Each tempo change starts a new linear segment. */
export class Playhead {
  private segments: Segment[] = [];
  private latest: Segment = { clockMs: 0, freeMs: 0, rate: 1 };
  private bend = UNBENT;

  get rate(): number {
    return this.latest.rate;
  }

  /** When the latest speed sets in. */
  get rateSinceMs(): number {
    return this.segments.length > 0 ? this.latest.clockMs : -Infinity;
  }

  anchor(clockMs: number, positionMs: number, bend: Bend): void {
    this.segments = [];
    this.bend = bend;
    this.latest = { clockMs, freeMs: bend.toFree(positionMs), rate: this.rate };
  }

  /** Changes speed from `clockMs` on, and forgets the segments that ended before `oldestMs`. */
  changeRate(rate: number, clockMs: number, oldestMs: number): void {
    const next = { clockMs, freeMs: this.freeAt(clockMs), rate };
    const segments = [...this.segments, this.latest];
    this.segments = segments.filter((_, index) => (segments[index + 1] ?? next).clockMs >= oldestMs);
    this.latest = next;
  }

  positionAt(clockMs: number): number {
    return this.bend.toStrict(this.freeAt(clockMs));
  }

  clockAt(positionMs: number): number {
    const freeMs = this.bend.toFree(positionMs);
    const segment = this.segmentWhere((other) => other.freeMs <= freeMs);
    return segment.clockMs + (freeMs - segment.freeMs) / segment.rate;
  }

  private freeAt(clockMs: number): number {
    const segment = this.segmentWhere((other) => other.clockMs <= clockMs);
    return segment.freeMs + (clockMs - segment.clockMs) * segment.rate;
  }

  private segmentWhere(begun: (segment: Segment) => boolean): Segment {
    if (begun(this.latest)) return this.latest;
    return this.segments.filter(begun).at(-1) ?? this.segments[0] ?? this.latest;
  }
}
