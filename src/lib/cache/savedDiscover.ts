import * as z from 'zod';
import { parseRow } from '../device/rowStorage';
import { readOlderRows, type KeyValueStore } from './olderReleases';
import { cachedScoreSchema, DISCOVER_LISTS, emptyCache, type CacheState } from './state';

const KEY = 'persist:rows';

const entrySchema = z.object({
  lists: z.record(z.string(), z.array(z.string())),
  scores: z.record(z.string(), cachedScoreSchema.catch({})),
});

/**
 * Discover's part of the cache, in one small AsyncStorage entry. The first screen waits for it, and opening a database
 * would delay that. It is whole in itself, so it does not matter which tab writes it last.
 */
export class SavedDiscover {
  private saved?: string | null;

  constructor(private readonly storage: KeyValueStore) {}

  async read(): Promise<CacheState> {
    this.saved = await this.storage.getItem(KEY).catch(() => null);
    const entry = entrySchema.safeParse(parseRow(this.saved)).data;
    return entry ? { ...emptyCache(), ...entry } : readOlderRows(this.saved, this.storage);
  }

  /** If it fails, the next change tries again. */
  async write(state: CacheState): Promise<void> {
    const lists = Object.fromEntries(DISCOVER_LISTS.map((name) => [name, state.lists[name]]));
    const ids = Object.values(lists).flatMap((list) => list ?? []);
    const text = JSON.stringify({ lists, scores: Object.fromEntries(ids.map((id) => [id, state.scores[id]])) });
    // With no row in memory, as after a failed read, what is saved stays.
    if (text === this.saved || !Object.values(lists).some(Boolean)) return;
    this.saved = text;
    await this.storage.setItem(KEY, text).catch(() => (this.saved = undefined));
  }
}
