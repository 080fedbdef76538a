import { MAX_RECENT_SCORES } from '../../constants/catalogue';
import { DEFAULT_SETTINGS, RECENT_AGAIN_MS } from '../../constants/library';
import type { Edit } from '../device/rowStorage';
import { Observable } from '../observable';
import { joinCollections, newestFirst } from './collections';
import { dateCorrections } from './dates';
import { itemId } from './ids';
import { rulesOf, type Entry, type Fields, type Found, type Kind, type Settings, type Value } from './kinds';
import { nameFault, type NameFault } from './names';
import { moveItem, positionAfter } from './order';
import type { UserStore } from './userStore';
import { isSameValue, withUnknownFields } from './values';

export interface Device {
  /** The device's own clock, from which only the age of a change is taken. */
  clock(): number;
  /** The server's time, as far as it is known. */
  now(): number;
  newId(): string;
}

interface Score {
  id: string;
}

/** What the screens read and change. Every change shows at once, is saved in order, and waits for `Sync`. */
export class Library extends Observable<object> {
  protected state = {};
  private unwatch;

  readonly favourites = this.derive(['favourite'], () => newestFirst(this.list('favourite'), 'addedAt'));
  readonly history = this.derive(['session'], () => newestFirst(this.list('session'), 'startedAt'));
  readonly quizResults = this.derive(['quiz'], () => newestFirst(this.list('quiz'), 'finishedAt'));
  readonly collections = this.derive(['collection', 'item'], () =>
    joinCollections(this.list('collection'), this.list('item')),
  );
  readonly settings = this.derive(['setting'], (): Settings => {
    return { ...DEFAULT_SETTINGS, ...this.get('setting', 'labelStyle'), ...this.get('setting', 'metronomeSound') };
  });
  readonly lessons = this.derive(['lesson'], () => new Map(this.list('lesson').map((each) => [each.id, each])));
  /** The scores last played or read, newest first. */
  readonly recentIds = this.derive(['recent'], () =>
    newestFirst(this.list('recent'), 'playedAt')
      .slice(0, MAX_RECENT_SCORES)
      .map(({ id }) => id),
  );
  /** Every score that a list names. */
  readonly scoreIds = this.derive(['favourite', 'item', 'session', 'recent'], () => {
    const ids = new Set(this.recentIds());
    for (const kind of ['favourite', 'item', 'session']) {
      for (const { value } of this.store.replica(kind).current.values()) if (value) ids.add(String(value.scoreId));
    }
    return [...ids];
  });

  constructor(
    public store: UserStore,
    private readonly device: Device,
  ) {
    super();
    this.unwatch = store.subscribe(() => this.publish({}));
  }

  /** Goes over to another store in one step, for all who read this library or hold on to it. */
  switchTo(store: UserStore): void {
    this.unwatch();
    this.store = store;
    this.unwatch = store.subscribe(() => this.publish({}));
    this.publish({});
  }

  newId(): string {
    return this.device.newId();
  }

  /** For dates that are stored or shown. It may jump, so it measures no durations. */
  now(): number {
    return this.device.now();
  }

  /** Keeps its identity until the record changes. */
  get<K extends Kind>(kind: K, id: string): Found<K> {
    return (this.store.replica(kind).current.get(id)?.value ?? rulesOf(kind)?.initial) as Found<K>;
  }

  list<K extends Kind>(kind: K): Entry<K>[] {
    const entries: object[] = [];
    for (const [id, { value }] of this.store.replica(kind).current) if (value) entries.push({ id, ...value });
    return entries as Entry<K>[];
  }

  /** Null removes the record. Throws for a value that does not fit its kind. */
  set<K extends Kind>(kind: K, id: string, value: Value<K> | null): void {
    this.store.commit(this.change(kind, id, value));
  }

  /** For a value that changes every few seconds. It is on the device at once, and goes with the next sync. */
  setWithoutSync<K extends Kind>(kind: K, id: string, value: Value<K>): void {
    this.store.write(this.change(kind, id, value));
  }

  /** Waits for the device to be read, so that `next` is given what was saved. Giving that back changes nothing. */
  update<K extends Kind>(kind: K, id: string, next: (current: Found<K>) => Value<K> | null | undefined): void {
    this.store.whenLoaded(() => {
      const current = this.get(kind, id);
      const value = next(current);
      if (!isSameValue(value ?? null, current ?? null)) this.set(kind, id, value ?? null);
    });
  }

  /** Returns a way to put the record back as it was. */
  remove(kind: Kind, id: string): () => void {
    const stored = this.store.replica(kind).current.get(id)?.stored;
    this.set(kind, id, null);
    return () => stored && this.store.commit(this.changeStored(kind, id, stored));
  }

  /** How many changes the server has yet to confirm. */
  waiting(): number {
    return this.store.replicas().reduce((sum, { waiting }) => sum + waiting.rows.size, 0);
  }

  setFavourite({ id }: Score, on: boolean): void {
    this.set('favourite', id, on ? { scoreId: id, addedAt: this.time() } : null);
  }

  /** Why the name will not do for a new collection, or for the one with this id. */
  nameFault(name: string, id?: string): NameFault | undefined {
    const others = this.collections().flatMap((other) => (other.id === id ? [] : [other.name]));
    return nameFault(name, others);
  }

  createCollection(name: string): string {
    const id = this.newId();
    this.set('collection', id, { name, createdAt: this.time() });
    return id;
  }

  /** Also ends the notice of a name that the server had to change. */
  renameCollection(id: string, name: string): void {
    const collection = this.get('collection', id);
    if (collection) this.set('collection', id, { name, createdAt: collection.createdAt });
  }

  setInCollection(collectionId: string, { id: scoreId }: Score, on: boolean): void {
    const value = on ? { collectionId, scoreId, position: positionAfter(this.itemsOf(collectionId)) } : null;
    this.set('item', itemId(collectionId, scoreId), value);
  }

  moveInCollection(collectionId: string, scoreId: string, index: number): void {
    const moved = moveItem(this.itemsOf(collectionId), scoreId, index);
    this.store.commit(moved.flatMap((item) => this.change('item', itemId(collectionId, item.scoreId), item, true)));
  }

  /** Saving under the same id replaces the history entry. One that is not over asks for no sync. */
  saveHistoryEntry(id: string, score: Score, entry: Omit<Value<'session'>, 'scoreId'>, over: boolean): void {
    const value = { ...entry, scoreId: score.id };
    if (over) this.set('session', id, value);
    else this.setWithoutSync('session', id, value);
  }

  saveQuizResult(result: Omit<Value<'quiz'>, 'finishedAt'>): void {
    this.set('quiz', this.newId(), { ...result, finishedAt: this.time() });
  }

  readonly setSetting = <Name extends keyof Settings>(name: Name, value: Settings[Name]): void => {
    this.set('setting', name, { [name]: value });
  };

  /** The score comes first even if the clock has gone back. */
  addRecent({ id }: Score): void {
    const [firstId = id] = this.recentIds();
    const firstAt = Date.parse(this.get('recent', firstId)?.playedAt ?? '') || 0;
    if (firstId === id && this.now() - firstAt < RECENT_AGAIN_MS) return;
    this.set('recent', id, { playedAt: new Date(Math.max(this.now(), firstAt + 1)).toISOString() });
  }

  /** For a full account: removes so many of the oldest history entries. */
  makeRoom(amount: number): void {
    const oldest = this.history().slice(this.history().length - amount);
    this.store.commit(oldest.flatMap(({ id }) => this.change('session', id, null)));
  }

  /** Moves back the dates that lie after the time which the server has just given. */
  correctDates(serverNow: number): void {
    const { store, device } = this;
    const lead = device.clock() - serverNow;
    store.whenLoaded(() => {
      const now = device.clock();
      store.commit(store.replicas().flatMap((replica) => dateCorrections(replica, now - lead, now, device.newId)));
    });
  }

  /** A value worked out from some kinds, which keeps its identity until one of them changes. */
  private derive<T>(kinds: readonly Kind[], compute: () => T): () => T {
    let cached: { versions: string; value: T } | undefined;
    return () => {
      const versions = kinds.map((kind) => this.store.replica(kind).version).join();
      if (cached?.versions !== versions) cached = { versions, value: compute() };
      return cached.value;
    };
  }

  private itemsOf(collectionId: string) {
    return this.collections().find(({ id }) => id === collectionId)?.items ?? [];
  }

  private change(kind: Kind, id: string, value: object | null, isMove = false): Edit[] {
    const checked = value && rulesOf(kind)?.schema.parse(value);
    const stored = this.store.replica(kind).current.get(id)?.stored;
    return this.changeStored(kind, id, checked ? withUnknownFields(kind, stored, checked) : null, isMove);
  }

  private changeStored(kind: Kind, id: string, value: Fields | null, isMove = false): Edit[] {
    return this.store.replica(kind).change(id, value, this.device.clock(), this.device.newId, isMove);
  }

  private time(): string {
    return new Date(this.now()).toISOString();
  }
}
