import { createContext, useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { onForeground } from '../lib/adapters/foreground';
import { newId } from '../lib/adapters/newId';
import { olderStorage } from '../lib/adapters/olderStorage';
import { askToPersist } from '../lib/adapters/persistence';
import { openRowStorage } from '../lib/adapters/rowStorage';
import type { ApiClient } from '../lib/api/client';
import type { Cache } from '../lib/cache/cache';
import { Libraries } from '../lib/library/libraries';
import type { Library } from '../lib/library/library';
import { Sync } from '../lib/library/sync';
import { useAccount } from './AccountProvider';
import { useApi } from './ApiProvider';
import { useCache } from './CacheProvider';
import { useOnline } from './ConnectivityProvider';
import { useRequired } from './required';

const LibraryContext = createContext<Library | undefined>(undefined);
const SyncContext = createContext<Sync | undefined>(undefined);

const openLibraries = (api: ApiClient, cache: Cache) =>
  new Libraries({
    ...olderStorage,
    openStorage: openRowStorage,
    keepSummaries: (userId, found) => cache.keep(userId, found),
    askToPersist,
    clock: Date.now,
    now: api.clock.now,
    newId,
  });

/** The library of whoever is signed in, or the guest's. Its children do not wait for it to be read. */
export function LibraryProvider({ children }: PropsWithChildren) {
  const api = useApi();
  const cache = useCache();
  const online = useOnline();
  const { user, token, formerUserId, onDeleted } = useAccount();
  const userId = user?.id;
  const [libraries] = useState(() => openLibraries(api, cache));
  const library = useMemo(() => libraries.of(userId), [libraries, userId]);
  const sync = useMemo(() => new Sync(libraries.storeOf(userId), api, token), [libraries, api, userId, token]);

  useEffect(() => {
    sync.start();
    return () => sync.stop();
  }, [sync]);

  useEffect(() => onForeground(() => void sync.now()), [sync]);

  useEffect(() => {
    void libraries.prepare(userId, formerUserId).then(() => sync.now());
  }, [libraries, userId, formerUserId, sync, online]);

  useEffect(() => api.clock.onSet((serverNow) => library.correctDates(serverNow)), [api, library]);

  useEffect(() => onDeleted((deletedId) => libraries.erase(deletedId)), [onDeleted, libraries]);

  return (
    <LibraryContext value={library}>
      <SyncContext value={sync}>{children}</SyncContext>
    </LibraryContext>
  );
}

export const useLibrary = (): Library => useRequired(LibraryContext);
export const useSync = (): Sync => useRequired(SyncContext);
