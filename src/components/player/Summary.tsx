import { StyleSheet, View } from 'react-native';
import { PLAYER } from '../../constants/strings';
import { SPACE } from '../../constants/theme';
import { useSession } from '../../context/PlayerProvider';
import { usePlayerState } from '../../hooks/usePlayerState';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { Fact } from '../common/Fact';
import { Perforation } from '../common/Perforation';

/** How a play-along went, once it reaches the end. */
export function Summary({ onPlayAgain }: { onPlayAgain(): void }) {
  const { player } = useSession();
  const summary = usePlayerState((state) => state.summary);
  if (!summary) return null;

  const { hits, misses } = summary;
  const flawless = hits > 0 && misses === 0;
  return (
    <BottomSheet title={flawless ? PLAYER.flawless : PLAYER.finished} onClose={() => player.dismissSummary()}>
      <Perforation />
      <View style={styles.figures} testID="summary">
        <Fact large label={PLAYER.hits} value={hits} />
        <Fact large label={PLAYER.misses} value={misses} />
        {hits > 0 && <Fact large label={PLAYER.accuracy} value={`${Math.floor((100 * hits) / (hits + misses))}%`} />}
      </View>
      <Button mode="contained" icon="replay" label={PLAYER.again} onPress={onPlayAgain} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ figures: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xxl } });
