import { StyleSheet, View } from 'react-native';
import { PLAY_ALONG } from '../../constants/strings/playAlong';
import { SPACE } from '../../constants/theme';
import { useOpenScore } from '../../context/PlayerProvider';
import { useMeasureNames } from '../../hooks/player/useMeasureNames';
import { usePlayerState } from '../../hooks/player/usePlayerState';
import { accuracyOf, inTimeOf } from '../../lib/practice/scorecard';
import { joinRuns, type Loop } from '../../lib/timeline/passes';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { Fact } from '../common/Fact';
import { Perforation } from '../common/Perforation';
import { Text } from '../common/Text';
import { NextPieceButton } from '../learn/NextPieceButton';

/** How a play-along went, once it reaches the end. It waits for any other sheet to close. */
export function Summary() {
  const { player, score } = useOpenScore();
  const summary = usePlayerState((state) => state.summary);
  const named = useMeasureNames();
  if (!summary) return null;

  const { hits, misses, timing, whole, played, weakPassages } = summary;
  const flawless = whole && hits > 0 && misses === 0 && timing.stop === 0;
  function loop(passage: Loop) {
    player.setLoop(passage);
    player.play();
  }

  return (
    <BottomSheet
      waits
      title={flawless ? PLAY_ALONG.flawless : PLAY_ALONG.finished}
      onClose={() => player.dismissSummary()}
    >
      <Perforation />
      <View style={styles.group} testID="summary">
        <View style={styles.figures}>
          <Fact large label={PLAY_ALONG.hits} value={hits} />
          <Fact large label={PLAY_ALONG.misses} value={misses} />
          {hits > 0 && <Fact large label={PLAY_ALONG.accuracy} value={`${accuracyOf(summary)}%`} />}
          {hits > 0 && <Fact large label={PLAY_ALONG.inTime} value={`${inTimeOf(summary)}%`} />}
        </View>
        <Text tone="muted">
          {hits > 0 && !whole && `${PLAY_ALONG.played(named(played))} `}
          {hits > 0 ? PLAY_ALONG.timing(timing) : PLAY_ALONG.playedNothing}
        </Text>
      </View>
      {weakPassages.length > 0 && (
        <View style={styles.group}>
          <Text variant="label" tone="muted">
            {PLAY_ALONG.weak}
          </Text>
          {weakPassages.map((passage) => (
            <Button
              key={passage.step}
              icon="repeat"
              label={PLAY_ALONG.loop(named(joinRuns(passage.measures)))}
              onPress={() => loop(passage)}
            />
          ))}
        </View>
      )}
      <Button mode="contained" icon="replay" label={PLAY_ALONG.again} onPress={() => player.play()} />
      <NextPieceButton score={score} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.s },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.xl, rowGap: SPACE.s },
});
