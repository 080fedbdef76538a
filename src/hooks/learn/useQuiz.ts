import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useAudio } from '../../context/AudioProvider';
import type { NoteInput } from '../../lib/keyboard/noteInput';
import { DRILL_NOTES, midiOf } from '../../lib/learn/notes';
import type { Quiz } from '../../lib/learn/quiz';
import { SoundLog } from '../../lib/playback/soundLog';
import { TouchedKeys } from '../../lib/playback/touchedKeys';
import { useInputChoice } from '../input/useInputChoice';
import { useInstrument } from '../input/useInstrument';

/** Runs a quiz: its timer, its pause in the background, its sound, and a real piano if one is chosen. */
export function useQuiz(quiz: Quiz) {
  const state = useSyncExternalStore(quiz.subscribe, quiz.getState);
  const [{ soundsMidi }] = useInputChoice();
  const { device, piano } = useAudio()();
  const [output] = useState(() => new SoundLog(piano));
  const [keys] = useState(() => new TouchedKeys(output));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    // A timer may fire a little early, and is then set again.
    function wait() {
      const { dueInMs } = quiz;
      if (dueInMs === 0) quiz.update();
      else if (dueInMs) timer = setTimeout(wait, Math.ceil(dueInMs));
    }
    wait();
    return () => clearTimeout(timer);
  }, [quiz, state]);

  const quieten = useEffectEvent(() => {
    keys.liftAll();
    device.sleep();
  });
  useEffect(() => {
    // Without its samples a drill is silent, and works all the same.
    piano.load(DRILL_NOTES[quiz.drill].map(midiOf)).catch(() => undefined);
    const appState = AppState.addEventListener('change', (status) => {
      quiz.setPaused(status !== 'active');
      if (status !== 'active') quieten();
    });
    return () => {
      appState.remove();
      quieten();
    };
  }, [quiz, piano]);

  function onNote(note: NoteInput) {
    const sounds = note.source === 'screen' || (note.source === 'midi' && soundsMidi);
    if (note.down && sounds) device.wake();
    if (note.down) keys.press(note, sounds);
    else keys.lift(note.midi);
    quiz.input(note);
  }

  useInstrument({ active: true, output, awaited: () => quiz.awaited, onNote });

  return { state, onNote, clock: output };
}
