import { createContext, useEffect, useState, type PropsWithChildren } from 'react';
import { KEEP_APP_AFTER_MS } from '../constants/downloads';
import { files } from '../lib/adapters/files';
import { keepAppOffline } from '../lib/adapters/offlineApp';
import type { ApiClient } from '../lib/api/client';
import { DownloadFolders } from '../lib/downloads/downloadFolders';
import { Downloads } from '../lib/downloads/downloads';
import { useApi } from './ApiProvider';
import { useRequired } from './required';

/** The two places that a score can come from. */
export interface Sources {
  api: ApiClient;
  downloads: Downloads;
}

const SourcesContext = createContext<Sources | undefined>(undefined);

export function DownloadsProvider({ children }: PropsWithChildren) {
  const api = useApi();
  const [sources] = useState(() => ({
    api,
    downloads: new Downloads(api, new DownloadFolders(files), keepAppOffline),
  }));
  useEffect(() => {
    const timer = setTimeout(keepAppOffline, KEEP_APP_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return <SourcesContext value={sources}>{children}</SourcesContext>;
}

export const useSources = (): Sources => useRequired(SourcesContext);
