import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { SPACE } from '../../constants/theme';
import { VERDICTS } from '../../constants/strings/takes';
import { useTheme } from '../../context/ThemeProvider';
import type { Counts } from '../../lib/takes/take';
import type { PlacedVerdict } from '../../lib/takes/verdictPlaces';
import { Text } from '../common/Text';

/** How strongly a right note is tinted, over the score's ink. */
export const tintOf = (dark: boolean) => (dark ? 0.5 : 0.33);

const CROSS = 'M4.5 4.5l11 11m0-11l-11 11';

/** A tinted spot, a ring, a dotted ring or a cross: the shapes differ, so colour is not needed. */
export function VerdictSign({ verdict, size }: { verdict: PlacedVerdict['verdict']; size: number }) {
  const { colours, dark } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 20 20">
      {verdict === 'right' && <Circle cx={10} cy={10} r={8} fill={colours.correct} opacity={tintOf(dark)} />}
      {verdict === 'missed' && <Circle cx={10} cy={10} r={8.6} fill="none" stroke={colours.danger} strokeWidth={2.2} />}
      {verdict === 'replaced' && (
        <Circle
          cx={10}
          cy={10}
          r={8.6}
          fill="none"
          stroke={colours.danger}
          strokeWidth={1.5}
          strokeDasharray="2.7 2.7"
        />
      )}
      {verdict === 'wrong' && <Path d={CROSS} stroke={colours.paper} strokeWidth={6.5} strokeLinecap="round" />}
      {verdict === 'wrong' && <Path d={CROSS} stroke={colours.danger} strokeWidth={3.4} strokeLinecap="round" />}
    </Svg>
  );
}

/** The counts of a take beside their signs, which is also the key to the page. */
export function VerdictCounts({ counts, named = false }: { counts: Counts; named?: boolean }) {
  return (
    <View accessible role="img" aria-label={VERDICTS.counts(counts)} style={styles.counts} testID="verdict-counts">
      {(['right', 'wrong', 'missed'] as const).map((verdict) => (
        <View key={verdict} style={styles.count}>
          <VerdictSign verdict={verdict} size={15} />
          <Text variant="number">{counts[verdict]}</Text>
          {named && (
            <Text variant="small" tone="muted">
              {VERDICTS.names[verdict]}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  counts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.m },
  count: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
