import { useLayoutEffect, useRef } from 'react';
import { HEARD_KEY_MS } from '../../constants/input';
import { useAudio } from '../../context/AudioProvider';
import type { Played } from '../../lib/input/midiKeyboard';
import type { NoteTarget } from '../../lib/input/noteTarget';
import type { NoteInput } from '../../lib/keyboard/noteInput';
import type { PedalInput } from '../../lib/playback/intake';
import { useInputChoice } from './useInputChoice';
import { useListening } from './useListening';
import { useMidiListening } from './useMidi';

interface Practice extends NoteTarget {
  active: boolean;
  onPedal?(input: PedalInput): void;
}

/** Plays the chosen real piano into a practice while it is `active`. */
export function useInstrument({ active, ...practice }: Practice): void {
  const { device, inputs } = useAudio()();
  const [choice] = useInputChoice();
  const target = useRef(practice);
  useLayoutEffect(() => {
    target.current = practice;
  });

  function play(note: NoteInput) {
    // The clock that times the notes runs only while the output is awake.
    if (note.down) device.wake();
    target.current.onNote(note);
  }

  useListening(inputs.microphone, active && choice.source === 'microphone', () => {
    device.wake();
    const receive = inputs.microphone.notesInto({
      output: practice.output,
      awaited: () => target.current.awaited(),
      expected: () => target.current.expected?.() ?? [],
      onLikelyStrike(strike) {
        device.wake();
        target.current.onLikelyStrike?.(strike);
      },
      soundDelayMs: () => target.current.soundDelayMs?.() ?? 0,
      onNote(note) {
        play(note);
        setTimeout(() => play({ ...note, down: false }), HEARD_KEY_MS);
      },
    });
    return [receive];
  });

  useMidiListening(active, () => {
    const held = new Set<number>();
    function receive({ ageMs, ...action }: Played) {
      const atMs = practice.output.now() - ageMs;
      if ('pedal' in action) return target.current.onPedal?.({ ...action, atMs });
      if (action.down) held.add(action.midi);
      else held.delete(action.midi);
      play({ ...action, atMs, source: 'midi' });
    }
    function releaseAll() {
      for (const midi of held) receive({ midi, down: false, ageMs: 0 });
      receive({ pedal: false, ageMs: 0 });
    }
    return [receive, releaseAll];
  });
}
