/** From a PDF or a photo to pages that are ready to read. Keeps its thread busy, so call it in a worker. */
import sharp from 'sharp';
import { cleanSheet, type InkPage, type PageLayout, type Rotation } from './clean';
import { INK_STEP, toGrey } from './evenOut';
import { fileKind, type FileKind } from './fileKind';
import type { Size } from './image';
import { openPdf, openPhoto, type ColourImage, type Source } from './source';

export type { Rotation };

export interface Picture extends Size {
  bytes: Uint8Array;
}

/** A PNG, black ink on a transparent ground, as engraved pages are. */
export type CleanPage = Picture & PageLayout;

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
  if (kind === 'musicxml') return { kind, pageCount: 0 };
  return withSource(file, ({ check, pageCount }) => {
    check();
    return { kind, pageCount };
  });
}

async function encodeOriginal({ data, ...raw }: ColourImage): Promise<Picture> {
  const bytes = await sharp(data, { raw }).removeAlpha().jpeg({ quality: 70 }).toBuffer();
  return { width: raw.width, height: raw.height, bytes };
}

/** PNG, as a lossless WebP of the same size takes eight times as long. */
async function encodePage({ ink: { data, width, height }, systems, toOriginal }: InkPage): Promise<CleanPage> {
  const levels = Uint8Array.from({ length: 256 }, (_, value) => Math.round(value / INK_STEP) * INK_STEP);
  const pixels = new Uint8Array(2 * data.length);
  for (let index = 0; index < data.length; index++) pixels[2 * index + 1] = levels[data[index] as number] as number;
  const image = sharp(pixels, { raw: { width, height, channels: 2 } });
  return {
    systems,
    toOriginal,
    width,
    height,
    bytes: await image.toColourspace('b-w').png({ compressionLevel: 4 }).toBuffer(),
  };
}

/** `page` counts from 0. A `rotation` replaces the one that would be found. Throws a `Refusal` for a bad page. */
export async function preparePage(file: Uint8Array, page: number, rotation?: Rotation): Promise<PreparedPage> {
  const image = await withSource(file, (source) => source.draw(page));
  const sheet = cleanSheet(toGrey(image), rotation);
  const [original, ...pages] = await Promise.all([encodeOriginal(image), ...sheet.pages.map(encodePage)]);
  return { original, rotation: sheet.rotation, pages };
}
