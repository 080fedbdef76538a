import { LOOKAHEAD_MS, STALE_MS, START_DELAY_MS } from '../../constants/playback';
import type { AudioOutput, Voice } from '../audio/output';
import type { Pulse } from '../timeline/beats';

/** A metronome that keeps its own time, like one on the piano's lid. It has no accent, as the pianist picks the downbeat. */
export class SteadyClick {
  private nextMs = -Infinity;
  private last?: Voice;

  constructor(private readonly output: AudioOutput) {}

  pump({ beatMs }: Pulse, rate: number, volume: number): void {
    const now = this.output.now();
    if (this.nextMs < now - STALE_MS) this.nextMs = now + START_DELAY_MS;
    for (; this.nextMs <= now + LOOKAHEAD_MS; this.nextMs += beatMs / rate) {
      this.last = this.output.tick(false, volume, Math.max(now, this.nextMs));
    }
  }

  stop(): void {
    this.last?.release(this.output.now());
    this.last = undefined;
    this.nextMs = -Infinity;
  }
}
