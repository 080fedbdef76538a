/** What 0.1.0 and 0.2.0 kept of the server's data, each in an AsyncStorage entry of its own. */
import { CATEGORIES } from '../../constants/catalogue';
import { scoreSummarySchema } from '../score/summarySchema';
import { validItems } from '../validItems';
import { emptyCache, PATH_LIST, rowList, type CacheState } from './state';

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** It also holds the pieces last played, which the Library reads, so it is not deleted here. */
const ROWS_0_1 = 'persist:saved';
const PATH = 'cache:path';
const PLAY_ALONG = 'playAlong.1';

const read = (storage: KeyValueStore, key: string) => storage.getItem(key).catch(() => null);

function fieldOf(json: unknown, name: string): unknown {
  try {
    return JSON.parse(String(json))[name];
  } catch {
    return undefined;
  }
}

function addList(state: CacheState, name: string, items: unknown): void {
  const summaries = validItems(scoreSummarySchema).safeParse(items).data;
  if (summaries) state.lists[name] = summaries.map(({ id }) => id);
  for (const summary of summaries ?? []) state.scores[summary.id] = { summary };
}

/** Discover's rows from 0.2.0's entry, or else from 0.1.0's. */
export async function readOlderRows(entry: string | null, storage: KeyValueStore): Promise<CacheState> {
  const state = emptyCache();
  const rows = fieldOf(entry ?? (await read(storage, ROWS_0_1)), 'rows');
  for (const category of CATEGORIES) addList(state, rowList(category), fieldOf(rows, category));
  return state;
}

/** The path and the day's play-along count. */
export async function readOlderEntries(storage: KeyValueStore): Promise<CacheState> {
  const state = emptyCache();
  const [path, playAlong] = await Promise.all([read(storage, PATH), read(storage, PLAY_ALONG)]);
  addList(state, PATH_LIST, fieldOf(path, 'items'));
  if (playAlong) state.values[PLAY_ALONG] = playAlong;
  return state;
}

export function removeOlderEntries(storage: KeyValueStore): Promise<unknown> {
  return Promise.allSettled([PATH, PLAY_ALONG].map((key) => storage.removeItem(key)));
}
