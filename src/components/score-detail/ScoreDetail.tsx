import { ScrollView, useWindowDimensions, View } from 'react-native';
import { COMMON } from '../../constants/strings/common';
import { DETAIL } from '../../constants/strings/detail';
import { COLUMN_WIDTH, RADIUS, SPACE, TABLET_WIDTH } from '../../constants/theme';
import { themedStyles } from '../../hooks/themedStyles';
import { useReadyToPlay } from '../../hooks/useScore';
import { formatDuration } from '../../lib/format';
import type { Score } from '../../lib/score/parse';
import { BackButton } from '../common/BackButton';
import { Button } from '../common/Button';
import { Cover } from '../common/Cover';
import { Difficulty } from '../common/Difficulty';
import { Fact } from '../common/Fact';
import { Perforation } from '../common/Perforation';
import { Text } from '../common/Text';
import { Opening } from './Opening';

export function ScoreDetail({ score, onPlay }: { score: Score; onPlay(): void }) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const sideways = width > height;
  const coverSize = Math.min(width, height) >= TABLET_WIDTH ? 240 : Math.min(width, height) * 0.34;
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
  useReadyToPlay(score);

  return (
    <>
      <View style={styles.bar}>
        <BackButton />
      </View>
      <ScrollView contentContainerStyle={[styles.column, styles.content]}>
        <View style={styles.head}>
          <Cover url={score.coverUrl} size={coverSize} />
          <View style={styles.names}>
            <Text variant="label" tone="accent">
              {COMMON.categories[score.category]}
            </Text>
            <Text variant={width >= TABLET_WIDTH ? 'display' : 'heading'} role="heading">
              {score.title}
            </Text>
            <Text>{score.composer}</Text>
            {!!score.arranger && (
              <Text variant="small" tone="muted">
                {DETAIL.arrangedBy(score.arranger)}
              </Text>
            )}
            <Difficulty level={score.difficulty} />
          </View>
          {sideways && play}
        </View>

        <View style={styles.ticket}>
          <View style={styles.figures}>
            <Fact large label={DETAIL.duration} value={formatDuration(score.durationSec)} />
            <Fact large label={DETAIL.pages} value={score.pageCount} />
            <Fact large label={DETAIL.metre} value={score.timeSignature} />
            <Fact large label={DETAIL.measures} value={score.measures.at(-1)?.label ?? ''} />
          </View>
          <Perforation />
          <Opening score={score} />
        </View>

        <Fact label={DETAIL.tracks} value={score.tracks.map((track) => track.name).join(', ')} />
        {!!score.source && <Fact label={DETAIL.source} value={score.source} />}
        <Fact label={DETAIL.licence} value={score.licence} />
      </ScrollView>
      {!sideways && <View style={[styles.column, styles.footer]}>{play}</View>}
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  bar: { flexDirection: 'row', padding: SPACE.xs },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center', paddingHorizontal: SPACE.l },
  content: { gap: SPACE.l, paddingBottom: SPACE.l },
  head: { flexDirection: 'row', alignItems: 'center', gap: SPACE.l },
  names: { flex: 1, gap: SPACE.xs },
  ticket: {
    gap: SPACE.m,
    padding: SPACE.m,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colours.rule,
    backgroundColor: colours.paper,
  },
  figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACE.m },
  play: { minWidth: 160 },
  footer: { paddingVertical: SPACE.m },
}));
