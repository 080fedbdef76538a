import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { COMMON } from '../../constants/strings/common';
import { SPACE } from '../../constants/theme';

export function Spinner() {
  return <ActivityIndicator aria-label={COMMON.loading} style={styles.spinner} />;
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: SPACE.xl } });
