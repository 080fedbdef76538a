import { DOWNLOADS } from '../../constants/strings/downloads';
import { useMembership } from '../../context/MembershipProvider';
import { useSummaries } from '../../hooks/catalogue/useSummaries';
import { useDownloadActions } from '../../hooks/downloads/useDownloadActions';
import { useDownloads, useTransfers } from '../../hooks/downloads/useDownloads';
import { opensAsPreview } from '../../lib/downloads/manifest';
import { Button } from '../common/Button';

/** Says "All downloaded" only if every one of the pieces will open whole with no network. */
export function DownloadAllButton({ ids }: { ids: string[] }) {
  const { add } = useDownloadActions();
  const { isVip } = useMembership();
  const saved = useDownloads((state) => state.saved);
  const transfers = useTransfers((all) => all);
  const missing = useSummaries(ids).filter(({ id }) => !saved.has(id));
  const held = ids.flatMap((id) => saved.get(id) ?? []);
  if (held.length + missing.length === 0) return null;

  const started = missing.flatMap(({ id }) => transfers.get(id) ?? []);
  const failed = started.filter(({ failure }) => failure).length;
  const isBusy = started.length > failed;
  const previews = held.filter((download) => opensAsPreview(download, isVip)).length;
  const whole = held.length - previews;

  function label() {
    if (isBusy) return DOWNLOADS.allProgress(held.length + 1, held.length + missing.length);
    if (missing.length > 0) return failed > 0 ? DOWNLOADS.allFailed(failed) : DOWNLOADS.all;
    return whole === ids.length ? DOWNLOADS.allDone : DOWNLOADS.someDone(whole, ids.length, previews);
  }

  return (
    <Button
      testID="download-all"
      icon={missing.length > 0 ? 'tray-arrow-down' : whole === ids.length ? 'check' : 'information-outline'}
      label={label()}
      loading={isBusy}
      disabled={missing.length === 0}
      onPress={() => missing.forEach(({ id }) => add(id))}
    />
  );
}
