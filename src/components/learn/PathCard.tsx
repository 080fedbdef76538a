import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { FAILURES } from '../../constants/strings/common';
import { LESSON, PATH } from '../../constants/strings/learn';
import { SPACE } from '../../constants/theme';
import { usePath } from '../../hooks/learn/usePath';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Cover } from '../common/Cover';
import { Spinner } from '../common/Spinner';
import { Text } from '../common/Text';
import type { RootNavigation } from '../navigation/routes';
import { LessonSessionsLeft } from '../upgrade/LessonSessionsLeft';
import { Paper } from './Paper';
import { Slots } from './Slots';

/** The next piece of the beginner's path, one tap from its lesson. A catalogue with no path shows nothing. */
export function PathCard({ style }: { style?: StyleProp<ViewStyle> }) {
  const navigation = useNavigation<RootNavigation>();
  const { pieces, learnt, next, failure, retry } = usePath();
  if (!pieces && failure) {
    return (
      <Banner title={FAILURES[failure].title} hint={PATH.offline} onRetry={retry} style={[styles.banner, style]} />
    );
  }
  if (pieces?.length === 0) return null;
  if (!pieces) {
    return (
      <Paper style={[styles.card, styles.loading, style]}>
        <Spinner />
      </Paper>
    );
  }

  return (
    <Paper style={[styles.card, style]}>
      <View style={styles.head}>
        <Text variant="label" tone="accent" role="heading">
          {PATH.title}
        </Text>
        <Text variant="label" tone="muted">
          {next ? PATH.place(next.number, pieces.length) : PATH.progress(learnt, pieces.length)}
        </Text>
      </View>
      <Slots tones={pieces.map(({ progress }) => (progress?.learnt ? 'accent' : undefined))} />
      {next ? (
        <>
          <View style={styles.piece}>
            <Cover url={next.score.coverUrl} size={88} />
            <View style={styles.words}>
              <Text variant="title">{next.score.title}</Text>
              <Text variant="small" tone="muted">
                {next.score.note ?? next.score.composer}
              </Text>
            </View>
          </View>
          <Button
            mode="contained"
            icon="school-outline"
            label={next.progress?.step ? LESSON.resume : PATH.start}
            onPress={() => navigation.navigate('Player', { id: next.score.id, lesson: true })}
            testID="path-start"
          />
          <LessonSessionsLeft scoreId={next.score.id} />
        </>
      ) : (
        <Text variant="title">{PATH.finished}</Text>
      )}
      <Button
        mode="text"
        label={PATH.all(pieces.length)}
        onPress={() => navigation.navigate('Path')}
        style={styles.all}
      />
    </Paper>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.m, padding: SPACE.l },
  loading: { minHeight: 270 },
  banner: { marginHorizontal: 0, marginVertical: 0 },
  head: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.s },
  piece: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  words: { flex: 1, gap: SPACE.xs },
  all: { marginVertical: -SPACE.s },
});
