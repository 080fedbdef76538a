import { useKeepAwake } from 'expo-keep-awake';
import { StyleSheet, View } from 'react-native';
import { DRILL, DRILL_NAMES } from '../../constants/strings/learn';
import { BAR_TEXT_SCALE, COLUMN, SPACE } from '../../constants/theme';
import { useQuiz } from '../../hooks/learn/useQuiz';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { countRight, type Quiz } from '../../lib/learn/quiz';
import { BackButton } from '../common/BackButton';
import { Screen } from '../common/Screen';
import { Text, TextScaleLimit } from '../common/Text';
import { InputNotice } from '../input/InputNotice';
import { DrillKeys } from './DrillKeys';
import { Feedback } from './Feedback';
import { Paper } from './Paper';
import { Slots } from './Slots';
import { Staff } from './Staff';

export function QuizView({ quiz }: { quiz: Quiz }) {
  const short = useIsShortScreen();
  const { state, onNote, clock } = useQuiz(quiz);
  const { number, note, answers, feedback } = state;
  const { drill, setup } = quiz;
  const question = DRILL.question(number, setup.questions);
  const tones = Array.from(
    { length: setup.questions },
    (_, at) => answers[at] && (answers[at].right ? 'correct' : 'wrong'),
  );
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const progress = (
    <View style={styles.progress}>
      <View style={styles.bar}>
        <BackButton />
        <View style={styles.grows}>
          <Text variant="strong" role="heading" aria-label={question} testID="quiz-question">
            {question}
          </Text>
          <Text variant="small" tone="muted" numberOfLines={1}>
            {DRILL_NAMES[drill]}
          </Text>
        </View>
        <Text variant="number">{DRILL.rightSoFar(countRight(answers))}</Text>
      </View>
      <Slots tones={tones} />
    </View>
  );
  const staff = (
    <Paper style={styles.paper}>
      <Staff drill={drill} note={note} testID="quiz-staff" />
    </Paper>
  );
  const verdict = <Feedback drill={drill} answer={feedback} />;

  return (
    <Screen>
      <TextScaleLimit value={BAR_TEXT_SCALE}>
        {short ? (
          <View style={[styles.question, styles.sideways]}>
            <View style={styles.side}>
              {progress}
              {verdict}
              <InputNotice />
            </View>
            {staff}
          </View>
        ) : (
          <View style={[styles.question, styles.upright]}>
            {progress}
            {staff}
            {verdict}
            <InputNotice />
          </View>
        )}
        <DrillKeys drill={drill} state={state} clock={clock} onNote={onNote} />
      </TextScaleLimit>
    </Screen>
  );
}

const styles = StyleSheet.create({
  question: { flex: 1, gap: SPACE.m, paddingHorizontal: SPACE.l, paddingTop: SPACE.xs, paddingBottom: SPACE.m },
  upright: COLUMN,
  sideways: { flexDirection: 'row', gap: SPACE.l, paddingTop: SPACE.s, paddingBottom: SPACE.s },
  side: { flex: 1, justifyContent: 'space-between' },
  progress: { gap: SPACE.s },
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, marginLeft: -SPACE.m },
  grows: { flex: 1 },
  paper: { flex: 1, paddingHorizontal: '10%' },
});
