import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';
import { COLOURS, type Colours } from '../constants/theme';
import { useTheme } from '../context/ThemeProvider';

/** Makes a hook that gives these styles in the current theme. Each theme's sheet is built once. */
export function themedStyles<T extends Record<string, ViewStyle | TextStyle>>(build: (colours: Colours) => T): () => T {
  const light = StyleSheet.create(build(COLOURS.light));
  const dark = StyleSheet.create(build(COLOURS.dark));
  return function useStyles() {
    return useTheme().dark ? dark : light;
  };
}
