interface Leg {
  clockMs: number;
  positionMs: number;
  rate: number;
}

/** Converts between the audio clock and a position in the music. Each tempo change starts a new straight leg. */
export class Playhead {
  private legs: Leg[] = [];
  private latest: Leg = { clockMs: 0, positionMs: 0, rate: 1 };

  get rate(): number {
    return this.latest.rate;
  }

  anchor(clockMs: number, positionMs: number): void {
    this.legs = [];
    this.latest = { clockMs, positionMs, rate: this.rate };
  }

  /** Changes speed from `clockMs` on, and forgets the legs that ended before `nowMs`. */
  changeRate(rate: number, clockMs: number, nowMs: number): void {
    const next = { clockMs, positionMs: this.positionAt(clockMs), rate };
    const legs = [...this.legs, this.latest];
    this.legs = legs.filter((_, index) => (legs[index + 1] ?? next).clockMs > nowMs);
    this.latest = next;
  }

  positionAt(clockMs: number): number {
    const leg = this.legWhere((other) => other.clockMs <= clockMs);
    return leg.positionMs + (clockMs - leg.clockMs) * leg.rate;
  }

  clockAt(positionMs: number): number {
    const leg = this.legWhere((other) => other.positionMs <= positionMs);
    return leg.clockMs + (positionMs - leg.positionMs) / leg.rate;
  }

  private legWhere(begun: (leg: Leg) => boolean): Leg {
    if (begun(this.latest)) return this.latest;
    return this.legs.filter(begun).at(-1) ?? this.legs[0] ?? this.latest;
  }
}
