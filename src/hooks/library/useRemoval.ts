import { useState } from 'react';
import { useLibrary } from '../../context/LibraryProvider';
import type { Entry } from '../../lib/library/schema';

export type Removal = Omit<ReturnType<typeof useRemoval>, 'remove'>;

/** Removes entries from a list, and can put the last one back where it was. */
export function useRemoval<K extends 'favourite' | 'item'>(kind: K) {
  const library = useLibrary();
  const [last, setLast] = useState<{ id: string; title: string; undo(): void }>();
  return {
    last,
    forget: () => setLast(undefined),
    remove(entry: Entry<K>, title: string) {
      library.set(kind, entry.id, null);
      setLast({ id: entry.id, title, undo: () => library.set(kind, entry.id, entry) });
    },
  };
}
