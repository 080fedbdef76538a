import type { Drill } from '../../constants/learn';
import { keyName, noteName } from '../../lib/keyboard/keys';
import { useSettings } from '../library/useSettings';

/** Names notes as the user's keys do, with the octave only where it counts. */
export function useNoteNames(drill: Drill) {
  const { labelStyle } = useSettings();
  return (midi: number, alter = 0) => (drill === 'keyFind' ? keyName : noteName)(midi, alter < 0, labelStyle);
}
