/** The cache of server data. Replies are kept by request, so a slow old one can never replace a newer one. */
import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import { Image } from 'expo-image';
import { MEMBERS_MEDIA } from '../constants/addresses';
import { getScore, listComposers, listScores, listSets, type ScoreFilter } from '../lib/api/catalogue';
import type { ApiClient, ApiFailure, ApiResult } from '../lib/api/client';
import type { Download } from '../lib/downloads/manifest';
import { rowLoaded } from '../lib/saved/rows';
import type { Score } from '../lib/score/parse';
import type { Category, Composer, Layout, ScoreList, ScoreSet } from '../lib/score/schema';
import type { Sources } from './DownloadsProvider';

interface ScoreQuery {
  id: string;
  layout: Layout;
  isMember: boolean;
  download: Download | undefined;
}

/** The store hands every query the sources. */
const sourcesOf = (query: { extra: unknown }) => query.extra as Sources;

const outcome = <T>(result: ApiResult<T>): { data: T } | { error: ApiFailure } =>
  'data' in result ? result : { error: result.error };

/** Its first page loads while the screen renders, unless only a member may fetch it. */
async function getScoreAndPage(api: ApiClient, id: string, layout: Layout, signal: AbortSignal) {
  const result = await getScore(api, id, layout, signal);
  const page = 'data' in result && result.data.pageImageUrls[0];
  if (page && !page.startsWith(MEMBERS_MEDIA)) void Image.prefetch(api.url(page));
  return result;
}

export const catalogueQueries = createApi({
  reducerPath: 'catalogue',
  baseQuery: fakeBaseQuery<ApiFailure>(),
  refetchOnReconnect: true,
  // What is not on show is asked for again, so it is never stale and memory stays bounded.
  keepUnusedDataFor: 0,
  endpoints: (build) => ({
    row: build.query<ScoreList, Category>({
      async queryFn(category, query) {
        const result = await listScores(sourcesOf(query).api, { category }, 1, query.signal);
        if ('data' in result) query.dispatch(rowLoaded({ category, scores: result.data.items }));
        return outcome(result);
      },
    }),
    search: build.infiniteQuery<ScoreList, ScoreFilter, number>({
      infiniteQueryOptions: {
        initialPageParam: 1,
        getNextPageParam: ({ page, size, total }) => (page * size < total ? page + 1 : undefined),
      },
      queryFn: ({ queryArg, pageParam }, query) =>
        listScores(sourcesOf(query).api, queryArg, pageParam, query.signal).then(outcome),
    }),
    composers: build.query<Composer[], undefined>({
      queryFn: (_, query) => listComposers(sourcesOf(query).api, query.signal).then(outcome),
    }),
    sets: build.query<ScoreSet[], { composer?: string }>({
      queryFn: ({ composer }, query) => listSets(sourcesOf(query).api, composer, query.signal).then(outcome),
    }),
    score: build.query<Score, ScoreQuery>({
      async queryFn({ id, layout, isMember, download }, query) {
        const { api, downloads } = sourcesOf(query);
        const saved = download && (await downloads.folders.open(download, layout, isMember).catch(() => undefined));
        const result = saved ? { data: saved } : await getScoreAndPage(api, id, layout, query.signal);
        // Frozen at the top, the store need not walk its thousands of notes.
        if ('data' in result) Object.freeze(result.data);
        return outcome(result);
      },
      structuralSharing: false,
    }),
  }),
});
