import type { ReactNode } from 'react';
import { RADIUS } from '../../../constants/theme';
import { themedStyles } from '../../../hooks/themedStyles';
import { Icon, type IconName } from '../../common/Icon';
import { Tappable, type TappableProps } from '../../common/Tappable';
import { Text } from '../../common/Text';

interface Props extends TappableProps {
  icon: IconName;
  label: string;
  /** Shown under the icon, where the label is too long. */
  caption?: string;
  on: boolean;
  /** A badge. */
  children?: ReactNode;
}

export function Toggle({ icon, label, caption = label, on, children, ...props }: Props) {
  const styles = useStyles();
  const tone = on ? 'ground' : 'ink';
  return (
    <Tappable role="switch" aria-label={label} aria-checked={on} {...props} style={[styles.toggle, on && styles.on]}>
      <Icon name={icon} size={22} tone={tone} />
      <Text variant="caption" tone={tone} style={styles.caption}>
        {caption}
      </Text>
      {children}
    </Tappable>
  );
}

const useStyles = themedStyles((colours) => ({
  toggle: { flexShrink: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 3, borderRadius: RADIUS },
  caption: { textAlign: 'center' },
  on: { backgroundColor: colours.ink },
}));
