import { useRef, type PropsWithChildren } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import type { Fingers } from '../../hooks/keyboard/useFingers';
import type { KeyLights } from '../../lib/keyboard/lights';
import { keyUnder, type KeyboardLayout } from '../../lib/keyboard/panes';

export interface KeyBedProps extends PropsWithChildren {
  fingers: Fingers;
  layout: KeyboardLayout;
  lights: KeyLights;
}

/**
 * Android sends every finger to the view that the first one touched, wherever it lands, so one view takes them all
 * and finds the keys. Only a first finger's `locationX` can be trusted there; it tells where this view lies.
 */
export function KeyBed({ fingers, layout, lights, children }: KeyBedProps) {
  const touching = useRef(new Set<number>());
  const origin = useRef({ x: 0, y: 0 });

  function release(identifier: number) {
    touching.current.delete(identifier);
    fingers.up(identifier);
  }
  function press({ nativeEvent: { changedTouches, touches } }: GestureResponderEvent) {
    // A finger whose end never came, as when a system gesture took it, would hold its key for good.
    for (const known of touching.current) {
      const isHeld = ({ identifier }: { identifier: number }) => identifier === known;
      if (!touches.some(isHeld) || changedTouches.some(isHeld)) release(known);
    }
    for (const { identifier, pageX, pageY, locationX, locationY } of changedTouches) {
      if (touching.current.size === 0) origin.current = { x: pageX - locationX, y: pageY - locationY };
      touching.current.add(identifier);
      const key = keyUnder(layout, lights, pageX - origin.current.x, pageY - origin.current.y);
      if (key) fingers.down(identifier, key.midi);
    }
  }
  function lift({ nativeEvent }: GestureResponderEvent) {
    for (const { identifier } of nativeEvent.changedTouches) release(identifier);
  }
  return (
    <View
      style={{ width: layout.width, height: layout.height, pointerEvents: 'box-only' }}
      onTouchStart={press}
      onTouchEnd={lift}
      onTouchCancel={lift}
      testID="key-bed"
    >
      {children}
    </View>
  );
}
