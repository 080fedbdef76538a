import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { getJson, scratchFolders } from '../../tests/support/catalogue';
import { plainScore } from '../../tests/support/plainScore';
import { startServer } from '../../tests/support/server';

const folderWith = scratchFolders();
let server;
beforeAll(async () => (server = await startServer({ env: { ADMIN_TOKEN: '' } })));
afterAll(() => server.stop());

/** Runs the command as npm does for someone standing in `folder`. */
function run(folder, args, settings = {}) {
  const found = { HOST: '', PORT: new URL(server.origin).port, DATA_DIR: server.dataDir, ADMIN_TOKEN: '' };
  const options = { cwd: join(__dirname, '../..'), env: { ...process.env, ...found, INIT_CWD: folder, ...settings } };
  return new Promise((resolve) =>
    execFile(
      process.execPath,
      ['--import', 'tsx', 'server/cli/publishScores.ts', ...args],
      options,
      (error, out, err) => resolve({ code: error?.code ?? 0, output: out + err }),
    ),
  );
}
const found = async (q) => (await getJson(server, `/scores?q=${q}`)).items;

test('sends a folder, goes on past a bad file, and duplicates nothing on a rerun', async () => {
  const folder = folderWith({
    'in/bad\u001b[2J.xml': '%PDF',
    'in/deep/B.MUSICXML': plainScore({ title: 'Folder two' }),
    'in/one.xml': plainScore({ title: 'Folder one', composer: 'Anon' }),
    'in/._one.xml': 'resource fork',
    'in/notes.txt': 'no score',
  });
  const first = await run(folder, ['in', 'in/one.xml', 'gone.xml']);
  expect(first.code).toBe(1);
  expect(first.output).toMatch(/failed +in\/bad \[2J.xml\n.*PDF/);
  expect(first.output).toMatch(/failed +gone.xml\n.*no such file/);
  expect(first.output).toMatch(/B.MUSICXML\n(.*\n)*.*warning: No composer/);
  expect(first.output.match(/Not stated/g)).toHaveLength(1);
  expect(first.output).toContain('2 published, 0 updated, 2 failed.');

  expect((await run(folder, ['in'])).output).toContain('0 published, 2 updated, 1 failed.');
  const defaults = { category: 'classical', difficulty: 3, licence: 'Not stated' };
  expect(await found('folder')).toMatchObject([defaults, defaults]);
});

test('options override the manifest, and defaults override nothing', async () => {
  const file = plainScore({ title: 'Draft' });
  const entry = { file: 'a.xml', title: 'Described', category: 'etude', difficulty: 1, licence: 'CC0' };
  const folder = folderWith({
    'a.xml': file,
    'catalogue.json': `\ufeff${JSON.stringify([entry])}`,
    'bare/a.xml': file,
  });
  const expected = [{ title: 'Described', category: 'etude', difficulty: 2, licence: 'CC0' }];

  expect(await run(folder, ['a.xml', '--difficulty', '2', '--server', server.origin], { PORT: '' })).toMatchObject({
    code: 0,
  });
  expect(await found('described')).toMatchObject(expected);
  expect(await run(folder, ['bare'])).toMatchObject({ code: 0 });
  expect(await found('described')).toMatchObject(expected);
});

test.each([
  ['a bad option', ['.', '--difficulty', '9'], {}, /difficulty must be a whole number from 1 to 5/],
  ['one title for many files', ['two', '--title', 'X'], {}, /--title is for one file/],
  ['a folder with no score', ['empty'], {}, /No .musicxml/],
  ['a faulty manifest', ['faulty'], {}, /catalogue.json, entry 1: category is required/],
  ['a wrong token', ['two'], { ADMIN_TOKEN: 'wrong' }, /refused the admin token/],
])('%s publishes nothing and names the cause', async (_what, args, settings, message) => {
  const file = plainScore({ title: 'Unsent' });
  const folder = folderWith({
    'two/a.xml': file,
    'two/b.xml': file,
    'empty/notes.txt': '',
    'faulty/a.xml': file,
    'faulty/catalogue.json': '[{"file": "a.xml"}]',
  });
  expect(await run(folder, args, settings)).toEqual({ code: 1, output: expect.stringMatching(message) });
  expect(await found('unsent')).toEqual([]);
});

test('says when the server has stopped', async () => {
  const stopped = await startServer();
  await stopped.stop();
  const { code, output } = await run(folderWith({ 'a.xml': plainScore() }), ['.', '--server', stopped.origin]);
  expect(code).toBe(1);
  expect(output).toMatch(/1 not sent[^]*No answer from .* Run npm start/);
});
