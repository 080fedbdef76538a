import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { scratchFolders, withdraw } from '../tests/support/catalogue';
import { startServer } from '../tests/support/server';

const folderWith = scratchFolders();

test.each([
  [{ PORT: 'eighty' }, /PORT must be a whole number/],
  [{ PORT: '70000' }, /PORT must be a whole number/],
  [{ ADMIN_TOKEN: 'two words' }, /ADMIN_TOKEN must/],
  [{ DATA_DIR: __filename }, /DATA_DIR .* cannot be opened/],
  [{ TRUST_PROXY: 'true' }, /TRUST_PROXY must list/],
  [{ DATABASE_URL: 'mysql://127.0.0.1/scores' }, /DATABASE_URL must be like/],
  [{ S3_BUCKET: 'scores', S3_ENDPOINT: '' }, /S3_ENDPOINT must be set along with/],
  [{ STARTER_DIR: join(__dirname, 'missing') }, /STARTER_DIR.*no such file or folder/],
])('%j stops the start with a message', (env, message) => expect(startServer({ env })).rejects.toThrow(message));

test('a second server is refused the same port and the same data folder', async () => {
  const server = await startServer({ local: true });
  try {
    await expect(startServer({ env: { PORT: new URL(server.origin).port } })).rejects.toThrow(/Port \d+ is in use/);
    await expect(startServer({ dataDir: server.dataDir })).rejects.toThrow(/Another server is already using/);
  } finally {
    await server.stop();
  }
});

test("without ADMIN_TOKEN, a private token is made once, in a DATA_DIR taken from the caller's folder", async () => {
  const INIT_CWD = folderWith();
  const file = join(INIT_CWD, 'mine', 'admin-token');
  let token;
  for (let start = 0; start < 2; start++) {
    const server = await startServer({ env: { INIT_CWD, DATA_DIR: 'mine', ADMIN_TOKEN: '' } });
    token ??= readFileSync(file, 'utf8').trim();
    const replies = [await withdraw({ ...server, token }, 'any'), await withdraw(server, 'any')];
    await server.stop();
    expect(replies.map(({ status }) => status)).toEqual([404, 401]);
    expect(server.output()).not.toContain(token);
  }
  expect(statSync(file).mode & 0o777).toBe(0o600);
});
