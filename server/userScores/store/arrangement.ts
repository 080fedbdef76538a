/** Puts a picture score's stored pages in the user's order, and tells which have yet to be prepared. */
import type { PageChoice } from '../../../src/lib/score/pictureSchema';
import type { Rotation } from '../../scores/pictures/pictures';
import { sourcePagesOf, type Failure, type StoredPage, type StoredSide, type UserScoreRecord } from './record';

/** Work on a file stops after this many pages that have each ended a worker. */
const MAX_FATAL_PAGES = 3;
const FATAL_CODES = ['too_complex', 'engraving_too_slow'];

export type ShownPage = PageChoice & { side: StoredSide };

export interface DuePage {
  sourcePage: number;
  rotate: Rotation;
  /** From the untouched page. Left out, it is to be found. */
  rotation?: Rotation;
}

export interface Arrangement {
  /** Ends before the first page that is not prepared. */
  shown: ShownPage[];
  /** The most urgent first. */
  due: DuePage[];
  failure?: Failure;
}

/** A half keeps its number when the sheet is turned upside down, as marks and bookmarks are held by it. */
function sidesOf({ sourcePage, half }: PageChoice, page: StoredPage, upright: StoredPage): ShownPage[] {
  const choice = { sourcePage, ...(page.rotate && { rotate: page.rotate }) };
  if (page.sides.length < 2) return page.sides.map((side) => ({ ...choice, half, side }));
  const halves = page.rotate === 180 && upright.sides.length === 2 ? ([2, 1] as const) : ([1, 2] as const);
  return page.sides
    .map((side, at) => ({ ...choice, half: halves[at], side }))
    .filter((shown) => !half || shown.half === half);
}

export function arrange(record: UserScoreRecord, pages: StoredPage[]): Arrangement {
  const keyOf = (sourcePage: number, rotate = 0) => `${sourcePage} ${rotate}`;
  const stored = new Map(pages.map((page) => [keyOf(page.sourcePage, page.rotate), page]));
  const all: PageChoice[] = sourcePagesOf(record).map((_, at) => ({ sourcePage: at + 1 }));
  const shown: ShownPage[] = [];
  const turns = new Map<string, DuePage>();
  const unprepared = new Set<number>();
  let failure: Failure | undefined;

  for (const choice of record.order ?? all) {
    const { sourcePage, rotate = 0 } = choice;
    const upright = stored.get(keyOf(sourcePage));
    if (!upright) {
      unprepared.add(sourcePage);
      continue;
    }
    const turned = stored.get(keyOf(sourcePage, rotate));
    if (!turned && !upright.failure) {
      const rotation = ((upright.rotation + rotate) % 360) as Rotation;
      turns.set(keyOf(sourcePage, rotate), { sourcePage, rotate, rotation });
    }
    failure ??= upright.failure;
    // Until a turned page is ready, it shows as it was.
    if (unprepared.size === 0) shown.push(...sidesOf(choice, turned?.sides.length ? turned : upright, upright));
  }

  // Dropped pages are prepared too, so that the user can see them and take them back.
  for (const { sourcePage } of all) if (!stored.has(keyOf(sourcePage))) unprepared.add(sourcePage);
  const due = [...turns.values(), ...[...unprepared].map((sourcePage) => ({ sourcePage, rotate: 0 as const }))];
  const fatal = pages.filter((page) => FATAL_CODES.includes(page.failure?.code ?? ''));
  const givesUp = fatal.length >= MAX_FATAL_PAGES && due.length > 0;
  return givesUp ? { shown, due: [], failure: failure ?? fatal[0]?.failure } : { shown, due, failure };
}
