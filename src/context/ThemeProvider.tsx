import AsyncStorage from '@react-native-async-storage/async-storage';
import { useFonts } from 'expo-font';
import { createContext, useContext, useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { Platform, StatusBar, useColorScheme } from 'react-native';
import { configureFonts, PaperProvider } from 'react-native-paper';
// Paper's Babel plugin does not know these two, and would bundle every component for them.
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper/lib/module/styles/themes';
import plexMono from '@expo-google-fonts/ibm-plex-mono/500Medium/IBMPlexMono_500Medium.ttf';
import zillaRegular from '@expo-google-fonts/zilla-slab/400Regular/ZillaSlab_400Regular.ttf';
import zillaSemiBold from '@expo-google-fonts/zilla-slab/600SemiBold/ZillaSlab_600SemiBold.ttf';
import zillaBold from '@expo-google-fonts/zilla-slab/700Bold/ZillaSlab_700Bold.ttf';
import icons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { APPEARANCE_KEY, APPEARANCES, type AppearanceChoice } from '../constants/appearance';
import { COLOURS, FONTS, RADIUS, type Colours } from '../constants/theme';
import { applyAppearance } from '../lib/adapters/colourScheme';
import { useRequired } from './required';

export interface Theme {
  dark: boolean;
  colours: Colours;
}

const THEMES = { light: { dark: false, colours: COLOURS.light }, dark: { dark: true, colours: COLOURS.dark } };

const FONT_FILES = {
  [FONTS.regular]: zillaRegular,
  [FONTS.semiBold]: zillaSemiBold,
  [FONTS.bold]: zillaBold,
  [FONTS.mono]: plexMono,
  MaterialDesignIcons: icons,
};

const CACHED_FONTS_MS = 100;

const ThemeContext = createContext<Theme>(THEMES.light);
const AppearanceContext = createContext<ReturnType<typeof useSavedAppearance> | undefined>(undefined);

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

/** A browser redraws text when its font arrives, so it waits only as long as cached fonts take. A phone must wait. */
function useCanDraw(): boolean {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const [hasWaited, setHasWaited] = useState(false);
  useEffect(() => {
    if (Platform.OS !== 'web' || fontsLoaded) return;
    const timer = setTimeout(() => setHasWaited(true), CACHED_FONTS_MS);
    return () => clearTimeout(timer);
  }, [fontsLoaded]);
  return fontsLoaded || fontError !== null || hasWaited;
}

/** The choice is undefined until the device has been read. */
function useSavedAppearance() {
  const [choice, setChoice] = useState<AppearanceChoice>();
  useEffect(() => {
    void AsyncStorage.getItem(APPEARANCE_KEY)
      .catch(() => null)
      .then((saved) => setChoice(APPEARANCES.find((each) => each === saved) ?? 'system'));
  }, []);
  useEffect(() => choice && applyAppearance(choice), [choice]);
  return useMemo(() => {
    function choose(next: AppearanceChoice) {
      setChoice(next);
      AsyncStorage.setItem(APPEARANCE_KEY, next).catch(console.warn);
    }
    return { choice, choose };
  }, [choice]);
}

/** Light or dark as the user has chosen, or else as the system is. */
export function ThemeProvider({ children }: PropsWithChildren) {
  const appearance = useSavedAppearance();
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { choice = 'system' } = appearance;
  const theme = THEMES[choice === 'system' ? system : choice];
  const paperTheme = useMemo(() => paperThemeOf(theme), [theme]);
  const canDraw = useCanDraw() && appearance.choice !== undefined;
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      <AppearanceContext value={appearance}>
        <PaperProvider theme={paperTheme}>{canDraw && children}</PaperProvider>
      </AppearanceContext>
    </ThemeContext>
  );
}

export const useAppearance = () => useRequired(AppearanceContext);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
