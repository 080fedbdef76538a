import { View } from 'react-native';
import { themedStyles } from '../../../hooks/themedStyles';
import { dividersOf } from '../../../lib/reading/geometry';
import type { Slot } from '../../../lib/reading/screens';
import type { Viewport } from '../../../lib/reading/viewport';
import { boxStyle } from './boxStyle';

const THICKNESS = 4;

/** Draws a line between the music that a turn has brought in and the music before it. */
export function Dividers({ viewport, slots }: { viewport: Viewport; slots: Slot[] }) {
  const styles = useStyles();
  return dividersOf(viewport, slots).map(({ x, y, w, h }, index) => {
    const box = w > 0 ? { x, y: y - THICKNESS / 2, w, h: THICKNESS } : { x: x - THICKNESS / 2, y, w: THICKNESS, h };
    return <View key={index} style={[styles.divider, boxStyle(box)]} testID="turn-divider" />;
  });
}

const useStyles = themedStyles((colours) => ({ divider: { backgroundColor: colours.accent, pointerEvents: 'none' } }));
