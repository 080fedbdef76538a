import { useSyncExternalStore } from 'react';
import { INPUT_SOURCES } from '../../constants/input';
import { INPUT } from '../../constants/strings/input';
import { useAudio } from '../../context/AudioProvider';
import { OFFERS_MIDI } from '../../lib/adapters/midi';
import { isFailure } from '../../lib/input/instrument';
import { sizeByName } from '../../lib/input/midi';
import { useInputChoice } from './useInputChoice';

export const OFFERED_SOURCES = INPUT_SOURCES.filter((source) => OFFERS_MIDI || source !== 'midi');

/** How the chosen real piano is doing. */
export function useInputStatus() {
  const [choice] = useInputChoice();
  const source = choice.source === 'midi' ? 'midi' : 'microphone';
  const instrument = useAudio()().inputs[source];
  const { status, names = [] } = useSyncExternalStore(instrument.subscribe, instrument.getState);
  return {
    status,
    names,
    size: choice.size ?? sizeByName(names),
    failure: isFailure(status) ? { reason: status, message: INPUT.failures[source][status] } : undefined,
    retry: instrument.ask,
  };
}
