import SearchableMap from 'minisearch/SearchableMap';
import { isNumber } from './words';

/** How well a term answers a typed word. Higher is better, and 0 is not at all. */
export const Fit = { farTypo: 1, typo: 2, prefix: 3, exact: 4 } as const;

/** Short words lie one letter from many others, so they are forgiven only in a lenient search. */
function typosAllowed(word: string, lenient: boolean): number {
  if (word.length >= (lenient ? 7 : 9)) return 2;
  return word.length >= (lenient ? 3 : 5) ? 1 : 0;
}

const withSwaps = (word: string) =>
  Array.from({ length: word.length - 1 }, (_, at) => word.slice(0, at) + word[at + 1] + word[at] + word.slice(at + 2));

/** Matches terms that begin with the word, give or take one letter. Words hold only letters, so nothing needs escaping. */
function nearPrefix(word: string): RegExp {
  const slips = [...word].map((letter, at, letters) =>
    [...letters.slice(0, at), `.?${letter}?`, ...letters.slice(at + 1)].join(''),
  );
  return new RegExp(`^(?:${[...slips, ...withSwaps(word)].join('|')})`);
}

/** Every term in the catalogue, each with the items that hold it. */
export class Vocabulary<Item> {
  private readonly holders = new Map<string, Item[]>();
  private readonly tree = new SearchableMap<Item[]>();

  add(term: string, item: Item) {
    const items = this.holders.get(term);
    if (items) return void items.push(item);
    const first = [item];
    this.holders.set(term, first);
    this.tree.set(term, first);
  }

  remove(term: string, item: Item) {
    const items = this.holders.get(term) ?? [];
    items.splice(items.indexOf(item), 1);
    if (items.length > 0) return;
    this.holders.delete(term);
    this.tree.delete(term);
  }

  /** The holders of each term that could be meant. Numbers have no typos, and are prefixes only when lenient. */
  *lookUp(word: string, lenient: boolean): Generator<[Item[], number]> {
    yield [this.holders.get(word) ?? [], Fit.exact];
    if (isNumber(word) && !lenient) return;
    for (const items of this.tree.atPrefix(word).values()) yield [items, Fit.prefix];

    const typos = isNumber(word) ? 0 : typosAllowed(word, lenient);
    if (typos === 0) return;
    for (const [items, distance] of this.tree.fuzzyGet(word, typos).values()) {
      yield [items, distance > 1 ? Fit.farTypo : Fit.typo];
    }
    for (const swapped of withSwaps(word)) yield [this.holders.get(swapped) ?? [], Fit.typo];

    if (!lenient || word.length < 5) return;
    const unfinished = nearPrefix(word);
    for (const [term, items] of this.tree.atPrefix(word.charAt(0))) {
      if (unfinished.test(term)) yield [items, Fit.farTypo];
    }
  }
}
