import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/themedStyles';
import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';

interface Props extends PropsWithChildren {
  icon: IconName;
  title?: string;
  hint: string;
}

/** An inline notice in a sheet or a card. */
export function Note({ icon, title, hint, children }: Props) {
  const styles = useStyles();
  return (
    <View role="status" aria-live="polite" style={styles.note}>
      <Icon name={icon} tone="accent" />
      <View style={styles.words}>
        {title && <Text variant="strong">{title}</Text>}
        <Text variant="small">{hint}</Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    padding: SPACE.m,
    borderRadius: RADIUS,
    backgroundColor: colours.ground,
  },
  words: { flex: 1 },
}));
