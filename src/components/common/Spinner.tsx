import { ActivityIndicator, StyleSheet } from 'react-native';
import { COMMON } from '../../constants/strings/common';
import { SPACE } from '../../constants/theme';
import { useTheme } from '../../context/ThemeProvider';

/** The platform's own, which turns without the help of the thread that is busy loading. */
export function Spinner() {
  const { colours } = useTheme();
  return <ActivityIndicator aria-label={COMMON.loading} color={colours.accent} size="large" style={styles.spinner} />;
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: SPACE.xl } });
