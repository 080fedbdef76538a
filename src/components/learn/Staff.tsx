import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import type { Drill } from '../../constants/learn';
import { DRILL } from '../../constants/strings/learn';
import { useTheme } from '../../context/ThemeProvider';
import { GLYPHS } from '../../lib/adapters/notationGlyphs';
import { clefFor, clefsOf, ledgersOf, placeOf, TOP_LINE, type Clef, type Note } from '../../lib/learn/notes';

/** In hundredths of a staff space, as the glyphs are. */
const SPACE = 100;
const STAFF = 4 * SPACE;
/** Room for a sharp on the second ledger line. */
const MARGIN = 340;
const BETWEEN_STAVES = 400;
const LINE = 11;
const LEDGER = { thickness: 16, overhang: 40 };
const BRACE = { room: 130, widening: 2.6 };
/** The line that each clef curls round. */
const CLEF_PLACE = { treble: 2, bass: 6 };
/** In points. A tablet has room for a staff too large to take in at a glance. */
const WIDEST = 380;

const yOf = (place: number) => ((TOP_LINE - place) * SPACE) / 2;

interface Props {
  drill: Drill;
  note: Note;
  /** Of the staff, in staff spaces. The drawing is scaled to fill its box. */
  length?: number;
  testID?: string;
}

/** One whole note on the drill's staff, or on a grand staff. */
export const Staff = memo(function Staff({ drill, note, length = 11, testID }: Props) {
  const { colours } = useTheme();
  const clefs = clefsOf(drill);
  const clef = clefFor(drill, note);
  const place = placeOf(clef, note);
  const width = length * SPACE;
  const height = clefs.length * (STAFF + BETWEEN_STAVES) - BETWEEN_STAVES;
  const topOf = (each: Clef) => clefs.indexOf(each) * (STAFF + BETWEEN_STAVES);
  const left = clefs.length > 1 ? -BRACE.room : 0;
  const noteX = (width + GLYPHS.treble.width) / 2;
  const ledgers = ledgersOf(place);
  const sign = note.alter === 0 ? undefined : GLYPHS[note.alter > 0 ? 'sharp' : 'flat'];
  const signGap = 24 + (ledgers.length > 0 ? LEDGER.overhang : 0);
  const label = [DRILL.clefs[clef], DRILL.place(place), DRILL.signs[note.alter]].filter(Boolean).join(', ');

  return (
    <View accessible role="img" aria-label={label} testID={testID} style={styles.box}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`${left} ${-MARGIN} ${width - left} ${height + 2 * MARGIN}`}
        style={StyleSheet.absoluteFill}
      >
        <G fill={colours.ink}>
          {clefs.map((each) => (
            <G key={each} transform={`translate(0 ${topOf(each)})`}>
              {[0, 2, 4, 6, 8].map((line) => (
                <Rect key={line} y={yOf(line) - LINE / 2} width={width} height={LINE} />
              ))}
              <Path d={GLYPHS[each].path} transform={`translate(60 ${yOf(CLEF_PLACE[each])})`} />
            </G>
          ))}
          <Rect x={width - 16} width={16} height={height} />
          {clefs.length > 1 && (
            <>
              <Rect width={16} height={height} />
              <Path
                d={GLYPHS.brace.path}
                transform={`translate(${left} ${height}) scale(${BRACE.widening} ${height / STAFF})`}
              />
            </>
          )}
          <G transform={`translate(${noteX} ${topOf(clef)})`}>
            {ledgers.map((line) => (
              <Rect
                key={line}
                x={-LEDGER.overhang}
                y={yOf(line) - LEDGER.thickness / 2}
                width={GLYPHS.whole.width + 2 * LEDGER.overhang}
                height={LEDGER.thickness}
              />
            ))}
            <G transform={`translate(0 ${yOf(place)})`}>
              <Path d={GLYPHS.whole.path} />
              {sign && <Path d={sign.path} transform={`translate(${-sign.width - signGap} 0)`} />}
            </G>
          </G>
        </G>
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ box: { flex: 1, width: '100%', maxWidth: WIDEST, alignSelf: 'center' } });
