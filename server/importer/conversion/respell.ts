import { wordsOf } from '../lilypond/markup';
import type { Dump, Markup } from '../lilypond/rows';

/** Replaces an edition's words with the list's: a whole text, or a part of one, which keeps its style. */
export function respell(dump: Dump, words: Record<string, string>): Dump {
  const pairs = Object.entries(words);
  const inParts = (markup: Markup): Markup => {
    if (Array.isArray(markup)) return markup.map((part, index) => (index === 0 ? part : inParts(part)));
    return typeof markup === 'string'
      ? pairs.reduce((text, [old, given]) => text.replaceAll(old, given), markup)
      : markup;
  };
  const mend = <Row extends { text: Markup }>(row: Row): Row => ({
    ...row,
    text: pairs.find(([old]) => old === wordsOf(row.text))?.[1] ?? inParts(row.text),
  });
  return { ...dump, text: dump.text.map(mend), tempoMark: dump.tempoMark.map(mend) };
}
