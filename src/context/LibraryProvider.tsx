import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { onForeground } from '../lib/adapters/foreground';
import { newId } from '../lib/adapters/newId';
import { openRowStorage } from '../lib/adapters/rowStorage';
import { Libraries } from '../lib/library/libraries';
import type { Library } from '../lib/library/library';
import { VERSION_1_KEY } from '../lib/library/migrations';
import { Sync } from '../lib/library/sync';
import { useAccount } from './AccountProvider';
import { useApi } from './ApiProvider';
import { useRequired } from './required';
import { useOnline } from './ConnectivityProvider';

const LibraryContext = createContext<{ library: Library; sync: Sync } | undefined>(undefined);

const openLibraries = () =>
  new Libraries({
    openStorage: openRowStorage,
    readVersion1: () => AsyncStorage.getItem(VERSION_1_KEY),
    now: Date.now,
    newId,
  });

/** The library of whoever is signed in, or the guest's. Its children do not wait for it to be read. */
export function LibraryProvider({ children }: PropsWithChildren) {
  const api = useApi();
  const online = useOnline();
  const { user, token, onDeleted } = useAccount();
  const userId = user?.id;
  const [libraries] = useState(openLibraries);
  const value = useMemo(() => {
    const library = libraries.of(userId);
    return { library, sync: new Sync(library, api, token) };
  }, [libraries, api, userId, token]);
  const { sync } = value;

  useEffect(() => {
    sync.start();
    return () => sync.stop();
  }, [sync]);

  useEffect(() => onForeground(() => void sync.now()), [sync]);

  useEffect(() => {
    void libraries.prepare(userId).then(() => sync.now());
  }, [libraries, userId, sync, online]);

  useEffect(
    () =>
      onDeleted((deletedId) => {
        if (deletedId === userId) sync.stop();
        void libraries.of(deletedId).store.erase();
      }),
    [onDeleted, libraries, userId, sync],
  );

  return <LibraryContext value={value}>{children}</LibraryContext>;
}

export const useLibrary = (): Library => useRequired(LibraryContext).library;
export const useSync = (): Sync => useRequired(LibraryContext).sync;
