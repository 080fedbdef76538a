import { useState } from 'react';
import { Portal } from 'react-native-paper';
import { COLLECTIONS, SYNC } from '../../constants/strings/library';
import { useLibrary } from '../../context/LibraryProvider';
import { useLibraryView } from '../../hooks/library/useLibraryView';
import { Banner } from '../common/Banner';
import { NoticeBar } from '../common/NoticeBar';

const useDeviceFailure = () => useLibraryView(({ store }) => store.getState().failure);

/** What the Library has to tell: that the device is failing, or that two collections had one name. */
export function Notices() {
  const library = useLibrary();
  const failure = useDeviceFailure();
  const renamed = useLibraryView(({ collections }) => collections().find(({ renamedFrom }) => renamedFrom));
  if (failure) {
    return <Banner icon="alert-outline" {...SYNC.device[failure]} onRetry={() => void library.store.settle()} />;
  }
  if (!renamed?.renamedFrom) return null;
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
