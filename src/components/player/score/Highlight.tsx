import { useMemo, useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { PLAYER } from '../../../constants/strings/player';
import { RADIUS } from '../../../constants/theme';
import { useReading } from '../../../hooks/player/useReader';
import { themedStyles } from '../../../hooks/themedStyles';
import type { Observable } from '../../../lib/observable';
import type { Reader } from '../../../lib/reading/reader';
import type { DrawnFragment } from '../../../lib/reading/geometry';
import type { Layout } from '../../../lib/score/schema';
import { boxStyle } from './boxStyle';

/** As a share of the page's width: a little wider than a note head. */
const CURSOR_WIDTH: Record<Layout, number> = { phone: 0.03, page: 0.017 };

interface Props {
  reader: Reader;
  shown: DrawnFragment[];
  /** The Player, or a replay. */
  music: Pick<Observable<{ cursorBeat: number | undefined }>, 'subscribe' | 'getState'>;
  /** False leaves only the outline of a jump. */
  isLit?: boolean;
}

/** Highlights the notes last struck. Only this renders for each note. */
function Cursor({ reader, music, drawn }: Pick<Props, 'reader' | 'music'> & { drawn: DrawnFragment }) {
  const { fragment, box, xOf } = drawn;
  const styles = useStyles();
  const { events, layout } = useReading(reader, (reading) => reading.viewport.sheet);
  const notes = useMemo(
    () => events.filter(({ measure, kind }) => measure === fragment.measure.number && kind === 'note'),
    [events, fragment],
  );
  const x = useSyncExternalStore(music.subscribe, () =>
    notes.find(
      (note) => note.beat === music.getState().cursorBeat && note.beat >= fragment.beat && note.x !== undefined,
    ),
  )?.x;
  if (x === undefined) return null;

  const left = xOf(x - CURSOR_WIDTH[layout] / 2);
  return <View style={[styles.cursor, boxStyle({ ...box, x: left, w: 2 * (xOf(x) - left) })]} testID="cursor" />;
}

/** The current measure, and an outline where a repeat or a jump is about to land. */
export function Highlight({ reader, shown, music, isLit = true }: Props) {
  const styles = useStyles();
  const drawnAs = (wanted: unknown) => shown.find(({ fragment }) => fragment === wanted);
  const current = drawnAs(useReading(reader, (reading) => reading.current.fragment));
  const landing = drawnAs(useReading(reader, (reading) => reading.landing));
  return (
    <>
      {landing && <View style={[styles.landing, boxStyle(landing.box)]} testID="landing" />}
      {current && isLit && (
        <View
          accessible
          role="img"
          aria-label={PLAYER.measure(current.fragment.measure.label)}
          style={[styles.measure, boxStyle(current.box)]}
          testID="current-measure"
        />
      )}
      {current && isLit && <Cursor reader={reader} music={music} drawn={current} />}
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  measure: { borderRadius: RADIUS, backgroundColor: colours.measure, pointerEvents: 'none' },
  cursor: { borderRadius: 99, backgroundColor: colours.cursor, pointerEvents: 'none' },
  landing: {
    borderRadius: RADIUS,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colours.accent,
    pointerEvents: 'none',
  },
}));
