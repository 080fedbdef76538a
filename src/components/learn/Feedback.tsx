import { View } from 'react-native';
import type { Drill } from '../../constants/learn';
import { DRILL } from '../../constants/strings/learn';
import { RADIUS, SPACE } from '../../constants/theme';
import { useNoteNames } from '../../hooks/learn/useNoteNames';
import { themedStyles } from '../../hooks/themedStyles';
import { midiOf } from '../../lib/learn/notes';
import type { Answer } from '../../lib/learn/quiz';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

/** The verdict on an answer, or else what to do. It keeps its height, so that the staff stays still. */
export function Feedback({ drill, answer }: { drill: Drill; answer: Answer | undefined }) {
  const styles = useStyles();
  const nameOf = useNoteNames(drill);
  const name = answer ? nameOf(midiOf(answer.note), answer.note.alter) : '';
  const ink = answer?.right ? 'onCorrect' : 'onWrong';
  return (
    <View
      aria-live="polite"
      testID="quiz-feedback"
      style={[styles.bar, answer && (answer.right ? styles.right : styles.wrong)]}
    >
      {answer ? (
        <>
          <Icon name={answer.right ? 'check-bold' : 'close-thick'} tone={ink} />
          <Text variant="title" tone={ink} style={styles.words}>
            {answer.right ? DRILL.right(name) : DRILL.wrong(name, nameOf(answer.pressed, answer.note.alter))}
          </Text>
        </>
      ) : (
        <Text variant="title" tone="muted">
          {DRILL.prompt(drill === 'keyFind')}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  bar: {
    height: 60,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS,
  },
  right: { backgroundColor: colours.correct },
  wrong: { backgroundColor: colours.wrong },
  words: { flexShrink: 1 },
}));
