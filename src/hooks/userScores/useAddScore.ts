import { useState } from 'react';
import { ADD_SCORE } from '../../constants/strings/userScores';
import { MAX_SCORE_BYTES } from '../../constants/userScoreLimits';
import { useUploadsModel } from '../../context/UserScoresProvider';
import { hasCamera, pickFiles, pickPhotos, takePhoto } from '../../lib/adapters/pickers';
import { uploadStorage } from '../../lib/adapters/uploadStorage';
import { oneLine } from '../../lib/text';
import { bytesOf, groupFiles, type PickedFile } from '../../lib/userScores/upload';

/** The ways to choose files. Pages from the camera gather in `photos` until `addPhotos`. */
export function useAddScore(onAdded: () => void) {
  const uploads = useUploadsModel();
  const [photos, setPhotos] = useState<PickedFile[]>([]);
  const [problem, setProblem] = useState<'denied' | 'failed'>();

  function add(scores: PickedFile[][], title?: string) {
    const chosen = scores.filter((files) => files.length > 0);
    for (const files of chosen) uploads.add(files, title);
    if (chosen.length > 0) onAdded();
  }

  const attempt = (task: () => Promise<void>) => () => {
    setProblem(undefined);
    task().catch(() => setProblem('failed'));
  };

  return {
    photos,
    problem,
    /** Told while they can still be put right, as the camera's pages exist nowhere else. */
    arePhotosTooLarge: bytesOf(photos) > MAX_SCORE_BYTES,
    hasCamera: hasCamera(),
    chooseFiles: attempt(async () => add(groupFiles(await pickFiles()))),
    choosePhotos: attempt(async () => add([await pickPhotos()])),
    photograph: attempt(async () => {
      const taken = await takePhoto();
      if (taken === 'denied') setProblem('denied');
      else setPhotos((earlier) => [...earlier, ...taken]);
    }),
    removePhoto(photo: PickedFile) {
      setPhotos((all) => all.filter((other) => other !== photo));
      uploadStorage.discard([photo]).catch(console.warn);
    },
    addPhotos: (title: string) => add([photos], oneLine(title) || ADD_SCORE.photosTitle),
  };
}
