import { joinSittings } from './sittings';

const USUAL = {
  scoreId: 'a',
  mode: 'playAlong',
  track: 'right',
  tempoPct: 60,
  durationSec: 60,
  notesHit: 9,
  notesMissed: 1,
};

/** Each stretch is `[minutes after ten, fields]`, oldest first. */
function joined(...stretches) {
  const records = stretches.map(([minutes, fields], at) => {
    return { ...USUAL, id: String(at), startedAt: new Date(2027, 0, 5, 10, minutes).toISOString(), ...fields };
  });
  return joinSittings(records.reverse().map(Object.freeze));
}
const ids = (...stretches) => joined(...stretches).map(({ id }) => id);

test('a sitting adds up its stretches, and keeps the first start and the range of tempos', () => {
  expect(joined([0, { tempoPct: 70 }], [2], [12, { tempoPct: 90, notesMissed: 4 }])).toMatchObject([
    {
      startedAt: new Date(2027, 0, 5, 10).toISOString(),
      durationSec: 180,
      notesHit: 27,
      notesMissed: 6,
      slowestPct: 60,
      fastestPct: 90,
    },
  ]);
});

test('the break is measured from the end of a stretch', () => {
  expect(ids([0, { durationSec: 1800 }], [39])).toEqual(['0']);
  expect(ids([0], [12])).toEqual(['1', '0']);
});

test('another piece, or midnight, ends a sitting', () => {
  expect(ids([0], [1, { scoreId: 'b' }], [2])).toEqual(['2', '1', '0']);
  expect(ids([14 * 60 - 2], [14 * 60])).toEqual(['1', '0']);
});

test('each mode and hand has one line, however they alternate', () => {
  const [listen, left] = [{ mode: 'listen' }, { track: 'left' }];
  expect(ids([0, listen], [1], [2, left], [3, listen], [4], [5, left])).toEqual(['2', '1', '0']);
});
