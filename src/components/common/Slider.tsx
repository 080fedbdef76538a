import NativeSlider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import { TOUCH } from '../../constants/theme';
import { useTheme } from '../../context/ThemeProvider';

interface Props {
  label: string;
  /** The value in words, for screen readers. */
  valueText: string;
  value: number;
  max: number;
  step: number;
  onChange(value: number): void;
}

export function Slider({ label, valueText, value, max, step, onChange }: Props) {
  const { colours } = useTheme();
  return (
    <NativeSlider
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={valueText}
      value={value}
      maximumValue={max}
      step={step}
      tapToSeek
      onValueChange={onChange}
      minimumTrackTintColor={colours.accent}
      maximumTrackTintColor={colours.rule}
      thumbTintColor={colours.accent}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({ slider: { flex: 1, height: TOUCH } });
