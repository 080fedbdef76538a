import { SYNC_BATCH, SYNC_BYTES, SYNC_DELAY_MS } from '../../constants/library';
import { isTemporary, type ApiClient, type ApiFailure } from '../api/client';
import type { Edit } from '../device/rowStorage';
import { Observable } from '../observable';
import { Retry } from '../retry';
import { syncReplySchema, type Change, type Refused, type SyncReply } from './schema';
import { putPosition, type UserStore } from './userStore';

export type Refusal = Pick<Refused, 'code' | 'reason'> & { change: Change };

export interface SyncState {
  /** Why the last round did not finish. */
  failure?: ApiFailure;
  /** True until the first round has ended. */
  starting?: boolean;
  /** Changes that the server would not take. They stay on the device, and are tried again at the next launch. */
  refused: readonly Refusal[];
}

const keyOf = ({ kind, chain, step }: Change) => `${kind}/${chain}.${step}`;

/** Sends a store's changes, and fetches those of other devices. */
export class Sync extends Observable<SyncState> {
  protected state: SyncState = { starting: true, refused: [] };
  private readonly retry = new Retry(() => void this.now());
  private readonly refused = new Map<string, Refusal>();
  private timer?: ReturnType<typeof setTimeout>;
  private running: Promise<unknown> = Promise.resolve();
  private next?: Promise<void>;
  private stopListening?: () => void;

  /** The token is the store's own account's, whoever has signed in since. A guest has none. */
  constructor(
    readonly store: UserStore,
    private readonly api: Pick<ApiClient, 'request'>,
    private readonly token: string | undefined,
    private readonly clock: () => number = Date.now,
  ) {
    super();
  }

  start(): void {
    if (!this.token) return;
    this.stopListening = this.store.onCommit(() => {
      clearTimeout(this.timer);
      this.timer = setTimeout(() => void this.now(), SYNC_DELAY_MS);
    });
  }

  stop(): void {
    this.stopListening?.();
    this.stopListening = undefined;
    clearTimeout(this.timer);
    this.retry.reset();
  }

  /** Resolves after a round that began no earlier than this call. */
  now(): Promise<void> {
    return (this.running = this.next ??=
      this.running.then(async () => {
        this.next = undefined;
        await this.store.settle();
        if (!this.isActive()) return;
        if (!this.store.getState().loaded) return this.retry.later();
        const failure = await this.round();
        if (failure && isTemporary(failure) && this.isActive()) this.retry.later();
        else this.retry.reset();
        this.publish({ failure, refused: this.stillRefused() });
      }));
  }

  /** Like `now`, and also sends the refused changes again. */
  tryAgain(): Promise<void> {
    this.refused.clear();
    return this.now();
  }

  /** Gives up the refused changes, so that this device shows what the account holds. */
  discardRefused(): void {
    this.store.write(this.stillRefused().map(({ change }) => this.dequeue(change)));
    this.publish({ ...this.state, refused: this.stillRefused() });
  }

  private isActive(): boolean {
    return this.stopListening !== undefined;
  }

  private async round(): Promise<ApiFailure | undefined> {
    const { store } = this;
    this.dropDamaged();
    let [most, hasFetchedAll, hasRestarted] = [SYNC_BATCH, false, false];
    for (;;) {
      const { position } = store;
      const waiting = this.unsent();
      // Most copies turn out not to be needed, once all that the server has is here.
      const changes = waiting[0]?.restores && !hasFetchedAll ? [] : firstBatch(waiting, most);
      const body = { ...position, sentAt: this.clock(), changes };
      const { token } = this;
      const result = await this.api.request({
        method: 'POST',
        path: '/sync',
        body,
        token,
        parse: syncReplySchema.parse,
      });
      // Its account may have been erased meanwhile. If not, a later round gets the answer again.
      if (!this.isActive()) return 'unauthorized';

      if ('error' in result) {
        const [first] = changes;
        if (result.error !== 'rejected' || !first) return result.error;
        // An older server, or a proxy, refuses a whole request. Halving it finds the change that is at fault.
        most = Math.ceil(changes.length / 2);
        const { code = result.error, message: reason = '' } = result.detail ?? {};
        if (changes.length === 1) this.refused.set(keyOf(first), { change: first, code, reason });
      } else if (store.position !== position) {
        // Another tab has synced meanwhile, so this answer may be older than what is here.
      } else if (result.data.restart) {
        // Twice in one round would be a server that keeps nothing, and this loop must not hammer it.
        if (hasRestarted) return 'server';
        this.restart();
        [hasFetchedAll, hasRestarted] = [false, true];
      } else {
        const hasFreedRoom = this.accept(result.data, changes);
        most = Math.min(SYNC_BATCH, most * 2);
        hasFetchedAll = !result.data.more;
        if (hasFetchedAll && !hasFreedRoom && waiting.length === changes.length) return undefined;
      }
    }
  }

  /** Returns whether changes that found the account full are worth sending again. */
  private accept({ records, cursor, refused, checkpoint = '' }: SyncReply, sent: Change[]): boolean {
    const { store } = this;
    for (const { index, code, reason } of refused) {
      const change = sent[index];
      if (change) this.refused.set(keyOf(change), { change, code, reason });
    }
    const hasMoved = cursor !== store.position.since || checkpoint !== store.position.checkpoint;
    store.write([
      ...records.flatMap((record) => store.replica(record.kind).confirm(record)),
      ...sent.flatMap((change) => (this.refused.has(keyOf(change)) ? [] : [this.dequeue(change)])),
      ...(hasMoved ? [putPosition({ since: cursor, checkpoint })] : []),
    ]);

    if (!records.some(({ value }) => value === null)) return false;
    const wasFull = [...this.refused].filter(([, { code }]) => code === 'library_full');
    for (const [key] of wasFull) this.refused.delete(key);
    return wasFull.length > 0;
  }

  /** What the server once confirmed may be lost to it. It all waits again, and stays on show, until it is fetched or sent. */
  private restart(): void {
    const edits = this.store
      .replicas()
      .flatMap((replica) => [
        ...replica.copies().map((copy) => replica.waiting.put(copy)),
        ...[...replica.confirmed.rows.keys()].map((key): Edit => [key, null]),
      ]);
    this.store.write([...edits, putPosition({ since: 0, checkpoint: '' })]);
  }

  /** The server still has the confirmed rows that could not be read, so they are fetched again. */
  private dropDamaged(): void {
    const { store } = this;
    const edits = store.replicas().flatMap(({ confirmed }) => [...confirmed.damaged].map((key): Edit => [key, null]));
    if (edits.length > 0) store.write([...edits, putPosition({ ...store.position, since: 0 })]);
  }

  private unsent(): Change[] {
    return this.store.queue().filter((change) => !this.refused.has(keyOf(change)));
  }

  /** A refusal ends when its change is replaced or discarded. */
  private stillRefused(): Refusal[] {
    const waiting = new Set(this.refused.size > 0 ? this.store.queue().map(keyOf) : []);
    for (const key of this.refused.keys()) if (!waiting.has(key)) this.refused.delete(key);
    return [...this.refused.values()];
  }

  private dequeue(change: Change): Edit {
    return this.store.replica(change.kind).waiting.remove(change);
  }
}

function firstBatch(waiting: Change[], most: number): Change[] {
  let size = 0;
  const batch = waiting.slice(0, most);
  return batch.filter((change, at) => (size += JSON.stringify(change).length) <= SYNC_BYTES || at === 0);
}
