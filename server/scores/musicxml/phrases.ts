/** Says which measures end a phrase, so that a piece can be cut into lessons. */
import type { Mark } from '../../../src/lib/score/schema';
import { barLength, closesSection, type Bar } from './bars';
import type { Note } from './notes';
import { SAME_MOMENT } from './placement';
import type { Slur } from './slurs';
import { hasTie } from './ties';
import type { RoadMarks } from './unfold';
import { select } from './xml';

interface Source {
  bars: Bar[];
  notes: Note[];
  slurs: Slur[];
  road: RoadMarks[];
  marks: Mark[][];
}

const SECTION_END = 3;
const LIKELY = 2;

const hasPause = ({ items }: Bar) =>
  items.some(
    ({ element }) =>
      [...select(element, 'notations', 'fermata'), ...select(element, 'fermata')].length > 0 ||
      select(element, 'notations', 'articulations', 'breath-mark').length > 0,
  );

/** The longest time in the measure's later part without a new note, in quarter notes. */
function longestWait(bar: Bar, tune: Note[]): number {
  const beats = [...new Set(tune.map(({ beat }) => beat)), bar.quarters].sort((a, b) => a - b);
  const waits = beats.slice(1).map((beat, index) => (beat > bar.quarters * 0.6 ? beat - (beats[index] ?? 0) : 0));
  return Math.max(0, ...waits);
}

/** By measure index: 3 at a section's end, 2 for a pause or for two signs, 1 for a slur's end or a long note, else 0. */
export function readPhraseEnds({ bars, notes, slurs, road, marks }: Source): number[] {
  const hand = notes.some((note) => note.hand === 'right') ? 'right' : 'left';
  const tunes = Map.groupBy(
    notes.filter((note) => note.hand === hand && !note.isGrace),
    ({ bar }) => bar,
  );
  const waits = bars.map((bar) => longestWait(bar, tunes.get(bar) ?? []));
  const slurEnds = new Set(
    slurs.flatMap(([first, ...rest]) => {
      const last = rest.at(-1);
      return first?.hand === hand && last && last.bar !== first.bar ? last.bar : [];
    }),
  );

  return bars.map((bar, index) => {
    const { jumps = {} } = road[index] ?? {};
    const next = road[index + 1];
    const leaves = jumps.fine ?? jumps.toCoda ?? jumps.daCapo ?? jumps.dalSegno;
    if (!next || next.repeatStart || next.jumps.segno || marks[index + 1]?.length || leaves || closesSection(bar))
      return SECTION_END;
    if (hasPause(bar)) return LIKELY;
    const endsMeasure = ({ beat, length }: Note) => beat + length > bar.quarters - SAME_MOMENT;
    if (tunes.get(bar)?.some((note) => endsMeasure(note) && hasTie(note, 'start'))) return 0;
    const wait = waits[index] ?? 0;
    const neighbours = Math.min(waits[index - 1] ?? Infinity, waits[index + 1] ?? Infinity);
    const comesToRest = wait >= barLength(bar.metres[0]) / 3 && wait >= 1.5 * neighbours;
    return Number(comesToRest) + Number(slurEnds.has(bar));
  });
}
