/** Fills screens with passages. */
import { firstIndex } from '../numbers';
import { sum, type Passage, type Stand } from './stand';

/** A passage's place on the stand's track, which runs through one column after another. In points. */
export interface Slot {
  passage: Passage;
  start: number;
  length: number;
}

/** Lengths that differ by less are the same. */
export const HAIR = 0.01;
/** Between systems, as a share of their height. */
const WIDEST_GAP = 0.4;
/** Measures in a line may be drawn this much wider than they are tall without looking it. */
const MOST_STRETCH = 1.12;

export const endOf = ({ start, length }: Slot) => start + length;
export const columnAt = ({ room }: Stand, position: number) => Math.floor((position + HAIR) / room);

/** The passages from `from` up to `until` that fit in `room`. */
function take({ passages, isOneLine }: Stand, from: number, until: number, room: number): Passage[] {
  const taken: Passage[] = [];
  let spare = room + HAIR;
  for (let index = from; index < until; index++) {
    const passage = passages[index] as Passage;
    const { length, groupLength } = passage;
    // A system joins a line only whole. A page starts a new column, unless that would leave one system by itself.
    const startsAfresh = groupLength && (isOneLine ? taken.length > 0 && groupLength > spare : taken.length > 1);
    if (startsAfresh || length > spare) break;
    taken.push(passage);
    spare -= length;
  }
  return taken;
}

function endToEnd(passages: Passage[], from: number, gap: number, lengthOf: (passage: Passage) => number): Slot[] {
  let end = from - gap;
  return passages.map((passage) => {
    const slot = { passage, start: end + gap, length: lengthOf(passage) };
    end = endOf(slot);
    return slot;
  });
}

function alongLine(stand: Stand, passages: Passage[], start: number, room: number): Slot[] {
  const fill = room / sum(passages.map(({ length }) => length));
  const stretch = fill <= MOST_STRETCH ** 2 ? Math.min(fill, MOST_STRETCH) : 1;
  return endToEnd(passages, start, 0, ({ length }) => Math.min(length * stretch, stand.room / 2));
}

function downColumn(stand: Stand, passages: Passage[], start: number, room: number): Slot[] {
  const used = sum(passages.map(({ length }) => length));
  const gap = Math.min(room - used, used * WIDEST_GAP) / passages.length;
  const slots = endToEnd(passages, start + gap / 2, gap, ({ length }) => length);
  // The last system leaves room above it for the one that comes next.
  const last = slots.at(-1);
  const next = last && stand.passages[last.passage.index + 1];
  if (last && next && slots.length > 1 && stand.columns === 1) last.start = Math.max(last.start, next.length);
  return slots;
}

/** Lays out passages from index `from`, from `start` to the end of the track. */
export function fillScreen(stand: Stand, from: number, start = 0, until = stand.passages.length): Slot[] {
  const slots: Slot[] = [];
  for (let column = columnAt(stand, start); column < stand.columns; column++) {
    const top = Math.max(start, column * stand.room);
    const room = (column + 1) * stand.room - top;
    const passages = take(stand, from + slots.length, until, room);
    slots.push(...(stand.isOneLine ? alongLine : downColumn)(stand, passages, top, room));
  }
  return slots;
}

const written = new WeakMap<Stand, Slot[][]>();

/** The screens that turning by hand goes through. No passage is on two of them. */
export function screensOf(stand: Stand): Slot[][] {
  const known = written.get(stand);
  if (known) return known;
  const screens: Slot[][] = [];
  for (let from = 0; from < stand.passages.length; from += screens.at(-1)?.length ?? 0) {
    screens.push(fillScreen(stand, from));
  }
  written.set(stand, screens);
  return screens;
}

export function screenWith(stand: Stand, { index }: Passage): Slot[] {
  const screens = screensOf(stand);
  return screens[firstIndex(screens, ([first]) => !first || first.passage.index > index) - 1] ?? [];
}
