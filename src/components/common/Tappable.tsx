import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH } from '../../constants/theme';
import { guardedPress, type GuardedProps } from './guardedPress';

export interface TappableProps extends Omit<PressableProps, 'style'>, GuardedProps {
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: large enough for a thumb, and dimmed while pressed or disabled. */
export function Tappable({ style, disabled, once, onPress, ...props }: TappableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      // In a browser, Space presses only what has the role of a button.
      onKeyDown={(event) => {
        if (event.nativeEvent.key === ' ' && props.role) onPress?.();
      }}
      {...props}
      onPress={guardedPress(onPress, once ?? props.role === 'checkbox')}
      style={({ pressed }) => [styles.base, style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  base: { minWidth: TOUCH, minHeight: TOUCH, userSelect: 'none' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.35 },
});
