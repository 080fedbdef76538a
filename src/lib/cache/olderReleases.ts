/** What 0.1.0 and 0.2.0 kept of the server's data, each in an AsyncStorage entry of its own. */
import { CATEGORIES } from '../../constants/catalogue';
import { scoreSummarySchema } from '../score/summarySchema';
import { validItems } from '../validItems';
import { emptyCache, PATH_LIST, rowList, type CacheState } from './state';

export interface OlderStorage {
  getItem(key: string): Promise<string | null>;
  removeItem(key: string): Promise<void>;
}

/** It also holds the pieces last played, which the Library reads, so it is not deleted here. */
const ROWS_0_1 = 'persist:saved';
const ROWS_0_2 = 'persist:rows';
const PATH = 'cache:path';
const PLAY_ALONG = 'playAlong.1';

function fieldOf(json: unknown, name: string): unknown {
  try {
    return JSON.parse(String(json))[name];
  } catch {
    return undefined;
  }
}

export async function readOlderReleases(storage: OlderStorage): Promise<CacheState> {
  const read = (key: string) => storage.getItem(key).catch(() => null);
  const [first, second, path, playAlong] = await Promise.all([ROWS_0_1, ROWS_0_2, PATH, PLAY_ALONG].map(read));
  const state = emptyCache();

  function addList(name: string, items: unknown) {
    const summaries = validItems(scoreSummarySchema).safeParse(items).data;
    if (summaries) state.lists[name] = summaries.map(({ id }) => id);
    for (const summary of summaries ?? []) state.scores[summary.id] = { summary };
  }

  const rows = fieldOf(second ?? first, 'rows');
  for (const category of CATEGORIES) addList(rowList(category), fieldOf(rows, category));
  addList(PATH_LIST, fieldOf(path, 'items'));
  if (playAlong) state.values[PLAY_ALONG] = playAlong;
  return state;
}

export function removeOlderReleases(storage: OlderStorage): Promise<unknown> {
  return Promise.allSettled([ROWS_0_2, PATH, PLAY_ALONG].map((key) => storage.removeItem(key)));
}
