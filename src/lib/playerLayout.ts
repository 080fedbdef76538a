/** Divides the screen between the Player's parts. Known heights let the page be drawn on the first frame. */
import { GUIDE_HEIGHT } from '../constants/keyboard';
import { TOUCH } from '../constants/theme';
import { clamp } from './numbers';
import { isSideways, type Size } from './reading/format';

export const BAR_HEIGHT = { header: 48, position: TOUCH, controls: 56, keyboardTools: TOUCH };

export interface Parts {
  keyboard: boolean;
  /** Low keys, which only show what to play. */
  guide?: boolean;
  twoRowsOfKeys?: boolean;
  /** A zoom has split one row of keys into two, which each keep its height. */
  addedRow?: boolean;
  fallingNotes?: boolean;
  /** Falling notes leave the score this much, as far as they can. */
  systemHeight?: number;
}

/** Shares of the screen's height, and their limits in points. */
const HEIGHTS = {
  oneRow: { keys: [0.15, 84, 190], lane: [0.135, 32, 150] },
  twoRows: { keys: [0.2, 120, 190], lane: [0.165, 64, 150] },
  sideways: { keys: [0.23, 76, 170], lane: [0.15, 32, 110] },
} as const;
/** Over a guide, the falling notes get the room that full keys would take. */
const GUIDE_LANE = [0.26, 32, 240] as const;

export function playerLayout(screen: Size, parts: Parts) {
  const { keyboard, guide, twoRowsOfKeys, addedRow, fallingNotes, systemHeight = 0 } = parts;
  const sideways = isSideways(screen);
  const { keys, lane } = HEIGHTS[sideways ? 'sideways' : twoRowsOfKeys ? 'twoRows' : 'oneRow'];
  const laneLimits = addedRow ? HEIGHTS.twoRows.lane : guide && !sideways ? GUIDE_LANE : lane;
  const heightOf = ([share, least, most]: readonly [number, number, number], room = Infinity) =>
    Math.round(clamp(Math.min(screen.height * share, room), least, most));
  /** Otherwise the position shares the bar with the choice of hands. */
  const hasPositionBar = keyboard && !sideways;

  const { header, position, controls, keyboardTools } = BAR_HEIGHT;
  const barsHeight = header + keyboardTools + (sideways ? 0 : controls) + (hasPositionBar ? position : 0);
  const keysHeight = !keyboard ? 0 : guide ? GUIDE_HEIGHT : heightOf(keys) * (addedRow ? 2 : 1);
  const room = screen.height - barsHeight - keysHeight;
  const laneHeight = keyboard && fallingNotes ? heightOf(laneLimits, room - systemHeight) : 0;
  const score = { width: screen.width, height: Math.max(1, room - laneHeight) };
  return { sideways, hasPositionBar, keysHeight, laneHeight, score };
}
