import { choiceSchema, type InputChoice } from '../../lib/input/choice';
import { useDeviceValue } from '../library/useDeviceValue';

/** What the user plays on, in play-along, lessons and drills alike. */
export function useInputChoice(): [InputChoice, (changes: Partial<InputChoice>) => void] {
  const [saved, save] = useDeviceValue('input', choiceSchema);
  const choice = saved ?? choiceSchema.parse({});
  return [choice, (changes) => save({ ...choice, ...changes })];
}
