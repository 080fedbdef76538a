import NetInfo from '@react-native-community/netinfo';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useApi } from '../../context/ApiProvider';
import { mayBeCached, needsToken } from '../../lib/images/access';
import { ImageLoads } from '../../lib/images/imageLoads';

const loads = new ImageLoads();
NetInfo.addEventListener(({ isConnected }) => isConnected && loads.retryFailed());

/** Tells the path of each picture that is refused or cannot be reached. Returns a way to stop. */
export const onImageFailure = (listener: (path: string) => void) => loads.on('failed', listener);

function useLoad(path: string) {
  const watch = useCallback((listener: () => void) => loads.watch(path, listener), [path]);
  return useSyncExternalStore(watch, () => loads.get(path));
}

/** Whether a picture on show is still on its way. What can wait should leave a slow line to it. */
export function useIsLoading(path = ''): boolean {
  return useLoad(path).status === 'loading';
}

/** A picture's address and progress. Key the image by `attempt`, so that it is asked for again. */
export function useImage(path: string) {
  const api = useApi();
  const { status, attempt, hangs } = useLoad(path);

  // In a browser, each new source with headers is fetched again.
  const source = useMemo(() => {
    const url = api.url(path);
    const uri = hangs > 0 && url !== path ? `${url}?attempt=${hangs}` : url;
    return needsToken(path) ? { uri, headers: api.authHeaders() } : uri;
  }, [api, path, hangs]);

  return {
    status,
    attempt,
    retry: () => loads.retryFailed(),
    imageProps: {
      source,
      cachePolicy: mayBeCached(path) ? ('memory-disk' as const) : ('memory' as const),
      onLoad: () => loads.loaded(path),
      onError: () => loads.failed(path),
    },
  };
}
