/** Where a swipe, an edge tap or a pedal leads. */
import { slotOf, type View } from './lookAhead';
import { fillScreen, screenWith, type Slot } from './screens';
import { spotsOf, type Spot, type Stand } from './stand';

export type Direction = 1 | -1;

/** The next or the previous screen as written, with none of the music that shows now. */
export function writtenTurn(stand: Stand, { slots, incoming }: View, by: Direction): Slot[] | undefined {
  if (by > 0 && incoming) return incoming;
  const old = slots.filter((slot) => !incoming?.includes(slot));
  const edge = (by > 0 ? old.at(-1) : old[0])?.passage;
  const passage = edge && stand.passages[edge.index + by];
  if (!passage) return undefined;
  const screen = screenWith(stand, passage);
  const [first] = screen;
  if (!first || !slotOf(screen, edge)) return screen;
  return by > 0 ? fillScreen(stand, passage.index) : fillScreen(stand, first.passage.index, 0, edge.index);
}

/** A spot on one of its passes. `step` counts the measures played before it. */
export interface Visit extends Spot {
  step: number;
}

/** Where the music, read in `order` from `from`, next leaves the slots, or where it last came onto the screen before. */
export function playedTurn(
  stand: Stand,
  slots: readonly Slot[],
  order: readonly number[],
  from: Visit,
  by: Direction,
): Visit | undefined {
  const path = order.flatMap((number, step) => spotsOf(stand, number).map((spot) => ({ ...spot, step })));
  const leave = (screen: readonly Slot[], start: number) => {
    let index = start;
    for (let visit = path[index]; visit && slotOf(screen, visit.passage); visit = path[index]) index += by;
    return index;
  };
  const here = path.findIndex(({ step, fragment }) => step === from.step && fragment === from.fragment);
  const left = leave(slots, here < 0 ? path.findIndex(({ step }) => step === from.step) : here);
  const visit = path[left];
  return by > 0 || !visit ? visit : path[leave(screenWith(stand, visit.passage), left) + 1];
}
