import { StyleSheet, View } from 'react-native';
import { ME } from '../../constants/strings/me';
import { SPACE } from '../../constants/theme';
import { useAppearance } from '../../context/ThemeProvider';
import { useSettings } from '../../hooks/library/useSettings';
import { useMetronomeSample } from '../../hooks/me/useMetronomeSample';
import { Segments } from '../common/Segments';
import { Text } from '../common/Text';

function Setting<T extends string>(props: Parameters<typeof Segments<T>>[0]) {
  return (
    <View style={styles.setting}>
      <Text variant="label" tone="muted" aria-hidden>
        {props.label}
      </Text>
      <Segments {...props} />
    </View>
  );
}

export function SettingsSection() {
  const { metronomeSound, labelStyle, setSetting } = useSettings();
  const playSample = useMetronomeSample();
  const { choice = 'system', choose } = useAppearance();
  return (
    <>
      <Setting label={ME.appearance} names={ME.appearances} chosen={choice} onChoose={choose} testID="appearance" />
      <Setting
        label={ME.metronomeSound}
        names={ME.metronomeSounds}
        chosen={metronomeSound}
        onChoose={(sound) => {
          setSetting('metronomeSound', sound);
          playSample(sound);
        }}
      />
      <Setting
        label={ME.labelStyle}
        names={ME.labelStyles}
        chosen={labelStyle}
        onChoose={(style) => setSetting('labelStyle', style)}
      />
    </>
  );
}

const styles = StyleSheet.create({ setting: { gap: SPACE.s } });
