import { Refusal } from '../../refusal';
import { WorkerDeath, type WorkerPool } from '../../scores/workers/workerPool';
import type { Storage } from '../../storage/storage';
import type { Failure } from '../store/record';
import type { UserScoreStore } from '../store/userScoreStore';
import type { Scratch } from './scratch';

/** What all work on users' files needs. */
export interface Tools extends Pick<Storage, 'db' | 'media'> {
  store: UserScoreStore;
  workers: WorkerPool;
  scratch: Scratch;
}

/** For `catch`: a file on which two workers have died is refused. */
export function blameFile(error: unknown): never {
  if (!(error instanceof WorkerDeath)) throw error;
  throw new Refusal(
    'too_complex',
    'Reading the file took too much memory, or crashed. Save a simpler copy, and add that.',
  );
}

/** What the file is to blame for. Any other error is the server's own and is thrown on, so that the work is tried again. */
export function failureOf(error: unknown): Failure {
  if (!(error instanceof Refusal)) throw error;
  return { code: error.code, message: error.message };
}
