import { engravedScore } from '../../../tests/support/engravedScore';
import { BAR, bass, beamed, TUNE } from '../../../tests/support/engraving';
import { backup, note, score } from '../../../tests/support/musicxml';
import { linesWithoutClef, shrinkingMeasures, staffSpaces, withoutStaves } from '../../../tests/support/noteSizes';
import { lookAheadFaults, ROOMS, viewportFor } from '../../../tests/support/readingRig';
import { SCREENS } from '../../../tests/support/screens';
import { screensOf } from './screens';
import { keySteps } from './signature';

const PHONE = SCREENS['390×844'];
const RUN = beamed('C5 D5 E5 F5 G5 F5 E5 D5', 0.125);
const attributes = (inside) => `<attributes>${inside}</attributes>`;
const lowClef = (sign) => attributes(`<clef number="2"><sign>${sign}</sign></clef>`);
const low = (pitch) => note(pitch, 2, { staff: 2 });

/** The left hand takes the treble clef in measure 2 and leaves it halfway through 5. Measure 4 has a new key. */
const CHANGING = score(
  [
    BAR,
    lowClef('G') + TUNE + bass('E4'),
    TUNE + bass('E4'),
    attributes('<key><fifths>-3</fifths></key>') + TUNE + bass('G4'),
    RUN.repeat(3) + note('C5', 1) + backup() + low('G4') + lowClef('F') + low('C3'),
    ...Array(30).fill(BAR),
  ],
  { fifths: 2 },
);

let changing;
let short;
beforeAll(async () => {
  changing = await engravedScore(CHANGING);
  short = await engravedScore(score(Array(8).fill(BAR)));
}, 120_000);

const older = ({ phone, page }) => ({ phone: withoutStaves(phone), page: withoutStaves(page) });
const inFullScreen = (documents, noteSize, screen = PHONE) => viewportFor(documents, screen, screen, noteSize);

test('larger is never smaller, in a short piece and in a download from 0.2.0 too', () => {
  for (const documents of [changing, short, older(changing), older(short)]) {
    expect(shrinkingMeasures(documents)).toEqual([]);
  }
});

test('nor is a run of grace notes, which cannot be cut', async () => {
  const graces = (count) =>
    Array.from({ length: count }, (_, index) => note(['C5', 'E5', 'G5'][index % 3], 0)).join('');
  const bars = [16, 30].flatMap((count) => [...Array(12).fill(BAR), graces(count) + note('C5') + bass()]);
  const documents = await engravedScore(score([...bars, BAR]));
  expect(documents.page.measures[25].box.w).toBeGreaterThan(0.4);
  expect(documents.page.measures[25].breaks).toBeUndefined();
  expect([shrinkingMeasures(documents), linesWithoutClef(documents)]).toEqual([[], []]);
}, 120_000);

test('at 200% every measure is twice as large, even one that fills its system', () => {
  const [usual, large] = [100, 200].map((size) => staffSpaces(inFullScreen(changing, size)));
  for (const [number, space] of usual) expect(large.get(number) / space).toBeGreaterThan(1.95);
  const parts = inFullScreen(changing, 200).tiles.filter(({ fragments }) => fragments[0].measure.number === 5);
  expect(parts.length).toBeGreaterThan(1);
});

test('each line has the clefs and the key in force where it starts', () => {
  expect(linesWithoutClef(changing)).toEqual([]);
  const seen = new Set();
  for (const screen of Object.values(SCREENS)) {
    for (const noteSize of [125, 150, 175, 200]) {
      for (const { header, fragments } of inFullScreen(changing, noteSize, screen).tiles) {
        if (!header) continue;
        const at = fragments[0].measure.number + fragments[0].beat / 4;
        const fifths = at < 4 ? 2 : -3;
        const clef = at >= 2 && at < 5.5 ? 'G' : 'F';
        expect(header.staves).toMatchObject([
          { clef: 'G', line: 2, fifths },
          { clef, fifths },
        ]);
        seen.add(`${clef} ${fifths}`);
      }
    }
  }
  expect([...seen].sort()).toEqual(['F -3', 'G -3', 'G 2']);
});

test('each note is on the line that shows its beat', () => {
  for (const { fragments } of inFullScreen(changing, 200).tiles) {
    for (const { measure, beat, endBeat = Infinity, box } of fragments) {
      const notes = changing.phone.events.filter(
        (event) => event.measure === measure.number && event.beat >= beat && event.beat < endBeat,
      );
      expect(notes.length).toBeGreaterThan(0);
      expect(notes.filter(({ x }) => !(x > box.x && x < box.x + box.w))).toEqual([]);
    }
  }
});

test('a download from 0.2.0 grows too, and its cut lines have room for a number but no guessed clef', () => {
  const [usual, large] = [100, 200].map((size) => inFullScreen(older(changing), size));
  expect(staffSpaces(large).get(20) / staffSpaces(usual).get(20)).toBeCloseTo(2);
  const headers = large.tiles.flatMap(({ header }) => header ?? []);
  expect(headers.length).toBeGreaterThan(5);
  expect(headers.filter(({ staves, w }) => staves.length > 0 || w <= 0)).toEqual([]);
});

test('at 200% what comes next is on screen, and nothing being read moves', () => {
  for (const screen of Object.values(SCREENS)) {
    for (const roomOn of Object.values(ROOMS)) {
      expect(lookAheadFaults(viewportFor(changing, screen, roomOn(screen), 200))).toEqual([]);
    }
  }
});

test.each(['820×1180', '1180×820'])('on a tablet of %s a short piece is larger, and whole', (name) => {
  const screen = SCREENS[name];
  const [few, many] = [short, changing].map((each) => viewportFor(each, screen, ROOMS['with the keyboard'](screen)));
  expect(staffSpaces(few).get(1) / staffSpaces(many).get(1)).toBeGreaterThan(1.5);
  expect(screensOf(few)).toHaveLength(1);
});

test.each([
  ['G', 2, 7, [8, 5, 9, 6, 3, 7, 4]],
  ['G', 2, -7, [4, 7, 3, 6, 2, 5, 1]],
  ['F', 4, 7, [6, 3, 7, 4, 1, 5, 2]],
  ['F', 4, -7, [2, 5, 1, 4, 0, 3, -1]],
  ['C', 3, 3, [7, 4, 8]],
  ['C', 4, 3, [2, 6, 3]],
  ['C', 4, -3, [5, 8, 4]],
  ['G', 2, 0, []],
])('a %s clef on line %i has a signature of %i at its usual steps', (clef, line, fifths, steps) => {
  expect(keySteps({ clef, line, fifths })).toEqual(steps);
});
