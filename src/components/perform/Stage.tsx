import { useKeepAwake } from 'expo-keep-awake';
import { useMemo, useRef, useState } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { FOOTER_HEIGHT } from '../../constants/pictures';
import { PERFORM } from '../../constants/strings/perform';
import { BAR_TEXT_SCALE } from '../../constants/theme';
import type { Piece } from '../../hooks/perform/useProgramme';
import { useDisplay } from '../../hooks/player/useDisplay';
import { usePedalTurns } from '../../hooks/player/usePageTurns';
import { useSafeSize } from '../../hooks/player/useSafeSize';
import { themedStyles } from '../../hooks/themedStyles';
import { clamp } from '../../lib/numbers';
import { pinchedNoteSize } from '../../lib/reading/format';
import type { Direction } from '../../lib/reading/handTurns';
import { Screen } from '../common/Screen';
import { TextScaleLimit } from '../common/Text';
import { ScoreGestures } from '../player/score/ScoreGestures';
import { TapZones } from '../player/score/TapZones';
import type { PieceHandle } from './MusicArea';
import { StageBar } from './StageBar';
import { StagePiece } from './StagePiece';

/** A programme in full screen. The pieces before and after the one on show are drawn unseen, so no turn waits. */
export function Stage({ pieces, startsAt }: { pieces: Piece[]; startsAt: number }) {
  const styles = useStyles();
  const { width, height } = useSafeSize();
  const size = useMemo(() => ({ width, height: height - FOOTER_HEIGHT }), [width, height]);
  const [{ noteSize }, changeDisplay] = useDisplay();
  // `run` goes up when a piece is chosen from the list, so that it opens at its start.
  const [{ index, run }, setPlace] = useState({ index: startsAt, run: 0 });
  const [showsBar, setShowsBar] = useState(false);
  const onShow = useRef<PieceHandle>(null);

  const move = (by: Direction) => setPlace({ index: clamp(index + by, 0, pieces.length - 1), run });
  function turn(by: Direction) {
    setShowsBar(false);
    if (!onShow.current?.turn(by)) move(by);
  }
  usePedalTurns(turn);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  return (
    <Screen>
      <View style={[StyleSheet.absoluteFill, styles.paper]}>
        <StatusBar hidden />
      </View>
      <View style={styles.stage} testID="stage">
        <ScoreGestures onTurn={turn} onPinch={(by) => changeDisplay({ noteSize: pinchedNoteSize(noteSize, by) })}>
          <View style={size}>
            <TapZones onTurn={turn} onShowControls={() => setShowsBar(!showsBar)} />
          </View>
          <TextScaleLimit value={BAR_TEXT_SCALE}>
            {[-1, 0, 1].map((side) => {
              const [piece, next] = [pieces[index + side], pieces[index + side + 1]];
              if (!piece) return null;
              return (
                <View
                  key={`${run}:${piece.id}`}
                  aria-hidden={side !== 0}
                  collapsable={false}
                  style={[StyleSheet.absoluteFill, side === 0 ? styles.onShow : styles.waiting]}
                >
                  <StagePiece
                    {...{ piece, side, size }}
                    endWords={next ? PERFORM.next(next.title) : PERFORM.end}
                    handle={side === 0 ? onShow : undefined}
                    onEnd={() => move(1)}
                  />
                </View>
              );
            })}
          </TextScaleLimit>
        </ScoreGestures>
        {showsBar && (
          <StageBar
            {...{ pieces, index }}
            onChoose={(chosen) => {
              setPlace({ index: chosen, run: run + 1 });
              setShowsBar(false);
            }}
          />
        )}
      </View>
    </Screen>
  );
}

const useStyles = themedStyles((colours) => ({
  paper: { backgroundColor: colours.paper },
  stage: { flex: 1, overflow: 'hidden' },
  onShow: { pointerEvents: 'box-none' },
  waiting: { opacity: 0, pointerEvents: 'none' },
}));
