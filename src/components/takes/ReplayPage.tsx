import { useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { TAKES } from '../../constants/strings/takes';
import { useDisplay } from '../../hooks/player/useDisplay';
import { useReading } from '../../hooks/player/useReader';
import { useSafeSize } from '../../hooks/player/useSafeSize';
import { useReplayState, type OpenTake } from '../../hooks/takes/useReplay';
import { chooseFormat, pinchedNoteSize, type Size } from '../../lib/reading/format';
import { fragmentsIn } from '../../lib/reading/geometry';
import { Reader } from '../../lib/reading/reader';
import { layOutViewport } from '../../lib/reading/viewport';
import type { Score } from '../../lib/score/parse';
import { verdictsAround } from '../../lib/takes/review';
import { guardedPress } from '../common/guardedPress';
import { boxStyle } from '../player/score/boxStyle';
import { Dividers } from '../player/score/Dividers';
import { Highlight } from '../player/score/Highlight';
import { PageStatuses } from '../player/score/PageStatuses';
import { ScoreGestures } from '../player/score/ScoreGestures';
import { Tiles } from '../player/score/Tiles';
import { NoteVerdicts } from './NoteVerdicts';

/** The score under a replay: its pages turn by the Player's rules, and a tap on a measure goes there. */
export function ReplayPage({ sheet, size, replay, visits }: OpenTake & { sheet: Score; size: Size }) {
  const [{ noteSize }, changeDisplay] = useDisplay();
  const { width, height } = useSafeSize();
  const laidOut = useMemo(
    () => layOutViewport(sheet, size, chooseFormat({ width, height }, noteSize, sheet.layout)),
    [sheet, size, width, height, noteSize],
  );
  const [reader] = useState(() => new Reader(laidOut, replay.getState()));
  useLayoutEffect(() => reader.layOutViewport(laidOut), [reader, laidOut]);
  useEffect(() => replay.subscribe(() => reader.follow(replay.getState())), [replay, reader]);

  const viewport = useReading(reader, (reading) => reading.viewport);
  const view = useReading(reader, (reading) => reading.view);
  const shown = useMemo(() => view.slots.flatMap((slot) => fragmentsIn(viewport, slot)), [viewport, view]);
  const step = useReplayState(replay, (state) => state.step);
  const verdictsOf = useMemo(() => {
    const endMs = replay.path.visits[step.index + 1]?.atMs ?? Infinity;
    return verdictsAround(visits, { atMs: endMs - 1, measure: step.measure.number });
  }, [replay, visits, step]);

  return (
    <ScoreGestures
      onTurn={(by) => reader.turn(by)}
      onPinch={(factor) => changeDisplay({ noteSize: pinchedNoteSize(noteSize, factor) })}
    >
      <View style={styles.paper} testID="replay-page">
        <Highlight reader={reader} shown={shown} music={replay} />
        <Tiles viewport={viewport} view={view} drawsAhead />
        <Dividers viewport={viewport} slots={view.slots} />
        <NoteVerdicts viewport={viewport} shown={shown} verdictsOf={verdictsOf} />
        {shown.map(({ fragment: { measure, beat }, box }) => (
          <Pressable
            key={`${measure.number}:${beat}`}
            role="button"
            aria-label={TAKES.goToMeasure(measure.label)}
            onPress={guardedPress(() => replay.seekMeasure(measure.number))}
            style={boxStyle(box)}
          />
        ))}
        <PageStatuses viewport={viewport} slots={view.slots} />
      </View>
    </ScoreGestures>
  );
}

const styles = StyleSheet.create({ paper: { flex: 1 } });
