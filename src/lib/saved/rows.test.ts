import { configureStore } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import savedBy010 from '../../../tests/fixtures/saved-state-0.1.0.json';
import { savedRowsReducer } from './rows';

const releasedRows = JSON.parse(JSON.parse(savedBy010['persist:saved']).rows);

async function open(disk, readMs = 0) {
  const storage = {
    getItem: (key) => new Promise((resolve) => setTimeout(() => resolve(disk[key] ?? null), readMs)),
    setItem: async (key, value) => void (disk[key] = value),
  };
  const store = configureStore({ reducer: savedRowsReducer(storage), middleware: () => [] });
  persistStore(store);
  await jest.runAllTimersAsync();
  return store.getState().rows;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("0.1.0's rows open whole, again after a restart, and its own entry is left as it was", async () => {
  const disk = { ...savedBy010 };
  expect(await open(disk)).toEqual(releasedRows);
  expect(disk).toMatchObject(savedBy010);
  expect(await open({ 'persist:rows': disk['persist:rows'] })).toEqual(releasedRows);
});

test('a read that takes a minute loses nothing', async () => {
  const disk = { ...savedBy010 };
  await open(disk);
  expect(await open(disk, 60_000)).toEqual(releasedRows);
});

test('a damaged score or row leaves the others', async () => {
  const [score] = releasedRows.popular;
  const rows = { popular: [{ id: 5 }, score, { ...score, category: 'jazz' }], etude: 'damaged' };
  expect(await open({ 'persist:saved': JSON.stringify({ rows: JSON.stringify(rows) }) })).toEqual({ popular: [score] });
});
