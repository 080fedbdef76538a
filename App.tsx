import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SaveFailure } from './src/components/library/Notices';
import { AccountNotice } from './src/components/me/AccountNotice';
import { RootNavigator } from './src/components/navigation/RootNavigator';
import { UpgradeSheet } from './src/components/upgrade/UpgradeSheet';
import { AccountProvider } from './src/context/AccountProvider';
import { ApiProvider } from './src/context/ApiProvider';
import { AudioProvider } from './src/context/AudioProvider';
import { CacheProvider } from './src/context/CacheProvider';
import { ConnectivityProvider } from './src/context/ConnectivityProvider';
import { DownloadsProvider } from './src/context/DownloadsProvider';
import { LibraryProvider } from './src/context/LibraryProvider';
import { MembershipProvider } from './src/context/MembershipProvider';
import { TakesProvider } from './src/context/TakesProvider';
import { ThemeProvider } from './src/context/ThemeProvider';
import { UserScoresProvider } from './src/context/UserScoresProvider';

/** Outermost first: each may use those before it. */
const PROVIDERS = [
  ConnectivityProvider,
  ApiProvider,
  AccountProvider,
  CacheProvider,
  MembershipProvider,
  DownloadsProvider,
  UserScoresProvider,
  LibraryProvider,
  TakesProvider,
  AudioProvider,
  ThemeProvider,
];

export function App() {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        {PROVIDERS.reduceRight(
          (children, Provider) => (
            <Provider>{children}</Provider>
          ),
          <>
            <RootNavigator />
            <UpgradeSheet />
            <AccountNotice />
            <SaveFailure />
          </>,
        )}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
