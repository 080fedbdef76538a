import { spawnSync } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { expectImages, expectRefusal, published } from '../../../tests/support/catalogue';
import { plainScore } from '../../../tests/support/plainScore';
import { startServer } from '../../../tests/support/server';
import { DEFAULT_DETAILS } from './details';
import { WorkerProcess } from './workerProcess';

const long = plainScore({ measures: 4000 });

test('a job that runs past the time limit is refused, and its worker ended', async () => {
  const worker = new WorkerProcess({ runningMs: 50, heapMb: 512 });
  const order = { id: 'a', bytes: Buffer.from(long), fileName: 'a.xml', details: DEFAULT_DETAILS, publishedAt: '' };
  const refusal = { status: 422, message: 'Engraving took longer than the limit of 0.05 s.' };
  await expect(worker.run('makeEdition', order)).rejects.toMatchObject(refusal);
  expect(worker.isUsable).toBe(false);
});

describe('on a server', () => {
  let server;
  beforeAll(async () => (server = await startServer()));
  afterAll(() => server.stop());

  const workerIds = () =>
    spawnSync('pgrep', ['-P', String(server.pid), '-f', 'worker.ts'], { encoding: 'utf8' }).stdout.match(/\d+/g) ?? [];

  test('a worker that dies costs only its own file', async () => {
    await published(server, 'first.xml', plainScore());
    const upload = server.publish('long.xml', long);
    await sleep(1000);
    expect((await fetch(`${server.origin}/scores`)).status).toBe(200);
    for (const id of workerIds()) process.kill(Number(id), 'SIGKILL');
    await expectRefusal(upload, 422, /crashed or ran out of memory/);
    await expectImages(server, await published(server, 'next.xml', plainScore({ measures: 2 })));
  });

  test('idle workers end', async () => {
    await published(server, 'first.xml', plainScore());
    expect(workerIds()).toHaveLength(1);
    for (let wait = 0; wait < 100 && workerIds().length > 0; wait++) await sleep(250);
    expect(workerIds()).toEqual([]);
  });
});
