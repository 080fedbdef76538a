import { useEffect, useState } from 'react';
import { useOpenScore } from '../../context/PlayerProvider';
import { rangeOf, shiftToHold } from '../../lib/input/keyboardSize';
import { usePlayerState } from '../player/usePlayerState';
import { useInputChoice } from './useInputChoice';
import { useInstrument } from './useInstrument';
import { useMidiStatus } from './useMidi';

/** Plays the chosen real piano into the open player. The microphone is on only in a mode that takes notes. */
export function usePlayerInput(): void {
  const { player } = useOpenScore();
  const [{ source, soundsMidi }] = useInputChoice();
  const { size, semitones } = useMidiStatus();
  // A transposition that is being followed accounts for the octave buttons too, so their count starts again.
  const [shifted, setShifted] = useState({ octaves: 0, semitones });
  if (shifted.semitones !== semitones) setShifted({ octaves: 0, semitones });
  const { octaves } = shifted;
  const takesNotes = usePlayerState((state) => state.takesNotes);

  useInstrument({
    active: takesNotes || source === 'midi',
    output: player.output,
    awaited: () => player.getState().awaitedKeys,
    soundDelayMs: () => player.getState().soundDelayMs,
    expected: () => player.expectedKeys(),
    onLikelyStrike: (strike) => player.hear(strike),
    onPedal: (input) => player.pedal(input),
    onNote(note) {
      const needed = note.source === 'midi' && note.down ? shiftToHold(note.midi, size, octaves) : octaves;
      if (needed !== octaves) setShifted({ octaves: needed, semitones });
      player.input(note);
    },
  });

  useEffect(() => player.set({ source, soundsMidi }), [player, source, soundsMidi]);
  useEffect(
    () => player.set({ keyRange: source === 'midi' && size < 88 ? rangeOf(size, octaves) : undefined }),
    [player, source, size, octaves],
  );
}
