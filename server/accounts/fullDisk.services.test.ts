/** The server gets a small disk of its own, in a mount namespace. That needs Linux and `unshare`. */
import { appendFileSync, rmSync } from 'node:fs';
import { DAY_MS } from '../../src/constants/membership';
import { signIn } from '../../tests/support/accounts';
import { scratchFolders } from '../../tests/support/catalogue';
import { preload, serverClock } from '../../tests/support/preload';
import { startServer } from '../../tests/support/server';

const folderWith = scratchFolders();
const MOUNT = 'mount -t tmpfs -o size=16m tmpfs "$DATA_DIR" && exec "$@"';

test('on a disk that keeps filling up, tokens work, and so do signing out and deleting the account', async () => {
  const clock = serverClock(folderWith());
  const wrapper = ['unshare', '--map-root-user', '--mount', 'sh', '-c', MOUNT, 'sh'];
  const env = { ...clock.env, ...preload('clock') };
  const server = await startServer({ dataDir: folderWith(), local: true, wrapper, env });
  // The folder as the server sees it.
  server.dataDir = `/proc/${server.pid}/root${server.dataDir}`;
  const filler = `${server.dataDir}/filler`;
  try {
    const users = [];
    while (users.length < 4) users.push(await signIn(server));
    const [ann, bob, cat, dan] = users;
    clock.advance(DAY_MS);
    const endings = [
      [ann, 'POST', '/auth/signout', 'unauthorized'],
      [bob, 'POST', '/auth/signout-all', 'unauthorized'],
      [cat, 'DELETE', '/me', 'account_deleted'],
    ];
    for (const [user, method, path, code] of endings) {
      expect(() => appendFileSync(filler, Buffer.alloc(2 ** 24))).toThrow(/ENOSPC/);
      // Uses up the room that is left inside the database's own files.
      for (let name = 0; (await dan.call('POST', '/collections', { name: `${path} ${name}` })).status !== 500;) name++;
      expect((await user.call('GET', '/me')).status).toBe(200);
      expect((await user.call(method, path)).status).toBe(204);
      expect((await user.call('GET', '/me')).body.error.code).toBe(code);
    }
    expect(server.output()).not.toMatch('could not be erased');
    rmSync(filler);
    expect((await signIn(server, cat.email)).user.id).not.toBe(cat.user.id);
  } finally {
    await server.stop();
  }
});
