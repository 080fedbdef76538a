import { useMemo } from 'react';
import { useLibrary } from '../../context/LibraryProvider';
import type { Entry } from '../../lib/library/kinds';
import { anchorOf, lineAt, type Line } from '../../lib/pictures/lines';
import { useLibraryView } from '../library/useLibraryView';

/** By way of their text, so that the list keeps its identity until one of them changes. */
function useRecordsOf<K extends 'bookmark' | 'jump'>(kind: K, id: string): Entry<K>[] {
  const text = useLibraryView((library) =>
    JSON.stringify(library.list<'bookmark' | 'jump'>(kind).filter(({ scoreId }) => scoreId === id)),
  );
  return useMemo(() => JSON.parse(text) as Entry<K>[], [text]);
}

/** In reading order. Those on a dropped page are left out, and come back with it. */
export function useBookmarks(scoreId: string, lines: readonly Line[]) {
  const library = useLibrary();
  const records = useRecordsOf('bookmark', scoreId);
  const all = useMemo(
    () =>
      records
        .flatMap(({ id, name, at }) => {
          const line = lineAt(lines, at);
          return line ? { id, name, line } : [];
        })
        .sort((a, b) => a.line.index - b.line.index),
    [records, lines],
  );
  return {
    all,
    /** A line has one bookmark, so a second takes the first one's place. */
    set(line: Line, name: string | undefined) {
      const id = all.find((bookmark) => bookmark.line === line)?.id ?? library.newId();
      library.set('bookmark', id, { scoreId, at: anchorOf(line), name });
    },
  };
}

/** In reading order. Those with an end on a dropped page are left out, and come back with it. */
export function useJumps(scoreId: string, lines: readonly Line[]) {
  const library = useLibrary();
  const records = useRecordsOf('jump', scoreId);
  const all = useMemo(
    () =>
      records
        .flatMap(({ id, ...ends }) => {
          const [from, to] = [lineAt(lines, ends.from), lineAt(lines, ends.to)];
          return from && to ? { id, from, to } : [];
        })
        .sort((a, b) => a.from.index - b.from.index || a.to.index - b.to.index),
    [records, lines],
  );
  return {
    all,
    add(from: Line, to: Line) {
      if (all.some((jump) => jump.from === from && jump.to === to)) return;
      library.set('jump', library.newId(), { scoreId, from: anchorOf(from), to: anchorOf(to) });
    },
  };
}
