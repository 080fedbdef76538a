/** Verovio loses every later pedal line after a "change" or a release with no press, so lines become plain pairs. */
import type { Notation } from '../musicxml/readScore';
import { element, removeChildren, select } from '../musicxml/xml';

const RELEASES = ['stop', 'discontinue'];

export function tidyPedal({ directions, parts }: Notation): void {
  const moves = directions.flatMap((direction) =>
    direction.marks
      .filter(({ name, attributes }) => name === 'pedal' && attributes.line === 'yes' && attributes.type !== 'continue')
      .map((pedal) => ({ ...direction, pedal, presses: !RELEASES.includes(pedal.attributes.type ?? '') })),
  );
  // At one moment the release comes first, whichever the file lists first.
  moves.sort((a, b) => a.position - b.position || Number(a.presses) - Number(b.presses));

  let isDown = false;
  for (const { element: direction, part, bar, pedal, presses } of moves) {
    pedal.attributes.type = presses ? 'start' : 'stop';
    if (presses && isDown) {
      const mark = {
        ...element('direction-type'),
        children: [element('pedal', { ...pedal.attributes, type: 'stop' })],
      };
      const place = direction.children.filter(({ name }) => name === 'offset' || name === 'staff');
      const release = { ...direction, children: [mark, ...structuredClone(place)] };
      const siblings = parts[part]?.measures[bar.index]?.children ?? [];
      siblings.splice(siblings.indexOf(direction), 0, release);
    } else if (!presses && !isDown) {
      for (const holder of select(direction, 'direction-type')) removeChildren(holder, (mark) => mark === pedal);
    }
    isDown = presses;
  }
}
