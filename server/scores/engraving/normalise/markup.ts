/** Small steps in rewriting MusicXML. */
import type { Direction } from '../../musicxml/directions';
import type { Part } from '../../musicxml/parts';
import { child, element, removeChildren, select, type XmlElement } from '../../musicxml/xml';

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

export const marksOf = (direction: XmlElement) =>
  select(direction, 'direction-type').flatMap(({ children }) => children);

/** Gives `parent` a new list of children, with `replacement` for those of its name. */
export function replaceChildren(parent: XmlElement, replacement: XmlElement): void {
  parent.children = [...parent.children.filter(({ name }) => name !== replacement.name), replacement];
}

/** Copies of what puts a direction at its moment and on its staff. */
export const placeOf = (direction: XmlElement) =>
  structuredClone(direction.children.filter(({ name }) => name === 'offset' || name === 'staff'));

export function insertBefore(parts: Part[], { part, bar, element: next }: Direction, added: XmlElement): void {
  const siblings = parts[part]?.measures[bar.index]?.children ?? [];
  siblings.splice(siblings.indexOf(next), 0, added);
}
