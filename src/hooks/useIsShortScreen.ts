import { useWindowDimensions } from 'react-native';
import { SHORT_SCREEN } from '../constants/theme';

/** A phone on its side, where headings and pictures shrink to leave room for the content. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < SHORT_SCREEN;
}
