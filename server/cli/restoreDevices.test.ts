/** The app's own library and sync, against a real server that is restored in each of the documented ways. */
import { cpSync } from 'node:fs';
import { join } from 'node:path';
import { Sync } from '../../src/lib/library/sync';
import { caller, signIn } from '../../tests/support/accounts';
import { backendFor } from '../../tests/support/backend';
import { scratchFolders } from '../../tests/support/catalogue';
import { runCommand } from '../../tests/support/command';
import { testDevice } from '../../tests/support/devices';
import { startServer } from '../../tests/support/server';

const newFolder = scratchFolders();
let server;
afterEach(() => server.stop());

const run = async (command, folder, DATA_DIR) =>
  expect((await runCommand(command, [folder], { DATA_DIR, ...backendFor(DATA_DIR).storage }))[0]).toBe(0);

async function sync(library, { token }) {
  async function request({ path, body, parse }) {
    const reply = await caller(server, token)('POST', path, body);
    expect(reply.status).toBe(200);
    return { data: parse(reply.body) };
  }
  const syncer = new Sync(library.store, { request }, token);
  syncer.start();
  await syncer.now().finally(() => syncer.stop());
}

const namesOnServer = async ({ token }) =>
  (await caller(server, token)('GET', '/collections')).body.items.map(({ name }) => name).sort();

test.each([
  ['npm run restore', (backup, dataDir) => run('restore', backup, dataDir).then(() => dataDir)],
  [
    'starting on a copy',
    (backup) => {
      const copy = newFolder();
      cpSync(backup, copy, { recursive: true });
      return copy;
    },
  ],
])(
  'after %s, devices send what the server lacks',
  async (_way, restore) => {
    const [dataDir, backup] = [join(newFolder(), 'data'), newFolder()];
    server = await startServer({ dataDir });
    const ann = await signIn(server);
    const anns = await testDevice().open(ann.user.id);
    const add = (library, name) => library.set('collection', name, { name, createdAt: new Date().toISOString() });
    for (const name of ['Kept', 'Removed']) add(anns, name);
    await sync(anns, ann);
    await run('backup', backup, dataDir);

    add(anns, 'Later');
    anns.remove('collection', 'Removed');
    await sync(anns, ann);
    const [bob, bobsPhone] = [await signIn(server), testDevice()];
    const bobs = await bobsPhone.open(bob.user.id);
    add(bobs, 'New');
    await sync(bobs, bob);
    await server.stop();

    server = await startServer({ dataDir: await restore(backup, dataDir) });
    expect(await namesOnServer(ann)).toEqual(['Kept', 'Removed']);
    await sync(anns, ann);
    expect(await namesOnServer(ann)).toEqual(['Kept', 'Later']);

    // Bob's account is unknown, not deleted, so his phone keeps its data and brings it to his new one.
    expect((await caller(server, bob.token)('GET', '/me')).body.error.code).toBe('unauthorized');
    const again = await signIn(server, bob.email);
    await sync(await bobsPhone.open(again.user.id, bobsPhone.launch(), bob.user.id), again);
    expect(await namesOnServer(again)).toEqual(['New']);
  },
  120_000,
);
