import pLimit from 'p-limit';
import type { ScoreSummary } from '../../src/lib/score/schema';
import type { Listing, ScoreLookup } from '../contracts';
import { noSuchScore } from '../http/errors';
import type { Database } from '../storage/database';
import { ScoreIndex } from './search/scoreIndex';
import { allScores, changesSince, latestRevision } from './store/scoreQueries';
import { toSummary, type ScoreRow } from './store/scoreRows';

const searchable = (row: ScoreRow) => ({ score: toSummary(row), keywords: row.keywords ?? undefined });

/** This process's copy of every score's summary. It only follows the database, which decides what exists. */
export class Catalogue implements ScoreLookup {
  /** The published scores. */
  readonly index: ScoreIndex;
  private readonly withdrawn = new Map<string, ScoreSummary>();
  private readonly queue = pLimit(1);
  private waiting?: Promise<void>;

  static async load(db: Database): Promise<Catalogue> {
    // In this order, a change between the two queries is applied again and not missed.
    const revision = await latestRevision(db);
    return new Catalogue(db, revision, await allScores(db));
  }

  private constructor(
    private readonly db: Database,
    private revision: number,
    rows: ScoreRow[],
  ) {
    this.index = new ScoreIndex(rows.filter((row) => !row.withdrawn_at).map(searchable));
    for (const row of rows) if (row.withdrawn_at) this.withdrawn.set(row.id, toSummary(row));
  }

  version(): string {
    return String(this.revision);
  }

  lookUp(ids: string[]): Listing[] {
    return ids.flatMap((id) => {
      const summary = this.index.get(id) ?? this.withdrawn.get(id);
      return summary ? { summary, withdrawn: this.withdrawn.has(id) } : [];
    });
  }

  /** Asks the database before it refuses, as another server may have published the score a moment ago. */
  async published(id: string): Promise<ScoreSummary> {
    if (!this.index.get(id)) await this.catchUp();
    const score = this.index.get(id);
    if (!score) throw noSuchScore();
    return score;
  }

  /** Callers who arrive during one query share the next. */
  catchUp(): Promise<void> {
    return (this.waiting ??= this.queue(async () => {
      this.waiting = undefined;
      for (const { changed_id: id, change, ...columns } of await changesSince(this.db, this.revision)) {
        this.apply(id, columns.id === null ? undefined : (columns as ScoreRow));
        this.revision = change;
      }
    }));
  }

  private apply(id: string, row?: ScoreRow) {
    this.index.remove(id);
    this.withdrawn.delete(id);
    if (row?.withdrawn_at) this.withdrawn.set(id, toSummary(row));
    else if (row) this.index.put(searchable(row));
  }
}
