/** From a PDF or a photo to pages that are ready to read. Keeps its thread busy, so call it in a worker. */
import sharp from 'sharp';
import { fileKind, type FileKind } from './fileKind';
import type { Box, Size } from './image';
import { openPdf, openPhoto, type Source } from './source';

/** Degrees clockwise. */
export type Rotation = 0 | 90 | 180 | 270;

export interface Picture extends Size {
  bytes: Uint8Array;
}

/** A WebP, black ink on a transparent ground, as engraved pages are. */
export interface CleanPage extends Picture {
  /**
   * In fractions of this picture, top to bottom. Each is as wide as the page, and together they hold all its ink.
   * `barlines` are the x of those inside the system that are certain.
   * Empty where no music was found for sure: the page is then shown whole.
   */
  systems: { box: Box; barlines: number[] }[];
  /** A 3 × 3 projective matrix, row by row, from fractions of this picture to fractions of the original. */
  toOriginal: number[];
}

export interface PreparedPage {
  /** A JPEG of the page as any viewer shows it. A forced rotation does not change it. */
  original: Picture;
  /** How far the original was turned. */
  rotation: Rotation;
  /** One, or two for a sheet of two pages. */
  pages: CleanPage[];
}

async function withSource<T>(file: Uint8Array, use: (source: Source) => T | Promise<T>): Promise<T> {
  const source = await (fileKind(file) === 'pdf' ? openPdf : openPhoto)(file);
  try {
    return await use(source);
  } finally {
    source.close();
  }
}

/** Draws nothing, so it is quick. Throws a `Refusal` that names the cause. MusicXML has no pages yet. */
export async function inspectFile(file: Uint8Array): Promise<{ kind: FileKind; pageCount: number }> {
  const kind = fileKind(file);
  return { kind, pageCount: kind === 'musicxml' ? 0 : await withSource(file, ({ pageCount }) => pageCount) };
}

/** `page` counts from 0. A `rotation` replaces the one that would be found. Throws a `Refusal` for a bad page. */
export async function preparePage(file: Uint8Array, page: number, rotation: Rotation = 0): Promise<PreparedPage> {
  const { data, ...raw } = await withSource(file, (source) => source.draw(page));
  const image = sharp(data, { raw }).removeAlpha();
  const ink = await image.clone().rotate(rotation).greyscale().negate().raw().toBuffer({ resolveWithObject: true });
  const { width, height } = ink.info;
  const bytes = await sharp({ create: { width, height, channels: 3, background: 'black' } })
    .joinChannel(ink.data, { raw: { width, height, channels: 1 } })
    .webp({ lossless: true, effort: 0 })
    .toBuffer();
  const toOriginal = {
    0: [1, 0, 0, 0, 1, 0, 0, 0, 1],
    90: [0, 1, 0, -1, 0, 1, 0, 0, 1],
    180: [-1, 0, 1, 0, -1, 1, 0, 0, 1],
    270: [0, -1, 1, 1, 0, 0, 0, 0, 1],
  }[rotation];
  return {
    original: { width: raw.width, height: raw.height, bytes: await image.jpeg().toBuffer() },
    rotation,
    pages: [{ width, height, bytes, systems: [], toOriginal }],
  };
}
