import type { GestureResponderEvent } from 'react-native';
import { DoubleTapGuard } from '../../lib/doubleTap';

export interface GuardedProps {
  /** A double tap counts as one. For a control that toggles, removes or moves something, or opens or closes a sheet. */
  once?: boolean;
}

const guard = new DoubleTapGuard();

/** Every control's press goes through this. One from a keyboard or a screen reader has no place, and always counts. */
export const guardedPress =
  (onPress: (() => void) | undefined, once = false) =>
  (event?: GestureResponderEvent) => {
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    if (!event || !x || !y || guard.accepts({ x, y, atMs: event.timeStamp }, once)) onPress?.();
  };
