import type { SyntheticEvent } from 'react';
import type { KeyBedProps } from './KeyBed';

/** Runs `handle` with the key that an event landed on, if any. */
function withKey(event: SyntheticEvent, handle: (midi: number) => void): void {
  const key = (event.target as Element).closest('[data-testid^="key-"]');
  if (key) handle(Number(key.getAttribute('data-testid')?.slice('key-'.length)));
}

/** Pointer events cover mouse, pen and several fingers alike. */
export function KeyBed({ fingers, layout: { width, height }, children }: KeyBedProps) {
  const lift = (event: { pointerId: number }) => fingers.up(event.pointerId);
  return (
    <div
      style={{ width, height, position: 'relative', flexShrink: 0, touchAction: 'none' }}
      onPointerDown={(event) => withKey(event, (midi) => fingers.down(event.pointerId, midi))}
      onPointerUp={lift}
      onPointerCancel={lift}
      onPointerLeave={lift}
      onContextMenu={(event) => event.preventDefault()}
      // A click with no pointer comes from the Enter key or a screen reader.
      onClick={(event) => event.detail === 0 && withKey(event, fingers.tap)}
    >
      {children}
    </div>
  );
}
