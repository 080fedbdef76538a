import { KINDS, type Kind } from '../library/kinds';
import type { Library } from '../library/library';

/** Removes every record about a score: those under its id, alone or joined to another by a dot, and those that name it. */
export function forgetScore(library: Library, scoreId: string): void {
  library.store.whenLoaded(() => {
    for (const kind of Object.keys(KINDS) as Kind[]) {
      for (const entry of library.list(kind)) {
        const isAbout = entry.id.split('.').includes(scoreId) || ('scoreId' in entry && entry.scoreId === scoreId);
        if (isAbout) library.set(kind, entry.id, null);
      }
    }
  });
}
