import { useHasRealPiano } from '../input/useInputStatus';
import { useDisplay } from '../player/useDisplay';

/** Whether Follow me turns the pages of a programme: it is switched on, and has a real piano to listen to. */
export function useFollowsProgramme(): boolean {
  const [{ followsProgramme }] = useDisplay();
  return useHasRealPiano() && followsProgramme;
}
