import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as SQLite from 'expo-sqlite';
import { openRowStorage } from '../../src/lib/adapters/rowStorage';
import { published } from '../support/catalogue';
import { phoneUnderTest, press, tap, type } from '../support/phoneApp';
import { plainScore } from '../support/plainScore';

const phone = phoneUnderTest();
const openTab = async (name) => fireEvent.press(await screen.findByLabelText(name));

test('a favourite and a collection are there after a restart', async () => {
  await published(phone.server, 'air.musicxml', plainScore({ title: 'Air', composer: 'Test' }));
  const first = await phone.launch();
  await press(/^Air/);
  await tap('favourite');
  await tap('add-to-collection');
  await type('collection-name', 'Recital');
  await tap('collection-save');
  await waitFor(async () => expect(String(await openRowStorage('guest').read())).toContain('"position"'));
  await first.unmount();

  await phone.launch();
  await openTab('Library');
  await screen.findByLabelText('Remove Air from favourites');
  await fireEvent.press(await screen.findByRole('tab', { name: 'Collections' }));
  await screen.findByLabelText('Recital, 1 piece');
});

test('a drill draws its staff and judges a key', async () => {
  await phone.launch();
  await openTab('Learn');
  await tap('drill-treble');
  await tap('quiz-start');
  expect((await screen.findByTestId('quiz-staff')).props['aria-label']).toMatch(/^Treble clef, /);
  const key = await screen.findByTestId('key-71');
  await act(() => key.props.onAccessibilityAction());
  await screen.findByText(/^It is [C-G]\. You played B$/);
});

test("Android backs up the guest's database and nothing else", async () => {
  const read = (path) => readFileSync(join(__dirname, '../../android/app/src/main', path), 'utf8');
  await openRowStorage('guest').read();
  const file = [...SQLite.databases.keys()].find((name) => name.includes('guest'));
  const names = [...read('AndroidManifest.xml').matchAll(/(?:fullBackupContent|dataExtractionRules)="@(\S+)"/g)];
  const sections = names.flatMap(([, name]) => [
    ...read(`res/${name}.xml`).matchAll(/<(full-backup-content|cloud-backup|device-transfer)>([^]*?)<\/\1>/g),
  ]);
  expect(sections.map(([, , rules]) => rules.match(/<.*>/g))).toEqual(
    Array(3).fill(['', '-journal'].map((suffix) => `<include domain="file" path="SQLite/${file}${suffix}"/>`)),
  );
});

describe('rows in SQLite', () => {
  const rowsOf = async (storage) => Object.fromEntries(await storage.read());

  function fillDisk(space) {
    const database = SQLite.databases.get(`library-${space}.db`);
    database.pragma(`max_page_count = ${database.pragma('page_count', { simple: true })}`);
  }

  test('50,000 rows go in one write, and any text comes back as it was', async () => {
    const rows = Array.from({ length: 50_000 }, (_, at) => [`record/session/${at}`, 'x'.repeat(300)]);
    const odd = { "it's; --": '"🎹\t\n\\u0000"', '1': '2', empty: '', word: 'null' };
    await openRowStorage('large').write([...rows, ...Object.entries(odd)]);
    const found = await rowsOf(openRowStorage('large'));
    expect(Object.keys(found)).toHaveLength(rows.length + 4);
    for (const [key, text] of Object.entries(odd)) expect(found[key]).toBe(text);
  });

  test('writes that overlap land in order, and the last edit of a row counts', async () => {
    const storage = openRowStorage('order');
    await Promise.all([
      storage.write(Object.entries({ a: '1', b: '1' })),
      storage.write([...Object.entries({ a: null, b: '2' }), ...Object.entries({ a: '3', b: null })]),
    ]);
    expect(await rowsOf(storage)).toEqual({ a: '3' });
  });

  test('on a full disk a write changes nothing, and erasing still works, also twice', async () => {
    const storage = openRowStorage('full');
    await storage.write([['a', '1']]);
    fillDisk('full');
    await expect(storage.write(Object.entries({ a: null, b: 'x'.repeat(100_000) }))).rejects.toMatchObject({
      code: 'SQLITE_FULL',
    });
    expect(await rowsOf(storage)).toEqual({ a: '1' });
    await storage.erase();
    await expect(storage.write([['c', '3']])).rejects.toThrow('erased');
    await openRowStorage('full').erase();
    expect(SQLite.databases.has('library-full.db')).toBe(false);
  });
});
