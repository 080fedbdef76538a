import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { RootNavigator } from './src/components/navigation/RootNavigator';
import { ApiProvider } from './src/context/ApiProvider';
import { AudioProvider } from './src/context/AudioProvider';
import { StoreProvider } from './src/context/StoreProvider';
import { ThemeProvider } from './src/context/ThemeProvider';

export function App() {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ApiProvider>
          <StoreProvider>
            <AudioProvider>
              <ThemeProvider>
                <RootNavigator />
              </ThemeProvider>
            </AudioProvider>
          </StoreProvider>
        </ApiProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
