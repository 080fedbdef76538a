import { useSyncExternalStore } from 'react';
import { useSources } from '../../context/DownloadsProvider';
import type { DownloadsState } from '../../lib/downloads/downloads';

/** One value of the downloads' state. */
export function useDownloads<T>(select: (state: DownloadsState) => T): T {
  const { downloads } = useSources();
  return useSyncExternalStore(downloads.subscribe, () => select(downloads.getState()));
}
