import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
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

describe('rows in AsyncStorage', () => {
  test('50,000 sessions keep every entry far below what Android can read', async () => {
    const rows = Array.from({ length: 50_000 }, (_, at) => [`session/${1799131941385 + at}`, 'x'.repeat(300)]);
    await openRowStorage('large').write(rows);
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('library:large:'));
    const sizes = (await AsyncStorage.multiGet(keys)).map(([, entry]) => entry.length);
    expect(Math.max(...sizes)).toBeLessThan(1_000_000);
    expect(await openRowStorage('large').read()).toHaveLength(rows.length);
  });

  test('a write whose read fails changes nothing, and a damaged line leaves its neighbours whole', async () => {
    const storage = openRowStorage('small');
    await storage.write([['a', '1']]);
    const [key] = (await AsyncStorage.getAllKeys()).filter((each) => each.startsWith('library:small:'));
    await AsyncStorage.setItem(key, `{"cut\n${await AsyncStorage.getItem(key)}`);
    AsyncStorage.multiGet.mockRejectedValueOnce(new Error('The database is locked.'));
    await expect(storage.write([['b', '2']])).rejects.toThrow('locked');
    await storage.write([['c', '3']]);
    expect(Object.fromEntries(await storage.read())).toEqual({ '{"cut': '', a: '1', c: '3' });
  });
});
