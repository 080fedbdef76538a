/** The scores of one composer, and of one set. */
import type { StackScreenProps } from '@react-navigation/stack';
import { DISCOVER } from '../../constants/strings/discover';
import { catalogueQueries } from '../../context/catalogueQueries';
import { useSearch } from '../../hooks/catalogue/useSearch';
import { ScoreResults } from '../common/ScoreResults';
import { TitledScreen } from '../common/TitledScreen';
import type { RootRoutes } from '../navigation/routes';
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

export function SetScreen({ route }: StackScreenProps<RootRoutes, 'Set'>) {
  const { composer, set } = route.params;
  return (
    <TitledScreen title={set} subtitle={composer}>
      <ScoreResults search={useSearch('', { composer, set })} />
    </TitledScreen>
  );
}
