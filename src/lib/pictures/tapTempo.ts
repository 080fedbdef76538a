import { CLICK_BPM } from '../../constants/pictures';

const TAPS_AVERAGED = 6;

/** Works out a tempo from taps. A pause longer than the slowest beat starts afresh. */
export class TapTempo {
  private taps: number[] = [];

  /** Beats a minute, from the second tap on. */
  tap(atMs: number): number | undefined {
    const goesOn = atMs - (this.taps.at(-1) ?? -Infinity) <= 60_000 / CLICK_BPM.min;
    this.taps = [...(goesOn ? this.taps : []), atMs].slice(-TAPS_AVERAGED);
    const spanMs = atMs - (this.taps[0] ?? atMs);
    return spanMs > 0 ? (60_000 * (this.taps.length - 1)) / spanMs : undefined;
  }
}
