/** Where turns lead in a score made of pictures: through its screens in the played order, by wholes or by halves. */
import type { Size } from '../reading/format';
import type { Direction } from '../reading/handTurns';
import type { Box } from '../score/schema';
import type { Slot } from './screens';

/** Holds through a change of layout. */
export interface Place {
  line: number;
  /** How often the line has been read before. */
  pass: number;
  /** The share of the line that lies on earlier screens. */
  part: number;
  /** The top of the screen has been turned already. */
  isHalfTurned?: boolean;
}

interface Visit extends Place {
  slot: Slot;
  isLanding: boolean;
}

/** One stay on a screen, with what is read on it in order. */
export interface Stop {
  slots: Slot[];
  visits: [Visit, ...Visit[]];
}

export interface PictureView {
  slots: Slot[];
  /** A line of no thickness between the two screens of a half turn. */
  divider?: Box;
  /** Where a jump has led. */
  landing?: Slot;
}

/** The line that comes next may shrink this far to fit above the ones being read. */
const LEAST_INCOMING_SCALE = 0.7;

export const START: Place = { line: 0, pass: 0, part: 0 };

export function stopsOf(screens: readonly Slot[][], order: readonly number[]): Stop[] {
  const drawnAs: { slots: Slot[]; slot: Slot }[][] = [];
  for (const slots of screens) for (const slot of slots) (drawnAs[slot.tile.line.index] ??= []).push({ slots, slot });

  const passes: number[] = [];
  const stops: Stop[] = [];
  order.forEach((line, step) => {
    const pass = (passes[line] = (passes[line] ?? -1) + 1);
    for (const { slots, slot } of drawnAs[line] ?? []) {
      const { part } = slot.tile;
      const visit = { line, pass, part, slot, isLanding: step > 0 && part === 0 && order[step - 1] !== line - 1 };
      const last = stops.at(-1);
      if (last?.slots === slots) last.visits.push(visit);
      else stops.push({ slots, visits: [visit] });
    }
  });
  return stops;
}

/** The index of the stop that shows a place. A pass that no longer exists gives way to the last one. */
export function stopAt(stops: readonly Stop[], { line, pass, part }: Place): number {
  const isReached = (visit: Visit) => visit.line === line && visit.pass <= pass && visit.part <= part;
  return Math.max(0, stops.map(({ visits }) => visits.some(isReached)).lastIndexOf(true));
}

const placeOf = ({ line, pass, part }: Place, isHalfTurned = false): Place => ({ line, pass, part, isHalfTurned });
const landingOn = ({ visits: [first] }: Stop) => (first.isLanding ? first.slot : undefined);

/** The end of one stop under the start of the next. Undefined where that would hide a line that is needed. */
function halfTurn(stop: Stop | undefined, next: Stop | undefined, size: Size) {
  if (!stop || !next) return undefined;
  const startOf = ({ column, drawn }: Slot) => column * size.height + drawn.y;
  const [leaving, entering] = [stop.visits.at(-1)?.slot, next.visits[0].slot];
  const middle = stop.slots.some(({ column }) => column > 0) ? size.height : size.height / 2;

  const splits = stop.slots.filter((slot, index) => index > 0 && leaving && startOf(slot) <= startOf(leaving));
  for (const split of splits.sort((a, b) => Math.abs(startOf(a) - middle) - Math.abs(startOf(b) - middle))) {
    const incoming = next.slots.filter((slot) => startOf(slot) + slot.drawn.h <= startOf(split));
    const scale = (startOf(split) - startOf(entering)) / entering.drawn.h;
    if (entering === next.slots[0] && incoming.length === 0 && scale >= LEAST_INCOMING_SCALE) {
      const { x, y, w, h } = entering.drawn;
      incoming.push({ ...entering, drawn: { x: x + (w * (1 - scale)) / 2, y, w: w * scale, h: h * scale } });
    }
    const [entered, last] = [incoming.find(({ tile }) => tile === entering.tile), incoming.at(-1)];
    if (!entered || !last) continue;

    const kept = stop.slots.slice(stop.slots.indexOf(split));
    const divider =
      split.column > last.column
        ? { x: size.width / 2, y: 0, w: 0, h: size.height }
        : { ...split.drawn, y: (last.drawn.y + last.drawn.h + split.drawn.y) / 2, h: 0 };
    const read = stop.visits.filter(({ slot }) => slot === split).at(-1) ?? stop.visits[0];
    return { view: { slots: [...incoming, ...kept], divider, landing: landingOn(next) && entered }, read };
  }
  return undefined;
}

export function viewAt(stops: readonly Stop[], place: Place, size: Size): PictureView {
  const index = stopAt(stops, place);
  const stop = stops[index];
  const half = place.isHalfTurned ? halfTurn(stop, stops[index + 1], size) : undefined;
  return half?.view ?? { slots: stop?.slots ?? [], landing: stop && landingOn(stop) };
}

/** Undefined past either end. A turn back undoes a turn on. */
export function turnFrom(stops: readonly Stop[], place: Place, by: Direction, size: Size, byHalves: boolean) {
  const index = stopAt(stops, place);
  const [stop, other] = [stops[index], stops[index + by]];
  const isHalfTurned = place.isHalfTurned && halfTurn(stop, stops[index + 1], size);
  if (isHalfTurned && stop && by < 0) return placeOf(stop.visits[0]);
  const half = byHalves && !isHalfTurned && (by > 0 ? halfTurn(stop, other, size) : halfTurn(other, stop, size));
  return half ? placeOf(half.read, true) : other && placeOf(other.visits[0]);
}

/** The end of the last stop, in any layout. */
export const endOf = (lineCount: number): Place => ({ line: lineCount - 1, pass: Infinity, part: 1 });
