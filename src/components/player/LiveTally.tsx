import { StyleSheet, View } from 'react-native';
import { PLAY_ALONG } from '../../constants/strings/playAlong';
import { SPACE } from '../../constants/theme';
import { usePlayerState } from '../../hooks/player/usePlayerState';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

export function LiveTally() {
  const takesNotes = usePlayerState((state) => state.takesNotes);
  const hits = usePlayerState((state) => (state.summary ?? state).hits);
  const misses = usePlayerState((state) => (state.summary ?? state).misses);
  if (!takesNotes) return null;

  const missTone = misses > 0 ? 'danger' : 'muted';
  return (
    <View accessible role="group" aria-label={PLAY_ALONG.tally(hits, misses)} style={styles.tally}>
      <Icon name="check" size={18} />
      <Text variant="number" testID="hit-count" style={styles.hits}>
        {hits}
      </Text>
      <Icon name="close" size={18} tone={missTone} />
      <Text variant="number" tone={missTone} testID="miss-count">
        {misses}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tally: { flexDirection: 'row', alignItems: 'center', gap: 2, paddingHorizontal: SPACE.xs },
  hits: { marginRight: SPACE.s },
});
