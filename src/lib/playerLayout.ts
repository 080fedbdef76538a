/** Shares the screen out in the Player. Known heights let the page be drawn on the first frame, with no measuring. */
import { TOUCH } from '../constants/theme';
import { clamp } from './numbers';
import { isSideways, type Size } from './reading/format';

export const BAR_HEIGHT = { header: 48, position: TOUCH, controls: 56, keyboardTools: TOUCH };

export interface Parts {
  keyboard: boolean;
  twoRowsOfKeys?: boolean;
  fallingNotes?: boolean;
}

/** Shares of the screen's height, and their limits in points. */
const HEIGHTS = {
  upright: { keys: [0.15, 84, 190], twoRows: [0.2, 120, 190], lane: [0.13, 56, 150] },
  sideways: { keys: [0.23, 76, 170], twoRows: [0.23, 76, 170], lane: [0.13, 40, 110] },
} as const;

export function playerLayout(screen: Size, { keyboard, twoRowsOfKeys, fallingNotes }: Parts) {
  const sideways = isSideways(screen);
  const { keys, twoRows, lane } = HEIGHTS[sideways ? 'sideways' : 'upright'];
  const heightOf = ([share, least, most]: readonly [number, number, number]) =>
    keyboard ? Math.round(clamp(screen.height * share, least, most)) : 0;
  const keysHeight = heightOf(twoRowsOfKeys ? twoRows : keys);
  const laneHeight = fallingNotes ? heightOf(lane) : 0;
  /** Otherwise the position shares the bar with the choice of hands. */
  const hasPositionBar = keyboard && !sideways;

  const { header, position, controls, keyboardTools } = BAR_HEIGHT;
  const barsHeight = header + keyboardTools + (sideways ? 0 : controls) + (hasPositionBar ? position : 0);
  const height = Math.max(1, screen.height - barsHeight - keysHeight - laneHeight);
  return { sideways, hasPositionBar, keysHeight, laneHeight, score: { width: screen.width, height } };
}
