/** The work in the background: its fairness, and what becomes of it when workers and servers die. */
import { spawnSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { scratchFolders } from '../../tests/support/catalogue';
import { runCommand } from '../../tests/support/command';
import { plainScore } from '../../tests/support/plainScore';
import { startServer } from '../../tests/support/server';
import { blockPdf, blockPhoto, newOwner, ownerOn, scratchFiles } from '../../tests/support/userScores';
import { expectSoon, until } from '../../tests/support/wait';
import { ENGRAVER_VERSION } from '../scores/engraverVersion';

const newFolder = scratchFolders();
const dataDir = newFolder();
let server, ann;
beforeAll(async () => {
  server = await startServer({ dataDir });
  ann = await newOwner(server);
});
afterAll(() => server.stop());

async function restart(whileDown = async () => {}) {
  await server.kill();
  await whileDown();
  server = await startServer({ dataDir });
  ann = ownerOn(server, ann);
}

test("one user's thick books hold up neither another user nor their own short piece, and can be deleted midway", async () => {
  const thick = await blockPdf(600);
  const books = await Promise.all([1, 2, 3, 4].map(() => ann.send({ 'thick.pdf': thick })));
  const bob = await newOwner(server);
  expect((await bob.add({ 'a.pdf': await blockPdf(2) })).status).toBe('ready');
  expect((await ann.add({ 'a.pdf': await blockPdf(2) })).status).toBe('ready');
  for (const { id } of books) expect((await ann.listed(id)).status).toBe('working');

  for (const { id } of (await ann.list()).items) await ann.call('DELETE', `/my-scores/${id}`);
  await bob.call('DELETE', '/me');
  await until(async () => (await server.query('select * from user_score_files')).length === 0);
  await expectSoon(async () => [await server.storedMedia(), scratchFiles(server)]).toEqual([[], []]);
});

test('a file that ends its workers fails with a cause, and can still be taken out', async () => {
  const xml = plainScore({ measures: 600 });
  const { id } = await ann.send({ 'a.xml': xml });
  expect((await ann.call('GET', `/scores/${id}`)).body.error.code).toBe('score_working');
  await until(async () => {
    const children = spawnSync('pgrep', ['-P', String(server.pid), '-f', 'tinypool'], { encoding: 'utf8' }).stdout;
    spawnSync('kill', ['-KILL', ...(children.match(/\d+/g) ?? [])]);
    return (await ann.listed(id)).status !== 'working';
  });
  const failure = { code: 'too_complex', message: expect.stringMatching(/too much memory/) };
  expect(await ann.listed(id)).toMatchObject({ status: 'failed', isReadable: false, failure });
  expect(await ann.call('GET', `/scores/${id}`)).toMatchObject({ status: 422, body: { error: failure } });
  expect(String(await ann.bytes(`/my-scores/${id}/original`))).toBe(xml);
  await ann.call('DELETE', `/my-scores/${id}`);
});

test('after a kill, work goes on, and deletions that were cut short are finished', async () => {
  const bob = await newOwner(server);
  await bob.add({ 'a.jpg': await blockPhoto(1) });
  const deleted = await ann.add({ 'a.jpg': await blockPhoto(1) });
  const doomed = await server.storedMedia();
  const { id } = await ann.send({ 'a.pdf': await blockPdf(8) });

  await restart(async () => {
    expect(await server.query('select id from user_scores where work_left > 0')).toEqual([{ id }]);
    expect(scratchFiles(server)).toHaveLength(1);
    // As a kill leaves them, straight after the first commit of each.
    await server.query(`delete from user_scores where id = '${deleted.id}'`);
    await server.query(`update users set email = id where id = '${bob.user.id}'`);
  });
  expect(await ann.settled(id)).toMatchObject({ status: 'ready', pageCount: 8 });
  await expectSoon(() => scratchFiles(server)).toEqual([]);
  expect((await server.storedMedia()).filter((name) => doomed.includes(name))).toEqual([]);
});

test('MusicXML is engraved again for a newer engraver, and its older pages stay for a while', async () => {
  const { id } = await ann.add({ 'a.xml': plainScore() });
  const before = await ann.document(id);
  const [now, older] = [ENGRAVER_VERSION, ENGRAVER_VERSION - 1].map((version) => `'"engraverVersion":${version}'`);
  await restart(() =>
    server.query(`update user_scores set engraver_version = ${ENGRAVER_VERSION - 1},
      record = replace(record, ${now}, ${older}) where id = '${id}'`),
  );
  await until(async () => (await ann.listed(id)).revision !== before.revision);
  const after = await ann.document(id);
  expect(after.pageImageUrls).not.toEqual(before.pageImageUrls);
  expect(after.events).toEqual(before.events);
  for (const { pageImageUrls } of [before, after]) expect((await ann.get(pageImageUrls[0])).status).toBe(200);
});

test('a backup carries scores and files, and its restore leaves out the scores and accounts deleted since', async () => {
  const [list, files] = [await ann.list(), await server.storedMedia()];
  const bob = await newOwner(server);
  await bob.add({ 'a.jpg': await blockPhoto(1) });
  const deleted = await ann.add({ 'a.jpg': await blockPhoto(1) });
  const [backup, kept] = ['backup', 'kept'].map((name) => join(newFolder(), name));
  const settings = { DATA_DIR: dataDir, ...server.storage };
  expect((await runCommand('backup', [backup], settings))[0]).toBe(0);
  await bob.call('DELETE', '/me');
  await ann.call('DELETE', `/my-scores/${deleted.id}`);
  await ann.add({ 'later.jpg': await blockPhoto(2) });
  const newcomer = await newOwner(server);
  await newcomer.call('DELETE', `/my-scores/${(await newcomer.add({ 'a.jpg': await blockPhoto(1) })).id}`);

  await restart(async () => {
    rmSync(join(dataDir, 'media'), { recursive: true, force: true });
    expect((await runCommand('restore', [backup, '--keep', kept], settings))[0]).toBe(0);
  });
  // The score added since is not among the deleted, so devices keep their downloads of it.
  const allDeleted = [...list.deleted, deleted.id].sort();
  expect([await ann.list(), await server.storedMedia()]).toEqual([{ ...list, deleted: allDeleted }, files]);
  for (const { coverUrl, originals } of list.items) {
    expect((await ann.get(coverUrl)).status).toBe(200);
    expect(await ann.bytes(originals[0].url)).toHaveLength(originals[0].bytes);
  }
});
