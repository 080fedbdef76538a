import { PATH_SET } from '../../constants/learn';
import { catalogueQueries } from '../../context/catalogueQueries';
import { PATH_LIST } from '../../lib/cache/state';
import type { ScoreSummary } from '../../lib/score/schema';
import { useOnReturn } from '../catalogue/useOnReturn';
import { useCachedList } from '../catalogue/useSummaries';
import { useLibraryView } from '../library/useLibraryView';
import { useListFailure } from '../useFailure';

function usePathScores(skip = false) {
  return { query: catalogueQueries.usePathQuery(undefined, { skip }), scores: useCachedList(PATH_LIST) };
}

/** The path's pieces in order, each with the learner's progress. `next` is the first that is still to learn. */
export function usePath() {
  const { query, scores } = usePathScores();
  useOnReturn(query.refetch);
  const lessons = useLibraryView((library) => library.lessons());
  const pieces = scores?.map((score, at) => ({
    score,
    number: at + 1,
    progress: lessons.get(score.id),
  }));
  return {
    pieces,
    learnt: pieces?.filter(({ progress }) => progress?.learnt).length ?? 0,
    next: pieces?.find(({ progress }) => !progress?.learnt),
    failure: useListFailure(query.isError ? query.error : undefined),
    retry: () => void query.refetch(),
  };
}

export type PathPiece = NonNullable<ReturnType<typeof usePath>['next']>;

/** The piece that follows this one, if it is on the path. */
export function useNextPiece({ id, set }: ScoreSummary): ScoreSummary | undefined {
  const { scores = [] } = usePathScores(set !== PATH_SET);
  const at = scores.findIndex((score) => score.id === id);
  return at < 0 ? undefined : scores[at + 1];
}
