import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { SPACE } from '../../constants/theme';
import { Text } from '../common/Text';

/** A list that may hold thousands. It draws one screenful first, and keeps few rows beyond the screen. */
export function LongList<T extends { id: string }>(props: FlatListProps<T>) {
  return <FlatList initialNumToRender={9} maxToRenderPerBatch={4} windowSize={7} {...props} />;
}

export function ListLabel({ children }: { children: string }) {
  return (
    <Text variant="label" tone="muted" style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: SPACE.l, paddingTop: SPACE.m, paddingBottom: SPACE.s },
});
