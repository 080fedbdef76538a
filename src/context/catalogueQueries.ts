/** The catalogue's queries. Replies are kept by request, so a slow old one can never replace a newer one. */
import type { Dispatch } from '@reduxjs/toolkit';
import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import { Image } from 'expo-image';
import { files } from '../lib/adapters/files';
import { getScore, listComposers, listPath, listScores, listSets, type ScoreFilter } from '../lib/api/catalogue';
import type { ApiClient, ApiFailure, ApiResult } from '../lib/api/client';
import { cacheActions, PATH_LIST, rowList } from '../lib/cache/state';
import { DownloadFolders } from '../lib/downloads/downloadFolders';
import type { Download } from '../lib/downloads/manifest';
import { needsToken } from '../lib/images/access';
import type { Score } from '../lib/score/parse';
import {
  scoreSummarySchema,
  type Category,
  type Composer,
  type Layout,
  type ScoreList,
  type ScoreSet,
  type ScoreSummary,
} from '../lib/score/schema';
import { isPictureScore, type PictureScore } from '../lib/userScores/document';

interface ScoreQuery {
  id: string;
  layout: Layout;
  isMember: boolean;
  download: Download | undefined;
  userId: string | undefined;
  /** Set when the user's own score has changed since its download, or has none. A new value asks again. */
  ownRevision?: string;
}

/** Frozen at the top, the store need not walk its thousands of notes. */
const opened = (score: Score | PictureScore, userId: string | undefined) => ({
  data: Object.freeze({ score, userId }),
});

const folders = new DownloadFolders(files);

const apiOf = (query: { extra: unknown }) => query.extra as ApiClient;

const outcome = <T>(result: ApiResult<T>): { data: T } | { error: ApiFailure } =>
  'data' in result ? result : { error: result.error };

/** A list that must show offline is read from the cache, so its query only says how the fetch went. */
function cacheList(dispatch: Dispatch, name: string, summaries: ScoreSummary[]) {
  dispatch(cacheActions.received(summaries));
  dispatch(cacheActions.listSet({ name, ids: summaries.map(({ id }) => id) }));
  return { data: null };
}

/** Its first page loads while the screen renders, unless it needs a token. */
async function getScoreAndPage(api: ApiClient, id: string, layout: Layout, signal: AbortSignal) {
  const result = await getScore(api, id, layout, signal);
  const page = 'data' in result && result.data.pageImageUrls[0];
  if (page && !needsToken(page)) void Image.prefetch(api.url(page));
  return result;
}

export const catalogueQueries = createApi({
  reducerPath: 'catalogue',
  baseQuery: fakeBaseQuery<ApiFailure>(),
  refetchOnReconnect: true,
  // What is not on show is asked for again, so it is never stale and memory stays bounded.
  keepUnusedDataFor: 0,
  endpoints: (build) => ({
    row: build.query<null, Category>({
      async queryFn(category, query) {
        const result = await listScores(apiOf(query), { category }, 1, query.signal);
        return 'data' in result
          ? cacheList(query.dispatch, rowList(category), result.data.items)
          : { error: result.error };
      },
    }),
    path: build.query<null, undefined>({
      async queryFn(_, query) {
        const result = await listPath(apiOf(query), query.signal);
        return 'data' in result ? cacheList(query.dispatch, PATH_LIST, result.data) : { error: result.error };
      },
    }),
    search: build.infiniteQuery<ScoreList, ScoreFilter, number>({
      infiniteQueryOptions: {
        initialPageParam: 1,
        getNextPageParam: ({ page, size, total }) => (page * size < total ? page + 1 : undefined),
      },
      queryFn: ({ queryArg, pageParam }, query) =>
        listScores(apiOf(query), queryArg, pageParam, query.signal).then(outcome),
    }),
    composers: build.query<Composer[], undefined>({
      queryFn: (_, query) => listComposers(apiOf(query), query.signal).then(outcome),
    }),
    sets: build.query<ScoreSet[], { composer?: string }>({
      queryFn: ({ composer }, query) => listSets(apiOf(query), composer, query.signal).then(outcome),
    }),
    score: build.query<ReturnType<typeof opened>['data'], ScoreQuery>({
      async queryFn({ id, layout, isMember, download, userId, ownRevision }, query) {
        const saved = download && (await folders.open(download, layout, isMember).catch(() => undefined));
        const fromDevice = saved && opened(saved, userId);
        // A new member must not wait for a downloaded preview to be replaced.
        const isOutdated = ownRevision || (isMember && saved && !isPictureScore(saved) && saved.isPreview);
        if (fromDevice && !isOutdated) return fromDevice;

        const result = await getScoreAndPage(apiOf(query), id, layout, query.signal);
        if ('data' in result) {
          query.dispatch(cacheActions.received([scoreSummarySchema.parse(result.data)]));
          return opened(result.data, userId);
        }
        if (result.error === 'notFound') query.dispatch(cacheActions.notFound(id));
        return fromDevice ?? { error: result.error };
      },
      structuralSharing: false,
    }),
  }),
});
