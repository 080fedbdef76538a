import { useRef, useState } from 'react';
import { TAPPED_KEY_MS } from '../../constants/keyboard';
import type { Clock } from '../../lib/audio/output';
import type { NoteInput } from '../../lib/keyboard/noteInput';

export interface Fingers {
  /** The keys that are being held. */
  keys: readonly number[];
  down(finger: number, midi: number): void;
  up(finger: number): void;
  /** Plays a key briefly, for input that has no separate release. */
  tap(midi: number): void;
}

/** Remembers each finger's key, so that lifting it ends that note wherever the finger has slid to. */
export function useFingers(clock: Clock, onNote: (note: NoteInput) => void): Fingers {
  const keyUnder = useRef(new Map<number, number>());
  const [keys, setKeys] = useState<readonly number[]>([]);
  const emit = (midi: number, down: boolean) => onNote({ midi, down, atMs: clock.now(), source: 'screen' });
  return {
    keys,
    down(finger, midi) {
      keyUnder.current.set(finger, midi);
      setKeys([...keyUnder.current.values()]);
      emit(midi, true);
    },
    up(finger) {
      const midi = keyUnder.current.get(finger);
      if (midi === undefined) return;
      keyUnder.current.delete(finger);
      const held = [...keyUnder.current.values()];
      setKeys(held);
      if (!held.includes(midi)) emit(midi, false);
    },
    tap(midi) {
      emit(midi, true);
      setTimeout(() => emit(midi, false), TAPPED_KEY_MS);
    },
  };
}
