import axios, { isAxiosError, type Method } from 'axios';
import * as z from 'zod';
import { REQUEST_TIMEOUT_MS } from '../../constants/catalogue';
import { ServerClock } from './serverClock';

const REFUSALS = {
  401: 'unauthorized',
  403: 'forbidden',
  404: 'notFound',
  409: 'conflict',
  429: 'rateLimited',
} as const;

const TEMPORARY = ['unreachable', 'timeout', 'server', 'rateLimited'] as const;

/** Every way that a call can fail. `rejected` is any other 4xx. */
export type ApiFailure = (typeof TEMPORARY)[number] | (typeof REFUSALS)[keyof typeof REFUSALS] | 'rejected';

/** Whether the same call may succeed later. */
export const isTemporary = (failure: ApiFailure) => TEMPORARY.some((temporary) => temporary === failure);

const errorBodySchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });

export interface ApiError {
  error: ApiFailure;
  /** The server's own code and words, when it answered. */
  detail?: z.infer<typeof errorBodySchema>['error'];
}

export type ApiResult<T> = { data: T } | ApiError;

export interface ApiRequest<T> {
  method?: Method;
  path: string;
  params?: object;
  body?: unknown;
  /** An answer that makes this throw counts as the server's fault. */
  parse(json: unknown): T;
  /** Replaces the current token, so that a call made for one account is never sent as another. Null sends none. */
  token?: string | null;
  signal?: AbortSignal;
  /** For a file: `parse` then gets an ArrayBuffer. */
  responseType?: 'arraybuffer';
  timeout?: number;
  onUploadProgress?(event: { progress?: number }): void;
  /** Takes the server's time from the answer. Not for one that a cache may keep, with its old date. */
  setsClock?: boolean;
}

export interface ApiClient {
  clock: ServerClock;
  request<T>(request: ApiRequest<T>): Promise<ApiResult<T>>;
  setToken(token: string | undefined): void;
  /** The listener gets the token that the server refused, and the error's code. Returns a way to stop listening. */
  onUnauthorized(listener: (token: string, code?: string) => void): () => void;
  /** For a picture that only a member may fetch. */
  authHeaders(): Record<string, string>;
  /** The full address of a path on the server. An address that is already full stays as it is. */
  url(path: string): string;
}

function failureOfStatus(status: number): ApiFailure {
  if (status in REFUSALS) return REFUSALS[status as keyof typeof REFUSALS];
  if (status === 408) return 'timeout';
  return status >= 400 && status < 500 ? 'rejected' : 'server';
}

function errorOf(thrown: unknown): ApiError {
  if (!isAxiosError(thrown)) return { error: 'server' };
  if (!thrown.response) return { error: thrown.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable' };
  const { status, data } = thrown.response;
  return { error: failureOfStatus(status), detail: errorBodySchema.safeParse(data).data?.error };
}

const bearer = (token: string | null | undefined): Record<string, string> =>
  token ? { authorization: `Bearer ${token}` } : {};

export function createApiClient(serverUrl: string): ApiClient {
  const http = axios.create({
    baseURL: serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  const listeners = new Set<(token: string, code?: string) => void>();
  const clock = new ServerClock();
  let currentToken: string | undefined;

  return {
    clock,
    async request({ path, body, parse, token = currentToken, setsClock, ...options }) {
      // Without a body, axios would call a POST a form.
      const headers = { ...bearer(token), ...(body === undefined && { 'content-type': false }) };
      try {
        const response = await http.request({ url: path, data: body, headers, ...options });
        const date = Date.parse(String(response.headers.date));
        if (setsClock && date) clock.set(date);
        return { data: parse(response.data) };
      } catch (thrown) {
        const result = errorOf(thrown);
        if (token && result.error === 'unauthorized') {
          for (const listener of listeners) listener(token, result.detail?.code);
        }
        return result;
      }
    },
    setToken: (token) => void (currentToken = token),
    onUnauthorized(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    authHeaders: () => bearer(currentToken),
    url: (path) => (path.startsWith('/') ? http.getUri({ url: path }) : path),
  };
}
