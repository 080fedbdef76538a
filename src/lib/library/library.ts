import * as z from 'zod';
import { DEFAULT_SETTINGS } from '../../constants/library';
import { DeviceStore } from '../device/deviceStore';
import type { Edit, RowStorage } from '../device/rowStorage';
import { derived } from '../device/table';
import type { ScoreSummary } from '../score/summarySchema';
import { joinCollections, newestFirst } from './collections';
import { KnownScores } from './knownScores';
import { nameFault, type NameFault } from './names';
import { moveItem, positionAfter } from './order';
import { Recent } from './recent';
import { Replica } from './replica';
import { itemId, KINDS, type Kind, type Settings, type Value } from './schema';

export interface Surroundings {
  now(): number;
  newId(): string;
}

/** All that one account, or the guest, keeps on this device. Every change shows at once and waits for `Sync`. */
export class Library {
  readonly store;
  readonly replicas;
  readonly scores;
  readonly recent;
  /** Small values that stay on this device. */
  readonly memos;
  /** The format's version, and how far syncing has come. */
  readonly marks;

  readonly favourites;
  readonly collections;
  readonly sessions;
  readonly quizResults;
  readonly settings;

  /** Called for each change that should reach the server soon. */
  onChange?: () => void;

  constructor(
    storage: RowStorage,
    readonly world: Surroundings,
  ) {
    this.store = new DeviceStore(storage);
    const replicas = Object.fromEntries(KINDS.map((kind) => [kind, new Replica(this.store, kind)]));
    this.replicas = replicas as { [K in Kind]: Replica<K> };
    this.scores = new KnownScores(this.store);
    this.recent = new Recent(this.store, this.scores);
    this.memos = this.store.table('memo', z.unknown());
    this.marks = this.store.table('mark', z.union([z.number(), z.string()]));

    const { favourite, collection, item, session, quiz, setting } = this.replicas;
    this.favourites = derived(favourite.tables, () => newestFirst(favourite.list(), 'addedAt'));
    this.collections = derived([...collection.tables, ...item.tables], () =>
      joinCollections(collection.list(), item.list()),
    );
    this.sessions = derived(session.tables, () => newestFirst(session.list(), 'startedAt'));
    this.quizResults = derived(quiz.tables, () => newestFirst(quiz.list(), 'finishedAt'));
    this.settings = derived(setting.tables, (): Settings => {
      return { ...DEFAULT_SETTINGS, ...setting.get('labelStyle'), ...setting.get('metronomeSound') };
    });
  }

  newId(): string {
    return this.world.newId();
  }

  now(): number {
    return this.world.now();
  }

  get<K extends Kind>(kind: K, id: string): Value<K> | undefined {
    return this.replicas[kind].get(id);
  }

  /** Returns a way to put the record back as it was. */
  remove(kind: Kind, id: string): () => void {
    const value = this.get(kind, id);
    this.set(kind, id, null);
    return () => value && this.set(kind, id, value);
  }

  /** How many changes the server has yet to confirm. */
  waiting(): number {
    return Object.values(this.replicas).reduce((sum, { tables: [, changes] }) => sum + changes.rows.size, 0);
  }

  setFavourite(score: ScoreSummary, on: boolean): void {
    const value = on ? { scoreId: score.id, addedAt: this.time() } : null;
    this.commit([...this.scores.keep(score), ...this.change('favourite', score.id, value)]);
  }

  /** Removes a record, or puts one back as it was. */
  set<K extends Kind>(kind: K, id: string, value: Value<K> | null): void {
    this.commit(this.change(kind, id, value));
  }

  /** Why the name will not do for a new collection, or for the one with this id. */
  nameFault(name: string, id?: string): NameFault | undefined {
    const others = this.collections().filter((collection) => collection.id !== id);
    return nameFault(
      name,
      others.map((other) => other.name),
    );
  }

  createCollection(name: string): string {
    const id = this.world.newId();
    this.set('collection', id, { name, createdAt: this.time() });
    return id;
  }

  /** Also ends the notice of a name that the server had to change. */
  renameCollection(id: string, name: string): void {
    const collection = this.replicas.collection.get(id);
    if (collection) this.set('collection', id, { name, createdAt: collection.createdAt });
  }

  setInCollection(collectionId: string, score: ScoreSummary, on: boolean): void {
    const value = on ? { collectionId, scoreId: score.id, position: positionAfter(this.itemsOf(collectionId)) } : null;
    this.commit([...this.scores.keep(score), ...this.change('item', itemId(collectionId, score.id), value)]);
  }

  moveInCollection(collectionId: string, scoreId: string, index: number): void {
    const moved = moveItem(this.itemsOf(collectionId), scoreId, index);
    this.commit(moved.flatMap((item) => this.change('item', itemId(collectionId, item.scoreId), item)));
  }

  /** Saving under the same id replaces the session. One that is not over asks for no sync. */
  saveSession(id: string, score: ScoreSummary, session: Omit<Value<'session'>, 'scoreId'>, over: boolean): void {
    this.store.write([...this.scores.keep(score), ...this.change('session', id, { ...session, scoreId: score.id })]);
    if (over) this.onChange?.();
  }

  saveQuizResult(result: Omit<Value<'quiz'>, 'finishedAt'>): void {
    this.set('quiz', this.world.newId(), { ...result, finishedAt: this.time() });
  }

  readonly setSetting = <Name extends keyof Settings>(name: Name, value: Settings[Name]): void => {
    this.set('setting', name, { [name]: value });
  };

  addRecent(score: ScoreSummary): void {
    this.store.write(this.recent.add(score, this.world.now()));
  }

  /** A memo made before the device has been read knows nothing of the saved one, so it must not replace it. */
  remember(key: string, value: unknown): void {
    const write = () => this.store.write([this.memos.put(key, value)]);
    if (this.store.getState().loaded) return write();
    void this.store.settle().then((read) => read && !this.memos.rows.has(key) && write());
  }

  private itemsOf(collectionId: string) {
    return this.collections().find(({ id }) => id === collectionId)?.items ?? [];
  }

  private change<K extends Kind>(kind: K, id: string, value: Value<K> | null): Edit[] {
    return this.replicas[kind].change(id, value, this.world.now(), this.world.newId);
  }

  private commit(edits: Edit[]): void {
    this.store.write(edits);
    this.onChange?.();
  }

  private time(): string {
    return new Date(this.world.now()).toISOString();
  }
}
