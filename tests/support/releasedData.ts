/** The fixture is a DATA_DIR as release 0.1.0 wrote it. Never regenerate it: every later release must open it. */
import { cpSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';

/** Its one score. */
export const RELEASED_ID = '93f66d59-d942-887c-854b-d3b36880428e';

/** A copy of it, after any SQL that makes it the folder of another history. */
export function releasedFolder(newFolder: () => string, statements = '') {
  const dataDir = newFolder();
  cpSync(join(__dirname, '../fixtures/data-0.1.0'), dataDir, { recursive: true });
  new Sqlite(join(dataDir, 'catalogue.sqlite')).exec(statements).close();
  return dataDir;
}
