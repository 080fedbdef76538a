import type { StackScreenProps } from '@react-navigation/stack';
import { useState } from 'react';
import { BAR_TEXT_SCALE } from '../../constants/theme';
import { useLibrary } from '../../context/LibraryProvider';
import { PlayerProvider } from '../../context/PlayerProvider';
import { useLibraryReady } from '../../hooks/library/useLibraryView';
import { useLayoutFor } from '../../hooks/player/useLayoutFor';
import { useRememberedSetup } from '../../hooks/player/useMemory';
import type { Score } from '../../lib/score/parse';
import { ScoreLoader } from '../common/ScoreLoader';
import { TextScaleLimit } from '../common/Text';
import type { RootRoutes } from '../navigation/routes';
import { PictureReader } from '../pictures/PictureReader';
import { PlayerLayout } from './PlayerLayout';
import { PreviewNotice } from './PreviewNotice';

/** Differs when the music does, as when a preview gives way to the whole piece, and not with the layout. */
const musicKey = ({ id, isPreview, measures, events, playOrder }: Score) =>
  [id, isPreview, measures.length, events.length, playOrder.length].join();

/** Changes at sign-out. Signing in keeps the same library, so the Player stays as it is. */
function useOwnerKey(): number {
  const library = useLibrary();
  const [owner, setOwner] = useState({ library, key: 0 });
  if (owner.library !== library) setOwner({ library, key: owner.key + 1 });
  return owner.key;
}

/** The player keeps the first document. Later ones, in other layouts, are only drawn. */
function OpenScore({ sheet, isLesson }: { sheet: Score; isLesson: boolean }) {
  const [score] = useState(sheet);
  return (
    <PlayerProvider score={score} setup={useRememberedSetup(score, isLesson)}>
      <TextScaleLimit value={BAR_TEXT_SCALE}>
        <PlayerLayout sheet={sheet} isLesson={isLesson} />
      </TextScaleLimit>
    </PlayerProvider>
  );
}

export function PlayerScreen({ route }: StackScreenProps<RootRoutes, 'Player'>) {
  const layout = useLayoutFor(route.params.id);
  const isMemoryRead = useLibraryReady();
  const isLesson = route.params.lesson === true;
  const owner = useOwnerKey();
  return (
    <ScoreLoader
      id={route.params.id}
      layout={layout}
      pictures={(score) => isMemoryRead && <PictureReader key={`${owner}:${score.id}`} score={score} />}
    >
      {(sheet) =>
        isMemoryRead && (
          <>
            <OpenScore key={`${owner}:${isLesson}:${musicKey(sheet)}`} sheet={sheet} isLesson={isLesson} />
            <PreviewNotice key={sheet.id} isPreview={sheet.isPreview === true} />
          </>
        )
      }
    </ScoreLoader>
  );
}
