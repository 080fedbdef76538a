import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PLAY_ALONG } from '../../constants/strings/playAlong';
import { SUMMARY, TAKES } from '../../constants/strings/takes';
import { SPACE } from '../../constants/theme';
import { useOpenScore } from '../../context/PlayerProvider';
import { useMeasureNames } from '../../hooks/player/useMeasureNames';
import { usePlayerState } from '../../hooks/player/usePlayerState';
import { useSafeSize } from '../../hooks/player/useSafeSize';
import { useOpenReplay } from '../../hooks/takes/useOpenReplay';
import { useRecorderState } from '../../hooks/takes/useTakeRecorder';
import type { Result } from '../../lib/practice/scorecard';
import { isSideways } from '../../lib/reading/format';
import { joinRuns, type Loop } from '../../lib/timeline/passes';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { Perforation } from '../common/Perforation';
import { Text } from '../common/Text';
import { NextPieceButton } from '../learn/NextPieceButton';
import { TakeList } from '../takes/TakeList';
import { TryFigures } from '../takes/TryFigures';

/** A microphone cannot vouch for every key. */
function titleOf({ ended, whole, hits, misses, timing, source }: Result): string {
  const flawless = whole && hits > 0 && misses === 0 && timing.stop === 0 && source !== 'microphone';
  return !ended ? SUMMARY.paused : flawless ? PLAY_ALONG.flawless : PLAY_ALONG.finished;
}

interface Props {
  result: Result;
  /** For a summary that the user did not ask for. */
  waits?: boolean;
  onClose(): void;
}

/** How a try went, and the piece's takes within the same sheet. It gives way to a replay, and returns after it. */
export function SummarySheet({ result, waits, onClose }: Props) {
  const { player, score } = useOpenScore();
  const named = useMeasureNames();
  const openReplay = useOpenReplay();
  const takeId = useRecorderState((state) => state.takeId);
  const [listsTakes, setListsTakes] = useState(false);
  const sideways = isSideways(useSafeSize());
  if (!useIsFocused()) return null;

  if (listsTakes) {
    return (
      <BottomSheet waits={waits} title={TAKES.title} onClose={() => setListsTakes(false)}>
        <TakeList />
      </BottomSheet>
    );
  }

  const { weakPassages, ended } = result;
  function loop(passage: Loop) {
    player.setLoop(passage);
    player.play();
  }
  const column = [styles.column, sideways && styles.half];
  return (
    <BottomSheet waits={waits} wide={sideways} title={titleOf(result)} onClose={onClose}>
      <Perforation />
      <View style={[styles.column, sideways && styles.beside]}>
        <View style={column}>
          <TryFigures result={result} />
        </View>
        <View style={column}>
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
          <View style={styles.group}>
            <Button
              mode="contained"
              icon={ended ? 'replay' : 'play'}
              label={ended ? PLAY_ALONG.again : SUMMARY.goOn}
              onPress={() => player.play()}
            />
            <View style={styles.pair}>
              {takeId && (
                <Button
                  once
                  mode="text"
                  icon="play-outline"
                  label={TAKES.replay}
                  onPress={() => openReplay(takeId)}
                  testID="replay-take"
                />
              )}
              <Button
                once
                mode="text"
                icon="playlist-music-outline"
                label={TAKES.all}
                onPress={() => setListsTakes(true)}
                testID="takes"
              />
            </View>
            {ended && <NextPieceButton score={score} />}
          </View>
        </View>
      </View>
    </BottomSheet>
  );
}

/** Opens by itself when a try reaches the end, once any other sheet has closed. */
export function Summary() {
  const { player } = useOpenScore();
  const summary = usePlayerState((state) => state.summary);
  return summary && <SummarySheet waits result={summary} onClose={() => player.dismissSummary()} />;
}

const styles = StyleSheet.create({
  column: { gap: SPACE.l },
  beside: { flexDirection: 'row', gap: SPACE.xl },
  half: { flex: 1 },
  group: { gap: SPACE.s },
  pair: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
