import { View } from 'react-native';
import { MEMBERSHIP } from '../../constants/strings/membership';
import { RADIUS } from '../../constants/theme';
import { themedStyles } from '../../hooks/themedStyles';
import { useSessionsLeft } from '../../hooks/upgrade/usePlayAlongLimit';
import { Text } from '../common/Text';

/** The day's free sessions, on the corner of the control that would use one. */
export function SessionsLeftBadge() {
  const styles = useStyles();
  const left = useSessionsLeft();
  if (left === undefined) return null;
  return (
    <View accessible role="img" aria-label={MEMBERSHIP.sessionsLeft(left)} style={styles.badge} testID="sessions-left">
      <Text variant="label" tone="muted" allowFontScaling={false}>
        {left}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  badge: {
    position: 'absolute',
    top: 2,
    right: 2,
    paddingHorizontal: 3,
    borderRadius: RADIUS,
    backgroundColor: colours.surface,
    pointerEvents: 'none',
  },
}));
