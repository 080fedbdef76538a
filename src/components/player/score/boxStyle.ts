import type { ViewStyle } from 'react-native';
import type { Box } from '../../../lib/score/schema';

/** Places a view over a box, in points. Edges are rounded, so that neighbours meet with no seam. */
export function boxStyle({ x, y, w, h }: Box): ViewStyle {
  const [left, top] = [Math.round(x), Math.round(y)];
  return { position: 'absolute', left, top, width: Math.round(x + w) - left, height: Math.round(y + h) - top };
}
