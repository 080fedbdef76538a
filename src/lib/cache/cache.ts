import { configureStore, type Middleware, type ReducersMapObject } from '@reduxjs/toolkit';
import { persistReducer, persistStore, type PersistConfig } from 'redux-persist';
import type { RowStorage } from '../device/rowStorage';
import { readOlderEntries, removeOlderEntries, type KeyValueStore } from './olderReleases';
import { SavedCache } from './savedCache';
import { SavedDiscover } from './savedDiscover';
import {
  cacheActions,
  cacheReducer,
  merged,
  scoreIn,
  USER_LISTS,
  userList,
  type CachedScore,
  type CacheState,
  type FoundScore,
} from './state';

/** Records that older releases' entries have been taken over. */
const FORMAT = 'format';

/** The part of the store that is not saved: requests in flight and their answers. */
interface Queries {
  reducers: ReducersMapObject;
  middleware: Middleware[];
  extraArgument?: unknown;
}

/** The app's one Redux store, which holds all that the server owns. Losing it loses nothing of the user's. */
export class Cache {
  readonly store;
  /** Resolves once the device has been read, or has failed to be. */
  readonly loaded: Promise<void>;
  /** The same for Discover's rows alone, which are read first. */
  readonly discoverLoaded: Promise<unknown>;
  private readonly saved: SavedCache;

  constructor(rows: RowStorage, entries: KeyValueStore, queries: Queries = { reducers: {}, middleware: [] }) {
    this.saved = new SavedCache(rows);
    const discover = new SavedDiscover(entries);
    const persistence = {
      key: 'cache',
      storage: {
        setItem: (_: string, state: CacheState) => Promise.all([discover.write(state), this.saved.write(state)]),
      },
      serialize: false,
      getStoredState: () => this.read(entries),
      stateReconciler: (stored: CacheState, _: CacheState, current: CacheState) => merged(stored, current),
      // With a timeout, a slow read would be taken for an empty one.
      timeout: 0,
    } as unknown as PersistConfig<CacheState>;

    this.store = configureStore({
      reducer: { ...queries.reducers, cache: persistReducer(persistence, cacheReducer) },
      // The development checks would walk every note of a score on each action.
      middleware: (defaults) =>
        defaults({
          thunk: { extraArgument: queries.extraArgument },
          serializableCheck: false,
          immutableCheck: false,
        }).concat(queries.middleware),
      // By default an answer would wait for the next frame before it is rendered.
      enhancers: (defaults) => defaults({ autoBatch: { type: 'timer', timeout: 0 } }),
    });
    this.saved.watch((part) => this.store.dispatch(cacheActions.otherTabSaved(part)));
    this.discoverLoaded = discover.read().then((part) => this.store.dispatch(cacheActions.restored(part)));
    this.loaded = new Promise((resolve) => persistStore(this.store, null, resolve));
  }

  score(id: string): CachedScore | undefined {
    return scoreIn(this.state(), id);
  }

  list(name: string): string[] {
    return this.state().lists[name] ?? [];
  }

  /** The summaries of a list's scores stay on the device for as long as it names them. */
  setList(name: string, ids: string[]): void {
    this.store.dispatch(cacheActions.listSet({ name, ids }));
  }

  /** Takes the summaries that an older release kept in a user's Library. Resolves to whether they are saved. */
  async keep(userId: string | undefined, scores: FoundScore[]): Promise<boolean> {
    await this.loaded;
    const name = userList('library', userId);
    this.store.dispatch(cacheActions.found(scores));
    this.setList(name, [...new Set([...this.list(name), ...scores.map(({ id }) => id)])]);
    return this.saved.write(this.state());
  }

  /** Erases a user's lists, and with them the summaries that only they named. */
  async erase(userId: string): Promise<void> {
    await this.loaded;
    for (const list of USER_LISTS) this.setList(userList(list, userId), []);
    if (!(await this.saved.write(this.state()))) throw new Error('The cache could not be saved.');
  }

  /** Small texts that belong to the device, whoever is signed in. */
  readonly values = {
    getItem: (key: string) => this.loaded.then(() => this.state().values[key] || null),
    setItem: async (key: string, value: string) => void this.store.dispatch(cacheActions.valueSet({ key, value })),
    removeItem: (key: string) => this.values.setItem(key, ''),
  };

  private state(): CacheState {
    return this.store.getState().cache;
  }

  /** What is in memory is newer, but its download queues hold only what was asked for since the launch. */
  private takeLateRead(stored: CacheState): void {
    const added = this.state().lists;
    this.store.dispatch(cacheActions.restored(stored));
    for (const [name, ids] of Object.entries(stored.lists)) {
      if (name.startsWith(userList('queue', ''))) this.setList(name, [...new Set([...ids, ...(added[name] ?? [])])]);
    }
    void this.saved.write(this.state());
  }

  private async read(entries: KeyValueStore): Promise<CacheState> {
    await this.discoverLoaded;
    const stored = await this.saved.read((late) => this.takeLateRead(late));
    if (stored.values[FORMAT]) return stored;
    void this.loaded.then(async () => (await this.saved.write(this.state())) && removeOlderEntries(entries));
    return merged(await readOlderEntries(entries), { ...stored, values: { ...stored.values, [FORMAT]: '1' } });
  }
}
