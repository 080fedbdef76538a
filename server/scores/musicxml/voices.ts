/** Finds the staff that each line of a part belongs to, also where it is written on the other. */
import { groupBy } from './lists';
import type { Note } from './notes';
import { textOf } from './xml';

/** The notes of one voice in one measure. */
type Line = [Note, ...Note[]];

/** Semitones that one hand spans. */
const HAND_SPAN = 14;

/** The staff that most of the notes are written on; the earliest among equals. */
function commonestStaff(notes: Note[]): number {
  return groupBy(notes, ({ staff }) => staff).sort((a, b) => b.length - a.length)[0]?.[0]?.staff ?? 0;
}

/** MuseScore numbers four voices to a staff, so a voice's number suggests its home. */
function numbersFourToAStaff(notes: Note[]): boolean {
  const lower = notes.filter(({ staff }) => staff === 1);
  const isLow = ({ voice }: Note) => Number(voice) < 5;
  // Numbered in sequence, a fifth voice may still be one of the top staff's.
  const fifth = notes.filter(({ voice }) => voice === '5');
  if (fifth.length > 0 && fifth.every(({ staff }) => staff === 0)) return false;
  return lower.filter(isLow).length < lower.length / 2 && !notes.some(({ voice }) => !(Number(voice) >= 1));
}

/** Whether another voice has notes or rests on a staff in the line's measure. */
function isOccupied(staff: number, [{ bar, part, voice, run }]: Line): boolean {
  return bar.items.some(
    ({ element, ...item }) =>
      element.name === 'note' &&
      item.part === part &&
      item.staff === staff &&
      (item.run !== run || textOf(element, 'voice') !== voice),
  );
}

/** How many of a line's notes are out of reach for the hand that holds a staff's other notes. */
function notesOutOfReach(line: Line, staff: number, barNotes: Note[]): number {
  const held = barNotes.filter((note) => note.staff === staff && !line.includes(note));
  const isApart = (note: Note, other: Note) =>
    other.beat <= note.beat && note.beat < other.beat + other.length && Math.abs(other.midi - note.midi) > HAND_SPAN;
  return line.filter((note) => held.some((other) => isApart(note, other))).length;
}

/**
 * A line belongs to its voice's usual staff if it touches that staff, or leaves it empty. Otherwise it goes to the hand
 * that can reach it. If both can, only a voice that is numbered for a staff stays with it.
 */
function homeOfLine(line: Line, usual: number | undefined, isNumbered: boolean, barNotes: Note[]): number {
  const written = commonestStaff(line);
  if (usual === undefined) return line.some(({ staff }) => staff !== written) ? line[0].staff : written;
  if (line.some(({ staff }) => staff === usual) || !isOccupied(usual, line)) return usual;
  const easier = notesOutOfReach(line, written, barNotes) - notesOutOfReach(line, usual, barNotes);
  return easier > 0 || (easier === 0 && isNumbered) ? usual : written;
}

export function homeStaves(notes: Note[]): Map<Note, number> {
  const isFourToAStaff = numbersFourToAStaff(notes);
  const notesByBar = Map.groupBy(notes, ({ bar }) => bar);
  const barNotesOf = ([{ bar }]: Line) => notesByBar.get(bar) ?? [];
  const staves = new Set(notes.map(({ staff }) => staff));
  const homes = new Map<Note, number>();
  for (const voice of groupBy(notes, (note) => note.voice)) {
    const lines = groupBy(voice, ({ bar, run }) => `${bar.index} ${run}`) as Line[];
    const mostly = (holds: (line: Line) => boolean) => lines.filter(holds).length > lines.length * 0.6;
    const touches = (line: Line, staff: number) => line.some((note) => note.staff === staff);

    const numbered = Math.floor((Number(voice[0]?.voice) - 1) / 4);
    // The voice's number is ignored if the other hand can reach it and other voices fill the numbered staff.
    const livesElsewhere = (line: Line) =>
      !touches(line, numbered) &&
      isOccupied(numbered, line) &&
      notesOutOfReach(line, commonestStaff(line), barNotesOf(line)) === 0;
    const isNumbered = isFourToAStaff && staves.has(numbered) && !mostly(livesElsewhere);
    const commonest = commonestStaff(voice);
    const usual = isNumbered ? numbered : mostly((line) => touches(line, commonest)) ? commonest : undefined;
    for (const line of lines) {
      const home = homeOfLine(line, usual, isNumbered, barNotesOf(line));
      for (const note of line) homes.set(note, home);
    }
  }
  return homes;
}
