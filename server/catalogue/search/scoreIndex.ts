import type { ScoreFilter } from '../../../src/lib/api/catalogue';
import type { ScoreList, ScoreSummary } from '../../../src/lib/score/schema';
import { describe, relevanceFor, type Searchable, type RankedText } from './ranking';
import { hasTypo, Vocabulary } from './vocabulary';
import { requiredWords, wordsOf } from './words';

export interface Filters extends Omit<ScoreFilter, 'q'> {
  ids?: string[];
}

export interface ScoreQuery extends Filters {
  q?: string;
  page: number;
  size: number;
}

interface Entry extends Searchable, RankedText {
  /** Its place in the arrays that a search tallies in. */
  slot: number;
  sortKey: string;
}

function filterBy({ category, difficulty, vip, composer, set, tag, ids }: Filters) {
  return (score: ScoreSummary) =>
    (!category || score.category === category) &&
    (!difficulty || score.difficulty === difficulty) &&
    (vip === undefined || score.isVip === vip) &&
    (!composer || score.composer === composer) &&
    (!set || score.set === set) &&
    (!tag || score.tags?.includes(tag)) &&
    (!ids || ids.includes(score.id));
}

const placeInSet = ({ setPosition = Number.MAX_SAFE_INTEGER }: ScoreSummary) => setPosition;

/** The whole catalogue's summaries in memory, listed and searched without touching the database. */
export class ScoreIndex {
  private readonly byId = new Map<string, Entry>();
  private readonly bySlot: (Entry | undefined)[] = [];
  private readonly vocabulary = new Vocabulary();
  /** Slots in listing order. */
  private readonly order: number[];

  constructor(scores: Searchable[]) {
    const entries = scores.map((score) => this.enter(score));
    this.order = entries.sort((a, b) => (a.sortKey < b.sortKey ? -1 : 1)).map(({ slot }) => slot);
  }

  get size() {
    return this.byId.size;
  }

  get(id: string): ScoreSummary | undefined {
    return this.byId.get(id)?.score;
  }

  put(searchable: Searchable) {
    this.remove(searchable.score.id);
    const { slot, sortKey } = this.enter(searchable);
    const before = this.order.findLastIndex((other) => this.at(other).sortKey < sortKey);
    this.order.splice(before + 1, 0, slot);
  }

  remove(id: string) {
    const entry = this.byId.get(id);
    if (!entry) return;
    for (const term of describe(entry).terms) this.vocabulary.remove(term, entry.slot);
    this.byId.delete(id);
    this.bySlot[entry.slot] = undefined;
    this.order.splice(this.order.indexOf(entry.slot), 1);
  }

  /** In listing order, unless `ids` or a set have an order of their own. */
  all(filters: Filters): ScoreSummary[] {
    const scores = filters.ids?.flatMap((id) => this.get(id) ?? []) ?? this.order.map((slot) => this.at(slot).score);
    const found = scores.filter(filterBy(filters));
    return filters.set ? found.sort((a, b) => placeInSet(a) - placeInSet(b)) : found;
  }

  find({ q, page, size, ...filters }: ScoreQuery): ScoreList {
    const { found, guess } = q === undefined ? { found: this.all(filters) } : this.search(wordsOf(q), filters);
    return { items: found.slice((page - 1) * size, page * size), total: found.length, page, size, guess };
  }

  private at(slot: number) {
    return this.bySlot[slot] as Entry;
  }

  private enter({ score, keywords }: Searchable): Entry {
    const slot = this.bySlot.length;
    const { terms, sortKey, rankedText } = describe({ score, keywords });
    for (const term of terms) this.vocabulary.add(term, slot);
    const { names, labels, titleWords } = rankedText;
    const entry = { slot, score, keywords, sortKey, names, labels, titleWords };
    this.byId.set(score.id, entry);
    this.bySlot.push(entry);
    return entry;
  }

  private search(words: string[], filters: Filters): { found: ScoreSummary[]; guess?: boolean } {
    for (const lenient of [false, true]) {
      const { found, isSure } = this.rank(words, filters, lenient);
      if (found.length > 0) return { found, guess: lenient || !isSure || undefined };
    }
    return { found: [] };
  }

  /** Matches go into buckets of equal relevance in listing order, so only the buckets need sorting. */
  private rank(words: string[], filters: Filters, lenient: boolean) {
    const required = requiredWords(words);
    const fits = this.vocabulary.tally(required, this.bySlot.length, lenient);
    const passes = filterBy(filters);
    const relevanceOf = relevanceFor(words);
    const buckets = new Map<number, ScoreSummary[]>();
    let bestFit = 0;
    this.order.forEach((slot) => {
      const fit = fits[slot];
      if (!fit) return;
      const entry = this.at(slot);
      if (!passes(entry.score)) return;
      if (fit > bestFit) bestFit = fit;
      const relevance = relevanceOf(entry, entry.score, fit);
      const bucket = buckets.get(relevance);
      if (bucket) bucket.push(entry.score);
      else buckets.set(relevance, [entry.score]);
    });
    const found = ([] as ScoreSummary[]).concat(...[...buckets].sort(([a], [b]) => b - a).map(([, bucket]) => bucket));
    return { found, isSure: !hasTypo(bestFit, required.length) };
  }
}
