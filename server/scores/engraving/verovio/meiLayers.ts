/** Mends the voices of one staff in one measure of MEI. */
import { child, element, removeChildren, select, toNumber, walk, type XmlElement } from '../../musicxml/xml';
import { holding } from '../normalise/markup';
import { DIVISIONS } from '../normalise/retime';
import type { Source } from './source';
import { clefMei, type Clef } from '../normalise/staves';

const LONG_VALUES: Record<string, number> = { maxima: 1 / 8, long: 1 / 4, breve: 1 / 2 };
/** A layer number that no real voice has. */
const SPARE_LAYER = '999';

/** In divisions. Too short to take room of its own. */
const DELAY = DIVISIONS / 960;

const gcd = (a: number, b: number): number => (b === 0 ? a : gcd(b, a % b));

/** The attributes that make something of the printed length last another. Both are in divisions. */
function stretch(printed: number, length: number) {
  const common = gcd(printed, length);
  return { num: String(printed / common), numbase: String(length / common) };
}

/** Verovio spaces notes by their printed values. Where a file gives another length, the voices would drift apart. */
function keepTime(parent: XmlElement, ratio: number): void {
  for (const inner of parent.children) {
    const { name, attributes } = inner;
    const value = LONG_VALUES[attributes.dur ?? ''] ?? toNumber(attributes.dur);
    const length = toNumber(attributes['dur.ppq']);
    if (name === 'tuplet') keepTime(inner, (toNumber(attributes.numbase) ?? 1) / (toNumber(attributes.num) ?? 1));
    else if (name === 'beam' || name === 'bTrem') keepTime(inner, ratio);
    else if (value && length && !attributes.grace) {
      const printed = Math.round(((4 * DIVISIONS) / value) * (2 - 2 ** -(toNumber(attributes.dots) ?? 0)) * ratio);
      if (Math.abs(printed - length) > 1 && printed > 0) Object.assign(attributes, stretch(printed, length));
    }
  }
}

/** Puts a short space before each delayed chord, out of its own length. */
function delayChords(parent: XmlElement, delays: Source['delays']): void {
  parent.children = parent.children.flatMap((inner) => {
    if (['beam', 'tuplet'].includes(inner.name)) delayChords(inner, delays);
    const heads = inner.name === 'chord' ? inner.children : [inner];
    const delay = DELAY * Math.max(...heads.map(({ attributes }) => delays.get(attributes['xml:id']) ?? 0));
    const length = toNumber(inner.attributes['dur.ppq']) ?? 0;
    if (!(delay > 0 && delay < length)) return inner;
    inner.attributes['dur.ppq'] = String(length - delay);
    return [element('space', { dur: '4', 'dur.ppq': String(delay) }), inner];
  });
}

const isBlank = ({ children }: XmlElement) => children.every(({ name }) => name === 'space' || name === 'mSpace');

/**
 * Gives each note an explicit staff position, since Verovio applies a change of clef only to the layer that holds it.
 */
export function mendLayers(staff: XmlElement, { steps, delays }: Source): void {
  // An empty voice would push the rests of the others off their line.
  if (!staff.children.every(isBlank)) removeChildren(staff, isBlank);
  for (const layer of select(staff, 'layer')) {
    if (delays.size > 0) delayChords(layer, delays);
    keepTime(layer, 1);
  }
  walk(staff, ({ name, attributes }) => {
    if (name === 'note') attributes.loc = steps.get(attributes['xml:id'])?.toString();
  });
}

/** Changes of clef get a voice of their own, so that each is drawn once and at its moment. */
export function addClefs(staff: XmlElement, clefs: Clef[], start: number): void {
  let cursor = 0;
  const voice = clefs.flatMap((clef) => {
    const length = Math.round((clef.position - start) * DIVISIONS) - cursor;
    cursor += length;
    return [element('space', { dur: '4', ...stretch(DIVISIONS, length) }), clefMei(clef)];
  });
  // A measure's rest is moved off its line when the staff has a second voice.
  const rest = staff.children.length === 1 && child(child(staff, 'layer'), 'mRest');
  if (voice.length > 0 && rest) rest.attributes.loc ??= '6';
  if (voice.length > 0) staff.children.push({ ...holding('layer', ...voice), attributes: { n: SPARE_LAYER } });
}

/** Verovio hides a staff on the systems where it has no note, so this gives it one that is not printed. */
export function keepShown(staff: XmlElement): void {
  const note = element('note', { visible: 'false', dur: '4', loc: '4', grace: 'unknown', 'stem.visible': 'false' });
  staff.children.push({ ...holding('layer', note), attributes: { n: `${SPARE_LAYER}9` } });
}
