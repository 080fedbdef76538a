import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';
import { MAX_PATH_LENGTH, PATH_SET } from '../constants/learn';
import { scoreSummarySchema, type ScoreSummary } from '../lib/score/schema';
import { validItems } from '../lib/validItems';
import type { Sources } from './DownloadsProvider';
import { catalogueQueries } from './catalogueQueries';

const CACHE_KEY = 'cache:path';
const pathSchema = z.object({ items: validItems(scoreSummarySchema) });

/** The beginner's path from the server, and the copy of it that the device keeps for when there is no answer. */
export const { usePathQuery, useSavedPathQuery } = catalogueQueries.injectEndpoints({
  endpoints: (build) => ({
    path: build.query<ScoreSummary[], undefined>({
      async queryFn(_, { extra, signal }) {
        const params = { set: PATH_SET, size: MAX_PATH_LENGTH };
        const result = await (extra as Sources).api.request({
          path: '/scores',
          params,
          parse: pathSchema.parse,
          signal,
        });
        if ('error' in result) return { error: result.error };
        AsyncStorage.setItem(CACHE_KEY, JSON.stringify(result.data)).catch(() => undefined);
        return { data: result.data.items };
      },
    }),
    savedPath: build.query<ScoreSummary[] | null, undefined>({
      queryFn: () =>
        AsyncStorage.getItem(CACHE_KEY)
          .then((text) => ({ data: pathSchema.parse(JSON.parse(text ?? '')).items }))
          .catch(() => ({ data: null })),
    }),
  }),
});
