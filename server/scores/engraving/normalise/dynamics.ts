/** Thins out dynamics that say the same thing twice, and hairpins that run through each other. */
import type { Direction } from '../../musicxml/directions';
import { groupBy } from '../../musicxml/lists';
import { SAME_MOMENT } from '../../musicxml/placement';
import type { Notation } from '../../musicxml/readScore';
import { serializeXml, type XmlElement } from '../../musicxml/xml';
import { directionOf, insertBefore, marksOf, placeOf, removeMarks } from './markup';

interface Wedge {
  direction: Direction;
  mark: XmlElement;
}

const remove = ({ direction, mark }: Wedge) => removeMarks(direction.element, (other) => other === mark);
const isAbove = ({ element }: Direction) => element.attributes.placement === 'above';

/** The index of the space that a direction lies in: above, between or below the staves. */
const laneOf = (direction: Direction) => direction.staff + (isAbove(direction) ? 0 : 1);

/** A dynamic between two staves holds for both, so their own copies of it are dropped. */
function dropRepeats(directions: Direction[]): void {
  const dynamics = directions.flatMap((direction) =>
    marksOf(direction.element)
      .filter(({ name }) => name === 'dynamics')
      .map((mark) => ({ direction, mark, sign: mark.children.map(serializeXml).join('') })),
  );
  for (const same of groupBy(dynamics, ({ direction, sign }) => `${direction.part} ${direction.position} ${sign}`)) {
    const between = same.find(({ direction }) => laneOf(direction) === 1);
    for (const dynamic of same) {
      const { staff, element } = dynamic.direction;
      const kept = (staff < 2 && between) || same.find(({ direction }) => direction.staff === staff);
      if (kept !== dynamic) removeMarks(element, (mark) => mark === dynamic.mark);
    }
  }
}

/** Files give one number to several hairpins at once. Each pair of ends gets its own, and loose ends are dropped. */
function pairHairpins(directions: Direction[]): { start: Wedge; stop: Wedge }[] {
  const isStop = ({ mark }: Wedge) => mark.attributes.type === 'stop';
  const wedges = directions
    .flatMap((direction) => marksOf(direction.element).map((mark) => ({ direction, mark })))
    .filter(({ mark }) => mark.name === 'wedge' && mark.attributes.type !== 'continue')
    .sort((a, b) => a.direction.position - b.direction.position || Number(isStop(b)) - Number(isStop(a)));
  const open: Wedge[] = [];
  const hairpins = wedges.flatMap((stop) => {
    const isSame = ({ direction, mark }: Wedge) =>
      direction.part === stop.direction.part &&
      (mark.attributes.number ?? '1') === (stop.mark.attributes.number ?? '1');
    const same = open.filter(isSame);
    const start = same.findLast(({ direction }) => laneOf(direction) === laneOf(stop.direction)) ?? same.at(-1);
    if (!isStop(stop)) open.push(stop);
    else if (!start) remove(stop);
    else return { start: open.splice(open.indexOf(start), 1)[0] as Wedge, stop };
    return [];
  });
  open.forEach(remove);
  hairpins.forEach((hairpin, index) => {
    for (const { mark } of Object.values(hairpin)) mark.attributes.number = String(index + 1);
  });
  return hairpins;
}

/** A hairpin ends where the next one beside it begins. A second of the same shape from the same place is dropped. */
function uncrossHairpins({ directions, parts }: Notation): void {
  const hairpins = pairHairpins(directions).sort((a, b) => a.start.direction.position - b.start.direction.position);
  for (const lane of groupBy(hairpins, ({ start: { direction } }) => `${direction.part} ${laneOf(direction)}`)) {
    lane.forEach(({ start, stop }, index) => {
      const next = lane[index + 1]?.start;
      if (!next || next.direction.position > stop.direction.position - SAME_MOMENT) return;
      if (next.direction.position > start.direction.position + SAME_MOMENT) {
        remove(stop);
        insertBefore(parts, next.direction, directionOf(stop.mark, ...placeOf(next.direction.element)));
      } else if (next.mark.attributes.type === start.mark.attributes.type) [start, stop].forEach(remove);
    });
  }
}

export function normaliseDynamics(notation: Notation): void {
  dropRepeats(notation.directions);
  uncrossHairpins(notation);
}
