/** Writes one part of a piece as a MusicXML measure, in which each note starts exactly when it should. */
import { groupBy } from '../musicxml/lists';
import { SAME_MOMENT } from '../musicxml/placement';
import { child, element, numberOf, select, textOf, type XmlElement } from '../musicxml/xml';
import { holding, marksOf, notationsFor, replaceChildren } from './markup';
import { holds, type Piece } from './pieces';
import { DIVISIONS } from './retime';
import { closeBeam } from './tidyBeams';

interface Timed {
  item: XmlElement;
  /** In divisions. */
  at: number;
  length: number;
  /** Counts the backups before it. */
  run: number;
}

const SLACK = SAME_MOMENT * DIVISIONS;
/** Added to the number of a voice that is already sounding on its staff. */
const OTHER_VOICE = 20;

const number = (name: string, value: number) => element(name, {}, String(value));
const isLead = ({ item, length }: Timed) => length > 0 && !child(item, 'chord');

const isTiedTo = (note: XmlElement) =>
  select(note, 'notations', 'tied').some(({ attributes }) => attributes.type === 'stop');
const stopIn = (item: XmlElement) => marksOf(item).find(({ attributes }) => attributes.type === 'stop');

function timed(measure: XmlElement): Timed[] {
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

/** A hairpin or pedal that ends at a cut ends before it, and an octave line ends with the note written before its stop. */
function itemsIn(all: Timed[], piece: Piece): Timed[] {
  let noteAt = 0;
  return all.filter(({ item, at }) => {
    if (item.name === 'barline') return item.attributes.location === 'left' ? piece.from === 0 : piece.to === Infinity;
    if (item.name === 'note') noteAt = at;
    const stop = stopIn(item);
    const place = !stop ? at : stop.name === 'octave-shift' ? noteAt : Math.max(0, at - 2 * SLACK);
    return holds(piece, place / DIVISIONS);
  });
}

/** The tuplets that are still open after these notes of one voice. */
function openTuplets(notes: XmlElement[]): XmlElement[] {
  const open: XmlElement[] = [];
  for (const tuplet of notes.flatMap((note) => select(note, 'notations', 'tuplet'))) {
    if (tuplet.attributes.type === 'start') open.push(tuplet);
    else open.pop();
  }
  return open;
}

/** Begins again the beams and tuplets that run into one voice's notes, and ends those that run out of them. */
function closeGroups(before: XmlElement[], notes: XmlElement[]): void {
  const [first, last] = [notes[0], notes.at(-1)];
  if (!first || !last) return;
  const unprinted = { bracket: 'no', 'show-number': 'none' };
  const resumed = openTuplets(before).map(({ attributes }) => element('tuplet', { ...attributes, ...unprinted }));
  notationsFor(first).children.unshift(...resumed);
  const stops = openTuplets(notes).map(({ attributes }) => element('tuplet', { ...attributes, type: 'stop' }));
  notationsFor(last).children.push(...stops.reverse());
  closeBeam(notes);
}

/** A note that is held over a cut keeps its printed value, but takes room only up to the cut. */
function shorten(placed: Timed, length: number): void {
  placed.length = length;
  replaceChildren(placed.item, number('duration', length));
  const rest = child(placed.item, 'rest');
  if (!rest || (rest.attributes.measure !== 'yes' && child(placed.item, 'type'))) return;
  rest.attributes.measure = undefined;
  replaceChildren(placed.item, element('type', {}, 'whole'));
}

/** An accidental from before the cut is printed again, since the reader no longer has it in view. */
function restateAccidentals(all: Timed[], start: number): void {
  const pitched = all.filter(({ item }) => child(item, 'pitch') && item.attributes['print-object'] !== 'no');
  const placeOf = ({ item }: Timed) =>
    textOf(item, 'staff') + ['step', 'octave'].map((name) => textOf(child(item, 'pitch'), name)).join('');
  for (const notes of groupBy(
    pitched.sort((a, b) => a.at - b.at),
    placeOf,
  )) {
    const last = notes.findLast(({ item, at }) => at < start - SLACK && child(item, 'accidental'));
    const next = notes.find(({ item, at }) => at >= start - SLACK && !isTiedTo(item))?.item;
    if (next && !child(next, 'accidental')) next.children.push(...select(last?.item, 'accidental'));
  }
}

function cutOut(measure: XmlElement, piece: Piece): Timed[] {
  const all = timed(structuredClone(measure));
  const kept = itemsIn(all, piece);
  const [start, end] = [Math.round(piece.from * DIVISIONS), Math.round(piece.to * DIVISIONS)];
  restateAccidentals(all, start);
  for (const [run, notes] of Map.groupBy(kept.filter(isLead), (placed) => placed.run)) {
    const before = all.filter((placed) => placed.run === run && placed.at < start - SLACK);
    closeGroups(...([before, notes].map((some) => some.map(({ item }) => item)) as [XmlElement[], XmlElement[]]));
  }
  for (const placed of kept) {
    if (placed.length > 0 && placed.at + placed.length > end) shorten(placed, end - placed.at);
    placed.at = Math.max(0, Math.min(placed.at, end) - start);
  }
  return kept;
}

/** Verovio fills a `<forward>` wrongly unless it is made of plain note values, so a gap is an unprinted rest. */
function gapBefore(note: XmlElement, length: number): XmlElement {
  const place = note.children.filter(({ name }) => name === 'voice' || name === 'staff');
  const rest = holding('note', element('rest'), number('duration', length), element('type', {}, 'quarter'), ...place);
  return { ...rest, attributes: { 'print-object': 'no' } };
}

/** Verovio puts a measure's first voice on the top staff, wherever it is written. This empty one takes that place. */
const FALSE_START = [
  gapBefore(holding('note', number('voice', OTHER_VOICE), number('staff', 1)), 1),
  holding('backup', number('duration', 1)),
];

/** `busyUntil` tells when each voice of each staff ends. Verovio would put a second line of that voice after the first. */
function writeRun(run: Timed[], busyUntil: Map<string, number>): XmlElement[] {
  const first = run.find(({ item }) => item.name === 'note');
  const staff = textOf(first?.item, 'staff');
  let voice = numberOf(first?.item, 'voice') ?? 1;
  while (first && (busyUntil.get(`${staff} ${voice}`) ?? 0) > first.at + SLACK) voice += OTHER_VOICE;

  let cursor = busyUntil.get(`${staff} ${voice}`) ?? 0;
  const written = cursor > 0 ? [holding('forward', number('duration', cursor))] : [];
  for (const placed of run) {
    const item = { ...placed.item };
    if (item.name === 'note') {
      replaceChildren(item, number('voice', voice));
      if (!child(item, 'chord') && placed.at > cursor + SLACK) {
        written.push(gapBefore(item, placed.at - cursor));
        cursor = placed.at;
      }
      if (isLead(placed)) cursor += placed.length;
      // Verovio moves on by the length of a chord's last note.
      else if (placed.length > 0) replaceChildren(item, number('duration', cursor - placed.at));
    }
    written.push(item);
  }
  if (first) busyUntil.set(`${staff} ${voice}`, cursor);
  return [...written, holding('backup', number('duration', cursor))];
}

/** An octave line is tied to the notes beside it in the file. Other directions only have a time. */
const floats = ({ item }: Timed) =>
  item.name === 'harmony' || (item.name === 'direction' && !marksOf(item).some(({ name }) => name === 'octave-shift'));

/** In order of time, by which Verovio pairs pedal marks. It reads an `<offset>` into 16 bits, so none is left. */
function writeDirections(directions: Timed[]): XmlElement[] {
  const rank = ({ item }: Timed) => (stopIn(item) ? 0 : 1);
  return directions
    .sort((a, b) => a.at - b.at || rank(a) - rank(b))
    .flatMap(({ item, at }) => [
      holding('forward', number('duration', at)),
      { ...item, children: item.children.filter(({ name }) => name !== 'offset') },
      holding('backup', number('duration', at)),
    ]);
}

/** The measure must have been retimed, and is left as it was. */
export function writePiece(measure: XmlElement, piece: Piece): XmlElement {
  const { id, bar, from, to } = piece;
  const items = from === 0 && to === Infinity ? timed(measure) : cutOut(measure, piece);
  const busyUntil = new Map<string, number>();
  const runs = groupBy(
    items.filter((placed) => !floats(placed)),
    ({ run }) => run,
  );
  const children = [...runs.flatMap((run) => writeRun(run, busyUntil)), ...writeDirections(items.filter(floats))];
  const first = children.findIndex(({ name }) => name === 'note');
  if ((numberOf(children[first], 'staff') ?? 1) > 1) children.splice(first, 0, ...FALSE_START);
  return { ...element('measure', { id, number: from === 0 ? bar.label : `(${bar.label})` }), children };
}
