import { DOWNLOADS } from '../../constants/strings/downloads';
import { useDownloadActions } from '../../hooks/downloads/useDownloadActions';
import { useDownloads } from '../../hooks/downloads/useDownloads';
import type { ScoreSummary } from '../../lib/score/schema';
import { Button } from '../common/Button';

export function DownloadAllButton({ scores }: { scores: ScoreSummary[] }) {
  const { add } = useDownloadActions();
  const { saved, transfers } = useDownloads((state) => state);
  if (scores.length === 0) return null;

  const missing = scores.filter(({ id }) => !saved.has(id));
  const started = missing.flatMap(({ id }) => transfers.get(id) ?? []);
  const failed = started.filter(({ failure }) => failure).length;
  const isBusy = started.length > failed;

  function label() {
    if (missing.length === 0) return DOWNLOADS.allDone;
    if (isBusy) return DOWNLOADS.allProgress(scores.length - missing.length + 1, scores.length);
    return failed > 0 ? DOWNLOADS.allFailed(failed) : DOWNLOADS.all;
  }

  return (
    <Button
      testID="download-all"
      icon={missing.length === 0 ? 'check' : 'tray-arrow-down'}
      label={label()}
      loading={isBusy}
      disabled={missing.length === 0}
      onPress={() => missing.forEach(add)}
    />
  );
}
