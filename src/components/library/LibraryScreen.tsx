import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LIBRARY } from '../../constants/strings/library';
import { COLUMN, SPACE } from '../../constants/theme';
import { useScoreLookUp } from '../../context/CacheProvider';
import { useSync } from '../../context/LibraryProvider';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useFreshUserScores } from '../../hooks/userScores/useUserScores';
import { Screen } from '../common/Screen';
import { Text } from '../common/Text';
import { DownloadsList } from '../downloads/DownloadsList';
import type { TabRoutes } from '../navigation/routes';
import { AddScoreButton } from '../userScores/AddScoreButton';
import { MyScores } from '../userScores/MyScores';
import { Collections } from './Collections';
import { Empty } from './Empty';
import { Favourites } from './Favourites';
import { History } from './History';
import { Notices } from './Notices';
import { SegmentBar, type Segment } from './SegmentBar';
import { SyncStatus } from './SyncStatus';

const Downloads = () => <DownloadsList empty={<Empty list="downloads" />} />;

const LISTS = {
  favourites: Favourites,
  collections: Collections,
  history: History,
  downloads: Downloads,
  own: MyScores,
};

export function LibraryScreen({ route }: BottomTabScreenProps<TabRoutes, 'Library'>) {
  const sync = useSync();
  const lookUp = useScoreLookUp();
  const short = useIsShortScreen();
  const [segment, setSegment] = useState<Segment>('favourites');
  // A file that is opened in the app or dropped on it leads to My scores.
  const [arrivedWith, setArrivedWith] = useState<typeof route.params>();
  if (route.params !== arrivedWith) {
    setArrivedWith(route.params);
    if (route.params?.segment === 'own') setSegment('own');
  }
  useFreshUserScores();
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
          <View style={styles.end}>
            <SyncStatus />
            <AddScoreButton onAdded={() => setSegment('own')} />
          </View>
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
  beside: { flex: 1, maxWidth: 520 },
  end: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
});
