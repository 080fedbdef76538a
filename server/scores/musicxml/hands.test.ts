import { backup, note, part, read, score, scoreOfParts, words } from '../../../tests/support/musicxml';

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
  [
    "lives on the top staff under the lower staff's number",
    [...Array(3).fill(measure([5, 7], 'C5:1 / C3:2')), measure([1, 5, 7], 'C5:1 / A4:1 G3:2 / C3:2')],
    [48, 48, 48, 48],
  ],
  [
    "lies on the lower staff, out of the left hand's reach",
    [measure([1, 2, 5], 'C5:1 / E4:1 / C2:2'), measure([1, 2, 5], 'G4:1 / G3:2 / C2:2')],
    [36, 36],
  ],
  [
    "lies on the lower staff, out of the right hand's reach",
    [...Array(3).fill(measure([1, 2, 5], 'C5:1 / E4:1 / C3:2')), measure([1, 2, 5], 'C6:1 / G3:2 / C3:2')],
    [48, 48, 48, 48, 55],
  ],
])('a voice that %s keeps its hand', (_, measures, pitches) => {
  expect(leftHand(score(measures))).toEqual(pitches);
});

test('the middle of three staves goes by its range', () => {
  const withMiddle = (pitch) => leftHand(score([measure([1, 5, 9], `C6:1 / ${pitch}:2 / C2:3`)], { staves: 3 }));
  expect([withMiddle('G4'), withMiddle('G3')]).toEqual([[36], [36, 55]]);
});

test.each([
  ['below', [1, 5], 'C6:1 / E5:2'],
  ['above', [5, 9], 'C6:2 / E5:3'],
])('an empty staff %s does not count', (_, voices, text) => {
  expect(leftHand(score([measure(voices, text)], { staves: 3 }))).toEqual([76]);
});

test('a third staff counts only where it has notes', () => {
  const measures = [measure([1, 5], 'C6:1 / E5:2'), measure([1, 5, 9], 'C6:1 / E5:2 / C2:3')];
  expect(leftHand(score(measures, { staves: 3 }))).toEqual([76, 36]);
});

describe('an ossia', () => {
  const plain = measure([5, 9], 'C5:2 / C3:3');
  const three = measure([1, 5, 9], 'E5:1 / C5:2 / C3:3');
  const details = (inside) => `<attributes><staff-details number="1">${inside}</staff-details></attributes>`;
  const heard = (file) =>
    read(file)
      .events.map(({ midi, trackId }) => `${trackId[0]}${midi}`)
      .join(' ');

  test.each([
    ['labelled', words('Ossia:')],
    ['declared', details('<staff-type>ossia</staff-type>')],
    ['small', details('<staff-size>70</staff-size>')],
  ])('that is %s is silent, and takes no hand', (_, sign) => {
    expect(heard(score([plain, sign + three], { staves: 3 }))).toBe('l48 r72 l48 r72');
  });

  test('in a part of its own is silent', () => {
    const parts = [part([note('E5')], { name: 'Ossia', staves: 1 }), part([measure([1, 5], 'C5:1 / C3:2')])];
    expect(heard(scoreOfParts(parts))).toBe('l48 r72');
  });

  test('leaves later notes on its staff to sound', () => {
    expect(heard(score([words('ossia') + three, plain, plain, three], { staves: 3 })).match(/r76/g)).toHaveLength(1);
  });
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
