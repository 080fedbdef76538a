/** Joins tied notes into chains, each of which is struck once. */
import { SAME_MOMENT } from './placement';
import { groupBy } from './lists';
import type { Note } from './notes';
import { select } from './xml';

export interface Chain {
  notes: [Note, ...Note[]];
  /** Quarter notes from the score's start. */
  end: number;
  /** It opens with the far end of a tie from somewhere else, as in a second ending. */
  isCarriedIn: boolean;
}

export function hasTie({ element }: Note, type: 'start' | 'stop'): boolean {
  const ties = [...select(element, 'tie'), ...select(element, 'notations', 'tied')];
  return ties.some(({ attributes }) => attributes.type === type || attributes.type === 'continue');
}

/** Prefers a chain that ends just where the note starts, in its own voice. A broken chord's tie may cross a gap, and one barline. */
function chainInto(note: Note, open: Chain[], allowsGap: boolean): Chain | undefined {
  const gap = ({ end }: Chain) => note.position - end;
  const distance = (chain: Chain) =>
    Math.abs(gap(chain)) + (chain.notes.at(-1)?.voice === note.voice ? 0 : SAME_MOMENT);
  const isInReach = (chain: Chain) =>
    gap(chain) < SAME_MOMENT || (allowsGap && note.bar.index - (chain.notes.at(-1)?.bar.index ?? 0) <= 1);
  return open
    .filter((chain) => gap(chain) > -3 * SAME_MOMENT && isInReach(chain))
    .sort((a, b) => distance(a) - distance(b))[0];
}

/** `isJumpTarget` tells the measures that only a jump reaches. */
export function joinTies(notes: Note[], isJumpTarget: (index: number) => boolean): Chain[] {
  const chains: Chain[] = [];
  // Dolet 6 for Sibelius writes only where ties start.
  const omitsStops = !notes.some((note) => hasTie(note, 'stop'));
  for (const samePitch of groupBy(notes, ({ midi, isUnplayed }) => (isUnplayed ? -midi : midi))) {
    let open: Chain[] = [];
    samePitch.sort((a, b) => a.position - b.position || Number(b.isGrace) - Number(a.isGrace));
    for (const moment of groupBy(samePitch, ({ position }) => position)) {
      const renewed = new Set<Chain>();
      for (const note of moment) {
        const isArrival = note.beat === 0 && isJumpTarget(note.bar.index);
        const isTiedTo = hasTie(note, 'stop');
        const end = note.position + note.length;
        let chain = isTiedTo || omitsStops ? chainInto(note, open, !isArrival && !omitsStops) : undefined;
        if (chain) {
          chain.notes.push(note);
          chain.end = end;
          open = open.filter((other) => other !== chain);
        } else {
          chain = { notes: [note], end, isCarriedIn: isTiedTo && isArrival };
          chains.push(chain);
        }
        if (!hasTie(note, 'start')) continue;
        open.push(chain);
        renewed.add(chain);
      }
      // Striking a key again ends any tie that was waiting on it.
      const [{ position }] = moment as [Note];
      open = open.filter((chain) => renewed.has(chain) || chain.end > position + SAME_MOMENT);
    }
  }
  return chains;
}
