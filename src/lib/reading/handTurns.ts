/** Where a swipe, an edge tap or a pedal leads. */
import { slotOf, type View } from './lookAhead';
import { fillScreen, screenWith, type Slot } from './screens';
import type { Tile } from './tiles';
import { spotsOf, type Spot, type Viewport } from './viewport';

export type Direction = 1 | -1;

/**
 * The next or the previous screen as written, from the music that reads on from the tile `from`. What an automatic
 * turn has brought in counts as not yet seen, and may be the far side of a repeat.
 */
export function writtenTurn(viewport: Viewport, view: View, by: Direction, from?: Tile): Slot[] | undefined {
  const incoming = from && slotOf(view.incoming, from) ? undefined : view.incoming;
  const old = view.slots.filter((slot) => !incoming?.includes(slot));
  const beyond = ({ index }: Tile) => viewport.tiles[index + by];
  let edge = ((from && slotOf(old, from)) ?? old[0])?.tile;
  let tile = edge && beyond(edge);
  while (tile && slotOf(old, tile)) [edge, tile] = [tile, beyond(tile)];
  if (!edge || !tile) return undefined;
  if (by > 0 && incoming?.[0]?.tile === tile) return incoming;
  const screen = screenWith(viewport, tile);
  const [first] = screen;
  if (!first || !slotOf(screen, edge)) return screen;
  return by > 0 ? fillScreen(viewport, tile.index) : fillScreen(viewport, first.tile.index, 0, edge.index);
}

/** A spot on one of its passes. `step` counts the measures played before it. */
export interface Visit extends Spot {
  step: number;
}

/** Follows the played order: forwards to the first spot that is off screen, or back to the start of the screen before. */
export function playedTurn(
  viewport: Viewport,
  slots: readonly Slot[],
  order: readonly number[],
  from: Visit,
  by: Direction,
): Visit | undefined {
  const path = order.flatMap((number, step) => spotsOf(viewport, number).map((spot) => ({ ...spot, step })));
  const leave = (screen: readonly Slot[], start: number) => {
    let index = start;
    for (let visit = path[index]; visit && slotOf(screen, visit.tile); visit = path[index]) index += by;
    return index;
  };
  const here = path.findIndex(({ step, fragment }) => step === from.step && fragment === from.fragment);
  const left = leave(slots, here < 0 ? path.findIndex(({ step }) => step === from.step) : here);
  const visit = path[left];
  return by > 0 || !visit ? visit : path[leave(screenWith(viewport, visit.tile), left) + 1];
}
