/** The elements of a retimed measure, each with its moment. */
import { SAME_MOMENT } from '../../musicxml/placement';
import { child, element, numberOf, type XmlElement } from '../../musicxml/xml';
import { marksOf } from '../normalise/markup';
import { DIVISIONS } from '../normalise/retime';

export interface Timed {
  item: XmlElement;
  /** In divisions. */
  at: number;
  length: number;
  /** Counts the backups before it. */
  run: number;
}

export const SLACK = SAME_MOMENT * DIVISIONS;

export const numbered = (name: string, value: number) => element(name, {}, String(value));
export const isLead = ({ item, length }: Timed) => length > 0 && !child(item, 'chord');

export const stopIn = (item: XmlElement) => marksOf(item).find(({ attributes }) => attributes.type === 'stop');

export function timed(measure: XmlElement): Timed[] {
  let [cursor, chordAt, run] = [0, 0, 0];
  return measure.children.flatMap((item) => {
    const length = numberOf(item, 'duration') ?? 0;
    if (item.name === 'backup') run++;
    if (item.name === 'backup' || item.name === 'forward') {
      cursor += item.name === 'backup' ? -length : length;
      return [];
    }
    if (item.name !== 'note')
      return { item, at: Math.max(0, cursor + (numberOf(item, 'offset') ?? 0)), length: 0, run };
    if (!child(item, 'chord')) [chordAt, cursor] = [cursor, cursor + length];
    return { item, at: chordAt, length, run };
  });
}
