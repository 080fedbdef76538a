import { useState } from 'react';
import { useLibrary } from '../../context/LibraryProvider';

export type Removal = Omit<ReturnType<typeof useRemoval>, 'remove'>;

/** Removes entries from a list, and can put the last one back where it was. */
export function useRemoval(kind: 'favourite' | 'item') {
  const library = useLibrary();
  const [last, setLast] = useState<{ id: string; title: string; undo(): void }>();
  return {
    last,
    forget: () => setLast(undefined),
    remove: ({ id }: { id: string }, title: string) => setLast({ id, title, undo: library.remove(kind, id) }),
  };
}
