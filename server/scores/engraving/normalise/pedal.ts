/** Verovio loses every later pedal line after a "change" or a release with no press, so lines become plain pairs. */
import type { Notation } from '../../musicxml/readScore';
import { element } from '../../musicxml/xml';
import { directionOf, insertBefore, placeOf, removeMarks } from './markup';

const RELEASES = ['stop', 'discontinue'];

export function normalisePedal({ directions, parts }: Notation): void {
  const moves = directions.flatMap((direction) =>
    direction.marks
      .filter(({ name, attributes }) => name === 'pedal' && attributes.line === 'yes' && attributes.type !== 'continue')
      .map((pedal) => ({ ...direction, pedal, presses: !RELEASES.includes(pedal.attributes.type ?? '') })),
  );
  // At one moment the release comes first, whichever the file lists first.
  moves.sort((a, b) => a.position - b.position || Number(a.presses) - Number(b.presses));

  let isDown = false;
  for (const move of moves) {
    const { element: direction, pedal, presses } = move;
    pedal.attributes.type = presses ? 'start' : 'stop';
    if (presses && isDown) {
      const release = directionOf(element('pedal', { ...pedal.attributes, type: 'stop' }), ...placeOf(direction));
      insertBefore(parts, move, { ...release, attributes: direction.attributes });
    } else if (!presses && !isDown) removeMarks(direction, (mark) => mark === pedal);
    isDown = presses;
  }
}
