/** Dynamics, words, and jumps such as D.C. and Fine. */
import { groupBy } from '../../scores/musicxml/lists';
import { element, serializeXml, type XmlElement } from '../../scores/musicxml/xml';
import { runsOf, wordsOf, type Run } from '../lilypond/markup';
import type { Dump, RowTypes } from '../lilypond/rows';
import { measureAt } from './measures';
import { branch, direction, leaf, type Chord, type Measure, type Sign } from './model';
import type { Staves } from './staves';

type TextRow = RowTypes['text'];

const DYNAMIC = /^(p{1,5}|f{1,5}|m[pf]|sf|sfp|sfpp|fp|rf|rfz|sfz|sffz|fz)$/;
const OTHER_DYNAMIC = /^[mrs]?[fp]+z?p*$/;
/** Words that belong at a measure's end, though LilyPond attaches them to the next one's start. */
const AT_MEASURE_END = /\bfine\b|^fin\b|\bd\. ?[cs]\b|da capo|dal segno|\b(to|al|alla) coda/i;
const GOES_BACK = /\bd\. ?[cs]\b|da capo|dal segno/i;
const SCORE_MARK = /Mark|Label|Jump/;
/** Longer texts are an editor's footnotes. */
const MAX_WORDS_LENGTH = 70;

function markOf({ kind, text, isBold }: Run, { type }: TextRow): XmlElement | [] {
  if (kind === 'glyph') return /segno|coda/.test(text) ? element(text.includes('segno') ? 'segno' : 'coda') : [];
  if (DYNAMIC.test(text)) return branch('dynamics', element(text));
  if (kind === 'dynamic' && OTHER_DYNAMIC.test(text)) return branch('dynamics', leaf('other-dynamics', text));
  if (type === 'RehearsalMark' && /^[A-Z]$/.test(text)) return leaf('rehearsal', text);
  if (!/\p{L}.*\p{L}|=/u.test(text) || text.length > MAX_WORDS_LENGTH) return [];
  const isHeading = isBold || (SCORE_MARK.test(type) && !AT_MEASURE_END.test(text));
  return leaf('words', text, isHeading ? { 'font-weight': 'bold' } : { 'font-style': 'italic' });
}

function marksOf(row: TextRow): XmlElement[] {
  if (row.type === 'SegnoMark' || row.type === 'CodaMark') return [element(row.type === 'CodaMark' ? 'coda' : 'segno')];
  const runs = runsOf(row.text, row.type === 'DynamicText' ? 'dynamic' : 'words');
  // "D.S. al Coda" may be drawn with the signs that it names, which are not themselves places to go to.
  const isAtMeasureEnd = AT_MEASURE_END.test(wordsOf(row.text));
  return runs.filter(({ kind }) => !isAtMeasureEnd || kind !== 'glyph').flatMap((run) => markOf(run, row));
}

function textRows(dump: Dump): TextRow[] {
  const signs = dump.script
    .filter(({ type = '' }) => /segno|coda/.test(type))
    .map((row) => ({ ...row, type: 'TextScript', text: ['musicglyph', row.type] }));
  return [...dump.text, ...signs].filter(({ hidden }) => !hidden).sort((a, b) => a.at - b.at);
}

/** `fine` is the measure with which a da capo ends, for an edition that prints no Fine. */
export function readTexts(dump: Dump, chords: Chord[], measures: Measure[], staves: Staves, fine?: number): Sign[] {
  const texts = textRows(dump).map((row) => ({ row, marks: marksOf(row) }));
  const codas = texts.filter(({ marks }) => marks.some(({ name }) => name === 'coda'));
  const lastMomentOf = ({ at, end }: Measure) => Math.max(at, chords.findLast((chord) => chord.at < end)?.at ?? 0);
  const last = measures.at(-1) as Measure;

  function timeOf({ at, type, text }: TextRow, isWayOut: boolean): number {
    // A long "D.C. al Fine" is begun a measure early, so that it fits on the line.
    const isEarly = GOES_BACK.test(wordsOf(text)) && at < last.at && at >= (measures.at(-2)?.at ?? 0);
    if (isEarly || at >= last.end) return lastMomentOf(last);
    const ended = measures[measureAt(measures, at, true)];
    const parts = SCORE_MARK.test(type) && (isWayOut || AT_MEASURE_END.test(wordsOf(text)));
    return parts && ended?.end === at ? lastMomentOf(ended) : at;
  }

  const placed = texts.flatMap((text) => {
    const { row, marks } = text;
    const place = staves.placeOf(row, /^Dynamic|^TextScript/.test(row.type) ? -1 : 1);
    const isWayOut = text === codas[0] && codas.length > 1;
    return place && marks.length > 0 ? { at: timeOf(row, isWayOut), xml: direction(...place, marks) } : [];
  });
  for (const measure of measures.filter(({ number }) => number && number === fine)) {
    placed.push({
      at: lastMomentOf(measure),
      xml: direction(1, 1, [leaf('words', 'Fine', { 'font-style': 'italic' })]),
    });
  }
  // Voices that share a staff often each carry the same mark.
  return groupBy(placed, ({ at, xml }) => `${at} ${serializeXml(xml)}`).flatMap((same) => same.slice(0, 1));
}
