/** Gives each note to a hand: that of the staff where its voice is at home. */
import type { Hand } from '../../../src/lib/score/schema';
import { groupBy } from './lists';
import type { Note } from './notes';
import type { Part } from './parts';
import { textOf } from './xml';

const MIDDLE_C = 60;

/** The most frequent value; the earliest among equals. */
function commonest<T>(values: T[]): T | undefined {
  return groupBy(values, (value) => value).sort((a, b) => b.length - a.length)[0]?.[0];
}

function handByRange(notes: Note[]): Hand {
  return notes.filter(({ midi }) => midi < MIDDLE_C).length > notes.length * 0.6 ? 'left' : 'right';
}

/** The outer staves of a part, or of a set of one-staff parts, are the two hands. Any other goes by its range. */
function staffHands(parts: Part[], part: number, notes: Note[]): Hand[] {
  const own = parts[part]?.staves ?? 1;
  const isSplit = parts.every(({ staves }) => staves === 1);
  const count = isSplit ? parts.length : own;
  return Array.from({ length: own }, (_, staff) => {
    const place = isSplit ? part : staff;
    if (count > 1 && place === 0) return 'right';
    if (count > 1 && place === count - 1) return 'left';
    return handByRange(notes.filter((note) => note.staff === staff));
  });
}

/** MuseScore numbers four voices to a staff, so a voice's number names its home wherever it strays. */
function numbersFourToAStaff(notes: Note[]): boolean {
  const lower = notes.filter(({ staff }) => staff === 1);
  const isLow = ({ voice }: Note) => Number(voice) < 5;
  // Numbered in sequence, a fifth voice may still be one of the top staff's.
  const fifth = notes.filter(({ voice }) => voice === '5');
  if (fifth.length > 0 && fifth.every(({ staff }) => staff === 0)) return false;
  return lower.filter(isLow).length < lower.length / 2 && !notes.some(({ voice }) => !(Number(voice) >= 1));
}

/**
 * Other programs reuse voice numbers across staves, or deal them out afresh in each measure. So a line belongs to its
 * voice's usual staff only if it touches that staff, or leaves it empty. Otherwise it stays where it is written.
 */
function homeOfLine(line: Note[], usual: number | undefined): number | undefined {
  const [{ bar, part, voice }] = line as [Note];
  const written = commonest(line.map(({ staff }) => staff));
  if (usual === undefined) return line.some(({ staff }) => staff !== written) ? line[0]?.staff : written;
  if (line.some(({ staff }) => staff === usual)) return usual;
  const isOccupied = bar.items.some(
    ({ element, ...item }) =>
      element.name === 'note' &&
      item.part === part &&
      item.staff === usual &&
      (item.run !== line[0]?.run || textOf(element, 'voice') !== voice),
  );
  return isOccupied ? written : usual;
}

function homeStaves(notes: Note[]): Map<Note, number | undefined> {
  if (numbersFourToAStaff(notes)) return new Map(notes.map((note) => [note, Math.floor((Number(note.voice) - 1) / 4)]));
  const homes = new Map<Note, number | undefined>();
  for (const voice of groupBy(notes, (note) => note.voice)) {
    const staff = commonest(voice.map((note) => note.staff));
    const lines = groupBy(voice, ({ bar, run }) => `${bar.index} ${run}`);
    const visits = lines.filter((line) => line.some((note) => note.staff === staff));
    const usual = visits.length > lines.length * 0.6 ? staff : undefined;
    for (const line of lines) {
      const home = homeOfLine(line, usual);
      for (const note of line) homes.set(note, home);
    }
  }
  return homes;
}

export function assignHands(parts: Part[], notes: Note[]): void {
  parts.forEach((_, part) => {
    const own = notes.filter((note) => note.part === part);
    const hands = staffHands(parts, part, own);
    const homes = homeStaves(own);
    for (const note of own) note.hand = hands[homes.get(note) ?? note.staff] ?? hands[note.staff] ?? 'right';
  });
}
