import { execFileSync } from 'node:child_process';
import { cpSync } from 'node:fs';
import { caller, signIn } from '../../tests/support/accounts';
import { scratchFolders } from '../../tests/support/catalogue';
import { startServer } from '../../tests/support/server';

const folderWith = scratchFolders();

/** In a process of its own, as Jest cannot load Kysely. */
const CARRY_OVER = `
  const { sqliteEngine } = require('./server/storage/sqlite');
  const [newer, restored] = process.argv.slice(1).map((folder) => sqliteEngine(folder + '/catalogue.sqlite').db);
  restored
    .transaction()
    .execute((trx) => require('./server/accounts/restore').carryOverEndings(newer, trx))
    .then((ended) => console.log(JSON.stringify(ended)));`;

async function onServer(dataDir, work) {
  const server = await startServer({ dataDir, local: true });
  return work(server).finally(() => server.stop());
}

test('a restored backup learns of deletions and sign-outs, and never takes a missing account for a deleted one', async () => {
  const [live, backup] = [folderWith(), folderWith()];
  const users = {};
  await onServer(live, async (server) => {
    for (const name of ['deletedBy020', 'stays', 'signsOut', 'deleted', 'lostEarlier'])
      users[name] = await signIn(server);
  });
  cpSync(live, backup, { recursive: true });
  await onServer(live, async (server) => {
    for (const name of ['madeSince', 'madeAndDeleted']) users[name] = await signIn(server);
    await caller(server, users.signsOut.token)('POST', '/auth/signout');
    for (const name of ['deleted', 'madeAndDeleted']) await caller(server, users[name].token)('DELETE', '/me');
    for (const name of ['deletedBy020', 'lostEarlier'])
      await server.query(`delete from users where id = '${users[name].user.id}'`);
  });

  const ended = JSON.parse(execFileSync(process.execPath, ['--import', 'tsx', '-e', CARRY_OVER, live, backup]));
  expect(ended).toEqual({ accounts: 2, tokens: 4 });

  await onServer(backup, async (server) => {
    const answers = {};
    for (const [name, { token }] of Object.entries(users)) {
      answers[name] = (await caller(server, token)('GET', '/me')).body.error?.code ?? 'ok';
    }
    expect(answers).toEqual({
      deletedBy020: 'account_deleted',
      stays: 'ok',
      signsOut: 'unauthorized',
      deleted: 'account_deleted',
      lostEarlier: 'unauthorized',
      madeSince: 'unauthorized',
      madeAndDeleted: 'account_deleted',
    });
    const emails = (await server.query('select email from users order by created_at')).map(({ email }) => email);
    expect(emails).toEqual([users.stays.email, users.signsOut.email, users.lostEarlier.email]);
  });
});

test('an account that was closed and could not be erased is erased at the next start', async () => {
  const dataDir = folderWith();
  await onServer(dataDir, async (server) => {
    await (await signIn(server)).call('POST', '/collections', { name: 'Recital' });
    await server.query('update users set email = id');
  });
  await onServer(dataDir, async (server) => expect(await server.query('select * from users')).toEqual([]));
});
