import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import pLimit from 'p-limit';
import Piscina from 'piscina';
import { MAX_ENGRAVING_MS } from '../limits';
import { Refusal } from '../refusal';
import type { Jobs, Outcome } from './worker';

/** One core is left to the readers. */
const WORKERS = Math.min(4, Math.max(1, availableParallelism() - 1));

export const IDLE_WORKER_MS = 5_000;

export class WorkerPool {
  /** Jobs queue here and not in Piscina, so that the time limit counts only running time. */
  private readonly queue = pLimit(WORKERS);
  private readonly pool = new Piscina<unknown, Outcome>({
    filename: join(__dirname, 'worker.ts'),
    minThreads: 0,
    maxThreads: WORKERS,
    idleTimeout: IDLE_WORKER_MS,
    atomics: 'disabled',
    resourceLimits: { maxOldGenerationSizeMb: 2048 },
  }).on('error', console.error);

  async run<Job extends keyof Jobs>(
    job: Job,
    input: Parameters<Jobs[Job]>[0],
  ): Promise<Awaited<ReturnType<Jobs[Job]>>> {
    const outcome = await this.queue(() =>
      this.pool.run({ job, input }, { signal: AbortSignal.timeout(MAX_ENGRAVING_MS) }),
    ).catch((error: Error) => {
      throw new Refusal('engraving_failed', `Engraving stopped on this file: ${error.message}`);
    });
    if ('value' in outcome) return outcome.value as Awaited<ReturnType<Jobs[Job]>>;
    throw new Refusal(outcome.refusal.code, outcome.refusal.message, outcome.refusal.status);
  }
}
