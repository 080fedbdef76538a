import { useState } from 'react';
import { View } from 'react-native';
import { METER } from '../../constants/input';
import { INPUT } from '../../constants/strings/input';
import { SPACE } from '../../constants/theme';
import { useAudio } from '../../context/AudioProvider';
import { useListening } from '../../hooks/input/useListening';
import { themedStyles } from '../../hooks/themedStyles';
import { meterLevel } from '../../lib/input/microphone';
import { Icon } from '../common/Icon';

/** Holds the microphone open while it shows. */
export function LevelMeter() {
  const styles = useStyles();
  const [level, setLevel] = useState(0);
  useListening(useAudio()().inputs.microphone, true, () => {
    const measure = meterLevel();
    return [(chunk) => setLevel(measure(chunk))];
  });
  return (
    <View
      accessible
      role="meter"
      aria-label={INPUT.level}
      aria-valuemin={0}
      aria-valuemax={METER.slots}
      aria-valuenow={level}
      style={styles.meter}
      testID="input-level"
    >
      <Icon name="microphone" tone="muted" />
      {Array.from({ length: METER.slots }, (_, slot) => (
        <View key={slot} style={[styles.slot, slot < level && styles.filled]} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  meter: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  slot: { flex: 1, height: 8, borderRadius: 4, backgroundColor: colours.rule },
  filled: { backgroundColor: colours.accent },
}));
