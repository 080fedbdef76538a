import { StyleSheet, View } from 'react-native';
import { PLAYER } from '../../../constants/strings/player';
import { SPACE, TOUCH } from '../../../constants/theme';
import { useSession } from '../../../context/PlayerProvider';
import { usePlayerState } from '../../../hooks/usePlayerState';
import { BottomSheet } from '../../common/BottomSheet';
import { Button } from '../../common/Button';
import { IconButton } from '../../common/IconButton';
import { Perforation } from '../../common/Perforation';
import { Slider } from '../../common/Slider';
import { Text } from '../../common/Text';

function Volume() {
  const { player } = useSession();
  const pct = usePlayerState((state) => Math.round(state.metronomeVolume * 100));
  return (
    <View>
      <Text variant="strong">{PLAYER.metronomeVolume}</Text>
      <View style={styles.line}>
        <Slider
          label={PLAYER.metronomeVolume}
          valueText={`${pct}%`}
          value={pct}
          max={100}
          step={5}
          onChange={(value) => player.setMetronomeVolume(value / 100)}
        />
        <Text variant="number" style={styles.value}>
          {pct}%
        </Text>
      </View>
    </View>
  );
}

interface LoopEndProps {
  label: string;
  number: number;
  min: number;
  max: number;
  onChange(number: number): void;
}

function LoopEnd({ label, number, min, max, onChange }: LoopEndProps) {
  const { score } = useSession();
  return (
    <View style={styles.line}>
      <Text style={styles.grows}>{label}</Text>
      <IconButton
        icon="minus"
        label={PLAYER.earlier(label)}
        disabled={number <= min}
        onPress={() => onChange(number - 1)}
      />
      <Text variant="number" style={styles.value}>
        {score.measures[number - 1]?.label}
      </Text>
      <IconButton
        icon="plus"
        label={PLAYER.later(label)}
        disabled={number >= max}
        onPress={() => onChange(number + 1)}
      />
    </View>
  );
}

function LoopEnds() {
  const { player, score } = useSession();
  const loop = usePlayerState((state) => state.loop);
  function loopHere() {
    const { number } = player.getState().step.measure;
    player.setLoop({ from: number, to: number });
  }
  return (
    <View>
      <View style={styles.line}>
        <Text variant="strong" style={styles.grows}>
          {PLAYER.loop}
        </Text>
        <Button
          label={loop ? PLAYER.endLoop : PLAYER.loopHere}
          onPress={loop ? () => player.setLoop(undefined) : loopHere}
        />
      </View>
      {loop && (
        <>
          <LoopEnd
            label={PLAYER.loopFrom}
            number={loop.from}
            min={1}
            max={loop.to}
            onChange={(from) => player.setLoop({ ...loop, from })}
          />
          <LoopEnd
            label={PLAYER.loopTo}
            number={loop.to}
            min={loop.from}
            max={score.measures.length}
            onChange={(to) => player.setLoop({ ...loop, to })}
          />
        </>
      )}
    </View>
  );
}

export function OptionsSheet({ onClose }: { onClose(): void }) {
  return (
    <BottomSheet title={PLAYER.options} onClose={onClose} doneTestID="player-options-done">
      <Volume />
      <Perforation />
      <LoopEnds />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  grows: { flex: 1 },
  value: { minWidth: TOUCH, textAlign: 'center' },
});
