import type { Category, ScoreList, ScoreSummary } from '../../../src/lib/score/schema';
import { Vocabulary } from './vocabulary';
import { analyse, wordsOf } from './words';

export interface ScoreQuery {
  q?: string;
  category?: Category;
  difficulty?: number;
  page: number;
  size: number;
}

interface Entry {
  /** Its place in the arrays that a search tallies in. */
  slot: number;
  score: ScoreSummary;
  /** Difficulty, then title with its numbers in order, then id. */
  sortKey: string;
  /** The words of the title and the composer, each between spaces. */
  phrase: string;
  titleWords: number;
}

type Filter = (slot: number) => boolean;

const spaced = (words: string[]) => ` ${words.join(' ')} `;
const fieldsOf = ({ title, composer, arranger = '' }: ScoreSummary) => [title, composer, arranger].map(analyse);
const termsOf = (fields: { terms: string[] }[]) => new Set(fields.flatMap((field) => field.terms));

function countHeld(phrase: string, parts: string[]): number {
  let count = 0;
  for (const part of parts) if (phrase.includes(part)) count++;
  return count;
}

/** Best fit first, then words in the typed order, then not by the arranger alone, then the shorter title. */
function meritFor(words: string[]) {
  const pairs = words.slice(1).map((word, at) => spaced([words[at] ?? '', word]));
  const starts = words.map((word) => ` ${word}`);
  return ({ phrase, titleWords }: Entry, fit: number) =>
    ((fit * 100 + countHeld(phrase, pairs)) * 100 + countHeld(phrase, starts)) * 200 - titleWords;
}

/** The whole catalogue's summaries in memory, listed and searched without touching the database. */
export class ScoreIndex {
  private readonly byId = new Map<string, Entry>();
  private readonly bySlot: (Entry | undefined)[] = [];
  private readonly vocabulary = new Vocabulary();
  /** Slots in listing order. */
  private readonly order: number[];

  constructor(scores: ScoreSummary[]) {
    const entries = scores.map((score) => this.enter(score));
    this.order = entries.sort((a, b) => (a.sortKey < b.sortKey ? -1 : 1)).map(({ slot }) => slot);
  }

  get size() {
    return this.byId.size;
  }

  get(id: string): ScoreSummary | undefined {
    return this.byId.get(id)?.score;
  }

  put(score: ScoreSummary) {
    this.remove(score.id);
    const { slot, sortKey } = this.enter(score);
    const before = this.order.findLastIndex((other) => this.at(other).sortKey < sortKey);
    this.order.splice(before + 1, 0, slot);
  }

  remove(id: string) {
    const entry = this.byId.get(id);
    if (!entry) return;
    for (const term of termsOf(fieldsOf(entry.score))) this.vocabulary.remove(term, entry.slot);
    this.byId.delete(id);
    this.bySlot[entry.slot] = undefined;
    this.order.splice(this.order.indexOf(entry.slot), 1);
  }

  find({ q, category, difficulty, page, size }: ScoreQuery): ScoreList {
    const passes = (slot: number) =>
      (!category || this.at(slot).score.category === category) &&
      (!difficulty || this.at(slot).score.difficulty === difficulty);
    const found = q === undefined ? this.order.filter(passes) : this.search(wordsOf(q), passes);
    const items = found.slice((page - 1) * size, page * size).map((slot) => this.at(slot).score);
    return { items, total: found.length, page, size };
  }

  private at(slot: number) {
    return this.bySlot[slot] as Entry;
  }

  private enter(score: ScoreSummary): Entry {
    const slot = this.bySlot.length;
    const fields = fieldsOf(score);
    for (const term of termsOf(fields)) this.vocabulary.add(term, slot);
    const [title = [], composer = []] = fields.map((field) => field.words);
    const sortTitle = spaced(title).replace(/\d+/g, (digits) => digits.padStart(6, '0'));
    const entry = {
      slot,
      score,
      sortKey: [score.difficulty, sortTitle, score.id].join('\t'),
      phrase: [title, composer].map(spaced).join(''),
      titleWords: title.length,
    };
    this.byId.set(score.id, entry);
    this.bySlot.push(entry);
    return entry;
  }

  private search(words: string[], passes: Filter): number[] {
    if (words.length === 0) return [];
    const strict = this.rank(words, passes, false);
    return strict.length > 0 ? strict : this.rank(words, passes, true);
  }

  /** Matches are dealt into piles of equal merit in listing order, so only the piles need sorting. */
  private rank(words: string[], passes: Filter, lenient: boolean): number[] {
    const fits = this.vocabulary.tally(words, this.bySlot.length, lenient);
    const meritOf = meritFor(words);
    const piles = new Map<number, number[]>();
    this.order.forEach((slot) => {
      const fit = fits[slot];
      if (!fit || !passes(slot)) return;
      const merit = meritOf(this.at(slot), fit);
      const pile = piles.get(merit);
      if (pile) pile.push(slot);
      else piles.set(merit, [slot]);
    });
    return ([] as number[]).concat(...[...piles].sort(([a], [b]) => b - a).map(([, pile]) => pile));
  }
}
