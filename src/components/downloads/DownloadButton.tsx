import { useState } from 'react';
import { DOWNLOADS } from '../../constants/strings/downloads';
import { useDownloadActions } from '../../hooks/downloads/useDownloadActions';
import { useDownloads, useTransfers } from '../../hooks/downloads/useDownloads';
import { formatBytes } from '../../lib/format';
import { ActionButton } from '../common/ActionButton';
import { DownloadSheet } from './DownloadSheet';

/** Starts a download, shows its progress and stops it, and then offers to delete it. */
export function DownloadButton({ score: { id } }: { score: { id: string } }) {
  const { add, remove } = useDownloadActions();
  const download = useDownloads((state) => state.saved.get(id));
  const transfer = useTransfers((all) => all.get(id));
  const [isOpen, setOpen] = useState(false);
  if (isOpen && !download) setOpen(false);

  if (transfer && !transfer.failure) {
    return (
      <ActionButton
        once
        testID="download"
        icon="progress-download"
        label={DOWNLOADS.progress(transfer.progress)}
        aria-label={DOWNLOADS.downloading(transfer.progress)}
        onPress={() => remove(id)}
      />
    );
  }
  if (!download) {
    return (
      <ActionButton once testID="download" icon="tray-arrow-down" label={DOWNLOADS.download} onPress={() => add(id)} />
    );
  }

  const size = formatBytes(download.bytes);
  return (
    <>
      <ActionButton
        once
        testID="download"
        active
        icon="check-circle"
        label={size}
        aria-label={`${DOWNLOADS.downloaded}, ${size}`}
        onPress={() => setOpen(true)}
      />
      {isOpen && <DownloadSheet download={download} onClose={() => setOpen(false)} />}
    </>
  );
}
