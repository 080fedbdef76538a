import plexMono from '@expo-google-fonts/ibm-plex-mono/500Medium/IBMPlexMono_500Medium.ttf';
import zillaRegular from '@expo-google-fonts/zilla-slab/400Regular/ZillaSlab_400Regular.ttf';
import zillaSemiBold from '@expo-google-fonts/zilla-slab/600SemiBold/ZillaSlab_600SemiBold.ttf';
import zillaBold from '@expo-google-fonts/zilla-slab/700Bold/ZillaSlab_700Bold.ttf';
import icons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { loadAsync } from 'expo-font';
import { FONTS } from '../../constants/theme';

/** Starts as it is imported, and resolves also if a font fails: the system's then stands in. */
export const fontsLoaded = loadAsync({
  [FONTS.regular]: zillaRegular,
  [FONTS.semiBold]: zillaSemiBold,
  [FONTS.bold]: zillaBold,
  [FONTS.mono]: plexMono,
  MaterialDesignIcons: icons,
}).catch(() => undefined);
