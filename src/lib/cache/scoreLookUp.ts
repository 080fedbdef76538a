import { SYNC_BATCH } from '../../constants/library';
import { lookUpScores } from '../api/catalogue';
import { isTemporary, type ApiClient, type ApiFailure } from '../api/client';
import { Emitter } from '../emitter';
import { Retry } from '../retry';
import type { Cache } from './cache';
import { cacheActions, USER_LISTS, userList, userScoreOf } from './state';

/** Keeps the summaries of one user's scores up to date, and learns which have been withdrawn. */
export class ScoreLookUp {
  readonly events = new Emitter<{ refreshed: undefined }>();
  private readonly retry = new Retry(() => void this.refresh());
  private running = Promise.resolve();
  private next?: Promise<void>;
  private active = false;

  constructor(
    private readonly cache: Cache,
    private readonly api: Pick<ApiClient, 'request'>,
    private readonly userId: string | undefined,
  ) {}

  /** Looks up each score that the user's lists gain. Returns a way to stop. */
  start(): () => void {
    this.active = true;
    let lists: unknown[] = [];
    const unsubscribe = this.cache.store.subscribe(() => {
      const before = lists;
      lists = USER_LISTS.map((list) => this.cache.store.getState().cache.lists[userList(list, this.userId)]);
      const hasChanged = lists.some((list, at) => list !== before[at]);
      if (hasChanged && this.ids().some((id) => !this.cache.score(id)?.version)) void this.refresh();
    });
    return () => {
      this.active = false;
      this.retry.reset();
      unsubscribe();
    };
  }

  /** Resolves after a look-up that began no earlier than this call. */
  readonly refresh = (): Promise<void> =>
    (this.running = this.next ??=
      this.running.then(async () => {
        await this.cache.loaded;
        this.next = undefined;
        const failure = await this.lookUpStale();
        if (!this.active) return;
        if (failure && isTemporary(failure)) this.retry.later();
        else this.retry.reset();
        if (!failure) this.events.emit('refreshed', undefined);
      }));

  private ids(): string[] {
    const ids = new Set(USER_LISTS.flatMap((list) => this.cache.list(userList(list, this.userId))));
    return [...ids].filter((id) => !userScoreOf(this.cache.score(id)));
  }

  /** The first answer gives the catalogue's version. Each score that was looked up at another is then asked for. */
  private async lookUpStale(): Promise<ApiFailure | undefined> {
    const left = new Set(this.ids());
    if (left.size === 0) return undefined;
    let batch = [...left].filter((id) => !this.cache.score(id)?.version).slice(0, SYNC_BATCH);
    while (this.active) {
      const result = await lookUpScores(this.api, batch);
      if ('error' in result) return result.error;
      const { version, items } = result.data;
      const answers = new Map(items.map((item) => [item.summary.id, item]));
      const scores = batch.map((id) => ({ id, withdrawn: true, ...answers.get(id), version }));
      this.cache.store.dispatch(cacheActions.lookedUp(scores));
      for (const id of batch) left.delete(id);
      batch = [...left].filter((id) => this.cache.score(id)?.version !== version).slice(0, SYNC_BATCH);
      if (batch.length === 0) break;
    }
    return undefined;
  }
}
