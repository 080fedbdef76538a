/** The lines of a score made of pictures, and the anchors that find them again after its pages were edited. */
import type { PictureDocument, PicturePage } from '../score/pictureSchema';
import type { Box } from '../score/schema';
import { inverse, project } from './matrix';
import type { Anchor } from './records';

/** A system, or a whole page whose systems could not be made out. */
export interface Line {
  index: number;
  /** Counts the pages as they are read, from 1. */
  page: number;
  picture: PicturePage;
  box: Box;
  /** The same ink from top to bottom, with text apart from the music, and without large blanks. */
  parts: Box[];
  barlines: readonly number[];
}

/** A page that is trimmed afresh may no longer quite hold a point near its edge. In fractions of the page. */
const EDGE_TOLERANCE = 0.1;

export function linesOf({ pages, systems }: Pick<PictureDocument, 'pages' | 'systems'>): Line[] {
  return systems
    .flatMap(({ page, box, parts = [box], barlines = [] }) => {
      const picture = pages[page - 1];
      return picture ? { page, picture, box, parts, barlines } : [];
    })
    .map((line, index) => ({ ...line, index }));
}

const centreOf = ({ x, y, w, h }: Box) => ({ x: x + w / 2, y: y + h / 2 });

export function anchorOf({ picture, box }: Line): Anchor {
  return { sourcePage: picture.sourcePage, ...project(picture.toSource, centreOf(box)) };
}

/** The line nearest to an anchor. Undefined while its page, or its half of a sheet, is dropped or not yet there. */
export function lineAt(lines: readonly Line[], anchor: Anchor): Line | undefined {
  let nearest: { line: Line; distance: number } | undefined;
  for (const line of lines) {
    if (line.picture.sourcePage !== anchor.sourcePage) continue;
    const { x, y } = project(inverse(line.picture.toSource), anchor);
    const isOnPage = Math.max(Math.abs(x - 0.5), Math.abs(y - 0.5)) <= 0.5 + EDGE_TOLERANCE;
    const distance = Math.abs(y - centreOf(line.box).y);
    if ((isOnPage || !line.picture.half) && (!nearest || distance < nearest.distance)) nearest = { line, distance };
  }
  return nearest?.line;
}

export const firstLineOn = (lines: readonly Line[], page: number) => lines.find((line) => line.page === page);

/** Which of its page's lines this is, from 1. Undefined for a page that is one line. */
export function numberOnPage(lines: readonly Line[], line: Line): number | undefined {
  const onPage = lines.filter(({ page }) => page === line.page);
  return onPage.length > 1 ? onPage.indexOf(line) + 1 : undefined;
}

/** The first line of the next or the previous page that comes from another page of the file. */
export function lineOnOtherSource(lines: readonly Line[], from: Line, by: 1 | -1): Line | undefined {
  let index = from.index;
  while (lines[index]?.picture.sourcePage === from.picture.sourcePage) index += by;
  return firstLineOn(lines, lines[index]?.page ?? 0);
}
