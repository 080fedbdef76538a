import { View, type StyleProp, type ViewStyle } from 'react-native';
import { COMMON } from '../../constants/strings/common';
import { RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/themedStyles';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon?: IconName;
  title: string;
  hint: string;
  onRetry?(): void;
  retryLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** Reports a problem beside content that can still be used. */
export function Banner({ icon = 'cloud-off-outline', title, hint, onRetry, retryLabel = COMMON.retry, style }: Props) {
  const styles = useStyles();
  return (
    <View role="alert" style={[styles.banner, style]}>
      <Icon name={icon} tone="accent" />
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      </View>
      {onRetry && <Button label={retryLabel} onPress={onRetry} />}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    marginHorizontal: SPACE.l,
    marginVertical: SPACE.s,
    padding: SPACE.m,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colours.accent,
    backgroundColor: colours.surface,
  },
  words: { flex: 1 },
}));
