/** From the picture of a sheet to its pages: upright, straight, even and trimmed, with their systems. */
import { inverse, type Matrix } from '../../../src/lib/pictures/matrix';
import { partsOf, systemBands } from './boxes';
import { findCrossings, moveCrossings, type Crossing } from './crossings';
import { asArtwork, evenOut } from './evenOut';
import { crop, type Box, type Plane, type Size } from './image';
import { inkBounds, mapInk, type Band } from './inkMap';
import { chain, framed, scaling, translation, turning, warp } from './projection';
import { splitSheet, type Leaf } from './split';
import { sum } from './statistics';
import { findStaves, spaceOf, type Staff } from './staves';
import { straightening } from './straighten';
import { findSystems } from './systems';
import { uprightness } from './upright';

/** Degrees clockwise. */
export type Rotation = 0 | 90 | 180 | 270;

/** In fractions of the page. */
export interface PictureSystem {
  /** As wide as the page. A page's boxes together hold all its ink, and two may overlap a little. */
  box: Box;
  /** The same ink from top to bottom, with a heading or a paragraph apart from the music. Often just `box`. */
  parts: Box[];
  /** The x of the barlines inside it that are certain. */
  barlines: number[];
  /** Between two staff lines, as a fraction of the page's height. */
  space: number;
}

export interface PageLayout {
  /** From top to bottom. Empty where no music was found for sure: the page is then shown whole. */
  systems: PictureSystem[];
  /** A 3 × 3 projective matrix, row by row, from fractions of the page to fractions of the original. */
  toOriginal: Matrix;
}

export type InkPage = PageLayout & { ink: Plane };

interface StraightPage extends Leaf {
  /** From pixels of the original. */
  matrix: Matrix;
  staves: Staff[];
}

/** Systems are given only if their staves explain this share of what looked like a staff. */
const SURE = 0.8;
/** A page is taken to be the right way up unless its staves say otherwise by this much, on average. */
const UPSIDE_DOWN = -0.15;

const turnOf = (rotation: number) => turning((rotation * Math.PI) / 180).map(Math.round) as Matrix;

function placed(ink: Plane, crossings: Crossing[], matrix: Matrix): StraightPage {
  const moved = moveCrossings(crossings, matrix);
  return { ink, crossings: moved, matrix, staves: findStaves(ink, moved) };
}

function straighten({ ink, crossings }: Leaf, turn: Matrix): StraightPage {
  const { matrix, size } = framed(straightening(ink, crossings, turn), ink);
  return placed(warp(ink, matrix, size), crossings, matrix);
}

function turnOver({ ink, crossings, matrix }: StraightPage): StraightPage {
  const over = framed(turnOf(180), ink).matrix;
  return { ...placed({ ...ink, data: ink.data.toReversed() }, crossings, over), matrix: chain(matrix, over) };
}

function trim({ ink, crossings, matrix, staves }: StraightPage, original: Size): InkPage & { isBlank: boolean } {
  const toOriginal = chain(inverse(matrix), scaling(1 / original.width, 1 / original.height));
  const map = mapInk(ink, toOriginal, staves);
  const page = inkBounds(map, ink) ?? { x: 0, y: 0, width: ink.width, height: ink.height };
  const explained = crossings.filter(({ y }) => staves.some(({ top, bottom }) => y > top && y < bottom));
  const systems = explained.length >= SURE * crossings.length ? findSystems(ink, staves) : [];
  const boxOf = ({ top, bottom }: Band) => ({
    x: 0,
    y: (top - page.y) / page.height,
    width: 1,
    height: (bottom - top) / page.height,
  });
  const bands = systemBands(map, systems, page);
  return {
    ink: crop(ink, page),
    isBlank: map.shapes.length === 0,
    systems: systems.map((system, index) => ({
      box: boxOf(bands[index] as Band),
      parts: partsOf(map, system, bands[index] as Band).map(boxOf),
      barlines: system.barlines.map((x) => (x - page.x) / page.width),
      space: spaceOf(system.staves) / page.height,
    })),
    toOriginal: chain(scaling(page.width, page.height), translation(page.x, page.y), toOriginal),
  };
}

/** The blank half of a sheet is left out. */
function trimAll(pages: StraightPage[], original: Size): InkPage[] {
  const trimmed = pages.map((page) => trim(page, original));
  return trimmed.length > 1 ? trimmed.filter(({ isBlank }) => !isBlank) : trimmed;
}

export function cleanSheet(grey: Plane, forced?: Rotation): { rotation: Rotation; pages: InkPage[] } {
  const ink = evenOut(grey);
  const [level, sideways] = [findCrossings(ink, false), findCrossings(ink, true)];
  const isSideways = sideways.length > level.length;
  const rotation = forced ?? (isSideways ? 90 : 0);
  const crossings = isSideways ? sideways : level;
  // Turned so that its staves run down the screen, a page has no lines to show.
  const isReadable = isSideways === (rotation % 180 === 90);
  const turn = turnOf(rotation);
  const pages = splitSheet({ ink, crossings: isReadable ? crossings : [] }, turn).map((leaf) => straighten(leaf, turn));

  const votes = pages.flatMap((page) => page.staves.map((staff) => uprightness(page.ink, staff)));
  if (votes.length === 0) {
    const whole = straighten({ ink: asArtwork(grey) ?? ink, crossings: [] }, turnOf(forced ?? 0));
    return { rotation: forced ?? 0, pages: trimAll([whole], grey) };
  }
  if (forced === undefined && sum(votes) / votes.length < (isSideways ? 0 : UPSIDE_DOWN)) {
    return { rotation: (rotation + 180) as Rotation, pages: trimAll(pages.map(turnOver).reverse(), grey) };
  }
  return { rotation, pages: trimAll(pages, grey) };
}
