import { execFile, spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expectImages, expectRefusal, listedTitles, published } from '../../../tests/support/catalogue';
import { plainScore } from '../../../tests/support/plainScore';
import { startServer } from '../../../tests/support/server';
import { expectSoon, until } from '../../../tests/support/wait';

/** Runs one job in a pool with these limits. Jest cannot load the pool itself, as Tinypool is an ES module. */
async function outputWith(limits) {
  const script = `
    const { WorkerPool } = require(${JSON.stringify(join(__dirname, 'workerPool.ts'))});
    new WorkerPool(${JSON.stringify(limits)})
      .run('makeRendition', { id: 'a', details: {}, upload: { bytes: Buffer.from(process.argv[1]), fileName: 'a.xml' } })
      .catch((error) => console.log('failed with', error.status ?? 'no refusal', error.message))
      .finally(() => process.exit());`;
  const { stdout, stderr } = await promisify(execFile)(process.execPath, [
    '--import',
    'tsx',
    '-e',
    script,
    plainScore(),
  ]);
  return stderr + stdout;
}

test('a job that runs past the time limit is refused', async () => {
  expect(await outputWith({ runningMs: 50, bytes: 2 ** 30 })).toBe(
    'failed with 422 Engraving took longer than the limit of 0.05 s.\n',
  );
});

test('a worker that passes the memory cap is ended, and the file is not blamed', async () => {
  const output = await outputWith({ runningMs: 50_000, bytes: 200 * 2 ** 20 });
  expect(output).toMatch(/passed its memory cap[^]*tried once more[^]*failed with no refusal/);
});

describe('on a server', () => {
  let server;
  beforeAll(async () => (server = await startServer()));
  afterAll(() => server.stop());

  const workerIds = () =>
    spawnSync('pgrep', ['-P', String(server.pid), '-f', 'tinypool'], { encoding: 'utf8' }).stdout.match(/\d+/g) ?? [];

  async function killWorker() {
    await until(() => workerIds().length > 0);
    const [id] = workerIds();
    process.kill(Number(id), 'SIGKILL');
    await until(() => !workerIds().includes(id));
  }

  test("a job whose worker is killed twice fails as the server's fault", async () => {
    const upload = server.publish('a.xml', plainScore());
    await killWorker();
    await killWorker();
    await expectRefusal(upload, 500, /log has the cause/);
    expect(await listedTitles(server)).toEqual([]);
  });

  test('a job whose worker is killed once is done by the next', async () => {
    const upload = published(server, 'a.xml', plainScore());
    await killWorker();
    await expectImages(server, await upload);
    await expectSoon(() => server.output().match(/tried once more/g)).toHaveLength(2);
  });

  test('idle workers end', async () => {
    expect(workerIds()).toHaveLength(1);
    await until(() => workerIds().length === 0);
  });
});
