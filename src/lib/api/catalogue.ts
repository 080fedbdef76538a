/** The catalogue's calls. */
import { PAGE_SIZE } from '../../constants/catalogue';
import { parseScore, type Score } from '../score/parse';
import { scoreListSchema, scoreSummarySchema, type Category, type Layout, type ScoreList } from '../score/schema';
import { validItems } from '../validItems';
import type { ApiClient, ApiResult } from './client';

export interface ScoreFilter {
  q?: string;
  category?: Category;
  difficulty?: number;
  vip?: boolean;
  composer?: string;
  set?: string;
}

const listSchema = scoreListSchema.extend({ items: validItems(scoreSummarySchema) });

export const scorePath = (id: string) => `/scores/${encodeURIComponent(id)}`;

export function listScores(api: ApiClient, filter: ScoreFilter, page: number, signal?: AbortSignal) {
  const params = { ...filter, page, size: PAGE_SIZE };
  return api.request<ScoreList>({ path: '/scores', params, parse: listSchema.parse, signal });
}

/** The whole score, or its preview when it is not for this reader. */
export async function getScore(
  api: ApiClient,
  id: string,
  layout: Layout,
  signal?: AbortSignal,
): Promise<ApiResult<Score>> {
  const get = (path: string) =>
    api.request({ path, params: layout === 'phone' ? {} : { layout }, parse: parseScore, signal });
  const whole = await get(scorePath(id));
  return 'error' in whole && whole.error === 'forbidden' ? get(`${scorePath(id)}/preview`) : whole;
}
