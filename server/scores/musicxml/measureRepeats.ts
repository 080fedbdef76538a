/** Writes out the notes that measure-repeat signs stand for, so that they are played and printed like any others. */
import { Refusal } from '../../refusal';
import type { Part } from './parts';
import { placePart, SAME_MOMENT, type Placed } from './placement';
import { child, element, numberOf, removeChildren, select, toNumber, type XmlElement } from './xml';

/** As many as a dense score of the most measures allowed has in all. */
const MAX_COPIED_NOTES = 150_000;

const signsIn = (measure: XmlElement) =>
  select(measure, 'attributes', 'measure-style').flatMap((style) =>
    select(style, 'measure-repeat').map((sign) => ({ style, sign })),
  );
const isNote = ({ element }: Placed) => element.name === 'note';

/** A staff's notes and rests. A chord stays with its first note. */
function notesOn(items: Placed[], staff: number): Placed[] {
  let isOwn = false;
  return items.filter(isNote).filter((item) => (child(item.element, 'chord') ? isOwn : (isOwn = item.staff === staff)));
}

/** The items as a measure's content, with the moves that lead from each to the next. */
function sequence(items: Placed[], divisions: number): XmlElement[] {
  let cursor = 0;
  return items.flatMap((item) => {
    const { element: next, beat, length } = item;
    if (next.name === 'backup' || next.name === 'forward') return [];
    const duration = isNote(item) ? child(next, 'duration') : undefined;
    if (duration) duration.text = String(length * divisions);
    if (child(next, 'chord') || next.name === 'barline') return next;
    const distance = beat - cursor;
    cursor = beat + (duration ? length : 0);
    if (Math.abs(distance) < SAME_MOMENT) return next;
    const children = [element('duration', {}, String(Math.abs(distance) * divisions))];
    return [{ ...element(distance < 0 ? 'backup' : 'forward'), children }, next];
  });
}

export function writeOutMeasureRepeats(part: Part): void {
  if (!part.measures.some((measure) => signsIn(measure).length > 0)) return;
  const placed = placePart(part, 0);
  /** For each staff under a sign, how many measures back it looks. */
  const spans = new Map<number, number>();
  let divisions = 1;
  let copied = 0;

  part.measures.forEach((measure, index) => {
    for (const set of select(measure, 'attributes')) divisions = numberOf(set, 'divisions') || divisions;
    for (const { style, sign } of signsIn(measure)) {
      const span = sign.attributes.type === 'stop' ? 0 : Math.max(1, Math.floor(toNumber(sign.text) ?? 1));
      for (let staff = 0; staff < part.staves; staff++) {
        if ((toNumber(style.attributes.number) ?? staff + 1) === staff + 1) spans.set(staff, span);
      }
      for (const set of select(measure, 'attributes')) removeChildren(set, (candidate) => candidate === style);
    }

    for (const [staff, span] of spans) {
      const items = placed[index] ?? [];
      const rests = new Set(notesOn(items, staff));
      // Notes of its own end a sign that the file never stops, or are the repeat already written out.
      if (span === 0 || [...rests].some((item) => child(item.element, 'pitch'))) {
        spans.delete(staff);
        continue;
      }
      const copies = notesOn(placed[index - span] ?? [], staff);
      if (copies.length === 0) continue;
      copied += copies.length;
      if (copied > MAX_COPIED_NOTES) {
        const limit = MAX_COPIED_NOTES.toLocaleString('en');
        throw new Refusal('too_many_notes', `The score's measure-repeat signs stand for more than ${limit} notes.`);
      }
      const kept = items.filter((item) => !rests.has(item));
      const closing = kept.filter(
        ({ element }) => element.name === 'barline' && element.attributes.location !== 'left',
      );
      placed[index] = [...kept.filter((item) => !closing.includes(item)), ...structuredClone(copies), ...closing];
      measure.children = sequence(placed[index], divisions);
    }
  });
}
