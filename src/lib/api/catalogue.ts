/** The catalogue's calls. */
import * as z from 'zod';
import { PAGE_SIZE } from '../../constants/catalogue';
import { FILE_TIMEOUT_MS } from '../../constants/downloads';
import { MAX_PATH_LENGTH, PATH_SET } from '../../constants/learn';
import { lookUpReplySchema } from '../library/schema';
import type { Score } from '../score/parse';
import {
  composerSchema,
  scoreListSchema,
  scoreSetSchema,
  scoreSummarySchema,
  type Category,
  type Layout,
  type ScoreList,
} from '../score/schema';
import { parseDocument, type PictureScore } from '../userScores/document';
import { validItems } from '../validItems';
import type { ApiClient, ApiRequest, ApiResult } from './client';

export interface ScoreFilter {
  q?: string;
  category?: Category;
  difficulty?: number;
  vip?: boolean;
  composer?: string;
  set?: string;
  tag?: string;
}

const listSchema = scoreListSchema.extend({ items: validItems(scoreSummarySchema) });

const scorePath = (id: string) => `/scores/${encodeURIComponent(id)}`;
export const pdfPath = (id: string) => `${scorePath(id)}/pdf`;

export const documentRequest = (id: string, layout: Layout, isPreview: boolean) => ({
  path: isPreview ? `${scorePath(id)}/preview` : scorePath(id),
  params: layout === 'phone' ? {} : { layout },
});

export const fileRequest = (path: string): ApiRequest<Uint8Array> => ({
  path,
  responseType: 'arraybuffer',
  timeout: FILE_TIMEOUT_MS,
  parse: (buffer) => new Uint8Array(buffer as ArrayBuffer),
});

export function listScores(api: ApiClient, filter: ScoreFilter, page: number, signal?: AbortSignal) {
  const params = { ...filter, page, size: PAGE_SIZE };
  return api.request<ScoreList>({ path: '/scores', params, parse: listSchema.parse, signal });
}

const itemsOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: validItems(item) }).transform(({ items }) => items);

export function listComposers(api: ApiClient, signal?: AbortSignal) {
  return api.request({ path: '/composers', parse: itemsOf(composerSchema).parse, signal });
}

export function listSets(api: ApiClient, composer: string | undefined, signal?: AbortSignal) {
  return api.request({ path: '/sets', params: { composer }, parse: itemsOf(scoreSetSchema).parse, signal });
}

/** The beginner's path, in order. */
export function listPath(api: ApiClient, signal?: AbortSignal) {
  const params = { set: PATH_SET, size: MAX_PATH_LENGTH };
  return api.request({ path: '/scores', params, parse: itemsOf(scoreSummarySchema).parse, signal });
}

/** Today's summaries of these scores, withdrawn ones too. An erased one is left out. */
export function lookUpScores(api: Pick<ApiClient, 'request'>, ids: string[]) {
  return api.request({ method: 'POST', path: '/score-lookup', body: { ids }, parse: lookUpReplySchema.parse });
}

/** The whole score, or its preview when it is not for this reader. */
export async function getScore(
  api: ApiClient,
  id: string,
  layout: Layout,
  signal?: AbortSignal,
): Promise<ApiResult<Score | PictureScore>> {
  const get = (isPreview: boolean) =>
    api.request({ ...documentRequest(id, layout, isPreview), parse: parseDocument, signal });
  const whole = await get(false);
  return 'error' in whole && whole.error === 'forbidden' ? get(true) : whole;
}
