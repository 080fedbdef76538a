/** What the device keeps of the server's data. Each summary is kept once, by id, and lists hold ids. */
import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';
import { DISCOVER_ROWS } from '../../constants/catalogue';
import { scoreSummarySchema, type Category, type ScoreSummary } from '../score/summarySchema';
import { userScoreSchema, type UserScore } from '../userScores/schema';

export const cachedScoreSchema = z.object({
  /** Missing if the score was erased before this device saw it. */
  summary: z.union([userScoreSchema, scoreSummarySchema]).optional(),
  withdrawn: z.boolean().optional(),
  /** The catalogue's version when it was last looked up. */
  version: z.string().optional(),
});

export type CachedScore = z.infer<typeof cachedScoreSchema>;
export type FoundScore = CachedScore & { id: string };

export interface CacheState {
  scores: Record<string, CachedScore>;
  lists: Record<string, string[]>;
  values: Record<string, string>;
}

export const emptyCache = (): CacheState => ({ scores: {}, lists: {}, values: {} });

export const PATH_LIST = 'path';
export const rowList = (category: Category) => `row/${category}`;
export const DISCOVER_LISTS = DISCOVER_ROWS.map(rowList);

/** The scores that an account's Library names, its downloads, the downloads that it waits for, and its own scores. */
export const USER_LISTS = ['library', 'downloads', 'queue', 'own'] as const;
export const userList = (list: (typeof USER_LISTS)[number], userId: string | undefined) =>
  `${list}/${userId ?? 'guest'}`;

/** An id may come from the address bar, and be "constructor". */
export const scoreIn = ({ scores }: CacheState, id: string) => (Object.hasOwn(scores, id) ? scores[id] : undefined);

/** One of a user's own scores, as `GET /my-scores` last gave it. Only that call changes it. */
export const userScoreOf = (score: CachedScore | undefined): UserScore | undefined =>
  score?.summary && 'status' in score.summary ? score.summary : undefined;

const slice = createSlice({
  name: 'cache',
  initialState: emptyCache,
  reducers: {
    /** Summaries of published scores that have just come from the server. */
    received(state, { payload }: PayloadAction<ScoreSummary[]>) {
      for (const summary of payload) {
        const known = scoreIn(state, summary.id);
        const isKnown = summary.revision && summary.revision === known?.summary?.revision && !known.withdrawn;
        if (!isKnown && !userScoreOf(known)) state.scores[summary.id] = { summary };
      }
    },
    /** Summaries from elsewhere on the device, which may be old and so replace none. */
    found(state, { payload }: PayloadAction<FoundScore[]>) {
      for (const { id, summary, withdrawn } of payload) {
        const known = scoreIn(state, id);
        if (!known || (summary && !known.summary)) state.scores[id] = { withdrawn, ...known, summary };
      }
    },
    /** A score that the server has erased keeps its last summary. Only `GET /my-scores` withdraws a user's own. */
    lookedUp(state, { payload }: PayloadAction<FoundScore[]>) {
      for (const { id, summary, ...rest } of payload) {
        const known = scoreIn(state, id);
        if (userScoreOf(known)) continue;
        const withdrawn = known?.summary?.own ? known.withdrawn : rest.withdrawn;
        state.scores[id] = { summary: summary ?? known?.summary, ...rest, withdrawn };
      }
    },
    userScoresListed(state, { payload }: PayloadAction<{ changed: UserScore[]; deleted: string[] }>) {
      for (const summary of payload.changed) state.scores[summary.id] = { summary };
      for (const id of payload.deleted) state.scores[id] = { withdrawn: true };
    },
    notFound(state, { payload: id }: PayloadAction<string>) {
      const known = scoreIn(state, id);
      // A user's own score is not found by whoever else uses the device.
      if (known && !known.withdrawn && !known.summary?.own)
        state.scores[id] = { summary: known.summary, withdrawn: true };
    },
    listSet(state, { payload: { name, ids } }: PayloadAction<{ name: string; ids: string[] }>) {
      if (original(state)?.lists[name]?.join() !== ids.join()) state.lists[name] = ids;
    },
    valueSet(state, { payload: { key, value } }: PayloadAction<{ key: string; value: string }>) {
      state.values[key] = value;
    },
    /** What has changed in memory since the launch is newer than what the device held. */
    restored: (state, { payload }: PayloadAction<CacheState>) => merged(payload, original(state) ?? state),
    otherTabSaved: (state, { payload }: PayloadAction<CacheState>) => merged(original(state) ?? state, payload),
  },
});

export const merged = (older: CacheState, newer: CacheState): CacheState => ({
  scores: { ...older.scores, ...newer.scores },
  lists: { ...older.lists, ...newer.lists },
  values: { ...older.values, ...newer.values },
});

export const { actions: cacheActions, reducer: cacheReducer } = slice;
