/** Discover's rows, kept on the device for when it is offline. A cache: nothing here is the user's own. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getStoredState, persistReducer, type PersistedState, type Storage } from 'redux-persist';
import * as z from 'zod';
import { scoreSummarySchema, type Category, type ScoreSummary } from '../score/schema';
import { validItems } from '../validItems';

export interface SavedRows {
  rows: Partial<Record<Category, ScoreSummary[]>>;
}

const rowsSchema = z.record(z.string(), validItems(scoreSummarySchema).optional().catch(undefined)).catch({});

const slice = createSlice({
  name: 'saved',
  initialState: (): SavedRows => ({ rows: {} }),
  reducers: {
    rowLoaded(state, { payload }: PayloadAction<{ category: Category; scores: ScoreSummary[] }>) {
      state.rows[payload.category] = payload.scores;
    },
  },
});

export const { rowLoaded } = slice.actions;

export function savedRowsReducer(storage: Storage) {
  // Version 1 kept the rows under `saved`, beside the pieces last played, which the Library reads from there.
  async function migrate(current: PersistedState) {
    const stored = (current ?? (await getStoredState({ key: 'saved', storage }))) as Partial<SavedRows> | undefined;
    return stored && ({ ...current, rows: rowsSchema.parse(stored.rows) } as unknown as PersistedState);
  }
  // With a timeout, a slow read would be taken for an empty one and written over.
  return persistReducer({ key: 'rows', version: 2, storage, migrate, timeout: 0 }, slice.reducer);
}
