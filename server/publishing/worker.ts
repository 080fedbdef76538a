/** The entry point of the engraving workers. */
import { unpack } from '../musicxml/unpack';
import { Refusal } from '../refusal';
import { makeEdition } from './edition';
import { scoreIdOf } from './identity';

const jobs = { identify: (bytes: Uint8Array) => scoreIdOf(unpack(bytes)), makeEdition };

export type Jobs = typeof jobs;
export type Task = { job: keyof Jobs; input: never };

/** A thrown error loses its class and fields on the way out of a worker, so a refusal travels as a value. */
export type Outcome = { value: unknown } | { refusal: Pick<Refusal, 'code' | 'message' | 'status'> };

export default async function run({ job, input }: Task): Promise<Outcome> {
  try {
    return { value: await jobs[job](input) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { refusal: { code: error.code, message: error.message, status: error.status } };
  }
}
