/** Cuts a measure into shorter ones with no barline between them, so that it can run over several systems. */
import { child, element, numberOf, removeChildren, select, textOf, type XmlElement } from '../musicxml/xml';
import { holding, notationsFor } from './markup';
import { DIVISIONS } from './retime';

interface Timed {
  item: XmlElement;
  /** In divisions. */
  at: number;
  length: number;
  /** Counts the backups before it. */
  run: number;
}

const HIDDEN_TUPLET = { bracket: 'no', 'show-number': 'none' };
const gcd = (a: number, b: number): number => (b === 0 ? a : gcd(b, a % b));
const duration = (length: number) => element('duration', {}, String(length));

/** Verovio spaces a note by its printed value, so a hidden tuplet is what makes it last `length`. */
function stretch(note: XmlElement, printed: number, length: number): void {
  const common = gcd(printed, length);
  const ratio = [
    element('actual-notes', {}, String(printed / common)),
    element('normal-notes', {}, String(length / common)),
  ];
  removeChildren(note, ({ name }) => name === 'duration');
  note.children.push(duration(length), holding('time-modification', ...ratio));
  if (child(note, 'chord')) return;
  const ends = ['start', 'stop'].map((type) => element('tuplet', { type, ...HIDDEN_TUPLET }));
  notationsFor(note).children.push(...ends);
}

/** A gap before a note. Verovio's own filling of gaps is wrong unless they are made of plain note values. */
function spacer(length: number, next: XmlElement): XmlElement {
  if (next.name !== 'note' || length % (DIVISIONS / 64) === 0) return holding('forward', duration(length));
  const place = next.children.filter(({ name }) => name === 'voice' || name === 'staff');
  const rest = holding('note', element('rest'), element('type', {}, 'quarter'), ...place);
  rest.attributes['print-object'] = 'no';
  stretch(rest, DIVISIONS, length);
  return rest;
}

function timed(measure: XmlElement): Timed[] {
  let [cursor, chordAt, run] = [0, 0, 0];
  return measure.children.flatMap((item) => {
    const length = numberOf(item, 'duration') ?? 0;
    if (item.name === 'backup') run++;
    if (item.name === 'backup' || item.name === 'forward') {
      cursor += item.name === 'backup' ? -length : length;
      return [];
    }
    if (item.name !== 'note') {
      const at = cursor + (numberOf(item, 'offset') ?? 0);
      removeChildren(item, ({ name }) => name === 'offset');
      return { item, at: Math.max(0, at), length: 0, run };
    }
    if (!child(item, 'chord')) [chordAt, cursor] = [cursor, cursor + length];
    return { item, at: chordAt, length, run };
  });
}

/** Ends the beams and tuplets of one voice at each cut, and begins them again after it. */
function closeGroups(pieces: XmlElement[][]): void {
  const open: XmlElement[] = [];
  for (const notes of pieces) {
    const [first, last] = [notes[0], notes.at(-1)];
    if (!first || !last) continue;
    const resumed = open.map(({ attributes }) => element('tuplet', { ...attributes, ...HIDDEN_TUPLET }));
    for (const tuplet of notes.flatMap((note) => select(note, 'notations', 'tuplet'))) {
      if (tuplet.attributes.type === 'start') open.push(tuplet);
      else open.pop();
    }
    notationsFor(first).children.unshift(...resumed);
    const stops = open.map(({ attributes: { number } }) => element('tuplet', { type: 'stop', number }));
    notationsFor(last).children.push(...stops);

    const rebeam = (note: XmlElement, through: string, outer: string) => {
      if (child(note, 'beam')?.text === outer) removeChildren(note, ({ name }) => name === 'beam');
      for (const beam of select(note, 'beam')) if (beam.text === 'continue') beam.text = through;
    };
    const beamed = notes.filter((note) => child(note, 'beam'));
    if (beamed[0]) rebeam(beamed[0], 'begin', 'end');
    rebeam(beamed.at(-1) ?? last, 'end', 'begin');
  }
}

const isStop = (item: XmlElement) =>
  select(item, 'direction-type').some(({ children }) => children.some(({ attributes }) => attributes.type === 'stop'));

/** `beats` are the cuts, in order. The measure must have been retimed, and is left as it was. */
export function splitMeasure(measure: XmlElement, beats: number[]): XmlElement[] {
  const starts = [0, ...beats.map((beat) => Math.round(beat * DIVISIONS))];
  const slack = DIVISIONS / 100;
  const pieces = starts.map((): Timed[] => []);
  let notePiece = 0;
  for (const placed of timed(structuredClone(measure))) {
    const { item, at } = placed;
    let piece = Math.max(
      0,
      starts.findLastIndex((start) => at > start + (isStop(item) ? slack : -slack)),
    );
    if (item.name === 'barline') piece = item.attributes.location === 'left' ? 0 : beats.length;
    if (item.name === 'note') notePiece = piece;
    // An octave line ends on the note that is written before its stop.
    else if (isStop(item) && select(item, 'direction-type', 'octave-shift').length > 0) piece = notePiece;
    pieces[piece]?.push(placed);
  }

  const isLead = ({ item, length }: Timed) => length > 0 && !child(item, 'chord');
  for (const run of new Set(pieces.flat().map((placed) => placed.run))) {
    closeGroups(
      pieces.map((piece) => piece.filter((placed) => placed.run === run && isLead(placed)).map(({ item }) => item)),
    );
  }

  return pieces.map((piece, index) => {
    const [start = 0, end = Infinity] = starts.slice(index);
    const children: XmlElement[] = [];
    let cursor = 0;
    let run = piece[0]?.run;
    for (const placed of piece) {
      const { item } = placed;
      const at = Math.min(placed.at, end) - start;
      const isPlain = !child(item, 'time-modification') && !child(item, 'beam');
      if (placed.length > 0 && start + at + placed.length > end + slack && isPlain) {
        const rest = child(item, 'rest');
        if (rest && (rest.attributes.measure === 'yes' || !textOf(item, 'type'))) {
          rest.attributes.measure = undefined;
          item.children = [
            ...item.children.filter(({ name }) => name !== 'type' && name !== 'dot'),
            element('type', {}, 'whole'),
          ];
          placed.length = 4 * DIVISIONS;
        }
        stretch(item, placed.length, end - start - at);
      }
      if (item.name === 'note' ? !child(item, 'chord') : item.name !== 'barline') {
        if (placed.run !== run) [cursor, run] = [children.push(holding('backup', duration(cursor))) && 0, placed.run];
        if (at > cursor + slack) children.push(spacer(at - cursor, item));
        if (at < cursor - slack) children.push(holding('backup', duration(cursor - at)));
        cursor = at + (isLead(placed) ? (numberOf(item, 'duration') ?? 0) : 0);
      }
      children.push(item);
    }
    if (index < beats.length) {
      children.push({ ...holding('barline', element('bar-style', {}, 'none')), attributes: { location: 'right' } });
    }
    const { id, number } = measure.attributes;
    return {
      ...element('measure', index === 0 ? { id, number } : { id: `${id}-${index}`, number: `(${number})` }),
      children,
    };
  });
}
