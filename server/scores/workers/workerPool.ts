import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { Tinypool } from 'tinypool';
import { clamp } from '../../../src/lib/numbers';
import { MAX_ENGRAVING_MS, MAX_WORKER_BYTES } from '../../limits';
import { Refusal } from '../../refusal';
import { fairQueue } from './fairQueue';
import type { Input, Job, Outcome, Output } from './worker';

/** One core is left for answering requests. With fewer than two workers, one long job would hold up all others. */
export const MAX_WORKERS = clamp(availableParallelism() - 1, 2, 4);

/** Keeps one worker free for the uploads that someone is waiting for. */
export const BACKGROUND_JOBS = MAX_WORKERS - 1;

export const IDLE_WORKER_MS = 5_000;

/** A job's worker died on both tries. */
export class WorkerDeath extends Error {}

/**
 * Starts workers as jobs need them, and ends those that are idle. They are processes because the rasteriser is native
 * code: a crash there would end the whole server, and its memory is not given back when a thread ends.
 */
export class WorkerPool {
  /** Jobs wait here and not in the pool, so that the time limit leaves out the wait. */
  private readonly queue = fairQueue(MAX_WORKERS);
  private readonly pool: Tinypool;

  constructor(private readonly limits = { runningMs: MAX_ENGRAVING_MS, bytes: MAX_WORKER_BYTES }) {
    this.pool = new Tinypool({
      filename: pathToFileURL(join(__dirname, 'worker.ts')).href,
      runtime: 'child_process',
      serialization: 'advanced',
      minThreads: 0,
      maxThreads: MAX_WORKERS,
      idleTimeout: IDLE_WORKER_MS,
      argv: [process.pid, limits.bytes].map(String),
      execArgv: ['--import', 'tsx', `--max-old-space-size=${Math.floor(limits.bytes / 2 ** 21)}`],
      // Has glibc give page-sized buffers back to the system, which nearly halves a worker's memory.
      env: { MALLOC_MMAP_THRESHOLD_: String(2 ** 20), ...process.env },
    });
    // A worker died while it had no job. If it was still starting, the job that it was started for would wait for ever.
    this.pool.on('error', () => this.pool.cancelPendingTasks());
  }

  /**
   * A worker may die for reasons other than the file, so the job is tried once more. Jobs of different owners share the
   * workers evenly.
   */
  run<Name extends Job>(job: Name, input: Input<Name>, owner?: string): Promise<Output<Name>> {
    return this.queue(owner, async () => {
      const outcome = await this.attempt(job, input).catch(({ message }: Error) => {
        console.error(`An engraving process died (${message}). Its job is tried once more.`);
        return this.attempt(job, input).catch((cause: Error) => Promise.reject(new WorkerDeath(cause.message)));
      });
      if ('value' in outcome) return outcome.value as Output<Name>;
      throw new Refusal(outcome.refusal.code, outcome.refusal.message, outcome.refusal.status);
    });
  }

  private attempt(job: Job, input: unknown): Promise<Outcome> {
    const { runningMs } = this.limits;
    const signal = AbortSignal.timeout(runningMs);
    return this.pool.run({ job, input }, { name: 'work', signal }).catch((error) => {
      if (!signal.aborted) throw error;
      const message = `Engraving took longer than the limit of ${runningMs / 1000} s.`;
      return { refusal: { code: 'engraving_too_slow', message, status: 422 } };
    });
  }
}
