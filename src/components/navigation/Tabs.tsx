import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DISCOVER } from '../../constants/strings/discover';
import { LEARN } from '../../constants/strings/learn';
import { LIBRARY } from '../../constants/strings/library';
import { ME } from '../../constants/strings/me';
import { SEARCH } from '../../constants/strings/search';
import { TYPE } from '../../constants/theme';
import { useTheme } from '../../context/ThemeProvider';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useUserKey } from '../../hooks/useUserKey';
import { withErrorBoundary } from '../common/ErrorBoundary';
import { Icon, type IconName } from '../common/Icon';
import { DiscoverScreen } from '../discover/DiscoverScreen';
import { LearnScreen } from '../learn/LearnScreen';
import { LibraryScreen } from '../library/LibraryScreen';
import { MeScreen } from '../me/MeScreen';
import { SearchScreen } from '../search/SearchScreen';
import { IncomingFiles } from '../userScores/IncomingFiles';
import type { RootNavigation, TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

/** The default height cuts the descenders of a label below its icon. */
const STACKED_HEIGHT = 56;

function tab(title: string, icon: IconName) {
  const tabBarIcon = ({ focused }: { focused: boolean }) => <Icon name={icon} tone={focused ? 'accent' : 'muted'} />;
  return { title, tabBarIcon, tabBarAccessibilityLabel: title };
}

function TabNavigator({ navigation }: { navigation: RootNavigation }) {
  const { colours } = useTheme();
  const { width, height } = useWindowDimensions();
  const isTablet = useIsTablet();
  const userKey = useUserKey();
  const { bottom } = useSafeAreaInsets();
  // Under a screen that was opened by its address, the tabs would only take the line from it.
  const [wasShown, setWasShown] = useState(navigation.isFocused);
  useEffect(() => navigation.addListener('focus', () => setWasShown(true)), [navigation]);
  if (!wasShown) return null;

  const isWide = width > height || isTablet;
  return (
    <Tab.Navigator
      screenLayout={withErrorBoundary}
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: isWide ? 'beside-icon' : 'below-icon',
        tabBarLabelStyle: isWide ? TYPE.strong : TYPE.caption,
        tabBarStyle: isWide ? undefined : { height: STACKED_HEIGHT + bottom },
        tabBarInactiveTintColor: colours.muted,
      }}
    >
      {/* A search, a scrolled list or an Undo must not pass to the next user. */}
      <Tab.Group navigationKey={userKey}>
        <Tab.Screen name="Discover" component={DiscoverScreen} options={tab(DISCOVER.title, 'piano')} />
        <Tab.Screen name="Search" component={SearchScreen} options={tab(SEARCH.title, 'magnify')} />
        <Tab.Screen name="Learn" component={LearnScreen} options={tab(LEARN.title, 'school-outline')} />
        <Tab.Screen name="Library" component={LibraryScreen} options={tab(LIBRARY.title, 'bookshelf')} />
      </Tab.Group>
      <Tab.Screen name="Me" component={MeScreen} options={tab(ME.title, 'account-outline')} />
    </Tab.Navigator>
  );
}

/** Always at the bottom of the stack, so it also receives files for the screens above it. */
export function Tabs({ navigation }: { navigation: RootNavigation }) {
  return (
    <>
      <TabNavigator navigation={navigation} />
      <IncomingFiles navigation={navigation} />
    </>
  );
}
