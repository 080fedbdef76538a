/** Which staves each system shows. */
import type { Note } from '../../musicxml/notes';
import { holds, type Piece } from '../layout/pieces';
import type { Source } from './source';
import { staffIndex } from '../tidy/staves';

/** A piano's two staves are shown even where one rests. */
const GRAND_STAFF = 2;

/** Their indices, by system. A score with more than two hides those that are empty there, down to its two busiest. */
export function shownStaves(source: Source, pieces: Piece[]): number[][] {
  const all = source.staves.map((_, index) => index);
  const lines = [...Map.groupBy(pieces, ({ line }) => line).values()];
  if (all.length <= GRAND_STAFF) return lines.map(() => all);

  const printed = source.notes.filter(({ isHidden }) => !isHidden);
  const staffOf = (note: Note) => staffIndex(source, note);
  const busiest = [...Map.groupBy(printed, staffOf)]
    .sort(([, a], [, b]) => b.length - a.length)
    .map(([staff]) => staff);
  const byBar = Map.groupBy(printed, ({ bar }) => bar);
  return lines.map((line) => {
    const shown = new Set(
      line.flatMap((piece) => byBar.get(piece.bar)?.filter(({ beat }) => holds(piece, beat)) ?? []).map(staffOf),
    );
    for (const staff of busiest) if (shown.size < GRAND_STAFF) shown.add(staff);
    return shown.size > 0 ? all.filter((staff) => shown.has(staff)) : all;
  });
}
