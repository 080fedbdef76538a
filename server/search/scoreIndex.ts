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

function countHeld(phrase: string, parts: string[]): number {
  let count = 0;
  for (const part of parts) if (phrase.includes(part)) count++;
  return count;
}

/** Best fit first, then words in the typed order, then not by the arranger alone, then the shorter title. */
function rank(entries: Entry[], words: string[], fitOf: (slot: number) => number): Entry[] {
  const pairs = words.slice(1).map((word, at) => spaced([words[at] ?? '', word]));
  const starts = words.map((word) => ` ${word}`);
  const byMerit = new Map<number, Entry[]>();
  for (const entry of entries) {
    const fit = fitOf(entry.slot);
    if (fit === 0) continue;
    const { phrase, titleWords } = entry;
    const merit = ((fit * 100 + countHeld(phrase, pairs)) * 100 + countHeld(phrase, starts)) * 200 - titleWords;
    const peers = byMerit.get(merit);
    if (peers) peers.push(entry);
    else byMerit.set(merit, [entry]);
  }
  return ([] as Entry[]).concat(...[...byMerit].sort(([a], [b]) => b - a).map(([, peers]) => peers));
}

/** The whole catalogue's summaries in memory, listed and searched without touching the database. */
export class ScoreIndex {
  private readonly entries = new Map<string, Entry>();
  private readonly vocabulary = new Vocabulary();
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
    const among = category || difficulty ? this.ordered.filter(passes) : this.ordered;
    const found = q === undefined ? among : this.search(wordsOf(q), among);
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

  private search(words: string[], among: Entry[]): Entry[] {
    if (words.length === 0) return [];
    const strict = rank(among, words, this.vocabulary.tally(words, this.slots, false));
    return strict.length > 0 ? strict : rank(among, words, this.vocabulary.tally(words, this.slots, true));
  }
}
