import { useWindowDimensions } from 'react-native';
import { TABLET_WIDTH } from '../constants/theme';

/** A tablet, either way up, where covers and headings grow. */
export function useIsTablet(): boolean {
  const { width, height } = useWindowDimensions();
  return Math.min(width, height) >= TABLET_WIDTH;
}
