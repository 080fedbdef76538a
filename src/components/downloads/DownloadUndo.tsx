import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { DOWNLOADS } from '../../constants/strings/downloads';
import { LIBRARY } from '../../constants/strings/library';
import { useDownloadsModel } from '../../context/DownloadsProvider';
import { useCachedScore } from '../../hooks/catalogue/useSummaries';
import { useDownloads } from '../../hooks/downloads/useDownloads';
import { NoticeBar } from '../common/NoticeBar';

/** Offers the last deleted download back. Its files go when the offer ends, or its screen is left. */
export function DownloadUndo() {
  const downloads = useDownloadsModel();
  const deleted = useDownloads((state) => state.deleted);
  const title = useCachedScore(deleted?.id)?.summary?.title;
  useFocusEffect(useCallback(() => () => downloads.forgetDeleted(), [downloads]));
  if (!deleted) return null;
  return (
    <NoticeBar
      key={deleted.folder}
      inSafeArea
      onDismiss={() => downloads.forgetDeleted()}
      action={{ label: LIBRARY.undo, onPress: () => void downloads.undoDelete() }}
    >
      {DOWNLOADS.deleted(title)}
    </NoticeBar>
  );
}
