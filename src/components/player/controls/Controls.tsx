import { StyleSheet, View } from 'react-native';
import { PLAYER } from '../../../constants/strings/player';
import { SPACE } from '../../../constants/theme';
import { useOpenScore } from '../../../context/PlayerProvider';
import type { LoopPicker } from '../../../hooks/player/useLoopPicker';
import { usePlayerState } from '../../../hooks/player/usePlayerState';
import { Icon } from '../../common/Icon';
import { Text } from '../../common/Text';
import { ModePicker } from './ModePicker';
import { PlayButton } from './PlayButton';
import { TempoStepper } from './TempoStepper';
import { Toggle } from './Toggle';

export function Controls({ loopPicker }: { loopPicker: LoopPicker }) {
  const { player, score } = useOpenScore();
  const metronome = usePlayerState((state) => state.metronome);
  const looping = usePlayerState((state) => state.loop !== undefined);

  if (!score.playable) {
    return (
      <View role="alert" style={styles.unavailable}>
        <Icon name="volume-off" tone="accent" />
        <View>
          <Text variant="strong">{PLAYER.unavailable}</Text>
          <Text variant="small" tone="muted">
            {PLAYER.unavailableHint}
          </Text>
        </View>
      </View>
    );
  }

  return (
    <View style={styles.controls}>
      <PlayButton />
      <TempoStepper />
      <Toggle
        icon="metronome"
        label={PLAYER.metronome}
        caption={PLAYER.metronomeShort}
        on={metronome}
        onPress={() => player.setMetronome(!metronome)}
        testID="metronome"
      />
      <Toggle
        icon="repeat"
        label={PLAYER.loop}
        on={looping || !!loopPicker.picking}
        onPress={loopPicker.toggle}
        testID="loop"
      />
      <ModePicker />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingHorizontal: SPACE.xs,
  },
  unavailable: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.m,
    paddingHorizontal: SPACE.m,
  },
});
