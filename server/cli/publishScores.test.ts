import { execFile } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { correct, getJson, scratchFolders, withdraw } from '../../tests/support/catalogue';
import { plainScore } from '../../tests/support/plainScore';
import { startServer } from '../../tests/support/server';
import { readSavedToken } from '../http/adminToken';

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

test('a changed file is the score that it was, and other music at its path is not', async () => {
  const folder = folderWith({ 'a.xml': plainScore({ title: 'Berceus', composer: 'Fauré', measures: 7 }) });
  await run(folder, ['.']);
  const [{ id }] = await found('berceus');

  const corrected = plainScore({ title: 'Berceuse', composer: 'Fauré', measures: 7 }).replace('<step>D', '<step>E');
  writeFileSync(join(folder, 'a.xml'), corrected);
  expect((await run(folder, ['.'])).output).toContain(`updated a.xml\n    "Berceuse" by Fauré\n    id: ${id}`);

  writeFileSync(join(folder, 'a.xml'), plainScore({ title: 'Unrelated' }).replaceAll('<octave>5', '<octave>6'));
  expect((await run(folder, ['.'])).output).toContain('1 published, 0 updated');
  expect(await found('berceus')).toMatchObject([{ id, title: 'Berceuse' }]);

  writeFileSync(join(folder, 'moved.xml'), corrected.replace('Fauré', 'Gabriel Fauré'));
  await run(folder, ['moved.xml', '--id', id, '--vip']);
  expect(await found('berceus')).toMatchObject([{ id, composer: 'Gabriel Fauré', isVip: true }]);
});

test("a rerun keeps the editor's changes and withdrawals and says so, unless told to overwrite", async () => {
  const entry = { file: 'a.xml', title: 'Rerun misspellt', category: 'etude', difficulty: 1, licence: 'CC0' };
  const folder = folderWith({
    'a.xml': plainScore({ measures: 2 }),
    'b.xml': plainScore({ title: 'Rerun withdrawn' }),
    'catalogue.json': JSON.stringify([entry]),
  });
  const command = ['.', '--difficulty', '2'];
  await run(folder, command);
  const [[{ id }], [withdrawn]] = [await found('misspellt'), await found('withdrawn')];
  const editor = { ...server, token: readSavedToken(server.dataDir) };
  await correct(editor, id, { title: 'Rerun right', difficulty: 5 });
  await withdraw(editor, withdrawn.id);

  const { code, output } = await run(folder, [...command, '--bpm', '90']);
  expect(await found('rerun')).toMatchObject([{ title: 'Rerun right', difficulty: 5, baseBpm: 90 }]);
  expect(output).toContain("Kept the editor's own title, difficulty. --overwrite");
  expect([code, output]).toEqual([0, expect.stringContaining('1 updated, 0 failed, 1 left withdrawn.')]);

  expect((await run(folder, [...command, '--overwrite'])).output).toContain('Replaced the difficulty, which was 5.');
  expect(await found('rerun')).toMatchObject([{ title: 'Rerun misspellt', difficulty: 2 }, { id: withdrawn.id }]);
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
