import { useState, type PropsWithChildren } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

const START_DISTANCE = 12;
const TURN_DISTANCE = 48;

/** Follows a sideways drag, and turns one page when it is let go far enough. */
export function Swipeable({ onTurn, children }: PropsWithChildren<{ onTurn(by: number): void }>) {
  const [shift] = useState(() => new Animated.Value(0));
  const pan = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-START_DISTANCE, START_DISTANCE],
    onUpdate: ({ translationX }) => shift.setValue(translationX),
    onDeactivate: ({ translationX }) => {
      if (Math.abs(translationX) >= TURN_DISTANCE) onTurn(-Math.sign(translationX));
      shift.setValue(0);
    },
  });
  return (
    <GestureDetector gesture={pan}>
      <Animated.View style={[styles.pages, { transform: [{ translateX: shift }] }]}>{children}</Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ pages: { flex: 1 } });
