import { gunzipSync } from 'node:zlib';
import { backup, direction, note, notes, part, scoreOfParts, TRACK_IDS, words } from '../../../tests/support/musicxml';
import { compileScore } from '../compile';
import { readScore } from './readScore';

const sung = (text) =>
  text
    .split(' ')
    .map((word) => note('G4', 1, { inside: `<lyric><text>${word}</text></lyric>` }))
    .join('');
const line = (name, measures) => part(measures, { name, staves: 1 });
const BAR = notes('E4 G4', 2) + backup() + note('C3', 4, { staff: 2 });
const VERSE = sung('Sleep now my child');
const input = (parts) => ({ bytes: Buffer.from(scoreOfParts(parts)), trackIds: TRACK_IDS, allowsSong: true });
const played = (parts) =>
  readScore(input(parts))
    .events.map(({ trackId, midi }) => `${trackId} ${midi}`)
    .sort();

test.each([
  ['a voice', [line('Voice', [VERSE]), part([BAR])]],
  ['a voice with no name', [line('', [VERSE]), part([BAR])]],
  ['a voice below the piano', [part([BAR]), line('Alto', [VERSE])]],
  ['a violin', [line('Violin', [notes('A5 B5 A5 B5')]), part([BAR])]],
  ['a choir', [...['S', 'A', 'T', 'B'].map((name) => line(name, [VERSE])), part([BAR])]],
  [
    'a voice, with a part for each hand',
    [line('Voice', [VERSE]), line('', [notes('E4 G4', 2)]), line('', [note('C3')])],
  ],
])('plays only the piano beside %s', (_, parts) => {
  expect(played(parts)).toEqual(['left 48', 'right 64', 'right 67']);
});

test('plays a melody that has words and no piano', () => {
  expect(played([line('Voice', [VERSE])])).toEqual(Array(4).fill('right 67'));
});

test.each([
  ['four hands', [part([BAR], { name: 'Primo' }), part([BAR], { name: 'Secondo' })]],
  ['a voice and a guitar', [line('Voice', [VERSE]), line('Guitar', [note('E3')])]],
])('refuses %s', (_, parts) => {
  expect(() => played(parts)).toThrow(/not for solo keyboard/);
});

test("takes the tempo from the singer's staff, and not the dynamics", () => {
  const loud = direction('<dynamics><fff/></dynamics>', '<sound tempo="50"/>');
  const read = (mark) => readScore(input([line('Voice', [VERSE, mark + VERSE]), part([BAR, BAR])]));
  const [marked, plain] = [read(loud), read('<sound tempo="50"/>')];
  expect(marked.measures[1].durMs).toBeGreaterThanOrEqual(4800);
  expect(marked.events).toEqual(plain.events);
});

test('prints the words, the tempo once, and both piano staves while the piano rests', async () => {
  const resting = note('r') + backup() + note('r', 4, { staff: 2 });
  const tempo = words('Andante');
  const voice = line('Voice', [tempo + VERSE, ...Array(15).fill(VERSE)]);
  const { whole, warnings } = await compileScore({
    ...input([voice, part([tempo + BAR, ...Array(15).fill(resting)])]),
    bpm: 60,
  });
  const systems = JSON.parse(gunzipSync(whole.page.sheets)).pages.flat();
  const texts = systems.flatMap(({ marks }) => marks.flatMap(({ text }) => text ?? []));
  expect(texts.filter((text) => text === 'child')).toHaveLength(16);
  expect(texts.filter((text) => text === 'Andante')).toHaveLength(1);
  const bassClefs = systems.map(({ marks }) => marks.filter(({ code }) => code === 'E062').length);
  expect(systems.length).toBeGreaterThan(1);
  expect(bassClefs).toEqual(systems.map(() => 1));
  expect(warnings).toEqual([]);
});
