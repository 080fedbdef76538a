import { writtenTurn } from './handTurns';
import type { View } from './lookAhead';
import { screenWith, type Slot } from './screens';
import { spotAt, type Viewport } from './viewport';

/** A slot, and how many screens to the right of the one on show it waits. */
export interface Staged {
  slot: Slot;
  side: number;
}

/**
 * Each tile that shows or may show next, once and in written order: the screens on either side, and those that
 * the measures in `order` jump to from here. They are drawn ahead, so that no turn shows a blank.
 */
export function staged(viewport: Viewport, view: View, order: readonly number[]): Staged[] {
  const [before = [], after = []] = ([-1, 1] as const).map((by) => writtenTurn(viewport, view, by));
  const near = new Set(
    [...view.slots, ...after].flatMap(({ tile }) => tile.fragments.map((part) => part.measure.number)),
  );
  const landings = order.filter((number, step) => near.has(order[step - 1] ?? 0) && !near.has(number));
  const jumpedTo = landings.flatMap((number) => screenWith(viewport, spotAt(viewport, number).tile));

  const onSide = (slots: Slot[], side: number) => slots.map((slot) => [slot.tile, { slot, side }] as const);
  const all = new Map([...onSide(jumpedTo, 2), ...onSide(before, -1), ...onSide(after, 1), ...onSide(view.slots, 0)]);
  return [...all.values()].sort((a, b) => a.slot.tile.index - b.slot.tile.index);
}
