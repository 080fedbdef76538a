import { memo, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { VERDICTS } from '../../constants/strings/takes';
import { FONTS } from '../../constants/theme';
import { useTheme } from '../../context/ThemeProvider';
import { useSettings } from '../../hooks/library/useSettings';
import { useLastResult } from '../../hooks/takes/useTakeRecorder';
import { themedStyles } from '../../hooks/themedStyles';
import { keyName, noteName } from '../../lib/keyboard/keys';
import type { DrawnFragment } from '../../lib/reading/geometry';
import type { Viewport } from '../../lib/reading/viewport';
import { latestVerdicts, reviewOf, visitsOf, type VerdictsOf } from '../../lib/takes/review';
import { placeVerdicts, printedNotes, type PlacedVerdict } from '../../lib/takes/verdictPlaces';
import { Text } from '../common/Text';
import { tintOf, VerdictSign } from './VerdictSign';

/** In staff spaces. */
const SIZE = { right: 2.1, missed: 2.7, replaced: 2.5, wrong: 2.2 };
/** In points, so that a fault can be seen on the smallest staff. */
const LEAST_FAULT = 11;

interface Props {
  viewport: Viewport;
  shown: DrawnFragment[];
}

function spot({ x, y, space }: PlacedVerdict): string {
  const r = (SIZE.right * space) / 2;
  return `M${x - r} ${y}a${r} ${r} 0 0 0 ${2 * r} 0a${r} ${r} 0 0 0 ${-2 * r} 0`;
}

/** A wrong note is named, as its height tells nothing of sharps and flats. Away from its pitch, so is a missed one. */
function Fault({ verdict, midi, flat, x, y, space, isAtPitch, measure }: PlacedVerdict & { measure: string }) {
  const styles = useStyles();
  const { labelStyle } = useSettings();
  const style = labelStyle === 'solfege' ? 'solfege' : 'letter';
  const name = keyName(midi, flat, style);
  const size = Math.max(LEAST_FAULT, SIZE[verdict] * space);
  return (
    <View
      accessible
      role="img"
      aria-label={VERDICTS[verdict === 'wrong' ? 'wrong' : 'missed'](name, measure)}
      style={[styles.fault, { left: x - size / 2, top: y - size / 2, width: size, height: size }]}
      testID={`${verdict}-note`}
    >
      <VerdictSign verdict={verdict} size={size} />
      {(verdict === 'wrong' || !isAtPitch) && (
        <View style={[styles.tag, isAtPitch ? { left: 0.4 * size, bottom: 0.85 * size } : { left: size }]}>
          <Text tone="danger" maxFontSizeMultiplier={1} style={styles.name}>
            {isAtPitch ? noteName(midi, flat, style) : name}
          </Text>
        </View>
      )}
    </View>
  );
}

/** Right, wrong and missed notes, over the notation. */
export const NoteVerdicts = memo(function NoteVerdicts({
  viewport,
  shown,
  verdictsOf,
}: Props & { verdictsOf: VerdictsOf }) {
  const styles = useStyles();
  const { colours, dark } = useTheme();
  const { sheet, size } = viewport;
  const printed = useMemo(() => printedNotes(sheet), [sheet]);
  const placed = shown.flatMap((drawn) => {
    const { number, label } = drawn.fragment.measure;
    const own = placeVerdicts(sheet, drawn, printed[number] ?? [], verdictsOf(number));
    return own.map((verdict) => ({ ...verdict, measure: label }));
  });
  const spots = placed.filter(({ verdict }) => verdict === 'right').map(spot);
  return (
    <View style={styles.layer} testID="note-verdicts">
      <Svg {...size}>
        {spots.length > 0 && (
          <Path d={spots.join('')} fill={colours.correct} opacity={tintOf(dark)} testID="right-notes" />
        )}
      </Svg>
      {placed.map(
        (each) =>
          each.verdict !== 'right' && <Fault key={`${each.x} ${each.y} ${each.verdict} ${each.midi}`} {...each} />,
      )}
    </View>
  );
});

/** The verdicts of the Player's try, from a pause or its end until the music goes on. */
export function LastVerdicts(props: Props) {
  const result = useLastResult();
  const verdictsOf = useMemo(() => result && latestVerdicts(visitsOf(reviewOf(result))), [result]);
  return verdictsOf && <NoteVerdicts {...props} verdictsOf={verdictsOf} />;
}

const useStyles = themedStyles((colours) => ({
  layer: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  fault: { position: 'absolute' },
  tag: { position: 'absolute', width: 44, alignItems: 'flex-start' },
  name: {
    fontFamily: FONTS.bold,
    fontSize: 11,
    lineHeight: 11,
    paddingHorizontal: 1,
    borderRadius: 2,
    backgroundColor: colours.paper,
  },
}));
