import { useRef, useSyncExternalStore } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { KEYBOARD } from '../../constants/strings/keyboard';
import { SPACE, TOUCH } from '../../constants/theme';
import { themedStyles } from '../../hooks/themedStyles';
import { keyAt, keyName, KEYS, WHITE_KEYS } from '../../lib/keyboard/keys';
import type { Strip } from '../../lib/keyboard/strip';
import { centreOf } from '../../lib/keyboard/viewport';
import { adjustable } from '../common/adjustable';
import { across } from './across';

const OCTAVE = 7;

function SmallKeys() {
  const styles = useStyles();
  return KEYS.filter((key) => key.black).map((key) => (
    <View key={key.midi} style={[styles.black, across(key.left, key.width)]} />
  ));
}

const smallKeys = <SmallKeys />;

/** The whole keyboard in small, framing the keys in view. Dragging it scrolls the strip without playing a key. */
export function KeyboardMap({ strip }: { strip: Strip }) {
  const styles = useStyles();
  const view = useSyncExternalStore(strip.subscribe, strip.getState);
  const width = useRef(1);
  const drag = (event: GestureResponderEvent) =>
    strip.centreOn((event.nativeEvent.locationX / width.current) * WHITE_KEYS);

  const centre = centreOf(view);
  const value = { min: 0, max: WHITE_KEYS, now: Math.round(centre), text: keyName(keyAt(centre, 1)?.midi ?? 0) };
  return (
    <View
      {...adjustable(KEYBOARD.keyboardPosition, value, (by) => strip.centreOn(centre + by * OCTAVE))}
      onLayout={(event) => (width.current = event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={drag}
      onResponderMove={drag}
      style={styles.target}
      testID="keyboard-map"
    >
      <View style={styles.map}>
        {smallKeys}
        <View style={[styles.frame, across(view.left, view.span)]} />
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
