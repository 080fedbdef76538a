import { useEffect, useSyncExternalStore } from 'react';
import { INPUT_SOURCES } from '../../constants/input';
import { INPUT } from '../../constants/strings/input';
import { useAudio } from '../../context/AudioProvider';
import { OFFERS_MIDI } from '../../lib/adapters/midi';
import { isFailure, isLasting } from '../../lib/input/instrument';
import type { NoteSource } from '../../lib/keyboard/noteInput';
import { useInputChoice } from './useInputChoice';

export const OFFERED_SOURCES = INPUT_SOURCES.filter((source) => OFFERS_MIDI || source !== 'midi');
const REAL_SOURCES = ['microphone', 'midi'] as const;

function useInstruments() {
  const { microphone, midi } = useAudio()().inputs;
  return { microphone, midi: midi.input };
}

/** Whether a real piano is chosen, and has not failed. */
export function useHasRealPiano(): boolean {
  const [{ source }] = useInputChoice();
  const { subscribe, getState } = useInstruments()[source === 'midi' ? 'midi' : 'microphone'];
  return useSyncExternalStore(subscribe, () => source !== 'screen' && !isFailure(getState().status));
}

/** The chosen input and its failure, if any. A refusal changes the choice to the screen, and is still reported. */
export function useInputStatus() {
  const [{ source }, change] = useInputChoice();
  const instruments = useInstruments();
  const hasBluetooth = useAudio()().inputs.midi.bluetooth !== undefined;
  const statuses = {
    screen: 'on' as const,
    microphone: useSyncExternalStore(instruments.microphone.subscribe, instruments.microphone.getState).status,
    midi: useSyncExternalStore(instruments.midi.subscribe, instruments.midi.getState).status,
  };
  const isRefused = isLasting(statuses[source]);
  useEffect(() => {
    if (isRefused) change({ source: 'screen' });
  }, [isRefused, change]);

  function dismiss() {
    for (const each of REAL_SOURCES) instruments[each].dismiss();
  }
  function choose(chosen: NoteSource) {
    dismiss();
    if (chosen !== 'screen') instruments[chosen].ask();
    change({ source: chosen });
  }
  function findFailure() {
    const failed = source === 'screen' ? REAL_SOURCES.find((each) => isLasting(statuses[each])) : source;
    const reason = failed && statuses[failed];
    if (!failed || !reason || !isFailure(reason)) return undefined;
    const words = INPUT.failures[failed === 'midi' && hasBluetooth ? 'bluetooth' : failed];
    return { source: failed, reason, message: words[reason], retry: () => choose(failed) };
  }
  return { source, status: statuses[source], failure: findFailure(), choose, dismiss };
}
