/** Verovio pairs the ends of slurs in the file's order, which goes wrong across voices. This pairs them in time. */
import type { Note } from '../../musicxml/notes';
import { select, type XmlElement } from '../../musicxml/xml';
import { removeNotations } from './markup';

interface End {
  note: Note;
  slur: XmlElement;
}

const isStart = ({ slur }: End) => slur.attributes.type === 'start';
const numberOf = ({ note, slur }: End) => `${note.part} ${slur.attributes.number ?? 1}`;
const remove = ({ note, slur }: End) => removeNotations(note.element, (notation) => notation === slur);

/** Grace notes come before their note in the file's order. On one chord, a slur ends before the next begins. */
function inOrder(a: End, b: End): number {
  const byPlace = a.note.position - b.note.position || Number(b.note.isGrace) - Number(a.note.isGrace);
  return byPlace || (a.note.isGrace && a.note !== b.note ? 0 : Number(isStart(a)) - Number(isStart(b)));
}

/** Gives each slur a number of its own, and drops loose ends. */
export function normaliseSlurs(notes: Note[]): void {
  const ends = notes.flatMap((note) => select(note.element, 'notations', 'slur').map((slur) => ({ note, slur })));
  let open: End[] = [];
  ends.sort(inOrder).forEach((end, index) => {
    if (isStart(end)) return void open.push(end);
    const same = end.slur.attributes.type === 'stop' ? open.filter((other) => numberOf(other) === numberOf(end)) : [];
    const start = same.findLast(({ note }) => note.voice === end.note.voice) ?? same.at(-1);
    if (!start) return remove(end);
    open = open.filter((other) => other !== start);
    start.slur.attributes.number = end.slur.attributes.number = String(index);
  });
  open.forEach(remove);
}
