import * as z from 'zod';
import type { Edit, RowStorage } from '../device/rowStorage';
import { Retry } from '../retry';
import { cachedScoreSchema, DISCOVER_LISTS, emptyCache, scoreIn, type CacheState } from './state';

const SCHEMAS = { scores: cachedScoreSchema, lists: z.array(z.string()), values: z.string() };
/** What another tab deleted comes as an empty list or value. A summary stays in memory, as this tab may show it. */
const DELETED = { scores: undefined, lists: [], values: '' };
/** Stands for a row that is on the device in an unknown state, so that the next write replaces or deletes it. */
const UNKNOWN = Symbol();

/** Only the summaries that a list names are saved, which bounds the cache's size. */
function rowsOf(state: CacheState): Map<string, unknown> {
  const rows = new Map<string, unknown>();
  for (const [key, value] of Object.entries(state.values)) if (value) rows.set(`values/${key}`, value);
  for (const [name, ids] of Object.entries(state.lists)) {
    if (ids.length === 0 || DISCOVER_LISTS.includes(name)) continue;
    rows.set(`lists/${name}`, ids);
    for (const id of ids) if (scoreIn(state, id)) rows.set(`scores/${id}`, state.scores[id]);
  }
  return rows;
}

/**
 * All of the cache but Discover's part, a row for each summary, list and value. As one entry it would outgrow Android's limit, be
 * written whole for each change, and lose what another tab had saved.
 */
export class SavedCache {
  /** The value of each row on the device. State is immutable, so comparing references finds what changed. */
  private readonly saved = new Map<string, unknown>();
  private readonly retry = new Retry(() => void this.write(this.latest));
  /** Until then a write could replace rows that were never seen. */
  private isRead = false;
  private latest = emptyCache();
  private writing = Promise.resolve(true);

  constructor(private readonly storage: RowStorage) {}

  /** Gives an empty state if the device cannot be read. It is then tried again, and `onLateRead` gets the rows. */
  async read(onLateRead: (stored: CacheState) => void): Promise<CacheState> {
    const take = (rows: Edit[]) => {
      this.isRead = true;
      // A row that another tab has reported meanwhile is newer.
      return this.parse(rows.filter(([key]) => !this.saved.has(key)));
    };
    const again: Retry = new Retry(() =>
      this.storage.read().then(
        (rows) => onLateRead(take(rows)),
        () => again.later(),
      ),
    );
    return this.storage.read().then(take, () => {
      again.later();
      return emptyCache();
    });
  }

  watch(onOtherTabSaved: (part: CacheState) => void): void {
    this.storage.watch((edits) => onOtherTabSaved(this.parse(edits)));
  }

  /** Resolves to whether all of this state is on the device. If not, it is tried again. */
  write(state: CacheState): Promise<boolean> {
    this.latest = state;
    return (this.writing = this.writing.then(() => this.writeChanges()));
  }

  private async writeChanges(): Promise<boolean> {
    if (!this.isRead) return false;
    const rows = rowsOf(this.latest);
    const keys = [...new Set([...rows.keys(), ...this.saved.keys()])].filter(
      (key) => rows.get(key) !== this.saved.get(key),
    );
    if (keys.length === 0) return true;
    for (const key of keys) {
      if (rows.has(key)) this.saved.set(key, rows.get(key));
      else this.saved.delete(key);
    }
    try {
      await this.storage.write(keys.map((key) => [key, rows.has(key) ? JSON.stringify(rows.get(key)) : null]));
      this.retry.reset();
      return true;
    } catch {
      for (const key of keys) this.saved.set(key, UNKNOWN);
      this.retry.later();
      return false;
    }
  }

  private parse(edits: readonly Edit[]): CacheState {
    const part = emptyCache();
    for (const [key, text] of edits) {
      const section = key.slice(0, key.indexOf('/')) as keyof CacheState;
      try {
        const value = text === null ? DELETED[section] : SCHEMAS[section].parse(JSON.parse(text));
        if (value !== undefined) Object.assign(part[section], { [key.slice(section.length + 1)]: value });
        if (text === null) this.saved.delete(key);
        else this.saved.set(key, value);
      } catch {
        this.saved.set(key, UNKNOWN);
      }
    }
    return part;
  }
}
