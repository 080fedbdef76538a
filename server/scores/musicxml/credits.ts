/** Who wrote a piece and what it is called, from the file's fields and the text printed on its first page. */
import { opusIn } from './opus';
import { child, numberOf, select, textOf, toNumber, type XmlElement } from './xml';

export interface Credits {
  title?: string;
  composer?: string;
  arranger?: string;
  /** Such as "Op. 9 No. 1" or "BWV 848". */
  opus?: string;
  /** Subtitles and other titles that the file holds, for search. */
  keywords?: string;
}

/** A block of printed text. */
interface Printed {
  /** Its `<credit-type>`, or what its place on the page suggests. */
  type: string;
  /** In points. */
  size: number;
  lines: string[];
}

/** What notation programs put in a new score. */
const PLACEHOLDER =
  /^(\[?(untitled( score| project.*)?|(sub)?title|composer( \/ arranger)?|arranger)\]?|music21.*|flow \d+)$/i;
const FILE_NAME = /\.(mxl|(music)?xml|midi?|mscz|sib|musx?)$/i;

const SMALLEST_TITLE = 16;
const MAX_KEYWORDS_LENGTH = 500;
const ARRANGED_BY = /^(?:arr(?:anged|angement)?\b\.?(?: by)?|transcribed by):?\s*(.+)/i;
const LIFE_DATES = /\s*\(\d{4}\s*[-–]\s*\d{4}\)$/;
/** What follows a name: another credit, or a new sentence. */
const AFTER_NAME = /(, rev\b| from |\. source\b).*/i;

const collapse = (text: string) => text.replace(/\s+/g, ' ').trim();
const stated = (texts: string[]) =>
  texts.map(collapse).filter((text) => text && !PLACEHOLDER.test(text) && !FILE_NAME.test(text));
const lettersOf = (text: string) => text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

/** A change of font starts a new run, even inside a word. A run with a place of its own starts a new line. */
function linesOf(runs: XmlElement[]): string[] {
  const text = runs.map(({ text, attributes }) => (attributes['default-y'] ? `\n${text}` : text)).join('');
  return stated(text.replace(/(\d)\s*\n(st|nd|rd|th)\n/g, '$1$2').split('\n'));
}

/** Older files do not say what a credit is: titles are centred, the composer is on the right, and footers are low. */
function readPrinted(score: XmlElement): Printed[] {
  const credits = select(score, 'credit').filter(({ attributes }) => (attributes.page ?? '1') === '1');
  const heightOf = (credit: XmlElement) => toNumber(child(credit, 'credit-words')?.attributes['default-y']);
  const [layout] = select(score, 'defaults', 'page-layout');
  const middle = (numberOf(layout, 'page-height') ?? 0) / 2;
  return credits
    .filter((credit) => (heightOf(credit) ?? middle) >= middle)
    .map((credit) => {
      const runs = select(credit, 'credit-words');
      const { justify, halign, 'font-size': points } = runs[0]?.attributes ?? {};
      const size = toNumber(points) ?? 0;
      const side = justify ?? halign;
      const centred = size >= SMALLEST_TITLE ? 'title' : 'subtitle';
      const placed = side === 'center' ? centred : side === 'right' ? 'composer' : '';
      const type = textOf(credit, 'credit-type');
      return { type: type || placed, size: type === 'title' ? Infinity : size, lines: linesOf(runs) };
    });
}

function readNames(score: XmlElement, printed: Printed[]): Pick<Credits, 'composer' | 'arranger'> {
  const creators = select(score, 'identification', 'creator');
  const named = (type: string) => [
    ...stated(creators.filter(({ attributes }) => attributes.type === type).map(({ text }) => text)),
    ...printed.filter((block) => block.type === type).flatMap(({ lines }) => lines),
  ];
  const composers = named('composer')
    .filter((line) => /^\p{L}/u.test(line) && !ARRANGED_BY.test(line) && opusIn([line]) !== line)
    .map((line) => line.replace(/^by /i, '').replace(LIFE_DATES, ''));
  const [field = '', ...others] = composers;
  const [arranger] = [
    ...named('arranger').map((line) => ARRANGED_BY.exec(line)?.[1] ?? line),
    ...[...printed.flatMap(({ lines }) => lines), ...named('composer')].flatMap(
      (line) => ARRANGED_BY.exec(line)?.[1] ?? [],
    ),
  ];
  return {
    // A field often has the surname alone.
    composer: others.find((name) => name.endsWith(` ${field}`)) ?? composers[0],
    arranger: arranger?.replace(AFTER_NAME, '').replace(LIFE_DATES, ''),
  };
}

export function readCredits(score: XmlElement): Credits {
  const printed = readPrinted(score);
  const work = child(score, 'work');
  const fields = stated([textOf(work, 'work-title'), textOf(score, 'movement-title')]);
  const headings = printed
    .filter(({ type, lines }) => /^(sub)?title$/.test(type) && lines.length > 0)
    .sort((a, b) => b.size - a.size);
  const heading = headings.find(({ type }) => type === 'title')?.lines.join(' ');
  // The title field is often stale, so it is used only if it matches the printed title, which may be in capitals.
  const title = fields.find((field) => !heading || lettersOf(field) === lettersOf(heading)) ?? heading;

  const subtitles = headings.map(({ lines }) => lines.join(' '));
  const workNumber = stated([textOf(work, 'work-number')]);
  const asides = printed.filter(({ type }) => type !== 'rights').flatMap(({ lines }) => lines);
  const others = [...new Set([...subtitles, ...fields, ...workNumber])].filter(
    (text) => !lettersOf(title ?? '').includes(lettersOf(text)),
  );
  return {
    title: title?.replace(/(?<=\p{L}{4})\.$/u, ''),
    ...readNames(score, printed),
    opus: opusIn([...subtitles, ...workNumber, ...fields, ...asides]),
    keywords: others.join('; ').slice(0, MAX_KEYWORDS_LENGTH) || undefined,
  };
}
