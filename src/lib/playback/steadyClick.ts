import { LOOKAHEAD_MS, STALE_MS, START_DELAY_MS } from '../../constants/playback';
import type { AudioOutput, Voice } from '../audio/output';
import type { Pulse } from '../timeline/beats';

/** A metronome that keeps its own time, like one on the piano's lid. Unless it is given a bar, it accents nothing. */
export class SteadyClick {
  private nextMs = -Infinity;
  private beat = 0;
  private last?: Voice;

  constructor(private readonly output: AudioOutput) {}

  pump({ beatMs }: Pick<Pulse, 'beatMs'>, rate: number, volume: number, beatsInBar = 1): void {
    const now = this.output.now();
    if (this.nextMs < now - STALE_MS) this.nextMs = now + START_DELAY_MS;
    for (; this.nextMs <= now + LOOKAHEAD_MS; this.nextMs += beatMs / rate) {
      this.last = this.output.tick(beatsInBar > 1 && this.beat === 0, volume, Math.max(now, this.nextMs));
      this.beat = (this.beat + 1) % beatsInBar;
    }
  }

  stop(): void {
    this.last?.release(this.output.now());
    this.last = undefined;
    this.beat = 0;
    this.nextMs = -Infinity;
  }
}
