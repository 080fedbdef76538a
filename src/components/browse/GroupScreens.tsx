/** The scores of one composer, and of one set. */
import type { StackScreenProps } from '@react-navigation/stack';
import { StyleSheet } from 'react-native';
import { DISCOVER } from '../../constants/strings/discover';
import { SPACE } from '../../constants/theme';
import { catalogueQueries } from '../../context/catalogueQueries';
import { useSearch } from '../../hooks/catalogue/useSearch';
import { ScoreResults } from '../common/ScoreResults';
import { TitledScreen } from '../common/TitledScreen';
import type { RootRoutes } from '../navigation/routes';
import { PerformButton } from '../perform/PerformButton';
import { GroupRow } from './GroupRow';

export function ComposerScreen({ route }: StackScreenProps<RootRoutes, 'Composer'>) {
  const { composer } = route.params;
  const sets = catalogueQueries.useSetsQuery({ composer }).currentData;
  return (
    <TitledScreen title={composer}>
      <ScoreResults
        search={useSearch('', { composer })}
        header={<GroupRow title={DISCOVER.sets} groups={sets} countsOnly />}
      />
    </TitledScreen>
  );
}

export function SetScreen({ route, navigation }: StackScreenProps<RootRoutes, 'Set'>) {
  const { composer, set } = route.params;
  return (
    <TitledScreen title={set} subtitle={composer}>
      <ScoreResults
        search={useSearch('', { composer, set })}
        header={
          <PerformButton onPress={() => navigation.navigate('PerformSet', { composer, set })} style={styles.perform} />
        }
      />
    </TitledScreen>
  );
}

const styles = StyleSheet.create({ perform: { marginHorizontal: SPACE.l, marginVertical: SPACE.s } });
