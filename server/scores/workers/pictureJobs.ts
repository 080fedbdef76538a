/** The work on a user's PDF or photos. Runs in a worker, which reads large files itself and is not sent them. */
import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { Refusal } from '../../refusal';
import { preparePage, type CleanPage, type PreparedPage, type Rotation } from '../pictures/pictures';

const THUMBNAIL_PIXELS = 360;

export interface PageTask {
  path: string;
  /** From 0, within that file. */
  page: number;
  rotation?: Rotation;
}

export interface PageWithThumbnails extends PreparedPage {
  pages: (CleanPage & { thumbnail: Uint8Array })[];
}

const onWhite = (bytes: Uint8Array) => sharp(bytes).flatten({ background: 'white' });

async function withThumbnail<Page extends { bytes: Uint8Array }>(page: Page) {
  const small = onWhite(page.bytes).resize(THUMBNAIL_PIXELS, THUMBNAIL_PIXELS * 2, { fit: 'inside' });
  return { ...page, thumbnail: await small.webp({ effort: 0 }).toBuffer() };
}

/**
 * Does the first task, and the next ones until `forMs` have passed, so that other users' jobs get their turn. Only a
 * refusal of the first is thrown. A later one ends the batch, and so comes first in the next.
 */
export async function preparePages({ tasks, forMs }: { tasks: PageTask[]; forMs: number }) {
  const until = performance.now() + forMs;
  const done: PageWithThumbnails[] = [];
  let file: { path: string; bytes: Buffer } | undefined;
  for (const { path, page, rotation } of tasks) {
    if (file?.path !== path) file = { path, bytes: await readFile(path) };
    try {
      const prepared = await preparePage(file.bytes, page, rotation);
      done.push({ ...prepared, pages: await Promise.all(prepared.pages.map(withThumbnail)) });
    } catch (error) {
      if (done.length === 0 || !(error instanceof Refusal)) throw error;
      break;
    }
    if (performance.now() >= until) break;
  }
  return done;
}

export const turnPicture = async ({ bytes, rotate }: { bytes: Uint8Array; rotate: Rotation }) =>
  withThumbnail({ bytes: await sharp(bytes).rotate(rotate).png().toBuffer() });

/** A grey PNG with no transparency, which a PDF can hold as it is. */
export const pageForPrint = (bytes: Uint8Array): Promise<Uint8Array> =>
  onWhite(bytes).toColourspace('b-w').png({ compressionLevel: 3 }).toBuffer();
