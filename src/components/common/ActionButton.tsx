import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

interface Props extends TappableProps {
  icon: IconName;
  /** One short word. Give `aria-label` where that says too little. */
  label: string;
  active?: boolean;
  /** Drawn in place of the icon. */
  children?: ReactNode;
}

/** One of the things to do with a score, in the row on its detail screen. */
export function ActionButton({ icon, label, active, children, ...props }: Props) {
  const tone = active ? 'accent' : 'ink';
  return (
    <Tappable aria-label={label} {...props} style={styles.button}>
      {children ?? <Icon name={icon} tone={tone} />}
      <Text variant="caption" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', gap: SPACE.xs, paddingVertical: SPACE.xs },
  label: { textAlign: 'center' },
});
