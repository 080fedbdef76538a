import { fork, type ChildProcess } from 'node:child_process';
import { join } from 'node:path';
import { MAX_ENGRAVING_MS } from '../../limits';
import { Refusal } from '../../refusal';
import { PROJECT_ROOT } from '../../settings';
import type { Answer, Input, Job, Output } from './worker';

/** A worker that has grown past this is replaced once its job is done. */
const BLOATED_BYTES = 2 ** 30;

const died = (how: string) =>
  new Refusal('engraving_failed', `Engraving crashed or ran out of memory on this file (${how}). It may be too large.`);

/**
 * One engraving process. Not a thread, because the rasteriser is native code: a crash there would end the whole
 * server, and the memory that it takes is not given back when a thread ends.
 */
export class WorkerProcess {
  private readonly child: ChildProcess;
  private readonly started: Promise<unknown>;
  private onExit?: (how: string) => void;
  isUsable = true;

  constructor(private readonly limits = { runningMs: MAX_ENGRAVING_MS, heapMb: 2048 }) {
    this.child = fork(join(__dirname, 'worker.ts'), {
      cwd: PROJECT_ROOT,
      execArgv: ['--import', 'tsx', `--max-old-space-size=${limits.heapMb}`],
      // Has glibc give page-sized buffers back to the system, which nearly halves a worker's memory.
      env: { MALLOC_MMAP_THRESHOLD_: String(2 ** 20), ...process.env },
      serialization: 'advanced',
    });
    const exit = (how: string) => {
      this.end();
      this.onExit?.(how);
    };
    this.child.on('exit', (code, signal) => exit(signal ?? `exit code ${code}`));
    this.child.on('error', (error) => exit(error.message));
    this.started = this.nextMessage((how) => new Error(`An engraving process failed to start: ${how}`));
  }

  /** One job at a time. */
  async run<Name extends Job>(job: Name, input: Input<Name>): Promise<Output<Name>> {
    await this.started;
    const { runningMs } = this.limits;
    let overdue: Refusal | undefined;
    const timer = setTimeout(() => {
      overdue = new Refusal('engraving_too_slow', `Engraving took longer than the limit of ${runningMs / 1000} s.`);
      this.end();
    }, runningMs);

    this.child.send({ job, input });
    const answer = (await this.nextMessage((how) => overdue ?? died(how)).finally(() => clearTimeout(timer))) as Answer;
    if (answer.residentBytes > BLOATED_BYTES) this.end();
    if ('value' in answer) return answer.value as Output<Name>;
    throw new Refusal(answer.refusal.code, answer.refusal.message, answer.refusal.status);
  }

  end() {
    if (!this.isUsable) return;
    this.isUsable = false;
    this.child.kill('SIGKILL');
  }

  private nextMessage(failure: (how: string) => Error): Promise<unknown> {
    return new Promise((resolve, reject) => {
      this.child.once('message', resolve);
      this.onExit = (how) => reject(failure(how));
    });
  }
}
