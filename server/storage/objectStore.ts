import { Readable } from 'node:stream';
import type { ReadableStream } from 'node:stream/web';
import { AwsClient } from 'aws4fetch';
import type { Bucket } from '../settings';
import type { MediaStore } from './mediaStore';

const TIMEOUT_MS = 30_000;
/** A file of 100 MB needs this many times as long. */
const LARGE_FILE_FACTOR = 10;

/** Media in a bucket of any store that speaks S3. */
export function objectStore({ url, accessKey, secretKey, region }: Bucket, timeoutMs = TIMEOUT_MS): MediaStore {
  const client = new AwsClient({
    accessKeyId: accessKey,
    secretAccessKey: secretKey,
    region,
    service: 's3',
    retries: 2,
  });

  /** Resolves to nothing for a file that is not there. A bucket that is not there is a failure. */
  async function call(method: string, name: string, signal: AbortSignal, body?: Buffer<ArrayBuffer> | Blob) {
    const reply = await client.fetch(`${url}/${name}`, { method, body, signal, redirect: 'manual' });
    if (reply.ok) return reply;
    const code = /<Code>(\w+)</.exec(await reply.text())?.[1] ?? 'with no code';
    if (code === 'NoSuchKey' && method !== 'PUT') return undefined;
    throw new Error(`The object store answered ${reply.status} ${code} to ${method} ${name}.`);
  }

  async function read(method: string, name: string, body?: Buffer<ArrayBuffer> | Blob) {
    const limitMs = body instanceof Blob ? timeoutMs * LARGE_FILE_FACTOR : timeoutMs;
    const reply = await call(method, name, AbortSignal.timeout(limitMs), body);
    return reply && Buffer.from(await reply.arrayBuffer());
  }

  return {
    put: async (name, bytes) => void (await read('PUT', name, bytes instanceof Blob ? bytes : Buffer.from(bytes))),
    get: (name) => read('GET', name),
    // Only the wait for the answer is limited: the body flows as fast as its reader takes it.
    async stream(name) {
      const waiting = new AbortController();
      const timer = setTimeout(() => waiting.abort(), timeoutMs);
      const reply = await call('GET', name, waiting.signal).finally(() => clearTimeout(timer));
      return reply && Readable.fromWeb(reply.body as ReadableStream);
    },
    remove: async (name) => void (await read('DELETE', name)),
  };
}
