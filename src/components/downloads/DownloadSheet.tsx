import { COMMON } from '../../constants/strings/common';
import { DOWNLOADS } from '../../constants/strings/downloads';
import { useMembership } from '../../context/MembershipProvider';
import { useDownloadActions } from '../../hooks/downloads/useDownloadActions';
import { opensAsPreview, type Download } from '../../lib/downloads/manifest';
import { formatBytes } from '../../lib/format';
import { BottomSheet } from '../common/BottomSheet';
import { Button } from '../common/Button';
import { Text } from '../common/Text';

interface Props {
  download: Download;
  /** The score's, where the screen behind does not show which one is meant. */
  title?: string;
  onClose(): void;
}

/** Offers to delete a download, with a warning if it cannot be fetched again. */
export function DownloadSheet({ download, title, onClose }: Props) {
  const { remove, removalFailed, whyIrreplaceable } = useDownloadActions();
  const { isVip } = useMembership();
  const reason = whyIrreplaceable(download);
  const describe = opensAsPreview(download, isVip) ? DOWNLOADS.previewOnDevice : DOWNLOADS.onDevice;
  return (
    <BottomSheet title={title ?? DOWNLOADS.downloaded} closeLabel={reason && COMMON.cancel} onClose={onClose}>
      <Text>{describe(formatBytes(download.bytes))}</Text>
      {reason && (
        <Text role="alert" tone="danger">
          {DOWNLOADS.irreplaceable[reason]}
        </Text>
      )}
      {removalFailed && <Text tone="danger">{DOWNLOADS.notDeleted}</Text>}
      <Button once icon="delete-outline" label={DOWNLOADS.removeShort} onPress={() => remove(download.id)} />
    </BottomSheet>
  );
}
