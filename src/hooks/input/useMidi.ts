import { useEffect, useSyncExternalStore } from 'react';
import { INPUT } from '../../constants/strings/input';
import { useAudio } from '../../context/AudioProvider';
import { sizeByName } from '../../lib/input/keyboardSize';
import type { Played } from '../../lib/input/midiKeyboard';
import { useInputChoice } from './useInputChoice';
import { useListening, type Receiver } from './useListening';

const neverChanges = () => () => undefined;

/** While `wanted` and MIDI is the input, holds it open and gives the receiver its keys and pedal as played. */
export function useMidiListening(wanted: boolean, start: () => Receiver<Played>): void {
  const { midi } = useAudio()().inputs;
  const [{ source, bluetooth: remembered }] = useInputChoice();
  const keyboard = source === 'midi' ? remembered : undefined;
  useEffect(() => midi.bluetooth?.choose(keyboard), [midi, keyboard]);
  useListening(midi.input, wanted && source === 'midi', start);
}

/** The connected MIDI keyboards. With none, `problem` says why, and `retry` is set if trying has stopped. */
export function useMidiStatus() {
  const { midi } = useAudio()().inputs;
  const { bluetooth } = midi;
  const [choice] = useInputChoice();
  const { names, isUnplugged, semitones } = useSyncExternalStore(midi.subscribe, midi.getState);
  const link = useSyncExternalStore(bluetooth?.subscribe ?? neverChanges, () => bluetooth?.getState().status);

  function findProblem() {
    if (names.length > 0 || link === 'connected' || link === 'connecting') return undefined;
    if (link) return INPUT.bluetooth.problems[link](choice.bluetooth?.name ?? '');
    return isUnplugged ? INPUT.unplugged : INPUT.noKeyboard;
  }
  return {
    names,
    semitones,
    link,
    size: choice.size ?? sizeByName(names),
    problem: findProblem(),
    retry: link === 'unpaired' || link === 'failed' ? bluetooth?.reconnect : undefined,
  };
}
