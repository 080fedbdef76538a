/** Between the platforms' own limits for a double tap: 300 ms on Android, 500 ms for a mouse. */
const WITHIN_MS = 400;
/** In points. A control is at least 44 wide, so a tap on the middle of the next one is never this near. */
const WITHIN_DISTANCE = 30;

export interface Tap {
  x: number;
  y: number;
  atMs: number;
}

/**
 * Tells the second half of a double tap by its place and time, and not by its control: the first half may have removed
 * a row, or opened or closed a sheet, so that another control is under the finger.
 */
export class DoubleTapGuard {
  private first?: Tap;

  /** `once` is for a tap that must not be followed by another in the same place. */
  accepts(tap: Tap, once: boolean): boolean {
    const { first } = this;
    const isSoon = first && Math.abs(tap.atMs - first.atMs) < WITHIN_MS;
    if (isSoon && Math.hypot(tap.x - first.x, tap.y - first.y) < WITHIN_DISTANCE) return false;
    this.first = once ? tap : undefined;
    return true;
  }
}
