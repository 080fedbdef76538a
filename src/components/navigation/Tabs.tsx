import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DISCOVER } from '../../constants/strings/discover';
import { SEARCH } from '../../constants/strings/search';
import { TYPE } from '../../constants/theme';
import { useTheme } from '../../context/ThemeProvider';
import { withErrorBoundary } from '../common/ErrorBoundary';
import { Icon, type IconName } from '../common/Icon';
import { DiscoverScreen } from '../discover/DiscoverScreen';
import { SearchScreen } from '../search/SearchScreen';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

function tab(title: string, icon: IconName) {
  const tabBarIcon = ({ focused }: { focused: boolean }) => <Icon name={icon} tone={focused ? 'accent' : 'muted'} />;
  return { title, tabBarIcon, tabBarAccessibilityLabel: title };
}

export function Tabs() {
  const { colours } = useTheme();
  return (
    <Tab.Navigator
      screenLayout={withErrorBoundary}
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'beside-icon',
        tabBarLabelStyle: TYPE.strong,
        tabBarInactiveTintColor: colours.muted,
      }}
    >
      <Tab.Screen name="Discover" component={DiscoverScreen} options={tab(DISCOVER.title, 'piano')} />
      <Tab.Screen name="Search" component={SearchScreen} options={tab(SEARCH.title, 'magnify')} />
    </Tab.Navigator>
  );
}
