/** Rewrites a score for our own pages. Fonts, colours, layout and whatever points outside the file are left behind. */
import type { Notation } from '../../musicxml/readScore';
import { removeChildren, walk, type XmlElement } from '../../musicxml/xml';
import { retime } from './retime';
import type { Source } from '../verovio/source';
import { clefAt, staffIndex, stepOf, takeStaves, type Staff } from './staves';
import { tidyBeams } from './tidyBeams';
import { tidyDynamics } from './tidyDynamics';
import { tidyNotes } from './tidyNotes';
import { tidyOctaves } from './tidyOctaves';
import { tidyPedal } from './tidyPedal';
import { tidySlurs } from './tidySlurs';
import { tidyText } from './tidyText';

const DROPPED_ELEMENTS = new Set([
  ...['image', 'link', 'bookmark', 'instrument'],
  ...['print', 'part-symbol', 'staff-details'],
  // It would merge measures, each of which needs a box, or put a repeat sign in place of their notes.
  'measure-style',
]);
const DROPPED_ATTRIBUTES =
  /^(id|color|width|use-symbols|font-(family|size)|(default|relative)-[xy]|bezier-.*|xlink:.*|xml:.*)$/;

function tidyElement(part: XmlElement): void {
  for (const key in part.attributes) if (DROPPED_ATTRIBUTES.test(key)) part.attributes[key] = undefined;
  removeChildren(part, ({ name }) => DROPPED_ELEMENTS.has(name));
}

/** Changes the tree, and gives each note an id. */
export function tidyScore(notation: Notation, warnings: string[]): Source {
  const { parts, bars, notes } = notation;
  tidyNotes(notation);
  tidySlurs(notes);
  tidyBeams(bars);
  tidyText(notation, warnings);
  retime(notation);
  tidyDynamics(notation);
  tidyPedal(notation);
  const shifts = tidyOctaves(notation);
  const staves = takeStaves(notation);
  for (const measure of parts.flatMap(({ measures }) => measures)) walk(measure, tidyElement);

  const steps: Source['steps'] = new Map();
  notes.forEach((note, index) => {
    const clef = clefAt(staves[staffIndex(notation, note)] as Staff, note.position);
    note.element.attributes.id = `note-${index}`;
    steps.set(note.element.attributes.id, stepOf(note.degree - 7 * (shifts.get(note) ?? 0), clef));
  });
  return { parts, bars, notes, staves, steps, delays: new Map() };
}
