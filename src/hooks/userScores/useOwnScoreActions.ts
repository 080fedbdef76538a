import { useState } from 'react';
import { useDownloadsModel } from '../../context/DownloadsProvider';
import { useLibrary } from '../../context/LibraryProvider';
import { useUserScoresModel } from '../../context/UserScoresProvider';
import { shareFile } from '../../lib/adapters/shareFile';
import { originalFile } from '../../lib/userScores/originalFile';
import { forgetScore } from '../../lib/userScores/forgetScore';
import type { NewPiece, UserScore } from '../../lib/userScores/schema';
import { useServerAction } from './useServerAction';

/** Resolves to the failure, if there is one. Other devices lose the score's records by sync. */
export function useDeleteScore(id: string) {
  const scores = useUserScoresModel();
  const library = useLibrary();
  return async () => {
    const failure = await scores?.delete(id);
    if (!failure) forgetScore(library, id);
    return failure;
  };
}

export function useSaveOriginal() {
  const { run, ...status } = useServerAction();
  const save = (original: UserScore['originals'][number]) =>
    void run(
      (scores) => scores.fetchOriginal(original.url),
      (bytes) => shareFile(originalFile(original, bytes)),
    );
  return { save, ...status };
}

/** Saving the same pages again after a lost answer makes no second piece. */
export function useSavePiece(id: string, onSaved: (pieceId: string) => void) {
  const downloads = useDownloadsModel();
  const library = useLibrary();
  const [formId] = useState(() => library.newId());
  const { run, ...status } = useServerAction();
  const save = (piece: NewPiece) =>
    void run(
      (scores) => scores.addPiece(id, { ...piece, uploadId: `${formId}-${piece.from}-${piece.to}` }),
      (added) => {
        void downloads.add(added.id);
        onSaved(added.id);
      },
    );
  return { save, ...status };
}
