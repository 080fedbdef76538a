import { Linking, Platform, StyleSheet, View } from 'react-native';
import { ANDROID_WITHOUT_LOCATION } from '../../constants/input';
import { COMMON } from '../../constants/strings/common';
import { INPUT } from '../../constants/strings/input';
import { SPACE } from '../../constants/theme';
import { OFFERED_SOURCES, useInputStatus } from '../../hooks/input/useInputStatus';
import { useMidiStatus } from '../../hooks/input/useMidi';
import type { NoteSource } from '../../lib/keyboard/noteInput';
import { Button } from '../common/Button';
import { Segments } from '../common/Segments';
import { Text } from '../common/Text';
import { LevelMeter } from './LevelMeter';
import { MidiOptions } from './MidiOptions';

const NAMES = Object.fromEntries(OFFERED_SOURCES.map((source) => [source, INPUT.sources[source]]));

function remedyFor(source: NoteSource): string {
  if (Platform.OS === 'web') return INPUT.allowInBrowser;
  if (Platform.OS !== 'android' || source !== 'midi') return INPUT.allowInSettings;
  return INPUT.bluetooth.allowOnAndroid(Number(Platform.Version) < ANDROID_WITHOUT_LOCATION);
}

/** The choice of screen, microphone or MIDI keyboard, with the chosen one's status. */
export function InputChooser() {
  const { source, status, failure, choose } = useInputStatus();
  const { names, link, problem } = useMidiStatus();

  function hint() {
    if (failure) {
      const remedy = failure.reason === 'refused' ? [remedyFor(failure.source)] : [];
      return [failure.message, ...remedy, INPUT.screenWorks].join(' ');
    }
    if (source === 'screen') return INPUT.screenHint;
    if (source === 'microphone') return INPUT.microphoneHint;
    if (status !== 'on') return INPUT.asking;
    return link === 'connecting' ? INPUT.bluetooth.connecting : (problem ?? INPUT.connected(names));
  }

  return (
    <View style={styles.chooser}>
      <Segments
        label={INPUT.title}
        names={NAMES as Record<NoteSource, string>}
        chosen={source}
        onChoose={choose}
        testID="input"
      />
      <Text variant="small" tone={failure ? 'danger' : 'muted'} aria-live="polite" testID="input-status">
        {hint()}
      </Text>
      {failure && failure.reason !== 'unsupported' && (
        <View style={styles.actions}>
          <Button label={COMMON.retry} onPress={failure.retry} />
          {failure.reason === 'refused' && Platform.OS !== 'web' && (
            <Button label={INPUT.openSettings} onPress={() => void Linking.openSettings()} />
          )}
        </View>
      )}
      {source === 'microphone' && <LevelMeter />}
      {source === 'midi' && <MidiOptions isOpen={status === 'on'} />}
    </View>
  );
}

const styles = StyleSheet.create({
  chooser: { gap: SPACE.s, paddingVertical: SPACE.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
});
