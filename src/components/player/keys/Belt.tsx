import { useImperativeHandle, useState, type PropsWithChildren, type Ref } from 'react';
import { Animated, StyleSheet } from 'react-native';

export interface BeltHandle {
  moveDown(points: number): void;
}

export type BeltProps = PropsWithChildren<{ ref: Ref<BeltHandle> }>;

/** Fills its parent, and can be moved on every frame without rendering anything. */
export function Belt({ ref, children }: BeltProps) {
  const [offset] = useState(() => new Animated.Value(0, { useNativeDriver: true }));
  useImperativeHandle(ref, () => ({ moveDown: (points) => offset.setValue(points) }), [offset]);
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { transform: [{ translateY: offset }] }]}>{children}</Animated.View>
  );
}
