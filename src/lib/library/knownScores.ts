import * as z from 'zod';
import type { DeviceStore } from '../device/deviceStore';
import type { Edit } from '../device/rowStorage';
import { derived, type Table } from '../device/table';
import { scoreSummarySchema, type ScoreSummary } from '../score/summarySchema';
import type { LookUpReply } from './schema';

/** It has no summary until it has been looked up, and none if it was erased before that. */
const knownScoreSchema = z.object({ summary: scoreSummarySchema.optional(), unavailable: z.boolean().optional() });

export type KnownScore = z.infer<typeof knownScoreSchema>;

/** The details of each score that the user's lists name, so that the lists can be shown with no network. */
export class KnownScores {
  readonly table: Table<KnownScore>;
  /** Those that can be opened, by id. */
  readonly available: () => ReadonlyMap<string, ScoreSummary>;

  constructor(private readonly store: DeviceStore) {
    this.table = store.table('score', knownScoreSchema);
    this.available = derived([this.table], () => {
      const summaries = [...this.table.rows.values()].flatMap(({ summary, unavailable }) =>
        summary && !unavailable ? [summary] : [],
      );
      return new Map(summaries.map((summary) => [summary.id, summary]));
    });
  }

  get(id: string): KnownScore | undefined {
    return this.table.rows.get(id);
  }

  /** Takes summaries that have just come from the server. Scores that no list names are passed over. */
  refresh(summaries: readonly ScoreSummary[]): void {
    const named = summaries.filter(({ id }) => this.get(id));
    this.store.write(named.flatMap((summary) => this.set(summary.id, { summary })));
  }

  withdraw(id: string): void {
    const known = this.get(id);
    if (known) this.store.write(this.set(id, { ...known, unavailable: true }));
  }

  /** A summary on screen may come from a cache or a download, so it replaces none that is known. */
  keep(summary: ScoreSummary): Edit[] {
    const known = this.get(summary.id);
    return known?.summary ? [] : this.set(summary.id, { ...known, summary });
  }

  /** Notes ids to look up. */
  expect(ids: readonly string[]): Edit[] {
    return [...new Set(ids)].filter((id) => !this.get(id)).map((id) => this.table.put(id, {}));
  }

  all(): string[] {
    return [...this.table.rows.keys(), ...this.table.damaged];
  }

  unknown(): string[] {
    return this.all().filter((id) => !this.get(id)?.summary && !this.get(id)?.unavailable);
  }

  lookedUp(ids: readonly string[], items: LookUpReply['items']): Edit[] {
    const found = new Map(items.map((item) => [item.summary.id, item]));
    return ids.flatMap((id) => {
      const { summary = this.get(id)?.summary, withdrawn = true } = found.get(id) ?? {};
      return this.set(id, { summary, unavailable: withdrawn || undefined });
    });
  }

  private set(id: string, score: KnownScore): Edit[] {
    const edit = this.table.put(id, score);
    return edit[1] === JSON.stringify(this.get(id)) ? [] : [edit];
  }
}
