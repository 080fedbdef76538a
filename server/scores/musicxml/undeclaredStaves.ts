import { child, element, numberOf, select, toNumber, type XmlElement } from './xml';

/** Some files leave `<staves>` out, and only give the lower staff a clef and notes. This writes it in. */
export function declareStaves(part: XmlElement): void {
  const sets = select(part, 'measure', 'attributes');
  if (!sets[0] || sets.some((set) => child(set, 'staves'))) return;
  const withClef = new Set(sets.flatMap((set) => select(set, 'clef')).map((clef) => toNumber(clef.attributes.number)));
  const withNotes = new Set(select(part, 'measure', 'note').map((note) => numberOf(note, 'staff')));
  let staves = 1;
  while (withClef.has(staves + 1) && withNotes.has(staves + 1)) staves++;
  if (staves > 1) sets[0].children.push(element('staves', {}, String(staves)));
}
