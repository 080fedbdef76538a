/** From an uploaded file to a `score-partwise` tree that is within the limits. */
import { MAX_MEASURES } from '../../limits';
import { Refusal } from '../../refusal';
import { notMusicXml, unpack } from './unpack';
import { element, parseXml, removeChildren, select, type XmlElement } from './xml';

const ROOTS = ['score-partwise', 'score-timewise'];

/** Bounds the tree's memory. A dense score of the most measures allowed has about a million. */
const MAX_ELEMENTS = 3_000_000;

function parseScore(source: string): XmlElement {
  const measureCounts = new Map<XmlElement, number>();
  let elements = 0;
  const inspect = ({ name }: XmlElement, parent: XmlElement) => {
    if (elements === 0 && !ROOTS.includes(name)) throw notMusicXml(`a <${name.slice(0, 40)}> document`);
    if (++elements > MAX_ELEMENTS) {
      throw new Refusal('too_large', `The score has more than ${MAX_ELEMENTS.toLocaleString('en')} XML elements.`, 413);
    }
    if (name !== 'measure') return;
    const count = (measureCounts.get(parent) ?? 0) + 1;
    measureCounts.set(parent, count);
    if (count > MAX_MEASURES) {
      throw new Refusal('too_many_measures', `The score has more than ${MAX_MEASURES.toLocaleString('en')} measures.`);
    }
  };
  try {
    return parseXml(source, inspect);
  } catch (error) {
    if (error instanceof Refusal) throw error;
    const cause = (error as Error).message.slice(0, 200);
    throw new Refusal('damaged_file', `The file is truncated or is not well-formed XML, at line ${cause}`);
  }
}

function turnPartwise(score: XmlElement): void {
  const parts = new Map<string | undefined, XmlElement>();
  for (const measure of select(score, 'measure')) {
    for (const { attributes, children } of select(measure, 'part')) {
      const part = parts.get(attributes.id) ?? element('part', attributes);
      parts.set(attributes.id, part);
      part.children.push({ ...element('measure', { ...measure.attributes }), children });
    }
  }
  removeChildren(score, ({ name }) => name === 'measure');
  score.name = 'score-partwise';
  score.children = [...score.children, ...parts.values()];
}

export function openDocument(bytes: Uint8Array): XmlElement {
  const source = unpack(bytes);
  if (source === '') throw new Refusal('empty_file', 'The file is empty.');
  if (!source.startsWith('<')) throw notMusicXml('in another format');
  const score = parseScore(source);
  if (score.name === 'score-timewise') turnPartwise(score);
  return score;
}
