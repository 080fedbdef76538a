/** Numbers the staves that hold the music, and finds the nearest of them for whatever stands outside. */
import type { Drawn, Dump, NoteRow } from '../lilypond/rows';
import { Rejection } from '../rejection';

export interface Staves {
  count: number;
  /** By LilyPond's id. */
  numbers: Map<number | undefined, number>;
  /** The notes of ossia staves, which are left out. */
  omitted: NoteRow[];
  /** Nothing for a mark on an ossia staff. */
  placeOf: (row: Drawn, usualSide: number) => [staff: number, side: number] | undefined;
}

const MAX_STAVES = 4;

export function readStaves(dump: Dump): Staves {
  const lines = dump.staff.filter(({ above }) => !above);
  for (const line of dump.staff.filter(({ above }) => above)) {
    lines.splice(
      Math.max(
        0,
        lines.findIndex(({ name }) => name === line.above),
      ),
      0,
      line,
    );
  }
  const notes = Map.groupBy(dump.note, ({ staff }) => staff);
  const used = lines.filter(({ id }) => notes.has(id));
  const isSmall = (id: number) => notes.get(id)?.every(({ size = 0 }) => size < 0);
  const hasFullSize = used.some(({ id }) => !isSmall(id));
  const ossias =
    used.length > 2 ? used.filter(({ id, name }) => /ossia/i.test(name) || (hasFullSize && isSmall(id))) : [];
  const kept = used.filter((line) => !ossias.includes(line));
  if (kept.length === 0) throw new Rejection('not convertible', 'The score has no notes.');
  if (kept.length > MAX_STAVES) throw new Rejection('not convertible', `The score has ${kept.length} staves.`);

  const numbers = new Map<number | undefined, number>(kept.map(({ id }, index) => [id, index + 1]));
  return {
    count: kept.length,
    numbers,
    omitted: ossias.flatMap(({ id }) => notes.get(id) ?? []),
    placeOf({ staff, voice, side }, usualSide) {
      if (ossias.some(({ id }) => id === staff)) return undefined;
      const own = numbers.get(staff);
      if (own) return [own, side || usualSide];
      const line = lines.findIndex(({ id }) => id === (staff ?? voice));
      if (line < 0) return side === -1 ? [kept.length, -1] : [1, 1];
      const stavesAbove = lines.slice(0, line).filter(({ id }) => numbers.has(id)).length;
      return stavesAbove > 0 ? [stavesAbove, -1] : [1, 1];
    },
  };
}
