import NetInfo from '@react-native-community/netinfo';
import { createContext, useEffect, useState, type PropsWithChildren } from 'react';
import { KEEP_APP_AFTER_MS } from '../constants/downloads';
import { files } from '../lib/adapters/files';
import { keepAppOffline } from '../lib/adapters/offlineApp';
import { SERVER_URL } from '../lib/adapters/serverUrl';
import { createApiClient, type ApiClient } from '../lib/api/client';
import { DownloadFolders } from '../lib/downloads/downloadFolders';
import { Downloads } from '../lib/downloads/downloads';
import { useRequired } from './required';

// Only the connection's state is used. NetInfo would otherwise poll a third party to test the internet.
NetInfo.configure({ reachabilityUrl: `${SERVER_URL}/health`, reachabilityShouldRun: () => false });

/** The two places that a score can come from. */
export interface Sources {
  api: ApiClient;
  downloads: Downloads;
}

function createSources(): Sources {
  const api = createApiClient(SERVER_URL);
  return { api, downloads: new Downloads(api, new DownloadFolders(files), keepAppOffline) };
}

const SourcesContext = createContext<Sources | undefined>(undefined);

export function ApiProvider({ children }: PropsWithChildren) {
  const [sources] = useState(createSources);
  useEffect(() => {
    const timer = setTimeout(keepAppOffline, KEEP_APP_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return <SourcesContext value={sources}>{children}</SourcesContext>;
}

export function useSources(): Sources {
  return useRequired(SourcesContext);
}

export function useApi(): ApiClient {
  return useSources().api;
}
