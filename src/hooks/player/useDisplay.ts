import type { Display } from '../../lib/reading/memory';
import { useRecord } from '../library/useRecord';

export function useDisplay(): [Display, (changes: Partial<Display>) => void] {
  const [display, save] = useRecord('display');
  return [display, (changes) => save((current) => ({ ...current, ...changes }))];
}
