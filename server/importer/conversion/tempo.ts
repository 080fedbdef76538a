/** Tempo marks, and the tempos that an edition sets for its MIDI without printing them. */
import { groupBy } from '../../scores/musicxml/lists';
import { impliedBpm, typedMetronome } from '../../scores/musicxml/tempoMarks';
import { element, type XmlElement } from '../../scores/musicxml/xml';
import { wordsOf } from '../lilypond/markup';
import type { Dump, RowTypes } from '../lilypond/rows';
import { typeOf, writtenQuarters } from './durations';
import { measureAt } from './measures';
import { branch, direction, leaf, type Measure, type Sign } from './model';

export interface TempoChoices {
  /** Quarter notes a minute at the opening, in place of the edition's. */
  bpm?: number;
  /** Later tempos, by measure number. */
  tempos?: Record<string, number>;
}

/** An unprinted tempo that lasts fewer measures spells out a rit. or a pause, which the server plays from the words. */
const STEADY_MEASURES = 6;
/** What a MIDI block says when the edition has said nothing. */
const UNSET_WHOLES = 15;
const HEADER_FIELDS = ['meter', 'tempo', 'piece'];

const heading = (words: string) => leaf('words', words, { 'font-weight': 'bold' });
const isTempoWord = (words: string) => impliedBpm(words, { beat: 0, beats: 4, beatType: 4 }) !== undefined;

function printedMarks({ text, unit, count }: RowTypes['tempoMark']): XmlElement[] {
  const words = wordsOf(text);
  const marks = /\p{L}.*\p{L}|=/u.test(words) ? [heading(words)] : [];
  if (!unit || !count[0]) return marks;
  const dots = Array.from({ length: unit[1] }, () => element('beat-unit-dot'));
  return [...marks, branch('metronome', [leaf('beat-unit', typeOf(unit)), dots, leaf('per-minute', count.join('–'))])];
}

/** Some editions give their opening words in the header. */
function headerWords(dump: Dump): string | undefined {
  const isSaid = [...dump.tempoMark, ...dump.text].some(({ at, text }) => at < 4 && isTempoWord(wordsOf(text)));
  const fields = dump.header.filter(({ name }) => HEADER_FIELDS.includes(name));
  const texts = fields.map(({ text }) => wordsOf(text).replace(/^[\dIVX]+\.\s*/, ''));
  return isSaid ? undefined : texts.findLast(isTempoWord);
}

function steadyTempos(dump: Dump, measures: Measure[]): Map<number, number> {
  const worded = new Set(dump.tempoMark.filter(({ text }) => isTempoWord(wordsOf(text))).map(({ at }) => at));
  const changes = dump.tempo.flatMap(({ at, wholes }) =>
    wholes ? { at, bpm: wholes * 4, bar: measureAt(measures, at) } : [],
  );
  const steady = changes.filter(
    ({ at, bar }, index) =>
      at === 0 || worded.has(at) || (changes[index + 1]?.bar ?? measures.length) - bar >= STEADY_MEASURES,
  );
  return new Map(steady.map(({ at, bpm }) => [at, bpm]));
}

/** What the edition itself says of the opening tempo as a number. */
function openingBpm(dump: Dump, steady: Map<number, number>): number | undefined {
  const isTyped = [...dump.tempoMark, ...dump.text].some(({ at, text }) => at < 4 && typedMetronome(wordsOf(text)));
  if (isTyped) return undefined;
  const [{ inMusic, inBlock } = {}] = dump.midiTempo;
  const wholes = (dump.tempo.length > 1 ? undefined : inMusic) ?? (inBlock === UNSET_WHOLES ? undefined : inBlock);
  return steady.get(0) ?? (wholes && wholes * 4);
}

export function readTempos(dump: Dump, measures: Measure[], { bpm, tempos = {} }: TempoChoices): Sign[] {
  const steady = steadyTempos(dump, measures);
  const printed = dump.tempoMark.filter(({ hidden }) => !hidden);
  const opening = openingBpm(dump, steady);
  // The edition's later unprinted tempos keep their proportion to a corrected opening.
  const scale = bpm && opening ? bpm / opening : 1;
  const stated = new Map([...steady].map(([at, value]) => [at, value * scale]));
  for (const { at, unit, count } of printed) if (unit && count[0]) stated.set(at, count[0] * writtenQuarters(unit));
  const first = bpm ?? stated.get(0) ?? opening;
  if (first) stated.set(0, first);
  for (const { at, number = -1 } of measures) if (tempos[number]) stated.set(at, tempos[number]);

  const words = headerWords(dump);
  const marks = [
    ...(words ? [{ at: 0, marks: [heading(words)] }] : []),
    ...printed.map((row) => ({ at: row.at, marks: printedMarks(row) })),
    ...[...stated.keys()].map((at) => ({ at, marks: [] })),
  ];
  return groupBy(marks, ({ at }) => at).flatMap((moment) => {
    const at = moment[0]?.at ?? 0;
    const shown = moment.flatMap((mark) => mark.marks);
    const tempo = stated.get(at);
    const sound = tempo ? element('sound', { tempo: `${Math.round(tempo * 10) / 10}` }) : undefined;
    const xml = shown.length > 0 ? direction(1, 1, shown, sound) : sound;
    return xml ? { at, xml } : [];
  });
}
