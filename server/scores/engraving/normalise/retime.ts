/**
 * Writes the times that `readScore` worked out back into the score, so that what sounds together is printed together.
 * Verovio would take the small moves that make up for rounded durations as gaps in a voice.
 */
import { SAME_MOMENT } from '../../musicxml/placement';
import type { Notation } from '../../musicxml/readScore';
import { child, element, numberOf, removeChildren, select, type XmlElement } from '../../musicxml/xml';

/** Divisions per quarter note. Divisible by 64, and by 3, 5, 7 and 9. */
export const DIVISIONS = 20_160;

function setNumber(parent: XmlElement, name: string, value: number): void {
  const target = child(parent, name);
  if (target) target.text = String(Math.round(value));
}

export function retime({ parts, bars }: Notation): void {
  parts.forEach(({ measures }, part) => {
    let stated = 1;
    measures.forEach((measure, index) => {
      let cursor = 0;
      const idle = new Set<XmlElement>();
      for (const { element: item, beat, length } of bars[index]?.items.filter((placed) => placed.part === part) ?? []) {
        const distance = Math.round((beat + length) * DIVISIONS) - cursor;
        if (item.name === 'attributes') {
          stated = numberOf(item, 'divisions') || stated;
          removeChildren(item, ({ name }) => name === 'divisions');
        } else if (item.name === 'backup' || item.name === 'forward') {
          if (Math.abs(distance) < SAME_MOMENT * DIVISIONS) idle.add(item);
          else cursor += distance;
          item.name = distance < 0 ? 'backup' : 'forward';
          setNumber(item, 'duration', Math.abs(distance));
        } else if (item.name === 'note' && length > 0) {
          const isChord = child(item, 'chord');
          setNumber(item, 'duration', isChord ? length * DIVISIONS : distance);
          if (!isChord) cursor += distance;
        } else {
          for (const name of ['offset', 'duration'])
            setNumber(item, name, ((numberOf(item, name) ?? 0) * DIVISIONS) / stated);
        }
      }
      removeChildren(measure, (item) => idle.has(item));
    });

    const [first] = measures;
    if (first && select(first, 'attributes').length === 0) first.children.unshift(element('attributes'));
    child(first, 'attributes')?.children.unshift(element('divisions', {}, String(DIVISIONS)));
  });
}
