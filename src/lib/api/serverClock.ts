/** A `Date` header has whole seconds and takes time to arrive, so a smaller difference says nothing. */
const TOLERANCE_MS = 60_000;

export interface ClockReading {
  /** The server's time at its last answer. */
  checkedAt: number;
  /** How far the server's clock was then ahead of the device's. */
  offset: number;
}

/** The time by the server's clock, for a device whose own is set wrong. */
export class ServerClock {
  private reading?: ClockReading;

  readonly now = (): number => {
    const { checkedAt = 0, offset = 0 } = this.reading ?? {};
    const corrected = Date.now() + offset;
    // A time before the last answer means that the device's clock was set back since, and the offset is out of date.
    return corrected < checkedAt - TOLERANCE_MS ? Date.now() : corrected;
  };

  get offset(): number {
    return this.reading?.offset ?? 0;
  }

  /** Takes the time of an answer that has just come. */
  set(serverTime: number): void {
    const measured = serverTime - Date.now();
    // Kept while it is near enough, so that the time does not jitter from answer to answer.
    const offset = [0, this.offset].find((known) => Math.abs(measured - known) < TOLERANCE_MS) ?? measured;
    this.reading = { checkedAt: serverTime, offset };
  }

  /** Takes what an earlier launch learnt, until the server answers. */
  restore(reading: ClockReading): void {
    this.reading ??= reading;
  }
}
