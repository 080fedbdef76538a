/** Barlines, repeat signs and endings, as they are printed. */
import { element, type XmlElement } from '../../scores/musicxml/xml';
import { wordsOf } from '../lilypond/markup';
import type { Dump } from '../lilypond/rows';
import { measureAt } from './measures';
import { branch, leaf, type Measure } from './model';
import type { Staves } from './staves';

const STYLES: Record<string, string> = {
  '': 'none',
  '||': 'light-light',
  '|.': 'light-heavy',
  '|.|': 'light-heavy',
  '..': 'heavy-heavy',
  '.': 'heavy',
  '!': 'dashed',
  ';': 'dotted',
  ':': 'dotted',
};

/** "1.–3." gives "1, 2, 3". */
function passesIn(text: string): string {
  const ranges = [...text.matchAll(/(\d)\.?(?:\s*[–-]+\s*(\d))?/g)];
  return ranges
    .flatMap(([, from, to = from]) =>
      Array.from({ length: Number(to) - Number(from) + 1 }, (_, index) => Number(from) + index),
    )
    .join(', ');
}

export function readBarlines(dump: Dump, measures: Measure[], { numbers }: Staves) {
  const drawn = Map.groupBy(
    dump.barline.filter(({ staff, hidden }) => numbers.has(staff) && !hidden),
    ({ at }) => at,
  );
  // After a hyphen comes what is drawn only at a line's end.
  const glyphsAt = (time: number) => (drawn.get(time) ?? []).map(({ glyph = '' }) => glyph.split('-')[0] ?? '');
  const endings = dump.ending
    .map(({ at, end = Infinity, text }) => ({
      at,
      last: measureAt(measures, end, true),
      number: passesIn(wordsOf(text)),
    }))
    .filter(({ number }) => number !== '');

  return measures.map(({ at, end }, index): [left?: XmlElement, right?: XmlElement] => {
    const opening = endings.find((ending) => ending.at === at);
    const goesOn = glyphsAt(at).some((glyph) => /.:$/.test(glyph));
    const left = [
      opening && element('ending', { number: opening.number, type: 'start' }),
      goesOn && element('repeat', { direction: 'forward' }),
    ];

    const glyphs = glyphsAt(end);
    const closing = endings.find((ending) => ending.last === index && ending.at <= at);
    const goesBack = glyphs.some((glyph) => /^:./.test(glyph));
    const times = (dump.repeat.findLast((repeat) => repeat.at === end)?.returns ?? 1) + 1;
    const glyph = glyphs.find((candidate) => candidate !== '|') ?? glyphs[0] ?? '';
    const isLast = index === measures.length - 1;
    const style = goesBack || (isLast && glyph !== '||') ? 'light-heavy' : STYLES[glyph];
    const right = [
      style !== undefined && leaf('bar-style', style),
      closing && element('ending', { number: closing.number, type: goesBack ? 'stop' : 'discontinue' }),
      goesBack && element('repeat', { direction: 'backward', times: times > 2 ? String(times) : undefined }),
    ];
    return [
      left.some(Boolean) ? branch('barline', left, { location: 'left' }) : undefined,
      right.some(Boolean) ? branch('barline', right, { location: 'right' }) : undefined,
    ];
  });
}
