import * as z from 'zod';
import { MAX_RECENT_SCORES } from '../../constants/catalogue';
import type { DeviceStore } from '../device/deviceStore';
import type { Edit } from '../device/rowStorage';
import { derived, type Table } from '../device/table';
import type { ScoreSummary } from '../score/summarySchema';
import type { KnownScores } from './knownScores';

/** The pieces last played or read on this device. */
export class Recent {
  /** When each was, by its id. */
  readonly table: Table<number>;
  /** Newest first, without those that have been withdrawn. */
  readonly list: () => ScoreSummary[];

  constructor(
    store: DeviceStore,
    private readonly scores: KnownScores,
  ) {
    this.table = store.table('recent', z.number());
    this.list = derived([this.table, scores.table], () =>
      this.newestFirst()
        .flatMap(([id]) => scores.available().get(id) ?? [])
        .slice(0, MAX_RECENT_SCORES),
    );
  }

  /** The piece comes first even if the clock has gone back. */
  add(score: ScoreSummary, now: number): Edit[] {
    const others = this.newestFirst().filter(([id]) => id !== score.id);
    return [
      ...this.scores.keep(score),
      this.table.put(score.id, Math.max(now, (others[0]?.[1] ?? 0) + 1)),
      ...others.slice(MAX_RECENT_SCORES - 1).map(([id]) => this.table.remove(id)),
    ];
  }

  private newestFirst() {
    return [...this.table.rows].sort(([, a], [, b]) => b - a);
  }
}
