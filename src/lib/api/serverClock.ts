import { Emitter } from '../emitter';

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
  private hasAnswered = false;
  private readonly events = new Emitter<{ set: number }>();

  readonly now = (): number => Date.now() + (this.wasSetBack() ? 0 : this.offset);

  /** Whether the server has given its time since the launch, and the device's clock has not been set back since. */
  get isConfirmed(): boolean {
    return this.hasAnswered && !this.wasSetBack();
  }

  get offset(): number {
    return this.reading?.offset ?? 0;
  }

  /** Takes the time of an answer that has just come. */
  set(serverTime: number): void {
    const measured = serverTime - Date.now();
    // Kept while it is near enough, so that the time does not jitter from answer to answer.
    const offset = [0, this.offset].find((known) => Math.abs(measured - known) < TOLERANCE_MS) ?? measured;
    this.reading = { checkedAt: serverTime, offset };
    this.hasAnswered = true;
    this.events.emit('set', serverTime);
  }

  /** Tells the time of each answer. Returns a way to stop. */
  onSet(listener: (serverTime: number) => void): () => void {
    return this.events.on('set', listener);
  }

  /** Takes what an earlier launch learnt, until the server answers. */
  restore(reading: ClockReading): void {
    this.reading ??= reading;
  }

  /** A time before the last answer means that the offset is out of date. */
  private wasSetBack(): boolean {
    return Date.now() + this.offset < (this.reading?.checkedAt ?? 0) - TOLERANCE_MS;
  }
}
