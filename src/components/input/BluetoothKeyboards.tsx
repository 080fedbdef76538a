import { useEffect, useSyncExternalStore } from 'react';
import { ActivityIndicator, Platform, StyleSheet, View } from 'react-native';
import { ANDROID_WITHOUT_LOCATION } from '../../constants/input';
import { COMMON } from '../../constants/strings/common';
import { INPUT } from '../../constants/strings/input';
import { SPACE } from '../../constants/theme';
import { useTheme } from '../../context/ThemeProvider';
import { useInputChoice } from '../../hooks/input/useInputChoice';
import { useMidiStatus } from '../../hooks/input/useMidi';
import type { BluetoothMidi } from '../../lib/input/bluetooth/bluetoothMidi';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Tappable } from '../common/Tappable';
import { Text } from '../common/Text';
import { OptionRow } from '../player/options/OptionRows';

const WORDS = INPUT.bluetooth;
const needsLocation = () => Platform.OS === 'android' && Number(Platform.Version) < ANDROID_WITHOUT_LOCATION;

/** The remembered keyboard, and the others in reach. It scans while it shows and none is connected. */
export function BluetoothKeyboards({ bluetooth }: { bluetooth: BluetoothMidi }) {
  const { colours } = useTheme();
  const [{ bluetooth: chosen }, change] = useInputChoice();
  const { status, found } = useSyncExternalStore(bluetooth.subscribe, bluetooth.getState);
  const { retry } = useMidiStatus();
  useEffect(() => bluetooth.scan(), [bluetooth]);

  const others = found
    .filter(({ id }) => id !== chosen?.id)
    .map(({ id, name }) => ({ id, name: name || WORDS.unnamed }));
  return (
    <View testID="bluetooth-keyboards">
      {chosen && (
        <OptionRow label={chosen.name} hint={status === 'unpaired' ? WORDS.pairingHint : undefined}>
          {retry && <Button compact label={COMMON.retry} onPress={retry} />}
          <Button compact mode="text" label={WORDS.forget} onPress={() => change({ bluetooth: undefined })} />
        </OptionRow>
      )}
      {others.map((keyboard) => (
        <Tappable
          key={keyboard.id}
          aria-label={WORDS.connectTo(keyboard.name)}
          onPress={() => change({ bluetooth: keyboard })}
        >
          <OptionRow label={keyboard.name}>
            <Text variant="strong" tone="accent">
              {WORDS.connect}
            </Text>
            <Icon name="bluetooth" tone="accent" />
          </OptionRow>
        </Tappable>
      ))}
      {(status === 'idle' || status === 'searching') && (
        <View style={styles.scanning}>
          <ActivityIndicator aria-hidden color={colours.accent} />
          <Text variant="small" tone="muted" style={styles.words}>
            {needsLocation() ? `${WORDS.scanning} ${WORDS.needsLocation}` : WORDS.scanning}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scanning: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m, paddingVertical: SPACE.s },
  words: { flex: 1 },
});
