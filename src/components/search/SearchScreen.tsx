import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SEARCH } from '../../constants/strings/search';
import { COLUMN_WIDTH, SPACE } from '../../constants/theme';
import { useSearch } from '../../hooks/useSearch';
import type { ScoreFilter } from '../../lib/api/catalogue';
import { Screen } from '../common/Screen';
import { Text } from '../common/Text';
import type { TabRoutes } from '../navigation/routes';
import { Filters } from './Filters';
import { Results } from './Results';
import { SearchField } from './SearchField';

/** Below this height the title is left out and the filters share a line, to leave room for results. */
const SHORT_SCREEN = 500;

export function SearchScreen({ route }: BottomTabScreenProps<TabRoutes, 'Search'>) {
  const short = useWindowDimensions().height < SHORT_SCREEN;
  const [filter, setFilter] = useState<ScoreFilter>({ category: route.params?.category });
  const { q = '', category, difficulty } = filter;
  const change = (changes: ScoreFilter) => setFilter((old) => ({ ...old, ...changes }));
  const search = useSearch(q, { category, difficulty });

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
        <SearchField text={q} onChange={(text) => change({ q: text })} />
        <Filters filter={filter} onChange={change} oneLine={short} />
        <Results search={search} onClearFilters={category || difficulty ? () => setFilter({ q }) : undefined} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH + 2 * SPACE.xxl, alignSelf: 'center' },
  title: { paddingHorizontal: SPACE.l, paddingTop: SPACE.l },
});
