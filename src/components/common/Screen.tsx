import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../hooks/themedStyles';

/** Keeps a screen clear of the notch and the system's bars. Above a tab bar, the bar takes the bottom inset. */
export function Screen({ children, aboveTabs }: PropsWithChildren<{ aboveTabs?: boolean }>) {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const insets = { paddingTop: top, paddingRight: right, paddingBottom: aboveTabs ? 0 : bottom, paddingLeft: left };
  return <View style={[styles.screen, insets]}>{children}</View>;
}

const useStyles = themedStyles((colours) => ({ screen: { flex: 1, backgroundColor: colours.ground } }));
