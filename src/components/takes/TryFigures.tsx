import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PLAY_ALONG } from '../../constants/strings/playAlong';
import { SUMMARY } from '../../constants/strings/takes';
import { SPACE } from '../../constants/theme';
import { useOpenScore } from '../../context/PlayerProvider';
import { useMeasureNames } from '../../hooks/player/useMeasureNames';
import { accuracyOf, inTimeOf, type Result } from '../../lib/practice/scorecard';
import { Fact } from '../common/Fact';
import { Text } from '../common/Text';
import { TempoChart } from './TempoChart';

/** A try in figures and words, and its tempo. */
export function TryFigures({ result }: { result: Result }) {
  const { score } = useOpenScore();
  const named = useMeasureNames();
  const [chosen, setChosen] = useState<number>();
  const { hits, misses, timing, whole, played, notes, ended } = result;
  const count = (wanted: string) => notes.filter(({ verdict }) => verdict === wanted).length;
  const [missed, unheard] = [count('missed'), count('unheard')];
  const inTime = inTimeOf(result);
  const sentences = [
    misses > 0 && SUMMARY.faults({ wrong: misses - missed, missed }),
    hits > 0 && !whole && PLAY_ALONG.played(named(played)),
    hits > 0 && (result.mode === 'follow' ? SUMMARY.stops(timing.stop) : PLAY_ALONG.timing(timing)),
    hits === 0 && ended && PLAY_ALONG.playedNothing,
  ];
  return (
    <>
      <View style={styles.group} testID="summary">
        <View style={styles.figures}>
          <Fact large label={PLAY_ALONG.hits} value={hits} />
          <Fact large label={PLAY_ALONG.misses} value={misses} />
          {hits > 0 && <Fact large label={PLAY_ALONG.accuracy} value={`${accuracyOf(result)}%`} />}
          {hits > 0 && inTime !== undefined && <Fact large label={PLAY_ALONG.inTime} value={`${inTime}%`} />}
        </View>
        <Text tone="muted">{sentences.filter(Boolean).join(' ')}</Text>
        {result.source === 'microphone' && (
          <Text variant="small" tone="muted">
            {unheard > 0 && `${SUMMARY.unheard(unheard)} `}
            {SUMMARY.byMicrophone}
          </Text>
        )}
      </View>
      <TempoChart played={result.measures} measures={score.measures} chosen={chosen} onChoose={setChosen} />
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.s },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.xl, rowGap: SPACE.s },
});
