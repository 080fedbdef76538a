import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { COMMON } from '../../constants/strings/common';
import { DETAIL } from '../../constants/strings/detail';
import { OWN_SCORE } from '../../constants/strings/userScores';
import { SPACE } from '../../constants/theme';
import { useIsTablet } from '../../hooks/useIsTablet';
import { formatTitle } from '../../lib/format';
import type { ScoreSummary } from '../../lib/score/schema';
import { Cover } from '../common/Cover';
import { Difficulty } from '../common/Difficulty';
import { Text } from '../common/Text';
import { VipBadge } from '../common/VipBadge';

export function Heading({ score, children }: PropsWithChildren<{ score: ScoreSummary }>) {
  const { width, height } = useWindowDimensions();
  const isTablet = useIsTablet();
  const unnamed = [score.opus, score.key].filter((fact) => fact && !score.title.includes(fact)).join(' · ');
  return (
    <View style={styles.head}>
      <Cover url={score.coverUrl} size={isTablet ? 240 : Math.min(width, height) * 0.34} />
      <View style={styles.names}>
        <View style={styles.kind}>
          <Text variant="label" tone="accent">
            {score.own ? OWN_SCORE.label : COMMON.categories[score.category]}
          </Text>
          {score.isVip && <VipBadge />}
        </View>
        <Text variant={isTablet ? 'display' : 'heading'} role="heading">
          {formatTitle(score.title)}
        </Text>
        {!!score.composer && <Text>{score.composer}</Text>}
        {[
          score.arranger && DETAIL.arrangedBy(score.arranger),
          unnamed,
          score.own === 'pictures' && OWN_SCORE.pages(score.pageCount),
        ].map(
          (line) =>
            !!line && (
              <Text key={line} variant="small" tone="muted">
                {line}
              </Text>
            ),
        )}
        {!score.own && <Difficulty level={score.difficulty} />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: SPACE.l },
  names: { flex: 1, gap: SPACE.xs },
  kind: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
});
