/** Answers that are serialised, compressed and tagged once, and sent many times. */
import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip, gzipSync } from 'node:zlib';
import type { FastifyReply } from 'fastify';

export interface PreparedJson {
  plain: Buffer;
  gzipped: Buffer;
  tag: string;
}

const pack = promisify(gzip);
/** Smaller bodies are compressed on this thread, which on a busy server is quicker than waiting for the thread pool. */
const PACKED_AT_ONCE_BYTES = 64 * 1024;
const TAKES_GZIP = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;

export async function prepareJson(json: string | Buffer): Promise<PreparedJson> {
  const plain = Buffer.from(json);
  const packed = plain.length <= PACKED_AT_ONCE_BYTES ? gzipSync(plain) : await pack(plain);
  // A copy, as zlib's result keeps a far larger buffer alive.
  return { plain, gzipped: Buffer.from(packed), tag: hash('sha1', plain, 'base64url') };
}

export const sizeOfJson = ({ plain, gzipped }: PreparedJson) => plain.length + gzipped.length;

/** Answers 304 to a client that has the body already. */
export function sendTagged(reply: FastifyReply, tag: string, body: Uint8Array) {
  reply.header('etag', `W/"${tag}"`);
  return reply.request.headers['if-none-match']?.includes(`"${tag}"`) ? reply.status(304).send() : reply.send(body);
}

/** For routes that turn `compress` off. */
export function sendJson(reply: FastifyReply, { plain, gzipped, tag }: PreparedJson) {
  const takesGzip = TAKES_GZIP.test(reply.request.headers['accept-encoding'] ?? '');
  reply.type('application/json; charset=utf-8').header('vary', 'accept-encoding');
  if (takesGzip) reply.header('content-encoding', 'gzip');
  return sendTagged(reply, tag, takesGzip ? gzipped : plain);
}
