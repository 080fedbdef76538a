import { FlatList, useWindowDimensions, View } from 'react-native';
import { COMMON } from '../../constants/strings/common';
import { DISCOVER } from '../../constants/strings/discover';
import { RADIUS, SPACE, TABLET_WIDTH, TOUCH } from '../../constants/theme';
import { themedStyles } from '../../hooks/themedStyles';
import type { ScoreSummary } from '../../lib/score/schema';
import { Button } from '../common/Button';
import { Perforation } from '../common/Perforation';
import { Text } from '../common/Text';
import { ScoreCard } from './ScoreCard';

interface Props {
  title: string;
  /** Undefined until the row has loaded once. */
  scores: ScoreSummary[] | undefined;
  loading?: boolean;
  onSeeAll?(): void;
}

export function ScoreRow({ title, scores, loading, onSeeAll }: Props) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const size = Math.min(width, height) >= TABLET_WIDTH ? 168 : 140;

  const empty =
    !scores && loading ? (
      <View role="progressbar" aria-label={COMMON.loading} style={styles.blanks}>
        {[0, 1, 2, 3, 4].map((index) => (
          <View key={index} style={[styles.blank, { width: size, height: size }]} />
        ))}
      </View>
    ) : (
      <Text variant="small" tone="muted" style={styles.empty}>
        {scores ? DISCOVER.emptyRow : DISCOVER.unloadedRow}
      </Text>
    );

  return (
    <View style={styles.row}>
      <View style={styles.header}>
        <Text variant="heading" role="heading" style={styles.title}>
          {title}
        </Text>
        <Perforation style={styles.holes} />
        {onSeeAll && !!scores?.length && (
          <Button
            mode="text"
            label={DISCOVER.seeAll}
            accessibilityLabel={DISCOVER.seeAllOf(title)}
            onPress={onSeeAll}
            compact
          />
        )}
      </View>
      {scores?.length ? (
        <FlatList
          horizontal
          data={scores}
          keyExtractor={(score) => score.id}
          renderItem={({ item }) => <ScoreCard score={item} size={size} />}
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
  blanks: { flexDirection: 'row', gap: SPACE.m, paddingLeft: SPACE.l, paddingBottom: 72, overflow: 'hidden' },
  blank: { borderRadius: RADIUS, backgroundColor: colours.pressed },
  empty: { paddingHorizontal: SPACE.l },
}));
