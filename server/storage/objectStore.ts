import { AwsClient } from 'aws4fetch';
import type { Bucket } from '../settings';
import type { MediaStore } from './mediaStore';

const TIMEOUT_MS = 30_000;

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
  async function call(method: string, name: string, body?: Uint8Array) {
    const init = { method, body: body && Buffer.from(body), signal: AbortSignal.timeout(timeoutMs) };
    const reply = await client.fetch(`${url}/${name}`, { ...init, redirect: 'manual' });
    const bytes = Buffer.from(await reply.arrayBuffer());
    if (reply.ok) return bytes;
    const code = /<Code>(\w+)</.exec(bytes.toString())?.[1] ?? 'with no code';
    if (code === 'NoSuchKey' && method !== 'PUT') return undefined;
    throw new Error(`The object store answered ${reply.status} ${code} to ${method} ${name}.`);
  }

  return {
    put: async (name, bytes) => void (await call('PUT', name, bytes)),
    get: (name) => call('GET', name),
    remove: async (name) => void (await call('DELETE', name)),
  };
}
