import { displaySchema, type Display } from '../../lib/reading/memory';
import { useDeviceValue } from '../library/useDeviceValue';

export function useDisplay(): [Display, (changes: Partial<Display>) => void] {
  const [saved, save] = useDeviceValue('player-display', displaySchema);
  const display = saved ?? displaySchema.parse({});
  return [display, (changes) => save({ ...display, ...changes })];
}
