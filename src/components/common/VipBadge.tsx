import { View, type StyleProp, type ViewStyle } from 'react-native';
import { COMMON } from '../../constants/strings/common';
import { RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/themedStyles';
import { Text } from './Text';

export function VipBadge({ style, testID }: { style?: StyleProp<ViewStyle>; testID?: string }) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, style]} testID={testID}>
      <Text variant="label" tone="ground">
        {COMMON.vip}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  badge: { paddingHorizontal: SPACE.xs + 2, paddingVertical: 1, borderRadius: RADIUS, backgroundColor: colours.ink },
}));
