import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { ADD_SCORE } from '../../constants/strings/userScores';
import { RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/themedStyles';
import { useIncomingFiles } from '../../hooks/userScores/useIncomingFiles';
import { Icon } from '../common/Icon';
import { NoticeBar } from '../common/NoticeBar';
import { Text } from '../common/Text';
import type { RootNavigation } from '../navigation/routes';

/** Mounted once. A file that is opened in the app or dropped on it leads to My scores, from any screen. */
export function IncomingFiles({ navigation }: { navigation: RootNavigation }) {
  const styles = useStyles();
  const { isHovering, hasFailed, dismiss } = useIncomingFiles(() =>
    navigation.navigate('Tabs', { screen: 'Library', params: { segment: 'own' } }, { pop: true }),
  );
  if (!isHovering && !hasFailed) return null;
  return (
    <Portal>
      {isHovering ? (
        <View style={[StyleSheet.absoluteFill, styles.target]}>
          <Icon name="tray-arrow-down" size={40} tone="accent" />
          <Text variant="heading">{ADD_SCORE.drop}</Text>
        </View>
      ) : (
        <NoticeBar stays onDismiss={dismiss}>
          {ADD_SCORE.failed}
        </NoticeBar>
      )}
    </Portal>
  );
}

const useStyles = themedStyles((colours) => ({
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.s,
    margin: SPACE.s,
    borderRadius: RADIUS,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colours.accent,
    backgroundColor: colours.surface,
    pointerEvents: 'none',
  },
}));
