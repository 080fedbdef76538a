import { useRef } from 'react';
import type { GestureResponderEvent, PointerEvent } from 'react-native';

/** In points. */
const MOST_TRAVEL = 12;

/** Gives a Pressable's props for a tap. A browser also reports the end of a mouse drag as a press, which is left out. */
export function useTapOnly() {
  const down = useRef<{ pageX: number; pageY: number }>(undefined);
  return (onTap: (() => void) | undefined) => ({
    onPointerDown({ nativeEvent: { pageX, pageY } }: PointerEvent) {
      down.current = { pageX, pageY };
    },
    onPress(event?: GestureResponderEvent) {
      const [from, to] = [down.current, event?.nativeEvent];
      down.current = undefined;
      const isDrag = from && to?.pageX && Math.hypot(to.pageX - from.pageX, to.pageY - from.pageY) > MOST_TRAVEL;
      if (!isDrag) onTap?.();
    },
  });
}
