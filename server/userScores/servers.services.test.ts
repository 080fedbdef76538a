/** Users' scores on PostgreSQL and an object store, with two processes. */
import { backendFor } from '../../tests/support/backend';
import { scratchFolders } from '../../tests/support/catalogue';
import { runCommand } from '../../tests/support/command';
import { startServer } from '../../tests/support/server';
import { blockPdf, blockPhoto, newOwner, ownerOn, scratchFiles } from '../../tests/support/userScores';
import { expectSoon } from '../../tests/support/wait';

const newFolder = scratchFolders();
const [from, dataDir] = [newFolder(), newFolder()];
let first, second, ann, moved, photo;

beforeAll(async () => {
  const local = await startServer({ dataDir: from, local: true });
  [ann, photo] = [await newOwner(local), await blockPhoto(1)];
  moved = await ann.add({ 'a.jpg': photo });
  await local.stop();
  expect((await runCommand('moveData', [], { ...backendFor(dataDir).storage, DATA_DIR: from }))[0]).toBe(0);
  [first, second] = [await startServer({ dataDir }), await startServer({ dataDir })];
});
afterAll(() => Promise.all([first.stop(), second.stop()]));

test('move-data carries a score and its files', async () => {
  const onSecond = ownerOn(second, ann);
  expect((await onSecond.list()).items).toEqual([moved]);
  expect((await onSecond.get(moved.coverUrl)).status).toBe(200);
  expect(await onSecond.bytes(moved.originals[0].url)).toEqual(photo);
});

test('the limit holds over both processes', async () => {
  const bob = await newOwner(first);
  const senders = [bob, ownerOn(second, bob)];
  const answers = await Promise.all(Array.from({ length: 24 }, (_, at) => senders[at % 2].send({ 'a.jpg': photo })));
  expect(answers.filter(({ status }) => status === 201)).toHaveLength(20);
  await senders[1].call('DELETE', '/me');
  await expectSoon(() => first.storedMedia()).toHaveLength(4);
});

test("one process finishes a dead one's work, and erases the copy that it left", async () => {
  const { id } = await ownerOn(first, ann).send({ 'a.pdf': await blockPdf(30) });
  await first.kill();
  const onSecond = ownerOn(second, ann);
  expect((await onSecond.listed(id)).status).toBe('working');
  expect(await onSecond.settled(id)).toMatchObject({ status: 'ready', pageCount: 30 });
  await onSecond.call('DELETE', `/my-scores/${id}`);
  await expectSoon(() => scratchFiles(second)).toEqual([]);
});
