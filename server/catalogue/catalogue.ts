import { mergeDetails, type Details, type RequiredField } from './publishing/details';
import type { WorkerPool } from './publishing/workerPool';
import { Refusal } from '../refusal';
import type { ScoreIndex } from './search/scoreIndex';
import type { ScoreStore } from './store/scoreStore';

export interface Submission {
  bytes: Uint8Array;
  fileName: string;
  details: Details;
  onlyIfNew?: RequiredField[];
}

export interface Receipt {
  id: string;
  /** False when a published score was updated. */
  created: boolean;
  warnings: string[];
}

export const noSuchScore = () => new Refusal('score_not_found', 'There is no score with this id.', 404);

/** Publishes and withdraws scores, keeping the store and the index in step. */
export class Catalogue {
  private readonly changing = new Map<string, Promise<unknown>>();

  constructor(
    readonly store: ScoreStore,
    readonly index: ScoreIndex,
    private readonly workers: WorkerPool,
  ) {}

  async publish(submission: Submission): Promise<Receipt> {
    const id = await this.workers.run('identify', submission.bytes);
    return this.inTurn(id, () => this.engrave(id, submission));
  }

  async publishIfNew(submission: Submission): Promise<void> {
    const id = await this.workers.run('identify', submission.bytes);
    await this.inTurn(id, async () => this.index.get(id) ?? this.engrave(id, submission));
  }

  withdraw(id: string): Promise<void> {
    return this.inTurn(id, async () => {
      if (!this.index.get(id)) throw noSuchScore();
      // Once an editor takes a score out, no later start may put one in.
      await this.store.reach('starters-done');
      await this.store.remove(id);
      this.index.remove(id);
    });
  }

  private async engrave(id: string, { bytes, fileName, details: given, onlyIfNew = [] }: Submission): Promise<Receipt> {
    const published = this.index.get(id);
    const bpm = (await this.store.upload(id))?.chosenBpm;
    const details = published ? mergeDetails({ ...published, bpm }, given, onlyIfNew) : given;
    const publishedAt = published?.publishedAt ?? new Date().toISOString();
    const { edition, warnings } = await this.workers.run('makeEdition', { id, bytes, fileName, details, publishedAt });
    await this.store.save(edition);
    this.index.put(edition.summary);
    return { id, created: !published, warnings };
  }

  /** Changes to one score run one after another, as each builds on the last. */
  private async inTurn<Result>(id: string, change: () => Promise<Result>): Promise<Result> {
    const turn = (this.changing.get(id) ?? Promise.resolve()).then(change, change);
    this.changing.set(id, turn);
    try {
      return await turn;
    } finally {
      if (this.changing.get(id) === turn) this.changing.delete(id);
    }
  }
}
