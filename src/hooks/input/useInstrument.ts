import { useLayoutEffect, useRef } from 'react';
import { HEARD_KEY_MS } from '../../constants/input';
import { useAudio } from '../../context/AudioProvider';
import type { NoteTarget } from '../../lib/input/noteTarget';
import { MidiKeys } from '../../lib/input/midi';
import type { NoteInput } from '../../lib/keyboard/noteInput';
import { useInputChoice } from './useInputChoice';
import { useListening } from './useListening';

/** Plays the chosen real piano into a practice while it is `active`. Returns the choice. */
export function useInstrument({ active, ...practice }: NoteTarget & { active: boolean }) {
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

  useListening(inputs.midi, active && choice.source === 'midi', () => {
    const keys = new MidiKeys();
    const send = (changes: ReturnType<MidiKeys['read']>, ageMs = 0) => {
      for (const key of changes) play({ ...key, atMs: practice.output.now() - ageMs, source: 'midi' });
    };
    const releaseAll = () => send(keys.releaseAll());
    return [(event) => ('message' in event ? send(keys.read(event.message), event.ageMs) : releaseAll()), releaseAll];
  });

  return choice;
}
