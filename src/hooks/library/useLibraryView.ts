import { useSyncExternalStore } from 'react';
import { useLibrary } from '../../context/LibraryProvider';
import type { Library } from '../../lib/library/library';

/** Renders again only when the selected value changes, so `select` must not build a new object. */
export function useLibraryView<T>(select: (library: Library) => T): T {
  const library = useLibrary();
  return useSyncExternalStore(library.subscribe, () => select(library));
}

/** False for the moment in which the device is being read. True also if that failed, so that nothing waits for ever. */
export const useLibraryReady = () =>
  useLibraryView(({ store }) => store.getState().loaded || store.getState().failure !== undefined);
