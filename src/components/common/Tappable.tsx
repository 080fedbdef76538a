import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH } from '../../constants/theme';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: large enough for a thumb, and dimmed while pressed or disabled. */
export function Tappable({ style, disabled, ...props }: TappableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      // In a browser, Space presses only what has the role of a button.
      onKeyDown={(event) => {
        if (event.nativeEvent.key === ' ' && props.role) props.onPress?.();
      }}
      {...props}
      style={({ pressed }) => [styles.base, style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  base: { minWidth: TOUCH, minHeight: TOUCH, userSelect: 'none' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.35 },
});
