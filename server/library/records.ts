import { SYNC_PAGE, SYNC_PAGE_BYTES } from '../../src/constants/library';
import type { Entry, Kind } from '../../src/lib/library/kinds';
import type { Held } from '../../src/lib/library/merge';
import type { LibraryRecord } from '../../src/lib/library/schema';
import type { Database, Tables } from '../storage/database';

/** Few enough that a page of the largest records stays small in memory. */
const ROWS_AT_ONCE = 250;

export type StoredRecord = Held & Pick<LibraryRecord, 'kind' | 'id'>;

export const fromRow = ({ kind, id, value, lineage, revision }: Tables['library_records']): StoredRecord => ({
  kind,
  id,
  revision,
  value: value === null ? null : JSON.parse(value),
  lineage: JSON.parse(lineage),
});

/** Reads one user's records. Every query here is scoped to that user. */
export class Records {
  constructor(
    readonly db: Database,
    readonly userId: string,
  ) {}

  /** Those that have not been removed, or the ones of them with these ids. */
  async list<K extends Kind>(kind: K, ...ids: string[]): Promise<Entry<K>[]> {
    const rows = await this.rows()
      .select(['id', 'value'])
      .where('kind', '=', kind as string)
      .where('value', 'is not', null)
      .$if(ids.length > 0, (query) => query.where('id', 'in', ids))
      .execute();
    return rows.map(({ id, value }) => ({ ...JSON.parse(String(value)), id }));
  }

  async ids(kind: Kind, state: 'present' | 'removed'): Promise<string[]> {
    const rows = await this.rows()
      .select('id')
      .where('kind', '=', kind)
      .where('value', state === 'removed' ? 'is' : 'is not', null)
      .execute();
    return rows.map(({ id }) => id);
  }

  /** The next page of records whose revisions lie after `cursor`, up to `last`. */
  async since(cursor: number, last = Number.MAX_SAFE_INTEGER) {
    const records: StoredRecord[] = [];
    for (let bytes = 0; records.length < SYNC_PAGE && bytes < SYNC_PAGE_BYTES;) {
      const rows = await this.rows()
        .selectAll()
        .where('revision', '>', cursor)
        .where('revision', '<=', last)
        .orderBy('revision')
        .limit(ROWS_AT_ONCE)
        .execute();
      for (const row of rows) {
        if (bytes >= SYNC_PAGE_BYTES) return { records, cursor, more: true };
        records.push(fromRow(row));
        bytes += row.value?.length ?? 0;
        cursor = row.revision;
      }
      if (rows.length < ROWS_AT_ONCE) return { records, cursor, more: false };
    }
    return { records, cursor, more: true };
  }

  protected rows() {
    return this.db.selectFrom('library_records').where('user_id', '=', this.userId);
  }
}
