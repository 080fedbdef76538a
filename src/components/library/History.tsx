import { useIsFocused } from '@react-navigation/native';
import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { HISTORY } from '../../constants/strings/history';
import { SPACE } from '../../constants/theme';
import { useApi } from '../../context/ApiProvider';
import { useLibraryView } from '../../hooks/library/useLibraryView';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { formatDay, formatTimeOfDay, isSameDay } from '../../lib/dates';
import { joinSittings, type HistoryEntry } from '../../lib/history/sittings';
import { accuracyOf } from '../../lib/practice/scorecard';
import { Text } from '../common/Text';
import { Empty } from './Empty';
import { ListLabel, LongList } from './LongList';
import { SavedScore } from './SavedScore';

export function History() {
  // Beneath the Player, the list must not be sorted again each time that the stretch in progress is saved.
  const focused = useIsFocused();
  const fresh = useLibraryView((library) => (focused ? library.history() : undefined));
  const [stretches, setStretches] = useState(fresh ?? []);
  if (fresh && fresh !== stretches) setStretches(fresh);
  const entries = useMemo(() => joinSittings(stretches), [stretches]);
  if (entries.length === 0) return <Empty list="history" />;
  return (
    <LongList
      testID="history"
      data={entries}
      renderItem={({ item, index }) => {
        const later = entries[index - 1];
        return <HistoryRow entry={item} beginsDay={!later || !isSameDay(later.startedAt, item.startedAt)} />;
      }}
    />
  );
}

const HistoryRow = memo(function HistoryRow({ entry, beginsDay }: { entry: HistoryEntry; beginsDay: boolean }) {
  const { clock } = useApi();
  const { mode, track, slowestPct, fastestPct, startedAt, notesHit: hits, notesMissed: misses } = entry;
  // In Follow me the pace was the pianist's own, and not the one that was set.
  const tempo = entry.followed ? [] : [HISTORY.tempo(slowestPct, fastestPct)];
  const figures =
    hits + misses > 0
      ? [[...tempo, HISTORY.accuracy(accuracyOf({ hits, misses }))].join(' · '), HISTORY.tally(hits, misses)]
      : tempo;
  const note = [`${HISTORY.modes[entry.followed ? 'follow' : mode]} · ${HISTORY.hands[track]}`, ...figures].join(
    useIsShortScreen() ? ' · ' : '\n',
  );
  return (
    <View testID="session">
      {beginsDay && <ListLabel>{formatDay(startedAt, new Date(clock.now()))}</ListLabel>}
      <SavedScore scoreId={entry.scoreId} note={note}>
        {() => (
          <View style={styles.times}>
            <Text variant="number">{formatTimeOfDay(startedAt)}</Text>
            <Text variant="number" tone="muted">
              {HISTORY.length(entry.durationSec)}
            </Text>
          </View>
        )}
      </SavedScore>
    </View>
  );
});

const styles = StyleSheet.create({ times: { alignItems: 'flex-end', gap: 2, paddingLeft: SPACE.s } });
