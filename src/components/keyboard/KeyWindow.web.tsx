import { useLayoutEffect, useRef } from 'react';
import { WHITE_KEYS } from '../../lib/keyboard/keys';
import type { KeyWindowProps } from './KeyWindow';

/** No drag scrolls it, but the browser can, to show a key that has the focus. */
export function KeyWindow({ pane: { box, left, span, keyWidth }, onReveal, children }: KeyWindowProps) {
  const element = useRef<HTMLDivElement>(null);
  const offset = left * keyWidth;
  useLayoutEffect(() => {
    if (element.current) element.current.scrollLeft = offset;
  }, [offset, keyWidth]);
  return (
    <div
      ref={element}
      style={{ ...box, position: 'absolute', overflow: 'hidden', touchAction: 'none' }}
      onScroll={({ currentTarget: { scrollLeft } }) => {
        if (Math.abs(scrollLeft - offset) > 1) onReveal?.(scrollLeft / keyWidth + span / 2);
      }}
    >
      <div style={{ position: 'relative', width: WHITE_KEYS * keyWidth, height: box.height }}>{children}</div>
    </div>
  );
}
