import { useState } from 'react';
import { View } from 'react-native';
import { DRILL_NAMES } from '../../constants/strings/learn';
import { QUIZ_HISTORY } from '../../constants/strings/library';
import { SPACE } from '../../constants/theme';
import { useApi } from '../../context/ApiProvider';
import { useLibraryView } from '../../hooks/library/useLibraryView';
import { themedStyles } from '../../hooks/themedStyles';
import { formatDay } from '../../lib/dates';
import { accuracy } from '../../lib/learn/accuracy';
import { Button } from '../common/Button';
import { Text } from '../common/Text';

const AT_FIRST = 5;
const MORE = 20;

/** The latest results of the drills. It does not scroll by itself. */
export function QuizHistory() {
  const styles = useStyles();
  const { clock } = useApi();
  const results = useLibraryView(({ quizResults }) => quizResults());
  const [shown, setShown] = useState(AT_FIRST);
  if (results.length === 0) return <Text tone="muted">{QUIZ_HISTORY.none}</Text>;
  return (
    <View>
      {results.slice(0, shown).map((result, index) => (
        <View key={result.id} accessible testID="quiz-result" style={[styles.row, index > 0 && styles.ruled]}>
          <View style={styles.words}>
            <Text variant="strong">{DRILL_NAMES[result.drill]}</Text>
            <Text variant="small" tone="muted">
              {`${formatDay(result.finishedAt, new Date(clock.now()))} · ${QUIZ_HISTORY.score(result.correct, result.questions)}`}
            </Text>
          </View>
          <Text variant="title">{accuracy(result)}%</Text>
        </View>
      ))}
      {results.length > shown && (
        <Button mode="text" label={QUIZ_HISTORY.more} onPress={() => setShown(shown + MORE)} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m, paddingVertical: SPACE.s },
  ruled: { borderTopWidth: 1, borderTopColor: colours.rule },
  words: { flex: 1 },
}));
