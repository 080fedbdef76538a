import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { COLUMN, SPACE } from '../../constants/theme';
import { formatTitle } from '../../lib/format';
import { BackButton } from './BackButton';
import { Screen } from './Screen';
import { Text } from './Text';

/** A screen above the tabs: Back and a title over one column. */
export function TitledScreen({ title, subtitle, children }: PropsWithChildren<{ title: string; subtitle?: string }>) {
  return (
    <Screen>
      <View style={styles.column}>
        <View style={styles.bar}>
          <BackButton />
          <View style={styles.words}>
            <Text variant="heading" role="heading" numberOfLines={2}>
              {formatTitle(title)}
            </Text>
            {!!subtitle && <Text tone="muted">{subtitle}</Text>}
          </View>
        </View>
        {children}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, ...COLUMN },
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs, padding: SPACE.xs, paddingRight: SPACE.l },
  words: { flex: 1 },
});
