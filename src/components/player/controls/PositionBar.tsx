import { StyleSheet, View } from 'react-native';
import { PLAYER } from '../../../constants/strings';
import { SPACE } from '../../../constants/theme';
import { useSession } from '../../../context/PlayerProvider';
import type { LoopPicker } from '../../../hooks/useLoopPicker';
import { usePlayerState } from '../../../hooks/usePlayerState';
import { Button } from '../../common/Button';
import { IconButton } from '../../common/IconButton';
import { Slider } from '../../common/Slider';
import { Text } from '../../common/Text';

function Position() {
  const { player, score } = useSession();
  const progress = usePlayerState((state) => state.progress);
  const label = usePlayerState((state) => state.step.measure.label);
  return (
    <>
      <IconButton icon="skip-previous" label={PLAYER.restart} onPress={() => player.restart()} testID="restart" />
      <Slider
        label={PLAYER.position}
        valueText={PLAYER.measure(label)}
        value={progress}
        max={Math.max(1, score.playOrder.length - 1)}
        step={1}
        onChange={(step) => step !== player.getState().progress && player.seekStep(step)}
      />
      <Text variant="number" tone="muted" style={styles.measure}>
        {PLAYER.measureShort(label)}
      </Text>
    </>
  );
}

/** The seek slider, which gives way to an instruction or a failure. */
export function PositionBar({ loopPicker, soundFailed }: { loopPicker: LoopPicker; soundFailed: boolean }) {
  const { picking } = loopPicker;
  const instruction = picking && (picking.from === undefined ? PLAYER.pickLoopStart : PLAYER.pickLoopEnd);
  const notice = soundFailed ? PLAYER.soundFailed : instruction;
  return (
    <View style={styles.bar}>
      {notice ? (
        <Text variant="strong" tone="accent" role="alert" numberOfLines={2} style={styles.notice}>
          {notice}
        </Text>
      ) : (
        <Position />
      )}
      {picking && <Button kind="plain" label={PLAYER.cancel} onPress={loopPicker.toggle} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 2, flexDirection: 'row', alignItems: 'center', paddingLeft: SPACE.xs },
  measure: { minWidth: 76, paddingRight: SPACE.m, textAlign: 'right' },
  notice: { flex: 1, paddingLeft: SPACE.m },
});
