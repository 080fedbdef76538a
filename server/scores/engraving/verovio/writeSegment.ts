/** Writes one MusicXML part's share of a segment as a MusicXML measure, in which each note starts exactly when it should. */
import { groupBy } from '../../musicxml/lists';
import { child, element, numberOf, textOf, type XmlElement } from '../../musicxml/xml';
import { cutSegment } from './cutSegment';
import { holding, marksOf, replaceChildren } from '../normalise/markup';
import type { Segment } from '../layout/segments';
import { isLead, numbered, SLACK, stopIn, timed, type Timed } from './timed';

/** Added to the number of a voice that is already sounding on its staff. */
const OTHER_VOICE = 20;

/** Verovio fills a `<forward>` wrongly unless it is made of plain note values, so a gap is an unprinted rest. */
function gapBefore(note: XmlElement, length: number): XmlElement {
  const place = note.children.filter(({ name }) => name === 'voice' || name === 'staff');
  const rest = holding('note', element('rest'), numbered('duration', length), element('type', {}, 'quarter'), ...place);
  return { ...rest, attributes: { 'print-object': 'no' } };
}

/** Verovio puts a measure's first voice on the top staff, wherever it is written. This empty one takes that place. */
const EMPTY_FIRST_VOICE = [
  gapBefore(holding('note', numbered('voice', OTHER_VOICE), numbered('staff', 1)), 1),
  holding('backup', numbered('duration', 1)),
];

/** `busyUntil` tells when each voice of each staff ends. Verovio would put a second line of that voice after the first. */
function writeRun(run: Timed[], busyUntil: Map<string, number>): XmlElement[] {
  const first = run.find(({ item }) => item.name === 'note');
  const staff = textOf(first?.item, 'staff');
  let voice = numberOf(first?.item, 'voice') ?? 1;
  while (first && (busyUntil.get(`${staff} ${voice}`) ?? 0) > first.at + SLACK) voice += OTHER_VOICE;

  let cursor = busyUntil.get(`${staff} ${voice}`) ?? 0;
  const written = cursor > 0 ? [holding('forward', numbered('duration', cursor))] : [];
  for (const placed of run) {
    const item = { ...placed.item };
    if (item.name === 'note') {
      replaceChildren(item, numbered('voice', voice));
      if (!child(item, 'chord') && placed.at > cursor + SLACK) {
        written.push(gapBefore(item, placed.at - cursor));
        cursor = placed.at;
      }
      if (isLead(placed)) cursor += placed.length;
      // Verovio moves on by the length of a chord's last note.
      else if (placed.length > 0) replaceChildren(item, numbered('duration', cursor - placed.at));
    }
    written.push(item);
  }
  if (first) busyUntil.set(`${staff} ${voice}`, cursor);
  return [...written, holding('backup', numbered('duration', cursor))];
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
      holding('forward', numbered('duration', at)),
      { ...item, children: item.children.filter(({ name }) => name !== 'offset') },
      holding('backup', numbered('duration', at)),
    ]);
}

/** The measure must have been retimed, and is left as it was. */
export function writeSegment(measure: XmlElement, segment: Segment): XmlElement {
  const { id, bar, from, to } = segment;
  const items = from === 0 && to === Infinity ? timed(measure) : cutSegment(measure, segment);
  const busyUntil = new Map<string, number>();
  const runs = groupBy(
    items.filter((placed) => !floats(placed)),
    ({ run }) => run,
  );
  const children = [...runs.flatMap((run) => writeRun(run, busyUntil)), ...writeDirections(items.filter(floats))];
  const first = children.findIndex(({ name }) => name === 'note');
  if ((numberOf(children[first], 'staff') ?? 1) > 1) children.splice(first, 0, ...EMPTY_FIRST_VOICE);
  return { ...element('measure', { id, number: from === 0 ? bar.label : `(${bar.label})` }), children };
}
