import { keyAt, keyName, keyOf, KEYS, WHITE_KEYS } from './keys';
import { keyUnder, layOutKeyboard } from './panes';

/** C2 to D4 below, E4 to F6 above, on keys 24 points wide. */
const stretches = [
  { left: 9, span: 16 },
  { left: 25, span: 16 },
];
const ROWS = layOutKeyboard({ form: 'stacked', stretches }, 384, 120, 100);

test('there are 88 keys from A0 to C8, 52 of them white', () => {
  expect([KEYS.length, keyName(KEYS[0].midi), keyName(KEYS.at(-1).midi)]).toEqual([88, 'A0', 'C8']);
  expect(KEYS.filter((key) => !key.black)).toHaveLength(WHITE_KEYS);
});

test('keys are named in letters or in solfège', () => {
  expect([
    keyName(60, false, 'solfege'),
    keyName(68, false, 'solfege'),
    keyName(70, true, 'solfege'),
    keyName(70, true),
  ]).toEqual(['Do4', 'Sol♯4', 'Si♭4', 'B♭4']);
});

test.each([
  [23.9, 0.3, 'C♯4'],
  [23.9, 0.8, 'C4'],
  [23.3, 0.3, 'C4'],
  [26, 0.3, 'F4'],
])('%d white keys along and %d deep is %s', (x, depth, name) => {
  expect(keyName(keyAt(x, depth).midi)).toBe(name);
});

test('each key lies in one row, with the higher keys on top', () => {
  expect(ROWS.panes.flatMap((pane) => pane.keys)).toEqual(KEYS);
  const [low, high] = ROWS.panes.map(({ box }) => keyName(keyUnder(ROWS, {}, 5, box.top + box.height - 1).midi));
  expect([low, high, ROWS.panes[1].box.top < ROWS.panes[0].box.top]).toEqual(['C2', 'E4', true]);
});

test.each([
  ['above the keyboard', 100, -40],
  ['below it', 100, ROWS.height + 10],
  ['beside it', -10, ROWS.height - 10],
  ['on the falling notes between the rows', 100, ROWS.height / 2 + 10],
])('a touch %s plays nothing', (_, x, y) => {
  expect(keyUnder(ROWS, {}, x, y)).toBeUndefined();
});

test('an awaited black key takes touches as wide as a white one', () => {
  const y = ROWS.panes[1].box.top + 5;
  const pointsOn = (lights) =>
    Array.from({ length: 384 }, (_, x) => keyUnder(ROWS, lights, x + 0.5, y)).filter((key) => key.midi === 66).length;
  expect(pointsOn({})).toBe(Math.round(keyOf(66).width * 24));
  expect(pointsOn({ 66: { tone: 'right', target: true } })).toBe(24);
});
