import { usePathQuery, useSavedPathQuery } from '../../context/pathQuery';
import { PATH_SET } from '../../constants/learn';
import { progressKey, progressSchema } from '../../lib/learn/lesson';
import type { ScoreSummary } from '../../lib/score/schema';
import { useOnReturn } from '../catalogue/useOnReturn';
import { useLibraryView } from '../library/useLibraryView';
import { useListFailure } from '../useFailure';

function usePathScores(skip = false) {
  const query = usePathQuery(undefined, { skip });
  const saved = useSavedPathQuery(undefined, { skip });
  return { query, scores: query.data ?? saved.data ?? undefined };
}

/** The path's pieces in order, each with the learner's progress. `next` is the first that is still to learn. */
export function usePath() {
  const { query, scores } = usePathScores();
  useOnReturn(query.refetch);
  // Other memos change all the time in the Player, and must not render this screen beneath it.
  const saved: unknown[] = JSON.parse(
    useLibraryView(({ memos }) => JSON.stringify(scores?.map((score) => memos.rows.get(progressKey(score))) ?? [])),
  );
  const pieces = scores?.map((score, at) => ({
    score,
    number: at + 1,
    progress: progressSchema.safeParse(saved[at]).data,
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
