import { useEffectEvent, useImperativeHandle, useLayoutEffect } from 'react';
import { useLibrary } from '../../context/LibraryProvider';
import { useReadingRecorder } from '../../hooks/library/usePracticeRecorder';
import { usePictureReading } from '../../hooks/pictures/usePictureReading';
import type { PictureScore } from '../../lib/userScores/document';
import { Footer } from '../pictures/Footer';
import { LineMarkers } from '../pictures/LineMarkers';
import { PictureStatuses, PictureTiles } from '../pictures/PictureTiles';
import { MusicArea, type PieceProps } from './MusicArea';

function ReadingRecorder({ score }: { score: PictureScore }) {
  useReadingRecorder(score);
  return null;
}

/** A PDF or photos in a programme. It leaves alone the place that is kept for practice. */
export function PicturePiece({ score, side, size, endWords, handle }: PieceProps & { score: PictureScore }) {
  const library = useLibrary();
  const reading = usePictureReading(score, size, { onMove: () => library.addRecent(score) });
  useImperativeHandle(handle, () => reading);
  const wait = useEffectEvent(reading.goToEdge);
  useLayoutEffect(() => {
    if (side !== 0) wait(side < 0 ? 'end' : 'start');
  }, [side]);

  const isOnShow = side === 0;
  return (
    <>
      <MusicArea size={size} isOnShow={isOnShow}>
        <PictureTiles reading={reading} drawsAhead={isOnShow} />
        {isOnShow && <LineMarkers reading={reading} />}
        {isOnShow && <PictureStatuses reading={reading} />}
      </MusicArea>
      {isOnShow && <Footer words={score.title} upNext={reading.isAtEnd ? endWords : undefined} pages={reading.pages} />}
      {isOnShow && <ReadingRecorder score={score} />}
    </>
  );
}
