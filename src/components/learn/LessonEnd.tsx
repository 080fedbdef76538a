import { StyleSheet, View } from 'react-native';
import { TEMPO_PCT } from '../../constants/playback';
import { LESSON } from '../../constants/strings/learn';
import { PLAY_ALONG } from '../../constants/strings/playAlong';
import { SPACE } from '../../constants/theme';
import { useOpenScore } from '../../context/PlayerProvider';
import type { Lesson } from '../../hooks/learn/useLesson';
import { accuracyOf, inTimeOf } from '../../lib/practice/scorecard';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { Fact } from '../common/Fact';
import { Perforation } from '../common/Perforation';
import { Text } from '../common/Text';
import { NextPieceButton } from './NextPieceButton';

export function LessonEnd({ lesson: { result, end } }: { lesson: Lesson }) {
  const { player, score } = useOpenScore();
  function playOn() {
    end();
    player.setTempo(TEMPO_PCT.original);
    player.play();
  }

  return (
    <BottomSheet waits title={LESSON.learnt} onClose={end} testID="lesson-end">
      <Perforation />
      <Text>{score.isPreview ? LESSON.previewHint : LESSON.learntHint(score.title)}</Text>
      {!!result?.hits && (
        <View style={styles.figures}>
          <Fact large label={PLAY_ALONG.accuracy} value={`${accuracyOf(result)}%`} />
          <Fact large label={PLAY_ALONG.inTime} value={`${inTimeOf(result)}%`} />
        </View>
      )}
      <View style={styles.buttons}>
        <NextPieceButton score={score} mode="contained" />
        <Button icon="replay" label={LESSON.fullTempo} onPress={playOn} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', columnGap: SPACE.xl },
  buttons: { gap: SPACE.m },
});
