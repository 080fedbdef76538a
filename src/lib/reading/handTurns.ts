/** Where a swipe, an edge tap or a pedal leads. */
import { slotOf, type View } from './lookAhead';
import { fillScreen, screenWith, type Slot } from './screens';
import { spotsOf, type Spot, type Viewport } from './viewport';

export type Direction = 1 | -1;

/** The next or the previous screen as written, with none of the music that shows now. */
export function writtenTurn(viewport: Viewport, { slots, incoming }: View, by: Direction): Slot[] | undefined {
  if (by > 0 && incoming) return incoming;
  const old = slots.filter((slot) => !incoming?.includes(slot));
  const edge = (by > 0 ? old.at(-1) : old[0])?.tile;
  const tile = edge && viewport.tiles[edge.index + by];
  if (!tile) return undefined;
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
