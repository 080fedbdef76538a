import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { Migrator } from 'kysely/migration';
import type { Category } from '../../src/lib/score/schema';
import type { AccountTables } from '../accounts/tables';
import type { BillingTables } from '../billing/tables';
import { SetupError } from '../settings';
import { migrations } from './migrations';

export type Milestone = 'starters-begun' | 'starters-done';

export interface Tables extends AccountTables, BillingTables {
  scores: {
    id: string;
    title: string;
    composer: string;
    arranger: string | null;
    category: Category;
    difficulty: number;
    licence: string;
    source: string | null;
    page_count: number;
    duration_sec: number;
    base_bpm: number;
    time_signature: string;
    cover_url: string;
    published_at: string;
  };
  score_contents: {
    score_id: string;
    /** The uploaded file's name in the media store. */
    original: string;
    file_name: string;
    chosen_bpm: number | null;
    document_hash: string;
    /** The score document as gzipped JSON, ready to send. */
    document: Uint8Array;
  };
  score_media: { score_id: string; name: string };
  /** Media that may be stored while no score uses them: about to be written, or just let go. */
  loose_media: { name: string };
  milestones: { name: Milestone };
}

export type Database = Kysely<Tables>;

export async function openDatabase(file: string): Promise<Database> {
  const sqlite = new Sqlite(file);
  sqlite.pragma('journal_mode = WAL');
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  sqlite.pragma('secure_delete = ON');
  const db = new Kysely<Tables>({ dialect: new SqliteDialect({ database: sqlite }) });

  // Kysely opens no transaction for SQLite's migrations, so a kill could leave half of one.
  sqlite.exec('BEGIN');
  const { error } = await new Migrator({ db, provider: { getMigrations: async () => migrations } }).migrateToLatest();
  if (error instanceof Error && /previously executed migration .* is missing/.test(error.message)) {
    throw new SetupError(`${file} was written by a newer release. Use that release, or another DATA_DIR.`);
  }
  if (error) throw error;
  sqlite.exec('COMMIT');
  return db;
}
