import { useSyncExternalStore } from 'react';
import { useDownloadsModel } from '../../context/DownloadsProvider';
import type { DownloadsState } from '../../lib/downloads/downloads';
import type { Transfer } from '../../lib/downloads/transfers';

/** One value of the downloads' state. */
export function useDownloads<T>(select: (state: DownloadsState) => T): T {
  const downloads = useDownloadsModel();
  return useSyncExternalStore(downloads.subscribe, () => select(downloads.getState()));
}

/** One value of the downloads that are waiting, running or have failed. */
export function useTransfers<T>(select: (transfers: ReadonlyMap<string, Transfer>) => T): T {
  const { transfers } = useDownloadsModel();
  return useSyncExternalStore(transfers.subscribe, () => select(transfers.getState()));
}
