import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SEARCH } from '../../constants/strings/search';
import { COLUMN, SPACE } from '../../constants/theme';
import { useSearch } from '../../hooks/catalogue/useSearch';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useFreshUserScores, useUserScores } from '../../hooks/userScores/useUserScores';
import type { ScoreFilter } from '../../lib/api/catalogue';
import { searchUserScores } from '../../lib/userScores/search';
import { Screen } from '../common/Screen';
import { Text } from '../common/Text';
import type { TabRoutes } from '../navigation/routes';
import { Filters } from './Filters';
import { ScoreResults } from '../common/ScoreResults';
import { SearchField } from './SearchField';

export function SearchScreen({ route }: BottomTabScreenProps<TabRoutes, 'Search'>) {
  const short = useIsShortScreen();
  const [filter, setFilter] = useState<ScoreFilter>({ category: route.params?.category });
  const { q = '', ...filters } = filter;
  const change = (changes: ScoreFilter) => setFilter((old) => ({ ...old, ...changes }));
  const search = useSearch(q, filters);
  const isFiltered = Object.values(filters).some((value) => value !== undefined);
  // The filters are the catalogue's, and mean nothing for the user's own scores.
  const userScores = useUserScores();
  const own = useMemo(() => searchUserScores(userScores, isFiltered ? '' : q), [userScores, isFiltered, q]);
  useFreshUserScores();

  // "See all" on Discover starts a new search of that category.
  const [arrivedWith, setArrivedWith] = useState(route.params);
  if (route.params !== arrivedWith) {
    setArrivedWith(route.params);
    if (route.params?.category) setFilter({ category: route.params.category });
  }

  return (
    <Screen aboveTabs>
      <View style={styles.column}>
        {!short && (
          <Text variant="display" role="heading" style={styles.title}>
            {SEARCH.title}
          </Text>
        )}
        <View style={short && styles.oneLine}>
          <View style={short && styles.half}>
            <SearchField text={q} onChange={(text) => change({ q: text })} onSubmit={search.retry} />
          </View>
          <View style={short && [styles.half, styles.filters]}>
            <Filters filter={filter} onChange={change} oneLine={short} />
          </View>
        </View>
        <ScoreResults search={search} own={own} onClearFilters={isFiltered ? () => setFilter({ q }) : undefined} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, ...COLUMN },
  oneLine: { flexDirection: 'row', alignItems: 'center' },
  half: { flex: 1 },
  filters: { flex: 1.6, paddingTop: SPACE.s },
  title: { paddingHorizontal: SPACE.l, paddingTop: SPACE.l },
});
