import { gunzipSync } from 'node:zlib';
import { BAR, bass, octaveLine, TUNE } from '../../tests/support/engraving';
import {
  ending,
  note,
  notes,
  read,
  REPEAT_END,
  REPEAT_START,
  score,
  TRACK_IDS,
  words,
} from '../../tests/support/musicxml';
import { compileScore } from './compile';
import { previewOf } from './preview';

const bars = (count) => Array(count).fill(BAR);
const compile = (measures) => compileScore({ bytes: Buffer.from(score(measures)), bpm: 60, trackIds: TRACK_IDS });
const sheetsOf = ({ page }) => JSON.parse(gunzipSync(page.sheets));
const upTo = (last, first = 1) => Array.from({ length: last - first + 1 }, (_, index) => first + index);

test.each([
  ['plain music', bars(12), upTo(8)],
  ['a pickup', [note('G4', 1), ...bars(12)], upTo(9)],
  ['a short piece, with its repeat', [...bars(2), BAR + REPEAT_END], [1, 2, 3, 1, 2, 3]],
  ['a repeat within it', [...bars(3), BAR + REPEAT_END, ...bars(8)], [...upTo(4), ...upTo(8)]],
  ['a repeat that ends with it', [...bars(7), BAR + REPEAT_END, ...bars(4)], upTo(8)],
  ['a repeat that ends after it', [REPEAT_START + BAR, ...bars(10), BAR + REPEAT_END], upTo(8)],
  [
    'two endings',
    [...bars(6), ending(1) + BAR + ending(1, 'stop') + REPEAT_END, ending(2) + BAR + ending(2, 'stop'), ...bars(4)],
    [...upTo(7), ...upTo(6), 8],
  ],
])('plays %s up to measure 8', (_, measures, playOrder) => {
  const preview = previewOf(read(score(measures)));
  expect(preview).toMatchObject({ isPreview: true, playOrder });
  expect(preview.measures).toHaveLength(Math.max(...playOrder));
  expect(Math.max(...preview.events.map(({ measure }) => measure))).toBe(Math.max(...playOrder));
});

test('a note that is tied past the preview ends with it', () => {
  const tied = [note('C5', 4, { tie: 'start' }), note('C5', 4, { tie: 'stop start' }), note('C5', 4, { tie: 'stop' })];
  const { events, measures } = previewOf(read(score([...bars(6), ...tied]), 60));
  expect(events.at(-1).durMs).toBe(8_000);
  expect(measures[7].tiedOver[0].durMs).toBe(4_000);
});

test('its pages are the same whatever follows measure 8', async () => {
  const changes = '<attributes><key><fifths>5</fifths></key><clef number="2"><sign>G</sign></clef></attributes>';
  const busy = changes + words('Segreto') + notes('C#6 D#6 E6 F#6', 0.25).repeat(4) + bass('B4');
  const [plain, other] = await Promise.all(
    [bars(1), Array(6).fill(busy)].map((rest) => compile([...bars(8), ...rest])),
  );
  expect(other.preview.phone.pages.map(String)).toEqual(plain.preview.phone.pages.map(String));
  expect(sheetsOf(other.preview)).toEqual(sheetsOf(plain.preview));
  expect(JSON.stringify(sheetsOf(other.whole))).toContain('Segreto');
  for (const layout of ['phone', 'page']) {
    const { measures, events } = other.preview[layout].content;
    expect(measures.map(({ page, box }) => page === 1 && box.w > 0)).toEqual(Array(8).fill(true));
    expect(events.filter(({ x }) => x > 0)).toHaveLength(8 * 5);
  }
});

test('an octave line and an ending that run on past it are still drawn', async () => {
  const { preview } = await compile([
    ...bars(7),
    ending(1) + octaveLine('down') + notes('C7 D7 E7 F7') + bass(),
    TUNE + octaveLine('stop') + bass() + ending(1, 'stop') + REPEAT_END,
    ending(2) + BAR + ending(2, 'stop'),
  ]);
  const marks = sheetsOf(preview)
    .pages.flat()
    .flatMap((block) => block.marks);
  expect(marks.filter(({ code, text }) => code === 'E510' || text === '1')).toHaveLength(2);
});
