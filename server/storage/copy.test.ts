import { sql } from 'kysely';
import { copyRows, tablesOf } from './copy';
import { sqliteEngine } from './sqlite';

// These are ES modules, which Jest cannot load by itself.
jest.mock('kysely', () => jest.requireActual('../scores/nodeRequire').nodeRequire('kysely'));
jest.mock('kysely/migration', () => jest.requireActual('../scores/nodeRequire').nodeRequire('kysely/migration'));
jest.mock('p-limit', () => jest.requireActual('../scores/nodeRequire').nodeRequire('p-limit'));

const TABLE = 'create table notes (id text not null, owner text not null, body text, primary key (owner, id))';
const migrations = { '001-notes': { up: (db) => sql.raw(TABLE).execute(db) } };

test('every row is copied once, over pages that end within one value of a compound key', async () => {
  const [from, to] = [sqliteEngine(':memory:'), sqliteEngine(':memory:')];
  for (const { migrate } of [from, to]) await migrate(migrations);
  await sql`with recursive n(i) as (select 1 union all select i + 1 from n limit 2000)
    insert into notes select i / 3, 'é' || (i % 3), nullif(i % 5, 0) from n`.execute(from.db);

  expect(await copyRows(from.db, to.db, await tablesOf(migrations))).toBe(2000);
  const rowsOf = ({ db }) => db.selectFrom('notes').selectAll().orderBy('owner').orderBy('id').execute();
  expect(await rowsOf(to)).toEqual(await rowsOf(from));
  await Promise.all([from.db.destroy(), to.db.destroy()]);
});
