import type { PropsWithChildren } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import type { Fingers } from '../../../hooks/useFingers';
import { keyAt, WHITE_KEYS } from '../../../lib/keyboard/keys';
import type { Size } from '../../../lib/score/frames';

export interface KeyBedProps extends PropsWithChildren {
  fingers: Fingers;
  size: Size;
}

/** Android sends every finger to the view that the first one touched, so one view takes them all and finds the keys. */
export function KeyBed({ fingers, size, children }: KeyBedProps) {
  function press({ nativeEvent }: GestureResponderEvent) {
    for (const { identifier, locationX, locationY } of nativeEvent.changedTouches) {
      const key = keyAt((locationX / size.width) * WHITE_KEYS, locationY / size.height);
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
