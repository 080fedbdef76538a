import { View } from 'react-native';
import { themedStyles } from '../../../hooks/themedStyles';
import { usePlayerState } from '../../../hooks/usePlayerState';
import type { Frame } from '../../../lib/score/frames';
import { Text } from '../../common/Text';
import { boxStyle } from './boxStyle';

/** Tints the looped measures, with a flag A at the first and B at the last. */
export function LoopMarks({ frame, pickedFrom }: { frame: Frame; pickedFrom: number | undefined }) {
  const styles = useStyles();
  const loop = usePlayerState((state) => state.loop);
  const from = loop?.from ?? pickedFrom;
  if (from === undefined) return null;

  const flag = (letter: string, side: object) => (
    <Text variant="label" tone="onAccent" style={[styles.flag, side]}>
      {letter}
    </Text>
  );
  return frame.visible
    .filter(({ number }) => number >= from && number <= (loop?.to ?? from))
    .map(({ number, box }) => (
      <View
        key={number}
        aria-hidden
        style={[
          styles.looped,
          number === from && styles.first,
          number === loop?.to && styles.last,
          boxStyle(box, frame.pageSize),
        ]}
        testID="looped-measure"
      >
        {number === from && flag('A', styles.atStart)}
        {number === loop?.to && flag('B', styles.atEnd)}
      </View>
    ));
}

const useStyles = themedStyles((colours) => ({
  looped: { borderColor: colours.accent, backgroundColor: colours.loop },
  first: { borderLeftWidth: 2 },
  last: { borderRightWidth: 2 },
  flag: { position: 'absolute', bottom: 0, paddingHorizontal: 3, backgroundColor: colours.accent },
  atStart: { left: 0 },
  atEnd: { right: 0 },
}));
