import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LIBRARY } from '../../constants/strings/library';
import { COLUMN, SPACE } from '../../constants/theme';
import { useScoreLookUp } from '../../context/CacheProvider';
import { useSync } from '../../context/LibraryProvider';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { Screen } from '../common/Screen';
import { Text } from '../common/Text';
import { DownloadsList } from '../downloads/DownloadsList';
import { Collections } from './Collections';
import { Empty } from './Empty';
import { Favourites } from './Favourites';
import { History } from './History';
import { Notices } from './Notices';
import { SegmentBar, type Segment } from './SegmentBar';
import { SyncStatus } from './SyncStatus';

const Downloads = () => <DownloadsList empty={<Empty list="downloads" />} />;

const LISTS = { favourites: Favourites, collections: Collections, history: History, downloads: Downloads };

export function LibraryScreen() {
  const sync = useSync();
  const lookUp = useScoreLookUp();
  const short = useIsShortScreen();
  const [segment, setSegment] = useState<Segment>('favourites');
  useFocusEffect(useCallback(() => void sync.now(), [sync]));
  useFocusEffect(useCallback(() => void lookUp.refresh(), [lookUp]));
  const List = LISTS[segment];
  const bar = <SegmentBar chosen={segment} onChoose={setSegment} />;

  return (
    <Screen aboveTabs>
      <View style={styles.column}>
        <View style={[styles.head, !short && styles.tall]}>
          {short ? (
            <View style={styles.beside}>{bar}</View>
          ) : (
            <Text variant="display" role="heading">
              {LIBRARY.title}
            </Text>
          )}
          <SyncStatus />
        </View>
        {!short && bar}
        <Notices />
        <List />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, ...COLUMN },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.l,
    paddingRight: SPACE.l,
  },
  tall: { paddingLeft: SPACE.l, paddingTop: SPACE.m },
  beside: { flex: 1, maxWidth: 460 },
});
