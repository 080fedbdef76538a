import { useState, type PropsWithChildren } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { GestureDetector, useCompetingGestures, usePanGesture, usePinchGesture } from 'react-native-gesture-handler';
import type { Direction } from '../../../lib/reading/handTurns';

const START_DISTANCE = 12;
const TURN_DISTANCE = 48;

interface Props extends PropsWithChildren {
  onTurn(by: Direction): void;
  onPinch(factor: number): void;
}

/** Follows a sideways drag or a pinch, and reports it when it is let go. */
export function ScoreGestures({ onTurn, onPinch, children }: Props) {
  const [shift] = useState(() => new Animated.Value(0));
  const [zoom] = useState(() => new Animated.Value(1));
  const pan = usePanGesture({
    runOnJS: true,
    maxPointers: 1,
    activeOffsetX: [-START_DISTANCE, START_DISTANCE],
    onUpdate: ({ translationX }) => shift.setValue(translationX),
    onDeactivate: ({ translationX, canceled }) => {
      if (!canceled && Math.abs(translationX) >= TURN_DISTANCE) onTurn(translationX < 0 ? 1 : -1);
      shift.setValue(0);
    },
  });
  const pinch = usePinchGesture({
    runOnJS: true,
    onUpdate: ({ scale }) => zoom.setValue(scale),
    onDeactivate: ({ scale, canceled }) => {
      if (!canceled) onPinch(scale);
      zoom.setValue(1);
    },
  });
  // The gestures are measured on a view that stays still.
  return (
    <GestureDetector gesture={useCompetingGestures(pinch, pan)}>
      <Animated.View collapsable={false} style={styles.fill}>
        <Animated.View style={[styles.fill, { transform: [{ translateX: shift }, { scale: zoom }] }]}>
          {children}
        </Animated.View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
