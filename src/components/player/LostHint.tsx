import { PLAY_ALONG } from '../../constants/strings/playAlong';
import { RADIUS, SPACE } from '../../constants/theme';
import { usePlayerState } from '../../hooks/player/usePlayerState';
import { themedStyles } from '../../hooks/themedStyles';
import { Text } from '../common/Text';

/** Says that Follow me is lost, in a corner of a full screen, where there is no header to say so. */
export function LostHint() {
  const styles = useStyles();
  if (!usePlayerState((state) => state.certainty === 'lost')) return null;
  return (
    <Text variant="small" tone="muted" aria-live="polite" style={styles.hint}>
      {PLAY_ALONG.lost}
    </Text>
  );
}

const useStyles = themedStyles((colours) => ({
  hint: {
    position: 'absolute',
    left: SPACE.s,
    bottom: 0,
    paddingHorizontal: SPACE.s,
    borderRadius: RADIUS,
    backgroundColor: colours.surface,
    pointerEvents: 'none',
  },
}));
