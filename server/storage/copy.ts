/** Copies rows and media from one storage to another, whichever kinds they are. */
import { sql, type Kysely } from 'kysely';
import pLimit from 'p-limit';
import { SetupError } from '../settings';
import type { Database, Migrations } from './database';
import { FILES_AT_ONCE, type MediaStore } from './mediaStore';
import { sqliteEngine } from './sqlite';
import type { SubjectData } from './subjectData';

/** Times the widest table's columns, this must stay under SQLite's 32,766 parameters. */
const ROWS_AT_ONCE = 500;

type Row = Record<string, unknown>;
type AnyDatabase = Kysely<Record<string, Row>>;

export interface Table {
  name: string;
  /** The columns of its primary key. */
  key: string[];
}

const untyped = (db: Database) => db as unknown as AnyDatabase;

/** The tables that these migrations make, in the order of their making, so a row comes after those it refers to. */
export async function tablesOf(migrations: Migrations): Promise<Table[]> {
  const { db, migrate } = sqliteEngine(':memory:');
  await migrate(migrations);
  const { rows } = await sql<{ name: string; key: string | null }>`
    select name, (select group_concat(name order by pk) from pragma_table_info(t.name) where pk > 0) as key
    from sqlite_master t where type = 'table' and name not like 'kysely%' order by rowid`.execute(db);
  await db.destroy();
  return rows.map(({ name, key }) => {
    if (!key) throw new Error(`The table ${name} has no primary key to copy it by.`);
    return { name, key: key.split(',') };
  });
}

/** Each page starts after the last one's key. With OFFSET, every page would read all those before it again. */
async function* pagesOf(db: Database, { name, key }: Table): AsyncGenerator<Row[]> {
  const columns = sql.join(key.map(sql.ref));
  const first = untyped(db).selectFrom(name).selectAll().orderBy(columns).limit(ROWS_AT_ONCE);
  for (let query = first; ;) {
    const rows = await query.execute();
    const last = rows.at(-1);
    if (!last) return;
    yield rows;
    query = first.where(sql<boolean>`(${columns}) > (${sql.join(key.map((column) => last[column]))})`);
  }
}

async function insertAll(from: Database, to: Database, tables: Table[]): Promise<number> {
  let count = 0;
  for (const table of tables) {
    for await (const rows of pagesOf(from, table)) {
      await untyped(to).insertInto(table.name).values(rows).execute();
      count += rows.length;
    }
  }
  return count;
}

/** All or nothing, and only into an empty database. Resolves to the number of rows. */
export const copyRows = (from: Database, to: Database, tables: Table[]) =>
  to.transaction().execute(async (target) => {
    for (const { name } of tables) {
      if (await untyped(target).selectFrom(name).selectAll().limit(1).executeTakeFirst()) {
        throw new SetupError(`The database to copy into is not empty: it has rows in ${name}.`);
      }
    }
    return insertAll(from, target, tables);
  });

/** All or nothing, in place of the rows that a PostgreSQL database has. */
export const replaceRows = (from: Database, to: Database, tables: Table[]) =>
  to.transaction().execute(async (target) => {
    await sql`truncate ${sql.join(tables.map(({ name }) => sql.table(name)))}`.execute(target);
    await insertAll(from, target, tables);
  });

/** The files that a database names. One from an earlier release lacks the tables of later subjects. */
export async function mediaNamesIn(db: Database, subjects: SubjectData[]): Promise<Set<string>> {
  const present = new Set((await db.introspection.getTables()).map(({ name }) => name));
  const names = new Set<string>();
  for (const { table, column, ownedBy = column } of subjects.flatMap(({ mediaColumns = [] }) => mediaColumns)) {
    if (!present.has(table)) continue;
    const query = untyped(db).selectFrom(table).select(column).distinct().where(ownedBy, 'is not', null);
    for (const row of await query.execute()) names.add(String(row[column]));
  }
  return names;
}

/** Resolves to the names that `from` lacks: their score was purged meanwhile, or the store is damaged. */
export async function copyMedia(names: Set<string>, from: MediaStore, to: MediaStore): Promise<string[]> {
  const missing: string[] = [];
  const queue = pLimit(FILES_AT_ONCE);
  await queue
    .map(names, async (name) => {
      const bytes = await from.get(name);
      if (bytes) await to.put(name, bytes);
      else missing.push(name);
    })
    .finally(() => queue.clearQueue());
  return missing;
}
