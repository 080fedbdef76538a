import { FIRST_PAGE_POLL_MS, LONG_CALL_MS, USER_SCORES_PATH, WORKING_POLL_MS } from '../../constants/userScores';
import { fileRequest } from '../api/catalogue';
import { isTemporary, type ApiClient, type ApiError, type ApiFailure, type ApiRequest } from '../api/client';
import type { Cache } from '../cache/cache';
import { cacheActions, userList, userScoreOf } from '../cache/state';
import { Emitter } from '../emitter';
import { Observable } from '../observable';
import { Retry } from '../retry';
import { asLost } from './lost';
import {
  addedScoreSchema,
  userScoreListSchema,
  type NewPiece,
  type UserScoreChange,
  type UserScoreList,
} from './schema';

export interface UserScoresState {
  /** Missing until the server has answered since the launch. */
  room?: Pick<UserScoreList, 'used' | 'limit'>;
  failure?: ApiFailure;
}

interface User {
  id: string;
  formerId?: string;
  token: string;
}

const pathOf = (id: string) => `${USER_SCORES_PATH}/${encodeURIComponent(id)}`;

/** One account's own scores. The server's list is copied into the cache, from which the screens read it. */
export class UserScores extends Observable<UserScoresState> {
  protected state: UserScoresState = {};
  /** `finished`: the server has no more work on a score that is new or was changed. */
  readonly events = new Emitter<{ finished: string; deleted: string }>();
  private readonly retry = new Retry(() => void this.refresh());
  private poll?: ReturnType<typeof setTimeout>;
  private running: Promise<unknown> = Promise.resolve();
  private next?: Promise<UserScoreList | undefined>;
  private isStopped = false;

  constructor(
    private readonly api: Pick<ApiClient, 'request'>,
    private readonly cache: Cache,
    readonly user: User,
  ) {
    super();
  }

  /** Returns a way to stop. */
  start(): () => void {
    this.isStopped = false;
    return () => {
      this.isStopped = true;
      this.retry.reset();
      clearTimeout(this.poll);
    };
  }

  /** Resolves to a list that was asked for no earlier than this call, or to undefined if that failed. */
  refresh(): Promise<UserScoreList | undefined> {
    this.next ??= Promise.all([this.running, this.cache.loaded]).then(() => {
      this.next = undefined;
      return this.fetchList();
    });
    return (this.running = this.next);
  }

  upload(body: FormData, signal: AbortSignal, onProgress: (fraction: number) => void) {
    return this.request({
      method: 'POST',
      path: USER_SCORES_PATH,
      body,
      signal,
      timeout: 0,
      onUploadProgress: ({ progress = 0 }) => onProgress(progress),
      parse: addedScoreSchema.parse,
    });
  }

  edit(id: string, body: UserScoreChange) {
    return this.change({ method: 'PATCH', path: pathOf(id), body, parse: () => undefined });
  }

  addPiece(id: string, body: NewPiece) {
    return this.change({ method: 'POST', path: `${pathOf(id)}/pieces`, body, parse: addedScoreSchema.parse });
  }

  /** A score that is gone already counts as deleted. */
  async delete(id: string): Promise<ApiError | undefined> {
    const result = await this.request({ method: 'DELETE', path: pathOf(id), parse: () => undefined });
    if ('error' in result && result.error !== 'notFound') return result;
    await this.refresh();
    const ids = this.cache.list(this.listName).filter((other) => other !== id);
    this.cache.setList(this.listName, ids);
    this.cache.store.dispatch(cacheActions.userScoresListed({ changed: [], deleted: [id] }));
    this.events.emit('deleted', id);
  }

  fetchOriginal(url: string) {
    return this.request({ ...fileRequest(url), timeout: LONG_CALL_MS });
  }

  private get listName(): string {
    return userList('own', this.user.id);
  }

  /** With that of the account that a restore lost. */
  private get listNames(): string[] {
    const { formerId } = this.user;
    return formerId ? [this.listName, userList('own', formerId)] : [this.listName];
  }

  private request<T>(request: ApiRequest<T>) {
    return this.api.request({ ...request, token: this.user.token });
  }

  private async change<T>(request: ApiRequest<T>) {
    const result = await this.request({ ...request, timeout: LONG_CALL_MS });
    if ('data' in result) await this.refresh();
    return result;
  }

  private async fetchList(): Promise<UserScoreList | undefined> {
    if (this.isStopped) return undefined;
    // Taken first, as a score that another tab adds meanwhile may be missing from the answer.
    const known = new Set(
      [...this.listNames, userList('downloads', this.user.id)].flatMap((name) => this.cache.list(name)),
    );

    const result = await this.request({ path: USER_SCORES_PATH, parse: userScoreListSchema.parse });
    if (this.isStopped) return undefined;
    clearTimeout(this.poll);
    if ('error' in result) {
      if (isTemporary(result.error)) this.retry.later();
      this.publish({ ...this.state, failure: result.error });
      return undefined;
    }

    const { items, used, limit } = result.data;
    this.copyToCache(result.data, known);
    this.publish({ room: { used, limit } });

    this.retry.reset();
    const working = items.filter(({ status }) => status === 'working');
    if (working.length > 0) {
      const waitMs = working.every(({ isReadable }) => isReadable) ? WORKING_POLL_MS : FIRST_PAGE_POLL_MS;
      this.poll = setTimeout(() => void this.refresh(), waitMs);
    }
    return result.data;
  }

  /** Only the server's word that a score was deleted erases it. A download may be the last copy of one that is missing. */
  private copyToCache(list: UserScoreList, known: Set<string>): void {
    const { cache } = this;
    const deleted = list.deleted.filter((id) => known.has(id) || cache.score(id)?.summary);
    for (const id of [...deleted, ...list.items.map((item) => item.id)]) known.delete(id);
    const all = [...[...known].flatMap((id) => asLost(cache.score(id)) ?? []), ...list.items];
    const changed = all.filter((item) => JSON.stringify(item) !== JSON.stringify(userScoreOf(cache.score(item.id))));
    cache.store.dispatch(cacheActions.userScoresListed({ changed, deleted }));
    for (const name of this.listNames) cache.setList(name, name === this.listName ? all.map(({ id }) => id) : []);
    for (const id of deleted) this.events.emit('deleted', id);
    for (const { id, status } of changed) if (status !== 'working') this.events.emit('finished', id);
  }
}
