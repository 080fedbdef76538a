import { fragmentsIn } from '../reading/geometry';
import { placeVerdicts, printedNotes } from './verdictPlaces';

const [C3, E4, G4] = [48, 64, 67];
const head = (trackId, midi, beat, x, y) => ({ trackId, midi, beat, x, y, measure: 1, kind: 'note' });
const EVENTS = [
  head('r', E4, 0, 0.2, 0.2),
  head('r', G4, 0, 0.2, 0.19),
  head('r', G4, 2, 0.6, 0.19),
  head('l', C3, 0, 0.2, 0.3),
];

/** On a page of 1000 by 1000 points, with 10 between staff lines. `isOld` takes the heights away. */
function place(verdicts, isOld = false) {
  const box = { x: 0, y: 0.1, w: 1, h: 0.3 };
  const measure = { number: 1, box, space: isOld ? undefined : 0.01 };
  const events = EVENTS.map((event) => (isOld ? { ...event, y: undefined } : event));
  const sheet = {
    layout: 'phone',
    events,
    tracks: [
      { id: 'r', hand: 'right' },
      { id: 'l', hand: 'left' },
    ],
  };
  const tile = { box, fragments: [{ measure, beat: 0, box, space: measure.space }], width: 1000, height: 300 };
  const viewport = { size: { width: 1000, height: 1000 }, columns: 1, room: 1000, systemWidth: 1000 };
  const [drawn] = fragmentsIn(viewport, { tile, start: 100, length: 300 });
  const notes = verdicts.map(([verdict, midi, beat, insteadOf]) => ({ verdict, midi, beat, insteadOf }));
  return placeVerdicts(sheet, drawn, printedNotes(sheet)[1], notes).map(({ verdict, midi, x, y, isAtPitch }) => [
    verdict,
    midi,
    Math.round(x),
    Math.round(y),
    isAtPitch,
  ]);
}

test('right and missed notes lie on their heads, and a fault on one pass shows over a right note on another', () => {
  expect(
    place([
      ['right', C3, 0],
      ['right', G4, 2],
      ['missed', G4, 2],
    ]),
  ).toEqual([
    ['missed', G4, 600, 190, true],
    ['right', C3, 200, 300, true],
  ]);
});

test('a wrong note lies at its own pitch, beside any head that it would cover, and the note it replaced is ringed', () => {
  expect(place([['wrong', 72, 2, G4]])).toEqual([
    ['replaced', G4, 600, 190, true],
    ['wrong', 72, 600, 175, true],
  ]);
  expect(place([['wrong', 68, 2, G4]])[1]).toEqual(['wrong', 68, 617, 190, true]);
});

test('an added note goes on the staff of the nearest pitch, and one beyond the system at its edge', () => {
  expect(place([['wrong', 45, 2]])).toEqual([['wrong', 45, 600, 310, true]]);
  expect(place([['wrong', 108, 2]])).toEqual([['wrong', 108, 600, 110, false]]);
});

test("without heights, each hand's verdicts stand at its edge of the system and claim no pitch", () => {
  expect(
    place(
      [
        ['right', E4, 0],
        ['missed', G4, 0],
        ['right', C3, 0],
        ['wrong', 69, 2],
      ],
      true,
    ),
  ).toEqual([
    ['missed', G4, 200, 111, false],
    ['wrong', 69, 600, 111, false],
    ['right', C3, 200, 390, false],
  ]);
});

test('a verdict on a note that a corrected score no longer has is left out', () => {
  expect(
    place([
      ['missed', 65, 0],
      ['right', G4, 1],
    ]),
  ).toEqual([]);
});
