/** Plans the turns while music plays: what comes next replaces what has been played, and nothing being read moves. */
import { columnAt, endOf, fillScreen, HAIR, screenWith, type Slot } from './screens';
import type { Tile } from './tiles';
import type { Viewport } from './viewport';

export interface View {
  /** In the track's order. */
  slots: Slot[];
  /** The screen that a turn is bringing in. Part of it shows already. */
  incoming?: Slot[];
}

/** The tiles about to be read, in order, from the one being read. The first `due` of them cover this measure and the next. */
export interface Ahead {
  tiles: Tile[];
  due: number;
}

/** The rest of a broken measure is shown early only if it need not shrink further than this. */
const LEAST_EARLY_SCALE = 0.75;

export const slotOf = (slots: readonly Slot[] | undefined, tile: Tile) => slots?.find((slot) => slot.tile === tile);

const slotsOf = ({ slots }: View, tiles: Tile[]) => tiles.flatMap((tile) => slotOf(slots, tile) ?? []);
const inOrder = (slots: Slot[]) => [...new Set(slots)].sort((a, b) => a.start - b.start);

/** Whether showing `slot` would cover one of `others`, or show its music twice. */
function clashes(slot: Slot, others: readonly Slot[]): boolean {
  const covers = (other: Slot) => slot.start < endOf(other) - HAIR && other.start < endOf(slot) - HAIR;
  return others.some((other) => other !== slot && (other.tile === slot.tile || covers(other)));
}

/** Shows `slot`, with its neighbours in `incoming` as far as the column's ends or the music that is `needed`. */
function reveal(viewport: Viewport, view: View, incoming: Slot[], slot: Slot, needed: Slot[]): View {
  const isFree = (other?: Slot) =>
    !!other && columnAt(viewport, other.start) === columnAt(viewport, slot.start) && !clashes(other, needed);
  let first = incoming.indexOf(slot);
  let last = first;
  while (isFree(incoming[first - 1])) first--;
  while (isFree(incoming[last + 1])) last++;
  const shown = incoming.slice(first, last + 1);
  return { slots: inOrder([...shown, ...view.slots.filter((old) => !clashes(old, shown))]), incoming };
}

/** Once reading has reached the incoming screen, the rest of it takes the old one's place. */
function finishTurn(view: View, tiles: Tile[]): View {
  const { slots, incoming } = view;
  const needed = slotsOf(view, tiles);
  if (!incoming?.[0] || !needed[0] || !incoming.includes(needed[0])) return view;
  const { start } = incoming[0];
  const shown = [...needed, ...incoming.filter((slot) => !clashes(slot, needed))];
  const above = slots.filter((old) => old.start < start && !clashes(old, shown));
  return { slots: inOrder([...shown, ...above]) };
}

/** The free stretches of the track, in the order that the eye meets them after `previous`. */
function gapsAround(viewport: Viewport, kept: Slot[], previous: Slot) {
  const columnEnds = Array.from({ length: viewport.columns }, (_, column) => (column + 1) * viewport.room);
  const walls = [...kept, ...columnEnds.map((start) => ({ start, length: 0 }))];
  walls.sort((a, b) => a.start - b.start || a.length - b.length);
  const gaps = walls.map((wall, index) => {
    const before = walls[index - 1];
    const start = before ? before.start + before.length : 0;
    return { start, length: wall.start - start };
  });
  return [
    ...gaps.filter(({ start }) => start > previous.start),
    ...gaps.filter(({ start }) => start <= previous.start),
  ];
}

/** A screen that has `tile` clear of `kept`, whose last slot is read just before it. */
function screenFor(viewport: Viewport, view: View, tile: Tile, kept: Slot[], leastScale: number): Slot[] | undefined {
  const previous = kept.at(-1) as Slot;
  const written = screenWith(viewport, tile);
  // Music that reads straight on must not turn up in the middle of a fresh screen.
  const isEasyToFind =
    written[0]?.tile === tile || written.includes(previous) || previous.tile.index + 1 !== tile.index;
  const ready = [view.incoming, isEasyToFind ? written : undefined].find((screen) => {
    const slot = slotOf(screen, tile);
    return slot && !clashes(slot, kept);
  });
  if (ready) return ready;

  const gaps = gapsAround(viewport, kept, previous);
  const gap =
    gaps.find(({ length }) => length >= tile.length - HAIR) ??
    gaps.reduce((widest, other) => (other.length > widest.length ? other : widest));
  if (gap.length < tile.length * leastScale - HAIR) return undefined;
  const filled = fillScreen(viewport, tile.index, gap.start);
  if (filled[0] && endOf(filled[0]) <= gap.start + gap.length + HAIR) return filled;
  const first = { tile, start: gap.start, length: Math.min(gap.length, tile.length) };
  return [first, ...fillScreen(viewport, tile.index + 1, endOf(first))];
}

/** `view` must show the first tile of `ahead`. It is returned as it is if nothing need change. */
export function lookAhead(viewport: Viewport, view: View, { tiles, due }: Ahead): View {
  let next = finishTurn(view, tiles);
  for (const [index, tile] of tiles.entries()) {
    if (slotOf(next.slots, tile)) continue;
    const leastScale = index >= due ? 1 : index > 1 ? LEAST_EARLY_SCALE : 0;
    const incoming = screenFor(viewport, next, tile, slotsOf(next, tiles.slice(0, index)), leastScale);
    const slot = slotOf(incoming, tile);
    if (!incoming || !slot) break;
    next = reveal(viewport, next, incoming, slot, slotsOf(next, tiles));
  }
  return next;
}
