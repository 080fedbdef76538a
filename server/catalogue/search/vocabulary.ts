import SearchableMap from 'minisearch/SearchableMap';
import { isNumber, SYNONYMS } from './words';

/** How well a term answers a typed word. The gap keeps every match without a typo above every match with one. */
const Fit = { farTypo: 1, typo: 2, prefix: 100, exact: 101 } as const;

/** Whether a sum of fits from `tally` includes a typo. */
export const hasTypo = (sum: number, wordCount: number) => sum < wordCount * Fit.prefix;

/** Short words lie one letter from many others, so they are forgiven only in a lenient search. */
function typosAllowed(word: string, lenient: boolean): number {
  if (word.length >= (lenient ? 7 : 9)) return 2;
  return word.length >= (lenient ? 3 : 5) ? 1 : 0;
}

/** A short word with another first letter is another word, as "pop" is not "op". */
const couldBeMeant = (word: string, term: string) => word.length >= 5 || (term.length >= 3 && term[0] === word[0]);

const withSwaps = (word: string) =>
  Array.from({ length: word.length - 1 }, (_, at) => word.slice(0, at) + word[at + 1] + word[at] + word.slice(at + 2));

/**
 * Matches terms that begin with the word, give or take one letter. Words hold only letters, so nothing needs escaping.
 */
function nearPrefix(word: string): RegExp {
  const slips = [...word].map((letter, at, letters) =>
    [...letters.slice(0, at), `.?${letter}?`, ...letters.slice(at + 1)].join(''),
  );
  return new RegExp(`^(?:${[...slips, ...withSwaps(word)].join('|')})`);
}

/** Every term in the catalogue, each with the slots of the scores that hold it. */
export class Vocabulary {
  /** The map is quicker for whole terms; the tree finds prefixes and near misses. They share their arrays. */
  private readonly postings = new Map<string, number[]>();
  private readonly tree = new SearchableMap<number[]>();

  add(term: string, slot: number) {
    const slots = this.postings.get(term);
    if (slots) {
      slots.push(slot);
    } else {
      const first = [slot];
      this.postings.set(term, first);
      this.tree.set(term, first);
    }
  }

  remove(term: string, slot: number) {
    const slots = this.postings.get(term) ?? [];
    slots.splice(slots.indexOf(slot), 1);
    if (slots.length > 0) return;
    this.postings.delete(term);
    this.tree.delete(term);
  }

  /** Gives each slot the sum of its best fit to each of these distinct words, or 0 if a word does not fit at all. */
  tally(words: string[], slotCount: number, lenient: boolean): Uint16Array {
    const wordsMet = new Uint16Array(slotCount);
    const sums = new Uint16Array(slotCount);
    const fits = new Uint16Array(slotCount);
    for (const [at, word] of words.entries()) {
      const into = at === words.length - 1 ? fits : sums;
      let isMet = false;
      for (const [slots, fit] of this.lookUp(word, lenient)) {
        slots.forEach((slot) => {
          if (wordsMet[slot] !== at) return;
          wordsMet[slot] = at + 1;
          into[slot] = (sums[slot] ?? 0) + fit;
          isMet = true;
        });
      }
      if (!isMet) break;
    }
    return fits;
  }

  /**
   * The postings of each term that could be meant, best fit first. A number has no typos, and is a prefix only if
   * lenient.
   */
  private *lookUp(word: string, lenient: boolean): Generator<[number[], number]> {
    for (const term of [word, ...(SYNONYMS.get(word) ?? [])]) yield [this.postings.get(term) ?? [], Fit.exact];
    if (isNumber(word) && !lenient) return;
    for (const slots of this.tree.atPrefix(word).values()) yield [slots, Fit.prefix];

    const typos = isNumber(word) ? 0 : typosAllowed(word, lenient);
    if (typos === 0) return;
    for (const swapped of withSwaps(word)) yield [this.postings.get(swapped) ?? [], Fit.typo];
    const near = [...this.tree.fuzzyGet(word, typos)].filter(([term]) => couldBeMeant(word, term));
    for (const [, [slots, distance]] of near.sort(([, [, a]], [, [, b]]) => a - b))
      yield [slots, distance > 1 ? Fit.farTypo : Fit.typo];

    if (!lenient || word.length < 5) return;
    const unfinished = nearPrefix(word);
    for (const [term, slots] of this.tree.atPrefix(word.charAt(0))) {
      if (unfinished.test(term)) yield [slots, Fit.farTypo];
    }
  }
}
