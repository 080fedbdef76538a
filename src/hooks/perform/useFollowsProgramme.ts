import { useHasRealPiano, useInputStatus } from '../input/useInputStatus';
import { useMidiStatus } from '../input/useMidi';
import { useDisplay } from '../player/useDisplay';

/** Whether Follow me turns the pages of a programme, or else why it cannot hear the piano although it should. */
export function useFollowsProgramme(): { isOn: boolean; problem?: string } {
  const [{ followsProgramme }] = useDisplay();
  const isOn = useHasRealPiano() && followsProgramme;
  const { source, status, failure } = useInputStatus();
  const midi = useMidiStatus();
  if (!followsProgramme) return { isOn };
  return { isOn, problem: failure?.message ?? (source === 'midi' && status === 'on' ? midi.problem : undefined) };
}
