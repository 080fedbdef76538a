import { ScrollView, StyleSheet, View } from 'react-native';
import { DRILL } from '../../constants/strings/learn';
import { QUIZ_HISTORY } from '../../constants/strings/library';
import { SPACE } from '../../constants/theme';
import { useNoteNames } from '../../hooks/learn/useNoteNames';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { accuracy } from '../../lib/learn/accuracy';
import { midiOf } from '../../lib/learn/notes';
import { countRight, type Quiz } from '../../lib/learn/quiz';
import { Button } from '../common/Button';
import { Fact } from '../common/Fact';
import { Text } from '../common/Text';
import { Paper } from './Paper';
import { Slots } from './Slots';
import { Staff } from './Staff';

export function DrillResult({ quiz, onAgain, onSettings }: { quiz: Quiz; onAgain(): void; onSettings(): void }) {
  const { drill, setup } = quiz;
  const { answers, streaks } = quiz.getState();
  const nameOf = useNoteNames(drill);
  const short = useIsShortScreen();
  const correct = countRight(answers);
  const percent = accuracy({ correct, questions: answers.length });
  const missed = [...new Set(answers.filter(({ right }) => !right).map(({ note }) => note))];
  const added = streaks.length - setup.streaks.length;
  const part = [styles.part, short && styles.half];

  return (
    <ScrollView contentContainerStyle={[styles.content, short && styles.sideways]}>
      <View style={part}>
        <Paper style={styles.ticket} testID="quiz-summary">
          <Text variant="display" role="alert">
            {DRILL.verdict(percent)}
          </Text>
          <View style={styles.figures}>
            <Fact large label={DRILL.score} value={QUIZ_HISTORY.score(correct, answers.length)} />
            <Fact large label={DRILL.accuracy} value={`${percent}%`} />
          </View>
          <Slots tones={answers.map(({ right }) => (right ? 'correct' : 'wrong'))} />
          {added > 0 && <Text tone="muted">{DRILL.widened(added)}</Text>}
        </Paper>
        <View style={styles.buttons}>
          <Button mode="contained" icon="replay" label={DRILL.again} onPress={onAgain} testID="quiz-again" />
          <Button mode="text" label={DRILL.settings} onPress={onSettings} />
        </View>
      </View>
      {missed.length > 0 && (
        <View style={part}>
          <Text variant="label" tone="muted">
            {DRILL.missed}
          </Text>
          <View style={styles.cards}>
            {missed.map((note) => (
              <Paper key={`${note.degree}:${note.alter}`} style={styles.card}>
                <Staff drill={drill} note={note} length={8} />
                <Text variant="title">{nameOf(midiOf(note), note.alter)}</Text>
              </Paper>
            ))}
          </View>
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACE.m, padding: SPACE.l, paddingTop: SPACE.s },
  sideways: { flexDirection: 'row', gap: SPACE.xl },
  part: { gap: SPACE.m },
  half: { flex: 1 },
  ticket: { gap: SPACE.m, padding: SPACE.l },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.xxl },
  buttons: { gap: SPACE.xs },
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  card: { width: '31%', maxWidth: 116, height: 148, alignItems: 'center', padding: SPACE.s },
});
