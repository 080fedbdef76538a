import { View } from 'react-native';
import { themedStyles } from '../../../hooks/themedStyles';
import { usePlayerState } from '../../../hooks/player/usePlayerState';
import type { DrawnFragment } from '../../../lib/reading/geometry';
import { boxStyle } from './boxStyle';

/** Underlines the measures whose latest playing went badly. */
export function WeakMeasures({ shown }: { shown: DrawnFragment[] }) {
  const styles = useStyles();
  const weak = usePlayerState((state) => state.weakMeasures);
  return shown
    .filter(({ fragment }) => weak.includes(fragment.measure.number))
    .map(({ fragment, box }) => (
      <View
        key={`${fragment.measure.number}:${fragment.beat}`}
        style={[styles.frame, boxStyle(box)]}
        testID="weak-measure"
      >
        <View style={styles.slot} />
      </View>
    ));
}

const useStyles = themedStyles((colours) => ({
  frame: { justifyContent: 'flex-end', pointerEvents: 'none' },
  slot: { height: 5, marginHorizontal: 3, borderRadius: 3, backgroundColor: colours.danger },
}));
