import { PLAY_ALONG } from '../../constants/strings/playAlong';
import { RADIUS, SPACE } from '../../constants/theme';
import { usePlayerState } from '../../hooks/player/usePlayerState';
import { themedStyles } from '../../hooks/themedStyles';
import { Text } from '../common/Text';

/** Says why a chord did not count. It lies over the foot of the score, near the keys, and shows in full screen too. */
export function ChordHint() {
  const styles = useStyles();
  if (!usePlayerState((state) => state.isChordSpread)) return null;
  return (
    <Text variant="strong" tone="ground" role="alert" style={styles.hint}>
      {PLAY_ALONG.playTogether}
    </Text>
  );
}

const useStyles = themedStyles((colours) => ({
  hint: {
    position: 'absolute',
    bottom: SPACE.xs,
    alignSelf: 'center',
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS,
    backgroundColor: colours.ink,
    pointerEvents: 'none',
  },
}));
