import { memo } from 'react';
import { View } from 'react-native';
import { KEY_WIDTH } from '../../constants/keyboard';
import { HIGHEST_KEY } from '../../constants/piano';
import { KEYBOARD } from '../../constants/strings/keyboard';
import { RADIUS, type Colours } from '../../constants/theme';
import { useTheme } from '../../context/ThemeProvider';
import { themedStyles } from '../../hooks/themedStyles';
import { BLACK_LENGTH, keyName, noteName, type Key, type NameStyle } from '../../lib/keyboard/keys';
import type { KeyLight } from '../../lib/keyboard/lights';
import { shapeOf } from '../../lib/keyboard/panes';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

interface Props extends Partial<KeyLight> {
  shape: Key;
  /** Of a white key, in points. */
  keyWidth: number;
  down: boolean;
  names: NameStyle;
  labels: boolean;
  onTap(midi: number): void;
}

const INK: Record<KeyLight['tone'], keyof Colours> = {
  right: 'onRight',
  left: 'onLeft',
  rightNext: 'keyLabel',
  leftNext: 'keyLabel',
  correct: 'onCorrect',
  wrong: 'onWrong',
};
const ICONS = { correct: 'check-bold', wrong: 'close-thick' } as const;

/** Renders only when its own light or touch changes. */
export const PianoKey = memo(function PianoKey({ shape, keyWidth, down, names, labels, onTap, ...light }: Props) {
  const { tone, flat, finger, named } = light;
  const { midi, black, left, width } = shapeOf(shape, keyWidth, light);
  const styles = useStyles();
  const { colours } = useTheme();

  const isC = noteName(midi) === 'C';
  const ink = tone ? INK[tone] : 'keyLabel';
  const icon = tone === 'correct' || tone === 'wrong' ? ICONS[tone] : undefined;
  const roomy = keyWidth >= KEY_WIDTH.named;
  const showsName = named || (labels && (isC || (tone && roomy)));
  // On narrow keys a name is wider than its key, so it is drawn over the neighbours, on a ground of its own.
  const overhangs = showsName && !black && !roomy;
  const name = (isC ? keyName : noteName)(midi, flat, names);
  const fill = { backgroundColor: colours[tone ?? `${black ? 'black' : 'white'}Key${down ? 'Down' : ''}`] };
  const spoken = keyName(midi, flat, names);
  return (
    <View
      accessible
      role="button"
      aria-label={tone ? `${spoken}, ${KEYBOARD.keyLight[tone]}` : spoken}
      accessibilityHint={finger ? KEYBOARD.finger(finger) : undefined}
      // Tab stops at the C keys and the lit ones, not at all 88.
      tabIndex={isC || tone ? 0 : -1}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={() => onTap(midi)}
      style={[
        styles.key,
        black ? styles.black : styles.white,
        overhangs && styles.overNeighbours,
        down && styles.down,
        { left: left * keyWidth, width: width * keyWidth },
        fill,
      ]}
      testID={`key-${midi}`}
    >
      {icon && <Icon name={icon} size={Math.min(16, width * keyWidth)} tone={ink} />}
      {finger && !icon && roomy && (
        <View style={styles.finger} testID={`finger-${midi}`}>
          <Text variant="caption" tone="whiteKey" allowFontScaling={false}>
            {finger}
          </Text>
        </View>
      )}
      {showsName && (
        <View style={[styles.label, overhangs && midi === HIGHEST_KEY && styles.lastLabel]}>
          <Text
            variant="caption"
            tone={ink}
            allowFontScaling={false}
            style={(black || overhangs) && [styles.ownGround, fill]}
          >
            {name}
          </Text>
        </View>
      )}
    </View>
  );
});

const useStyles = themedStyles((colours) => ({
  key: {
    position: 'absolute',
    top: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderBottomLeftRadius: RADIUS,
    borderBottomRightRadius: RADIUS,
    userSelect: 'none',
  },
  white: { bottom: 0, paddingBottom: 2, borderRightWidth: 1, borderBottomWidth: 3, borderColor: colours.keyEdge },
  overNeighbours: { zIndex: 1 },
  black: {
    zIndex: 2,
    height: `${BLACK_LENGTH * 100}%`,
    borderWidth: 1,
    borderTopWidth: 0,
    borderBottomWidth: 5,
    borderColor: colours.blackKey,
  },
  down: { borderBottomWidth: 1 },
  finger: {
    width: 15,
    height: 15,
    borderRadius: 8,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.blackKey,
    pointerEvents: 'none',
  },
  label: { width: 36, alignItems: 'center', pointerEvents: 'none' },
  lastLabel: { alignSelf: 'flex-end', alignItems: 'flex-end' },
  ownGround: { borderRadius: 3, paddingHorizontal: 1 },
}));
