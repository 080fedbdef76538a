import { StyleSheet, View } from 'react-native';
import { DETAIL } from '../../constants/strings/detail';
import { SPACE } from '../../constants/theme';
import { useUpgradeSheet } from '../../context/MembershipProvider';
import { useReadyToPlay } from '../../hooks/player/useReadyToPlay';
import { useUserScore } from '../../hooks/userScores/useUserScores';
import { formatDuration } from '../../lib/format';
import { measureCount } from '../../lib/score/measureCount';
import type { Score } from '../../lib/score/parse';
import { Button } from '../common/Button';
import { Fact } from '../common/Fact';
import { Perforation } from '../common/Perforation';
import { Text } from '../common/Text';
import { LearnButton } from '../learn/LearnButton';
import { LessonSessionsLeft } from '../upgrade/LessonSessionsLeft';
import { ErrorText } from '../userScores/ErrorText';
import { OwnScoreActions } from '../userScores/OwnScoreActions';
import { Credit } from './Credit';
import { DetailLayout, useIsShortAndSideways, useTicketStyle } from './DetailLayout';
import { Opening } from './Opening';
import { Related } from './Related';

export function ScoreDetail({ score, onPlay }: { score: Score; onPlay(): void }) {
  const upgrade = useUpgradeSheet();
  const ticket = useTicketStyle();
  const short = useIsShortAndSideways();
  const own = useUserScore(score.id);
  const measures = measureCount(score.measures);
  const { y = 0, h = 1 } = score.measures[0]?.box ?? {};
  useReadyToPlay(score, score.pageImageUrls[0]);

  return (
    <DetailLayout score={score} action={{ icon: 'play', label: DETAIL.play, onPress: onPlay }}>
      <ErrorText>{own?.failure?.message}</ErrorText>
      {score.isPreview && (
        <View style={styles.preview}>
          <Text variant="small" tone="muted" style={styles.previewWords}>
            {DETAIL.preview(measures)}
          </Text>
          <Button label={DETAIL.upgrade} onPress={() => upgrade.open('score')} />
        </View>
      )}

      <View style={[ticket, short && styles.short]}>
        <View style={[styles.figures, short && styles.figuresBeside]}>
          <Fact large label={DETAIL.duration} value={formatDuration(score.durationSec)} />
          <Fact large label={DETAIL.pages} value={score.printPageCount ?? score.pageCount} />
          <Fact large label={DETAIL.metre} value={score.timeSignature} />
          {!score.isPreview && <Fact large label={DETAIL.measures} value={measures} />}
        </View>
        {!short && <Perforation />}
        <View style={short && styles.openingBeside}>
          <Opening path={score.pageImageUrls[0]} size={score.pageSize} until={y + h} label={DETAIL.opening} />
        </View>
      </View>

      {score.playable && (
        <View style={styles.lesson}>
          <LearnButton score={score} />
          <LessonSessionsLeft scoreId={score.id} />
        </View>
      )}
      {!!score.note && <Text>{score.note}</Text>}
      {!score.own && <Related score={score} />}
      <Fact label={DETAIL.tracks} value={score.tracks.map((track) => track.name).join(', ')} />
      {!score.own && <Credit score={score} />}
      {own && <OwnScoreActions score={own} />}
    </DetailLayout>
  );
}

const styles = StyleSheet.create({
  short: { flexDirection: 'row' },
  preview: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  previewWords: { flex: 1 },
  lesson: { gap: SPACE.s },
  figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACE.m },
  figuresBeside: { flex: 1, alignContent: 'flex-start' },
  openingBeside: { flex: 1 },
});
