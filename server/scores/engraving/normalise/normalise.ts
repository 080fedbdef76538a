/** Rewrites a score for our own pages. Fonts, colours, layout and references outside the file are removed. */
import type { Notation } from '../../musicxml/readScore';
import { removeChildren, walk, type XmlElement } from '../../musicxml/xml';
import { retime } from './retime';
import type { Source } from '../verovio/source';
import { clefAt, staffIndex, stepOf, takeStaves, type Staff } from './staves';
import { normaliseBeams } from './beams';
import { normaliseDynamics } from './dynamics';
import { normaliseNotes } from './notes';
import { normaliseOctaves } from './octaves';
import { normalisePedal } from './pedal';
import { normaliseSlurs } from './slurs';
import { normaliseText } from './text';

const DROPPED_ELEMENTS = new Set([
  ...['image', 'link', 'bookmark', 'instrument'],
  ...['print', 'part-symbol', 'staff-details'],
  // It would merge measures, each of which needs a box, or put a repeat sign in place of their notes.
  'measure-style',
]);
const DROPPED_ATTRIBUTES =
  /^(id|color|width|use-symbols|font-(family|size)|(default|relative)-[xy]|bezier-.*|xlink:.*|xml:.*)$/;

function normaliseElement(part: XmlElement): void {
  for (const key in part.attributes) if (DROPPED_ATTRIBUTES.test(key)) part.attributes[key] = undefined;
  removeChildren(part, ({ name }) => DROPPED_ELEMENTS.has(name));
}

/** Changes the tree, and gives each note an id. */
export function normaliseScore(notation: Notation, warnings: string[]): Source {
  const { parts, bars, notes } = notation;
  normaliseNotes(notation);
  normaliseSlurs(notes);
  normaliseBeams(bars);
  normaliseText(notation, warnings);
  retime(notation);
  normaliseDynamics(notation);
  normalisePedal(notation);
  const shifts = normaliseOctaves(notation);
  const staves = takeStaves(notation);
  for (const measure of parts.flatMap(({ measures }) => measures)) walk(measure, normaliseElement);

  const steps: Source['steps'] = new Map();
  notes.forEach((note, index) => {
    const clef = clefAt(staves[staffIndex(notation, note)] as Staff, note.position);
    note.element.attributes.id = `note-${index}`;
    steps.set(note.element.attributes.id, stepOf(note.degree - 7 * (shifts.get(note) ?? 0), clef));
  });
  return { parts, bars, notes, staves, steps, delays: new Map() };
}
