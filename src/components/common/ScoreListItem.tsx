import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { COMMON } from '../../constants/strings/common';
import { OWN_SCORE } from '../../constants/strings/userScores';
import { SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/themedStyles';
import { formatDuration, formatTitle } from '../../lib/format';
import type { ScoreSummary } from '../../lib/score/schema';
import { Cover } from './Cover';
import { Difficulty } from './Difficulty';
import { ScoreLink } from './ScoreLink';
import { Text } from './Text';
import { VipBadge } from './VipBadge';

interface Props {
  score: ScoreSummary;
  /** A line in place of the difficulty. */
  note?: string;
  /** Withdrawn from the catalogue. */
  unavailable?: boolean;
  /** A smaller cover, for short screens. */
  compact?: boolean;
  /** Buttons in place of the duration. */
  children?: ReactNode;
}

/** A score in any upright list. */
export const ScoreListItem = memo(function ScoreListItem({ score, note, unavailable, compact, children }: Props) {
  const styles = useStyles();
  const line = [unavailable && COMMON.unavailable, note].filter(Boolean).join(' · ');
  return (
    <View style={styles.item}>
      <ScoreLink score={score} note={line} style={[styles.link, compact && styles.compact]}>
        <View style={unavailable && styles.faded}>
          <Cover url={score.coverUrl} size={compact ? 48 : 64} />
        </View>
        <View style={styles.words}>
          <Text variant="strong" numberOfLines={2}>
            {formatTitle(score.title)}
          </Text>
          <View style={styles.facts}>
            {!!score.composer && (
              <Text variant="small" tone="muted" numberOfLines={1} style={!compact && styles.wholeLine}>
                {score.composer}
              </Text>
            )}
            {line ? (
              <Text variant="small" tone={unavailable ? 'danger' : 'muted'}>
                {line}
              </Text>
            ) : (
              !score.own && <Difficulty level={score.difficulty} />
            )}
            {score.isVip && <VipBadge />}
          </View>
        </View>
        {!children && (
          <Text variant="number" tone="muted">
            {score.own === 'pictures' ? OWN_SCORE.pages(score.pageCount) : formatDuration(score.durationSec)}
          </Text>
        )}
      </ScoreLink>
      {children}
    </View>
  );
});

const useStyles = themedStyles((colours) => ({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACE.l,
    borderTopWidth: 1,
    borderTopColor: colours.rule,
  },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.m, paddingVertical: SPACE.m },
  compact: { paddingVertical: 6 },
  faded: { opacity: 0.4 },
  words: { flex: 1, gap: 2 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.s, rowGap: 2 },
  wholeLine: { width: '100%' },
}));
