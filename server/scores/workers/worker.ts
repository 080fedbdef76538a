/** The entry point of an engraving process. */
import { Worker } from 'node:worker_threads';
import { Refusal } from '../../refusal';

/** Loads a module when its first job comes, as the engraver's would delay the first page of a PDF. */
const jobsOf =
  <Module>(load: () => Promise<Module>) =>
  <Name extends keyof Module>(name: Name) =>
    (async (input: never) => ((await load())[name] as (input: never) => unknown)(input)) as Module[Name];

const identity = jobsOf(() => import('../rendition/compareFiles'));
const rendition = jobsOf(() => import('../rendition/makeRendition'));
const pictures = jobsOf(() => import('./pictureJobs'));
const uploads = jobsOf(() => import('./inspectUpload'));

const jobs = {
  fingerprint: identity('fingerprint'),
  isSameMusic: identity('holdSameMusic'),
  makeRendition: rendition('makeRendition'),
  reprint: rendition('reprint'),
  inspectUpload: uploads('inspectUpload'),
  preparePages: pictures('preparePages'),
  turnPicture: pictures('turnPicture'),
  pageForPrint: pictures('pageForPrint'),
  cutPdf: jobsOf(() => import('./cutPdf'))('cutPdf'),
};

export type Job = keyof typeof jobs;
export type Input<Name extends Job> = Parameters<(typeof jobs)[Name]>[0];
export type Output<Name extends Job> = Awaited<ReturnType<(typeof jobs)[Name]>>;

/** A thrown error loses its class between processes, so a refusal travels as a value. */
export type Outcome = { value: unknown } | { refusal: Pick<Refusal, 'code' | 'message' | 'status'> };

function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  console.error(error);
  return new Refusal('engraving_failed', `The file holds something that could not be read (${String(error)}).`);
}

export async function work({ job, input }: { job: Job; input: never }): Promise<Outcome> {
  try {
    return { value: await jobs[job](input) };
  } catch (error) {
    const { code, message, status } = asRefusal(error);
    return { refusal: { code, message, status } };
  }
}

// A thread of its own is free while a job is busy. It ends the process when the server has died, and when memory passes
// the cap, which V8's limit cannot do, as the engraver and the rasteriser take theirs outside the heap.
const WATCHDOG = `
  const { serverPid, maxBytes } = require('node:worker_threads').workerData;
  setInterval(() => {
    const isBloated = process.memoryUsage.rss() > maxBytes;
    if (isBloated) require('node:fs').writeSync(2, 'An engraving process passed its memory cap.\\n');
    if (isBloated || process.ppid !== serverPid) process.kill(process.pid, 'SIGKILL');
  }, 100);`;
const [serverPid, maxBytes] = process.argv.slice(2).map(Number);
new Worker(WATCHDOG, { eval: true, execArgv: [], workerData: { serverPid, maxBytes } }).unref();
