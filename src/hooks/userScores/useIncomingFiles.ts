import { useEffect, useEffectEvent, useState } from 'react';
import { useUploadsModel } from '../../context/UserScoresProvider';
import { onIncomingFiles } from '../../lib/adapters/incomingFiles';
import { groupFiles } from '../../lib/userScores/upload';

/** Adds the files that are opened in the app or dropped on it. */
export function useIncomingFiles(onAdded: () => void) {
  const uploads = useUploadsModel();
  const [isHovering, onHover] = useState(false);
  const [hasFailed, setFailed] = useState(false);
  const added = useEffectEvent(onAdded);
  useEffect(
    () =>
      onIncomingFiles({
        onHover,
        onFailure: () => setFailed(true),
        onFiles(files) {
          for (const group of groupFiles(files)) uploads.add(group);
          added();
        },
      }),
    [uploads],
  );
  return { isHovering, hasFailed, dismiss: () => setFailed(false) };
}
