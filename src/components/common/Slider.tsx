import NativeSlider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';
import { TOUCH } from '../../constants/theme';
import { useTheme } from '../../context/ThemeProvider';
import { clamp } from '../../lib/numbers';
import { adjustable } from './adjustable';

export interface SliderProps {
  label: string;
  /** The value in words, for screen readers. */
  valueText: string;
  value: number;
  min?: number;
  max: number;
  step: number;
  onChange(value: number): void;
}

/** Screen readers get the view around the native slider, which itself takes no `aria-*` props. */
export function Slider({ label, valueText, value, min = 0, max, step, onChange }: SliderProps) {
  const { colours } = useTheme();
  const onStep = (by: number) => onChange(clamp(value + by * step, min, max));
  return (
    <View {...adjustable(label, { min, max, now: value, text: valueText }, onStep)} style={styles.frame}>
      <NativeSlider
        importantForAccessibility="no-hide-descendants"
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        tapToSeek
        onValueChange={onChange}
        minimumTrackTintColor={colours.accent}
        maximumTrackTintColor={colours.rule}
        thumbTintColor={colours.accent}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1 }, slider: { height: TOUCH } });
