/** A member's phone and their server, as 0.2.0 left them: synced, but for a favourite that was added offline. */
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import BlobUtil from 'react-native-blob-util';
import practised from '../fixtures/library-0.2.0/phone-member.json';
import saved from '../fixtures/saved-state-0.2.0/storage.json';
import { openRowStorage } from '../../src/lib/adapters/rowStorage';
import { caller } from '../support/accounts';
import { expectImages } from '../support/catalogue';
import { clearStorage, phoneUnderTest, press } from '../support/phoneApp';

const FIXTURES = join(__dirname, '../fixtures');
const dataDir = mkdtempSync(join(tmpdir(), 'piano-'));
cpSync(join(FIXTURES, 'data-0.2.0'), dataDir, { recursive: true });
const phone = phoneUnderTest({ dataDir });
const { DocumentDir } = BlobUtil.fs.dirs;
afterAll(() => [dataDir, dirname(DocumentDir)].forEach((folder) => rmSync(folder, { recursive: true })));

const get = async (path) =>
  (await caller(phone.server, JSON.parse(saved.secureStore['account.1']).token)('GET', path)).body;
const open = async (name) => fireEvent.press((await screen.findAllByText(name)).at(-1));

async function launch(state = saved) {
  await clearStorage();
  await AsyncStorage.multiSet(Object.entries(state.asyncStorage));
  for (const [key, value] of Object.entries(state.secureStore)) SecureStore.items.set(key, value);
  cpSync(join(FIXTURES, 'saved-state-0.2.0/documents'), DocumentDir, { recursive: true });
  return phone.launch();
}

test("0.2.0's data folder opens whole, and takes the change that its phone had not sent", async () => {
  expect(await get('/me')).toMatchObject({ labelStyle: 'solfege', entitlement: { plan: 'lifetime' } });
  const {
    items: [score],
  } = await get('/scores');
  expect(score).toMatchObject({ title: 'Air in C', opus: 'Op. 1', set: 'Airs', tags: ['calm'] });
  await expectImages(phone.server, await get(`/scores/${score.id}?layout=page`));
  expect(await get(`/scores/${score.id}/pdf`)).toMatch(/^%PDF/);
  expect((await get('/collections')).items).toMatchObject([{ name: 'Recital', items: [{ scoreId: score.id }] }]);
  expect((await get('/sessions')).items).toMatchObject([{ notesHit: 12, notesMissed: 3 }]);
  expect((await get('/quiz-results')).items).toMatchObject([{ drill: 'bass', correct: 17 }]);
  const [totals] = await phone.server.query('SELECT records, bytes FROM libraries');
  expect([totals.records, totals.bytes > 0]).toEqual([5, true]);

  expect((await get('/favorites')).items).toEqual([]);
  await launch();
  await waitFor(async () => expect((await get('/favorites')).items).toMatchObject([{ scoreId: score.id }]));
});

test("0.2.0's saved state opens whole with no server", async () => {
  await phone.server.stop();
  await launch();
  await screen.findByRole('button', { name: /^Air in C/ });
  await open('Library');
  await screen.findByLabelText('Remove Air in C from favourites');
  await open('Collections');
  await screen.findByLabelText('Recital, 1 piece');
  await open('History');
  await screen.findByText(/12 hits/);
  await open('Downloads');
  await press(/^Air in C.*kB/);
  expect((await screen.findByLabelText('The opening measures')).props.source).toMatch(/^file:.*\.webp$/);
});

test("0.2.0's progress moves from AsyncStorage into SQLite with no server, and is there after a restart", async () => {
  const first = await launch(practised);
  const oldKeys = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('library:'));
  await screen.findByText('Recently played');
  await waitFor(async () => expect(await oldKeys()).toEqual([]));
  await first.unmount();

  await phone.launch();
  await screen.findByText('Recently played');
  await open('Library');
  await screen.findByLabelText('Remove Minuet from favourites');
  const rows = await openRowStorage(`user-${JSON.parse(practised.secureStore['account.1']).user.id}`).read();
  const waiting = rows.filter(([key]) => key.startsWith('change/')).map(([, text]) => JSON.parse(text));
  expect(Object.fromEntries(waiting.map(({ kind, value }) => [kind, value]))).toMatchObject({
    lesson: { step: 3 },
    piece: { progress: 2, hands: 'left' },
    drill: { streaks: [1, -1, -1, -1, -1] },
    quiz: { correct: 1 },
  });
});
