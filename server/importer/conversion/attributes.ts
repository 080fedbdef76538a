/** Keys, time signatures and clefs. */
import { groupBy } from '../../scores/musicxml/lists';
import { serializeXml, type XmlElement } from '../../scores/musicxml/xml';
import type { Dump, RowTypes } from '../lilypond/rows';
import { measureAt, metresOf } from './measures';
import { branch, leaf, type Measure, type Sign } from './model';
import type { Staves } from './staves';

/** The degree of the line that each clef names. */
const CLEF_DEGREES: Record<string, number> = { G: 32, C: 28, F: 24 };
const SYMBOLS: Record<string, string> = { '4,4': 'common', '2,2': 'cut' };

const signOf = ({ glyph = '' }: RowTypes['clef']) => /[GCF]/.exec(glyph)?.[0] ?? 'G';

/** The degree on a staff's middle line. */
export function middleDegree(dump: Dump, staff: number | undefined, time: number): number {
  const clef = dump.clef.findLast((row) => row.staff === staff && row.at <= time);
  return clef ? (CLEF_DEGREES[signOf(clef)] ?? 0) - (clef.position ?? 0) + (clef.shift ?? 0) : 34;
}

/** The last at each moment, and only if it changes something. */
function changes(signs: Sign[]): Sign[] {
  return groupBy(signs, ({ at }) => at)
    .flatMap((moment) => moment.slice(-1))
    .filter(({ xml }, index, all) => index === 0 || serializeXml(xml) !== serializeXml((all[index - 1] as Sign).xml));
}

function clefOf(row: RowTypes['clef'], staff: number): XmlElement {
  const { position = 0, shift = 0 } = row;
  const octaves = shift !== 0 && leaf('clef-octave-change', Math.round(shift / 7));
  return branch('clef', [leaf('sign', signOf(row)), leaf('line', position / 2 + 3), octaves], { number: `${staff}` });
}

/** A staff that is brought in for a few measures has the opening staff's keys until then. */
function keyRowsOf({ key, staff: staves }: Dump, id: number | undefined): RowTypes['key'][] {
  const made = staves.find((staff) => staff.id === id)?.at ?? 0;
  return key.filter(({ at, staff }) => staff === (at < made ? key[0]?.staff : id));
}

/** Each sign is one child of `<attributes>`, and those of one moment are in MusicXML's order. */
export function readAttributes(dump: Dump, measures: Measure[], { numbers, count }: Staves): Sign[] {
  const nextBarline = (time: number) => (time > 0 ? (measures[measureAt(measures, time, true)]?.end ?? 0) : 0);
  const keysOf = (id: number | undefined, number?: string) =>
    changes(
      [{ at: 0, fifths: 0 }, ...keyRowsOf(dump, id)].map(({ at, fifths }) => ({
        at: nextBarline(at),
        xml: branch('key', leaf('fifths', fifths), { number }),
      })),
    );
  // An edition's accidentals suit each staff's own key, even where one staff was left without the other's.
  const ids = [...numbers.keys()];
  const isShared = new Set(ids.map((id) => JSON.stringify(keysOf(id)))).size === 1;
  const keySigns = isShared ? keysOf(ids[0]) : ids.flatMap((id) => keysOf(id, `${numbers.get(id)}`));
  const timeSigns = metresOf(dump).map(({ at, metre }) => {
    const printed = dump.time.find((row) => row.at === at && !row.hidden && numbers.has(row.staff));
    const xml = branch('time', [leaf('beats', metre[0]), leaf('beat-type', metre[1])], {
      symbol: printed?.style === 'C' ? SYMBOLS[metre.join()] : undefined,
      'print-object': printed ? undefined : 'no',
    });
    return { at: nextBarline(at), xml };
  });
  const clefs = [...numbers].flatMap(([id, staff]) => {
    const rows = dump.clef.filter((row) => row.staff === id);
    return changes(rows.map((row, index) => ({ at: index === 0 ? 0 : row.at, xml: clefOf(row, staff) })));
  });
  const end = measures.at(-1)?.end ?? 0;
  const all = [...keySigns, ...changes(timeSigns), { at: 0, xml: leaf('staves', count) }, ...clefs];
  return all.filter(({ at }) => at < end);
}
