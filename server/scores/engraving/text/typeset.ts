/** Sets a line of text in any mix of scripts, as runs that each have one font and one direction. */
import bidiFactory from 'bidi-js';
import type { Extent, TextRun } from '../drawing';
import { fontFor, openFont, type TextStyle } from './fonts';

export interface Span {
  text: string;
  size: number;
  style: TextStyle;
  /** Its music signs are already sized as signs. Otherwise they are enlarged to match the words. */
  isMusic?: boolean;
}

/** The share of a line's width that lies left of its anchor. */
export const ANCHORS = { start: 0, middle: 0.5, end: 1 };
export type Anchor = keyof typeof ANCHORS;

const SIGN_ENLARGEMENT = 1.75;
const bidi = bidiFactory();

/** Other spellings of the music signs that are usual within text, from Unicode and SMuFL. */
const SIGNS = new Map(
  Object.entries({
    '\ueca3': '\ue1d3',
    '\ueca5': '♩\ue1d5',
    '\ueca7': '♪\ue1d7',
    '\uecb7': '\ue1e7',
    '\uea64': '♭\ue260',
    '\uea65': '♮\ue261',
    '\uea66': '♯\ue262',
    '\ue047': '𝄋',
    '\ue048': '𝄌',
  }).flatMap(([sign, spellings]) => [...spellings].map((spelling) => [spelling, sign] as const)),
);

/** Music signs in their Unicode spelling, where they have one. */
export const plainSpelling = (signs: string) =>
  Array.from(signs, (sign) => [...SIGNS].find(([, same]) => same === sign)?.[0] ?? sign).join('');

/** Text in the characters that the fonts have. `onLoss` hears of each one that is left out. */
export function printable(text: string, onLoss?: () => void): string {
  return text.normalize().replace(/[^\n -~]/gu, (character) => {
    const spelling = SIGNS.get(character) ?? (/\s/.test(character) ? ' ' : character);
    if (fontFor(spelling)) return spelling;
    onLoss?.();
    return '';
  });
}

/** The run's glyphs from left to right, and how many of the font's units make one of the page's. */
export function shapeRun({ text, font, size }: Pick<TextRun, 'text' | 'font' | 'size'>) {
  const opened = openFont(font);
  return { shaped: opened.layout(text), unit: size / opened.unitsPerEm };
}

export function extentOfRun(run: TextRun): Extent {
  const { shaped, unit } = shapeRun(run);
  const { minX, maxX, minY, maxY } = shaped.bbox;
  return {
    left: run.x + minX * unit,
    right: run.x + maxX * unit,
    top: run.y - maxY * unit,
    bottom: run.y - minY * unit,
  };
}

/** fontkit turns a run round when its letters call for that, so this turns only runs of spaces and punctuation. */
const rightToLeft = (text: string) =>
  /\p{L}/u.test(text)
    ? text
    : Array.from(text, (sign) => bidi.getMirroredCharacter(sign) ?? sign)
        .reverse()
        .join('');

function runsOf(spans: Span[]): Pick<TextRun, 'text' | 'font' | 'size'>[] {
  const whole = spans.map(({ text }) => text).join('');
  const embedding = bidi.getEmbeddingLevels(whole);
  const places = new Map(bidi.getReorderedIndices(whole, embedding).map((index, place) => [index, place]));
  const runs: (Pick<TextRun, 'text' | 'font' | 'size'> & { level?: number; place: number })[] = [];
  let index = 0;
  for (const span of spans) {
    for (const character of span.text) {
      const font = fontFor(character, span.style);
      const size = span.size * (font === 'music' && !span.isMusic ? SIGN_ENLARGEMENT : 1);
      const level = embedding.levels[index];
      const last = runs.at(-1);
      if (last && last.font === font && last.size === size && last.level === level) last.text += character;
      else if (font) runs.push({ text: character, font, size, level, place: places.get(index) ?? index });
      index += character.length;
    }
  }
  return runs
    .sort((a, b) => a.place - b.place)
    .map(({ text, font, size, level = 0 }) => ({ text: level % 2 ? rightToLeft(text) : text, font, size }));
}

export function typeset(spans: Span[], x = 0, y = 0, anchor: Anchor = 'start'): { runs: TextRun[]; width: number } {
  let width = 0;
  const runs = runsOf(spans).map((run): TextRun => {
    const { shaped, unit } = shapeRun(run);
    const placed = { kind: 'text' as const, ...run, x: x + width, y };
    width += shaped.advanceWidth * unit;
    return placed;
  });
  for (const run of runs) run.x = Math.round(run.x - width * ANCHORS[anchor]);
  return { runs, width };
}
