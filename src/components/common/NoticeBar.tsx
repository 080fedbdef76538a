import { StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { COMMON } from '../../constants/strings/common';
import { SPACE } from '../../constants/theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  children: string;
  action?: { label: string; onPress(): void };
  /** It stays until its cross is tapped, instead of going by itself. */
  stays?: boolean;
  /** Its parent is already clear of the notch and the home bar. */
  inSafeArea?: boolean;
  /** It takes up room in its parent, and lies over nothing. */
  inLine?: boolean;
  onDismiss(): void;
}

/** A snackbar at the bottom of its parent. Paper's own buttons there are too small for a thumb. */
export function NoticeBar({ children, action, stays, inSafeArea, inLine, onDismiss }: Props) {
  return (
    <Snackbar
      visible
      duration={stays ? Infinity : undefined}
      onDismiss={onDismiss}
      elevation={0}
      wrapperStyle={[styles.wrapper, inSafeArea && styles.flush, inLine && styles.inLine]}
      contentStyle={styles.content}
    >
      <View style={styles.row}>
        <Text tone="ground" style={styles.words}>
          {children}
        </Text>
        {action && (
          <Tappable onPress={action.onPress} style={styles.button}>
            <Text variant="strong" tone="ground">
              {action.label}
            </Text>
          </Tappable>
        )}
        {stays && (
          <Tappable aria-label={COMMON.dismiss} onPress={onDismiss} style={styles.button}>
            <Icon name="close" tone="ground" />
          </Tappable>
        )}
      </View>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  // Left to itself it would start inside the parent's padding, and so end under the notch.
  wrapper: { left: 0 },
  flush: { paddingBottom: 0, paddingHorizontal: 0 },
  inLine: { position: 'relative' },
  content: { marginVertical: 0, marginHorizontal: SPACE.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, padding: SPACE.m },
  button: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACE.m },
});
