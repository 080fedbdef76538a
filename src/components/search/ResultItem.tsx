import { memo } from 'react';
import { View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/themedStyles';
import { formatDuration } from '../../lib/format';
import type { ScoreSummary } from '../../lib/score/schema';
import { Cover } from '../common/Cover';
import { Difficulty } from '../common/Difficulty';
import { ScoreLink } from '../common/ScoreLink';
import { Text } from '../common/Text';

export const ResultItem = memo(function ResultItem({ score }: { score: ScoreSummary }) {
  const styles = useStyles();
  return (
    <ScoreLink score={score} style={styles.item}>
      <Cover url={score.coverUrl} size={64} />
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {score.title}
        </Text>
        <Text variant="small" tone="muted" numberOfLines={1}>
          {score.composer}
        </Text>
        <Difficulty level={score.difficulty} />
      </View>
      <Text variant="number" tone="muted">
        {formatDuration(score.durationSec)}
      </Text>
    </ScoreLink>
  );
});

const useStyles = themedStyles((colours) => ({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    marginHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
    borderTopWidth: 1,
    borderTopColor: colours.rule,
  },
  words: { flex: 1, gap: 2 },
}));
