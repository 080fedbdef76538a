import { useIsFocused } from '@react-navigation/native';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { HISTORY } from '../../constants/strings/library';
import { SPACE } from '../../constants/theme';
import { useLibraryView } from '../../hooks/library/useLibraryView';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { formatDay, isSameDay } from '../../lib/dates';
import { formatDuration } from '../../lib/format';
import type { Entry } from '../../lib/library/schema';
import { Text } from '../common/Text';
import { Empty } from './Empty';
import { ListLabel, LongList } from './LongList';
import { SavedScore } from './SavedScore';

export function History() {
  // Beneath the Player, the list must not be sorted again each time that the session in progress is saved.
  const focused = useIsFocused();
  const fresh = useLibraryView(({ sessions }) => (focused ? sessions() : undefined));
  const [sessions, setSessions] = useState(fresh ?? []);
  if (fresh && fresh !== sessions) setSessions(fresh);
  if (sessions.length === 0) return <Empty list="history" />;
  return (
    <LongList
      testID="history"
      data={sessions}
      renderItem={({ item, index }) => {
        const later = sessions[index - 1];
        return <Session session={item} beginsDay={!later || !isSameDay(later.startedAt, item.startedAt)} />;
      }}
    />
  );
}

const Session = memo(function Session({ session, beginsDay }: { session: Entry<'session'>; beginsDay: boolean }) {
  const { mode, track, tempoPct, durationSec, notesHit, notesMissed } = session;
  const setUp = [HISTORY.modes[mode], HISTORY.hands[track], `${tempoPct}%`].join(' · ');
  const gap = useIsShortScreen() ? ' · ' : '\n';
  const note = mode === 'playAlong' ? setUp + gap + HISTORY.tally(notesHit, notesMissed) : setUp;
  return (
    <View testID="session">
      {beginsDay && <ListLabel>{formatDay(session.startedAt)}</ListLabel>}
      <SavedScore scoreId={session.scoreId} note={note}>
        {() => (
          <Text variant="number" tone="muted" style={styles.length}>
            {formatDuration(durationSec)}
          </Text>
        )}
      </SavedScore>
    </View>
  );
});

const styles = StyleSheet.create({ length: { paddingLeft: SPACE.s } });
