import type { InputChoice } from '../../lib/input/choice';
import { useRecord } from '../library/useRecord';

/** What the user plays on, in play-along, lessons and drills alike. */
export function useInputChoice(): [InputChoice, (changes: Partial<InputChoice>) => void] {
  const [choice, save] = useRecord('input');
  return [choice, (changes) => save((current) => ({ ...current, ...changes }))];
}
