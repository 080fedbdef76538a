import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';
import { FONTS } from '../../../constants/theme';
import { useTheme } from '../../../context/ThemeProvider';
import { GLYPHS } from '../../../lib/adapters/notationGlyphs';
import type { Size } from '../../../lib/reading/format';
import { keySteps, SIGNATURE } from '../../../lib/reading/signature';
import type { Header } from '../../../lib/reading/systems';
import type { Tile } from '../../../lib/reading/tiles';
import type { Box, StaffPlace } from '../../../lib/score/schema';

/** In hundredths of a staff space, as the glyphs are. */
const SPACE = 100;
const STAFF = 4 * SPACE;
const LINE = 9;
const BARLINE = 15;
const BRACE = { x: 110, widening: 2.3 };
const NUMBER = { x: 60, size: 140, aboveStaff: 175 };
/** The figure of a clef that sounds in another octave. */
const OCTAVE = { size: 130, x: 90, above: -150, below: 280 };
const CLEFS = { G: 'treble', F: 'bass', C: 'alto' } as const;

const START = SIGNATURE.staffStart * SPACE;
const yOf = (step: number) => STAFF - (step * SPACE) / 2;

/** From the top line down. Its signs are scaled to suit a small staff. */
function StaffStart({ staff, width, scale }: { staff: StaffPlace; width: number; scale: number }) {
  const { clef, line, octaves, fifths } = staff;
  const at = (spaces: number, step: number) => `translate(${spaces * SPACE} ${yOf(step) * scale}) scale(${scale})`;
  return (
    <>
      {[0, 2, 4, 6, 8].map((step) => (
        <Rect key={step} x={START} y={yOf(step) * scale - LINE / 2} width={width - START} height={LINE} />
      ))}
      <Path d={GLYPHS[CLEFS[clef]].path} transform={at(SIGNATURE.clef, 2 * (line - 1))} />
      {octaves && (
        <Text
          x={SIGNATURE.clef * SPACE + OCTAVE.x}
          y={(octaves > 0 ? OCTAVE.above : STAFF + OCTAVE.below) * scale}
          fontSize={OCTAVE.size}
        >
          {7 * Math.abs(octaves) + 1}
        </Text>
      )}
      {keySteps(staff).map((step, index) => (
        <Path
          key={index}
          d={GLYPHS[fifths > 0 ? 'sharp' : 'flat'].path}
          transform={at(SIGNATURE.key + index * SIGNATURE.accidental, step)}
        />
      ))}
    </>
  );
}

interface Props {
  tile: Tile;
  header: Header;
  drawn: Box;
  pageSize: Size;
}

/** The measure number, clefs and key of a line that was cut from the middle of a system. */
export function LineHeader({ tile, header, drawn, pageSize }: Props) {
  const { colours, dark } = useTheme();
  const width = (header.w / header.space) * SPACE;
  const height = ((tile.box.h * pageSize.height) / pageSize.width / header.space) * SPACE;
  const down = (share: number) => ((share - tile.box.y) / tile.box.h) * height;
  const [first, last] = [header.staves[0], header.staves.at(-1)];
  const [top, bottom] = [first ? down(first.top) : 0, last ? down(last.bottom) : 0];
  const [fragment] = tile.fragments;
  const label = fragment?.measure.label;
  return (
    <View aria-hidden style={[styles.header, { left: drawn.x, top: drawn.y }]} testID="line-header">
      <Svg width={drawn.w} height={drawn.h} viewBox={`0 0 ${width} ${height}`} preserveAspectRatio="none">
        <G fill={dark ? colours.ink : 'black'} fontFamily={FONTS.mono}>
          <Text x={NUMBER.x} y={Math.max(NUMBER.size, top - NUMBER.aboveStaff)} fontSize={NUMBER.size}>
            {fragment?.beat ? `(${label})` : label}
          </Text>
          {header.staves.map((staff) => (
            <G key={staff.top} transform={`translate(0 ${down(staff.top)})`}>
              <StaffStart staff={staff} width={width} scale={(down(staff.bottom) - down(staff.top)) / STAFF} />
            </G>
          ))}
          {first !== last && (
            <>
              <Rect x={START} y={top} width={BARLINE} height={bottom - top} />
              <Path
                d={GLYPHS.brace.path}
                transform={`translate(${BRACE.x} ${bottom}) scale(${BRACE.widening} ${(bottom - top) / STAFF})`}
              />
            </>
          )}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ header: { position: 'absolute', pointerEvents: 'none' } });
