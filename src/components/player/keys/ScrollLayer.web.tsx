import { useImperativeHandle, useRef } from 'react';
import type { ScrollLayerProps } from './ScrollLayer';

/** In a browser `Animated` renders on every frame. A layer of its own also saves painting the notes again. */
export function ScrollLayer({ ref, children }: ScrollLayerProps) {
  const element = useRef<HTMLDivElement>(null);
  useImperativeHandle(
    ref,
    () => ({ moveDown: (points) => element.current?.style.setProperty('transform', `translateY(${points}px)`) }),
    [],
  );
  return (
    <div ref={element} style={{ position: 'absolute', inset: 0, willChange: 'transform' }}>
      {children}
    </div>
  );
}
