import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, useEffect, useMemo, useRef, useState, type PropsWithChildren } from 'react';
import { Provider } from 'react-redux';
import { onForeground } from '../lib/adapters/foreground';
import { openRowStorage } from '../lib/adapters/rowStorage';
import type { ApiClient } from '../lib/api/client';
import { Cache } from '../lib/cache/cache';
import { ScoreLookUp } from '../lib/cache/scoreLookUp';
import { useAccount } from './AccountProvider';
import { useApi } from './ApiProvider';
import { catalogueQueries } from './catalogueQueries';
import { useOnline } from './ConnectivityProvider';
import { useRequired } from './required';

const CacheContext = createContext<Cache | undefined>(undefined);
const LookUpContext = createContext<ScoreLookUp | undefined>(undefined);

const openCache = (api: ApiClient) =>
  new Cache(openRowStorage('cache'), AsyncStorage, {
    reducers: { [catalogueQueries.reducerPath]: catalogueQueries.reducer },
    middleware: [catalogueQueries.middleware],
    extraArgument: api,
  });

/** Its children wait only for Discover's saved rows, so that a launch draws that screen once. */
export function CacheProvider({ children }: PropsWithChildren) {
  const api = useApi();
  const online = useOnline();
  const { user, onDeleted } = useAccount();
  const userId = user?.id;
  const [cache] = useState(() => openCache(api));
  const lookUp = useMemo(() => new ScoreLookUp(cache, api, userId), [cache, api, userId]);

  const [hasRows, setHasRows] = useState(false);
  useEffect(() => void cache.discoverLoaded.then(() => setHasRows(true)), [cache]);

  const wasOnline = useRef(true);
  useEffect(() => {
    const { onOnline, onOffline } = catalogueQueries.internalActions;
    if (online !== wasOnline.current) cache.store.dispatch(online ? onOnline() : onOffline());
    wasOnline.current = online;
  }, [cache, online]);

  useEffect(() => lookUp.start(), [lookUp]);
  useEffect(() => {
    if (!online) return;
    void lookUp.refresh();
    return onForeground(() => void lookUp.refresh());
  }, [lookUp, online]);

  useEffect(() => onDeleted((deletedId) => cache.erase(deletedId)), [onDeleted, cache]);

  return (
    <Provider store={cache.store}>
      <CacheContext value={cache}>
        <LookUpContext value={lookUp}>{hasRows && children}</LookUpContext>
      </CacheContext>
    </Provider>
  );
}

export const useCache = (): Cache => useRequired(CacheContext);
export const useScoreLookUp = (): ScoreLookUp => useRequired(LookUpContext);
