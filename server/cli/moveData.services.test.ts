import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { caller, signInMember } from '../../tests/support/accounts';
import { backendFor } from '../../tests/support/backend';
import {
  expectImages,
  getJson,
  listedTitles,
  published,
  restore,
  scratchFolders,
  withdraw,
} from '../../tests/support/catalogue';
import { plainScore } from '../../tests/support/plainScore';
import { RELEASED_ID, releasedFolder } from '../../tests/support/releasedData';
import { startServer } from '../../tests/support/server';
import { until } from '../../tests/support/wait';

const folderWith = scratchFolders();
let server;
afterEach(() => server.stop());

function move(from, to) {
  const env = { ...process.env, ...backendFor(to).storage, DATA_DIR: from };
  const options = { cwd: join(__dirname, '../..'), env, encoding: 'utf8' };
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'server/cli/moveData.ts'],
    options,
  );
  return `${status} ${stdout}${stderr}`;
}

test('moves scores, withdrawals, members and libraries, once the server has stopped, and only once', async () => {
  const [from, to] = [folderWith(), folderWith()];
  server = await startServer({ dataDir: from, local: true });
  const score = await published(server, 'a.xml', plainScore({ title: 'Moved' }));
  const withdrawn = await published(server, 'a.xml', plainScore({ title: 'Withdrawn' }));
  await withdraw(server, withdrawn.id);
  const member = await signInMember(server);
  await member.call('PUT', `/favorites/${score.id}`);
  const media = await server.storedMedia();
  expect(move(from, to)).toMatch(/^1 Another server is already using/);
  await server.stop();

  expect(move(from, to)).toMatch(new RegExp(`^0 Copied ${media.length} files`));
  expect(move(from, to)).toMatch(/^1 [^]*is not empty/);
  server = await startServer({ dataDir: to });
  expect(await server.storedMedia()).toEqual(media);
  expect(score).toMatchObject(await getJson(server, `/scores/${score.id}`));
  await expectImages(server, score);
  const call = caller(server, member.token);
  expect((await call('GET', `/scores/${score.id}/pdf`)).status).toBe(200);
  expect((await call('GET', '/favorites')).body.items).toMatchObject([{ scoreId: score.id }]);
  expect(await listedTitles(server)).toEqual(['Moved']);
  await restore(server, withdrawn.id);
  expect(await listedTitles(server)).toEqual(['Moved', 'Withdrawn']);
}, 180_000);

test('moves a folder of 0.1.0, which then gains the page layout', async () => {
  const to = folderWith();
  expect(move(releasedFolder(folderWith), to)).toMatch(/^0 Copied 3 files/);
  server = await startServer({ dataDir: to });
  await until(async () => (await getJson(server, `/scores/${RELEASED_ID}?layout=page`)).layout === 'page');
  expect(await listedTitles(server)).toEqual(['Étude in C']);
}, 180_000);
