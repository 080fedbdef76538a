import { createHash, timingSafeEqual } from 'node:crypto';
import type { FastifyRequest, onRequestAsyncHookHandler } from 'fastify';
import { Refusal } from '../refusal';

export const bearerToken = (request: FastifyRequest) =>
  /^Bearer +(.+)$/i.exec(request.headers.authorization ?? '')?.[1];

/** Digests are of one length, so comparing them tells nothing about the token. */
const digestOf = (token = '') => createHash('sha256').update(token).digest();

/** Lets only the editor through, and only once the server is ready. */
export function adminGuard(adminToken: string, ready: Promise<void>): onRequestAsyncHookHandler {
  return async (request, reply) => {
    const token = bearerToken(request);
    if (!timingSafeEqual(digestOf(token), digestOf(adminToken))) {
      reply.header('www-authenticate', 'Bearer');
      const message = token ? 'The admin token is wrong.' : 'Send the admin token as "Authorization: Bearer TOKEN".';
      throw new Refusal('unauthorized', message, 401);
    }
    await ready;
  };
}
