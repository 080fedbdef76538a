import NetInfo from '@react-native-community/netinfo';
import { useCallback, useSyncExternalStore } from 'react';
import { useApi } from '../context/ApiProvider';
import { ImageLoads } from '../lib/images/imageLoads';

const loads = new ImageLoads();
NetInfo.addEventListener(({ isConnected }) => isConnected && loads.retryFailed());

/** A picture's address and progress. Key the image by `attempt`, so that it is asked for again. */
export function useImage(path: string) {
  const url = useApi().url(path);
  const watch = useCallback((listener: () => void) => loads.watch(path, listener), [path]);
  const { status, attempt, hangs } = useSyncExternalStore(watch, () => loads.get(path));

  const needsNewAddress = hangs > 0 && url !== path;
  return {
    status,
    attempt,
    retry: () => loads.retryFailed(),
    imageProps: {
      source: needsNewAddress ? `${url}${url.includes('?') ? '&' : '?'}attempt=${hangs}` : url,
      onLoad: () => loads.loaded(path),
      onError: () => loads.failed(path),
    },
  };
}
