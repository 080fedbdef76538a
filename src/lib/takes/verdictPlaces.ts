/** Where a try's verdicts are drawn on screen. */
import { USUAL_SPACE } from '../../constants/reading';
import { clamp } from '../numbers';
import type { DrawnFragment } from '../reading/geometry';
import { heightBeside } from '../score/notePlaces';
import type { NoteEvent, ScoreDocument } from '../score/schema';
import type { ReviewedNote } from './take';

export interface PlacedVerdict {
  /** A written note is `replaced` by a wrong one, which is the fault that counts. */
  verdict: ReviewedNote['verdict'] | 'replaced';
  midi: number;
  flat: boolean;
  /** Its centre, and the distance between staff lines, in points. */
  x: number;
  y: number;
  space: number;
  /** False where it stands at the system's edge, above or below its beat, and not at its pitch. */
  isAtPitch: boolean;
}

/** In staff spaces: how far a verdict keeps from the system's edge, and a wrong note from a head that it would cover. */
const CLEAR = { edge: 1, head: 1.7 };
/** In choosing a wrong note's staff, a beat's distance weighs as much as this many semitones: clefs change. */
const SEMITONES_PER_BEAT = 3;

const least = <T>(items: readonly T[], costOf: (item: T) => number) =>
  items.reduce<T | undefined>((best, item) => (best && costOf(best) <= costOf(item) ? best : item), undefined);

/** The notes that are printed in each measure, by its number. */
export function printedNotes({ events }: ScoreDocument): NoteEvent[][] {
  const byMeasure: NoteEvent[][] = [];
  for (const event of events)
    if (event.kind === 'note' && event.x !== undefined) (byMeasure[event.measure] ??= []).push(event);
  return byMeasure;
}

/** `printed` and `verdicts` are of the fragment's whole measure. A verdict on a note that is not there is left out. */
export function placeVerdicts(
  { layout, tracks }: ScoreDocument,
  { fragment, box, xOf }: DrawnFragment,
  printed: readonly NoteEvent[],
  verdicts: readonly ReviewedNote[],
): PlacedVerdict[] {
  const { space: pageSpace, endBeat = Infinity } = fragment;
  const isHere = ({ beat }: { beat: number }) => beat >= fragment.beat && beat < endBeat;
  const heads = printed.filter(isHere);
  const space = ((pageSpace ?? USUAL_SPACE[layout]) * box.h) / fragment.box.h;
  const [top, bottom] = [box.y + CLEAR.edge * space, box.y + box.h - CLEAR.edge * space];
  const yOf = (share: number) => box.y + ((share - fragment.box.y) * box.h) / fragment.box.h;
  const hasFlats = printed.some(({ flat }) => flat);
  const isLeft = ({ trackId }: NoteEvent) => tracks.find(({ id }) => id === trackId)?.hand === 'left';

  const placed = new Map<string, PlacedVerdict>();
  const atEdges = new Map<string, number>();

  /** Faults at one beat and edge stack towards the staves. Right notes show there only if the hand had no fault. */
  function add(note: Pick<PlacedVerdict, 'verdict' | 'midi' | 'flat'>, beside: NoteEvent, x: number, share?: number) {
    const y = share === undefined ? undefined : yOf(share);
    const key = `${note.verdict === 'wrong'} ${beside.beat} ${note.midi}`;
    if (placed.has(key)) return;
    if (y !== undefined && y >= box.y && y <= box.y + box.h) {
      const covers = heads.some((head) => Math.hypot(xOf(head.x ?? 0) - x, yOf(head.y ?? 0) - y) < 1.3 * space);
      const aside = note.verdict === 'wrong' && covers ? CLEAR.head * space : 0;
      return void placed.set(key, { ...note, x: x + aside, y, space, isAtPitch: true });
    }
    const isLow = y === undefined ? isLeft(beside) : y > box.y;
    const stacked = atEdges.get(`${beside.beat} ${isLow}`) ?? 0;
    if (note.verdict === 'right' && stacked > 0) return;
    atEdges.set(`${beside.beat} ${isLow}`, stacked + 1);
    const inward = 2.2 * space * stacked;
    placed.set(key, {
      ...note,
      x,
      y: clamp(isLow ? bottom - inward : top + inward, top, bottom),
      space,
      isAtPitch: false,
    });
  }

  // Faults first, so that one on any pass of a repeat shows over a right note on another.
  const own = verdicts.filter(isHere);
  for (const note of [
    ...own.filter((each) => each.verdict !== 'right'),
    ...own.filter((each) => each.verdict === 'right'),
  ]) {
    const { verdict, beat, midi } = note;
    const meant = verdict === 'wrong' ? note.insteadOf : midi;
    const written = heads.find((head) => head.beat === beat && head.midi === meant);
    if (written) {
      const shown = {
        verdict: verdict === 'wrong' ? 'replaced' : verdict,
        midi: written.midi,
        flat: !!written.flat,
      } as const;
      add(shown, written, xOf(written.x ?? 0), written.y);
    }
    if (verdict !== 'wrong') continue;
    const beatsFrom = (head: NoteEvent) => Math.abs(head.beat - beat);
    const column = written ?? least(heads, beatsFrom);
    const staff = written ?? least(heads, (head) => Math.abs(head.midi - midi) + SEMITONES_PER_BEAT * beatsFrom(head));
    if (!column || !staff) continue;
    const played = { verdict, midi, flat: hasFlats };
    add(played, { ...staff, beat }, xOf(column.x ?? 0), heightBeside(staff, played, pageSpace));
  }
  return [...placed.values()];
}
