import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';
import { clamp } from '../../../src/lib/numbers';
import type { Input, Job, Output } from './worker';
import { WorkerProcess } from './workerProcess';

/** One core is left to the readers. */
const MAX_WORKERS = clamp(availableParallelism() - 1, 1, 4);

export const IDLE_WORKER_MS = 5_000;

/** Starts workers as jobs need them, and ends those that have had nothing to do for a while. */
export class WorkerPool {
  private readonly queue = pLimit(MAX_WORKERS);
  private readonly busy = new Set<WorkerProcess>();
  private readonly idle = new Map<WorkerProcess, NodeJS.Timeout>();

  run<Name extends Job>(job: Name, input: Input<Name>): Promise<Output<Name>> {
    return this.queue(() => {
      const worker = this.take();
      return worker.run(job, input).finally(() => this.rest(worker));
    });
  }

  end() {
    for (const worker of [...this.busy, ...this.idle.keys()]) worker.end();
  }

  /** The one that worked last, so that the others get to retire. */
  private take(): WorkerProcess {
    const worker = [...this.idle.keys()].findLast(({ isUsable }) => isUsable) ?? new WorkerProcess();
    clearTimeout(this.idle.get(worker));
    this.idle.delete(worker);
    this.busy.add(worker);
    return worker;
  }

  private rest(worker: WorkerProcess) {
    const retire = () => {
      this.idle.delete(worker);
      worker.end();
    };
    this.busy.delete(worker);
    this.idle.set(worker, setTimeout(retire, IDLE_WORKER_MS));
  }
}
