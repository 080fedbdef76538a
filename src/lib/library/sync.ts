import { SYNC_BATCH, SYNC_DELAY_MS } from '../../constants/library';
import { isTemporary, type ApiClient, type ApiFailure, type ApiResult } from '../api/client';
import { Observable } from '../observable';
import { Retry } from '../retry';
import type { Library } from './library';
import { lookUpReplySchema, syncReplySchema, type Change, type SyncReply } from './schema';

export interface SyncState {
  /** Why the last round did not finish. */
  failure?: ApiFailure;
  /** True until the first round has ended. */
  starting?: boolean;
}

/** Sends a library's changes, fetches those of other devices, and keeps its scores' details fresh. */
export class Sync extends Observable<SyncState> {
  protected state: SyncState = { starting: true };
  private readonly retry = new Retry(() => void this.now());
  private timer?: ReturnType<typeof setTimeout>;
  private running: Promise<unknown> = Promise.resolve();
  private next?: Promise<void>;
  private active = false;

  /** The token is the library's own account's, whoever has signed in since. A guest has none. */
  constructor(
    private readonly library: Library,
    private readonly api: Pick<ApiClient, 'request'>,
    private readonly token: string | undefined,
  ) {
    super();
  }

  start(): void {
    this.active = true;
    this.library.onChange = () => {
      clearTimeout(this.timer);
      if (this.token) this.timer = setTimeout(() => void this.now(), SYNC_DELAY_MS);
    };
  }

  stop(): void {
    this.active = false;
    this.library.onChange = undefined;
    clearTimeout(this.timer);
    this.retry.reset();
  }

  /** Resolves after a round that began no earlier than this call. */
  now(): Promise<void> {
    return (this.running = this.next ??=
      this.running.then(async () => {
        this.next = undefined;
        await this.library.store.settle();
        if (!this.active) return;
        if (!this.library.store.getState().loaded) return this.retry.later();
        const failure = await this.round();
        if (failure && isTemporary(failure) && this.active) this.retry.later();
        else this.retry.reset();
        this.publish({ failure });
      }));
  }

  private async round(): Promise<ApiFailure | undefined> {
    if (!this.token && this.library.scores.all().length === 0) return undefined;
    const result = await (this.token ? this.exchange() : this.lookUp([]));
    return 'error' in result ? result.error : this.refreshScores(result.data.version);
  }

  /** Gives the catalogue's version, once nothing is left to send or fetch. */
  private async exchange(): Promise<ApiResult<{ version: string }>> {
    const { store, marks, world } = this.library;
    const replicas = Object.values(this.library.replicas);
    const damaged = replicas.flatMap((replica) => replica.dropDamaged());
    if (damaged.length > 0) for (const edits of [[marks.remove('cursor')], damaged]) store.write(edits);

    for (;;) {
      const waiting = replicas.flatMap((replica) => replica.queue());
      const changes = waiting.slice(0, SYNC_BATCH);
      const body = { since: Number(marks.rows.get('cursor') ?? 0), sentAt: world.now(), changes };
      const result = await this.post('/sync', body, syncReplySchema.parse, this.token);
      if ('error' in result) return result;
      this.accept(result.data, changes);
      if (!result.data.more && waiting.length === changes.length) return { data: { version: result.data.catalogue } };
    }
  }

  private accept({ records, cursor }: SyncReply, sent: Change[]): void {
    const { store, marks, replicas, scores } = this.library;
    store.write([
      ...scores.expect(records.flatMap(({ value }) => (value && 'scoreId' in value ? [value.scoreId] : []))),
      ...records.flatMap((record) => replicas[record.kind].confirm(record)),
      ...sent.map((change) => replicas[change.kind].dequeue(change)),
    ]);
    // Apart, so that the cursor is never on the device before the records that it covers.
    if (cursor !== marks.rows.get('cursor')) store.write([marks.put('cursor', cursor)]);
  }

  /** Asks for the scores that have no details yet, and for all of them if the catalogue has changed. */
  private async refreshScores(version: string): Promise<ApiFailure | undefined> {
    const { store, marks, scores } = this.library;
    const stale = version !== marks.rows.get('catalogue');

    for (const ids = stale ? scores.all() : scores.unknown(); ids.length > 0;) {
      const batch = ids.splice(0, SYNC_BATCH);
      const result = await this.lookUp(batch);
      if ('error' in result) return result.error;
      store.write(scores.lookedUp(batch, result.data.items));
      // The catalogue is changing, or this server lags behind another, so the next round asks again.
      if (result.data.version !== version) version = '';
    }
    if (version !== marks.rows.get('catalogue')) store.write([marks.put('catalogue', version)]);
    return undefined;
  }

  private lookUp(ids: string[]) {
    return this.post('/score-lookup', { ids }, lookUpReplySchema.parse);
  }

  /** An answer that comes after `stop` is dropped, as its account may have been erased. A later round gets it again. */
  private async post<T>(
    path: string,
    body: object,
    parse: (json: unknown) => T,
    token?: string,
  ): Promise<ApiResult<T>> {
    const result = await this.api.request({ method: 'POST', path, body, parse, token: token ?? null });
    return this.active ? result : { error: 'unauthorized' };
  }
}
