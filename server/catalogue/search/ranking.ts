/** What a score is found by, and how well it answers a search. */
import type { ScoreSummary } from '../../../src/lib/score/schema';
import { analyse, levelTerm, withoutSmallWords } from './words';

export interface Searchable {
  score: ScoreSummary;
  /** Other words that its file holds, such as subtitles. */
  keywords?: string;
}

/** The words of a score that its rank depends on. Each lies between spaces. */
export interface RankedText {
  /** Of the title and the composer. */
  names: string;
  /** Of the opus, the key and the set. */
  labels: string;
  titleWords: number;
}

const NO_WORDS = analyse('');

const spaced = (words: string[]) => ` ${words.join(' ')} `;

export function describe({ score, keywords }: Searchable) {
  const { title, composer, opus, key, set, arranger, tags = [], difficulty, popularity = 0, id } = score;
  const fields = [title, composer, opus, key, set, arranger, keywords, ...tags].map((text) =>
    text ? analyse(text) : NO_WORDS,
  );
  const phrases = fields.slice(0, 5).map(({ words }) => (words.length > 0 ? spaced(withoutSmallWords(words)) : ''));
  const titleWords = fields[0]?.words ?? [];
  const sortTitle = spaced(titleWords).replace(/\d+/g, (digits) => digits.padStart(6, '0'));
  return {
    terms: new Set([levelTerm(difficulty), ...fields.flatMap(({ terms }) => terms)]),
    /** The best known first, then by difficulty, then by title with its numbers in order. */
    sortKey: [200 - popularity, difficulty, sortTitle, id].join('\t'),
    rankedText: {
      names: phrases.slice(0, 2).join(''),
      labels: phrases.slice(2).join(''),
      titleWords: titleWords.length,
    },
  };
}

function countHeld(parts: string[], text: string, more = ''): number {
  let count = 0;
  for (const part of parts) if (text.includes(part) || more.includes(part)) count++;
  return count;
}

/**
 * Best fit first. Ties go to words in the typed order, to words in the title or the composer, to a title typed whole,
 * to the better known, and to the shorter title.
 */
export function relevanceFor(typed: string[]) {
  const words = withoutSmallWords(typed);
  const pairs = words.slice(1).map((word, at) => spaced([words[at] ?? '', word]));
  const starts = words.map((word) => ` ${word}`);
  const wholeTitle = words.length > 1 && `${spaced(words)} `;
  return ({ names, labels, titleWords }: RankedText, { popularity = 0 }: ScoreSummary, fit: number) => {
    const match = (fit * 100 + countHeld(pairs, names, labels)) * 100 + countHeld(starts, names);
    const isWholeTitle = wholeTitle && names.startsWith(wholeTitle);
    return ((match * 2 + Number(isWholeTitle)) * 101 + popularity) * 200 - titleWords;
  };
}
