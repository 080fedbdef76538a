import axios, { isAxiosError } from 'axios';
import { PAGE_SIZE, REQUEST_TIMEOUT_MS } from '../../constants/catalogue';
import { parseScore, type Score } from '../score/parse';
import { scoreListSchema, type Category, type ScoreList } from '../score/schema';

/** Every way that a call can fail. All but `notFound` may pass, so they are worth a retry. */
export type ApiFailure = 'unreachable' | 'timeout' | 'notFound' | 'server';

export type ApiResult<T> = { data: T } | { error: ApiFailure };

export interface ScoreFilter {
  q?: string;
  category?: Category;
  difficulty?: number;
}

export interface ApiClient {
  listScores(filter: ScoreFilter, page: number, signal?: AbortSignal): Promise<ApiResult<ScoreList>>;
  getScore(id: string, signal?: AbortSignal): Promise<ApiResult<Score>>;
  /** The full address of a cover or a page. */
  mediaUrl(path: string): string;
}

function failureOf(error: unknown): ApiFailure {
  if (!isAxiosError(error)) return 'server';
  if (error.response) return error.response.status === 404 ? 'notFound' : 'server';
  return error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable';
}

export function createApiClient(serverUrl: string): ApiClient {
  const http = axios.create({
    baseURL: serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  async function get<T>(path: string, parse: (json: unknown) => T, params: object, signal?: AbortSignal) {
    try {
      return { data: parse((await http.get(path, { params, signal })).data) };
    } catch (error) {
      return { error: failureOf(error) };
    }
  }

  return {
    listScores: (filter, page, signal) =>
      get('/scores', scoreListSchema.parse, { ...filter, page, size: PAGE_SIZE }, signal),
    getScore: (id, signal) => get(`/scores/${encodeURIComponent(id)}`, parseScore, {}, signal),
    mediaUrl: (path) => http.getUri({ url: path }),
  };
}
