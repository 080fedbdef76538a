import { MAX_LIBRARY_BYTES, MAX_RECORDS } from '../../src/constants/library';
import { collectionIdOf } from '../../src/lib/library/ids';
import type { Value } from '../../src/lib/library/kinds';
import { judge, type Write } from '../../src/lib/library/merge';
import { freeName, nameKey } from '../../src/lib/library/names';
import type { Version } from '../../src/lib/library/schema';
import type { ServerContext } from '../contracts';
import { Refusal } from '../refusal';
import type { Database, Tables } from '../storage/database';
import { fromRow, Records, type StoredRecord } from './records';

/** Removals are forgotten this many at a time, the oldest first. */
const FORGOTTEN_AT_ONCE = 1000;

const FULL = `Your account is full (${MAX_RECORDS.toLocaleString('en')} records or ${MAX_LIBRARY_BYTES / 1e6} MB). Delete something to make room.`;

export type RecordStorage = Pick<ServerContext, 'db' | 'users'>;
type Totals = Omit<Tables['libraries'], 'user_id'>;

const keyOf = ({ kind, id }: Pick<Version, 'kind' | 'id'>) => `${kind}/${id}`;

/** What a record counts for. */
const usageOf = (record: Pick<Version, 'value'> | undefined) => ({
  records: record?.value ? 1 : 0,
  removed: record?.value === null ? 1 : 0,
  bytes: record?.value ? JSON.stringify(record.value).length : 0,
});

export class UserRecords extends Records {
  constructor(
    private readonly storage: RecordStorage,
    userId: string,
  ) {
    super(storage.db, userId);
  }

  /** Runs with no other write to this user's records under way, so revisions are committed in their order. */
  edit<Result>(change: (records: LockedRecords) => Promise<Result>): Promise<Result> {
    return this.storage.users.writeAs(this.userId, async (db) => {
      const totals = await db
        .selectFrom('libraries')
        .select(['revision', 'records', 'removed', 'bytes'])
        .where('user_id', '=', this.userId)
        .executeTakeFirst();
      return change(new LockedRecords(db, this.userId, totals ?? { revision: 0, records: 0, removed: 0, bytes: 0 }));
    });
  }
}

export class LockedRecords extends Records {
  constructor(
    db: Database,
    userId: string,
    readonly totals: Totals,
  ) {
    super(db, userId);
  }

  /** For a plain HTTP call: the first refusal is thrown, which undoes the whole edit. */
  async write(writes: readonly Write[]): Promise<void> {
    const { refused } = await this.writeEach(writes.map((write) => ({ ...write, isPlain: true })));
    for (const refusal of refused.values()) throw refusal;
  }

  /** Takes at most `SYNC_BATCH` writes. Gives the record that now stands for each that was taken, won or not. */
  async writeEach(writes: readonly Write[]): Promise<{ records: StoredRecord[]; refused: Map<Write, Refusal> }> {
    const held = await this.held(writes);
    const refused = new Map<Write, Refusal>();
    const [touched, won] = [new Set<string>(), new Set<string>()];
    let orphans: number | undefined;

    for (const write of writes) {
      const key = keyOf(write);
      const current = held.get(key);
      const verdict = judge(current, write);
      if (!verdict) continue;
      const fits =
        this.count(current, verdict, MAX_RECORDS) ||
        this.count(current, verdict, MAX_RECORDS + (orphans ??= await this.orphanedItems()));
      if (!fits) {
        refused.set(write, new Refusal('library_full', FULL));
        continue;
      }
      const revision = current && !verdict.wins ? current.revision : this.nextRevision();
      held.set(key, { kind: write.kind, id: write.id, value: verdict.value, lineage: verdict.lineage, revision });
      touched.add(key);
      if (verdict.wins) won.add(key);
    }

    const among = (keys: Iterable<string>) => [...keys].flatMap((key) => held.get(key) ?? []);
    await this.keepNamesApart(among(won));
    await this.save(among(touched));
    return { records: among(new Set(writes.filter((write) => !refused.has(write)).map(keyOf))), refused };
  }

  /** Revisions keep up with the clock, so a restored backup never gives out again those that devices have seen. */
  private nextRevision(): number {
    return (this.totals.revision = Math.max(this.totals.revision, Date.now()) + 1);
  }

  /** Adds a change to the totals, unless it would need room that is not there. */
  private count(before: StoredRecord | undefined, after: Pick<Version, 'value'>, mostRecords: number): boolean {
    const [was, is, { totals }] = [usageOf(before), usageOf(after), this];
    const exceeds = (name: 'records' | 'bytes', most: number) =>
      is[name] > was[name] && totals[name] + is[name] - was[name] > most;
    if (exceeds('records', mostRecords) || exceeds('bytes', MAX_LIBRARY_BYTES)) return false;
    for (const name of ['records', 'removed', 'bytes'] as const) totals[name] += is[name] - was[name];
    return true;
  }

  /** A deleted collection keeps its items for a later rename. No user can delete them, so they take no room. */
  private async orphanedItems(): Promise<number> {
    const deleted = new Set(await this.ids('collection', 'removed'));
    const items = deleted.size > 0 ? await this.ids('item', 'present') : [];
    return Math.min(MAX_RECORDS, items.filter((id) => deleted.has(collectionIdOf(id))).length);
  }

  private async held(writes: readonly Write[]): Promise<Map<string, StoredRecord>> {
    if (writes.length === 0) return new Map();
    const wanted = new Set(writes.map(keyOf));
    const rows = await this.rows()
      .selectAll()
      .where('kind', 'in', [...new Set(writes.map(({ kind }) => kind))])
      .where('id', 'in', [...new Set(writes.map(({ id }) => id))])
      .execute();
    return new Map(rows.filter((row) => wanted.has(keyOf(row))).map((row) => [keyOf(row), fromRow(row)]));
  }

  /** Done after the whole batch, so that two collections may swap names. The one that had a name first keeps it. */
  private async keepNamesApart(winners: StoredRecord[]): Promise<void> {
    const arrivals = winners.filter((record) => record.kind === 'collection');
    if (arrivals.length === 0) return;
    const settled = (await this.list('collection')).filter(({ id }) => !arrivals.some((each) => each.id === id));
    const taken = new Set(settled.map(({ name }) => nameKey(name)));
    const clashing: Value<'collection'>[] = [];
    for (const arrival of arrivals.sort((a, b) => a.revision - b.revision)) {
      const value = arrival.value as Value<'collection'> | null;
      if (value && taken.has(nameKey(value.name))) clashing.push(value);
      else if (value) taken.add(nameKey(value.name));
    }
    for (const value of clashing) {
      this.totals.bytes -= usageOf({ value }).bytes;
      Object.assign(value, { name: freeName(value.name, taken), renamedFrom: value.name });
      this.totals.bytes += usageOf({ value }).bytes;
      taken.add(nameKey(value.name));
    }
  }

  private async save(records: StoredRecord[]): Promise<void> {
    if (records.length === 0) return;
    if (this.totals.removed > MAX_RECORDS) await this.forgetOldestRemovals();
    const rows = records.map(({ kind, id, value, lineage, revision }) => {
      const json = { value: value && JSON.stringify(value), lineage: JSON.stringify(lineage) };
      return { user_id: this.userId, kind, id, revision, ...json };
    });
    await this.db
      .insertInto('library_records')
      .values(rows)
      .onConflict((conflict) =>
        conflict.columns(['user_id', 'kind', 'id']).doUpdateSet(({ ref }) => ({
          value: ref('excluded.value'),
          lineage: ref('excluded.lineage'),
          revision: ref('excluded.revision'),
        })),
      )
      .execute();
    await this.db
      .insertInto('libraries')
      .values({ user_id: this.userId, ...this.totals })
      .onConflict((conflict) => conflict.column('user_id').doUpdateSet(this.totals))
      .execute();
  }

  private async forgetOldestRemovals(): Promise<void> {
    const oldest = this.rows()
      .select('revision')
      .where('value', 'is', null)
      .orderBy('revision')
      .limit(FORGOTTEN_AT_ONCE);
    const { numDeletedRows } = await this.db
      .deleteFrom('library_records')
      .where('user_id', '=', this.userId)
      .where('revision', 'in', oldest)
      .executeTakeFirstOrThrow();
    this.totals.removed -= Number(numDeletedRows);
  }
}
