import { once } from 'node:events';
import { createServer } from 'node:http';
import sharp from 'sharp';
import { performanceSchema, sheetSchema } from '../../src/lib/score/schema';
import { backup, direction, note, notes, score, TRACK_IDS, words } from '../../tests/support/musicxml';
import { compileScore } from './compile';
import { drawSystems } from './engraving/verovio/toolkit';

async function compile(file) {
  const { whole, ...rest } = await compileScore({ bytes: Buffer.from(file), bpm: 60, trackIds: TRACK_IDS });
  return { ...rest, ...whole.phone.content, pages: whole.phone.pages };
}
const BAR = notes('C5 D5 E5 F5') + backup() + note('C3', 4, { staff: 2 });

async function inkOf(page) {
  const { data, info } = await sharp(page).raw().toBuffer({ resolveWithObject: true });
  const dots = [];
  for (let pixel = 0; pixel < info.width * info.height; pixel++) {
    const [x, y] = [pixel % info.width, Math.floor(pixel / info.width)];
    const alpha = data[pixel * 4 + 3];
    if (alpha > 0) dots.push({ x: x / info.width, y: y / info.height, alpha, colour: data.readUIntBE(pixel * 4, 3) });
  }
  return dots;
}

const isCovered = ({ y }, measures) => measures.some(({ box }) => y >= box.y && y <= box.y + box.h);
const isAtEdge = ({ x }) => x < 0.003 || x > 0.997;

describe('a score of several pages', () => {
  const RED = note('G4', 4, { attributes: 'color="#FF0000"' });
  let compiled;
  beforeAll(async () => {
    compiled = await compile(score([words('Andante') + BAR, RED, ...Array(36).fill(BAR)]));
  });

  test('fits the schema', () => {
    expect(sheetSchema.shape.measures.parse(compiled.measures)).toEqual(compiled.measures);
    expect(performanceSchema.parse(compiled).events).toEqual(compiled.events);
    expect(compiled.pages.length).toBeGreaterThan(1);
    expect(compiled.measures.at(-1).page).toBe(compiled.pages.length);
  });

  test('has pages of one size, in 16 levels of black ink, all within the boxes', async () => {
    for (const [index, page] of compiled.pages.entries()) {
      expect(await sharp(page).metadata()).toMatchObject({ format: 'webp', ...compiled.pageSize });
      const ink = await inkOf(page);
      const measures = compiled.measures.filter((measure) => measure.page === index + 1);
      expect([...new Set(ink.map(({ colour }) => colour))]).toEqual([0]);
      expect(new Set(ink.map(({ alpha }) => alpha)).size).toBe(15);
      expect(ink.filter((dot) => isAtEdge(dot) || !isCovered(dot, measures))).toEqual([]);
    }
  });

  test('has measures side by side, in systems that neither overlap nor drift apart', () => {
    compiled.measures.slice(1).forEach(({ page, box }, index) => {
      const before = compiled.measures[index];
      if (page !== before.page) return;
      if (box.y === before.box.y) {
        expect(box.h).toBe(before.box.h);
        expect(box.x).toBeCloseTo(before.box.x + before.box.w, 2);
      } else {
        const gap = box.y - before.box.y - before.box.h;
        expect(gap).toBeGreaterThan(0);
        expect(gap).toBeLessThan(0.07);
      }
    });
  });

  test('places notes in order within their measure, and together when they sound together', () => {
    for (const { number, box } of compiled.measures.slice(2)) {
      const [bass, ...melody] = compiled.events.filter(({ measure }) => measure === number).map(({ x }) => x);
      const row = [box.x, ...melody, box.x + box.w];
      expect(row).toEqual([...new Set(row)].sort((a, b) => a - b));
      expect(Math.abs(bass - melody[0])).toBeLessThan(0.01);
    }
  });

  test('has an opaque cover that depends on its notes', async () => {
    expect(await sharp(compiled.cover).metadata()).toMatchObject({
      format: 'webp',
      width: 480,
      height: 480,
      hasAlpha: false,
    });
    const [first, again, other] = await Promise.all([BAR, BAR, RED].map((bar) => compile(score([bar]))));
    expect(Buffer.compare(first.cover, again.cover)).toBe(0);
    expect(Buffer.compare(first.cover, other.cover)).not.toBe(0);
  });
});

test.each([
  ['long words', [BAR, BAR, words('molto espressivo e sempre legato '.repeat(4)) + BAR]],
  ['a cadenza', [notes('C#5 Db5 E5 F#5 G5 Ab5 B5 C6', 0.25).repeat(8)]],
])('%s stay on the page', async (_, measures) => {
  const compiled = await compile(score(measures));
  expect((await inkOf(compiled.pages[0])).filter(isAtEdge)).toEqual([]);
  expect(Math.max(...compiled.measures.map(({ box }) => box.x + box.w))).toBeLessThan(1);
});

test('chords that repeat their beams on every note are printed whole', async () => {
  const chord = (beam) =>
    [false, true]
      .map((isLater) => note(isLater ? 'E4' : 'C4', 0.5, { chord: isLater, inside: `<beam number="1">${beam}</beam>` }))
      .join('');
  const { events, warnings } = await compile(score([(chord('begin') + chord('end')).repeat(4)]));
  expect(new Set(events.map(({ x }) => x)).size).toBe(8);
  expect(warnings).toEqual([]);
});

test('a chord that cannot be drawn clear is published with a finding and a warning', async () => {
  const cluster = ['E5', 'Eb5', 'F5', 'A5'].map((pitch, index) => note(pitch, 1, { chord: index > 0 })).join('');
  const { findings, warnings } = await compile(score([BAR, cluster + notes('C5 D5 E5')]));
  expect(findings).toMatchObject(
    ['phone', 'page'].map((layout) => ({ kind: 'overlapping_heads', layout, measure: '2' })),
  );
  expect(warnings).toEqual(['In the phone layout, note heads overprint in measure 2.']);
});

test('markup in words is printed as text', async () => {
  const markup = '&lt;/text&gt;&lt;rect width="9999" height="9999"/&gt;';
  const [plain, marked] = await Promise.all(
    [BAR, words(markup) + BAR].map(async (bar) => inkOf((await compile(score([bar]))).pages[0])),
  );
  expect(marked.length).toBeGreaterThan(plain.length);
  expect(marked.length).toBeLessThan(plain.length * 4);
});

test('nothing that a file refers to is fetched', async () => {
  const requests = [];
  const server = createServer((request, response) => response.end(String(requests.push(request.url))));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${server.address().port}`;
  const file = score([
    `${direction(`<image source="${origin}/a.png" type="image/png"/>`)}<link xlink:href="${origin}/b"/>${BAR}`,
  ]);
  await compile(
    file.replace('\n', `<!DOCTYPE score-partwise SYSTEM "${origin}/c.dtd" [<!ENTITY % d SYSTEM "${origin}/d"> %d;]>`),
  ).finally(() => server.close());
  expect(requests).toEqual([]);
});

test('a score that crashes the engraver is refused, and the next is unharmed', async () => {
  const before = await compile(score([BAR]));
  const musicXml = score([BAR]).replace(/(<attributes>.*<\/attributes>)(<note.*?<\/note>)/, '$2$1');
  await expect(drawSystems({ musicXml, mend: String }, String)).rejects.toMatchObject({
    code: 'engraving_failed',
    status: 422,
  });
  const after = await compile(score([BAR]));
  expect(Buffer.compare(after.pages[0], before.pages[0])).toBe(0);
});
