import { View } from 'react-native';
import { LESSON } from '../../constants/strings/learn';
import { SPACE, TOUCH } from '../../constants/theme';
import { useOpenScore } from '../../context/PlayerProvider';
import type { Lesson } from '../../hooks/learn/useLesson';
import { themedStyles } from '../../hooks/themedStyles';
import { usePlayerState } from '../../hooks/player/usePlayerState';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { LessonEnd } from './LessonEnd';

/** Stands where the Player's position bar does, and says what to do now. */
export function LessonBar({ lesson }: { lesson: Lesson }) {
  const styles = useStyles();
  const { score } = useOpenScore();
  const playing = usePlayerState((state) => state.playing);
  const { step, number, progress, verdict, strayed, move } = lesson;
  const labelOf = (measure: number) => score.measures[measure - 1]?.label ?? '';
  const where = step.measures && LESSON.measures(labelOf(step.measures.from), labelOf(step.measures.to));
  const prompt = step.task === 'listen' ? undefined : LESSON.cues.heard;
  const cue = playing ? undefined : verdict ? LESSON.cues[verdict] : prompt;
  const place = LESSON.step(number, progress.of);

  if (strayed && verdict !== 'learnt') {
    return (
      <Button mode="text" icon="school-outline" label={LESSON.strayed} onPress={() => move(0)} style={styles.grows} />
    );
  }
  return (
    <View style={[styles.grows, styles.bar]}>
      <IconButton
        icon="chevron-left"
        label={LESSON.previous}
        disabled={number === 1}
        onPress={() => move(-1)}
        testID="lesson-previous"
      />
      <View
        accessible
        aria-live="polite"
        aria-label={`${place}: ${LESSON.tasks[step.task]}`}
        style={styles.words}
        testID="lesson-step"
      >
        <Text variant="strong" numberOfLines={1}>
          {[LESSON.tasks[step.task], where].filter(Boolean).join(' · ')}
        </Text>
        <Text variant="caption" tone={cue ? 'accent' : 'muted'} numberOfLines={1}>
          {cue ?? place}
        </Text>
        <View style={styles.track}>
          <View style={[styles.done, { width: `${(100 * number) / progress.of}%` }]} />
        </View>
      </View>
      <IconButton
        icon="chevron-right"
        label={LESSON.next}
        disabled={number === progress.of}
        onPress={() => move(1)}
        testID="lesson-next"
      />
      {verdict === 'learnt' && <LessonEnd lesson={lesson} />}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  grows: { flex: 3 },
  bar: { height: TOUCH, flexDirection: 'row' },
  words: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  track: { alignSelf: 'stretch', height: 3, marginTop: SPACE.xs / 2, borderRadius: 2, backgroundColor: colours.rule },
  done: { height: 3, borderRadius: 2, backgroundColor: colours.accent },
}));
