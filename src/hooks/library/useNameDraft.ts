import { useState } from 'react';
import { useLibrary } from '../../context/LibraryProvider';
import { nameFault, type NameFault } from '../../lib/library/names';

export type NameDraft = ReturnType<typeof useNameDraft>;

interface Options {
  renaming?: { id: string; name: string };
  /** The name may be that of a collection that exists. */
  mayBeTaken?: boolean;
}

/** A collection's name while it is typed. Held above its sheet, it outlasts a stray tap outside. */
export function useNameDraft(save: (name: string) => void, { renaming, mayBeTaken }: Options = {}) {
  const library = useLibrary();
  const [typed, setTyped] = useState<string>();
  const [fault, setFault] = useState<NameFault>();
  const text = typed ?? renaming?.name ?? '';

  function type(next: string | undefined) {
    setTyped(next);
    setFault(next && nameFault(next) === 'tooLong' ? 'tooLong' : undefined);
  }

  function submit() {
    const found = mayBeTaken ? nameFault(text) : library.nameFault(text, renaming?.id);
    if (found) return setFault(found);
    type(undefined);
    save(text);
  }

  return { text, fault, type, submit, forget: () => type(undefined) };
}
