import { useState } from 'react';
import { DOWNLOADS } from '../../constants/strings/downloads';
import { useDownloadActions } from '../../hooks/downloads/useDownloadActions';
import { useDownloads } from '../../hooks/downloads/useDownloads';
import { formatBytes } from '../../lib/format';
import type { ScoreSummary } from '../../lib/score/schema';
import { ActionButton } from '../common/ActionButton';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { Text } from '../common/Text';

/** Starts a download, shows its progress and stops it, and then offers to delete it. */
export function DownloadButton({ score }: { score: ScoreSummary }) {
  const { add, remove, isUndeleted } = useDownloadActions();
  const download = useDownloads((state) => state.saved.get(score.id));
  const transfer = useDownloads((state) => state.transfers.get(score.id));
  const [openFor, setOpenFor] = useState<string>();

  if (transfer && !transfer.failure) {
    return (
      <ActionButton
        testID="download"
        icon="progress-download"
        label={DOWNLOADS.progress(transfer.progress)}
        aria-label={DOWNLOADS.downloading(transfer.progress)}
        onPress={() => remove(score.id)}
      />
    );
  }
  if (!download) {
    return (
      <ActionButton testID="download" icon="tray-arrow-down" label={DOWNLOADS.download} onPress={() => add(score)} />
    );
  }

  const size = formatBytes(download.bytes);
  return (
    <>
      <ActionButton
        testID="download"
        active
        icon="check-circle"
        label={size}
        aria-label={`${DOWNLOADS.downloaded}, ${size}`}
        onPress={() => setOpenFor(download.folder)}
      />
      {openFor === download.folder && (
        <BottomSheet title={DOWNLOADS.downloaded} onClose={() => setOpenFor(undefined)}>
          <Text>{DOWNLOADS.onDevice(size)}</Text>
          {isUndeleted && <Text tone="danger">{DOWNLOADS.notDeleted}</Text>}
          <Button icon="delete-outline" label={DOWNLOADS.removeShort} onPress={() => remove(score.id)} />
        </BottomSheet>
      )}
    </>
  );
}
