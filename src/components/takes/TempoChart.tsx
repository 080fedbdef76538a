import { useMemo, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { SUMMARY } from '../../constants/strings/takes';
import { SPACE } from '../../constants/theme';
import { useTheme } from '../../context/ThemeProvider';
import { clamp } from '../../lib/numbers';
import type { Measure } from '../../lib/score/schema';
import type { ReviewedMeasure } from '../../lib/takes/take';
import { adjustable } from '../common/adjustable';
import { Text } from '../common/Text';

const HEIGHT = 56;
/** In points: the most room for a measure, and the share of it that its slot fills. */
const SLOT = { most: 36, fill: 0.6, thickest: 10 };
/** Faster than twice the written tempo is drawn as that. */
const HIGHEST = 2;
/** Room for "100%" at the right. */
const AXIS = 38;

interface Props {
  /** In the order of playing. */
  played: readonly ReviewedMeasure[];
  measures: readonly Measure[];
  chosen: number | undefined;
  onChoose(index: number): void;
}

const percent = (tempo: number) => Math.round(100 * tempo);

/** A slot for each measure, as tall as its tempo, against a line for the written one. A bar over a slot is a stop. */
export function TempoChart({ played, measures, chosen, onChoose }: Props) {
  const { colours } = useTheme();
  const [width, setWidth] = useState(0);
  const chart = useMemo(() => {
    const tempos = played.flatMap(({ tempo }) => tempo ?? []).sort((a, b) => a - b);
    const pitch = Math.min(SLOT.most, width / played.length);
    const thickness = clamp(pitch * SLOT.fill, Math.min(pitch, 1), SLOT.thickest);
    const top = clamp(tempos.at(-1) ?? 1, 1, HIGHEST);
    const [floor, ceiling] = [HEIGHT - thickness / 2, 6 + thickness / 2];
    const yOf = (tempo: number) => floor - (Math.min(tempo, top) / top) * (floor - ceiling);
    const slots = played.map(({ tempo = 0 }, at) => `M${(at + 0.5) * pitch} ${floor}V${yOf(tempo) - 0.01}`);
    const half = Math.max(1.5, thickness / 2);
    const stops = played.map((each, at) => (each.stops > 0 ? `M${(at + 0.5) * pitch - half} 1.5h${2 * half}` : ''));
    return { tempos, pitch, thickness, slots, stops: stops.join(''), writtenY: yOf(1) - thickness / 2 };
  }, [played, width]);
  const { tempos, pitch, thickness, slots, stops, writtenY } = chart;
  const [slowest, fastest] = [tempos[0], tempos.at(-1)];
  if (slowest === undefined || fastest === undefined) return null;

  const one = played[chosen ?? -1];
  const text = one
    ? SUMMARY.tempoAt(measures[one.measure - 1]?.label ?? '', one.tempo && percent(one.tempo), one.stops)
    : SUMMARY.tempoRange(percent(slowest), percent(fastest));
  function choose(wanted: number) {
    const index = clamp(wanted, 0, played.length - 1);
    if (index !== chosen) onChoose(index);
  }
  const touch = ({ nativeEvent }: GestureResponderEvent) => choose(Math.floor(nativeEvent.locationX / pitch));
  const value = { min: 0, max: played.length - 1, now: chosen ?? 0, text };
  return (
    <View style={styles.chart}>
      <View style={styles.heading}>
        <Text variant="label" tone="muted">
          {SUMMARY.tempo}
        </Text>
        <Text variant="number" testID="tempo-reading">
          {text}
        </Text>
      </View>
      <View
        {...adjustable(SUMMARY.tempoChart, value, (by) => choose((chosen ?? -1) + by))}
        onLayout={({ nativeEvent }) => setWidth(Math.max(0, nativeEvent.layout.width - AXIS))}
        onStartShouldSetResponder={() => true}
        onResponderGrant={touch}
        onResponderMove={touch}
        testID="tempo-chart"
      >
        <View style={styles.plot}>
          <Svg width={width} height={HEIGHT}>
            <Line x1={0} x2={width} y1={writtenY} y2={writtenY} stroke={colours.muted} strokeDasharray="2 4" />
            <Path
              d={slots.join('')}
              stroke={colours.accent}
              strokeWidth={thickness}
              strokeLinecap="round"
              opacity={one ? 0.5 : 1}
            />
            {one && (
              <Path
                d={slots[chosen ?? 0]}
                stroke={colours.ink}
                strokeWidth={Math.max(2, thickness)}
                strokeLinecap="round"
              />
            )}
            {stops !== '' && <Path d={stops} stroke={colours.ink} strokeWidth={3} />}
          </Svg>
          <Text variant="label" tone="muted" maxFontSizeMultiplier={1} style={[styles.axis, { top: writtenY - 8 }]}>
            {SUMMARY.written}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACE.xs },
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', alignItems: 'baseline' },
  // A touch is then measured from the chart's own edge.
  plot: { height: HEIGHT, pointerEvents: 'none' },
  axis: { position: 'absolute', right: 0 },
});
