import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Drill } from '../../constants/learn';
import { DRILL } from '../../constants/strings/learn';
import { useSettings } from '../../hooks/library/useSettings';
import { useSafeSize } from '../../hooks/player/useSafeSize';
import type { Clock } from '../../lib/audio/output';
import type { NoteInput } from '../../lib/keyboard/noteInput';
import { layOutKeyboard, withWideBlackKeys, type Pane } from '../../lib/keyboard/panes';
import { shows } from '../../lib/keyboard/stretches';
import { drillKeyboard, feedbackLights, MIDDLE_C } from '../../lib/learn/drillKeys';
import type { QuizState } from '../../lib/learn/quiz';
import { clamp } from '../../lib/numbers';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Keyboard } from '../keyboard/Keyboard';

const LANDMARK = { width: 64, height: 18 };

interface Props {
  drill: Drill;
  state: QuizState;
  clock: Clock;
  onNote(note: NoteInput): void;
}

/** The shared keyboard with no names on it. Key finding marks its middle, as the maker's name does on a piano. */
export function DrillKeys({ drill, state: { feedback, notesInPlay }, ...props }: Props) {
  const { width, height } = useSafeSize();
  const { labelStyle } = useSettings();
  const view = useMemo(() => drillKeyboard(drill, notesInPlay, width), [drill, notesInPlay, width]);
  const layout = useMemo(() => {
    const keysHeight = clamp(height * (view.form === 'stacked' ? 0.3 : 0.26), 120, 250);
    const headroom = drill === 'keyFind' ? LANDMARK.height * view.stretches.length : 0;
    return withWideBlackKeys(layOutKeyboard(view, width, keysHeight, headroom));
  }, [view, drill, width, height]);
  const lights = feedback ? feedbackLights(drill, feedback, view) : {};
  return <Keyboard {...props} layout={layout} lights={lights} labels={false} names={labelStyle} above={landmark} />;
}

function landmark(pane: Pane) {
  if (!shows([pane], MIDDLE_C.midi)) return null;
  return (
    <View
      aria-hidden
      style={[styles.landmark, { left: (MIDDLE_C.left + 0.5 - pane.left) * pane.keyWidth - LANDMARK.height / 2 }]}
    >
      <Icon name="menu-down" size={LANDMARK.height} tone="accent" />
      <Text variant="caption" tone="accent" allowFontScaling={false}>
        {DRILL.middle}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  landmark: { position: 'absolute', flexDirection: 'row', alignItems: 'center', ...LANDMARK },
});
