/** Shares the screen out in the Player. Fixed heights let the page be drawn on the first frame, with no measuring. */
import { TOUCH } from '../constants/theme';
import { clamp } from './numbers';
import type { Size } from './score/frames';

export const BAR_HEIGHT = { header: 48, position: TOUCH, controls: 56, keyboardTools: TOUCH };

/** Narrower than this, the controls do not fit beside the title. */
const LEAST_SIDEWAYS_WIDTH = 540;

export function playerLayout({ width, height }: Size) {
  const sideways = width > height && width >= LEAST_SIDEWAYS_WIDTH;
  const keysHeight = Math.round(clamp(height * (sideways ? 0.24 : 0.15), 84, 190));
  const { header, position, controls, keyboardTools } = BAR_HEIGHT;
  const barsHeight = header + keyboardTools + (sideways ? 0 : position + controls);
  return { sideways, keysHeight, score: { width, height: Math.max(1, height - barsHeight - keysHeight) } };
}
