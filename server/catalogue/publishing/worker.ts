/** The entry point of an engraving process. */
import { Worker } from 'node:worker_threads';
import { unpack } from '../../scores/musicxml/unpack';
import { Refusal } from '../../refusal';
import { makeEdition } from './edition';
import { scoreIdOf } from './identity';

const jobs = { identify: (bytes: Uint8Array) => scoreIdOf(unpack(bytes)), makeEdition };

export type Job = keyof typeof jobs;
export type Input<Name extends Job> = Parameters<(typeof jobs)[Name]>[0];
export type Output<Name extends Job> = Awaited<ReturnType<(typeof jobs)[Name]>>;

/** A thrown error loses its class and fields between processes, so a refusal travels as a value. */
type Outcome = { value: unknown } | { refusal: Pick<Refusal, 'code' | 'message' | 'status'> };
export type Answer = Outcome & { residentBytes: number };

function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  console.error(error);
  return new Refusal('engraving_failed', `The file holds something that could not be read (${String(error)}).`);
}

async function attempt(job: Job, input: never): Promise<Outcome> {
  try {
    return { value: await jobs[job](input) };
  } catch (error) {
    const { code, message, status } = asRefusal(error);
    return { refusal: { code, message, status } };
  }
}

// If the server is killed, a job would run on with no time limit. This thread is free to notice while the job is busy.
const WATCHDOG = `setInterval(() => process.ppid === ${process.ppid} || process.kill(process.pid, 'SIGKILL'), 250)`;
new Worker(WATCHDOG, { eval: true, execArgv: [] }).unref();

process.on('message', async ({ job, input }: { job: Job; input: never }) => {
  const answer: Answer = { ...(await attempt(job, input)), residentBytes: process.memoryUsage.rss() };
  process.send?.(answer);
});
process.send?.('ready');
