/** Our own printed pages as a scanner or a phone would give them back, and how much of them is found again. */
import sharp from 'sharp';
import { inverse, project, type Matrix } from '../../src/lib/pictures/matrix';
import { seeded } from '../../src/lib/random';
import { compileScore } from '../../server/scores/compile';
import { blankPlane, valueAt, type Box, type Plane, type Point } from '../../server/scores/pictures/image';
import type { PreparedPage, Rotation } from '../../server/scores/pictures/pictures';
import { chain, framed, scaling, translation, turning, warp } from '../../server/scores/pictures/projection';
import { drawSheets } from '../../server/scores/print';

export interface PrintedPage {
  ink: Plane;
  /** As the engraver placed them, in fractions of the page's height. */
  systems: { y: number; h: number }[];
}

export interface SoiledPage extends PrintedPage {
  jpeg: Uint8Array;
  /** Faint pencil and small print, added anywhere on the page. */
  pencil: Plane;
  /** From pixels of the printed page to fractions of the JPEG. */
  toJpeg: Matrix;
  /** The turn that sets it upright again. */
  rotation: Rotation;
}

export async function inkOf(picture: Uint8Array): Promise<Plane> {
  const { data, info } = await sharp(picture).extractChannel('alpha').raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

export async function printPages(bytes: Uint8Array): Promise<PrintedPage[]> {
  const { whole } = await compileScore({ bytes, trackIds: { right: 'r', left: 'l' } });
  const places = whole.page.content.measures.flatMap((measure) => [measure, ...(measure.continuations ?? [])]);
  const sheets = await drawSheets(whole.page.sheets, {
    title: 'A Printed Page',
    composer: 'Anonymous',
    licence: 'CC0',
  });
  return Promise.all(
    sheets.map(async (sheet, index) => {
      const boxes = places.filter(({ page }) => page === index + 1).map(({ box }) => box);
      return { ink: await inkOf(sheet), systems: [...new Map(boxes.map((box) => [box.y, box])).values()] };
    }),
  );
}

type Between = (from: number, to: number) => number;

/** Scribbles that are 16 to 35% darker than the paper, and a row of strokes as small as a footnote's letters. */
function drawPencil({ width, height }: Plane, between: Between): Promise<Plane> {
  const scribbles = Array.from({ length: 8 }, () => {
    const curve = Array.from({ length: 12 }, () => between(-35, 35)).join(' ');
    const start = `${between(0.06, 0.94) * width} ${between(0.05, 0.95) * height}`;
    return `<path d="M${start}c${curve}" stroke-width="3" opacity="${between(0.16, 0.35)}"/>`;
  });
  const footnote = `<path d="M${between(0.1, 0.6) * width} ${0.97 * height}${'l4 -9 4 9m4 0'.repeat(12)}" stroke-width="2"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" fill="none" stroke="#000">`;
  return inkOf(Buffer.from(`${svg}${scribbles.join('')}${footnote}</svg>`));
}

/** The light at each point of the picture, in fractions: a slope, a round stain, and a shadow with an edge. */
function lighting(between: Between): (x: number, y: number) => number {
  const [across, down, stainX, stainY] = [between(-0.2, 0.2), between(-0.2, 0.2), between(0, 1), between(0, 1)];
  const [edge, slant, shadow] = [between(0.2, 1.4), between(-0.6, 0.6), between(0.1, 0.4)];
  // Jest makes each look-up of a global slow.
  const { min, max } = Math;
  return (x, y) =>
    (0.8 + across * (x - 0.5) + down * (y - 0.5)) *
    (1 - 0.15 * max(0, 1 - ((x - stainX) ** 2 + (y - stainY) ** 2) / 0.01)) *
    (1 - shadow * min(1, max(0, (x + slant * y - edge) * 50)));
}

/** Every second seed is a photo, in perspective on a dark desk. Every third is turned on its side or head. */
export async function soil(page: PrintedPage, seed: number): Promise<SoiledPage> {
  const random = seeded(seed * 7919);
  const between: Between = (from, to) => from + (to - from) * random();
  const { ink } = page;
  const pencil = await drawPencil(ink, between);
  const isPhoto = seed % 2 === 1;
  const turn = seed % 3 === 0 ? 90 * Math.ceil(between(0, 3)) : 0;
  const keystone = () => (isPhoto ? between(-0.12, 0.12) / ink.height : 0);
  const zoom = between(0.8, 1.1);
  const { matrix, size } = framed(
    chain(
      translation(-ink.width / 2, -ink.height / 2),
      [1, 0, 0, 0, 1, 0, keystone(), keystone(), 1],
      turning(((turn + between(-1, 1) * (isPhoto ? 8 : 3)) * Math.PI) / 180),
      scaling(zoom, zoom),
    ),
    ink,
  );

  const [paper, strength] = [blankPlane(ink.width, ink.height), between(0.7, 0.95)];
  for (let at = 0; at < ink.data.length; at++) {
    paper.data[at] = (255 - strength * (ink.data[at] as number)) * (1 - (pencil.data[at] as number) / 255);
  }
  for (let speck = 0; speck < 150; speck++) {
    const at = Math.floor(random() * paper.data.length);
    paper.data.fill(60, at, at + 2).fill(60, at + ink.width, at + ink.width + 2);
  }
  const { data } = warp(paper, matrix, size);
  const inside = warp({ ...paper, data: paper.data.fill(255) }, matrix, size).data;
  const [light, grain, yellow, around] = [lighting(between), between(2, 10), between(0.7, 1), isPhoto ? 50 : 250];
  const pixels = new Uint8ClampedArray(3 * data.length);
  for (let at = 0; at < data.length; at++) {
    const lit =
      ((data[at] as number) + around * (1 - (inside[at] as number) / 255)) *
      light((at % size.width) / size.width, at / data.length);
    const value = lit + grain * (random() + random() - 1);
    pixels[3 * at] = value;
    pixels[3 * at + 1] = value * 0.96;
    pixels[3 * at + 2] = value * yellow;
  }
  const image = sharp(pixels, { raw: { ...size, channels: 3 } }).blur(between(0.4, 0.8));
  return {
    ...page,
    pencil,
    jpeg: await image.jpeg({ quality: Math.round(between(60, 90)) }).toBuffer(),
    toJpeg: chain(matrix, scaling(1 / size.width, 1 / size.height)),
    rotation: ((360 - turn) % 360) as Rotation,
  };
}

/** Every seventh pixel that has at least this much ink. */
function samples({ data, width }: Plane, least: number): Point[] {
  const points: Point[] = [];
  for (let at = 0; at < data.length; at += 7) {
    if ((data[at] as number) >= least) points.push({ x: (at % width) + 0.5, y: ((at / width) | 0) + 0.5 });
  }
  return points;
}

/** 255 where nothing was printed or pencilled within a few pixels. */
async function clearPaper({ ink, pencil }: SoiledPage): Promise<Plane> {
  const marked = ink.data.map((value, at) => (value || pencil.data[at] ? 255 : 0));
  const raw = { width: ink.width, height: ink.height, channels: 1 as const };
  return { ...ink, data: await sharp(marked, { raw }).blur(4).negate().extractChannel(0).raw().toBuffer() };
}

const holds = ({ x, y, width, height }: Box, point: Point) =>
  point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height;

/** Follows the printed page's ink through `toOriginal` onto the cleaned page. Shares are from 0 to 1. */
export async function compare(soiled: SoiledPage, { pages, rotation }: PreparedPage) {
  const page = pages[0] as PreparedPage['pages'][number];
  const cleaned = await inkOf(page.bytes);
  const toCleaned = chain(soiled.toJpeg, inverse(page.toOriginal as Matrix));
  const place = (point: Point) => project(toCleaned, point);
  const whole = { x: 0, y: 0, width: 1, height: 1 };
  const systems = page.systems.length > 0 ? page.systems : [{ box: whole, parts: [whole] }];
  const isBoxed = (at: Point) =>
    systems.some(({ box, parts }) => holds(box, at) && parts.some((part) => holds(part, at)));
  const isDrawn = ({ x, y }: Point) =>
    [-1, 0, 1].some((dx) => [-1, 0, 1].some((dy) => valueAt(cleaned, x * page.width + dx, y * page.height + dy) > 0));
  const share = (points: Point[], passes: (at: Point) => boolean) =>
    points.map(place).filter(passes).length / points.length;

  const [print, pencil] = [samples(soiled.ink, 128), samples(soiled.pencil, 38)];
  const paper = samples(await clearPaper(soiled), 255);
  // A system is right if its box holds all its ink, and nothing of another's notes and staves.
  const isRight = ({ y, h }: PrintedPage['systems'][number], index: number) => {
    const own = print.filter((point) => point.y > y * soiled.ink.height && point.y < (y + h) * soiled.ink.height);
    const shares = page.systems.map(({ box }) => share(own, (at) => holds(box, at)));
    return shares.every((held, other) => (other === index ? held > 0.998 : held < 0.02));
  };
  const tiltOf = ({ y, h }: PrintedPage['systems'][number]) => {
    const at = (x: number) => place({ x: x * soiled.ink.width, y: (y + h / 2) * soiled.ink.height });
    const [left, right] = [at(0.1), at(0.9)];
    return Math.abs(Math.atan2((right.y - left.y) * page.height, (right.x - left.x) * page.width) * 180) / Math.PI;
  };
  const isWhole = pages.length === 1 && rotation === soiled.rotation && page.systems.length === soiled.systems.length;
  return {
    isRight: isWhole && soiled.systems.every(isRight),
    tiltDegrees: Math.max(...soiled.systems.map(tiltOf)),
    paperDrawn: share(paper, ({ x, y }) => valueAt(cleaned, x * page.width, y * page.height) > 0),
    boxed: share([...print, ...pencil], isBoxed),
    printDrawn: share(print, isDrawn),
    pencilDrawn: share(pencil, isDrawn),
  };
}
