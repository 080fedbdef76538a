/** Gives a quarter turn to each page of a sheet of two. Turning the whole sheet would join them again. */
import type { Matrix } from '../../../src/lib/pictures/matrix';
import { chain } from '../../scores/pictures/projection';
import { readStored } from '../../storage/mediaStore';
import type { DuePage } from '../store/arrangement';
import { newFileName, type Files } from '../store/files';
import type { StoredPage, StoredSide } from '../store/record';
import { blameFile, type Tools } from './tools';

/** From fractions of the turned picture to those of the upright one, row by row. */
const TURNED_BACK: Record<90 | 270, Matrix> = { 90: [0, 1, 0, -1, 0, 1, 0, 0, 1], 270: [0, -1, 1, 1, 0, 0, 0, 0, 1] };

/** The upright sheet, if this page is due a quarter turn and has two halves. */
export const splitSheetOf = ({ sourcePage, rotate }: DuePage, stored: StoredPage[]) =>
  rotate in TURNED_BACK
    ? stored.find((page) => page.sourcePage === sourcePage && page.rotate === 0 && page.sides.length === 2)
    : undefined;

/** Staves that were found upright now stand on end, so the turned pages are shown whole. */
export async function turnHalves({ media, workers }: Tools, userId: string, sheet: StoredPage, due: DuePage) {
  const rotate = due.rotate as keyof typeof TURNED_BACK;
  const files: Files = new Map();
  const sides: StoredSide[] = [];
  for (const side of sheet.sides) {
    const input = { bytes: await readStored(media, side.file), rotate };
    const turned = await workers.run('turnPicture', input, userId).catch(blameFile);
    const [file, thumbnail] = [newFileName('png'), newFileName('webp')];
    files.set(file, turned.bytes).set(thumbnail, turned.thumbnail);
    const toOriginal = chain(TURNED_BACK[rotate], side.toOriginal);
    sides.push({ file, thumbnail, width: side.height, height: side.width, systems: [], toOriginal });
  }
  return { pages: [{ rotation: sheet.rotation, ...due, sides }], files };
}
