import { useImperativeHandle, useState, type PropsWithChildren, type Ref } from 'react';
import { Animated, StyleSheet } from 'react-native';

export interface ScrollLayerHandle {
  moveDown(points: number): void;
}

export type ScrollLayerProps = PropsWithChildren<{ ref: Ref<ScrollLayerHandle> }>;

/** Fills its parent, and can be moved on every frame without rendering anything. */
export function ScrollLayer({ ref, children }: ScrollLayerProps) {
  const [offset] = useState(() => new Animated.Value(0, { useNativeDriver: true }));
  useImperativeHandle(ref, () => ({ moveDown: (points) => offset.setValue(points) }), [offset]);
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { transform: [{ translateY: offset }] }]}>{children}</Animated.View>
  );
}
