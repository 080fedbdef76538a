import { useEffectEvent, useImperativeHandle, useLayoutEffect, useMemo, useState } from 'react';
import { PERFORM } from '../../constants/strings/perform';
import { PLAY_ALONG } from '../../constants/strings/playAlong';
import { PLAYER } from '../../constants/strings/player';
import { useLibrary } from '../../context/LibraryProvider';
import { PlayerProvider, useOpenScore } from '../../context/PlayerProvider';
import { useFollowsProgramme } from '../../hooks/perform/useFollowsProgramme';
import { useDisplay } from '../../hooks/player/useDisplay';
import { useTurn } from '../../hooks/player/usePageTurns';
import { usePlayerState } from '../../hooks/player/usePlayerState';
import { useReader, useReading } from '../../hooks/player/useReader';
import { useSafeSize } from '../../hooks/player/useSafeSize';
import { ONLY_ID } from '../../lib/library/ids';
import { chooseFormat } from '../../lib/reading/format';
import { fragmentsIn } from '../../lib/reading/geometry';
import type { Reader } from '../../lib/reading/reader';
import type { Score } from '../../lib/score/parse';
import { PracticeRecorder } from '../library/PracticeRecorder';
import { Footer } from '../pictures/Footer';
import { Dividers } from '../player/score/Dividers';
import { Highlight } from '../player/score/Highlight';
import { PageStatuses } from '../player/score/PageStatuses';
import { Tiles } from '../player/score/Tiles';
import { Following } from './Following';
import { MusicArea, type PieceProps } from './MusicArea';

type Props = PieceProps & { sheet: Score };

const tilesOnShow = (reader: Reader) =>
  reader
    .getState()
    .view.slots.map(({ tile }) => tile.index)
    .join();

function OpenPiece({ sheet, side, size, endWords, handle, onEnd }: Props) {
  const { player, score } = useOpenScore();
  const [{ noteSize, turnsAsPlayed, showsPlace }] = useDisplay();
  const { width, height } = useSafeSize();
  const format = useMemo(
    () => chooseFormat({ width, height }, noteSize, sheet.layout),
    [width, height, noteSize, sheet],
  );
  const reader = useReader(sheet, size, format);
  const viewport = useReading(reader, (reading) => reading.viewport);
  const view = useReading(reader, (reading) => reading.view);
  const shown = useMemo(() => view.slots.flatMap((slot) => fragmentsIn(viewport, slot)), [viewport, view]);
  const playing = usePlayerState((state) => state.playing);
  const isLost = usePlayerState((state) => state.playing && state.certainty === 'lost');
  const [isRefused, setIsRefused] = useState(false);
  const isOnShow = side === 0;
  const following = useFollowsProgramme();
  const follows = following.isOn && isOnShow && score.playable && !isRefused;

  const turn = useTurn(reader);
  useImperativeHandle(handle, () => ({
    turn(by) {
      const before = tilesOnShow(reader);
      turn(by);
      return tilesOnShow(reader) !== before;
    },
  }));

  function waitAt(edge: 'start' | 'end', asPlayed: boolean) {
    player.pause();
    if (edge === 'start') player.restart();
    else if (asPlayed) player.seekStep(score.playOrder.length - 1);
    else player.seekMeasure(score.measures.length);
    reader.follow(player.getState());
    reader.showMusic();
  }
  const wait = useEffectEvent(() => waitAt(side < 0 ? 'end' : 'start', turnsAsPlayed));
  useLayoutEffect(() => {
    if (side !== 0) wait();
  }, [side]);

  function footerWords() {
    if (isRefused) return PERFORM.followRefused;
    if (following.problem) return following.problem;
    if (isLost) return PLAY_ALONG.lost;
    return score.isPreview ? `${PLAYER.preview(score.measures.length)} · ${score.title}` : score.title;
  }
  const isAtEnd = view.slots.some(({ tile }) => tile === viewport.tiles.at(-1)) && !isRefused;
  const pageNumbers = view.slots.map(({ tile }) => tile.page);
  const count = viewport.sheet.pageImageUrls.length;

  return (
    <>
      <MusicArea size={size} isOnShow={isOnShow}>
        {playing && <Highlight reader={reader} shown={shown} music={player} isLit={showsPlace && !isLost} />}
        <Tiles viewport={viewport} view={view} drawsAhead={isOnShow} />
        <Dividers viewport={viewport} slots={view.slots} />
        {isOnShow && <PageStatuses viewport={viewport} slots={view.slots} />}
        {follows && (
          <Following
            onRefused={() => setIsRefused(true)}
            onEnd={() => {
              // The player has gone back to its start, which the last piece must not show.
              waitAt('end', true);
              onEnd();
            }}
          />
        )}
      </MusicArea>
      {isOnShow && (
        <Footer
          words={footerWords()}
          upNext={isAtEnd ? endWords : undefined}
          pages={{ first: Math.min(...pageNumbers), last: Math.max(...pageNumbers), count }}
        />
      )}
      {isOnShow && <PracticeRecorder />}
    </>
  );
}

/** An engraved piece in a programme. It takes no loop, hand or place from practice, and changes none. */
export function EngravedPiece(props: Props) {
  const library = useLibrary();
  // The player keeps the first document. Later ones, in other layouts, are only drawn.
  const [score] = useState(props.sheet);
  return (
    <PlayerProvider score={score} setup={library.get('playerSettings', ONLY_ID)}>
      <OpenPiece {...props} />
    </PlayerProvider>
  );
}
