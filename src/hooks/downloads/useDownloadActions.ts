import { useEffect, useState } from 'react';
import { useSources } from '../../context/DownloadsProvider';
import { useMembership } from '../../context/MembershipProvider';
import { useOnline } from '../../context/ConnectivityProvider';
import { onForeground } from '../../lib/adapters/foreground';
import type { ScoreSummary } from '../../lib/score/schema';

export function useDownloadActions() {
  const { downloads } = useSources();
  const { isVip } = useMembership();
  const [isUndeleted, setUndeleted] = useState(false);
  return {
    add: (score: ScoreSummary) => void downloads.add(score, isVip),
    remove: (id: string) =>
      void downloads.remove(id).then(
        () => setUndeleted(false),
        () => setUndeleted(true),
      ),
    /** The last deletion failed. */
    isUndeleted,
  };
}

/** Checks the downloads, or one score's, against the catalogue: at once, on return, and when the membership changes. */
export function useFreshDownloads(id?: string): void {
  const { downloads } = useSources();
  const { isVip } = useMembership();
  const online = useOnline();
  useEffect(() => {
    if (!online) return;
    const refresh = () => void downloads.refresh(isVip, id);
    refresh();
    return onForeground(refresh);
  }, [downloads, id, isVip, online]);
}
