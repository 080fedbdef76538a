import { ScrollView, StyleSheet, View } from 'react-native';
import { QUESTIONS, WAIT_SEC, type Drill } from '../../constants/learn';
import { DRILL } from '../../constants/strings/learn';
import { SPACE } from '../../constants/theme';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import type { DrillMemory } from '../../lib/learn/mastery';
import { DRILL_NOTES, SAMPLE_NOTES } from '../../lib/learn/notes';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { InputChooser } from '../input/InputChooser';
import { Paper } from './Paper';
import { Slots } from './Slots';
import { Staff } from './Staff';

interface Props {
  drill: Drill;
  memory: DrillMemory;
  onChange(changes: Partial<DrillMemory>): void;
  onStart(): void;
}

export function DrillSetup({ drill, memory: { questions, waitSec, streaks }, onChange, onStart }: Props) {
  const short = useIsShortScreen();
  const notes = DRILL_NOTES[drill];
  const start = <Button mode="contained" icon="play" label={DRILL.start} onPress={onStart} testID="quiz-start" />;
  return (
    <>
      <ScrollView contentContainerStyle={[styles.content, short && styles.sideways]}>
        <Paper style={styles.sample}>
          <Staff drill={drill} note={SAMPLE_NOTES[drill]} />
          <Text style={styles.centred}>{DRILL.hints[drill]}</Text>
        </Paper>
        <View style={[styles.form, short && styles.grows]}>
          <View style={styles.progress}>
            <Slots tones={notes.map((_, at) => (at < streaks.length ? 'accent' : undefined))} />
            <Text variant="small" tone="muted">
              {DRILL.inPlay(streaks.length, notes.length)}
            </Text>
          </View>
          <Stepper
            id="quiz-count"
            words={[DRILL.questions, DRILL.fewer, DRILL.more, String(questions)]}
            limits={QUESTIONS}
            value={questions}
            onChange={(value) => onChange({ questions: value })}
          />
          <Stepper
            id="quiz-wait"
            words={[DRILL.wait, DRILL.shorter, DRILL.longer, DRILL.seconds(waitSec)]}
            limits={WAIT_SEC}
            value={waitSec}
            onChange={(value) => onChange({ waitSec: value })}
          />
          <InputChooser />
          {short && start}
        </View>
      </ScrollView>
      {!short && <View style={styles.footer}>{start}</View>}
    </>
  );
}

interface StepperProps {
  id: string;
  words: [label: string, less: string, more: string, value: string];
  limits: typeof QUESTIONS;
  value: number;
  onChange(value: number): void;
}

function Stepper({ id, words: [label, less, more, shown], limits: { min, max, step }, value, onChange }: StepperProps) {
  return (
    <View style={styles.stepper}>
      <Text variant="strong" style={styles.grows}>
        {label}
      </Text>
      <IconButton
        icon="minus"
        label={less}
        disabled={value <= min}
        onPress={() => onChange(value - step)}
        testID={`${id}-down`}
      />
      <Text variant="title" aria-live="polite" style={[styles.centred, styles.value]} testID={id}>
        {shown}
      </Text>
      <IconButton
        icon="plus"
        label={more}
        disabled={value >= max}
        onPress={() => onChange(value + step)}
        testID={`${id}-up`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.l, paddingHorizontal: SPACE.l, paddingVertical: SPACE.s },
  footer: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.m },
  sideways: { flexDirection: 'row' },
  sample: { flex: 1, padding: SPACE.l, minHeight: 160 },
  form: { gap: SPACE.s, justifyContent: 'space-between' },
  progress: { gap: SPACE.s },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  grows: { flex: 1 },
  centred: { textAlign: 'center' },
  value: { minWidth: 52 },
});
