/** The kinds of row that Practice options is made of. */
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { PLAYER } from '../../../constants/strings/player';
import { SPACE, TOUCH } from '../../../constants/theme';
import { IconButton } from '../../common/IconButton';
import { Perforation } from '../../common/Perforation';
import { Slider, type SliderProps } from '../../common/Slider';
import { Tappable } from '../../common/Tappable';
import { Text } from '../../common/Text';
import { SwitchKnob } from './SwitchKnob';

interface Words {
  label: string;
  hint?: string;
}

export function OptionGroup({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View style={styles.group}>
      <View style={styles.heading}>
        <Text variant="label" tone="accent" role="heading">
          {title}
        </Text>
        <Perforation style={styles.grows} />
      </View>
      {children}
    </View>
  );
}

export function OptionRow({ label, hint, children }: PropsWithChildren<Words>) {
  return (
    <View style={styles.row}>
      <View style={styles.grows}>
        <Text variant="strong">{label}</Text>
        {hint && (
          <Text variant="small" tone="muted">
            {hint}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

interface SwitchProps extends Words {
  on: boolean;
  onChange(on: boolean): void;
  testID: string;
}

export function SwitchRow({ on, onChange, testID, ...words }: SwitchProps) {
  return (
    <Tappable role="switch" aria-label={words.label} aria-checked={on} onPress={() => onChange(!on)} testID={testID}>
      <OptionRow {...words}>
        <SwitchKnob on={on} />
      </OptionRow>
    </Tappable>
  );
}

export function SliderRow({ hint, ...slider }: SliderProps & Words) {
  return (
    <View>
      <OptionRow label={slider.label} hint={hint}>
        <Text variant="number">{slider.valueText}</Text>
      </OptionRow>
      <View style={styles.slider}>
        <Slider {...slider} />
      </View>
    </View>
  );
}

interface StepperProps extends Words {
  value: number;
  min: number;
  max: number;
  onStep(by: 1 | -1): void;
  /** The names of the two buttons, where "less" and "more" would not do. */
  names?: [string, string];
}

/** `children` show the value. */
export function StepperRow({ value, min, max, onStep, names, children, ...words }: PropsWithChildren<StepperProps>) {
  const [less, more] = names ?? [PLAYER.less(words.label), PLAYER.more(words.label)];
  return (
    <OptionRow {...words}>
      <View style={styles.stepper}>
        <IconButton icon="minus" label={less} disabled={value <= min} onPress={() => onStep(-1)} />
        <View style={styles.value}>
          {typeof children === 'string' ? <Text variant="number">{children}</Text> : children}
        </View>
        <IconButton icon="plus" label={more} disabled={value >= max} onPress={() => onStep(1)} />
      </View>
    </OptionRow>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  row: { minHeight: TOUCH, flexDirection: 'row', alignItems: 'center', gap: SPACE.m, paddingVertical: 2 },
  grows: { flex: 1 },
  slider: { flexDirection: 'row', marginTop: -SPACE.s },
  stepper: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACE.s },
  value: { minWidth: 56, alignItems: 'center' },
});
