import { View } from 'react-native';
import { KEYBOARD } from '../../constants/strings/keyboard';
import { RADIUS, type Colours } from '../../constants/theme';
import { useTheme } from '../../context/ThemeProvider';
import { themedStyles } from '../../hooks/themedStyles';
import { useTapKey } from '../../hooks/useFingers';
import { usePlayerState } from '../../hooks/usePlayerState';
import { BLACK_LENGTH, keyName, noteName, type Key } from '../../lib/keyboard/keys';
import { isWrittenFlat } from '../../lib/playback/picture';
import { Text } from '../common/Text';
import { across } from './across';

type Light = keyof typeof KEYBOARD.keyLight;

const LABEL_TONES: Record<Light, keyof Colours> = {
  right: 'onRight',
  left: 'onLeft',
  rightNext: 'keyLabel',
  leftNext: 'keyLabel',
  wrong: 'onWrong',
};

/** Renders only when its own light or touch changes. */
export function PianoKey({ shape }: { shape: Key }) {
  const { midi, black } = shape;
  const styles = useStyles();
  const { colours } = useTheme();
  const tap = useTapKey();
  const light = usePlayerState((state): Light | undefined =>
    state.wrongKeys.includes(midi) ? 'wrong' : state.due[midi],
  );
  const down = usePlayerState((state) => state.keysDown.includes(midi));
  const flat = usePlayerState((state) => black && midi in state.due && isWrittenFlat(state, midi));

  const isC = noteName(midi) === 'C';
  const label = light === 'wrong' ? '×' : isC ? keyName(midi) : light && noteName(midi, flat);
  const unlit = `${black ? 'black' : 'white'}Key${down ? 'Down' : ''}` as const;
  const fill = { backgroundColor: colours[light ?? unlit] };
  return (
    <View
      accessible
      role="button"
      aria-label={light ? `${keyName(midi, flat)}, ${KEYBOARD.keyLight[light]}` : keyName(midi)}
      // Tab stops at the C keys and the lit ones, not at all 88.
      tabIndex={label ? 0 : -1}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={() => tap(midi)}
      style={[
        styles.key,
        black ? styles.black : styles.white,
        down && styles.down,
        across(shape.left, shape.width),
        fill,
      ]}
      testID={`key-${midi}`}
    >
      {label && (
        <Text
          variant="caption"
          tone={light ? LABEL_TONES[light] : 'keyLabel'}
          allowFontScaling={false}
          style={black ? [styles.blackLabel, fill] : styles.label}
        >
          {black ? label.split('').join('\n') : label}
        </Text>
      )}
    </View>
  );
}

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
  white: { bottom: 0, paddingBottom: 4, borderRightWidth: 1, borderBottomWidth: 3, borderColor: colours.keyEdge },
  black: {
    zIndex: 1,
    height: `${BLACK_LENGTH * 100}%`,
    borderWidth: 1,
    borderTopWidth: 0,
    borderBottomWidth: 5,
    borderColor: colours.blackKey,
  },
  down: { borderBottomWidth: 1 },
  // A narrow black key is thinner than its label, which therefore brings its own ground.
  blackLabel: { width: 13, borderRadius: 3, textAlign: 'center', pointerEvents: 'none' },
  label: { width: 24, textAlign: 'center', pointerEvents: 'none' },
}));
