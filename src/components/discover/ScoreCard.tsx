import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/theme';
import type { ScoreSummary } from '../../lib/score/schema';
import { Cover } from '../common/Cover';
import { Difficulty } from '../common/Difficulty';
import { ScoreLink } from '../common/ScoreLink';
import { Text } from '../common/Text';

export function ScoreCard({ score, size }: { score: ScoreSummary; size: number }) {
  return (
    <ScoreLink score={score} style={[styles.card, { width: size }]}>
      <Cover url={score.coverUrl} size={size} />
      <Difficulty level={score.difficulty} />
      <Text variant="strong" numberOfLines={3}>
        {score.title}
      </Text>
      <Text variant="small" tone="muted" numberOfLines={2} style={styles.composer}>
        {score.composer}
      </Text>
    </ScoreLink>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.xs + 2 }, composer: { marginTop: -SPACE.xs } });
