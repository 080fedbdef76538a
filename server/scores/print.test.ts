import { decodePDFRawStream, PDFDict, PDFDocument, PDFName } from '@cantoo/pdf-lib';
import sharp from 'sharp';
import { BAR, engraved } from '../../tests/support/engraving';
import { score, words } from '../../tests/support/musicxml';
import { overlapX, overlapY, union } from './engraving/drawing';
import { FORMATS, pixelSize } from './engraving/formats';
import { withHeading } from './engraving/text/heading';
import { extentOfRun, typeset } from './engraving/text/typeset';
import { drawSheets, makePdf, packSheets } from './print';

const HEADING = {
  title: 'Study in E♭',
  composer: 'Clara Wieck',
  arranger: 'A. Nother',
  opus: 'Op. 1',
  licence: 'CC BY-SA 4.0',
  typesetter: 'Jo Setter',
  sourceUrl: 'https://example.org/study?no=1',
};

let drawing;
let sheets;
beforeAll(async () => {
  ({ drawing } = (await engraved(score([words('Andante') + BAR, ...Array(69).fill(BAR)]))).page);
  sheets = packSheets(drawing);
});

const textOf = (page) => page.flatMap(({ marks }) => marks.flatMap(({ text }) => text ?? [])).join('|');
const resource = (page, name) => page.node.Resources().lookup(PDFName.of(name), PDFDict).values();

test('the first page has the names, later ones their number, and all the credit', () => {
  const [first, second] = withHeading(drawing, HEADING).pages.map(textOf);
  expect(first).toMatch(/^Study in E\|.\|Clara Wieck\|Op. 1\|arr. A. Nother\|Andante/);
  expect(second).toMatch(/^Study in E\|.\|2\|/);
  for (const page of [first, second]) {
    expect(page).toContain('Licence: CC BY-SA 4.0 · Typeset by Jo Setter · Source: https://example.org/study?no=1');
  }
});

test.each([
  ['many words', 'Variations on a theme '.repeat(9).trim()],
  ['one long word', 'W'.repeat(200)],
  ['Chinese', '月光练习曲'.repeat(40)],
  ['Japanese and Korean', 'やさしい練習曲 부드럽게'],
  ['Thai, Hindi and Russian', 'สวัสดี नमस्ते Лунный свет'],
  ['markup', '</text><script>alert(1)</script> ) Tj \\'],
])('names in %s are printed whole, apart and clear of the music', (_, text) => {
  const names = { title: text, composer: text, arranger: text, opus: `${text}!`, licence: text + text, source: text };
  const [top, ...rest] = withHeading(drawing, names).pages[0];
  const runs = [...top.marks, ...rest.at(-1).marks];
  expect(textOf([top]).replace(/[ |]/g, '')).toBe(`${text}${text}${text}!arr.${text}`.replace(/ /g, ''));

  const { width, height, margin } = FORMATS.page;
  const extents = runs.filter((run) => run.text.trim()).map(extentOfRun);
  const all = union(extents);
  expect([all.left > 1_200, all.right < width - 1_200, all.top > 700, all.bottom < height - 700]).not.toContain(false);
  expect(extents.filter(({ top, bottom }) => bottom > margin.firstTop && top < height - margin.bottom)).toEqual([]);
  const clashes = extents.filter((a) => extents.some((b) => a !== b && overlapX(a, b) > 60 && overlapY(a, b) > 30));
  expect(clashes).toEqual([]);
});

test('right-to-left words are set in their order, with their brackets the right way round', () => {
  const { runs } = typeset([{ text: 'No. 1 لحن (2) قديم', size: 400, style: 'regular' }]);
  expect(runs.map(({ text }) => text).join('')).toBe('No. 1 قديم (2) لحن');
});

test('the pictures are of one size, and a new title changes them', async () => {
  const one = packSheets({ ...drawing, pages: drawing.pages.slice(0, 1) });
  const [[page], [renamed]] = await Promise.all(
    [HEADING, { ...HEADING, title: 'Waltz' }].map((heading) => drawSheets(one, heading)),
  );
  expect(await sharp(page).metadata()).toMatchObject({ format: 'webp', hasAlpha: true, ...pixelSize(FORMATS.page) });
  expect(Buffer.compare(page, renamed)).not.toBe(0);
});

describe('the PDF', () => {
  const heading = { ...HEADING, title: '练习曲 (1) \\' };
  let bytes;
  let pdf;
  beforeAll(async () => {
    bytes = await makePdf(sheets, heading);
    pdf = await PDFDocument.load(bytes, { updateMetadata: false });
  });

  test('has the A4 pages of the layout, under 60 kB each, and the same bytes each time', async () => {
    expect(pdf.getPages().map((page) => Object.values(page.getSize()).map(Math.round))).toEqual(
      drawing.pages.map(() => [595, 842]),
    );
    expect([pdf.getTitle(), pdf.getAuthor()]).toEqual([heading.title, heading.composer]);
    expect(bytes.length / pdf.getPageCount()).toBeLessThan(60_000);
    expect(Buffer.compare(bytes, await makePdf(sheets, heading))).toBe(0);
  });

  test('has pages that stand alone when cut out, in vectors and embedded fonts', async () => {
    const cut = await PDFDocument.create();
    cut.addPage((await cut.copyPages(pdf, [1]))[0]);
    const copy = await PDFDocument.load(await cut.save());
    const page = copy.getPage(0);
    const lookUp = (reference) => copy.context.lookup(reference);

    const content = Buffer.from(decodePDFRawStream(page.node.Contents()).decode());
    const drawn = drawing.pages[1].flatMap(({ marks }) => marks).filter(({ kind }) => kind === 'sign');
    expect(String(content).match(/ Do /g)).toHaveLength(drawn.length);
    const forms = resource(page, 'XObject').map((form) => String(lookUp(form).dict.get(PDFName.of('Subtype'))));
    expect(forms).toEqual([...new Set(drawn.map(({ code }) => code))].map(() => '/Form'));
    const descriptors = copy.context
      .enumerateIndirectObjects()
      .map(([, object]) => (object instanceof PDFDict ? String(object) : ''))
      .filter((text) => text.includes('/FontBBox'));
    expect(descriptors.map((text) => /FontFile[23]/.test(text))).toEqual(resource(page, 'Font').map(() => true));
    expect(descriptors.join()).toContain('NotoSansHans');
  });

  test('links its credit to a web address, and to nothing else', async () => {
    expect(Buffer.from(bytes).toString('latin1')).toContain(`/URI (${HEADING.sourceUrl})`);
    const scripted = await makePdf(sheets, { ...HEADING, sourceUrl: 'javascript:alert(1)' });
    expect(Buffer.from(scripted).toString('latin1')).not.toContain('/URI');
  });
});
