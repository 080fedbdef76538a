import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { COMMON } from '../../constants/strings/common';
import { DISCOVER } from '../../constants/strings/discover';
import { RADIUS, SPACE, TOUCH } from '../../constants/theme';
import { themedStyles } from '../../hooks/themedStyles';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { Button } from '../common/Button';
import { Perforation } from '../common/Perforation';
import { Text } from '../common/Text';
import { useCoverSize } from './Card';

interface Props<Item> {
  title: string;
  /** Undefined until the row has loaded once. */
  items: Item[] | undefined;
  keyOf(item: Item): string;
  children(item: Item): ReactElement;
  loading?: boolean;
  onSeeAll?(): void;
}

export function Row<Item>({ title, items, keyOf, loading, onSeeAll, children }: Props<Item>) {
  const styles = useStyles();
  const size = useCoverSize();
  const short = useIsShortScreen();

  const empty =
    !items && loading ? (
      <View role="progressbar" aria-label={COMMON.loading} style={[styles.blanks, !short && styles.roomForWords]}>
        {[0, 1, 2, 3, 4].map((index) => (
          <View key={index} style={[styles.blank, { width: size, height: size }]} />
        ))}
      </View>
    ) : (
      <Text variant="small" tone="muted" style={styles.empty}>
        {items ? DISCOVER.emptyRow : DISCOVER.unloadedRow}
      </Text>
    );

  return (
    <View style={styles.row}>
      <View style={styles.header}>
        <Text variant="heading" role="heading" style={styles.title}>
          {title}
        </Text>
        <Perforation style={styles.holes} />
        {onSeeAll && !!items?.length && (
          <Button
            mode="text"
            label={DISCOVER.seeAll}
            accessibilityLabel={DISCOVER.seeAllOf(title)}
            onPress={onSeeAll}
            compact
          />
        )}
      </View>
      {items?.length ? (
        <FlatList
          horizontal
          data={items}
          keyExtractor={keyOf}
          initialNumToRender={6}
          renderItem={({ item }) => children(item)}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.cards}
        />
      ) : (
        empty
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  row: { marginBottom: SPACE.l },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    minHeight: TOUCH + SPACE.xs,
    paddingHorizontal: SPACE.l,
  },
  title: { flexShrink: 1 },
  holes: { flex: 1 },
  cards: { gap: SPACE.m, paddingHorizontal: SPACE.l },
  blanks: { flexDirection: 'row', gap: SPACE.m, paddingLeft: SPACE.l, overflow: 'hidden' },
  roomForWords: { paddingBottom: 72 },
  blank: { borderRadius: RADIUS, backgroundColor: colours.pressed },
  empty: { paddingHorizontal: SPACE.l },
}));
