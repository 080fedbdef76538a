/** Users' own scores: their routes, their work in the background, and what other subjects need of them. */
import { setTimeout } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import type { Membership, ServerContext } from '../contracts';
import { repeat } from '../repeat';
import type { WorkerPool } from '../scores/workers/workerPool';
import type { Storage } from '../storage/storage';
import { ownScores } from './reading/ownScores';
import { userScoreRoutes } from './routes';
import { UserScoreStore } from './store/userScoreStore';
import { Runner } from './work/runner';
import { Scratch } from './work/scratch';

const SWEEP_MS = 60_000;
/** A deletion is answered once its files are gone, or after this long, while they go on being erased. */
const ERASE_WAIT_MS = 5_000;

interface Options extends ServerContext {
  membership: Membership;
  storage: Storage;
  workers: WorkerPool;
  /** No other process uses the database. */
  isAlone: boolean;
}

export function openUserScores({ dataDir, auth, users, membership, storage, workers, isAlone }: Options) {
  const { db, media, reserve } = storage;
  const store = new UserScoreStore(storage, users);
  const scratch = new Scratch(dataDir, storage);
  const tools = { db, media, store, workers, scratch };
  const runner = new Runner(tools);
  const sweep = async () => void (await Promise.all([store.files.sweep(), scratch.removeAbandoned()]));

  async function erase() {
    const erasing = Promise.all([runner.wake(), sweep()]).then(
      () => reserve?.fill(),
      (error) => console.error("A deleted score's files could not be erased yet, and will be tried again:", error),
    );
    await Promise.race([erasing, setTimeout(ERASE_WAIT_MS, undefined, { ref: false })]);
  }

  async function plugin(app: FastifyInstance) {
    await app.register(userScoreRoutes, { ...tools, auth, membership, runner, erase });
    // Once every subject is set up, as `accounts` first finishes the deletions that a kill cut short.
    app.addHook('onReady', async () => {
      if (isAlone) await store.files.abandonWrites();
      await runner.start(isAlone);
      repeat("Erasing users' unused files", SWEEP_MS, sweep);
    });
  }

  return { plugin, erase, ownScores: ownScores(tools, auth, membership) };
}
