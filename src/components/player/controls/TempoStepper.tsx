import { StyleSheet, View } from 'react-native';
import { TEMPO_PCT } from '../../../constants/playback';
import { PLAYER } from '../../../constants/strings/player';
import { useOpenScore } from '../../../context/PlayerProvider';
import { usePlayerState } from '../../../hooks/player/usePlayerState';
import { nextMultiple } from '../../../lib/stepping';
import { IconButton } from '../../common/IconButton';
import { Tappable } from '../../common/Tappable';
import { Text } from '../../common/Text';

export function TempoStepper() {
  const { player } = useOpenScore();
  const pct = usePlayerState((state) => state.tempoPct);
  const bpm = usePlayerState((state) => state.bpm);
  const change = (by: 1 | -1) => player.setTempo(nextMultiple(player.getState().tempoPct, TEMPO_PCT.step, by));
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="minus"
        label={PLAYER.slower}
        disabled={pct <= TEMPO_PCT.min}
        onPress={() => change(-1)}
        testID="tempo-down"
      />
      <Tappable
        aria-label={PLAYER.resetTempo(Math.round(pct))}
        onPress={() => player.setTempo(TEMPO_PCT.original)}
        style={styles.value}
        testID="tempo"
      >
        <Text variant="number">{Math.round(pct)}%</Text>
        <Text variant="caption" tone="muted">
          {PLAYER.bpm(bpm)}
        </Text>
      </Tappable>
      <IconButton
        icon="plus"
        label={PLAYER.faster}
        disabled={pct >= TEMPO_PCT.max}
        onPress={() => change(1)}
        testID="tempo-up"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row' },
  value: { alignItems: 'center', justifyContent: 'center' },
});
