import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Size } from '../../lib/reading/format';

/** The screen, less the notch and the system's bars. */
export function useSafeSize(): Size {
  const { width, height } = useSafeAreaFrame();
  const { top, right, bottom, left } = useSafeAreaInsets();
  return { width: width - left - right, height: height - top - bottom };
}
