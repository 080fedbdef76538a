import { ScrollView, useWindowDimensions, View } from 'react-native';
import { DETAIL } from '../../constants/strings/detail';
import { COLUMN, RADIUS, SPACE } from '../../constants/theme';
import { useUpgradeSheet } from '../../context/MembershipProvider';
import { themedStyles } from '../../hooks/themedStyles';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useReadyToPlay } from '../../hooks/player/useReadyToPlay';
import { formatDuration } from '../../lib/format';
import { measureCount } from '../../lib/score/measureCount';
import type { Score } from '../../lib/score/parse';
import { BackButton } from '../common/BackButton';
import { Button } from '../common/Button';
import { Fact } from '../common/Fact';
import { Perforation } from '../common/Perforation';
import { Text } from '../common/Text';
import { DownloadButton } from '../downloads/DownloadButton';
import { DownloadFailure } from '../downloads/DownloadFailure';
import { DownloadUndo } from '../downloads/DownloadUndo';
import { LearnButton } from '../learn/LearnButton';
import { AddToCollectionButton } from '../library/AddToCollectionButton';
import { FavouriteButton } from '../library/FavouriteButton';
import { PrintButtons } from '../print/PrintButtons';
import { LessonSessionsLeft } from '../upgrade/LessonSessionsLeft';
import { Credit } from './Credit';
import { Heading } from './Heading';
import { Opening } from './Opening';
import { Related } from './Related';

export function ScoreDetail({ score, onPlay }: { score: Score; onPlay(): void }) {
  const styles = useStyles();
  const upgrade = useUpgradeSheet();
  const { width, height } = useWindowDimensions();
  const sideways = width > height;
  // There Back stands beside the cover, and the figures beside the music, to bring that into view.
  const short = useIsShortScreen() && sideways;
  const measures = measureCount(score.measures);
  const play = (
    <Button
      mode="contained"
      icon="play"
      label={DETAIL.play}
      onPress={onPlay}
      style={styles.play}
      testID="open-player"
    />
  );
  useReadyToPlay(score, score.pageImageUrls[0]);

  return (
    <View style={[styles.screen, short && styles.short]}>
      <View style={[styles.bar, short && styles.barBeside]}>
        <BackButton />
      </View>
      <View style={styles.screen}>
        <ScrollView contentContainerStyle={[styles.column, styles.content, short && styles.contentBeside]}>
          <Heading score={score}>{sideways && play}</Heading>
          <View style={styles.actions}>
            <FavouriteButton score={score} />
            <AddToCollectionButton score={score} />
            <DownloadButton score={score} />
            <PrintButtons score={score} />
          </View>
          <DownloadFailure id={score.id} />
          {score.isPreview && (
            <View style={styles.preview}>
              <Text variant="small" tone="muted" style={styles.previewWords}>
                {DETAIL.preview(measures)}
              </Text>
              <Button label={DETAIL.upgrade} onPress={() => upgrade.open('score')} />
            </View>
          )}

          <View style={[styles.ticket, short && styles.short]}>
            <View style={[styles.figures, short && styles.figuresBeside]}>
              <Fact large label={DETAIL.duration} value={formatDuration(score.durationSec)} />
              <Fact large label={DETAIL.pages} value={score.printPageCount ?? score.pageCount} />
              <Fact large label={DETAIL.metre} value={score.timeSignature} />
              {!score.isPreview && <Fact large label={DETAIL.measures} value={measures} />}
            </View>
            {!short && <Perforation />}
            <View style={short && styles.openingBeside}>
              <Opening score={score} />
            </View>
          </View>

          {score.playable && (
            <View style={styles.lesson}>
              <LearnButton score={score} />
              <LessonSessionsLeft scoreId={score.id} />
            </View>
          )}
          {!!score.note && <Text>{score.note}</Text>}
          <Related score={score} />
          <Fact label={DETAIL.tracks} value={score.tracks.map((track) => track.name).join(', ')} />
          <Credit score={score} />
        </ScrollView>
        <DownloadUndo />
      </View>
      {!sideways && (
        <View style={styles.footer}>
          <View style={styles.column}>{play}</View>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  screen: { flex: 1 },
  short: { flexDirection: 'row' },
  bar: { flexDirection: 'row', padding: SPACE.xs },
  barBeside: { alignSelf: 'flex-start' },
  contentBeside: { paddingTop: SPACE.m, paddingLeft: SPACE.xs },
  column: { ...COLUMN, paddingHorizontal: SPACE.l },
  content: { gap: SPACE.l, paddingBottom: SPACE.l },
  actions: { flexDirection: 'row' },
  preview: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  previewWords: { flex: 1 },
  lesson: { gap: SPACE.s },
  ticket: {
    gap: SPACE.m,
    padding: SPACE.m,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colours.rule,
    backgroundColor: colours.paper,
  },
  figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACE.m },
  figuresBeside: { flex: 1, alignContent: 'flex-start' },
  openingBeside: { flex: 1 },
  play: { minWidth: 160 },
  footer: { paddingVertical: SPACE.m, borderTopWidth: 1, borderTopColor: colours.rule },
}));
