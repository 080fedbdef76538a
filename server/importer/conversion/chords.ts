/** Gathers note heads into chords, with their ties and tuplets. */
import { groupBy } from '../../scores/musicxml/lists';
import { element } from '../../scores/musicxml/xml';
import type { Dump, NoteRow, RestRow } from '../lilypond/rows';
import { fill } from './durations';
import { measureAt } from './measures';
import { byTime, isNote, type Chord, type Head, type Measure } from './model';
import type { Staves } from './staves';

export const restAt = (time: Pick<Chord, 'at' | 'end' | 'duration'>, staff: number): Chord => ({
  ...time,
  ...{ grace: 0, staff, owner: staff, voice: 0, heads: [], hidden: true, beams: [], notations: [] },
});

function chordOf({ at, end, grace, duration, voice, column, hidden }: RestRow, staff: number): Chord {
  return { ...restAt({ at, end: grace ? at : end, duration }, staff), grace, voice, column, hidden };
}

function noteChord(rows: NoteRow[], { numbers }: Staves): Chord {
  const heads = rows
    .map((row): Head => ({ row, staff: numbers.get(row.staff) ?? 1, notations: [] }))
    .sort((a, b) => a.row.degree - b.row.degree);
  const [{ row, staff }] = heads as [Head];
  const { stem, beam, beamHidden } = row;
  return {
    ...chordOf(row, staff),
    heads,
    hidden: stem === 'none' && rows.every(({ hidden }) => hidden),
    beam: beamHidden ? undefined : beam,
    stem: stem === 'none' ? stem : stem === 1 ? 'up' : stem === -1 ? 'down' : undefined,
  };
}

function addTies(dump: Dump, chords: Chord[]): void {
  const heads = new Map<number | undefined, Head>(
    chords.flatMap((chord) => chord.heads.map((head) => [head.row.id, head])),
  );
  for (const { from, to } of dump.tie) {
    const [start, stop] = [heads.get(from), heads.get(to)];
    if (start && stop && start !== stop) start.tiedOn = stop.tiedFrom = true;
  }
  for (const { type, head: id, hidden } of dump.halfTie) {
    const head = hidden ? undefined : heads.get(id);
    if (head && type === 'RepeatTie') head.tiedFrom = true;
    else head?.notations.push(element('tied', { type: 'let-ring' }));
  }
  for (const { from, to, hidden } of dump.slide) {
    const [start, stop] = [heads.get(from), heads.get(to)];
    if (hidden || !start || !stop) continue;
    start.notations.push(element('slide', { type: 'start' }));
    stop.notations.push(element('slide', { type: 'stop' }));
  }
}

/** In the order of time. */
export function readChords(dump: Dump, staves: Staves): Chord[] {
  const isKept = ({ staff, at, end, grace }: RestRow) => staves.numbers.has(staff) && (end > at || grace < 0);
  const momentOf = ({ voice, at, grace }: RestRow | Chord) => `${voice} ${at} ${grace}`;
  const stems = groupBy(dump.note.filter(isKept), (row) => `${momentOf(row)} ${row.duration.join()}`);
  const chords = stems.map((rows) => noteChord(rows, staves));
  const taken = new Set(chords.map(momentOf));
  for (const row of dump.rest) {
    if (!isKept(row) || row.grace || row.hidden || taken.has(momentOf(row))) continue;
    taken.add(momentOf(row));
    chords.push(chordOf(row, staves.numbers.get(row.staff) ?? 1));
  }
  addTies(dump, chords);

  const byColumn = Map.groupBy(chords, ({ column }) => column);
  for (const tuplet of dump.tuplet.toSorted((a, b) => b.columns.length - a.columns.length)) {
    for (const chord of tuplet.columns.flatMap((column) => byColumn.get(column) ?? [])) chord.tuplet = tuplet;
  }
  return chords.sort(byTime);
}

/** LilyPond lets a note hang over a barline. MusicXML needs tied notes. */
export function splitAtBarlines(chord: Chord, measures: Measure[]): Chord[] {
  const [first, last] = [measureAt(measures, chord.at), measureAt(measures, chord.end, true)];
  if (last <= first) return [chord];
  const parts = measures
    .slice(first, last + 1)
    .flatMap(({ at, end }) => fill(Math.max(at, chord.at), Math.min(end, chord.end)));
  return parts.map((time, index) => ({
    ...chord,
    ...time,
    beam: undefined,
    tuplet: undefined,
    alternates: false,
    hidden: chord.hidden || (index > 0 && !isNote(chord)),
    beams: [],
    notations: index === 0 ? chord.notations : [],
    heads: chord.heads.map((head) => ({
      ...head,
      ...(index > 0 && { row: { ...head.row, accidental: undefined }, tiedFrom: true, notations: [] }),
      ...(index < parts.length - 1 && { tiedOn: true }),
    })),
  }));
}
