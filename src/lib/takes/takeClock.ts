import { clamp, firstIndex } from '../numbers';

/** Maps the Player's clock to a take's own time, which leaves long silences out or counts recorded sound. */
export class TakeClock {
  private readonly anchors: { clockMs: number; takeMs: number }[] = [];

  /** From this moment on, the two clocks run together. */
  anchor(clockMs: number, takeMs: number): void {
    if (clockMs > (this.anchors.at(-1)?.clockMs ?? -Infinity)) this.anchors.push({ clockMs, takeMs });
  }

  at(clockMs: number): number {
    const next = firstIndex(this.anchors, (anchor) => anchor.clockMs > clockMs);
    const from = this.anchors[next - 1];
    return from
      ? Math.round(clamp(from.takeMs + clockMs - from.clockMs, 0, this.anchors[next]?.takeMs ?? Infinity))
      : 0;
  }
}
