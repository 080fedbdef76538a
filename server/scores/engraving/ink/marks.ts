/** Moves the words and dynamics that Verovio leaves off the page, on each other or on a slur, or out of line. */
import { overlapX, overlapY, union, type Extent } from '../drawing';
import { SPACE } from '../formats';
import { moveInk, type Group, type Ink } from './ink';
import { extentOfPoints, pointsOf } from './paths';

interface Figure extends Extent {
  kind: string;
  parts: Ink[];
}

const DYNAMICS = ['dynam', 'hairpin'];
const MOVABLE = [...DYNAMICS, 'dir', 'tempo', 'harm', 'reh', 'repeatMark', 'mNum', 'fing'];
/** How far past the ends of the staff text may reach. */
const OVERHANG = { left: 280, right: 100 };
/** Kept clear around a mark that is moved. */
const CLEARANCE = SPACE / 5;
/** Dynamics this near to each other are read as one line. */
const NEAR = { x: 9 * SPACE, y: 3 * SPACE };

const steps = (count: number) => Array.from({ length: 2 * count + 1 }, (_, step) => ((step - count) * SPACE) / 3);
/**
 * Where to look for a free place, nearest first. Moving sideways changes what a mark applies to, so it counts double.
 */
const MOVES = steps(9)
  .flatMap((x) => steps(21).map((y) => ({ x, y })))
  .sort((a, b) => Math.hypot(2 * a.x, a.y) - Math.hypot(2 * b.x, b.y));

/** A finger stays in line with its note, and in its place among those of a chord. */
const FINGER_MOVES = MOVES.filter(({ x, y }) => x === 0 && Math.abs(y) <= 2 * SPACE);

const ownerOf = (group: Group | undefined): Group | undefined =>
  !group || MOVABLE.includes(group.kind) ? group : ownerOf(group.parent);

const touch = (a: Extent, b: Extent, gap: number) => overlapX(a, b) > -gap && overlapY(a, b) > -gap;

function move(figure: Figure, x: number, y: number, scale = 1): void {
  for (const ink of figure.parts) moveInk(ink, x, y, scale);
  Object.assign(figure, union(figure.parts));
}

/** Slides text back between the margins, and shrinks what is wider than they are apart. */
function keepOnPage(figure: Figure, width: number): void {
  const { left, right, bottom } = figure;
  const [start, end] = [-OVERHANG.left, width + OVERHANG.right];
  if (left >= start && right <= end) return;
  const scale = Math.min(1, (end - start) / (right - left));
  const newLeft = Math.max(start, Math.min(left, end - (right - left) * scale));
  move(figure, newLeft - left * scale, bottom * (1 - scale), scale);
}

/**
 * What marks must keep off. They may cross upright lines. A slur is taken in short stretches, as there is room under
 * its arch.
 */
function obstaclesOf(ink: Ink): Extent[] {
  if (['barLine', 'arpeg'].includes(ink.group.kind)) return [];
  if (ink.group.kind !== 'slur' || ink.mark.kind !== 'shape') return [ink];
  return pointsOf(ink.mark.path).map((point, at, all) => extentOfPoints([point, all[at - 1] ?? point]));
}

export function placeMarks(ink: Ink[], width: number): void {
  const owned = Map.groupBy(ink, ({ group }) => ownerOf(group));
  const figures = [...owned].flatMap(([owner, parts]) => (owner ? { kind: owner.kind, parts, ...union(parts) } : []));
  const obstacles = [...(owned.get(undefined) ?? []).flatMap(obstaclesOf), ...figures];
  const slurs = ink.filter(({ group }) => group.kind === 'slur').flatMap(obstaclesOf);
  const staffLines = ink.filter(({ group }) => group.kind === 'staff');

  /** A mark never moves across a staff. */
  const canMove = (figure: Figure, x: number, y: number) => {
    const there = { left: figure.left + x, right: figure.right + x, top: figure.top + y, bottom: figure.bottom + y };
    if (there.left < -OVERHANG.left || there.right > width + OVERHANG.right) return false;
    const way = union([figure, there]);
    const isBlocked = obstacles.some((other) => other !== figure && touch(there, other, CLEARANCE));
    return !isBlocked && !staffLines.some((line) => touch(way, line, 0));
  };

  for (const figure of figures) keepOnPage(figure, width);
  // Dynamics are placed before words, as their position matters more.
  const byRank = figures.toSorted((a, b) => Number(DYNAMICS.includes(a.kind)) - Number(DYNAMICS.includes(b.kind)));
  for (const figure of byRank) {
    const isCovered = figures.some((other) => other !== figure && touch(figure, other, -CLEARANCE));
    if (!isCovered && !slurs.some((stretch) => touch(figure, stretch, 0))) continue;
    const free = (figure.kind === 'fing' ? FINGER_MOVES : MOVES).find(({ x, y }) => canMove(figure, x, y));
    if (free) move(figure, free.x, free.y);
  }

  // Verovio sets each dynamic close to its own notes. Neighbouring ones are aligned on the lowest of them, where there
  // is room.
  const dynamics = figures.filter(({ kind }) => DYNAMICS.includes(kind));
  const middle = ({ top, bottom }: Extent) => (top + bottom) / 2;
  for (const figure of dynamics.sort((a, b) => middle(b) - middle(a))) {
    const drops = dynamics
      .filter((other) => overlapX(figure, other) > -NEAR.x)
      .map((other) => middle(other) - middle(figure));
    const drop = drops.sort((a, b) => b - a).find((y) => y > SPACE / 3 && y < NEAR.y && canMove(figure, 0, y));
    if (drop) move(figure, 0, Math.round(drop));
  }
}
