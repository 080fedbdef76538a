import { useEffect, useState } from 'react';
import { useCache, useScoreLookUp } from '../../context/CacheProvider';
import { useDownloadsModel } from '../../context/DownloadsProvider';
import { useMembership } from '../../context/MembershipProvider';
import { isWholeVip, type Download } from '../../lib/downloads/manifest';

export function useDownloadActions() {
  const downloads = useDownloadsModel();
  const cache = useCache();
  const { isVip } = useMembership();
  const [removalFailed, setRemovalFailed] = useState(false);
  return {
    add: (id: string) => void downloads.add(id),
    remove: (id: string) =>
      void downloads.remove(id).then(
        () => setRemovalFailed(false),
        () => setRemovalFailed(true),
      ),
    removalFailed,
    /** Why the server would not give this user the same download again. */
    whyIrreplaceable(download: Download) {
      const { summary, withdrawn } = cache.score(download.id) ?? {};
      if (withdrawn) return 'withdrawn';
      return !isVip && isWholeVip({ ...download, isVip: summary?.isVip ?? download.isVip }) ? 'vip' : undefined;
    },
  } as const;
}

/** A downloaded score opens from the device, so its screen asks whether the catalogue has changed it. */
export function useFreshDownload(id: string): void {
  const downloads = useDownloadsModel();
  const lookUp = useScoreLookUp();
  useEffect(() => {
    if (downloads.getState().saved.has(id)) void lookUp.refresh();
  }, [downloads, lookUp, id]);
}
