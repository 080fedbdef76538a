import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useAudio } from '../../context/AudioProvider';
import type { NoteInput } from '../../lib/keyboard/noteInput';
import { DRILL_NOTES, midiOf } from '../../lib/learn/notes';
import type { Quiz } from '../../lib/learn/quiz';
import { TouchedKeys } from '../../lib/playback/touchedKeys';

/** Runs a quiz: its timer, its pause in the background, and the sound of its keys. `onNote` takes notes from anywhere. */
export function useQuiz(quiz: Quiz) {
  const state = useSyncExternalStore(quiz.subscribe, quiz.getState);
  const { device, piano } = useAudio()();
  const [keys] = useState(() => new TouchedKeys(piano));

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
    const sounds = note.source === 'screen';
    if (note.down && sounds) device.wake();
    if (note.down) keys.press(note, sounds);
    else keys.lift(note.midi);
    quiz.input(note);
  }

  return { state, onNote, clock: piano };
}
