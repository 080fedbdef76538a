import { StyleSheet, View } from 'react-native';
import { PLAY_ALONG } from '../../constants/strings/playAlong';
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
    <BottomSheet title={flawless ? PLAY_ALONG.flawless : PLAY_ALONG.finished} onClose={() => player.dismissSummary()}>
      <Perforation />
      <View style={styles.figures} testID="summary">
        <Fact large label={PLAY_ALONG.hits} value={hits} />
        <Fact large label={PLAY_ALONG.misses} value={misses} />
        {hits > 0 && (
          <Fact large label={PLAY_ALONG.accuracy} value={`${Math.floor((100 * hits) / (hits + misses))}%`} />
        )}
      </View>
      <Button mode="contained" icon="replay" label={PLAY_ALONG.again} onPress={onPlayAgain} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ figures: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xxl } });
