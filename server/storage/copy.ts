/** Copies everything from one storage to another, whichever kinds they are. */
import { sql, type Kysely } from 'kysely';
import pLimit from 'p-limit';
import { SetupError } from '../settings';
import type { Database } from './database';
import { FILES_AT_ONCE, type MediaStore } from './mediaStore';
import { sqliteEngine } from './sqlite';
import type { Storage } from './storage';
import { migrationsOf, type SubjectData } from './subjectData';

const ROWS_AT_ONCE = 200;

type AnyDatabase = Kysely<Record<string, Record<string, unknown>>>;

/** In the order that the migrations make them, so a row comes after those that it refers to. */
async function listTables(subjects: SubjectData[]) {
  const { db, migrate } = sqliteEngine(':memory:');
  await migrate(migrationsOf(subjects));
  const { rows } = await sql<{ name: string; key: string | null }>`
    select name, (select group_concat(name order by pk) from pragma_table_info(t.name) where pk > 0) as key
    from sqlite_master t where type = 'table' and name not like 'kysely%' order by rowid`.execute(db);
  await db.destroy();
  return rows.map(({ name, key }) => {
    if (!key) throw new Error(`The table ${name} has no primary key to copy it by.`);
    return { name, key: sql.join(key.split(',').map(sql.ref)) };
  });
}

/** All or nothing, and only into an empty database. Resolves to the number of rows. */
export async function copyRows(from: Database, to: Database, subjects: SubjectData[]): Promise<number> {
  const tables = await listTables(subjects);
  return (to as unknown as AnyDatabase).transaction().execute(async (target) => {
    let count = 0;
    for (const { name, key } of tables) {
      if (await target.selectFrom(name).selectAll().limit(1).executeTakeFirst()) {
        throw new SetupError(`The database to copy into is not empty: it has rows in ${name}.`);
      }
      const query = (from as unknown as AnyDatabase).selectFrom(name).selectAll().orderBy(key).limit(ROWS_AT_ONCE);
      for (let offset = 0; ; offset += ROWS_AT_ONCE) {
        const rows = await query.offset(offset).execute();
        if (rows.length === 0) break;
        await target.insertInto(name).values(rows).execute();
        count += rows.length;
      }
    }
    return count;
  });
}

/** Copies the files that `db` names. One is missing if its score was purged meanwhile, or the store is damaged. */
export async function copyMedia(db: Database, from: MediaStore, to: MediaStore, subjects: SubjectData[]) {
  const names = new Set<string>();
  for (const { table, column } of subjects.flatMap(({ mediaColumns = [] }) => mediaColumns)) {
    const rows = await (db as unknown as AnyDatabase).selectFrom(table).select(column).distinct().execute();
    for (const row of rows) names.add(String(row[column]));
  }
  const missing: string[] = [];
  const queue = pLimit(FILES_AT_ONCE);
  await queue
    .map(names, async (name) => {
      const bytes = await from.get(name);
      if (bytes) await to.put(name, bytes);
      else missing.push(name);
    })
    .finally(() => queue.clearQueue());
  return { files: names.size - missing.length, missing };
}

/** `from` may be in use meanwhile. The rows go last, so a copy that is cut short can be run again. */
export const copyStorage = (from: Storage, to: Storage, subjects: SubjectData[]) =>
  from.snapshot(async (db) => ({
    ...(await copyMedia(db, from.media, to.media, subjects)),
    rows: await copyRows(db, to.db, subjects),
  }));
