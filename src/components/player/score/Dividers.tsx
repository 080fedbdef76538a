import { View } from 'react-native';
import { themedStyles } from '../../../hooks/themedStyles';
import { dividersOf } from '../../../lib/reading/geometry';
import type { Slot } from '../../../lib/reading/screens';
import type { Viewport } from '../../../lib/reading/viewport';
import type { Box } from '../../../lib/score/schema';
import { boxStyle } from './boxStyle';

const THICKNESS = 4;

/** `along` has no width or no height. */
export function Divider({ along: { x, y, w, h } }: { along: Box }) {
  const styles = useStyles();
  const box = w > 0 ? { x, y: y - THICKNESS / 2, w, h: THICKNESS } : { x: x - THICKNESS / 2, y, w: THICKNESS, h };
  return <View style={[styles.divider, boxStyle(box)]} testID="turn-divider" />;
}

/** Draws a line between the music that a turn has brought in and the music before it. */
export function Dividers({ viewport, slots }: { viewport: Viewport; slots: Slot[] }) {
  return dividersOf(viewport, slots).map((box, index) => <Divider key={index} along={box} />);
}

const useStyles = themedStyles((colours) => ({ divider: { backgroundColor: colours.accent, pointerEvents: 'none' } }));
