import { View } from 'react-native';
import { themedStyles } from '../../../hooks/themedStyles';
import { usePlayerState } from '../../../hooks/player/usePlayerState';
import type { DrawnFragment } from '../../../lib/reading/geometry';
import { measuresOn } from '../../../lib/timeline/timeline';
import { Text } from '../../common/Text';
import { boxStyle } from './boxStyle';

/** Tints the measures that a loop plays, with a flag A at the first and B at the last. A lesson's passage has no flags. */
export function LoopTint({ shown, pickedFrom }: { shown: DrawnFragment[]; pickedFrom: number | undefined }) {
  const styles = useStyles();
  const loop = usePlayerState((state) => state.loop ?? state.passage);
  const hasFlags = usePlayerState((state) => state.passage === undefined);
  const timeline = usePlayerState((state) => state.timeline);
  const from = loop?.from ?? pickedFrom;
  if (from === undefined) return null;

  const flag = (letter: string, side: object) => (
    <Text variant="label" tone="onAccent" style={[styles.flag, side]}>
      {letter}
    </Text>
  );
  const tinted = loop ? measuresOn(timeline) : [from];
  return shown
    .filter(({ fragment }) => tinted.includes(fragment.measure.number))
    .map(({ fragment, box }) => {
      const { number } = fragment.measure;
      const isFirst = number === from && fragment.beat === 0;
      const isLast = number === loop?.to && fragment.endBeat === undefined;
      return (
        <View
          key={`${number}:${fragment.beat}`}
          aria-hidden
          style={[styles.looped, isFirst && styles.first, isLast && styles.last, boxStyle(box)]}
          testID="looped-measure"
        >
          {hasFlags && isFirst && flag('A', styles.atStart)}
          {hasFlags && isLast && flag('B', styles.atEnd)}
        </View>
      );
    });
}

const useStyles = themedStyles((colours) => ({
  looped: { borderColor: colours.accent, backgroundColor: colours.loop, pointerEvents: 'none' },
  first: { borderLeftWidth: 2 },
  last: { borderRightWidth: 2 },
  flag: { position: 'absolute', bottom: 0, paddingHorizontal: 3, backgroundColor: colours.accent },
  atStart: { left: 0 },
  atEnd: { right: 0 },
}));
