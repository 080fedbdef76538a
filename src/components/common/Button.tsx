import { RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/themedStyles';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

interface Props extends TappableProps {
  label: string;
  icon?: IconName;
  kind?: 'filled' | 'outlined' | 'plain';
}

export function Button({ label, icon, kind = 'outlined', style, ...props }: Props) {
  const styles = useStyles();
  const tone = kind === 'filled' ? 'onAccent' : 'accent';
  return (
    <Tappable aria-label={label} {...props} style={[styles.button, styles[kind], style]}>
      {icon && <Icon name={icon} tone={tone} />}
      <Text variant={kind === 'filled' ? 'title' : 'strong'} tone={tone} style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles((colours) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    borderRadius: RADIUS,
  },
  label: { flexShrink: 1 },
  filled: { minHeight: 52, backgroundColor: colours.accent },
  outlined: { borderWidth: 1, borderColor: colours.accent },
  plain: {},
}));
