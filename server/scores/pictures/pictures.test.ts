import { degrees, PDFDocument } from '@cantoo/pdf-lib';
import sharp from 'sharp';
import { project } from '../../../src/lib/pictures/matrix';
import { plainScore } from '../../../tests/support/plainScore';
import { compare, inkOf, printPages, soil } from '../../../tests/support/soiledPages';
import { preparePage } from './pictures';

let printed;
beforeAll(async () => {
  const print = (measures) => printPages(Buffer.from(plainScore({ measures })));
  printed = [...(await print(44)), ...(await print(8))];
});

const onPaper = ({ ink: { data, width, height } }) =>
  sharp(data, { raw: { width, height, channels: 1 } })
    .negate()
    .png()
    .toBuffer();
const counts = ({ pages }) => pages.map(({ systems }) => systems.length);

test.each([1, 2, 3, 4, 6, 9])('finds the systems of soiled page %i, and loses no ink or pencil', async (seed) => {
  const soiled = await soil(printed[seed % printed.length], seed);
  const result = await compare(soiled, await preparePage(soiled.jpeg, 0));
  expect(result).toMatchObject({ isRight: true, boxed: 1, printDrawn: 1 });
  expect(result.pencilDrawn).toBeGreaterThan(0.99);
  expect(result.tiltDegrees).toBeLessThan(0.3);
  expect(result.paperDrawn).toBeLessThan(0.01);
});

test('follows EXIF and /Rotate, so that the original is upright too', async () => {
  const sideways = sharp(await onPaper(printed[0])).rotate(-90);
  const document = await PDFDocument.create();
  const page = document.addPage([792, 595]);
  const image = await document.embedJpg(Uint8Array.from(await sideways.clone().jpeg().toBuffer()));
  page.drawImage(image, page.getSize());
  page.setRotation(degrees(90));
  for (const file of [await sideways.withMetadata({ orientation: 6 }).jpeg().toBuffer(), await document.save()]) {
    const result = await preparePage(file, 0);
    expect([result.rotation, ...counts(result)]).toEqual([0, printed[0].systems.length]);
    expect(result.original.height).toBeGreaterThan(result.original.width);
    expect((await sharp(result.original.bytes).metadata()).exif).toBeUndefined();
  }
});

test.each([
  [180, 'bottom right', { x: 1, y: 1 }],
  [90, 'bottom left', { x: 0, y: 1 }],
])("obeys a rotation of %i°, which starts the page at the original's %s", async (rotation, _, corner) => {
  const result = await preparePage(await onPaper(printed[0]), 0, rotation);
  const { x, y } = project(result.pages[0].toOriginal, { x: 0, y: 0 });
  expect([result.rotation, Math.round(x), Math.round(y)]).toEqual([rotation, corner.x, corner.y]);
});

test.each([0, 180, 270])('splits a sheet of two pages that is turned by %i°, in reading order', async (turn) => {
  const { width, height } = printed[0].ink;
  const pair = [printed[0], printed.at(-1)];
  expect(pair[0].systems.length).not.toBe(pair[1].systems.length);
  const sheet = await sharp({ create: { width: 2 * width, height, channels: 3, background: 'white' } })
    .composite(
      await Promise.all(pair.map(async (page, side) => ({ input: await onPaper(page), left: side * width, top: 0 }))),
    )
    .jpeg()
    .toBuffer();
  const result = await preparePage(await sharp(sheet).rotate(turn).toBuffer(), 0);
  expect(counts(result)).toEqual(pair.map(({ systems }) => systems.length));
});

/** Rows of strokes stand for words, so that no font is needed. */
const writing = (x, y, letters, colour = 'black') =>
  `<path d="M${x} ${y}${'l4 -11 4 11m3 0'.repeat(letters)}" stroke="${colour}" stroke-width="2"/>`;
const staff = (y, right = 1500) =>
  `<path d="${[0, 1, 2, 3, 4].map((line) => `M200 ${y + 14 * line}H${right}`).join('')}" stroke-width="1.5"/>` +
  `<ellipse cx="230" cy="${y + 28}" rx="14" ry="36" fill="black"/>`;
const drawn = (content, { paper = 'white', width = 1700, height = 2350 } = {}) =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">` +
        `<rect width="100%" height="100%" fill="${paper}"/><g stroke="black" fill="none">${content}</g></svg>`,
    ),
  )
    .png()
    .toBuffer();

/** Where a box lies in the original, in pixels of a page from `drawn`. */
function extent({ toOriginal }, { x, y, width, height }) {
  const [from, to] = [project(toOriginal, { x, y }), project(toOriginal, { x: x + width, y: y + height })];
  return { left: from.x * 1700, right: to.x * 1700, top: from.y * 2350, bottom: to.y * 2350 };
}

test("trims off the scanner's edge and dust, but keeps small print at the very rim", async () => {
  const dirt = '<path d="M1690 0V2350" stroke-width="3"/><path d="M60 1500h3" stroke-width="3"/>';
  const [page] = (await preparePage(await drawn(staff(400) + staff(700) + dirt + writing(600, 2340, 40)), 0)).pages;
  const { left, right, bottom } = extent(page, page.systems[1].box);
  expect([left > 170, right < 1530, bottom >= 2340]).toEqual([true, true, true]);
});

test('sets a distant footnote apart from its system', async () => {
  const [page] = (await preparePage(await drawn(staff(400) + writing(300, 500, 60) + writing(600, 2200, 9)), 0)).pages;
  const parts = page.systems[0].parts.map((box) => extent(page, box));
  expect(parts.map(({ top, bottom }) => [Math.round(top / 100), Math.round(bottom / 100)])).toEqual([
    [4, 5],
    [22, 22],
  ]);
});

test('counts a voice with its piano as one system, and finds the barlines', async () => {
  const system = (y) =>
    staff(y) +
    writing(300, y + 110, 90) +
    staff(y + 200) +
    staff(y + 350) +
    `<path d="M200 ${y}v406M850 ${y + 200}v206" stroke-width="2"/>`;
  const [page] = (await preparePage(await drawn(system(300) + system(800)), 0)).pages;
  expect(page.systems.map(({ barlines }) => barlines.map((x) => Number(x.toFixed(2))))).toEqual([[0.5], [0.5]]);
});

test('does not take a frame for the line that joins staves', async () => {
  const system = (y) => `${staff(y)}${staff(y + 150)}<path d="M850 ${y}v206M1500 ${y}v206" stroke-width="2"/>`;
  const frame = '<path d="M185 150V2200" stroke-width="4"/>';
  expect(counts(await preparePage(await drawn(frame + system(300) + system(700) + system(1100)), 0))).toEqual([3]);
});

test('does not split a wide page whose staves run across it', async () => {
  expect(
    counts(await preparePage(await drawn(staff(300, 2100) + staff(700, 2100), { width: 2350, height: 1700 }), 0)),
  ).toEqual([2]);
});

test.each([
  ['white', 'black'],
  ['#346680', 'black'],
  ['black', 'white'],
])('shows a title page of %s whole, with its %s words', async (paper, colour) => {
  const [page] = (await preparePage(await drawn(writing(500, 900, 50, colour), { paper }), 0)).pages;
  const { data } = await inkOf(page.bytes);
  expect(page.systems).toEqual([]);
  expect([data.filter((ink) => ink > 200).length > 500, data.filter((ink) => ink < 50).length > 500]).toEqual([
    true,
    true,
  ]);
});
