import { useRef, useSyncExternalStore } from 'react';
import { View, type GestureResponderEvent, type ViewStyle } from 'react-native';
import { KEYBOARD } from '../../constants/strings/keyboard';
import { SPACE, TOUCH } from '../../constants/theme';
import { themedStyles } from '../../hooks/themedStyles';
import { keyAt, keyName, KEYS, WHITE_KEYS } from '../../lib/keyboard/keys';
import { centreOf } from '../../lib/keyboard/stretches';
import type { Strip } from '../../lib/keyboard/strip';
import { adjustable } from '../common/adjustable';

const OCTAVE = 7;
const ARROWS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 };

function across(left: number, width: number): ViewStyle {
  return { left: `${(100 * left) / WHITE_KEYS}%`, width: `${(100 * width) / WHITE_KEYS}%` };
}

function SmallKeys() {
  const styles = useStyles();
  return KEYS.filter((key) => key.black).map((key) => (
    <View key={key.midi} style={[styles.black, across(key.left, key.width)]} />
  ));
}

const smallKeys = <SmallKeys />;

/** The whole keyboard in small, framing the keys in view. Dragging it is the way to scroll, and plays no key. */
export function KeyboardMap({ strip }: { strip: Strip }) {
  const styles = useStyles();
  const { stretches } = useSyncExternalStore(strip.subscribe, strip.getState);
  const width = useRef(1);
  const drag = (event: GestureResponderEvent) =>
    strip.centreOn((event.nativeEvent.locationX / width.current) * WHITE_KEYS);

  const centres = stretches.map(centreOf);
  const text = centres.map((centre) => keyName(keyAt(centre, 1)?.midi ?? 0)).join(', ');
  const step = (by: number) => centres.forEach((centre, index) => strip.move(index, centre + by * OCTAVE));
  return (
    <View
      {...adjustable(
        KEYBOARD.keyboardPosition,
        { min: 0, max: WHITE_KEYS, now: Math.round(centres[0] ?? 0), text },
        step,
      )}
      onLayout={(event) => (width.current = event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={drag}
      onResponderMove={drag}
      tabIndex={0}
      onKeyDown={(event) => {
        const by = ARROWS[event.nativeEvent.key];
        if (!by) return;
        event.preventDefault();
        step(by);
      }}
      style={styles.target}
      testID="keyboard-map"
    >
      <View style={styles.map}>
        {smallKeys}
        {stretches.map(({ left, span }, index) => (
          <View key={index} style={[styles.frame, across(left, span)]} />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  target: { flex: 1, height: TOUCH, justifyContent: 'center', marginLeft: SPACE.s, userSelect: 'none' },
  map: { height: 20, pointerEvents: 'none', backgroundColor: colours.whiteKey },
  black: { position: 'absolute', height: 11, backgroundColor: colours.keyEdge },
  frame: { position: 'absolute', top: -3, bottom: -3, borderWidth: 2, borderRadius: 3, borderColor: colours.accent },
}));
