import { useCallback, useMemo } from 'react';
import { useLibrary } from '../../context/LibraryProvider';
import { ONLY_ID } from '../../lib/library/ids';
import type { Found, Kind, Value } from '../../lib/library/kinds';
import { useLibraryView } from './useLibraryView';

type Next<K extends Kind> = Value<K> | null | ((current: Found<K>) => Value<K> | null | undefined);

/**
 * One of the user's records, and a way to save it. Null removes it. A function is given the value as it stands then,
 * so it cannot undo what another device has synced since the render.
 */
export function useRecord<K extends Kind>(kind: K, id: string = ONLY_ID): [Found<K>, (next: Next<K>) => void] {
  const library = useLibrary();
  // By way of its text, so that an equal value from the account's store is the same object as the guest's was.
  const found = useLibraryView((shown) => shown.get(kind, id));
  const text = useMemo(() => JSON.stringify(found), [found]);
  const value = useMemo(() => (text === undefined ? undefined : JSON.parse(text)) as Found<K>, [text]);

  const save = useCallback(
    (next: Next<K>) => {
      if (typeof next === 'function') return library.update(kind, id, next);
      // A value made before the device has been read knows nothing of the saved one, so it must not replace it.
      const isBlind = !library.store.getState().loaded;
      library.update(kind, id, (current) => (isBlind && library.store.replica(kind).current.has(id) ? current : next));
    },
    [library, kind, id],
  );
  return [value, save];
}
