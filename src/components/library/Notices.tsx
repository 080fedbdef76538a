import { useState, useSyncExternalStore } from 'react';
import { Portal } from 'react-native-paper';
import { COLLECTIONS, SYNC } from '../../constants/strings/library';
import { useLibrary, useSync } from '../../context/LibraryProvider';
import { useLibraryView } from '../../hooks/library/useLibraryView';
import { Banner } from '../common/Banner';
import { NoticeBar } from '../common/NoticeBar';
import { RefusedChanges } from './RefusedChanges';

/** Of the user's own store, also while the guest's is still on show because that one cannot be read. */
function useDeviceFailure() {
  const { store } = useSync();
  return useSyncExternalStore(store.subscribe, () => store.getState().failure);
}

/** What the Library has to tell: that the device is failing, that two collections had one name, or of a refusal. */
export function Notices() {
  const library = useLibrary();
  const sync = useSync();
  const failure = useDeviceFailure();
  const renamed = useLibraryView(({ collections }) => collections().find(({ renamedFrom }) => renamedFrom));
  if (failure) {
    return <Banner icon="alert-outline" {...SYNC.device[failure]} onRetry={() => void sync.now()} />;
  }
  if (!renamed?.renamedFrom) return <RefusedChanges />;
  return (
    <Banner
      icon="playlist-edit"
      title={COLLECTIONS.clash(renamed.renamedFrom)}
      hint={COLLECTIONS.clashHint(renamed.name)}
      retryLabel={COLLECTIONS.clashSeen}
      onRetry={() => library.renameCollection(renamed.id, renamed.name)}
    />
  );
}

/** Says so on any screen when saving begins to fail. */
export function SaveFailure() {
  return useDeviceFailure() === 'write' ? <FailureBar /> : null;
}

function FailureBar() {
  const [visible, setVisible] = useState(true);
  const { title, hint } = SYNC.device.write;
  if (!visible) return null;
  return (
    <Portal>
      <NoticeBar onDismiss={() => setVisible(false)}>{`${title}. ${hint}`}</NoticeBar>
    </Portal>
  );
}
