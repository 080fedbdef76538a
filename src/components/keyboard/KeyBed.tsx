import type { PropsWithChildren } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Fingers } from '../../hooks/useFingers';
import { keyAt, WHITE_KEYS } from '../../lib/keyboard/keys';
import type { Size } from '../../lib/score/frames';

export interface KeyBedProps extends PropsWithChildren {
  fingers: Fingers;
  size: Size;
  /** How far the strip is scrolled, in white keys. */
  left: number;
}

/** Android sends every finger to the view that the first one touched, so one view takes them all and finds the keys. */
export function KeyBed({ fingers, size, left, children }: KeyBedProps) {
  // The keys fill the bottom of the safe area. Android's `locationX` goes stale while another finger is down.
  const insets = useSafeAreaInsets();
  const top = useSafeAreaFrame().height - insets.bottom - size.height;

  function press({ nativeEvent }: GestureResponderEvent) {
    for (const { identifier, pageX, pageY } of nativeEvent.changedTouches) {
      const key = keyAt(left + ((pageX - insets.left) / size.width) * WHITE_KEYS, (pageY - top) / size.height);
      if (key) fingers.down(identifier, key.midi);
    }
  }
  function lift({ nativeEvent }: GestureResponderEvent) {
    for (const { identifier } of nativeEvent.changedTouches) fingers.up(identifier);
  }
  return (
    <View
      style={[size, { pointerEvents: 'box-only' }]}
      onTouchStart={press}
      onTouchEnd={lift}
      onTouchCancel={lift}
      testID="key-bed"
    >
      {children}
    </View>
  );
}
