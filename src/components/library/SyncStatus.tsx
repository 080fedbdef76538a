import { useNavigation } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import { SYNC } from '../../constants/strings/library';
import { SPACE } from '../../constants/theme';
import { useAccount } from '../../context/AccountProvider';
import { useSync } from '../../context/LibraryProvider';
import { useOnline } from '../../context/ConnectivityProvider';
import { useLibraryView } from '../../hooks/library/useLibraryView';
import { Icon, type IconName } from '../common/Icon';
import { Tappable } from '../common/Tappable';
import { Text } from '../common/Text';
import type { RootNavigation } from '../navigation/routes';

/** Says where the user's data is. A tap leads a guest to signing in, and syncs an account. */
export function SyncStatus() {
  const navigation = useNavigation<RootNavigation>();
  const { user } = useAccount();
  const sync = useSync();
  const online = useOnline();
  const { failure, starting, refused } = useSyncExternalStore(sync.subscribe, sync.getState);
  const waiting = useLibraryView((library) => library.waiting());

  function status(): [IconName, string] {
    if (!user) return ['cellphone', SYNC.guest];
    if (refused.length > 0) return ['cloud-alert-outline', SYNC.failed];
    if (online && !failure)
      return starting || waiting ? ['cloud-sync-outline', SYNC.syncing] : ['cloud-check-outline', SYNC.synced];
    return ['cloud-off-outline', waiting ? SYNC.waiting(waiting) : online ? SYNC.failed : SYNC.offline];
  }
  const [icon, words] = status();

  return (
    <Tappable
      testID="sync-status"
      aria-label={user ? `${words}. ${SYNC.again}` : SYNC.guestLabel}
      onPress={() => (user ? void sync.tryAgain() : navigation.navigate('Tabs', { screen: 'Me' }))}
      style={styles.status}
    >
      <Icon name={icon} size={18} tone="muted" />
      <Text variant="small" tone="muted" style={styles.words}>
        {words}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  status: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  words: { flexShrink: 1 },
});
