/** Joins tied notes into chains, each of which is struck once. */
import { SAME_MOMENT } from './placement';
import type { Note } from './notes';
import { select } from './xml';

export interface Chain {
  notes: [Note, ...Note[]];
  /** Quarter notes from the score's start. */
  end: number;
  /** It opens with the far end of a tie from somewhere else, as in a second ending. */
  isCarriedIn: boolean;
}

/** A broken chord may be tied across a gap, but ends further apart than this belong to different ties. */
const MAX_GAP_BARS = 2;

export function hasTie({ element }: Note, type: 'start' | 'stop'): boolean {
  const ties = [...select(element, 'tie'), ...select(element, 'notations', 'tied')];
  return ties.some(({ attributes }) => attributes.type === type || attributes.type === 'continue');
}

/** Prefers a chain that ends just where the note starts, in its own voice. */
function chainInto(note: Note, open: Chain[]): Chain | undefined {
  const gap = ({ end }: Chain) => note.position - end;
  const distance = (chain: Chain) =>
    Math.abs(gap(chain)) + (chain.notes.at(-1)?.voice === note.voice ? 0 : SAME_MOMENT);
  return open.filter((chain) => gap(chain) > -3 * SAME_MOMENT).sort((a, b) => distance(a) - distance(b))[0];
}

/** In the order of time. `isJumpTarget` tells the measures that only a jump reaches. */
export function joinTies(notes: Note[], isJumpTarget: (index: number) => boolean): Chain[] {
  const chains: Chain[] = [];
  const openByPitch = new Map<number, Chain[]>();
  for (const note of notes.toSorted((a, b) => a.position - b.position || Number(b.isGrace) - Number(a.isGrace))) {
    const isArrival = note.beat === 0 && isJumpTarget(note.bar.index);
    const isInReach = ({ notes, end }: Chain) =>
      isArrival ? note.position - end < SAME_MOMENT : note.bar.index - (notes.at(-1)?.bar.index ?? 0) <= MAX_GAP_BARS;
    const open = (openByPitch.get(note.midi) ?? []).filter(isInReach);
    const isTiedTo = hasTie(note, 'stop');
    const end = note.position + note.length;
    let chain = isTiedTo ? chainInto(note, open) : undefined;
    if (chain) {
      chain.notes.push(note);
      chain.end = end;
    } else {
      chain = { notes: [note], end, isCarriedIn: isTiedTo && isArrival };
      chains.push(chain);
    }
    // Striking a key again ends any tie left open on it.
    const waiting = open.filter((other) => other !== chain && other.end > note.position - SAME_MOMENT);
    openByPitch.set(note.midi, hasTie(note, 'start') ? [...waiting, chain] : waiting);
  }
  return chains;
}
