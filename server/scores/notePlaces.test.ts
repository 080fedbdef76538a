import sharp from 'sharp';
import { heightBeside } from '../../src/lib/score/notePlaces';
import { bass, octaveLine } from '../../tests/support/engraving';
import { notes, score, TRACK_IDS } from '../../tests/support/musicxml';
import { compileScore } from './compile';

const MEASURES = [
  notes('C4 F#4 Bb4 A5'),
  notes('E#5 Cb5 B#4 Fb4'),
  octaveLine('down') + notes('C7 D7 G6 B6') + octaveLine('stop'),
  ...Array(30).fill(notes('G4 D5 C#5 Eb5')),
].map((tune) => tune + bass());

let whole;
beforeAll(async () => {
  ({ whole } = await compileScore({ bytes: Buffer.from(score(MEASURES)), bpm: 60, trackIds: TRACK_IDS }));
});
const tuneOf = ({ events }) => events.filter(({ trackId }) => trackId === TRACK_IDS.right);

test("a note's place is the middle of its head on the drawn page", async () => {
  const { content, pages } = whole.phone;
  const { width, height } = content.pageSize;
  const inks = await Promise.all(pages.map((page) => sharp(page).extractChannel('alpha').raw().toBuffer()));
  expect(pages.length).toBeGreaterThan(1);
  const offHead = tuneOf(content).filter(({ measure, x, y }) => {
    const { page, space } = content.measures[measure - 1];
    const inkAt = (spaces) => inks[page - 1][Math.round((y + spaces * space) * height) * width + Math.round(x * width)];
    return [-0.3, 0, 0.3].some((spaces) => inkAt(spaces) < 200);
  });
  expect(offHead).toEqual([]);
});

test.each(['phone', 'page'])("in the %s layout, any pitch's height follows from any note beside it", (layout) => {
  const { content } = whole[layout];
  for (const { number, space } of content.measures) {
    const tune = tuneOf(content).filter(({ measure }) => measure === number);
    expect(tune).toHaveLength(4);
    for (const written of tune) {
      for (const other of tune) expect(Math.abs(heightBeside(written, other, space) - other.y)).toBeLessThan(space / 8);
    }
  }
});

test('only a spelling that the key does not tell is in the document', () => {
  const spelt = whole.phone.content.events.filter((event) => 'alter' in event);
  expect(spelt.map(({ measure, alter }) => [measure, alter])).toEqual([1, -1, 1, -1].map((alter) => [2, alter]));
});
