import { Linking, Platform, StyleSheet, View } from 'react-native';
import { COMMON } from '../../constants/strings/common';
import { INPUT } from '../../constants/strings/input';
import { SPACE } from '../../constants/theme';
import { useAudio } from '../../context/AudioProvider';
import { useInputChoice } from '../../hooks/input/useInputChoice';
import { OFFERED_SOURCES, useInputStatus } from '../../hooks/input/useInputStatus';
import type { NoteSource } from '../../lib/keyboard/noteInput';
import { Button } from '../common/Button';
import { Segments } from '../common/Segments';
import { Text } from '../common/Text';
import { LevelMeter } from './LevelMeter';
import { MidiOptions } from './MidiOptions';

const NAMES = Object.fromEntries(OFFERED_SOURCES.map((source) => [source, INPUT.sources[source]]));
const REMEDY = Platform.OS === 'web' ? INPUT.allowInBrowser : INPUT.allowInSettings;

/** The choice of screen, microphone or MIDI keyboard, and how the chosen one is doing. */
export function InputChooser() {
  const { inputs } = useAudio()();
  const [{ source }, change] = useInputChoice();
  const { status, names, failure, retry } = useInputStatus();

  function choose(chosen: NoteSource) {
    change({ source: chosen });
    if (chosen !== 'screen') inputs[chosen].ask();
  }

  function hint() {
    if (source === 'screen') return INPUT.screenHint;
    if (failure)
      return [failure.message, ...(failure.reason === 'refused' ? [REMEDY] : []), INPUT.screenWorks].join(' ');
    if (source === 'microphone') return INPUT.microphoneHint;
    if (status !== 'on') return INPUT.asking;
    return names.length > 0 ? INPUT.connected(names) : INPUT.noKeyboard;
  }

  const failed = source !== 'screen' && failure;
  return (
    <View style={styles.chooser}>
      <Segments
        label={INPUT.title}
        names={NAMES as Record<NoteSource, string>}
        chosen={source}
        onChoose={choose}
        testID="input"
      />
      <Text variant="small" tone={failed ? 'danger' : 'muted'} aria-live="polite" testID="input-status">
        {hint()}
      </Text>
      {failed && failed.reason !== 'unsupported' && (
        <View style={styles.actions}>
          <Button label={COMMON.retry} onPress={retry} />
          {failed.reason === 'refused' && Platform.OS !== 'web' && (
            <Button label={INPUT.openSettings} onPress={() => void Linking.openSettings()} />
          )}
        </View>
      )}
      {source === 'microphone' && <LevelMeter />}
      {source === 'midi' && <MidiOptions />}
    </View>
  );
}

const styles = StyleSheet.create({
  chooser: { gap: SPACE.s, paddingVertical: SPACE.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
});
