/** The cache of server data. Replies are kept by request, so a slow old one can never replace a newer one. */
import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import { getScore, listScores, type ScoreFilter } from '../lib/api/catalogue';
import type { ApiClient, ApiFailure, ApiResult } from '../lib/api/client';
import type { Score } from '../lib/score/parse';
import type { Category, Layout, ScoreList } from '../lib/score/schema';
import { rowLoaded, scoreWithdrawn } from '../lib/saved/catalogue';

/** The store hands every query the client. */
const clientOf = (api: { extra: unknown }) => api.extra as ApiClient;

const outcome = <T>(result: ApiResult<T>): { data: T } | { error: ApiFailure } =>
  'data' in result ? result : { error: result.error };

export const catalogueQueries = createApi({
  reducerPath: 'catalogue',
  baseQuery: fakeBaseQuery<ApiFailure>(),
  refetchOnReconnect: true,
  // What is not on show is asked for again, so it is never stale and memory stays bounded.
  keepUnusedDataFor: 0,
  endpoints: (build) => ({
    row: build.query<ScoreList, Category>({
      async queryFn(category, api) {
        const result = await listScores(clientOf(api), { category }, 1, api.signal);
        if ('data' in result) api.dispatch(rowLoaded({ category, scores: result.data.items }));
        return outcome(result);
      },
    }),
    search: build.infiniteQuery<ScoreList, ScoreFilter, number>({
      infiniteQueryOptions: {
        initialPageParam: 1,
        getNextPageParam: ({ page, size, total }) => (page * size < total ? page + 1 : undefined),
      },
      queryFn: ({ queryArg, pageParam }, api) =>
        listScores(clientOf(api), queryArg, pageParam, api.signal).then(outcome),
    }),
    score: build.query<Score, { id: string; layout: Layout }>({
      async queryFn({ id, layout }, api) {
        const result = await getScore(clientOf(api), id, layout, api.signal);
        if ('error' in result && result.error === 'notFound') api.dispatch(scoreWithdrawn(id));
        // Frozen at the top, the store need not walk its thousands of notes.
        if ('data' in result) Object.freeze(result.data);
        return outcome(result);
      },
    }),
  }),
});
