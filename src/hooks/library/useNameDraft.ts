import { useState } from 'react';
import { useLibrary } from '../../context/LibraryProvider';
import type { NameFault } from '../../lib/library/names';

export type NameDraft = ReturnType<typeof useNameDraft>;

/** A name being typed, for a new collection or the given one. Held above its sheet, it outlasts a stray tap outside. */
export function useNameDraft(save: (name: string) => void, renaming?: { id: string; name: string }) {
  const library = useLibrary();
  const [typed, setTyped] = useState<string>();
  const [fault, setFault] = useState<NameFault>();
  const text = typed ?? renaming?.name ?? '';

  function type(next: string | undefined) {
    setTyped(next);
    setFault(next && library.nameFault(next) === 'tooLong' ? 'tooLong' : undefined);
  }

  function submit() {
    const found = library.nameFault(text, renaming?.id);
    if (found) return setFault(found);
    type(undefined);
    save(text);
  }

  return { text, fault, type, submit };
}
