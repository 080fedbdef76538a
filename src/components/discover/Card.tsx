import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useIsTablet } from '../../hooks/useIsTablet';
import { formatTitle } from '../../lib/format';
import { Cover } from '../common/Cover';
import { Text } from '../common/Text';
import { VipBadge } from '../common/VipBadge';

export function useCoverSize(): number {
  const isTablet = useIsTablet();
  if (useIsShortScreen()) return 84;
  return isTablet ? 168 : 140;
}

interface Props {
  coverUrl: string;
  title: string;
  subtitle: string;
  isVip?: boolean;
  /** A line above the title. */
  children?: ReactNode;
}

/** A cover with its words below it, or beside it on a short screen. */
export function Card({ coverUrl, title, subtitle, isVip, children }: Props) {
  const size = useCoverSize();
  const short = useIsShortScreen();
  return (
    <View style={short ? styles.sideways : [styles.upright, { width: size }]}>
      <View>
        <Cover url={coverUrl} size={size} />
        {isVip && <VipBadge style={styles.badge} />}
      </View>
      <View style={[styles.upright, short && styles.words]}>
        {children}
        <Text variant="strong" numberOfLines={short ? 2 : 3}>
          {formatTitle(title)}
        </Text>
        <Text variant="small" tone="muted" numberOfLines={short ? 1 : 2} style={styles.subtitle}>
          {subtitle}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  upright: { gap: SPACE.xs + 2 },
  sideways: { flexDirection: 'row', gap: SPACE.s },
  words: { width: 152 },
  badge: { position: 'absolute', top: SPACE.xs + 2, right: SPACE.xs + 2 },
  subtitle: { marginTop: -SPACE.xs },
});
