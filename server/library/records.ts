import { MAX_RECORDS, SYNC_PAGE } from '../../src/constants/library';
import { judge, type Claim, type Lineage } from '../../src/lib/library/merge';
import { freeName, nameKey } from '../../src/lib/library/names';
import type { Entry, Kind, LibraryRecord, Value, Version } from '../../src/lib/library/schema';
import type { ServerContext } from '../contracts';
import { Refusal } from '../refusal';
import type { Database, Tables } from '../storage/database';

/** `madeAt` is by the server's clock. */
export type Write = Version & Claim;

export type RecordStorage = Pick<ServerContext, 'db' | 'users'>;

type Held = LibraryRecord & { lineage: Lineage };
type Row = Tables['library_records'];

const keyOf = ({ kind, id }: Pick<Version, 'kind' | 'id'>) => `${kind}/${id}`;

const toRecord = ({ kind, id, value, revision }: Omit<Row, 'user_id' | 'lineage'>) =>
  ({ kind, id, value: value === null ? null : JSON.parse(value), revision }) as LibraryRecord;

/** One user's records. Every query here is scoped to that user. */
export class Records {
  protected readonly db: Database;

  constructor(
    private readonly storage: RecordStorage,
    protected readonly userId: string,
  ) {
    this.db = storage.db;
  }

  /** Those that have not been removed, or the ones of them with these ids. */
  async list<K extends Kind>(kind: K, ...ids: string[]): Promise<Entry<K>[]> {
    const rows = await this.rows()
      .select(['id', 'value'])
      .where('kind', '=', kind as Kind)
      .where('value', 'is not', null)
      .$if(ids.length > 0, (query) => query.where('id', 'in', ids))
      .execute();
    return rows.map(({ id, value }) => ({ id, ...JSON.parse(String(value)) }));
  }

  async since(cursor: number) {
    const rows = await this.rows()
      .select(['kind', 'id', 'value', 'revision'])
      .where('revision', '>', cursor)
      .orderBy('revision')
      .limit(SYNC_PAGE)
      .execute();
    return { records: rows.map(toRecord), cursor: rows.at(-1)?.revision ?? cursor, more: rows.length === SYNC_PAGE };
  }

  /** Runs with no other write to this user's records under way, so revisions are committed in their order. */
  edit<Result>(change: (records: LockedRecords) => Promise<Result>): Promise<Result> {
    return this.storage.users.writeAs(this.userId, async (db) => {
      const totals = await db
        .selectFrom('libraries')
        .select(['revision', 'records'])
        .where('user_id', '=', this.userId)
        .executeTakeFirst();
      return change(new LockedRecords({ ...this.storage, db }, this.userId, totals ?? { revision: 0, records: 0 }));
    });
  }

  protected rows() {
    return this.db.selectFrom('library_records').where('user_id', '=', this.userId);
  }
}

export class LockedRecords extends Records {
  constructor(
    storage: RecordStorage,
    userId: string,
    private readonly totals: { revision: number; records: number },
  ) {
    super(storage, userId);
  }

  /** Takes at most `SYNC_BATCH` writes, and gives the record that now stands for each, whether it won or not. */
  async write(writes: readonly Write[]): Promise<LibraryRecord[]> {
    if (writes.length === 0) return [];
    const held = await this.held(writes);
    const knownBefore = held.size;
    const touched = new Set<string>();
    // Revisions keep up with the clock, so a restored backup never gives out again those that devices have seen.
    this.totals.revision = Math.max(this.totals.revision, Date.now());
    const firstRevision = this.totals.revision + 1;

    for (const write of writes) {
      const current = held.get(keyOf(write));
      const verdict = judge(current && { ...current.lineage, revision: current.revision }, write);
      if (!verdict) continue;
      const winner = current && !verdict.wins ? current : recordOf(write, ++this.totals.revision);
      held.set(keyOf(write), { ...winner, lineage: verdict.lineage });
      touched.add(keyOf(write));
    }

    const rows = [...held.values()].filter((record) => touched.has(keyOf(record)));
    await this.keepNamesApart(rows.filter(({ revision }) => revision >= firstRevision));
    await this.save(rows, held.size - knownBefore);
    return [...held.values()].map((record) => recordOf(record, record.revision));
  }

  private async held(writes: readonly Write[]): Promise<Map<string, Held>> {
    const wanted = new Set(writes.map(keyOf));
    const rows = await this.rows()
      .selectAll()
      .where('kind', 'in', [...new Set(writes.map(({ kind }) => kind))])
      .where('id', 'in', [...new Set(writes.map(({ id }) => id))])
      .execute();
    const matching = rows.filter((row) => wanted.has(keyOf(row)));
    return new Map(matching.map((row) => [keyOf(row), { ...toRecord(row), lineage: JSON.parse(row.lineage) }]));
  }

  /** Done after the whole batch, so that two collections may swap names. The one that had a name first keeps it. */
  private async keepNamesApart(winners: Held[]): Promise<void> {
    const arrivals = winners.filter((record) => record.kind === 'collection');
    if (arrivals.length === 0) return;
    const settled = (await this.list('collection')).filter(({ id }) => !arrivals.some((each) => each.id === id));
    const taken = new Set(settled.map(({ name }) => nameKey(name)));
    const clashing: Value<'collection'>[] = [];
    for (const { value } of arrivals.sort((a, b) => a.revision - b.revision)) {
      if (value && taken.has(nameKey(value.name))) clashing.push(value);
      else if (value) taken.add(nameKey(value.name));
    }
    for (const value of clashing) {
      Object.assign(value, { name: freeName(value.name, taken), renamedFrom: value.name });
      taken.add(nameKey(value.name));
    }
  }

  private async save(records: Held[], added: number): Promise<void> {
    if (records.length === 0) return;
    this.totals.records += added;
    if (added > 0 && this.totals.records > MAX_RECORDS) {
      throw new Refusal('library_full', `An account can hold ${MAX_RECORDS} records at most.`);
    }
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
}

const recordOf = ({ kind, id, value }: Version, revision: number) => ({ kind, id, value, revision }) as LibraryRecord;
