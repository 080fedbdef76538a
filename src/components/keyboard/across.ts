import type { ViewStyle } from 'react-native';
import { WHITE_KEYS } from '../../lib/keyboard/keys';

/** Places a view along the keyboard in percentages, so that zooming renders no key again. */
export function across(left: number, width: number): ViewStyle {
  return { left: `${(100 * left) / WHITE_KEYS}%`, width: `${(100 * width) / WHITE_KEYS}%` };
}
