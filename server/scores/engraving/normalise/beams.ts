/** Keeps beams to the notes that are printed. */
import type { Bar } from '../../musicxml/bars';
import { groupBy } from '../../musicxml/lists';
import { child, element, removeChildren, select, type XmlElement } from '../../musicxml/xml';

const isHidden = ({ attributes }: XmlElement) => attributes['print-object'] === 'no';
const mainBeam = (note: XmlElement) => child(note, 'beam')?.text;
const unbeam = (note: XmlElement) => removeChildren(note, ({ name }) => name === 'beam');

/** Makes a beam begin at the first of one voice's beamed notes, and end at the last. */
export function closeBeam(notes: XmlElement[]): void {
  const beamed = notes.filter(mainBeam);
  const close = (note: XmlElement | undefined, end: string, otherEnd: string) => {
    if (note && mainBeam(note) === otherEnd) unbeam(note);
    for (const beam of select(note, 'beam')) if (beam.text === 'continue') beam.text = end;
  };
  close(beamed[0], 'begin', 'end');
  close(beamed.at(-1), 'end', 'begin');
}

function beamGroups(notes: XmlElement[]): XmlElement[][] {
  const groups: XmlElement[][] = [];
  for (const note of notes.filter(mainBeam)) {
    const group = groups.at(-1);
    if (group && mainBeam(note) !== 'begin') group.push(note);
    else groups.push([note]);
  }
  return groups;
}

/** Chords, each as its notes with the one that bears the stem first. */
function chordsOf(notes: XmlElement[]): XmlElement[][] {
  const chords: XmlElement[][] = [];
  for (const note of notes) {
    const chord = child(note, 'chord') && chords.at(-1);
    if (chord) chord.push(note);
    else chords.push([note]);
  }
  return chords;
}

/** A note that is not printed still takes room and pushes other voices aside, so it becomes a gap if no line ends on it. */
function silence(note: XmlElement): void {
  const marks = select(note, 'notations').flatMap(({ children }) => children);
  if (!child(note, 'pitch') || child(note, 'grace') || marks.some(({ name }) => /tied|slur|gliss|slide/.test(name)))
    return;
  if (select(note, 'notations', 'ornaments', 'wavy-line').length > 0) return;
  note.children = [element('rest'), ...note.children.filter(({ name }) => !/^(pitch|accidental|stem)$/.test(name))];
}

export function normaliseBeams(bars: Bar[]): void {
  for (const { items } of bars) {
    const notes = items.filter((item) => item.element.name === 'note');
    if (!notes.some((note) => isHidden(note.element))) continue;
    for (const voice of groupBy(notes, ({ part, run, length }) => `${part} ${run} ${length === 0}`)) {
      const chords = chordsOf(voice.map((note) => note.element));
      const unseen = new Set(chords.filter((chord) => chord.every(isHidden)).map(([lead]) => lead));
      for (const group of beamGroups(chords.flatMap((chord) => chord.slice(0, 1)))) {
        if (!group.some((note) => unseen.has(note))) continue;
        for (const note of group) if (unseen.has(note)) unbeam(note);
        closeBeam(group);
      }
      for (const [note, ...others] of chords) if (note && others.length === 0 && unseen.has(note)) silence(note);
    }
  }
}
