import { backup, note, part, read, score, scoreOfParts } from '../../../tests/support/musicxml';

/** Voices are parted by "/" and notes by spaces. "C4:2" is on staff 2. */
const measure = (voices, text) =>
  text
    .split(' / ')
    .map((line, index) => {
      const written = line.split(' ').map((token) => token.split(':'));
      return written
        .map(([pitch, staff]) => note(pitch, 4 / written.length, { staff: Number(staff), voice: voices[index] }))
        .join('');
    })
    .join(backup());

const leftHand = (file) =>
  read(file)
    .events.filter(({ trackId }) => trackId === 'left')
    .map(({ midi }) => midi);

test.each([
  ['crosses staves', [measure([1, 5], 'C5:1 G3:2 / C3:2 E4:1')], [48, 64]],
  [
    'stays on the other staff for a measure',
    [measure([1, 5], 'C5:1 / C3:2'), measure([1, 5], 'C5:1 / E4:1')],
    [48, 64],
  ],
  [
    'crosses, numbered in sequence',
    [measure([1, 2], 'C5:1 / C3:2'), measure([1, 2], 'C5:1 / E4:1 C3:2')],
    [48, 64, 48],
  ],
  ['has the same number on both staves', [measure([1, 1], 'C5:1 D5:1 E5:1 F5:1 / C3:2')], [48]],
  [
    'has its number dealt to the other staff',
    [...Array(3).fill(measure([1, 2], 'C5:1 / C3:2')), measure([1, 2, 3], 'C5:1 / E4:1 / D3:2')],
    [48, 48, 48, 50],
  ],
  ['is the fifth of the top staff', [measure([1, 5, 6], 'C5:1 / E4:1 / C3:2')], [48]],
])('a voice that %s keeps its hand', (_, measures, pitches) => {
  expect(leftHand(score(measures))).toEqual(pitches);
});

test('the middle of three staves goes by its range', () => {
  const withMiddle = (pitch) => leftHand(score([measure([1, 5, 9], `C6:1 / ${pitch}:2 / C2:3`)], { staves: 3 }));
  expect([withMiddle('G4'), withMiddle('G3')]).toEqual([[36], [36, 55]]);
});

test('two parts are two hands', () => {
  expect(leftHand(scoreOfParts(['C5', 'E4'].map((pitch) => part([note(pitch)], { staves: 1 }))))).toEqual([64]);
});

test.each([
  ['C5', { id: 'right', hand: 'right', name: 'Right hand' }],
  ['C3', { id: 'left', hand: 'left', name: 'Left hand' }],
])('a single staff of %s is one track', (pitch, track) => {
  expect(read(score([note(pitch)], { staves: 1 })).tracks).toEqual([track]);
});
