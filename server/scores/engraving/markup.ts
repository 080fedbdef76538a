/** Small steps in rewriting MusicXML. */
import { child, element, removeChildren, select, type XmlElement } from '../musicxml/xml';

export const holding = (name: string, ...children: XmlElement[]): XmlElement => ({ ...element(name), children });

/** A note's `<notations>`, which it is given if it has none. */
export function notationsFor(note: XmlElement): XmlElement {
  const notations = child(note, 'notations') ?? element('notations');
  if (!note.children.includes(notations)) note.children.push(notations);
  return notations;
}

export function removeNotations(note: XmlElement, unwanted: (notation: XmlElement) => boolean): void {
  for (const notations of select(note, 'notations')) removeChildren(notations, unwanted);
}

export function removeMarks(direction: XmlElement, unwanted: (mark: XmlElement) => boolean): void {
  for (const type of select(direction, 'direction-type')) removeChildren(type, unwanted);
}

export const directionOf = (mark: XmlElement, ...place: XmlElement[]) =>
  holding('direction', holding('direction-type', mark), ...place);
