/** Cuts one system's share out of a measure that is broken over several. */
import { child, element, select, textOf, type XmlElement } from '../../musicxml/xml';
import { notationsFor, replaceChildren } from '../normalise/markup';
import { holds, type Segment } from '../layout/segments';
import { DIVISIONS } from '../normalise/retime';
import { closeBeam } from '../normalise/beams';
import { isLead, numbered, SLACK, stopIn, timed, type Timed } from './timed';

const itemsOf = (some: Timed[]) => some.map(({ item }) => item);
const isTiedTo = (note: XmlElement) =>
  select(note, 'notations', 'tied').some(({ attributes }) => attributes.type === 'stop');

/** A hairpin or pedal that ends at a cut ends before it, and an octave line ends with the note written before its stop. */
function itemsIn(all: Timed[], segment: Segment): Timed[] {
  let noteAt = 0;
  return all.filter(({ item, at }) => {
    if (item.name === 'barline')
      return item.attributes.location === 'left' ? segment.from === 0 : segment.to === Infinity;
    if (item.name === 'note') noteAt = at;
    const stop = stopIn(item);
    const place = !stop ? at : stop.name === 'octave-shift' ? noteAt : Math.max(0, at - 2 * SLACK);
    return holds(segment, place / DIVISIONS);
  });
}

/** The tuplets that are still open after these notes of one voice. */
function openTuplets(notes: XmlElement[]): XmlElement[] {
  const open: XmlElement[] = [];
  for (const tuplet of notes.flatMap((note) => select(note, 'notations', 'tuplet'))) {
    if (tuplet.attributes.type === 'start') open.push(tuplet);
    else open.pop();
  }
  return open;
}

/** Begins again the beams and tuplets that run into one voice's notes, and ends those that run out of them. */
function closeGroups(before: XmlElement[], notes: XmlElement[]): void {
  const [first, last] = [notes[0], notes.at(-1)];
  if (!first || !last) return;
  const unprinted = { bracket: 'no', 'show-number': 'none' };
  const resumed = openTuplets(before).map(({ attributes }) => element('tuplet', { ...attributes, ...unprinted }));
  notationsFor(first).children.unshift(...resumed);
  const stops = openTuplets(notes).map(({ attributes }) => element('tuplet', { ...attributes, type: 'stop' }));
  notationsFor(last).children.push(...stops.reverse());
  closeBeam(notes);
}

/** A note that is held over a cut keeps its printed value, but takes room only up to the cut. */
function shorten(placed: Timed, length: number): void {
  placed.length = length;
  replaceChildren(placed.item, numbered('duration', length));
  const rest = child(placed.item, 'rest');
  if (!rest || (rest.attributes.measure !== 'yes' && child(placed.item, 'type'))) return;
  rest.attributes.measure = undefined;
  replaceChildren(placed.item, element('type', {}, 'whole'));
}

/** An accidental from before the cut is printed again, since the reader no longer has it in view. */
function restateAccidentals(all: Timed[], kept: Timed[], start: number): void {
  const isPrinted = ({ item }: Timed) => child(item, 'pitch') && item.attributes['print-object'] !== 'no';
  const lineOf = ({ item }: Timed) =>
    textOf(item, 'staff') + textOf(child(item, 'pitch'), 'step') + textOf(child(item, 'pitch'), 'octave');
  const inTime = (some: Timed[]) => some.filter(isPrinted).sort((a, b) => a.at - b.at);
  const earlier = inTime(all.filter(({ item, at }) => at < start - SLACK && child(item, 'accidental')));
  const inForce = new Map(earlier.map((placed) => [lineOf(placed), select(placed.item, 'accidental')]));
  for (const placed of inTime(kept).filter(({ item }) => !isTiedTo(item))) {
    if (!child(placed.item, 'accidental')) placed.item.children.push(...(inForce.get(lineOf(placed)) ?? []));
    inForce.delete(lineOf(placed));
  }
}

export function cutSegment(measure: XmlElement, segment: Segment): Timed[] {
  const all = timed(measure);
  const kept = itemsIn(all, segment);
  for (const placed of kept) placed.item = structuredClone(placed.item);
  const [start, end] = [Math.round(segment.from * DIVISIONS), Math.round(segment.to * DIVISIONS)];
  restateAccidentals(all, kept, start);
  for (const [run, notes] of Map.groupBy(kept.filter(isLead), (placed) => placed.run)) {
    const before = all.filter((placed) => placed.run === run && placed.at < start - SLACK);
    closeGroups(itemsOf(before), itemsOf(notes));
  }
  for (const placed of kept) {
    if (placed.length > 0 && placed.at + placed.length > end) shorten(placed, end - placed.at);
    placed.at = Math.max(0, Math.min(placed.at, end) - start);
  }
  return kept;
}
