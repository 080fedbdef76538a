import { createContext, useContext, useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { Platform, StatusBar, useColorScheme } from 'react-native';
import { configureFonts, PaperProvider } from 'react-native-paper';
// Paper's Babel plugin does not know these two, and would bundle every component for them.
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper/lib/module/styles/themes';
import { COLOURS, FONTS, RADIUS, type Colours } from '../constants/theme';
import { fontsLoaded } from '../lib/adapters/fonts';

export interface Theme {
  dark: boolean;
  colours: Colours;
}

const THEMES = { light: { dark: false, colours: COLOURS.light }, dark: { dark: true, colours: COLOURS.dark } };

const ThemeContext = createContext<Theme>(THEMES.light);

function paperThemeOf({ dark, colours }: Theme) {
  const base = dark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    fonts: configureFonts({ config: { fontFamily: FONTS.regular } }),
    roundness: RADIUS,
    colors: {
      ...base.colors,
      primary: colours.accent,
      onPrimary: colours.onAccent,
      outline: colours.accent,
      error: colours.danger,
      background: colours.ground,
      surface: colours.surface,
      surfaceDisabled: colours.pressed,
      secondaryContainer: colours.accent,
      onSecondaryContainer: colours.onAccent,
      onSurface: colours.ink,
      onSurfaceVariant: colours.muted,
      inverseSurface: colours.ink,
      inverseOnSurface: colours.ground,
      inversePrimary: colours.ground,
    },
  };
}

/** Follows the system's light or dark setting. */
export function ThemeProvider({ children }: PropsWithChildren) {
  const theme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
  const paperTheme = useMemo(() => paperThemeOf(theme), [theme]);
  // A browser redraws text when its font arrives. A phone does not.
  const [canDraw, setCanDraw] = useState(Platform.OS === 'web');
  useEffect(() => void fontsLoaded.then(() => setCanDraw(true)), []);
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      <PaperProvider theme={paperTheme}>{canDraw && children}</PaperProvider>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
