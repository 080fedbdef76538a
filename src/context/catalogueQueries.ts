/** The cache of server data. Replies are kept by request, so a slow old one can never replace a newer one. */
import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import type { ApiClient, ApiFailure, ScoreFilter } from '../lib/api/client';
import type { Score } from '../lib/score/parse';
import type { Category, ScoreList } from '../lib/score/schema';
import { rowLoaded, scoreWithdrawn } from '../lib/saved/catalogue';

/** The store hands every query the client. */
const clientOf = (api: { extra: unknown }) => api.extra as ApiClient;

export const catalogueQueries = createApi({
  reducerPath: 'catalogue',
  baseQuery: fakeBaseQuery<ApiFailure>(),
  refetchOnReconnect: true,
  endpoints: (build) => ({
    row: build.query<ScoreList, Category>({
      async queryFn(category, api) {
        const result = await clientOf(api).listScores({ category }, 1, api.signal);
        if ('data' in result) api.dispatch(rowLoaded({ category, scores: result.data.items }));
        return result;
      },
    }),
    search: build.infiniteQuery<ScoreList, ScoreFilter, number>({
      infiniteQueryOptions: {
        initialPageParam: 1,
        getNextPageParam: ({ page, size, total }) => (page * size < total ? page + 1 : undefined),
      },
      queryFn: ({ queryArg, pageParam }, api) => clientOf(api).listScores(queryArg, pageParam, api.signal),
    }),
    score: build.query<Score, string>({
      async queryFn(id, api) {
        const result = await clientOf(api).getScore(id, api.signal);
        if ('error' in result && result.error === 'notFound') api.dispatch(scoreWithdrawn(id));
        // Frozen at the top, the store need not walk its thousands of notes.
        return 'data' in result ? { data: Object.freeze(result.data) } : result;
      },
    }),
  }),
});
