import { createContext, useEffect, useLayoutEffect, useState, type PropsWithChildren } from 'react';
import { KEEP_APP_AFTER_MS } from '../constants/downloads';
import { files } from '../lib/adapters/files';
import { onForeground } from '../lib/adapters/foreground';
import { keepAppOffline } from '../lib/adapters/offlineApp';
import { DownloadFolders } from '../lib/downloads/downloadFolders';
import { Downloads } from '../lib/downloads/downloads';
import { useAccount } from './AccountProvider';
import { useApi } from './ApiProvider';
import { useCache, useScoreLookUp } from './CacheProvider';
import { useOnline } from './ConnectivityProvider';
import { useMembership } from './MembershipProvider';
import { useRequired } from './required';

const DownloadsContext = createContext<Downloads | undefined>(undefined);

export function DownloadsProvider({ children }: PropsWithChildren) {
  const api = useApi();
  const cache = useCache();
  const lookUp = useScoreLookUp();
  const online = useOnline();
  const { user, formerUserId: formerId, onDeleted } = useAccount();
  const { isVip: isMember } = useMembership();
  const id = user?.id;
  const [downloads] = useState(() => new Downloads(api, new DownloadFolders(files), cache, keepAppOffline));

  // Before the screen is painted, so that nobody glimpses the last user's.
  useLayoutEffect(() => downloads.setUser({ id, formerId, isMember }), [downloads, id, formerId, isMember]);
  useEffect(() => onDeleted((deletedId) => downloads.erase(deletedId)), [onDeleted, downloads]);
  useEffect(() => lookUp.events.on('refreshed', () => void downloads.refresh()), [lookUp, downloads]);

  useEffect(() => {
    if (isMember) void lookUp.refresh();
  }, [lookUp, isMember]);

  // Offline too: the downloads that wait are then listed, with the reason.
  useEffect(() => {
    void downloads.resume();
    return onForeground(() => void downloads.resume());
  }, [downloads, id, online]);

  useEffect(() => {
    const timer = setTimeout(keepAppOffline, KEEP_APP_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  return <DownloadsContext value={downloads}>{children}</DownloadsContext>;
}

export const useDownloadsModel = (): Downloads => useRequired(DownloadsContext);
