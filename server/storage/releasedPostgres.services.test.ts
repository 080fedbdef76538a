/** The fixture is a dump of a database that release 0.2.0 wrote, with its media. Never regenerate it. */
import { execFileSync } from 'node:child_process';
import { cpSync } from 'node:fs';
import { join } from 'node:path';
import { backendFor } from '../../tests/support/backend';
import { scratchFolders } from '../../tests/support/catalogue';
import { runCommand } from '../../tests/support/command';
import { expectReleasedAnswers, fixture } from '../../tests/support/releasedAnswers';
import { startServer } from '../../tests/support/server';

const NAME = 'postgres-0.2.0';
const newFolder = scratchFolders();
let server;
afterEach(() => server?.stop());

function releasedDatabase() {
  const DATA_DIR = newFolder();
  const { DATABASE_URL } = backendFor(DATA_DIR).storage;
  const load = ['--no-psqlrc', '--set=ON_ERROR_STOP=1', '--file', fixture(`${NAME}/dump.sql`), DATABASE_URL];
  execFileSync(JSON.parse(process.env.TEST_SERVICES).psql, load);
  cpSync(fixture(`${NAME}/media`), join(DATA_DIR, 'media'), { recursive: true });
  return { ...backendFor(DATA_DIR, true).storage, DATA_DIR, DATABASE_URL };
}

test('a database of 0.2.0 gives the answers that it gave then', async () => {
  const env = releasedDatabase();
  server = await startServer({ dataDir: env.DATA_DIR, env });
  await expectReleasedAnswers(server, NAME);
});

test('it can be backed up before its upgrade, which changes nothing in it, and the backup opens whole', async () => {
  const [env, backup] = [releasedDatabase(), newFolder()];
  expect(await runCommand('backup', [backup], env)).toEqual([0, expect.stringMatching(/^Backed up/)]);
  for (const database of [backendFor(env.DATA_DIR), backendFor(backup, true)]) {
    expect(await database.query('select name from kysely_migration')).toHaveLength(5);
  }
  server = await startServer({ dataDir: backup });
  await expectReleasedAnswers(server, NAME);
});
