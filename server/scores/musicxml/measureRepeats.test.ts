import { backup, note, notes, read, score, tempo } from '../../../tests/support/musicxml';

const sign = (staff, type, count = '') =>
  `<attributes><measure-style ${staff ? `number="${staff}"` : ''}><measure-repeat type="${type}">${count}</measure-repeat></measure-style></attributes>`;
const hands = (right, left) => notes(right, 2) + backup() + notes(left, 2, { staff: 2 });

function heard(measures, hand) {
  const { events } = read(score([tempo(60) + measures[0], ...measures.slice(1)]));
  return events
    .flatMap(({ trackId, midi, startMs }) => (trackId === hand ? `${midi}@${startMs / 1000}` : []))
    .join(' ');
}

test.each([
  [
    'the lower staff, until it stops',
    [
      hands('C5 D5', 'C3 G3'),
      sign(2, 'start', 1) + hands('E5 F5', 'r r'),
      hands('r r', 'r r'),
      sign(2, 'stop') + hands('r r', 'r r'),
    ],
    '72@0 74@2 76@4 77@6',
    '48@0 55@2 48@4 55@6 48@8 55@10',
  ],
  [
    'the upper staff, over two measures',
    [hands('C5 r', 'C3 r'), hands('r D5', 'r r'), sign(1, 'start', 2) + hands('r r', 'D3 r'), hands('r r', 'r r')],
    '72@0 74@6 72@8 74@14',
    '48@0 50@8',
  ],
  ['both staves of an empty measure', [hands('C5 r', 'r C3'), sign('', 'start', 1)], '72@0 72@4', '48@2 48@6'],
  [
    'a staff whose notes are written behind it',
    [hands('C5 r', 'C3 r'), sign(2, 'start', 1) + hands('r r', 'C3 r'), hands('r r', 'r r')],
    '72@0',
    '48@0 48@4',
  ],
  ['the first measure', [sign(1, 'start', 3) + hands('r r', 'C3 r')], '', '48@0'],
])('a measure-repeat sign on %s', (_, measures, right, left) => {
  expect([heard(measures, 'right'), heard(measures, 'left')]).toEqual([right, left]);
});

test('repeated chords are printed as notes of their own', () => {
  const { events, notation } = read(
    score([note('C4') + note('E4', 4, { chord: true }), sign(1, 'start', 1) + note('r')]),
  );
  expect(events).toMatchObject([1, 1, 2, 2].map((measure) => ({ measure, beat: 0 })));
  expect(new Set(notation.printedAs.values()).size).toBe(4);
});
