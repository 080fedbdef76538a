import type { Place } from '../timeline/route';

const lapsIn = ({ timeline, positionMs }: Place) =>
  timeline.cyclic ? Math.floor(positionMs / timeline.durationMs) : 0;

/** Numbers each time through the music. The transport drops finished laps from its position when it stops. */
export class Laps {
  /** The number of the lap that begins at position 0. */
  private first = 0;
  private highest = 0;
  /** The earliest lap that has not ended. */
  private open = 0;

  at(place: Place): number {
    const lap = this.first + lapsIn(place);
    this.highest = Math.max(this.highest, lap);
    return lap;
  }

  /** The transport has stopped at this place, and the same lap goes on. */
  resumeAt(place: Place): void {
    this.first = this.at(place);
  }

  startNew(): void {
    this.first = this.open = ++this.highest;
  }

  /** Ends the open lap, if this place lies beyond it. */
  end(place: Place): { lap: number; seamMs: number } | undefined {
    if (this.at(place) <= this.open) return undefined;
    const lap = this.open++;
    return { lap, seamMs: (this.open - this.first) * place.timeline.durationMs };
  }
}
