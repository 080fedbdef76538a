/** Plans the turns while music plays: what comes next replaces what has been played, and nothing being read moves. */
import { columnAt, endOf, fillScreen, HAIR, screenWith, type Slot } from './screens';
import type { Passage, Stand } from './stand';

export interface View {
  /** In the track's order. */
  slots: Slot[];
  /** The screen that a turn is bringing in. Part of it shows already. */
  incoming?: Slot[];
}

/** The passages about to be read, in order, from the one being read. The first `due` reach through the next measure. */
export interface Ahead {
  passages: Passage[];
  due: number;
}

/** The rest of a broken measure is shown early only if it need not shrink further than this. */
const LEAST_EARLY_SCALE = 0.75;

export const slotOf = (slots: readonly Slot[] | undefined, passage: Passage) =>
  slots?.find((slot) => slot.passage === passage);

const slotsOf = ({ slots }: View, passages: Passage[]) => passages.flatMap((passage) => slotOf(slots, passage) ?? []);
const inOrder = (slots: Slot[]) => [...new Set(slots)].sort((a, b) => a.start - b.start);

/** Whether showing `slot` would cover one of `others`, or show its music twice. */
function clashes(slot: Slot, others: readonly Slot[]): boolean {
  const covers = (other: Slot) => slot.start < endOf(other) - HAIR && other.start < endOf(slot) - HAIR;
  return others.some((other) => other !== slot && (other.passage === slot.passage || covers(other)));
}

/** Shows `slot`, with its neighbours in `incoming` as far as the column's ends or the music that is `needed`. */
function reveal(stand: Stand, view: View, incoming: Slot[], slot: Slot, needed: Slot[]): View {
  const isFree = (other?: Slot) =>
    !!other && columnAt(stand, other.start) === columnAt(stand, slot.start) && !clashes(other, needed);
  let first = incoming.indexOf(slot);
  let last = first;
  while (isFree(incoming[first - 1])) first--;
  while (isFree(incoming[last + 1])) last++;
  const shown = incoming.slice(first, last + 1);
  return { slots: inOrder([...shown, ...view.slots.filter((old) => !clashes(old, shown))]), incoming };
}

/** Once reading has reached the incoming screen, the rest of it takes the old one's place. */
function finishTurn(view: View, passages: Passage[]): View {
  const { slots, incoming } = view;
  const needed = slotsOf(view, passages);
  if (!incoming?.[0] || !needed[0] || !incoming.includes(needed[0])) return view;
  const { start } = incoming[0];
  const shown = [...needed, ...incoming.filter((slot) => !clashes(slot, needed))];
  const above = slots.filter((old) => old.start < start && !clashes(old, shown));
  return { slots: inOrder([...shown, ...above]) };
}

/** The free stretches of the track, in the order that the eye meets them after `previous`. */
function gapsAround(stand: Stand, kept: Slot[], previous: Slot) {
  const columnEnds = Array.from({ length: stand.columns }, (_, column) => (column + 1) * stand.room);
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

/** A screen that has `passage` clear of `kept`, whose last slot is read just before it. */
function screenFor(stand: Stand, view: View, passage: Passage, kept: Slot[], leastScale: number): Slot[] | undefined {
  const previous = kept.at(-1) as Slot;
  const written = screenWith(stand, passage);
  // Music that reads straight on must not turn up in the middle of a fresh screen.
  const isEasyToFind =
    written[0]?.passage === passage || written.includes(previous) || previous.passage.index + 1 !== passage.index;
  const ready = [view.incoming, isEasyToFind ? written : undefined].find((screen) => {
    const slot = slotOf(screen, passage);
    return slot && !clashes(slot, kept);
  });
  if (ready) return ready;

  const gaps = gapsAround(stand, kept, previous);
  const gap =
    gaps.find(({ length }) => length >= passage.length - HAIR) ??
    gaps.reduce((widest, other) => (other.length > widest.length ? other : widest));
  if (gap.length < passage.length * leastScale - HAIR) return undefined;
  const filled = fillScreen(stand, passage.index, gap.start);
  if (filled[0] && endOf(filled[0]) <= gap.start + gap.length + HAIR) return filled;
  const first = { passage, start: gap.start, length: Math.min(gap.length, passage.length) };
  return [first, ...fillScreen(stand, passage.index + 1, endOf(first))];
}

/** `view` must show the first passage of `ahead`. It is returned as it is if nothing need change. */
export function lookAhead(stand: Stand, view: View, { passages, due }: Ahead): View {
  let next = finishTurn(view, passages);
  for (const [index, passage] of passages.entries()) {
    if (slotOf(next.slots, passage)) continue;
    const leastScale = index >= due ? 1 : index > 1 ? LEAST_EARLY_SCALE : 0;
    const incoming = screenFor(stand, next, passage, slotsOf(next, passages.slice(0, index)), leastScale);
    const slot = slotOf(incoming, passage);
    if (!incoming || !slot) break;
    next = reveal(stand, next, incoming, slot, slotsOf(next, passages));
  }
  return next;
}
