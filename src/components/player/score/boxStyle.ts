import type { ViewStyle } from 'react-native';
import type { Size } from '../../../lib/score/frames';
import type { Box } from '../../../lib/score/schema';

/** Places a view over a measure's box. */
export function boxStyle({ x, y, w, h }: Box, { width, height }: Size): ViewStyle {
  return { position: 'absolute', left: x * width, top: y * height, width: w * width, height: h * height };
}
