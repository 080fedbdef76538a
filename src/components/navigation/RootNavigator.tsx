import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';
import { APP_NAME } from '../../constants/strings/common';
import { DISCOVER } from '../../constants/strings/discover';
import { PATH } from '../../constants/strings/learn';
import { PERFORM } from '../../constants/strings/perform';
import { useEarlyAudio } from '../../context/AudioProvider';
import { useTheme } from '../../context/ThemeProvider';
import { useLibraryScores } from '../../hooks/library/useLibraryScores';
import { ComposersScreen, SetsScreen } from '../browse/GroupListScreens';
import { ComposerScreen, SetScreen } from '../browse/GroupScreens';
import { withErrorBoundary } from '../common/ErrorBoundary';
import { DrillScreen } from '../learn/DrillScreen';
import { PathScreen } from '../learn/PathScreen';
import { CollectionScreen } from '../library/CollectionScreen';
import { PerformCollectionScreen, PerformSetScreen } from '../perform/PerformScreens';
import { PlayerScreen } from '../player/PlayerScreen';
import { ScoreDetailScreen } from '../score-detail/ScoreDetailScreen';
import { TakeScreen } from '../takes/TakeScreen';
import { linking, type RootRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createStackNavigator<RootRoutes>();

const documentTitle = {
  formatter: (options?: { title?: string }) => [options?.title, APP_NAME].filter(Boolean).join(' · '),
};

export function RootNavigator() {
  const { dark, colours } = useTheme();
  useLibraryScores();
  useEarlyAudio();
  const theme = useMemo(() => {
    const { accent, ground, surface, ink, rule } = colours;
    const colors = {
      primary: accent,
      notification: accent,
      background: ground,
      card: surface,
      text: ink,
      border: rule,
    };
    return { ...DefaultTheme, dark, colors };
  }, [dark, colours]);

  return (
    <NavigationContainer linking={linking} theme={theme} documentTitle={documentTitle}>
      <Stack.Navigator screenLayout={withErrorBoundary} screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Composers" component={ComposersScreen} options={{ title: DISCOVER.composers }} />
        <Stack.Screen name="Sets" component={SetsScreen} options={{ title: DISCOVER.sets }} />
        <Stack.Screen
          name="Composer"
          component={ComposerScreen}
          options={({ route }) => ({ title: route.params.composer })}
        />
        <Stack.Screen name="Set" component={SetScreen} options={({ route }) => ({ title: route.params.set })} />
        <Stack.Screen name="Path" component={PathScreen} options={{ title: PATH.title }} />
        {/* A finger that slides off the lowest key must not go back. */}
        <Stack.Screen name="Drill" component={DrillScreen} options={{ gestureEnabled: false }} />
        <Stack.Screen name="Collection" component={CollectionScreen} />
        <Stack.Screen name="Score" component={ScoreDetailScreen} />
        {/* A swipe in the Player turns the page, so it must not also go back. */}
        <Stack.Screen name="Player" component={PlayerScreen} options={{ animation: 'none', gestureEnabled: false }} />
        <Stack.Screen name="Take" component={TakeScreen} options={{ animation: 'none', gestureEnabled: false }} />
        <Stack.Group screenOptions={{ title: PERFORM.perform, animation: 'none', gestureEnabled: false }}>
          <Stack.Screen name="PerformCollection" component={PerformCollectionScreen} />
          <Stack.Screen name="PerformSet" component={PerformSetScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
