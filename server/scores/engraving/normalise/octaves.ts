/**
 * Verovio moves the notes that lie between an octave line's ends in the file, not those that lie under it in time.
 * It would print a second voice an octave off, so we place the notes and Verovio only draws the lines.
 */
import type { Direction } from '../../musicxml/directions';
import type { Note } from '../../musicxml/notes';
import type { Part } from '../../musicxml/parts';
import { SAME_MOMENT } from '../../musicxml/placement';
import type { Notation } from '../../musicxml/readScore';
import { child, element, toNumber, type XmlElement } from '../../musicxml/xml';
import { directionOf, removeMarks } from './markup';

interface Line {
  start: Direction;
  sign: XmlElement;
  /** Quarter notes from the score's start. */
  end: number;
}

const isShift = ({ name }: XmlElement) => name === 'octave-shift';

/** How many octaves below its pitch a note is printed. A stop gives 0. */
function octavesOf({ attributes: { type, size } }: XmlElement): number {
  return Math.round((toNumber(size) ?? 8) / 7) * (type === 'down' ? 1 : type === 'up' ? -1 : 0);
}

/** Takes the lines out of the score. One that never ends is left out. */
function takeLines(directions: Direction[]): Line[] {
  const signs = directions.flatMap((direction) => direction.marks.filter(isShift).map((sign) => ({ direction, sign })));
  signs.sort((a, b) => a.direction.position - b.direction.position || octavesOf(a.sign) ** 2 - octavesOf(b.sign) ** 2);
  const lines: Line[] = [];
  const open = new Map<string, Omit<Line, 'end'>>();
  for (const { direction, sign } of signs) {
    removeMarks(direction.element, isShift);
    const key = `${direction.part} ${direction.staff}`;
    const line = open.get(key);
    if (sign.attributes.type === 'continue') continue;
    if (line) lines.push({ ...line, end: direction.position });
    if (octavesOf(sign) === 0) open.delete(key);
    else open.set(key, { start: direction, sign });
  }
  return lines;
}

function signAt({ staff }: Note, attributes: XmlElement['attributes']): XmlElement {
  const number = String(staff + 1);
  return directionOf(element('octave-shift', { ...attributes, number }), element('staff', {}, number));
}

/** Sets a line's ends around the chords of its first and last notes, given in the file's order. */
function setLine({ sign }: Line, under: [Note, ...Note[]], parts: Part[]): void {
  const first = under.reduce((best, note) => (note.position < best.position ? note : best));
  const last = under.slice(under.indexOf(first)).reduce((best, note) => (note.position < best.position ? best : note));
  const insert = (note: Note, step: -1 | 1, ...signs: XmlElement['attributes'][]) => {
    const siblings = parts[note.part]?.measures[note.bar.index]?.children ?? [];
    let index = siblings.indexOf(note.element) + Math.max(0, step);
    while (child(siblings[index], 'chord')) index += step;
    siblings.splice(index, 0, ...signs.map((attributes) => signAt(note, attributes)));
  };
  const { type, size = '8' } = sign.attributes;
  // A second line of no size is not drawn, and stops Verovio from moving any note.
  insert(first, -1, { type, size }, { type, size: '0' });
  insert(last, 1, { type: 'stop', size });
}

/** Returns how many octaves below its pitch each note is printed. */
export function normaliseOctaves({ parts, bars, directions, notes, chains }: Notation): Map<Note, number> {
  const notesByBar = Map.groupBy(notes, ({ bar }) => bar.index);
  const shifts = new Map<Note, number>();
  for (const line of takeLines(directions)) {
    const { start, end, sign } = line;
    const under: Note[] = [];
    for (let index = start.bar.index; (bars[index]?.start ?? Infinity) < end; index++) {
      for (const note of notesByBar.get(index) ?? []) {
        const at = note.position + SAME_MOMENT;
        if (note.part === start.part && note.staff === start.staff && at > start.position && at < end) under.push(note);
      }
    }
    for (const note of under) shifts.set(note, octavesOf(sign));
    const printed = under.filter(({ isHidden }) => !isHidden);
    if (printed.length > 0) setLine(line, printed as [Note], parts);
  }
  // Tied notes stay in the same printed octave as the first of them.
  for (const { notes: tied } of chains) for (const note of tied) shifts.set(note, shifts.get(tied[0]) ?? 0);
  return shifts;
}
