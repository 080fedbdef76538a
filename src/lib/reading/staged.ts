import { writtenTurn } from './handTurns';
import type { View } from './lookAhead';
import { screenWith, type Slot } from './screens';
import { spotAt, type Stand } from './stand';

/** A slot, and how many screens to the right of the one on show it waits. */
export interface Staged {
  slot: Slot;
  side: number;
}

/**
 * Each passage that shows or may show next, once and in written order: the screens on either side, and those that
 * the measures in `order` jump to from here. Drawn ahead of time, they make no turn blank.
 */
export function staged(stand: Stand, view: View, order: readonly number[]): Staged[] {
  const [before = [], after = []] = ([-1, 1] as const).map((by) => writtenTurn(stand, view, by));
  const near = new Set(
    [...view.slots, ...after].flatMap(({ passage }) => passage.fragments.map((part) => part.measure.number)),
  );
  const landings = order.filter((number, step) => near.has(order[step - 1] ?? 0) && !near.has(number));
  const jumpedTo = landings.flatMap((number) => screenWith(stand, spotAt(stand, number).passage));

  const onSide = (slots: Slot[], side: number) => slots.map((slot) => [slot.passage, { slot, side }] as const);
  const all = new Map([...onSide(jumpedTo, 2), ...onSide(before, -1), ...onSide(after, 1), ...onSide(view.slots, 0)]);
  return [...all.values()].sort((a, b) => a.slot.passage.index - b.slot.passage.index);
}
