import { StyleSheet } from 'react-native';
import { Button as PaperButton, type ButtonProps } from 'react-native-paper';
import { RADIUS, TOUCH, TYPE } from '../../constants/theme';
import { guardedPress, type GuardedProps } from './guardedPress';
import type { IconName } from './Icon';

type Passed = 'style' | 'testID' | 'compact' | 'accessibilityLabel' | 'disabled' | 'loading';

interface Props extends Pick<ButtonProps, Passed>, GuardedProps {
  onPress?(): void;
  label: string;
  icon?: IconName;
  mode?: 'contained' | 'outlined' | 'text';
}

export function Button({ label, mode = 'outlined', style, once, onPress, ...props }: Props) {
  const main = mode === 'contained';
  return (
    <PaperButton
      mode={mode}
      accessibilityLabel={label}
      {...props}
      onPress={guardedPress(onPress, once)}
      style={[styles.button, style]}
      contentStyle={main ? styles.main : styles.content}
      labelStyle={main ? TYPE.title : TYPE.strong}
    >
      {label}
    </PaperButton>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS },
  content: { minHeight: TOUCH },
  main: { minHeight: 52 },
});
