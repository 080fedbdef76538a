import { gunzipSync, gzipSync } from 'node:zlib';
import { sql, type Kysely } from 'kysely';
import type { Migration } from 'kysely/migration';

type AnyDatabase = Kysely<Record<string, Record<string, unknown>>>;

const NEW_COLUMNS = {
  scores: `is_vip integer not null default 0, print_page_count integer, opus text, music_key text, tags text,
    set_name text, set_position integer, typesetter text, source_url text, popularity integer, note text,
    keywords text, withdrawn_at text, revision integer not null default 0`,
  score_contents: `engraver_version integer not null default 1, choices text not null default '', edition text not null default ''`,
  score_media: 'is_sample integer not null default 0, retired_at text',
};
const OLD_COLUMNS = ['original', 'file_name', 'chosen_bpm', 'document_hash', 'document'];

const SCORE_ID = 'score_id text not null references scores (id) on delete cascade';
const NEW_TABLES = [
  `create table score_documents (${SCORE_ID}, view text not null, content bytea not null, primary key (score_id, view))`,
  `create table score_keys (kind text not null, value text not null, ${SCORE_ID}, primary key (kind, value))`,
  'create index score_keys_by_score on score_keys (score_id)',
  'create table score_changes (score_id text primary key, revision integer not null unique)',
  'create table starters (ref text primary key, hash text not null)',
];

const CARRIED_OVER = [
  `insert into score_keys select 'content', id, id from scores`,
  `update score_media set is_sample = 1 where '/media/' || name = (select cover_url from scores where id = score_id)`,
  `insert into milestones select 'starters-unadopted' from milestones where name = 'starters-begun'`,
];

/** Takes a document of 0.1.0 apart. Nothing says who chose its details, so all count as the editor's. */
async function splitDocument(db: AnyDatabase, id: unknown) {
  const row = await db.selectFrom('score_contents').selectAll().where('score_id', '=', id).executeTakeFirstOrThrow();
  const document = JSON.parse(gunzipSync(row.document as Uint8Array).toString());
  const { title, composer, arranger, category, difficulty, licence, source } = document;
  const { durationSec, baseBpm, timeSignature, pageSize, tracks, measures, playOrder, events } = document;
  const nameOf = (url: string) => url.replace('/media/', '');
  const bpm = row.chosen_bpm ?? undefined;

  const chosen = Object.entries({ title, composer, arranger, category, difficulty, licence, source, bpm, file: id })
    .filter(([, value]) => value !== undefined)
    .map(([field, value]) => [field, { value, byEditor: true, earlier: [] }]);
  const edition = {
    engraverVersion: 1,
    original: row.original,
    fileName: row.file_name,
    bpm,
    found: { title, composer, arranger },
    music: { durationSec, baseBpm, timeSignature },
    warnings: [],
    findings: [],
    cover: nameOf(document.coverUrl),
    pages: { 'whole-phone': document.pageImageUrls.map(nameOf) },
  };
  await db
    .updateTable('score_contents')
    .set({ choices: JSON.stringify(Object.fromEntries(chosen)), edition: JSON.stringify(edition) })
    .where('score_id', '=', id)
    .execute();
  const content = gzipSync(JSON.stringify({ layout: 'phone', pageSize, tracks, measures, playOrder, events }));
  await db.insertInto('score_documents').values({ score_id: id, view: 'whole-phone', content }).execute();
}

/** Gives a score several documents, details apart from them, and a life beyond withdrawal. */
export const editionsMigration: Migration = {
  async up(db: AnyDatabase) {
    const run = async (statements: string[]) => {
      for (const statement of statements) await sql.raw(statement).execute(db);
    };
    for (const [table, columns] of Object.entries(NEW_COLUMNS)) {
      await run(columns.split(',').map((column) => `alter table ${table} add column ${column}`));
    }
    await run([...NEW_TABLES, ...CARRIED_OVER]);
    for (const { score_id } of await db.selectFrom('score_contents').select('score_id').execute()) {
      await splitDocument(db, score_id);
    }
    await run(OLD_COLUMNS.map((column) => `alter table score_contents drop column ${column}`));
  },
};
