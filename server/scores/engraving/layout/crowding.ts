/**
 * Verovio can leave the heads of different voices on top of each other. A chord that starts a moment late gets a
 * column of its own, which Verovio does keep clear, with stems and beams to match.
 */
import { SAME_MOMENT } from '../../musicxml/placement';
import { overprintedHeads } from '../geometry';
import type { Ink } from '../ink/ink';
import type { Source } from '../verovio/source';
import type { System } from '../ink/system';

/** Each round runs Verovio again. Three are enough to separate four voices. */
const MOST_ROUNDS = 3;

/** Delays one chord of each pair that overprints, and tells whether there was one. */
function delayCrowded({ notes, delays }: Source, systems: System[]): boolean {
  const pairs = systems.flatMap(({ heads }) => overprintedHeads([...heads.values()]));
  const byId = new Map(pairs.length > 0 ? notes.map((note) => [note.element.attributes.id, note]) : []);
  const idOf = ({ group }: Ink) => group.parent?.id;
  const delayOf = (head: Ink) => delays.get(idOf(head)) ?? 0;
  const moved = new Map<string | undefined, number>();
  for (const pair of pairs) {
    const [a, b] = pair.map((head) => ({ head, note: byId.get(idOf(head)) }));
    if (!a?.note || !b?.note || (a.note.run === b.note.run && a.note.part === b.note.part)) continue;
    // Delay the earlier chord if it was pushed onto the next; else the one further right, or else the lower.
    const lead = b.note.position - a.note.position;
    const rank = delayOf(a.head) - delayOf(b.head) || a.head.left - b.head.left || a.head.top - b.head.top;
    const { head } = (Math.abs(lead) > SAME_MOMENT ? lead : rank) > 0 ? a : b;
    moved.set(idOf(head), delayOf(head) + 1);
  }
  for (const [id, delay] of moved) delays.set(id, delay);
  return moved.size > 0;
}

/** Draws the score again for as long as delaying chords may clear its heads. The delays stay in `source`. */
export async function drawUncrowded(source: Source, draw: () => Promise<System[]>): Promise<System[]> {
  let systems = await draw();
  for (let round = 0; round < MOST_ROUNDS && delayCrowded(source, systems); round++) systems = await draw();
  return systems;
}
