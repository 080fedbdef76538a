/** What the app keeps on the device: Discover's rows for when it is offline, and the pieces last played. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { persistReducer, type PersistedState, type Storage } from 'redux-persist';
import { z } from 'zod';
import { MAX_RECENT_SCORES } from '../../constants/catalogue';
import { categorySchema, scoreSummarySchema, type Category, type ScoreSummary } from '../score/schema';

const scoresSchema = z.array(scoreSummarySchema);

/** A damaged part falls back to empty and leaves the other whole. */
const savedSchema = z.object({
  rows: z.partialRecord(categorySchema, scoresSchema).catch({}),
  recent: scoresSchema.catch([]),
});

export type Saved = z.infer<typeof savedSchema>;

const slice = createSlice({
  name: 'saved',
  initialState: (): Saved => ({ rows: {}, recent: [] }),
  reducers: {
    rowLoaded(state, { payload }: PayloadAction<{ category: Category; scores: ScoreSummary[] }>) {
      state.rows[payload.category] = payload.scores;
      state.recent = state.recent.map((old) => payload.scores.find((score) => score.id === old.id) ?? old);
    },
    scorePlayed: {
      // Keeps only the summary of a whole document.
      prepare: (score: ScoreSummary) => ({ payload: scoreSummarySchema.parse(score) }),
      reducer(state, { payload }: PayloadAction<ScoreSummary>) {
        const others = state.recent.filter((score) => score.id !== payload.id);
        state.recent = [payload, ...others].slice(0, MAX_RECENT_SCORES);
      },
    },
    scoreWithdrawn(state, { payload: id }: PayloadAction<string>) {
      state.recent = state.recent.filter((score) => score.id !== id);
    },
  },
});

export const { rowLoaded, scorePlayed, scoreWithdrawn } = slice.actions;

export function savedReducer(storage: Storage) {
  const migrate = async (stored: PersistedState) => stored && { ...stored, ...savedSchema.parse(stored) };
  return persistReducer({ key: 'saved', version: 1, storage, migrate }, slice.reducer);
}
