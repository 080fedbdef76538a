import { useMemo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { PLAYER } from '../../../constants/strings/player';
import { useOpenScore } from '../../../context/PlayerProvider';
import { useDisplay } from '../../../hooks/player/useDisplay';
import type { LoopPicker } from '../../../hooks/player/useLoopPicker';
import { useTurn } from '../../../hooks/player/usePageTurns';
import { usePlayerState } from '../../../hooks/player/usePlayerState';
import { useReading } from '../../../hooks/player/useReader';
import { useReadyToPlay } from '../../../hooks/player/useReadyToPlay';
import { pinchedNoteSize } from '../../../lib/reading/format';
import { fragmentsIn } from '../../../lib/reading/geometry';
import type { Reader } from '../../../lib/reading/reader';
import { guardedPress } from '../../common/guardedPress';
import { LastVerdicts } from '../../takes/NoteVerdicts';
import { RecordingFrame, TakeNotice } from '../../takes/RecordingStatus';
import { boxStyle } from './boxStyle';
import { Dividers } from './Dividers';
import { Highlight } from './Highlight';
import { LoopTint } from './LoopTint';
import { PageStatuses } from './PageStatuses';
import { ScoreGestures } from './ScoreGestures';
import { Tiles } from './Tiles';
import { TapZones } from './TapZones';
import { WeakMeasures } from './WeakMeasures';

interface Props {
  reader: Reader;
  loopPicker: LoopPicker;
  /** False for the first paint, which draws the notation and no more. */
  settled: boolean;
  isFullScreen: boolean;
  onShowControls(): void;
}

/** What is in the viewport: highlights behind the ink, and touch targets over it. */
export function ScoreView({ reader, loopPicker, settled, isFullScreen, onShowControls }: Props) {
  const [{ noteSize, showsPlace }, changeDisplay] = useDisplay();
  const turn = useTurn(reader);
  const viewport = useReading(reader, (reading) => reading.viewport);
  const view = useReading(reader, (reading) => reading.view);
  const { player, score } = useOpenScore();
  const loop = usePlayerState((state) => state.loop);
  const isLit = usePlayerState(
    (state) => !state.follows || !state.playing || (showsPlace && state.certainty !== 'lost'),
  );
  const topPage = view.slots[0]?.tile.page ?? 1;
  const isReady = useReadyToPlay(score, viewport.sheet.pageImageUrls[topPage - 1], settled);
  const shown = useMemo(() => view.slots.flatMap((slot) => fragmentsIn(viewport, slot)), [viewport, view]);

  return (
    <ScoreGestures onTurn={turn} onPinch={(factor) => changeDisplay({ noteSize: pinchedNoteSize(noteSize, factor) })}>
      <View style={styles.paper} testID="score-page">
        <Highlight reader={reader} shown={shown} music={player} isLit={isLit} />
        <WeakMeasures shown={shown} />
        <LoopTint shown={shown} pickedFrom={loopPicker.picking?.from} />
        <Tiles viewport={viewport} view={view} loop={loop} drawsAhead={isReady} />
        <Dividers viewport={viewport} slots={view.slots} />
        {settled && <LastVerdicts viewport={viewport} shown={shown} />}
        {settled &&
          shown.map(({ fragment, box }) => {
            const { number, label } = fragment.measure;
            const id = fragment.beat === 0 ? `measure-${number}` : `continued-${number}-${fragment.beat}`;
            return (
              <Pressable
                key={id}
                role="button"
                aria-label={fragment.beat === 0 ? PLAYER.goToMeasure(label) : PLAYER.goIntoMeasure(label)}
                onPress={guardedPress(() => loopPicker.tapMeasure(fragment))}
                style={boxStyle(box)}
                testID={id}
              />
            );
          })}
        {isFullScreen && <TapZones onTurn={turn} onShowControls={onShowControls} />}
        <PageStatuses viewport={viewport} slots={view.slots} />
        {settled && (
          <>
            <TakeNotice />
            <RecordingFrame isFullScreen={isFullScreen} />
          </>
        )}
      </View>
    </ScoreGestures>
  );
}

const styles = StyleSheet.create({ paper: { flex: 1 } });
