/** The directions of a score in the order of time, with the parts that several readers need. */
import type { Bar } from './bars';
import { groupBy } from './lists';
import { SAME_MOMENT, type Placed } from './placement';
import { child, select, type XmlElement } from './xml';

export interface Direction extends Placed {
  bar: Bar;
  /** Quarter notes from the score's start. */
  position: number;
  /** The contents of its `<direction-type>` elements. */
  marks: XmlElement[];
  words: string;
  /** The attributes of its `<sound>`. */
  sound: XmlElement['attributes'];
}

/** Groups directions by time. The end of one measure and the start of the next are the same moment. */
export function byMoment(directions: Direction[]): [Direction, ...Direction[]][] {
  return groupBy(directions, ({ position }) => Math.round(position / SAME_MOMENT)) as [Direction, ...Direction[]][];
}

export function readDirections(bars: Bar[]): Direction[] {
  return bars.flatMap((bar) =>
    bar.items
      .filter(({ element }) => element.name === 'direction' || element.name === 'sound')
      .map((item) => {
        const { element } = item;
        const beat = Math.min(item.beat, bar.quarters);
        const marks = select(element, 'direction-type').flatMap(({ children }) => children);
        const texts = marks.filter(({ name }) => name === 'words').map(({ text }) => text);
        const words = texts.join(' ').replace(/\s+/g, ' ').trim().slice(0, 200);
        const sound = (element.name === 'sound' ? element : child(element, 'sound'))?.attributes ?? {};
        return { ...item, bar, beat, position: bar.start + beat, marks, words, sound };
      })
      .sort((a, b) => a.beat - b.beat),
  );
}
