/** Which staves each system shows. */
import type { Note } from '../../musicxml/notes';
import { holds, type Segment } from '../layout/segments';
import type { Source } from './source';
import { staffIndex } from '../normalise/staves';

/** A piano's two staves are shown even where one rests. */
const GRAND_STAFF = 2;

/** Their indices, by system. A score with more than two hides those that are empty there, down to the keyboard's two busiest. */
export function shownStaves(source: Source, segments: Segment[]): number[][] {
  const all = source.staves.map((_, index) => index);
  const lines = [...Map.groupBy(segments, ({ line }) => line).values()];
  if (all.length <= GRAND_STAFF) return lines.map(() => all);

  const printed = source.notes.filter(({ isHidden }) => !isHidden);
  const staffOf = (note: Note) => staffIndex(source, note);
  const isOnKeyboard = ({ part }: Note) => !source.parts[part]?.isSoloist;
  const soloists = new Set(printed.filter((note) => !isOnKeyboard(note)).map(staffOf));
  const busiest = [...Map.groupBy(printed.filter(isOnKeyboard), staffOf)]
    .sort(([, a], [, b]) => b.length - a.length)
    .map(([staff]) => staff);
  const byBar = Map.groupBy(printed, ({ bar }) => bar);
  return lines.map((line) => {
    const shown = new Set(
      line.flatMap((segment) => byBar.get(segment.bar)?.filter(({ beat }) => holds(segment, beat)) ?? []).map(staffOf),
    );
    const least = GRAND_STAFF + [...shown].filter((staff) => soloists.has(staff)).length;
    for (const staff of busiest) if (shown.size < least) shown.add(staff);
    return shown.size > 0 ? all.filter((staff) => shown.has(staff)) : all;
  });
}
