import { useLayoutEffect, useRef } from 'react';
import { HEARD_KEY_MS } from '../../constants/input';
import { useAudio } from '../../context/AudioProvider';
import type { KeyAction } from '../../lib/input/midi';
import type { NoteTarget } from '../../lib/input/noteTarget';
import { Sustain } from '../../lib/input/sustain';
import type { NoteInput } from '../../lib/keyboard/noteInput';
import { useInputChoice } from './useInputChoice';
import { useListening } from './useListening';
import { useMidiListening } from './useMidi';

/** Plays the chosen real piano into a practice while it is `active`. */
export function useInstrument({ active, ...practice }: NoteTarget & { active: boolean }): void {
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
      soundDelayMs: () => target.current.soundDelayMs?.() ?? 0,
      onNote(note) {
        play(note);
        setTimeout(() => play({ ...note, down: false }), HEARD_KEY_MS);
      },
    });
    return [receive];
  });

  useMidiListening(active, () => {
    const sustain = new Sustain();
    const send = (keys: KeyAction[], ageMs = 0) => {
      for (const key of keys) play({ ...key, atMs: practice.output.now() - ageMs, source: 'midi' });
    };
    return [({ ageMs, ...action }) => send(sustain.apply(action), ageMs), () => send(sustain.releaseAll())];
  });
}
