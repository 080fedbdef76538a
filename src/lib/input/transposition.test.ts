import catalogue from '../../../catalogue/catalogue.json';
import { Random } from '../../../tests/support/hearing/random';
import { starter } from '../../../tests/support/playerRig';
import { chordsOf } from '../timeline/chords';
import { wholeTimeline } from '../timeline/timeline';
import { TranspositionDetector } from './transposition';

const chordsIn = (name, hands = 'both') =>
  chordsOf(wholeTimeline(starter(name), 'plain'), hands).map(({ keys }) => keys);
const notesOf = (chords) => chords.flatMap((keys, place) => [...keys.keys()].map((midi) => ({ midi, place })));

/** The shifts that are offered for these notes. */
function offers(chords, notes) {
  const detector = new TranspositionDetector(chords);
  return [...new Set(notes.map(({ midi, place }) => detector.add(midi, place)?.semitones).filter(Boolean))];
}

describe.each(catalogue.map(({ file }) => file.replace('.musicxml', '')))('%s', (name) => {
  const chords = chordsIn(name);
  const notes = notesOf(chords);

  test.each([-12, -5, 1, 2, 12])('played %i semitones off is noticed, while the place waits at the start', (shift) => {
    const played = notes.slice(0, 80).map(({ midi }, at) => ({ midi: midi + shift + (at === 5 ? 1 : 0), place: 0 }));
    // Hanon climbs, so its opening an octave higher is simply a later measure.
    expect(offers(chords, played)[0]).toBe(name.startsWith('hanon') && shift === 12 ? undefined : shift);
  });

  test('is not taken for transposed when a fifth of its notes are slips', () => {
    const random = new Random(name.length);
    const slip = () => (random.chance(0.2) ? random.pick([-12, -2, -1, 1, 2, 12]) : 0);
    expect(
      offers(
        chords,
        notes.map(({ midi, place }) => ({ midi: midi + slip(), place })),
      ),
    ).toEqual([]);
  });

  test('is not taken for transposed when the pianist starts elsewhere, or plays one hand', () => {
    expect(
      offers(
        chords,
        notes.map(({ midi }) => ({ midi, place: 0 })),
      ),
    ).toEqual([]);
    for (const hands of ['left', 'right']) {
      const own = notes.filter(({ midi, place }) => chords[place].get(midi).hand === hands);
      expect(offers(chords, own)).toEqual([]);
    }
  });
});

test.each([
  ['right', [52], 9, []],
  ['right', [52], 10, [-12]],
  ['right', [65], 30, []],
  ['both', [50, 66], 5, [2]],
  ['both', [48, 66], 10, []],
])('with hands %s, striking %j at the first chord %i times offers %j', (hands, keys, times, offered) => {
  const notes = Array.from({ length: times }, () => keys.map((midi) => ({ midi, place: 0 }))).flat();
  expect(offers(chordsIn('ode-to-joy', hands), notes)).toEqual(offered);
});
