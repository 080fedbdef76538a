/** What is printed around the music of the `page` layout: title, names, page numbers and the credit. */
import type { ScoreSummary } from '../../../../src/lib/score/schema';
import type { Block, Drawing, Extent, TextRun } from '../drawing';
import type { TextStyle } from './fonts';
import { FORMATS } from '../formats';
import { ANCHORS, printable, typeset, type Anchor } from './typeset';

export type Heading = Pick<
  ScoreSummary,
  'title' | 'composer' | 'arranger' | 'opus' | 'licence' | 'source' | 'sourceUrl' | 'typesetter'
>;

interface Field extends Extent {
  /** The largest that its text is set in. */
  size: number;
  style: TextStyle;
  anchor: Anchor;
}

const { width, height, margin } = FORMATS.page;
const [left, right] = [margin.left, width - margin.right];
const third = (right - left) / 3;
const LEADING = 1.2;

const FIELDS = {
  title: { left, right, top: 900, bottom: 2_600, size: 860, style: 'bold', anchor: 'middle' },
  composer: { left: left + third, right, top: 2_700, bottom: 3_300, size: 450, style: 'regular', anchor: 'end' },
  opus: { left, right: left + third, top: 2_700, bottom: 3_300, size: 400, style: 'regular', anchor: 'start' },
  arranger: { left, right, top: 3_300, bottom: 3_780, size: 370, style: 'italic', anchor: 'end' },
  runningTitle: {
    left: left + 1_500,
    right: right - 1_500,
    top: 900,
    bottom: 1_400,
    size: 340,
    style: 'italic',
    anchor: 'middle',
  },
  pageNumber: { left, right, top: 900, bottom: 1_400, size: 380, style: 'regular', anchor: 'end' },
  credit: { left, right, top: height - 1_480, bottom: height - 780, size: 270, style: 'regular', anchor: 'middle' },
} satisfies Record<string, Field>;

/** Where the credit lies, so that the PDF can make it a link. */
export const CREDIT_EXTENT: Extent = FIELDS.credit;

const WORDS = new Intl.Segmenter('en', { granularity: 'word' });
const LETTERS = new Intl.Segmenter('en', { granularity: 'grapheme' });
const splitText = (text: string, segmenter: Intl.Segmenter) =>
  Array.from(segmenter.segment(text), ({ segment }) => segment);

/** Wraps text and makes it smaller until it fits its field, and centres it there from top to bottom. */
function fill(field: Field, text: string): TextRun[] {
  const { style, anchor } = field;
  const room = field.right - field.left;
  const measure = (token: string) => ({ token, ems: typeset([{ text: token, size: 1, style }]).width });
  const tokens = splitText(printable(text).replace(/\s+/g, ' ').trim(), WORDS)
    .map(measure)
    .flatMap((word) => (word.ems * field.size > room ? splitText(word.token, LETTERS).map(measure) : word));

  for (let size = field.size; ; size *= 0.95) {
    const lines: { text: string; ems: number }[] = [];
    for (const { token, ems } of tokens) {
      const line = lines.at(-1);
      if (line && (token === ' ' || (line.ems + ems) * size <= room)) {
        line.text += token;
        line.ems += ems;
      } else lines.push({ text: token, ems });
    }
    const spare = field.bottom - field.top - lines.length * size * LEADING;
    if (spare < 0) continue;
    const x = field.left + room * ANCHORS[anchor];
    return lines.flatMap((line, index) => {
      const y = field.top + spare / 2 + (index + 0.77) * size * LEADING;
      return typeset([{ text: line.text.trim(), size, style }], x, y, anchor).runs;
    });
  }
}

export function creditOf({ licence, typesetter, source, sourceUrl }: Heading): string {
  const from = [...new Set([source, sourceUrl])].filter(Boolean).join(', ');
  const parts = [`Licence: ${licence}`, typesetter && `Typeset by ${typesetter}`, from && `Source: ${from}`];
  return parts.filter(Boolean).join(' · ');
}

/** Every page names the piece and carries the credit, since any one may be printed alone. */
export function withHeading({ outlines, pages }: Drawing, heading: Heading): Drawing {
  const { title, composer, arranger, opus = '' } = heading;
  const opening = [
    ...fill(FIELDS.title, title),
    ...fill(FIELDS.composer, composer),
    ...fill(FIELDS.opus, title.includes(opus) ? '' : opus),
    ...fill(FIELDS.arranger, arranger ? `arr. ${arranger}` : ''),
  ];
  const runningTitle = fill(FIELDS.runningTitle, title);
  const credit = fill(FIELDS.credit, creditOf(heading));
  return {
    outlines,
    pages: pages.map((page, index): Block[] => {
      const top = index === 0 ? opening : [...runningTitle, ...fill(FIELDS.pageNumber, String(index + 1))];
      return [{ x: 0, y: 0, scale: 1, marks: top }, ...page, { x: 0, y: 0, scale: 1, marks: credit }];
    }),
  };
}
