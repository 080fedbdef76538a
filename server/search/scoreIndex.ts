import type { Category, ScoreList, ScoreSummary } from '../../src/lib/score/schema';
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

const spaced = (words: string[]) => ` ${words.join(' ')} `;
const textOf = ({ title, composer, arranger = '' }: ScoreSummary) => [title, composer, arranger];
const bySortKey = (a: Entry, b: Entry) => (a.sortKey < b.sortKey ? -1 : 1);

/** The whole catalogue's summaries in memory, listed and searched without touching the database. */
export class ScoreIndex {
  private readonly entries = new Map<string, Entry>();
  private readonly vocabulary = new Vocabulary<number>();
  private readonly ordered: Entry[];
  private slots = 0;

  constructor(scores: ScoreSummary[]) {
    this.ordered = scores.map((score) => this.enter(score)).sort(bySortKey);
  }

  get size() {
    return this.entries.size;
  }

  get(id: string): ScoreSummary | undefined {
    return this.entries.get(id)?.score;
  }

  put(score: ScoreSummary) {
    this.remove(score.id);
    const entry = this.enter(score);
    this.ordered.splice(this.ordered.findLastIndex((other) => bySortKey(other, entry) < 0) + 1, 0, entry);
  }

  remove(id: string) {
    const entry = this.entries.get(id);
    if (!entry) return;
    const terms = new Set(textOf(entry.score).flatMap((text) => analyse(text).terms));
    for (const term of terms) this.vocabulary.remove(term, entry.slot);
    this.entries.delete(id);
    this.ordered.splice(this.ordered.indexOf(entry), 1);
  }

  find({ q, category, difficulty, page, size }: ScoreQuery): ScoreList {
    const passes = ({ score }: Entry) =>
      (!category || score.category === category) && (!difficulty || score.difficulty === difficulty);
    const found = (q === undefined ? this.ordered : this.search(wordsOf(q))).filter(passes);
    const items = found.slice((page - 1) * size, page * size).map((entry) => entry.score);
    return { items, total: found.length, page, size };
  }

  private enter(score: ScoreSummary): Entry {
    const slot = this.slots++;
    const fields = textOf(score).map(analyse);
    const [title = [], composer = []] = fields.map((field) => field.words);
    for (const term of new Set(fields.flatMap((field) => field.terms))) this.vocabulary.add(term, slot);
    const titlePhrase = spaced(title);
    const entry = {
      slot,
      score,
      sortKey: [score.difficulty, titlePhrase.replace(/\d+/g, (digits) => digits.padStart(6, '0')), score.id].join(
        '\t',
      ),
      phrase: [titlePhrase, spaced(composer)].join(''),
      titleWords: title.length,
    };
    this.entries.set(score.id, entry);
    return entry;
  }

  private search(words: string[]): Entry[] {
    if (words.length === 0) return [];
    const strict = this.rank(words, false);
    return strict.length > 0 ? strict : this.rank(words, true);
  }

  /** For each slot, the sum of its best fit to every word, or 0 if a word does not fit. */
  private tally(words: string[], lenient: boolean): Uint16Array {
    const totals = new Uint16Array(this.slots).fill(1);
    for (const word of new Set(words)) {
      const best = new Uint8Array(this.slots);
      for (const [slots, fit] of this.vocabulary.lookUp(word, lenient)) {
        for (const slot of slots) if (fit > (best[slot] ?? 0)) best[slot] = fit;
      }
      best.forEach((fit, slot) => (totals[slot] = fit && totals[slot] ? totals[slot] + fit : 0));
    }
    return totals;
  }

  /** Best fit first, then words in the typed order, then not by the arranger alone, then the shorter title. */
  private rank(words: string[], lenient: boolean): Entry[] {
    const totals = this.tally(words, lenient);
    const pairs = words.slice(1).map((word, at) => spaced([words[at] ?? '', word]));
    const starts = words.map((word) => ` ${word}`);
    const byMerit = new Map<number, Entry[]>();
    for (const entry of this.ordered) {
      const fit = totals[entry.slot];
      if (!fit) continue;
      const held = (parts: string[]) => parts.reduce((sum, part) => sum + Number(entry.phrase.includes(part)), 0);
      const merit = ((fit * 100 + held(pairs)) * 100 + held(starts)) * 1000 - entry.titleWords;
      const peers = byMerit.get(merit);
      if (peers) peers.push(entry);
      else byMerit.set(merit, [entry]);
    }
    return ([] as Entry[]).concat(...[...byMerit].sort(([a], [b]) => b - a).map(([, peers]) => peers));
  }
}
