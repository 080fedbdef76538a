/** The server gets a small disk of its own, in a mount namespace. That needs Linux and `unshare`. */
import { writeFileSync } from 'node:fs';
import {
  expectImages,
  expectRefusal,
  listedTitles,
  published,
  purge,
  scratchFolders,
  withdraw,
} from '../../tests/support/catalogue';
import { plainScore } from '../../tests/support/plainScore';
import { startServer } from '../../tests/support/server';

const folderWith = scratchFolders();
const MOUNT = 'mount -t tmpfs -o size=16m tmpfs "$DATA_DIR" && exec "$@"';

test('on a full disk, publishing fails and loses nothing, and withdrawing and purging work', async () => {
  const wrapper = ['unshare', '--map-root-user', '--mount', 'sh', '-c', MOUNT, 'sh'];
  const server = await startServer({ dataDir: folderWith(), local: true, wrapper });
  try {
    const [kept, withdrawn, purged] = await Promise.all(
      ['Kept', 'Withdrawn', 'Purged'].map((title) => published(server, 'a.xml', plainScore({ title }))),
    );
    expect(() => writeFileSync(`/proc/${server.pid}/root${server.dataDir}/filler`, Buffer.alloc(2 ** 24))).toThrow(
      /ENOSPC/,
    );

    await expectRefusal(server.publish('a.xml', plainScore({ title: 'No room' })), 500, /log has the cause/);
    expect((await withdraw(server, withdrawn.id)).status).toBe(204);
    expect((await purge(server, purged.id)).status).toBe(204);
    expect(await listedTitles(server)).toEqual(['Kept']);
    await expectImages(server, kept);
  } finally {
    await server.stop();
  }
});
